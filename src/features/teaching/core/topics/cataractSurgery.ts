import { createRandom } from '../../../../core/random';
import {
  drawCataract,
  drawLensImplant,
  drawRedReflex,
} from '../anatomy/dilatedEye';
import {
  ORIGIN,
  parsePoints,
  parseSpline,
  sampleArc,
} from '../drawing/geometry';
import {
  AQUEOUS,
  BLOOD,
  CATARACT,
  INK,
  STEEL,
  WHITE,
} from '../drawing/palette';
import {
  formatBlob,
  formatEllipse,
  formatPolygon,
  formatPolyline,
  mergePaths,
} from '../drawing/paths';
import {
  clipShapes,
  createLinearGradient,
  fillPath,
  outlinePath,
  strokeDashedPath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';
import {
  createBottomLabel,
  createTopLabel,
  type Picture,
  type TopicContent,
} from '../picture';
import { composeDilatedPicture } from './cataract';

const CAPSULE_OPENING = strokePath(formatEllipse(ORIGIN, 25), WHITE, 0.8, 0.7);
/** The incision is temporal, which is on the left of a right eye. */
const INCISION = strokePath(
  formatPolyline(sampleArc(57, 167, 193)),
  BLOOD.light,
  1.5,
);

/** An instrument that enters through the incision. `outline` lies along the x axis. */
function drawInstrument(outline: string, light: string, shade: string): Shapes {
  return [
    transformShapes({ offset: [1, 3] }, fillPath(outline, INK, 0.2)),
    outlinePath(
      outline,
      createLinearGradient([0, -8], [0, 8], shade, [0.42, light], shade),
      STEEL.deep,
      0.4,
    ),
  ];
}

function drawLensRemoval(): Picture {
  const random = createRandom(5);
  const remainder = formatPolygon([
    ...sampleArc(46, -84, 100),
    ...parseSpline(
      '-8,45 -5,34 2,27 3,18 12,13 15,4 20,-3 15,-12 16,-21 8,-28 8,-37 5,-46',
    ),
  ]);
  const fragments = mergePaths(
    parsePoints('4,0 9,-9 -1,-10 3,9 -6,14 1,-19'),
    (center, index) => formatBlob(random, center, 3.8 - 0.4 * index),
  );
  return composeDilatedPicture(
    [
      drawRedReflex(),
      strokePath(remainder, INK, 3, 0.2),
      clipShapes(remainder, drawCataract()),
      strokePath(remainder, CATARACT.deep, 0.5),
      outlinePath(fragments, CATARACT.base, CATARACT.deep, 0.4),
      CAPSULE_OPENING,
    ],
    [
      INCISION,
      drawInstrument('M-30 -2.2H-3L-7 2.2H-30Z', STEEL.light, STEEL.deep),
      drawInstrument(
        'M-110 -10L-82 -9L-72 -5H-24Q-19 0 -24 5H-72L-82 9L-110 10Z',
        AQUEOUS.light,
        AQUEOUS.deep,
      ),
    ],
    [
      createTopLabel('Fine ultrasound probe', [-66, -2]),
      createBottomLabel('The lens is broken up and removed', [22, 26]),
    ],
  );
}

export const CATARACT_SURGERY: TopicContent = {
  caption:
    'The surgeon makes a tiny cut and opens the thin bag that holds the lens. The cloudy lens is broken up and removed. A clear plastic lens goes in folded, then opens out inside the same bag.',
  thumbnailViewIndex: 1,
  views: [
    {
      name: 'Open',
      draw: () =>
        composeDilatedPicture(
          [
            drawCataract(),
            strokeDashedPath(formatEllipse(ORIGIN, 25), AQUEOUS.deep, 1.1),
          ],
          [
            INCISION,
            drawInstrument(
              'M-110 -6L-66 -2.6L-12 -1.4L-2 -0.5L-66 0L-2 1.5L-12 2.6H-66L-110 6Z',
              STEEL.light,
              STEEL.shade,
            ),
          ],
          [
            createTopLabel('Tiny cut', [-55, -10]),
            createTopLabel('Round opening in the bag', [12, -22]),
            createBottomLabel('Cloudy lens', [14, 34]),
          ],
        ),
    },
    { name: 'Remove', draw: drawLensRemoval },
    {
      name: 'Insert',
      draw: () =>
        composeDilatedPicture(
          [
            drawRedReflex(),
            CAPSULE_OPENING,
            transformShapes({ scale: [0.92, 0.42] }, drawLensImplant()),
          ],
          [
            INCISION,
            drawInstrument(
              'M-110 -12L-84 -11L-64 -6H-24L-31 6H-64L-84 11L-110 12Z',
              WHITE,
              AQUEOUS.shade,
            ),
          ],
          [
            createTopLabel('Injector', [-76, -4]),
            createTopLabel('Folded new lens', [8, -6]),
            createBottomLabel('Empty bag', [14, 34]),
          ],
        ),
    },
    {
      name: 'Finish',
      draw: () =>
        composeDilatedPicture([drawRedReflex(), drawLensImplant()], INCISION, [
          createTopLabel('The cut usually seals itself', [-55, -10]),
          createTopLabel('New clear lens', [10, -10]),
          createBottomLabel('Arms hold it in the bag', [-36, 22]),
        ]),
    },
  ],
};
