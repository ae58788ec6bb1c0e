import type { MethodSource } from '../../../types/result';

export const AMSLER_METHOD: MethodSource = {
  name: 'Amsler grid',
  verification: 'crossChecked',
  paragraphs: [
    'A 10 cm square of 5 mm cells. At 28 to 30 cm each cell is about 1°, and the grid covers the central 20°.',
    'Test one eye at a time, undilated and with the near correction. Drawings are as the patient sees the grid.',
  ],
  formulas: ['Distance for 1° cells = cell size ÷ tan(1°)'],
  appRules: [
    'Where 10 cm does not fit, the screen shows one true-size quadrant with the dot at its inner corner, or the whole grid at a smaller, labelled size.',
    'Marks are stored by cell. Marks made at another size, distance or variant are saved as a separate drawing.',
    'A mark within one cell of the dot is reported as central.',
  ],
  citations: ['Amsler M. Br J Ophthalmol 1953;37:521.'],
};
