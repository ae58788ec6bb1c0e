import { createRandom } from '../../../../core/random';
import {
  DILATED_EYE_TRANSFORM,
  drawCapsuleOpacity,
  drawDilatedEye,
  drawLensImplant,
  drawRedReflex,
} from '../anatomy/dilatedEye';
import { drawEyeSection, RETINA_RADIUS } from '../anatomy/eyeSection';
import { drawInset } from '../anatomy/inset';
import { LENS_X, type CapsuleState } from '../anatomy/lensSection';
import { drawBeam, drawScatteredBeam } from '../anatomy/lightBeam';
import { ORIGIN } from '../drawing/geometry';
import { LIGHT, WHITE } from '../drawing/palette';
import { formatBlob } from '../drawing/paths';
import {
  clipShapes,
  strokeDashedPath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';
import { EMMETROPIC_EYE, solveLensPower } from '../optics';
import {
  composePicture,
  createBottomLabel,
  createTopLabel,
  type Label,
  type Picture,
  type TopicContent,
} from '../picture';
import { createSeverityView, drawCataractVision } from './patientViews';
import {
  composeRayPicture,
  drawAstigmatism,
  drawMeridianBeams,
  FLAT_MERIDIAN,
  STEEP_MERIDIAN,
} from './refraction';

export function composeDilatedPicture(
  pupil: Shapes,
  overlay: Shapes,
  labels: readonly Label[],
): Picture {
  return composePicture(
    DILATED_EYE_TRANSFORM,
    [drawDilatedEye(pupil), overlay],
    labels,
  );
}

export const CLOUDY_LENS: TopicContent = {
  caption:
    'The lens inside the eye is normally clear. A cataract is a lens that has become cloudy, usually with age. It scatters light, so sight turns misty, colours fade and bright lights dazzle.',
  thumbnailViewIndex: 1,
  views: [
    {
      name: 'Clear',
      draw: () =>
        composeRayPicture({}, drawBeam(EMMETROPIC_EYE), [
          createTopLabel('Clear lens', [LENS_X, -35]),
          createTopLabel('Sharp focus', [RETINA_RADIUS, -4]),
        ]),
    },
    {
      name: 'Cloudy',
      draw: () =>
        composeRayPicture(
          { lens: { cloudiness: 1 } },
          drawScatteredBeam(LENS_X + 16),
          [
            createTopLabel('Cloudy lens', [LENS_X, -35]),
            createTopLabel('Scattered light', [50, -42]),
          ],
        ),
    },
    createSeverityView(drawCataractVision),
  ],
};

export const TORIC_LENS: TopicContent = {
  caption:
    'A toric lens implant is stronger in one direction than in the other. When its marks line up with the steeper curve of the cornea, the two balance out and light comes to a single focus.',
  thumbnailViewIndex: 1,
  views: [
    { name: 'Before', draw: drawAstigmatism },
    {
      name: 'Toric lens',
      draw: () =>
        composeDilatedPicture(
          [
            drawRedReflex(),
            transformShapes({ rotationDeg: -70 }, drawLensImplant(true)),
          ],
          transformShapes(
            { rotationDeg: -70 },
            strokeDashedPath('M-60 0H-29M29 0H60', WHITE, 0.9),
            strokePath('M-68 0H-59M59 0H68', LIGHT.shade, 2.6),
          ),
          [
            createTopLabel('Toric lens', [-14, -6]),
            createTopLabel('Steeper curve of the cornea', [23, -60]),
            createBottomLabel('Marks line up with it', [-8, 23]),
          ],
        ),
    },
    {
      name: 'After',
      draw: (): Picture => {
        const steepSystem = solveLensPower(STEEP_MERIDIAN, RETINA_RADIUS);
        const flatSystem = solveLensPower(FLAT_MERIDIAN, RETINA_RADIUS);
        return composeRayPicture(
          { lens: { implant: 'clear' } },
          drawMeridianBeams(steepSystem, flatSystem),
          [
            createTopLabel('Toric lens', [LENS_X, -20]),
            createTopLabel('One sharp focus', [RETINA_RADIUS, -4]),
          ],
        );
      },
    },
  ],
};

const SIDE_VIEW_LABEL = createBottomLabel('Side view', [74, 73]);

function drawCapsuleInset(implant: CapsuleState): Shapes {
  return transformShapes(
    { offset: [70, 48], scale: 0.5 },
    drawInset(
      ORIGIN,
      58,
      transformShapes(
        { offset: [78, 0], scale: 0.9 },
        drawEyeSection({ lens: { implant } }),
      ),
    ),
  );
}

export const CAPSULE_CLOUDING: TopicContent = {
  caption:
    'A lens implant sits in a thin, clear bag called the capsule. Months or years later the back of the bag can turn cloudy and make sight misty again. A laser can make an opening in it that lets light through.',
  thumbnailViewIndex: 2,
  views: [
    {
      name: 'Clear',
      draw: () =>
        composeDilatedPicture(
          [drawRedReflex(), drawLensImplant()],
          drawCapsuleInset('clear'),
          [
            createTopLabel('Lens implant', [-10, -10]),
            createBottomLabel('Clear capsule', [-8, 37]),
            SIDE_VIEW_LABEL,
          ],
        ),
    },
    {
      name: 'Cloudy',
      draw: () =>
        composeDilatedPicture(
          [drawRedReflex(), drawCapsuleOpacity(), drawLensImplant()],
          drawCapsuleInset('cloudy'),
          [
            createTopLabel('Lens implant', [-14, -24]),
            createBottomLabel('Cloudy capsule', [-8, 12]),
            SIDE_VIEW_LABEL,
          ],
        ),
    },
    {
      name: 'After laser',
      draw: (): Picture => {
        const opening = formatBlob(createRandom(5), ORIGIN, 21);
        return composeDilatedPicture(
          [
            drawRedReflex(),
            drawCapsuleOpacity(),
            clipShapes(opening, drawRedReflex()),
            strokePath(opening, WHITE, 1),
            drawLensImplant(),
          ],
          drawCapsuleInset('opened'),
          [
            createTopLabel('Opening made by the laser', [0, -4]),
            createBottomLabel('Cloudy edge', [-8, 37]),
            SIDE_VIEW_LABEL,
          ],
        );
      },
    },
  ],
};
