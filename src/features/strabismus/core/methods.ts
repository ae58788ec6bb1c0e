import type { MethodSource } from '../../../types/result';
import { createKestenbaumTable } from './kestenbaum';
import { createDoseTable } from './surgicalDose';
import { THREE_STEP_TABLE } from './threeStepTest';

const WRIGHT_CITATION =
  'Wright KW, Strube YNJ. Color Atlas of Strabismus Surgery: Strategies and Techniques. Springer, 3rd edition 2007, 4th edition 2015. Surgical numbers appendix.';

export const HORIZONTAL_DOSE_METHOD: MethodSource = {
  name: 'Wright’s surgical numbers',
  verification: 'unchecked',
  paragraphs: [
    'Millimetres per muscle for a first operation on a comitant deviation, measured by prism cover test with the correction worn. In a bilateral procedure each eye receives the full figure. Recession is measured from the original insertion.',
    'Authors agree closely on recessions and differ on resections. Do not mix columns from different tables.',
  ],
  tables: [createDoseTable('esotropia'), createDoseTable('exotropia')],
  appRules: [
    'Between two rows, both rows are shown and nothing is interpolated.',
    'No dose is given below 15 Δ, above 50 Δ or next to a dash.',
    'No dose is given for a restrictive, paralytic or repeat case.',
  ],
  citations: [WRIGHT_CITATION, 'Parks MM. Atlas of Strabismus Surgery. 1983.'],
};

export const VERTICAL_DOSE_METHOD: MethodSource = {
  name: 'Vertical rectus rule of thumb',
  verification: 'unchecked',
  paragraphs: [
    'Recession of a vertical rectus corrects about 3 Δ per millimetre. The muscle is the superior rectus of the higher eye or the inferior rectus of the lower eye.',
    'The rule does not apply to the obliques, dissociated vertical deviation or restriction.',
  ],
  formulas: ['Recession (mm) = deviation (Δ) ÷ 3'],
  appRules: ['The dose is rounded to 0.5 mm, and given for 6 to 15 Δ only.'],
  citations: [WRIGHT_CITATION],
};

export const THREE_STEP_METHOD: MethodSource = {
  name: 'Parks–Bielschowsky three-step test',
  verification: 'crossChecked',
  paragraphs: [
    'Each step halves the eight cyclovertical muscles that could cause the hypertropia. A left hypotropia is entered as right eye higher.',
    'The tilt is towards the shoulder on which the deviation increases. That is opposite to the patient’s habitual tilt.',
  ],
  tables: [THREE_STEP_TABLE],
  appRules: [
    'If a step shows no difference, the remaining candidates are listed and no single muscle is named.',
  ],
  citations: ['Parks MM. Arch Ophthalmol 1958;60:1027–1035.'],
};

export const KESTENBAUM_SURGERY_METHOD: MethodSource = {
  name: 'Kestenbaum–Anderson procedure',
  verification: 'unchecked',
  paragraphs: [
    'With a face turn to the right, the eyes rest in left gaze, where the null zone is. The operation rotates both eyes towards the face turn, away from the null zone.',
    'The classic doses are 5, 6, 7 and 8 mm, which total 13 mm in each eye. Larger turns add 40% or 60%.',
  ],
  tables: [createKestenbaumTable('right'), createKestenbaumTable('left')],
  appRules: [
    'Exactly 30° and 45° take the larger dose. No plan is given under 15° or above 60°.',
    'Augmented doses are exact products. Textbooks often round them to 0.5 mm.',
    'No plan is given with strabismus, a vertical or tilted posture, or a turn that changes side.',
  ],
  citations: [
    'Parks MM. Am Orthopt J 1973;23:35–39.',
    'Calhoun JH, Harley RD. Trans Am Ophthalmol Soc 1973;71:70–87.',
    'Nelson LB, Ervin-Mulvey LD, Calhoun JH, et al. Br J Ophthalmol 1984;68:796–800.',
  ],
};

export const ACA_RATIO_METHOD: MethodSource = {
  name: 'Gradient and heterophoria AC/A',
  verification: 'crossChecked',
  paragraphs: [
    'Measure with the distance correction worn. Esodeviation is positive and exodeviation negative.',
    'The gradient method keeps one fixation distance; its customary range is 3 to 5 Δ/D. The heterophoria method includes proximal convergence and reads higher.',
  ],
  formulas: [
    'Gradient = (second deviation − first deviation) ÷ (first lens − second lens)',
    'Heterophoria = interpupillary distance (cm) + (near deviation − distance deviation) × near distance (m)',
  ],
  appRules: [
    'Only a gradient ratio is compared with the range, after rounding to 0.1.',
  ],
  citations: [
    'von Noorden GK, Campos EC. Binocular Vision and Ocular Motility. 6th edition, 2002.',
  ],
};

export const PRISM_METHOD: MethodSource = {
  name: 'Prism dioptres and degrees',
  verification: 'crossChecked',
  paragraphs: [
    'One prism dioptre deflects light by 1 cm at 1 m. The relation to degrees is not linear, so large prisms do not add.',
  ],
  formulas: ['Prism (Δ) = 100 × tan(angle)', 'Angle = arctan(prism ÷ 100)'],
  citations: [
    'Elkington AR, Frank HJ, Greaney MJ. Clinical Optics. 3rd edition, 1999.',
  ],
};

export const HIRSCHBERG_METHOD: MethodSource = {
  name: 'Hirschberg ratio',
  verification: 'unchecked',
  paragraphs: [
    'The displacement is that of the corneal reflex from its position in the fixing eye. Photographic studies give a mean of 20 to 23 Δ per mm, and individuals range from 14 to 24.',
    'Classic teaching gives 7° or 15 Δ per mm. The larger ratio is for millimetres measured on an image.',
  ],
  formulas: ['Deviation (Δ) = 21 × displacement (mm)'],
  appRules: ['The estimate is never passed to the surgical dose table.'],
  citations: ['Brodie SE. Invest Ophthalmol Vis Sci 1987;28:736–742.'],
};
