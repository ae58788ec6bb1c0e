import { drawDrainageAngle, type AngleState } from '../anatomy/drainageAngle';
import { drawInset } from '../anatomy/inset';
import { drawDiscFace, drawDiscSection } from '../anatomy/opticNerveHead';
import { drawArrows } from '../drawing/effects';
import { parseSpline } from '../drawing/geometry';
import { AQUEOUS, BLOOD } from '../drawing/palette';
import { transformShapes, type Shapes } from '../drawing/shapes';
import {
  createBottomLabel,
  createTopLabel,
  type Picture,
  type TopicContent,
} from '../picture';
import {
  createSeverityView,
  drawGlaucomaVision,
  drawNormalVision,
} from './patientViews';

const INFLOW = [
  '154,214 190,205 232,199 262,196',
  '282,193 318,189 338,177 334,156 312,144',
];

const FLOW_LINES: Record<AngleState, readonly string[]> = {
  open: [
    ...INFLOW,
    '292,138 250,134 210,138',
    '190,142 160,150 134,155',
    '84,135 66,136 50,146 36,161',
  ],
  obstructed: [...INFLOW, '292,142 250,140 214,144', '196,148 176,152 156,155'],
  closed: ['154,214 190,205 232,200 268,196'],
};

const PRESSURE_LINES: Record<AngleState, readonly string[]> = {
  open: [],
  obstructed: ['216,122 204,100', '280,108 273,78', '350,102 348,68'],
  closed: ['160,192 148,160', '196,186 194,148', '232,186 238,164'],
};

function drawAngleWithFlow(state: AngleState): Shapes {
  const parseLines = (
    lines: readonly string[],
  ): ReturnType<typeof parseSpline>[] => lines.map(knots => parseSpline(knots));
  return [
    drawDrainageAngle(state),
    drawArrows(parseLines(FLOW_LINES[state]), AQUEOUS.deep),
    state !== 'open' &&
      drawArrows(parseLines(PRESSURE_LINES[state]), BLOOD.base, 3.4),
  ];
}

function drawOpenAngle(): Picture {
  return {
    shapes: drawAngleWithFlow('open'),
    labels: [
      createTopLabel('Drain', [114, 146]),
      createTopLabel('Fluid', [232, 135]),
      createTopLabel('Cornea', [330, 36]),
      createBottomLabel('Fluid is made here', [126, 224]),
      createBottomLabel('Iris', [244, 173]),
      createBottomLabel('Lens', [340, 262]),
    ],
  };
}

export const OPEN_ANGLE: TopicContent = {
  caption:
    'The eye makes a clear fluid, which flows through the pupil and leaves by a sieve-like drain. In open-angle glaucoma the way to the drain is open but the drain works slowly. Pressure can build up without any pain and harm the optic nerve.',
  thumbnailViewIndex: 0,
  views: [
    { name: 'Healthy', draw: drawOpenAngle },
    {
      name: 'Glaucoma',
      draw: () => ({
        shapes: drawAngleWithFlow('obstructed'),
        labels: [
          createTopLabel('Slow drain', [114, 146]),
          createTopLabel('Pressure rises', [288, 92]),
          createBottomLabel('The angle is open', [136, 166]),
        ],
      }),
    },
  ],
};

export const ANGLE_CLOSURE: TopicContent = {
  caption:
    'In some eyes fluid gets trapped behind the iris and pushes it forward, over the drain. Pressure can then rise slowly or very suddenly. A sudden rise makes the eye red and painful, with blurred sight and haloes.',
  thumbnailViewIndex: 1,
  views: [
    { name: 'Open', draw: drawOpenAngle },
    {
      name: 'Closed',
      draw: () => ({
        shapes: drawAngleWithFlow('closed'),
        labels: [
          createTopLabel('The iris covers the drain', [120, 146]),
          createTopLabel('Iris pushed forward', [240, 138]),
          createBottomLabel('Trapped fluid', [176, 180]),
          createBottomLabel('Blocked at the pupil', [316, 194]),
        ],
      }),
    },
  ],
};

function drawDisc(isCupped: boolean): Picture {
  return {
    shapes: [
      transformShapes(
        { offset: [130, 136], scale: 0.8 },
        drawDiscFace(isCupped ? 0.8 : 0.3),
      ),
      drawInset(
        [312, 228],
        80,
        transformShapes(
          { offset: [0, -28], scale: 0.94 },
          drawDiscSection(isCupped),
        ),
      ),
    ],
    labels: [
      createTopLabel(isCupped ? 'Thin rim' : 'Thick, healthy rim', [
        isCupped ? 74 : 88,
        116,
      ]),
      createTopLabel('Side view', [312, 164]),
      createBottomLabel(isCupped ? 'Large cup' : 'Small cup', [120, 142]),
      createBottomLabel(
        isCupped ? 'Fewer nerve fibres' : 'Nerve fibres',
        [296, 268],
      ),
    ],
  };
}

export const DISC_CUPPING: TopicContent = {
  caption:
    'About a million nerve fibres leave the eye at the optic disc, forming a rim around a small hollow called the cup. As glaucoma damages the fibres, the rim thins and the cup grows wider and deeper.',
  thumbnailViewIndex: 1,
  views: [
    { name: 'Healthy', draw: () => drawDisc(false) },
    { name: 'Glaucoma', draw: () => drawDisc(true) },
  ],
};

export const FIELD_LOSS: TopicContent = {
  caption:
    'Glaucoma usually affects side vision first, as misty or missing patches rather than darkness. The brain fills in the gaps, so many people notice nothing until late. What each person sees is different.',
  thumbnailViewIndex: 1,
  views: [
    { name: 'Healthy', draw: drawNormalVision },
    createSeverityView(drawGlaucomaVision),
  ],
};
