import { createRandom } from '../../../../core/random';
import { RETINA_RADIUS } from '../anatomy/eyeSection';
import { drawFundus } from '../anatomy/fundus';
import {
  drawDetachedRetina,
  drawHorseshoeTear,
} from '../anatomy/fundusLesions';
import { drawArrows, drawGlow } from '../drawing/effects';
import {
  getPolarPoint,
  parseSpline,
  sampleArc,
  sampleRange,
  type Vector,
} from '../drawing/geometry';
import {
  AQUEOUS,
  CHOROID,
  INK,
  LIGHT,
  RETINA,
  ROAD,
  WHITE,
} from '../drawing/palette';
import {
  formatBand,
  formatBlob,
  formatPolygon,
  formatPolyline,
  mergePaths,
} from '../drawing/paths';
import {
  createLinearGradient,
  createRadialGradient,
  fillPath,
  strokePath,
  type Shapes,
} from '../drawing/shapes';
import {
  createBottomLabel,
  createTopLabel,
  type Picture,
  type TopicContent,
} from '../picture';
import { composeFundusPicture, composeSectionPicture } from './eyeParts';
import { drawFloaterVision } from './patientViews';

/** Vitreous that has separated from the back of the eye; `knots` outline its back surface. */
function drawShrunkenVitreous(knots: string): Shapes {
  const surface = parseSpline(knots);
  return [
    fillPath(
      formatPolygon([...surface, [-56, 50], [-53, 0], [-56, -50]]),
      createLinearGradient(
        [-50, 0],
        [50, 0],
        [0, AQUEOUS.light, 0],
        [0.4, AQUEOUS.light, 0.4],
        [1, AQUEOUS.light, 0.55],
      ),
    ),
    strokePath(formatPolyline(surface), WHITE, 1, 0.9),
  ];
}

function drawRetinaStrip(path: string): Shapes {
  return [
    strokePath(path, RETINA.deep, 5.6),
    strokePath(path, RETINA.light, 4.2),
  ];
}

function drawRetinalTear(): Picture {
  return composeSectionPicture(
    [
      fillPath(
        formatBand(sampleArc(106, -88, -70), sampleArc(100, -88, -70)),
        CHOROID.base,
      ),
      drawShrunkenVitreous(
        '-48,-88 -16,-96 16,-84 34,-44 48,4 32,56 -6,84 -48,88',
      ),
      drawRetinaStrip('M0 -103Q14 -100 19 -84'),
      drawArrows([parseSpline('16,-72 6,-48')], AQUEOUS.deep),
    ],
    [
      createTopLabel('Tear in the retina', [27, -99]),
      createBottomLabel('The jelly pulls on the retina', [4, -36]),
    ],
  );
}

function drawDetachmentSection(): Picture {
  const lifted = sampleRange(-112, -8, 53, (angleDeg, index) =>
    getPolarPoint(
      RETINA_RADIUS +
        2 -
        Math.sin((Math.PI * index) / 52) * (36 + 2.5 * Math.sin(index / 1.7)),
      angleDeg,
    ),
  );
  return composeSectionPicture(
    [
      fillPath(
        formatBand(sampleArc(106, -112, -8), lifted),
        createRadialGradient(
          [0, 0],
          106,
          [0.6, AQUEOUS.base],
          [1, AQUEOUS.shade],
        ),
      ),
      drawRetinaStrip(
        formatPolyline(lifted.slice(0, 14)) + formatPolyline(lifted.slice(20)),
      ),
      drawArrows([parseSpline('2,-46 10,-68 22,-84 38,-84')], AQUEOUS.deep),
    ],
    [
      createTopLabel('Tear', [3, -76]),
      createTopLabel('Fluid under the retina', [66, -60]),
      createBottomLabel('Detached retina', [56, -46]),
    ],
  );
}

export const RETINAL_DETACHMENT: TopicContent = {
  caption:
    'As the jelly in the eye shrinks, it can pull a tear in the retina. Fluid may pass through and lift the retina off, like wallpaper from a wall. This can cause flashes, new floaters or a shadow across the sight.',
  thumbnailViewIndex: 2,
  views: [
    {
      name: 'Healthy',
      draw: () =>
        composeSectionPicture(false, [
          createTopLabel('The retina lines the eye', [44, -94]),
          createBottomLabel('Vitreous jelly', [4, 56]),
        ]),
    },
    { name: 'Tear', draw: drawRetinalTear },
    { name: 'Detached', draw: drawDetachmentSection },
    {
      name: 'Back',
      draw: () =>
        composeFundusPicture(
          drawFundus(drawDetachedRetina(), drawHorseshoeTear([-86, -88], 46)),
          [
            createTopLabel('Tear', [-82, -76]),
            createTopLabel('Detached retina', [-14, -90]),
            createBottomLabel('Attached retina', [10, 104]),
          ],
        ),
    },
  ],
};

function drawFloaterSection(): Picture {
  const random = createRandom(3);
  const specks: readonly Vector[] = [
    [-14, 34],
    [10, 46],
    [-22, -42],
    [4, -52],
  ];
  const threads = mergePaths(
    ['-20,-24 -10,-34 0,-26 10,-38', '-6,18 6,26 0,36 18,32'],
    knots => formatPolyline(parseSpline(knots)),
  );
  return composeSectionPicture(
    [
      drawShrunkenVitreous('-48,-88 -10,-84 30,-54 52,0 38,52 0,82 -48,88'),
      // Light from a wide scene crosses at the pupil, so the shadow is the floater's projection from there.
      fillPath(
        'M-156 -22L-100 -10L92 -42A101 101 0 0 1 92 42L-100 10L-156 22Z',
        LIGHT.light,
        0.36,
      ),
      fillPath('M34 -6.5L101 -9.5V7L34 4.5Z', INK, 0.3),
      drawGlow([102, -1], [5, 11], INK, 0.8),
      strokePath(threads, ROAD.deep, 1.5, 0.8),
      fillPath(
        mergePaths(specks, center => formatBlob(random, center, 2)) +
          formatBlob(random, [34, -1], 6),
        ROAD.deep,
        0.85,
      ),
    ],
    [
      createTopLabel('Floaters', [-10, -34]),
      createTopLabel('Shadow on the retina', [101, -4]),
      createBottomLabel('Light', [-144, 8]),
      createBottomLabel('Shrinking jelly', [14, 62]),
    ],
  );
}

export const FLOATERS: TopicContent = {
  caption:
    'With age the clear jelly inside the eye becomes more watery and forms small clumps. These cast shadows on the retina, which you see as specks or threads that drift when the eye moves.',
  thumbnailViewIndex: 2,
  views: [
    {
      name: 'Healthy',
      draw: () =>
        composeSectionPicture(false, [
          createTopLabel('Retina', [62, -83]),
          createBottomLabel('Clear jelly fills the eye', [4, 56]),
        ]),
    },
    { name: 'Floaters', draw: drawFloaterSection },
    { name: 'What you see', draw: drawFloaterVision },
  ],
};
