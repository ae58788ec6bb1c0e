import { drawEyeSection } from '../anatomy/eyeSection';
import {
  drawFrontEye,
  drawPeriocularSkin,
  type FrontEyeOptions,
} from '../anatomy/frontEye';
import { DISC_CENTER, drawFundus, FOVEA } from '../anatomy/fundus';
import type { Shapes } from '../drawing/shapes';
import {
  composePicture,
  createBottomLabel,
  createTopLabel,
  PICTURE_CENTER,
  type Label,
  type Picture,
  type TopicContent,
} from '../picture';

export function composeSectionPicture(
  overlay: Shapes,
  labels: readonly Label[],
): Picture {
  return composePicture(
    { offset: [180, 160], scale: 1.18 },
    [drawEyeSection(), overlay],
    labels,
  );
}

export function composeFrontPicture(
  eye: FrontEyeOptions,
  labels: readonly Label[],
  overlay: Shapes = false,
): Picture {
  return composePicture(
    { offset: [198, 198], scale: 1.02 },
    [drawPeriocularSkin(), drawFrontEye(eye), overlay],
    labels,
  );
}

export function composeFundusPicture(
  fundus: Shapes,
  labels: readonly Label[],
): Picture {
  return composePicture({ offset: PICTURE_CENTER }, fundus, labels);
}

export function drawHealthyFundus(): Picture {
  return composeFundusPicture(drawFundus(), [
    createTopLabel('Macula', [FOVEA[0] - 8, FOVEA[1] - 8]),
    createTopLabel('Optic nerve', [DISC_CENTER[0] + 12, DISC_CENTER[1] - 6]),
    createBottomLabel('Retina', [-104, 92]),
    createBottomLabel('Blood vessels', [26, 78]),
  ]);
}

export const EYE_PARTS: TopicContent = {
  caption:
    'Light enters through the clear cornea and the pupil, and the lens focuses it on the retina at the back of the eye. The retina turns light into signals, which the optic nerve carries to the brain.',
  thumbnailViewIndex: 0,
  views: [
    {
      name: 'Inside',
      draw: () =>
        composeSectionPicture(false, [
          createTopLabel('Cornea', [-126, -30]),
          createTopLabel('Iris', [-98, -38]),
          createTopLabel('White of the eye', [-10, -116]),
          createTopLabel('Retina', [62, -83]),
          createTopLabel('Macula', [101, 0]),
          createBottomLabel('Pupil', [-103, 6]),
          createBottomLabel('Lens', [-72, 22]),
          createBottomLabel('Vitreous jelly', [14, 58]),
          createBottomLabel('Optic nerve', [148, 63]),
        ]),
    },
    {
      name: 'Front',
      draw: () =>
        composeFrontPicture({}, [
          createTopLabel('Eyelashes', [-96, -38]),
          createTopLabel('Pupil', [6, -4]),
          createTopLabel('Upper lid', [76, -52]),
          createBottomLabel('White of the eye', [-90, 14]),
          createBottomLabel('Iris', [14, 38]),
          createBottomLabel('Lower lid', [84, 62]),
        ]),
    },
    { name: 'Back', draw: drawHealthyFundus },
  ],
};
