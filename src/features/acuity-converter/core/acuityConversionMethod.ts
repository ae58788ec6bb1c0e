import type { MethodSource } from '../../../types/result';

export const ACUITY_CONVERSION_METHOD: MethodSource = {
  name: 'Minimum angle of resolution',
  verification: 'crossChecked',
  paragraphs: [
    'Every notation describes the same angle. Converting a score does not make two charts equivalent: their letters, spacing and scoring differ.',
    'The letter score is the ETDRS score, with five letters to a line.',
    '1 M print subtends 5 minutes of arc at 1 m, so a print size is an acuity only at a stated distance. N is a point size, and its conversion is approximate. Jaeger numbers define no size, and are not converted.',
  ],
  formulas: [
    'logMAR = log₁₀(denominator ÷ numerator)',
    'Decimal = numerator ÷ denominator',
    '20 ft denominator = 6 m denominator × 20 ÷ 6',
    'Letter score = 85 − 50 × logMAR',
    'logMAR = log₁₀(M ÷ distance in metres)',
    'N ≈ 8 × M',
  ],
  appRules: [
    'An acuity that equals a chart line to two decimals of logMAR takes that line’s conventional labels: 6/38 is 20/125, not 20/127.',
    'The tables mark the nearest line.',
  ],
  citations: [
    'Ferris et al. Am J Ophthalmol 1982;94:91.',
    'Bailey and Lovie. Am J Optom Physiol Opt 1976;53:740.',
    'Law. Br J Ophthalmol 1951.',
  ],
};
