import type { MethodSource } from '../../../types/result';

export const KERATOMETRY_METHOD: MethodSource = {
  name: 'Keratometric index',
  verification: 'crossChecked',
  paragraphs: [
    'A keratometer measures the radius of the front of the cornea, and converts it to a power with an assumed index. The usual index is 1.3375, at which 7.50 mm is 45.00 D.',
    'The radius is the same on every instrument; the power is not. At index 1.332 the same cornea reads about 0.7 D flatter.',
  ],
  formulas: ['K = 1000 × (index − 1) ÷ radius in mm'],
  appRules: ['Two meridians are averaged as radii, as on a biometer.'],
  citations: [
    'Elkington AR, Frank HJ, Greaney MJ. Clinical Optics, 3rd edition, 1999.',
  ],
};
