import {
  LETTER_GRID_SIZE,
  rotateLetterPath,
  type OptotypeSet,
} from './optotype';
import { SLOAN_PATHS } from './sloan';

const CLOCKWISE_GAP_NAMES = [
  'Right',
  'Down right',
  'Down',
  'Down left',
  'Left',
  'Up left',
  'Up',
  'Up right',
];

/** Named for the position of the gap, as the patient sees it. */
export const LANDOLT_C: OptotypeSet = {
  optotypes: CLOCKWISE_GAP_NAMES.map((name, index) => ({
    name,
    path: rotateLetterPath(SLOAN_PATHS.C, 45 * index),
  })),
  gridSize: LETTER_GRID_SIZE,
  pathKind: 'outline',
};
