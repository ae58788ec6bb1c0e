/**
 * Projects a flat face through a pinhole camera, independently of the code under test.
 * Face coordinates are in mm from between the pupils: x towards the patient's left, y down.
 * The defaults match the fake camera: 3000 × 4000 px with a focal length of 3000 px.
 */
export function createPinholeScene({
  depthMm = 400,
  separationMm = 63,
  tiltDeg = 0,
  yawDeg = 0,
  offsetMm = { x: 0, y: 0 },
  focalLengthPx = 3000,
} = {}) {
  const photo = {
    uri: 'scene.jpg',
    widthPx: 3000,
    heightPx: 4000,
    focalLengthPx,
  };
  const tilt = (tiltDeg * Math.PI) / 180;
  const yaw = (yawDeg * Math.PI) / 180;

  function project(xMm, yMm) {
    const turnedX = xMm * Math.cos(yaw);
    const pxPerMm = focalLengthPx / (depthMm + xMm * Math.sin(yaw));
    return {
      x:
        1500 +
        pxPerMm *
          (offsetMm.x + turnedX * Math.cos(tilt) - yMm * Math.sin(tilt)),
      y:
        2000 +
        pxPerMm *
          (offsetMm.y + turnedX * Math.sin(tilt) + yMm * Math.cos(tilt)),
    };
  }

  const center = project(0, 0);
  const width = (150 * focalLengthPx) / depthMm;
  const face = {
    bounds: {
      x: center.x - width / 2,
      y: center.y - width / 2,
      width,
      height: 1.3 * width,
    },
    rightEye: project(-separationMm / 2, 0),
    leftEye: project(separationMm / 2, 0),
    absoluteYawDeg: Math.abs(yawDeg),
  };

  /** The landmarks of one eye by step id. A limbus under the lid is null. */
  function projectEye(
    eye,
    {
      mrd1Mm,
      mrd2Mm,
      fissureWidthMm = 28,
      cornealDiameterMm = 11.7,
      cornealHeightMm = 10.6,
    },
  ) {
    const nasalSign = eye === 'right' ? 1 : -1;
    const projectLandmark = (nasalMm, upMm) =>
      project(nasalSign * (nasalMm - separationMm / 2), -upMm);
    const halfHeightMm = cornealHeightMm / 2;
    return {
      [`${eye}.reflex`]: projectLandmark(0, 0),
      [`${eye}.upperLid`]: projectLandmark(0, mrd1Mm),
      [`${eye}.lowerLid`]: projectLandmark(0, -mrd2Mm),
      [`${eye}.nasalLimbus`]: projectLandmark(cornealDiameterMm / 2, 0),
      [`${eye}.temporalLimbus`]: projectLandmark(-cornealDiameterMm / 2, 0),
      [`${eye}.innerCanthus`]: projectLandmark(fissureWidthMm / 2, 0),
      [`${eye}.outerCanthus`]: projectLandmark(-fissureWidthMm / 2, 0),
      [`${eye}.upperLimbus`]:
        mrd1Mm > halfHeightMm ? projectLandmark(0, halfHeightMm) : null,
      [`${eye}.lowerLimbus`]:
        mrd2Mm > halfHeightMm ? projectLandmark(0, -halfHeightMm) : null,
    };
  }

  return {
    photo,
    face,
    project,
    projectEyes: (right, left) => ({
      ...projectEye('right', right),
      ...projectEye('left', left),
    }),
    distanceMm: Math.hypot(depthMm, offsetMm.x, offsetMm.y),
  };
}
