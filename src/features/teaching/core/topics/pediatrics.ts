import {
  drawChildFace,
  drawChildGlasses,
  drawEyePatch,
} from '../anatomy/childFace';
import { drawFundus } from '../anatomy/fundus';
import { drawAvascularRetina } from '../anatomy/fundusLesions';
import { drawInset } from '../anatomy/inset';
import {
  createBox,
  createLayer,
  createOval,
  createPolygon,
  drawSceneLayers,
} from '../anatomy/softPolygons';
import { drawTearDrainage } from '../anatomy/tearDrainage';
import type { Vector } from '../drawing/geometry';
import { BLOOD, BRICK, LIGHT, SKY, WHITE } from '../drawing/palette';
import {
  createLinearGradient,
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
import { composeFundusPicture, drawHealthyFundus } from './eyeParts';

const BOAT = [
  createLayer(
    createLinearGradient([0, -50], [0, 24], SKY.shade, SKY.light),
    createBox(-60, -60, 120, 120),
  ),
  createLayer(LIGHT.base, createOval(-27, -24, 8)),
  createLayer(SKY.deep, createBox(-60, 22, 120, 60)),
  createLayer(WHITE, createPolygon('3,-32 28,11 3,11')),
  createLayer(
    BLOOD.base,
    createPolygon('-2,-24 -2,11 -22,11'),
    createPolygon('1,-40 11,-37 1,-34'),
  ),
  createLayer(
    BRICK.deep,
    createPolygon('-28,15 32,15 22,28 -20,28'),
    createBox(-0.5, -40, 2, 56),
  ),
];

/** A close view of the child's eyes. */
export function composeEyesPicture(
  shapes: Shapes,
  labels: readonly Label[],
): Picture {
  return composePicture({ offset: [200, 136], scale: 1.46 }, shapes, labels);
}

function drawAmblyopia(state: 'healthy' | 'amblyopic' | 'patched'): Picture {
  const drawSight = (center: Vector, blurRadius: number): Shapes =>
    drawInset(center, 48, drawSceneLayers(BOAT, { blurRadius }));
  const isPatched = state === 'patched';
  return {
    shapes: [
      transformShapes(
        { offset: [200, 162], scale: 0.86 },
        drawChildFace(),
        isPatched && drawEyePatch(),
      ),
      !isPatched && drawSight([58, 260], 0),
      drawSight([342, 260], state === 'healthy' ? 0 : 4.5),
    ],
    labels: {
      healthy: [
        createBottomLabel('Right eye sees clearly', [58, 298]),
        createBottomLabel('Left eye sees clearly', [342, 298]),
      ],
      amblyopic: [
        createTopLabel('Stronger eye', [152, 148]),
        createTopLabel('Lazy eye', [248, 148]),
        createBottomLabel('Clear picture', [58, 298]),
        createBottomLabel('Weaker picture', [342, 298]),
      ],
      patched: [
        createTopLabel('Patch on the stronger eye', [130, 146]),
        createBottomLabel('The lazy eye gets practice', [342, 298]),
      ],
    }[state],
  };
}

export const AMBLYOPIA: TopicContent = {
  caption:
    'A child’s brain learns to see by using both eyes. If one eye sends a poorer picture, the brain favours the other and the weaker eye falls behind, though it may look normal. A patch over the stronger eye makes the brain use the weaker one.',
  thumbnailViewIndex: 2,
  views: [
    { name: 'Healthy', draw: () => drawAmblyopia('healthy') },
    { name: 'Lazy eye', draw: () => drawAmblyopia('amblyopic') },
    { name: 'Patching', draw: () => drawAmblyopia('patched') },
  ],
};

function drawTearDuct(isBlocked: boolean): Picture {
  return composePicture(
    { offset: [286, 144], scale: 2.35 },
    [
      drawChildFace({ redness: isBlocked ? 0.15 : 0 }),
      drawTearDrainage(isBlocked),
    ],
    isBlocked
      ? [
          createTopLabel('Tears back up', [-11, 4]),
          createBottomLabel('Watery, sticky eye', [-58, 36]),
          createBottomLabel('Blockage', [-17, 46]),
        ]
      : [
          createTopLabel('Tear gland', [-82, -24]),
          createTopLabel('Tear sac', [-11, -2]),
          createBottomLabel('Drainage hole', [-31, 9.5]),
          createBottomLabel('Duct to the nose', [-13, 38]),
        ],
  );
}

export const BLOCKED_TEAR_DUCT: TopicContent = {
  caption:
    'Tears drain through tiny holes in the eyelids and down a duct into the nose. In many babies a thin membrane still covers the end of the duct, so the eye waters and gets sticky. It often opens by itself in the first year.',
  thumbnailViewIndex: 1,
  views: [
    { name: 'Healthy', draw: () => drawTearDuct(false) },
    { name: 'Blocked', draw: () => drawTearDuct(true) },
  ],
};

export const RETINOPATHY_OF_PREMATURITY: TopicContent = {
  caption:
    'The blood vessels of the retina grow outwards and reach its edge around the time a baby is due. In a baby born early they may stop short, and a ridge with fragile new vessels can form. It often settles, but it can pull on the retina.',
  thumbnailViewIndex: 2,
  views: [
    { name: 'Full term', draw: drawHealthyFundus },
    {
      name: 'Born early',
      draw: () =>
        composeFundusPicture(drawFundus(false, drawAvascularRetina(false)), [
          createTopLabel('Vessels still growing', [-44, -64]),
          createBottomLabel('No vessels here yet', [-116, 40]),
        ]),
    },
    {
      name: 'Affected',
      draw: () =>
        composeFundusPicture(drawFundus(false, drawAvascularRetina(true)), [
          createTopLabel('Ridge', [-56, -104]),
          createBottomLabel('No vessels', [-116, 40]),
          createBottomLabel('Fragile new vessels', [-68, 56]),
        ]),
    },
  ],
};

export const ACCOMMODATIVE_SQUINT: TopicContent = {
  caption:
    'A long-sighted child has to focus hard to see clearly, and that effort can pull one eye inwards. Glasses do the focusing instead, so the eye can straighten. It usually turns again when the glasses come off.',
  thumbnailViewIndex: 1,
  views: [
    {
      name: 'No glasses',
      draw: () =>
        composeEyesPicture(drawChildFace({}, { gaze: [48, 0] }), [
          createBottomLabel('Looking at you', [-56, 16]),
          createBottomLabel('Turning inwards', [44, 16]),
        ]),
    },
    {
      name: 'With glasses',
      draw: () =>
        composeEyesPicture(
          [drawChildFace(), drawChildGlasses()],
          [
            createTopLabel('Glasses do the focusing', [-74, -30]),
            createBottomLabel('The eye is straight', [56, 16]),
          ],
        ),
    },
  ],
};
