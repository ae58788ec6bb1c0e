import type { MethodSource } from '../../../types/result';
import { INPUT_ERRORS, MAX_YAW_DEG, MIN_LENGTH_PX } from './distanceEstimate';

export const CAMERA_DISTANCE_METHOD: MethodSource = {
  name: 'Pinhole camera model',
  verification: 'crossChecked',
  paragraphs: [
    'A known length on the face looks smaller in proportion to its distance. The length is the separation of the eyes, which is found automatically, or the width of an iris that you mark.',
    'Adult interpupillary distance averages 63 mm and mostly lies between 50 and 75 mm. Assuming 63 mm for a child with 50 mm overstates the distance by 26%, a whole line of acuity. With a squint or an occluder, use the iris.',
    'The estimate has not been validated against a tape measure on real patients.',
  ],
  formulas: ['Distance = focal length (px) × length (mm) ÷ length (px)'],
  appRules: [
    `No distance is given for a head turned ${MAX_YAW_DEG}° or more, for eyes under ${MIN_LENGTH_PX.eyeSeparation} pixels apart, or for an iris under ${MIN_LENGTH_PX.irisWidth} pixels wide.`,
    'The distance runs along the line of sight. Eye separation is corrected for a smaller head turn.',
    `The uncertainty combines assumed errors: ${INPUT_ERRORS.measuredSeparationMm} mm for a measured interpupillary distance, ${INPUT_ERRORS.averageSeparationMm} mm for the adult average or ${INPUT_ERRORS.irisWidthMm} mm for the iris; ${INPUT_ERRORS.segmentPx} pixels in the photo; and ${100 * INPUT_ERRORS.focalLengthFraction}% in the focal length.`,
    'A measurement is valid for 60 seconds from the photo.',
  ],
  citations: [
    'Dodgson NA. Proc SPIE 2004;5291, for interpupillary distance.',
    'Rüfer F et al. Cornea 2005;24:259-261, for corneal diameter.',
  ],
};

export const MANUAL_DISTANCE_METHOD: MethodSource = {
  name: 'Entered by hand',
  verification: 'crossChecked',
  paragraphs: ['The distance was typed in. The camera was not used.'],
  citations: [],
};
