import { convertToRadians } from '../../src/core/angles';
import type { DetectedFace } from '../../src/types/photo';
import type { DeviceState } from '../previewDevice';

export const SCENE_SIZES = {
  portrait: { width: 1500, height: 2000 },
  landscape: { width: 2000, height: 1500 },
};

/** Focal length over the long side: about a 26 mm-equivalent lens. */
export const FOCAL_LENGTH_RATIO = 0.75;

/** The drawn face, in mm. The two lids differ, so that a swapped eye shows. */
export const FACE_MM = {
  interpupillaryDistance: 63,
  cornealDiameter: 11.7,
  fissureWidth: 28,
  rightMrd1: 4.5,
  leftMrd1: 2.5,
  mrd2: 5,
};

/** From the eye's centre of rotation to the plane of the iris. */
const IRIS_OFFSET_MM = 11;

function fillEllipse(
  context: CanvasRenderingContext2D,
  color: string,
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

function strokePath(
  context: CanvasRenderingContext2D,
  color: string,
  width: number,
  path: string,
): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.stroke(new Path2D(path));
}

function drawEye(
  context: CanvasRenderingContext2D,
  x: number,
  primaryMrd1: number,
  { gazeRightDeg, gazeUpDeg }: DeviceState,
): void {
  const halfWidth = FACE_MM.fissureWidth / 2;
  const irisX = -IRIS_OFFSET_MM * Math.sin(convertToRadians(gazeRightDeg));
  const irisY = -IRIS_OFFSET_MM * Math.sin(convertToRadians(gazeUpDeg));
  // The upper lid follows an upward gaze.
  const mrd1 = primaryMrd1 + 0.6 * Math.max(0, -irisY);
  // A quadratic curve reaches half the height of its control point.
  const upperLid = `M${-halfWidth} 0Q0 ${-2 * mrd1} ${halfWidth} 0`;
  const fissure = new Path2D(
    `${upperLid}Q0 ${2 * FACE_MM.mrd2} ${-halfWidth} 0Z`,
  );
  context.save();
  context.translate(x, 0);
  strokePath(context, '#4A3426', 3, 'M-15 -15Q0 -22 15 -15');
  strokePath(context, '#B98462', 0.5, `M-13 -3Q0 ${-2 * mrd1 - 6} 13 -3`);
  strokePath(context, '#3A2418', 1.4, upperLid);
  context.clip(fissure);
  fillEllipse(context, '#FBF7F2', 0, 0, halfWidth);
  context.translate(irisX, irisY);
  fillEllipse(context, '#3C2A1C', 0, 0, FACE_MM.cornealDiameter / 2);
  fillEllipse(context, '#7A5230', 0, 0, FACE_MM.cornealDiameter / 2 - 0.5);
  fillEllipse(context, '#0E0906', 0, 0, 2.2);
  fillEllipse(context, '#FFFFFF', 0, 0, 0.4);
  context.restore();
}

/** In mm, with the origin between the pupils. */
function drawFace(context: CanvasRenderingContext2D, state: DeviceState): void {
  fillEllipse(context, '#5D7B8C', 0, 300, 200, 170);
  fillEllipse(context, '#CF9B77', 0, 115, 42, 50);
  fillEllipse(context, '#4A3426', 0, -25, 84, 98);
  fillEllipse(context, '#E0B08C', 0, 14, 74, 100);
  strokePath(context, '#B98462', 1.6, 'M-5 14Q-9 34 -13 41Q0 50 13 41');
  strokePath(context, '#B5645A', 4, 'M-21 70Q0 80 21 70');
  drawEye(
    context,
    -FACE_MM.interpupillaryDistance / 2,
    FACE_MM.rightMrd1,
    state,
  );
  drawEye(context, FACE_MM.interpupillaryDistance / 2, FACE_MM.leftMrd1, state);
}

/** Draws what a pinhole camera would see in `state`, and returns the true positions of the faces. */
export function drawScene(
  canvas: HTMLCanvasElement,
  state: DeviceState,
  zoomFactor: number,
): DetectedFace[] {
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const pxPerMm =
    (FOCAL_LENGTH_RATIO * zoomFactor * Math.max(canvas.width, canvas.height)) /
    state.faceDistanceMm;
  context.resetTransform();
  context.fillStyle = '#8C8078';
  context.fillRect(0, 0, canvas.width, canvas.height);

  return Array.from({ length: state.faceCount }, (_, index) => {
    // An anticlockwise roll of the device turns the picture clockwise.
    const matrix = new DOMMatrix()
      .translate(canvas.width / 2, canvas.height / 2)
      .rotate(state.rollDeg)
      .scale(pxPerMm)
      .translate((index - (state.faceCount - 1) / 2) * 190, 0)
      .scale(Math.cos(convertToRadians(state.faceYawDeg)), 1);
    context.setTransform(matrix);
    drawFace(context, state);
    const project = (x: number): { x: number; y: number } => {
      const point = matrix.transformPoint({ x, y: 0 });
      return { x: point.x, y: point.y };
    };
    const center = project(0);
    return {
      bounds: {
        x: center.x - 75 * pxPerMm,
        y: center.y - 80 * pxPerMm,
        width: 150 * pxPerMm,
        height: 195 * pxPerMm,
      },
      rightEye: project(-FACE_MM.interpupillaryDistance / 2),
      leftEye: project(FACE_MM.interpupillaryDistance / 2),
      absoluteYawDeg: Math.abs(state.faceYawDeg),
    };
  });
}
