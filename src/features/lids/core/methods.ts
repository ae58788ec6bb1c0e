import type { MethodSource } from '../../../types/result';

export const MAX_UNREMARKED_YAW_DEG = 10;
export const MAX_CORNEAL_MISMATCH = 0.06;

const DEFINITIONS =
  'MRD1 runs from the corneal light reflex to the upper lid margin, and is negative when the lid covers the reflex. MRD2 runs from the reflex to the lower margin. Fissure height is their sum.';

const BEARD_CITATION = 'Beard C. Ptosis, 3rd ed. Mosby, 1981.';

export const LID_PHOTO_METHOD: MethodSource = {
  name: 'Margin reflex distances, from a photo',
  verification: 'crossChecked',
  paragraphs: [
    DEFINITIONS,
    'Fissure width runs from canthus to canthus, scleral show from the limbus to the lid margin, and corneal diameter from the nasal to the temporal limbus.',
    'The scale comes from a corneal diameter that you enter, or from the distance estimate, which rests on the interpupillary distance. An error in either changes every value in proportion. Measure the interpupillary distance with the patient looking at the camera’s distance, because the eyes converge.',
    'These measurements have not been validated against a ruler on real patients.',
  ],
  formulas: ['Length (mm) = length (px) × reference (mm) ÷ reference (px)'],
  appRules: [
    'Heights are measured at right angles to the line through both reflexes, so a head tilt does not change them.',
    'The corneal diameter that set the scale is not reported. If it was the adult average, neither diameter is.',
    `A head turn of ${MAX_UNREMARKED_YAW_DEG}° or more, or corneas that differ by over ${100 * MAX_CORNEAL_MISMATCH}%, adds a warning.`,
    'A caliper on a new photo takes its scale from the distance between the inner canthi.',
  ],
  citations: [
    BEARD_CITATION,
    'Rüfer F et al. Cornea 2005;24:259-261, for corneal diameter.',
  ],
};

export const LID_RULER_METHOD: MethodSource = {
  name: 'Margin reflex distances, entered by hand',
  verification: 'crossChecked',
  paragraphs: [
    DEFINITIONS,
    'The values were typed in. The camera was not used.',
  ],
  citations: [BEARD_CITATION],
};
