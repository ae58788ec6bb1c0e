import type { MethodSource } from '../../types/result';

export const SLOAN_CITATION = 'Sloan LL. Am J Ophthalmol 1959;48:807.';

export const OPTOTYPE_HEIGHT_FORMULA =
  'Height = distance × tan(5′) × 10^logMAR';

export const SCREEN_LIMIT_RULE =
  'A result at the limit of what the screen can draw is shown as ≤ or ≥.';

interface ChartMethodDetails {
  name: string;
  paragraphs: readonly string[];
  formulas?: readonly string[];
  appRules?: readonly string[];
  citations?: readonly string[];
}

/** Adds the geometry and scoring that every acuity chart shares. */
export function createChartMethod({
  name,
  paragraphs,
  formulas = [OPTOTYPE_HEIGHT_FORMULA, 'Stroke = height ÷ 5'],
  appRules = [],
  citations = [],
}: ChartMethodDetails): MethodSource {
  return {
    name,
    verification: 'crossChecked',
    paragraphs: [
      ...paragraphs,
      'Lines differ by 0.1 logMAR. The gap between optotypes is one optotype wide, and the gap between lines is the height of the smaller line. Swipe to change the line, and tap for new optotypes.',
      'Scoring credits 0.02 logMAR for each optotype read.',
    ],
    formulas: [
      ...formulas,
      'logMAR = first line + 0.1 − 0.02 × correct',
      'Letter score = 85 − 50 × logMAR',
    ],
    appRules: [
      ...appRules,
      'A line that does not fit shows fewer optotypes, never smaller ones. Scoring pages through all five.',
      'A line under 5 screen pixels high is not drawn.',
      'Crowding bars are one stroke thick and half an optotype from the edge.',
      'Scoring moves to larger lines until one is read in full, then to smaller lines until one has four or more errors.',
      SCREEN_LIMIT_RULE,
    ],
    citations: [
      ...citations,
      'Bailey IL, Lovie JE. Am J Optom Physiol Opt 1976;53:740.',
    ],
  };
}
