import {
  drawEyeSection,
  RETINA_RADIUS,
  type EyeSectionOptions,
} from '../anatomy/eyeSection';
import { drawInset } from '../anatomy/inset';
import { drawIris } from '../anatomy/iris';
import { LENS_X } from '../anatomy/lensSection';
import {
  BEAM_PUPIL_RADIUS,
  drawBeam,
  drawSpectacleLens,
} from '../anatomy/lightBeam';
import { ORIGIN } from '../drawing/geometry';
import {
  BLUE_IRIS,
  CORNEA,
  LASER,
  LIGHT,
  PAPER,
  ROAD,
  TEAL,
  WHITE,
} from '../drawing/palette';
import { formatEllipse, repeatPath } from '../drawing/paths';
import {
  createLinearGradient,
  createRadialGradient,
  fillPath,
  outlinePath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';
import {
  calculateFocusX,
  EMMETROPIC_EYE,
  GLASSES_X,
  solveGlassesPower,
  solveLensPower,
  SOURCE_X,
  type OpticalSystem,
} from '../optics';
import {
  composePicture,
  createBottomLabel,
  createTopLabel,
  type Label,
  type Picture,
  type TopicContent,
} from '../picture';

const MYOPIC_RETINA_X = 142;
const HYPEROPIC_RETINA_X = 68;
const BOOK_X = -250;

/** Mixed astigmatism. A steeper cornea would need an implant of negative power in the toric lens topic. */
export const STEEP_MERIDIAN = {
  ...EMMETROPIC_EYE,
  corneaPower: 1.2 * EMMETROPIC_EYE.corneaPower,
};
export const FLAT_MERIDIAN = {
  ...EMMETROPIC_EYE,
  corneaPower: 0.78 * EMMETROPIC_EYE.corneaPower,
};

/** An eye in section with room in front of it for incoming light. */
export function composeRayPicture(
  eye: EyeSectionOptions,
  light: Shapes,
  labels: readonly Label[],
): Picture {
  return composePicture(
    { offset: [208, 160], scale: 1.06 },
    [drawEyeSection({ pupilRadius: BEAM_PUPIL_RADIUS, ...eye }), light],
    labels,
  );
}

function drawNormalFocus(): Picture {
  return composeRayPicture({}, drawBeam(EMMETROPIC_EYE), [
    createTopLabel('Light', [-180, -18]),
    createTopLabel('Focus on the retina', [RETINA_RADIUS, -4]),
    createBottomLabel('Cornea', [-117, 44]),
    createBottomLabel('Lens', [LENS_X + 4, 34]),
  ]);
}

function drawAxialError(retinaX: number, isCorrected: boolean): Picture {
  const system = isCorrected
    ? solveGlassesPower(EMMETROPIC_EYE, retinaX)
    : EMMETROPIC_EYE;
  const isMyopic = retinaX > RETINA_RADIUS;
  const uncorrectedFocusText = isMyopic
    ? 'Focus in front of the retina'
    : 'Focus behind the retina';
  return composeRayPicture(
    { retinaX },
    [drawSpectacleLens(system.glassesPower), drawBeam(system, { retinaX })],
    [
      createTopLabel(
        isCorrected ? 'Focus on the retina' : uncorrectedFocusText,
        [calculateFocusX(system), -4],
      ),
      isCorrected
        ? createBottomLabel(
            isMyopic ? 'Glasses spread the light' : 'Glasses gather the light',
            [GLASSES_X, 54],
          )
        : createBottomLabel(
            isMyopic ? 'The eye is longer' : 'The eye is shorter',
            [retinaX / 5, 113],
          ),
    ],
  );
}

function createAxialErrorTopic(
  name: string,
  retinaX: number,
  caption: string,
): TopicContent {
  return {
    caption,
    thumbnailViewIndex: 1,
    views: [
      { name: 'Healthy', draw: drawNormalFocus },
      { name, draw: () => drawAxialError(retinaX, false) },
      { name: 'Glasses', draw: () => drawAxialError(retinaX, true) },
    ],
  };
}

export const MYOPIA = createAxialErrorTopic(
  'Short sight',
  MYOPIC_RETINA_X,
  'A short-sighted eye is usually a little too long. Light from far away comes to a focus in front of the retina, so distant things look blurred while near things stay clear.',
);

export const HYPEROPIA = createAxialErrorTopic(
  'Long sight',
  HYPEROPIC_RETINA_X,
  'A long-sighted eye is usually a little too short, so light reaches the retina before it has come to a focus. The eye has to work to see clearly, most of all for near things.',
);

/** The cornea from the front, with its two principal meridians in the colours of their beams. */
function drawMeridianInset(isToric: boolean): Shapes {
  const radiusX = isToric ? 33 : 28;
  const radiusY = isToric ? 22 : 28;
  return drawInset(
    [-150, -104],
    40,
    transformShapes(
      { scale: [radiusX / 58, radiusY / 58] },
      drawIris(BLUE_IRIS),
    ),
    outlinePath(
      formatEllipse(ORIGIN, radiusX, radiusY),
      createRadialGradient(
        [-9, -9],
        40,
        [0, WHITE, 0.8],
        [1, CORNEA.shade, 0.45],
      ),
      CORNEA.deep,
    ),
    strokePath(`M${-radiusX} 0Q0 -13 ${radiusX} 0`, LASER.shade, 2.6),
    strokePath(`M0 ${-radiusY}Q-16 0 0 ${radiusY}`, LIGHT.base, 2.6),
  );
}

/** Both meridians are drawn in one plane, at different heights so that neither hides the other. */
export function drawMeridianBeams(
  steepSystem: OpticalSystem,
  flatSystem: OpticalSystem,
): Shapes {
  return [
    drawBeam(flatSystem, { height: 17, colors: LASER, fillOpacity: 0.3 }),
    drawBeam(steepSystem, { fillOpacity: 0.16 }),
  ];
}

export function drawAstigmatism(): Picture {
  return composeRayPicture(
    {},
    [drawMeridianBeams(STEEP_MERIDIAN, FLAT_MERIDIAN), drawMeridianInset(true)],
    [
      createTopLabel('Oval cornea', [-140, -118]),
      createTopLabel('Focus of the steeper curve', [
        calculateFocusX(STEEP_MERIDIAN),
        -4,
      ]),
      createBottomLabel('Focus of the flatter curve', [
        calculateFocusX(FLAT_MERIDIAN),
        4,
      ]),
    ],
  );
}

export const ASTIGMATISM: TopicContent = {
  caption:
    'In astigmatism the front of the eye is curved more like a rugby ball than a football. Each curve brings light to a different focus, so things look blurred or stretched at any distance.',
  thumbnailViewIndex: 1,
  views: [
    {
      name: 'Healthy',
      draw: () =>
        composeRayPicture(
          {},
          [
            drawMeridianBeams(EMMETROPIC_EYE, EMMETROPIC_EYE),
            drawMeridianInset(false),
          ],
          [
            createTopLabel('Round cornea', [-140, -120]),
            createTopLabel('One sharp focus', [RETINA_RADIUS, -4]),
          ],
        ),
    },
    { name: 'Astigmatism', draw: drawAstigmatism },
  ],
};

function drawBook(): Shapes {
  const pages =
    'M0 -28Q-14 -38 -32 -34V26Q-14 22 0 32Q14 22 32 26V-34Q14 -38 0 -28Z';
  return transformShapes(
    { offset: [BOOK_X - 13, 0], scale: [0.85, 1.1] },
    fillPath('M-35 -30H35V31Q14 28 0 36Q-14 28 -35 31Z', TEAL.shade),
    outlinePath(
      pages,
      createLinearGradient(
        [-32, 0],
        [32, 0],
        WHITE,
        [0.4, WHITE],
        [0.5, PAPER.shade],
        [0.6, WHITE],
        WHITE,
      ),
      PAPER.deep,
    ),
    strokePath(
      repeatPath(
        -24,
        18,
        8,
        y => `M-27 ${y - 2}q12 -2 22 4M27 ${y - 2}q-12 -2 -22 4`,
      ),
      ROAD.shade,
      1.2,
    ),
  );
}

function drawNearFocus(state: 'flexible' | 'stiff' | 'corrected'): Picture {
  const nearSystem = {
    ...EMMETROPIC_EYE,
    sourceVergence: 1 / (BOOK_X - SOURCE_X),
  };
  const unaidedSystem = solveLensPower(
    nearSystem,
    state === 'flexible' ? RETINA_RADIUS : 148,
  );
  const system =
    state === 'corrected'
      ? solveGlassesPower(unaidedSystem, RETINA_RADIUS)
      : unaidedSystem;
  return composePicture(
    { offset: [260, 160], scale: 0.86 },
    [
      drawEyeSection({
        pupilRadius: 34,
        lens: { accommodation: state === 'flexible' ? 1 : 0 },
      }),
      drawBook(),
      drawSpectacleLens(system.glassesPower),
      drawBeam(system, { startX: BOOK_X, height: 27 }),
    ],
    [
      createTopLabel(
        state === 'stiff' ? 'Focus behind the retina' : 'Focus on the retina',
        [calculateFocusX(system), -4],
      ),
      createTopLabel('Near object', [BOOK_X, -30]),
      state === 'corrected'
        ? createBottomLabel('Reading glasses', [GLASSES_X, 52])
        : createBottomLabel(
            state === 'flexible'
              ? 'The lens becomes rounder'
              : 'The stiff lens stays flat',
            [LENS_X + 3, 37],
          ),
    ],
  );
}

export const PRESBYOPIA: TopicContent = {
  caption:
    'A young lens changes shape to focus on things close by. From about the age of 40 it becomes stiffer, so small print blurs or has to be held further away. This happens to everyone.',
  thumbnailViewIndex: 2,
  views: [
    { name: 'Young', draw: () => drawNearFocus('flexible') },
    { name: 'Presbyopia', draw: () => drawNearFocus('stiff') },
    { name: 'Glasses', draw: () => drawNearFocus('corrected') },
  ],
};
