import { LETTER_GRID_SIZE, type OptotypeSet } from './optotype';

/** Isolated, undotted forms: a dot is finer detail than the body of a letter. */
export const ARABIC_LETTERS: OptotypeSet = {
  optotypes: [
    {
      name: 'Hah',
      character: '\u062D',
      path: 'M0 .5H5M4.3 .5L1.4 2.1C.8 2.45 .5 2.85 .5 3.3A1.2 1.2 0 0 0 1.7 4.5H5',
    },
    {
      name: 'Dal',
      character: '\u062F',
      path: 'M2 .43C3.5 1.3 4.5 2.5 4.5 3.5A1 1 0 0 1 3.5 4.5H0',
    },
    {
      name: 'Tah',
      character: '\u0637',
      path: 'M1.5 0V4.5M0 4.5H3.5A1 1 0 0 0 3.5 2.5C2.8 2.5 2 3 1.5 3.7',
    },
    {
      name: 'Ain',
      character: '\u0639',
      path: 'M3.5 .5H2A1 1 0 0 0 2 2.5H4M2 2.5H1.5A1 1 0 0 0 1.5 4.5H5',
    },
    {
      name: 'Lam',
      character: '\u0644',
      path: 'M4.5 0V3A1.5 1.5 0 0 1 3 4.5H2A1.5 1.5 0 0 1 .5 3V2.3',
    },
    {
      name: 'Meem',
      character: '\u0645',
      path: 'M.5 5V3.5A1 1 0 0 1 1.5 2.5H3.5A1 1 0 1 0 2.5 1.5V2.5',
    },
    {
      name: 'Waw',
      character: '\u0648',
      path: 'M4.5 2.5H3A1 1 0 0 1 3 .5H3.5A1 1 0 0 1 4.5 1.5V2.5A2 2 0 0 1 2.5 4.5H0',
    },
  ],
  gridSize: LETTER_GRID_SIZE,
  pathKind: 'centerLine',
  isRightToLeft: true,
};
