import {
  drawGlobeFromSide,
  drawMuscle,
  drawOpticNerveCord,
  drawVerticalRecti,
} from '../anatomy/orbit';
import { drawArrows, drawGlow } from '../drawing/effects';
import { parseSpline } from '../drawing/geometry';
import { AQUEOUS, LASER, PAPER, SCLERA } from '../drawing/palette';
import { repeatPath } from '../drawing/paths';
import {
  strokeDashedPath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';
import {
  composePicture,
  createBottomLabel,
  createTopLabel,
  type Label,
  type Picture,
  type TopicContent,
} from '../picture';

const INSERTION_X = -28;
const RECESSED_X = 8;

function drawSutures(x: number): Shapes {
  return strokePath(
    repeatPath(-14, 14, 3, y => `M${x - 5} ${y}h11m-11 0l-3 -3m3 3l-3 3`),
    LASER.deep,
    1.2,
  );
}

function composeMusclePicture(
  insertionX: number,
  tendonRatio: number,
  overlay: Shapes,
  labels: readonly Label[],
): Picture {
  return composePicture(
    { offset: [176, 160], scale: 1.56 },
    [
      drawGlow([14, 10], [130, 100], PAPER.deep, 0.5, { coreRatio: 0.5 }),
      drawOpticNerveCord([60, 4]),
      drawGlobeFromSide(),
      drawVerticalRecti(18),
      drawMuscle(parseSpline(`${insertionX},0 50,0 110,1 170,1 234,0`), {
        widths: [40, 40, 14],
        tendonRatio,
      }),
      overlay,
    ],
    labels,
  );
}

export const MUSCLE_SURGERY: TopicContent = {
  caption:
    'Squint surgery changes how hard a muscle pulls, and the eye stays in its socket throughout. In a recession the muscle is moved back, which weakens its pull. In a resection it is shortened, which tightens it.',
  thumbnailViewIndex: 1,
  views: [
    {
      name: 'Before',
      draw: () =>
        composeMusclePicture(INSERTION_X, 0.12, false, [
          createTopLabel('Where it joins the eye', [INSERTION_X, -14]),
          createBottomLabel('Eye muscle', [56, 8]),
        ]),
    },
    {
      name: 'Recession',
      draw: () =>
        composeMusclePicture(
          RECESSED_X,
          0.2,
          [
            strokeDashedPath(
              `M${RECESSED_X} -20H${INSERTION_X}V20H${RECESSED_X}`,
              SCLERA.deep,
              0.9,
            ),
            drawSutures(RECESSED_X),
            drawArrows(
              [parseSpline(`${INSERTION_X},-31 ${RECESSED_X - 3},-31`)],
              AQUEOUS.deep,
              2,
            ),
          ],
          [
            createBottomLabel('Old position', [INSERTION_X, 14]),
            createBottomLabel('Stitched further back', [RECESSED_X + 4, 14]),
            createTopLabel('Weaker pull', [70, -8]),
          ],
        ),
    },
    {
      name: 'Resection',
      draw: () =>
        composeMusclePicture(
          INSERTION_X,
          0.01,
          [
            drawSutures(INSERTION_X),
            drawArrows(
              [parseSpline(`${RECESSED_X},-31 ${INSERTION_X + 3},-31`)],
              AQUEOUS.deep,
              2,
            ),
            transformShapes(
              { offset: [-100, 76], rotationDeg: -14, scale: 0.8 },
              drawMuscle(parseSpline('0,0 12,0 24,0 34,0'), {
                widths: [40, 40, 40],
                tendonRatio: 0.7,
              }),
            ),
          ],
          [
            createBottomLabel('Piece removed', [-84, 74]),
            createBottomLabel('Stitched to the same place', [
              INSERTION_X + 4,
              14,
            ]),
            createTopLabel('Shorter and tighter', [50, -8]),
          ],
        ),
    },
  ],
};
