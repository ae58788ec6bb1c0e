import { LETTER_GRID_SIZE, listOptotypes, type OptotypeSet } from './optotype';

/** 0, 1, 4 and 7 are left out: their silhouettes identify them below the resolution limit. */
export const NUMBERS: OptotypeSet = {
  optotypes: listOptotypes({
    2: 'M.5 1.5A1 1 0 0 1 1.5 .5H3.5A1 1 0 0 1 3.5 2.5H1.5A1 1 0 0 0 .5 3.5V4.5H5',
    3: 'M0 .5H3.5A1 1 0 0 1 3.5 2.5H1.5M3.5 2.5A1 1 0 0 1 3.5 4.5H0',
    5: 'M5 .5H.5V2.5H3.5A1 1 0 0 1 3.5 4.5H0',
    6: 'M4.5 .5H1.5A1 1 0 0 0 .5 1.5V3.5A1 1 0 0 0 1.5 4.5H3.5A1 1 0 0 0 3.5 2.5H.5',
    8: 'M1.5 .5H3.5A1 1 0 0 1 3.5 2.5H1.5A1 1 0 0 1 1.5 .5ZM1.5 2.5H3.5A1 1 0 0 1 3.5 4.5H1.5A1 1 0 0 1 1.5 2.5Z',
    9: 'M.5 4.5H3.5A1 1 0 0 0 4.5 3.5V1.5A1 1 0 0 0 3.5 .5H1.5A1 1 0 0 0 1.5 2.5H4.5',
  }),
  gridSize: LETTER_GRID_SIZE,
  pathKind: 'centerLine',
};
