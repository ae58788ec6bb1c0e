import type { TopicContent } from './picture';
import type { TopicId } from './topicCatalog';
import { CAPSULE_CLOUDING, CLOUDY_LENS, TORIC_LENS } from './topics/cataract';
import { CATARACT_SURGERY } from './topics/cataractSurgery';
import {
  CORNEAL_LAYERS,
  DRY_EYE,
  KERATOCONUS,
  LASER_SURGERY,
} from './topics/cornea';
import { EYE_PARTS } from './topics/eyeParts';
import { MUSCLE_SURGERY } from './topics/muscleSurgery';
import {
  ANGLE_CLOSURE,
  DISC_CUPPING,
  FIELD_LOSS,
  OPEN_ANGLE,
} from './topics/glaucoma';
import {
  CHALAZION,
  LID_MALPOSITION,
  PTOSIS,
  THYROID_EYE_DISEASE,
} from './topics/oculoplastics';
import {
  ACCOMMODATIVE_SQUINT,
  AMBLYOPIA,
  BLOCKED_TEAR_DUCT,
  RETINOPATHY_OF_PREMATURITY,
} from './topics/pediatrics';
import {
  ASTIGMATISM,
  HYPEROPIA,
  MYOPIA,
  PRESBYOPIA,
} from './topics/refraction';
import { DIABETIC_RETINOPATHY, MACULAR_DEGENERATION } from './topics/retina';
import { EYE_MUSCLES, SQUINT_TYPES } from './topics/strabismus';
import { FLOATERS, RETINAL_DETACHMENT } from './topics/vitreous';

export const TOPIC_CONTENTS: Record<TopicId, TopicContent> = {
  'eye-parts': EYE_PARTS,
  myopia: MYOPIA,
  hyperopia: HYPEROPIA,
  astigmatism: ASTIGMATISM,
  presbyopia: PRESBYOPIA,
  'cloudy-lens': CLOUDY_LENS,
  'cataract-surgery': CATARACT_SURGERY,
  'toric-lens': TORIC_LENS,
  'capsule-clouding': CAPSULE_CLOUDING,
  'corneal-layers': CORNEAL_LAYERS,
  keratoconus: KERATOCONUS,
  'laser-surgery': LASER_SURGERY,
  'dry-eye': DRY_EYE,
  'open-angle': OPEN_ANGLE,
  'angle-closure': ANGLE_CLOSURE,
  'disc-cupping': DISC_CUPPING,
  'field-loss': FIELD_LOSS,
  'macular-degeneration': MACULAR_DEGENERATION,
  'diabetic-retinopathy': DIABETIC_RETINOPATHY,
  'retinal-detachment': RETINAL_DETACHMENT,
  floaters: FLOATERS,
  amblyopia: AMBLYOPIA,
  'blocked-tear-duct': BLOCKED_TEAR_DUCT,
  'retinopathy-of-prematurity': RETINOPATHY_OF_PREMATURITY,
  'accommodative-squint': ACCOMMODATIVE_SQUINT,
  'eye-muscles': EYE_MUSCLES,
  'squint-types': SQUINT_TYPES,
  'muscle-surgery': MUSCLE_SURGERY,
  ptosis: PTOSIS,
  'lid-malposition': LID_MALPOSITION,
  chalazion: CHALAZION,
  'thyroid-eye-disease': THYROID_EYE_DISEASE,
};
