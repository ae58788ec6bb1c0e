import type { MethodSource } from '../../../types/result';

export const PRESCRIPTION_METHOD: MethodSource = {
  name: 'Transposition and vertex distance',
  verification: 'crossChecked',
  paragraphs: [
    'Transposition writes the same lens with the opposite cylinder sign. A change of vertex distance converts each principal meridian separately.',
  ],
  formulas: [
    'Transposed: sphere + cylinder, −cylinder, axis ± 90°',
    'Spherical equivalent = sphere + cylinder ÷ 2',
    'F′ = F ÷ (1 − d × F), where d is the move towards the eye in metres',
  ],
  appRules: [
    'Converted powers are shown to 0.01 D, and are not rounded to a lens step.',
  ],
  citations: [],
};
