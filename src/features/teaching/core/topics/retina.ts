import { DISC_CENTER, drawFundus, FOVEA } from '../anatomy/fundus';
import {
  drawDrusen,
  drawExudates,
  drawMacularBleed,
  drawNewVessels,
  drawScatteredSpots,
  drawSpots,
} from '../anatomy/fundusLesions';
import { drawGlow } from '../drawing/effects';
import { type Vector } from '../drawing/geometry';
import { BLOOD, NERVE } from '../drawing/palette';
import { createLinearGradient, fillPath, strokePath } from '../drawing/shapes';
import {
  createBottomLabel,
  createTopLabel,
  type Picture,
  type TopicContent,
} from '../picture';
import { composeFundusPicture, drawHealthyFundus } from './eyeParts';
import { createSeverityView, drawMacularVision } from './patientViews';

export const MACULAR_DEGENERATION: TopicContent = {
  caption:
    'The macula is the small part of the retina that sees faces and print. In the dry form it slowly wears thin; in the wet form new blood vessels leak under it. The centre of vision blurs or bends, while side vision remains.',
  thumbnailViewIndex: 2,
  views: [
    { name: 'Healthy', draw: drawHealthyFundus },
    {
      name: 'Dry',
      draw: () =>
        composeFundusPicture(drawFundus(drawDrusen()), [
          createTopLabel('Yellow deposits (drusen)', [-38, -20]),
          createBottomLabel('Macula', FOVEA),
        ]),
    },
    {
      name: 'Wet',
      draw: () =>
        composeFundusPicture(drawFundus(drawMacularBleed()), [
          createTopLabel('Leaky new vessels', [-26, -10]),
          createBottomLabel('Fluid', [-52, 6]),
          createBottomLabel('Bleeding', [0, 22]),
        ]),
    },
    createSeverityView(drawMacularVision),
  ],
};

/** Blood in front of the retina settles with a level top. */
const PRERETINAL_BLEED_PATH =
  'M-26 73Q8 75 44 72C40 88 28 97 10 98C-8 100 -22 88 -26 73Z';

function drawDiabeticRetina(isProliferative: boolean): Picture {
  const earlyLesions = [
    drawScatteredSpots(5, 40, [-24, 0], 104, 1.6, BLOOD.shade),
    drawSpots(
      6,
      [
        [-84, -22],
        [-66, 36],
        [18, -38],
        [22, 40],
        [-100, 18],
        [-40, 104],
      ],
      5.5,
      BLOOD.shade,
    ),
    drawExudates([-58, -8], 17),
  ];
  if (!isProliferative) {
    return composeFundusPicture(drawFundus(earlyLesions), [
      createTopLabel('Fatty deposits', [-60, -25]),
      createBottomLabel('Small bleeds', [22, 42]),
    ]);
  }
  const cottonWoolSpots: readonly Vector[] = [
    [24, -50],
    [-52, -52],
    [100, 30],
  ];
  return composeFundusPicture(
    drawFundus(
      [
        earlyLesions,
        drawScatteredSpots(8, 34, [-10, 0], 135, 4.6, BLOOD.shade),
      ],
      [
        cottonWoolSpots.map(center =>
          drawGlow(center, [10, 7], NERVE.light, 0.95, {
            rotationDeg: 25,
            coreRatio: 0.2,
          }),
        ),
        drawNewVessels(DISC_CENTER, 30),
        drawNewVessels([-34, -86], 22, -190, 10),
        [5, 2.5].map(width =>
          strokePath(PRERETINAL_BLEED_PATH, BLOOD.shade, width, 0.3),
        ),
        fillPath(
          PRERETINAL_BLEED_PATH,
          createLinearGradient([0, 70], [0, 100], BLOOD.shade, BLOOD.deep),
          0.95,
        ),
      ],
    ),
    [
      createTopLabel('Poor blood supply', [-52, -52]),
      createTopLabel('Fragile new vessels', [82, -22]),
      createBottomLabel('Larger bleed', [10, 88]),
    ],
  );
}

export const DIABETIC_RETINOPATHY: TopicContent = {
  caption:
    'Over the years diabetes can weaken the tiny blood vessels of the retina, so that they leak or close. Later, fragile new vessels may grow and bleed. Sight is often normal in the early stages.',
  thumbnailViewIndex: 2,
  views: [
    { name: 'Healthy', draw: drawHealthyFundus },
    { name: 'Early', draw: () => drawDiabeticRetina(false) },
    { name: 'Advanced', draw: () => drawDiabeticRetina(true) },
  ],
};
