import {
  LETTER_GRID_SIZE,
  rotateLetterPath,
  type OptotypeSet,
} from './optotype';

const RIGHTWARD_E_PATH = 'M0 0H5V1H1V2H5V3H1V4H5V5H0Z';

/** Named for the way the limbs point, as the patient sees them. */
export const TUMBLING_E: OptotypeSet = {
  optotypes: ['Right', 'Down', 'Left', 'Up'].map((name, index) => ({
    name,
    path: rotateLetterPath(RIGHTWARD_E_PATH, 90 * index),
  })),
  gridSize: LETTER_GRID_SIZE,
  pathKind: 'outline',
};
