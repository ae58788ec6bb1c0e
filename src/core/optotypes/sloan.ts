import { LETTER_GRID_SIZE, listOptotypes, type OptotypeSet } from './optotype';

/** Each letter is one merged outline, so that anti-aliasing leaves no seams. */
export const SLOAN_PATHS = {
  C: 'M4.9495 2A2.5 2.5 0 1 0 4.9495 3H3.9142A1.5 1.5 0 1 1 3.9142 2Z',
  D: 'M0 0H3A2 2 0 0 1 5 2V3A2 2 0 0 1 3 5H0ZM1 1V4H3A1 1 0 0 0 4 3V2A1 1 0 0 0 3 1Z',
  H: 'M0 0H1V2H4V0H5V5H4V3H1V5H0Z',
  K: 'M0 0H1V1.762L3.338 0H5L2.82 1.643L5 5H3.808L2.019 2.246L1 3.014V5H0Z',
  N: 'M0 0H1L4 3.471V0H5V5H4L1 1.529V5H0Z',
  O: 'M0 2.5A2.5 2.5 0 0 1 5 2.5A2.5 2.5 0 0 1 0 2.5ZM1 2.5A1.5 1.5 0 0 0 4 2.5A1.5 1.5 0 0 0 1 2.5Z',
  R: 'M0 0H3.5A1.5 1.5 0 0 1 4.0238 2.9056L5 5H3.897L2.965 3H1V5H0ZM1 1V2H3.5A.5 .5 0 0 0 3.5 1Z',
  S: 'M5 1.5H4A.5 .5 0 0 0 3.5 1H1.5A.5 .5 0 0 0 1.5 2H3.5A1.5 1.5 0 0 1 3.5 5H1.5A1.5 1.5 0 0 1 0 3.5H1A.5 .5 0 0 0 1.5 4H3.5A.5 .5 0 0 0 3.5 3H1.5A1.5 1.5 0 0 1 1.5 0H3.5A1.5 1.5 0 0 1 5 1.5Z',
  V: 'M0 0L2 5H3L5 0H3.923L2.5 3.557L1.077 0Z',
  Z: 'M0 0H5V1L1.529 4H5V5H0V4L3.471 1H0Z',
} as const;

export const SLOAN_LETTERS: OptotypeSet = {
  optotypes: listOptotypes(SLOAN_PATHS),
  gridSize: LETTER_GRID_SIZE,
  pathKind: 'outline',
};
