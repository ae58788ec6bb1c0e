import fc from 'fast-check';

import { createPinholeScene } from '../../test/fakes/createPinholeScene';
import {
  calculateCameraDistanceMm,
  calculateFocalLengthPx,
} from './cameraDistance';

const faceOptions = {
  depthMm: fc.integer({ min: 300, max: 3000 }),
  separationMm: fc.integer({ min: 40, max: 75 }),
  tiltDeg: fc.integer({ min: -35, max: 35 }),
};
const offsetMm = fc.integer({ min: -100, max: 100 });

// A turn is given only to a centered face: off the axis, the scene's yaw is not the one a detector sees.
const sceneOptions = fc.oneof(
  fc.record({ ...faceOptions, yawDeg: fc.integer({ min: -14, max: 14 }) }),
  fc.record({
    ...faceOptions,
    offsetMm: fc.record({ x: offsetMm, y: offsetMm }),
  }),
);

function imageSeparation({ photo, face }, lengthMm) {
  return {
    photo,
    lengthMm,
    segment: [face.rightEye, face.leftEye],
    yawDeg: face.absoluteYawDeg,
  };
}

// Origin: the pinhole model, worked for a 1920 px frame with a 70° field (1371 px).
it.each([
  { lengthMm: 63, lengthPx: 215.9, expectedMm: 400 },
  { lengthMm: 63, lengthPx: 86.4, expectedMm: 1000 },
  { lengthMm: 11.7, lengthPx: 40.1, expectedMm: 400 },
])(
  'gives $expectedMm mm when $lengthMm mm covers $lengthPx px',
  ({ lengthMm, lengthPx, expectedMm }) => {
    const photo = { uri: '', widthPx: 1920, heightPx: 1080 };
    const segment = [-1, 1].map(sign => ({
      x: 960 + (sign * lengthPx) / 2,
      y: 540,
    }));
    expect(
      calculateCameraDistanceMm({ photo, segment, lengthMm, yawDeg: 0 }, 1371),
    ).toBeCloseTo(expectedMm, 0);
  },
);

it('is within 2% for a tilted face that is turned or off center, and whose eyes are rounded to whole pixels', () => {
  fc.assert(
    fc.property(sceneOptions, options => {
      const scene = createPinholeScene(options);
      const imagedLength = imageSeparation(scene, options.separationMm);
      const segment = imagedLength.segment.map(({ x, y }) => ({
        x: Math.round(x),
        y: Math.round(y),
      }));
      fc.pre(
        Math.hypot(segment[1].x - segment[0].x, segment[1].y - segment[0].y) >=
          80,
      );
      const distanceMm = calculateCameraDistanceMm(
        { ...imagedLength, segment },
        3000,
      );
      expect(Math.abs(distanceMm / scene.distanceMm - 1)).toBeLessThan(0.02);
    }),
    { seed: 6, numRuns: 1000 },
  );
});

it('measures along the line of sight to a face at the side of the photo', () => {
  const scene = createPinholeScene({
    depthMm: 1200,
    offsetMm: { x: 500, y: 0 },
  });
  expect(
    calculateCameraDistanceMm(imageSeparation(scene, 63), 3000),
  ).toBeCloseTo(1300, 3);
});

it('recovers the focal length from a known distance', () => {
  const scene = createPinholeScene({
    depthMm: 480,
    offsetMm: { x: 0, y: 140 },
    focalLengthPx: 2600,
  });
  expect(calculateFocalLengthPx(imageSeparation(scene, 63), 500)).toBeCloseTo(
    2600,
    3,
  );
});
