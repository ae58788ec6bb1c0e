import {
  createChartMethod,
  SCREEN_LIMIT_RULE,
  SLOAN_CITATION,
} from '../../../core/chart/chartMethod';
import type { MethodSource } from '../../../types/result';

const DISPLAY_PARAGRAPH =
  'Brightness is at its maximum during the test. Turn off night mode, adaptive white point and colour filters. Contrast is calculated for an sRGB screen and is not measured on this one.';

const DITHER_RULE =
  'A grey between two screen levels is made from single pixel rows of both.';

const WEBER_FORMULA = 'Contrast = (background − letter) ÷ background luminance';

export const LETTER_CONTRAST_METHOD: MethodSource = {
  name: 'Letter triplets, after Pelli, Robson and Wilkins',
  verification: 'crossChecked',
  paragraphs: [
    'Sixteen triplets of Sloan letters, 2.8° high, fall in contrast by 0.15 log units. Each letter read scores 0.05. Allow time near the threshold, and ask for a guess.',
    'Elliott and colleagues propose accepting “O” for C.',
    'On the printed chart, mean monocular scores are 1.84 at ages 20 to 39 and 1.68 from age 60, and a repeat test is within ±0.20. A screen may differ from the printed chart.',
    DISPLAY_PARAGRAPH,
  ],
  formulas: [
    WEBER_FORMULA,
    'logCS = −log10(contrast)',
    'Score = first step − 0.15 + 0.05 × correct',
  ],
  appRules: [
    'The default distance is 40 cm and the gap is half a letter, so that a triplet fits a phone. A triplet stands upright where more of it then fits.',
    'Scoring moves to darker triplets until one is read in full, then to fainter triplets until one has two or more errors.',
    DITHER_RULE,
    SCREEN_LIMIT_RULE,
  ],
  citations: [
    'Pelli, Robson, Wilkins. Clin Vis Sci 1988;2:187.',
    'Elliott, Whitaker, Bonette. Ophthalmic Physiol Opt 1990;10:323.',
    'Mäntyjärvi, Laitinen. J Cataract Refract Surg 2001;27:261.',
    'Dougherty, et al. Optom Vis Sci 2005;82:970.',
  ],
};

export const LOW_CONTRAST_METHOD = createChartMethod({
  name: 'Low-contrast Sloan letters, logMAR spacing',
  paragraphs: [
    'The ten Sloan letters in grey on white, at a Weber contrast of 25%, 10% or 2.5%. Compare only results at the same contrast.',
    DISPLAY_PARAGRAPH,
  ],
  appRules: [DITHER_RULE],
  citations: [SLOAN_CITATION],
});
