import type { MethodSource } from '../../../types/result';
import { createAgeAddTable } from './nearAdd';

const CLINICAL_OPTICS_CITATION =
  'Elkington AR, Frank HJ, Greaney MJ. Clinical Optics, 3rd edition, 1999.';
const POWER_CROSS_PARAGRAPH =
  'The power cross shows the power along each meridian as you face the patient. A cylinder has no power along its own axis.';

export const RETINOSCOPY_METHOD: MethodSource = {
  name: 'Working-distance allowance',
  verification: 'crossChecked',
  paragraphs: [
    'The allowance for the working distance is subtracted from the sphere only. Nothing is subtracted for a working-distance lens that is not counted in the entry.',
    'With two spheres, the minus cylinder’s axis is the meridian of the more positive one. A streak tests the meridian 90° from its own orientation.',
    'Some teaching deducts a further 1.00 D for atropine and 0.50 D for other cycloplegics. Practice varies.',
    POWER_CROSS_PARAGRAPH,
  ],
  formulas: [
    'Allowance = 100 ÷ working distance in cm',
    'Sphere = more positive lens − allowance',
    'Cylinder = −(difference between the lenses)',
  ],
  appRules: [
    'The allowance and the result are rounded to 0.25 D.',
    'Nothing is deducted for cycloplegia unless you enter it.',
  ],
  citations: [CLINICAL_OPTICS_CITATION],
};

export const NEAR_ADD_METHOD: MethodSource = {
  name: 'Amplitude of accommodation',
  verification: 'crossChecked',
  paragraphs: [
    'The add supplies the near demand that the usable part of the amplitude does not. Half is usually taken as usable; two thirds suits presbyopes under about 52.',
    'Hofstetter’s amplitudes are population estimates, so prefer a measured one. Age methods do not apply to pseudophakic or aphakic eyes.',
    'Every method gives only a tentative add, with limits of agreement wider than ±0.50 D.',
  ],
  formulas: [
    'Add = 100 ÷ working distance in cm − usable fraction × amplitude',
    'Minimum amplitude = 15 − 0.25 × age',
    'Mean amplitude = 18.5 − 0.30 × age',
    'Maximum amplitude = 25 − 0.40 × age',
  ],
  tables: [createAgeAddTable()],
  appRules: [
    'An estimate from age uses the minimum amplitude.',
    'The add is rounded to 0.25 D. The clear range runs from 100 ÷ (add + amplitude) to 100 ÷ add, in cm, and ignores depth of focus.',
    'An age on the boundary of two rows of the table belongs to the older row.',
  ],
  citations: [
    'Hofstetter HW. Optometric World 1950;38:42.',
    'Millodot M. Dictionary of Optometry and Visual Science, 7th edition, 2009.',
    'Antona B et al. Clin Exp Optom 2008;91:313.',
  ],
};

export const KESTENBAUM_ADD_METHOD: MethodSource = {
  name: 'Kestenbaum’s rule',
  verification: 'crossChecked',
  paragraphs: [
    'The reciprocal of the best-corrected distance acuity is a starting add, worn over the distance correction, for reading 1 M print at threshold. Fluent reading usually needs about twice the threshold size.',
  ],
  formulas: [
    'Add = Snellen denominator ÷ numerator',
    'Working distance in cm = 100 ÷ add',
  ],
  appRules: [
    'The add is rounded to 0.25 D, and the distance follows from the rounded add.',
    'Acuities from 6/15 to 6/240 (20/50 to 20/800) are accepted.',
    'Above +10 D the result notes that viewing is usually monocular.',
  ],
  citations: [
    'Kestenbaum A, Sturman RM. Arch Ophthalmol 1956;56:451.',
    'Latham and Tabrett. doi 10.1097/OPX.0b013e31825bff1c.',
  ],
};

export const PRESCRIPTION_METHOD: MethodSource = {
  name: 'Transposition and vertex distance',
  verification: 'crossChecked',
  paragraphs: [
    'Transposition writes the same lens with the opposite cylinder sign. A change of vertex distance converts each principal meridian separately.',
    POWER_CROSS_PARAGRAPH,
  ],
  formulas: [
    'Transposed: sphere + cylinder, −cylinder, axis ± 90°',
    'Spherical equivalent = sphere + cylinder ÷ 2',
    'F′ = F ÷ (1 − d × F), where d is the move towards the eye in metres',
  ],
  appRules: [
    'Converted powers are shown to 0.01 D. The nearest 0.25 D step rounds each meridian, so plus and minus cylinder give the same lens.',
    'A conversion that would exceed 50 D in either meridian gives no result.',
  ],
  citations: [CLINICAL_OPTICS_CITATION],
};
