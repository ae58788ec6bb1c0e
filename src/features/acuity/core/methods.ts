import {
  createChartMethod,
  OPTOTYPE_HEIGHT_FORMULA,
  SCREEN_LIMIT_RULE,
  SLOAN_CITATION,
} from '../../../core/chart/chartMethod';
import type { MethodSource } from '../../../types/result';

const UNVALIDATED_NOTICE =
  'They were drawn for Arcmin and have no clinical validation: their legibility has not been equalised, so results may differ from a letter chart.';

export const SLOAN_METHOD = createChartMethod({
  name: 'Sloan letters, logMAR spacing',
  paragraphs: [
    'The ten Sloan letters, C D H K N O R S V Z, each drawn on a 5 × 5 grid.',
  ],
  citations: [SLOAN_CITATION],
});

export const TUMBLING_E_METHOD = createChartMethod({
  name: 'Tumbling E, logMAR spacing',
  paragraphs: [
    'An E with three equal limbs on a 5 × 5 grid, in four orientations. The patient shows which way the limbs point.',
  ],
});

export const LANDOLT_C_METHOD = createChartMethod({
  name: 'Landolt ring, logMAR spacing',
  paragraphs: [
    'A ring five strokes across with a one-stroke gap, in eight orientations. The geometry is that of ISO 8596; Arcmin claims no conformity with the standard.',
  ],
  citations: ['ISO 8596, for the geometry of the ring.'],
});

export const NUMBER_METHOD = createChartMethod({
  name: 'Numbers, not validated',
  paragraphs: [
    `The digits 2 3 5 6 8 9, each on a 5 × 5 grid. ${UNVALIDATED_NOTICE}`,
  ],
});

export const ARABIC_METHOD = createChartMethod({
  name: 'Arabic letters, not validated',
  paragraphs: [
    `Seven isolated, undotted letters, each on a 5 × 5 grid: hah, dal, tah, ain, lam, meem and waw. ${UNVALIDATED_NOTICE}`,
    'Lines are read from right to left, and the answers run the same way. This is not a published Arabic chart.',
  ],
});

export const PICTURE_METHOD = createChartMethod({
  name: 'Outline pictures, not validated',
  paragraphs: [
    `Eight outline pictures. ${UNVALIDATED_NOTICE}`,
    'Show the card first, and accept any name that the child uses consistently.',
  ],
  formulas: [
    'Stroke = distance × tan(5′) × 10^logMAR ÷ 5',
    'Height = 7.5 × stroke',
  ],
  appRules: [
    'A picture has the stroke of a letter on the same line, and is 1.5 times as high.',
  ],
});

export const HOTV_METHOD = createChartMethod({
  name: 'HOTV letters, logMAR spacing',
  paragraphs: [
    'Four symmetric letters on a 5 × 5 grid, which a child can name or match on the card.',
    'For screening from 36 to under 72 months, Cotter and colleagues recommend single letters with crowding bars at 1.5 m. The pass is 3 of 3 or 3 of 4 at 20/50 (0.4 logMAR) from 36 to 47 months, and at 20/40 (0.3 logMAR) from 48 months.',
  ],
  citations: ['Cotter SA, et al. Optom Vis Sci 2015;92:6.', SLOAN_CITATION],
});

export const NEAR_METHOD = createChartMethod({
  name: 'Near letters and sentences, M notation',
  paragraphs: [
    'Sloan letters, or sentences whose lower-case x is as high as a letter on the same line. 1 M subtends 5′ at 1 m, which is 1.454 mm.',
    'N notation is approximate: it is a point size of Times New Roman, and the sentences are set in DM Sans.',
  ],
  formulas: [
    OPTOTYPE_HEIGHT_FORMULA,
    'M = distance in metres × 10^logMAR',
    'N ≈ 8 × M',
  ],
  appRules: [
    'The sentences were written for Arcmin and have no clinical validation. Their score is the smallest sentence read without a mistake.',
  ],
  citations: [SLOAN_CITATION, 'Law. Br J Ophthalmol 1951, for N notation.'],
});

export const ADAPTIVE_METHOD: MethodSource = {
  name: 'Bayesian adaptive threshold',
  verification: 'crossChecked',
  paragraphs: [
    'One optotype is shown at a time, near the current estimate of the threshold. Ask the patient to guess when unsure.',
    'The threshold is the size at which the patient is halfway between guessing and always being right. It is the mean of the posterior distribution, and the interval holds the central 95% of that distribution.',
    'Single optotypes are not crowded, so acuity in amblyopia can be better than on a chart.',
  ],
  formulas: [
    OPTOTYPE_HEIGHT_FORMULA,
    'p(correct) = 1/k + (0.98 − 1/k) ÷ (1 + exp(−(size − threshold) ÷ s))',
  ],
  appRules: [
    'The procedure is Arcmin’s own variation of Best PEST. It has been checked by simulation and has no clinical validation.',
    'k is the number of alternatives. The scale s is averaged over 0.06 and 0.11 logMAR. The prior is normal, with a mean of 0.3 and a standard deviation of 0.5 logMAR.',
    'A test has 22 optotypes. “Not seen” counts as a wrong answer.',
    SCREEN_LIMIT_RULE,
  ],
  citations: [
    'Lieberman, Pentland. Behav Res Methods Instrum 1982;14:21.',
    'Bach M. Optom Vis Sci 1996;73:49.',
  ],
};
