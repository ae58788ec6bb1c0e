import { LETTER_GRID_SIZE, listOptotypes, type OptotypeSet } from './optotype';
import { SLOAN_PATHS } from './sloan';

/** All four are left-right symmetric, so a child who reverses letters is not penalised. */
export const HOTV_LETTERS: OptotypeSet = {
  optotypes: listOptotypes({
    H: SLOAN_PATHS.H,
    O: SLOAN_PATHS.O,
    T: 'M0 0H5V1H3V5H2V1H0Z',
    V: SLOAN_PATHS.V,
  }),
  gridSize: LETTER_GRID_SIZE,
  pathKind: 'outline',
};
