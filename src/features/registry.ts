import type { ToolDefinition } from '../types/tool';
import { ACUITY_TOOLS } from './acuity/tools';
import { ACUITY_CONVERTER_TOOLS } from './acuity-converter/tools';
import { AMSLER_TOOLS } from './amsler/tools';
import { BINOCULAR_TOOLS } from './binocular/tools';
import { BLINK_TOOLS } from './blink/tools';
import { CATARACT_TOOLS } from './cataract/tools';
import { CHILDREN_TOOLS } from './children/tools';
import { COLOR_TOOLS } from './color/tools';
import { CONTRAST_TOOLS } from './contrast/tools';
import { CORNEA_TOOLS } from './cornea/tools';
import { DISTANCE_TOOLS } from './distance/tools';
import { DUOCHROME_TOOLS } from './duochrome/tools';
import { FIXATION_TOOLS } from './fixation/tools';
import { GLAUCOMA_TOOLS } from './glaucoma/tools';
import { HEAD_POSTURE_TOOLS } from './head-posture/tools';
import { KERATOMETRY_TOOLS } from './keratometry/tools';
import { LIDS_TOOLS } from './lids/tools';
import { NINE_GAZE_TOOLS } from './nine-gaze/tools';
import { REFRACTION_TOOLS } from './refraction/tools';
import { RETINA_TOOLS } from './retina/tools';
import { STRABISMUS_TOOLS } from './strabismus/tools';
import { TEACHING_TOOLS } from './teaching/tools';
import { THYROID_TOOLS } from './thyroid/tools';
import { TORIC_TOOLS } from './toric/tools';

/** Home, search, categories and routes derive from this list. Its order is the order within a category. */
export const TOOLS: readonly ToolDefinition[] = [
  ...ACUITY_TOOLS,
  ...ACUITY_CONVERTER_TOOLS,
  ...CONTRAST_TOOLS,
  ...COLOR_TOOLS,
  ...AMSLER_TOOLS,
  ...BINOCULAR_TOOLS,
  ...FIXATION_TOOLS,
  ...NINE_GAZE_TOOLS,
  ...LIDS_TOOLS,
  ...HEAD_POSTURE_TOOLS,
  ...BLINK_TOOLS,
  ...DISTANCE_TOOLS,
  ...TORIC_TOOLS,
  ...CATARACT_TOOLS,
  ...CORNEA_TOOLS,
  ...KERATOMETRY_TOOLS,
  ...REFRACTION_TOOLS,
  ...DUOCHROME_TOOLS,
  ...STRABISMUS_TOOLS,
  ...CHILDREN_TOOLS,
  ...THYROID_TOOLS,
  ...GLAUCOMA_TOOLS,
  ...RETINA_TOOLS,
  ...TEACHING_TOOLS,
];
