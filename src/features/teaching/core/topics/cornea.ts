import { createRandom } from '../../../../core/random';
import {
  DOME_PROFILE,
  drawCorneaDome,
  drawFlap,
  drawLaserBeam,
  drawTreatmentZone,
} from '../anatomy/corneaDome';
import {
  drawCorneaLayers,
  drawTearFilm,
  getLayerPoint,
} from '../anatomy/corneaLayers';
import {
  drawEyeSection,
  getCorneaX,
  sampleCorneaSurface,
} from '../anatomy/eyeSection';
import { drawArrows, drawGlow } from '../drawing/effects';
import {
  calculateGaussian,
  parseSpline,
  pickInRange,
  scatterPoints,
} from '../drawing/geometry';
import { AQUEOUS, BLOOD, CORNEA, EPITHELIUM, WHITE } from '../drawing/palette';
import {
  formatBlob,
  formatEllipse,
  formatPolyline,
  mergePaths,
} from '../drawing/paths';
import { fillPath, strokeDashedPath, strokePath } from '../drawing/shapes';
import {
  composePicture,
  createBottomLabel,
  createTopLabel,
  type Picture,
  type TopicContent,
} from '../picture';
import { composeFrontPicture } from './eyeParts';

export const CORNEAL_LAYERS: TopicContent = {
  caption:
    'The cornea is the clear window at the front of the eye, about half a millimetre thick. Its surface layer heals quickly, its thick middle gives it strength, and its inner cells pump out water to keep it clear.',
  thumbnailViewIndex: 0,
  views: [
    {
      name: 'Layers',
      draw: () => ({
        shapes: drawCorneaLayers(),
        labels: [
          createTopLabel('Tear film', getLayerPoint(60, 46)),
          createTopLabel('Surface (epithelium)', getLayerPoint(190, 72)),
          createTopLabel('Bowman’s layer', getLayerPoint(330, 104)),
          createBottomLabel('Middle (stroma)', getLayerPoint(60, 180)),
          createBottomLabel('Descemet’s membrane', getLayerPoint(190, 242)),
          createBottomLabel(
            'Inner cells (endothelium)',
            getLayerPoint(330, 255),
          ),
        ],
      }),
    },
    { name: 'Where it is', draw: () => drawCorneaProfile(0) },
  ],
};

function drawCorneaProfile(coneHeight: number): Picture {
  const hasCone = coneHeight > 0;
  return composePicture(
    { offset: [366, 160], scale: 1.9 },
    [
      drawEyeSection({ coneHeight }),
      hasCone &&
        strokeDashedPath(
          formatPolyline(sampleCorneaSurface().slice(10, 36)),
          CORNEA.deep,
          0.7,
        ),
    ],
    [
      createBottomLabel(
        hasCone ? 'Thin, cone-shaped cornea' : 'Even, round cornea',
        [getCorneaX(14, coneHeight) + 1.5, 14],
      ),
      hasCone
        ? createTopLabel('Usual shape', [getCorneaX(2), 2])
        : createTopLabel('Iris', [-99, -36]),
      createTopLabel('Lens', [-72, -20]),
    ],
  );
}

export const KERATOCONUS: TopicContent = {
  caption:
    'In keratoconus the cornea becomes thinner and bulges forward into a cone. The uneven shape bends light irregularly, so things look blurred or doubled and lights may streak.',
  thumbnailViewIndex: 1,
  views: [
    { name: 'Healthy', draw: () => drawCorneaProfile(0) },
    { name: 'Keratoconus', draw: () => drawCorneaProfile(14) },
  ],
};

export const LASER_SURGERY: TopicContent = {
  caption:
    'A laser changes the focus of the eye by reshaping the cornea. In LASIK it works under a thin flap, which is then laid back. In PRK the surface layer is removed instead, and grows back over several days.',
  thumbnailViewIndex: 0,
  views: [
    {
      name: 'LASIK',
      draw: () => ({
        shapes: [
          drawCorneaDome(),
          drawTreatmentZone(CORNEA.shade),
          drawFlap(),
          drawLaserBeam(),
        ],
        labels: [
          createTopLabel('Flap folded back', [76, 90]),
          createTopLabel('Laser', [206, 60]),
          createBottomLabel('Cornea under the flap', [254, 166]),
        ],
      }),
    },
    {
      name: 'PRK',
      draw: () => ({
        shapes: [
          drawCorneaDome(),
          drawTreatmentZone(CORNEA.shade),
          strokePath(formatEllipse([200, 156], 79, 32), EPITHELIUM.shade, 3),
          drawLaserBeam(),
        ],
        labels: [
          createTopLabel('Laser', [206, 60]),
          createTopLabel('No flap', [292, 172]),
          createBottomLabel('Surface layer removed', [146, 168]),
        ],
      }),
    },
    {
      name: 'After',
      draw: () => ({
        shapes: [
          strokeDashedPath(DOME_PROFILE, CORNEA.deep, 1.3),
          drawCorneaDome(true),
        ],
        labels: [
          createTopLabel('Shape before', [170, 124]),
          createBottomLabel('Flatter centre, for short sight', [226, 142]),
        ],
      }),
    },
  ],
};

function getDrySurfaceDepth(x: number): number {
  return Math.min(
    190,
    140 + 70 * calculateGaussian(x - 230, 56) + 2 * Math.sin(x / 17),
  );
}

function drawDryEyeFromFront(): Picture {
  const random = createRandom(10);
  const erosions = mergePaths(
    [
      ...scatterPoints(random, 26, [-18, 32], 18),
      ...scatterPoints(random, 26, [18, 32], 18),
    ],
    center => formatBlob(random, center, pickInRange(random, 0.7, 2)),
  );
  return composeFrontPicture(
    {
      redness: 0.55,
      surface: [
        drawGlow([0, 32], [48, 20], WHITE, 0.35),
        fillPath(erosions, WHITE, 0.8),
      ],
    },
    [
      createBottomLabel('Redness', [-92, 18]),
      createBottomLabel('Dry spots on the cornea', [20, 34]),
    ],
  );
}

export const DRY_EYE: TopicContent = {
  caption:
    'Each blink spreads a thin film of oil, water and mucus over the eye. If there are too few tears, or they dry too fast, the film breaks up. The eye can then feel gritty, blur or even water.',
  thumbnailViewIndex: 1,
  views: [
    {
      name: 'Healthy',
      draw: () => ({
        shapes: drawTearFilm(() => 70, 16),
        labels: [
          createTopLabel('Oil', getLayerPoint(80, 62)),
          createTopLabel('Water', getLayerPoint(200, 120)),
          createTopLabel('Mucus', getLayerPoint(320, 177)),
          createBottomLabel('Surface of the eye', getLayerPoint(200, 222)),
        ],
      }),
    },
    {
      name: 'Dry eye',
      draw: () => ({
        shapes: [
          drawTearFilm(getDrySurfaceDepth, 5),
          drawGlow([230, 200], [64, 30], BLOOD.light, 0.65),
          drawArrows(
            [130, 176, 284, 340].map(x =>
              parseSpline(`${x},134 ${x - 5},116 ${x + 5},96 ${x},78 ${x},66`),
            ),
            AQUEOUS.deep,
          ),
        ],
        labels: [
          createTopLabel('Thin tear film', getLayerPoint(60, 154)),
          createTopLabel('Tears evaporate', [284, 56]),
          createBottomLabel('Dry spot', getLayerPoint(230, 194)),
        ],
      }),
    },
    { name: 'Front view', draw: drawDryEyeFromFront },
  ],
};
