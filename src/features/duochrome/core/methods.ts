import type { MethodSource } from '../../../types/result';

export const DUOCHROME_METHOD: MethodSource = {
  name: 'Duochrome test',
  verification: 'crossChecked',
  paragraphs: [
    'The eye focuses green about 0.50 D in front of red. If the letters on red are clearer, the usual step is −0.25 D; if those on green are clearer, +0.25 D.',
    'No glasses are needed, and the test works in colour deficiency. It does not work with acuity worse than 6/9.',
    'A screen’s red and green are not standard duochrome filters, so the interval varies between devices.',
  ],
  formulas: [
    'Letter height = distance × tan(5′) × 10^logMAR',
    'Vergence of the screen in D = 1 ÷ distance in m',
  ],
  appRules: [
    'The two fields have equal sRGB luminance and show the same Sloan letters.',
    'Three lines differ by 0.1 logMAR. A line that does not fit shows fewer letters, never smaller ones.',
  ],
  citations: [
    '“Duochrome test”, Wikipedia, for the interval, the steps and the acuity limit.',
  ],
};
