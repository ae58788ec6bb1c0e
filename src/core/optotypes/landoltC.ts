import {
  LETTER_GRID_SIZE,
  listRotatedOptotypes,
  type OptotypeSet,
} from './optotype';
import { SLOAN_PATHS } from './sloan';

/** Named for the position of the gap, as the patient sees it. */
export const LANDOLT_C: OptotypeSet = {
  optotypes: listRotatedOptotypes(SLOAN_PATHS.C, [
    'Right',
    'Down right',
    'Down',
    'Down left',
    'Left',
    'Up left',
    'Up',
    'Up right',
  ]),
  gridSize: LETTER_GRID_SIZE,
  pathKind: 'outline',
};
