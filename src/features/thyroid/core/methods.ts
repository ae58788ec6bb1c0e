import type { MethodSource } from '../../../types/result';
import { ACTIVITY_TABLE } from './activityScore';
import { createEugogoTable } from './eugogo';
import { VISA_TABLE } from './visa';

export const ACTIVITY_SCORE_METHOD: MethodSource = {
  name: 'Mourits clinical activity score',
  verification: 'crossChecked',
  paragraphs: [
    'By convention, disease is active at 3 or more of 7, or at follow-up 4 or more of 10. Only signs attributed to active disease count.',
    'Some reproductions print “above” 3 and 4, 2 mm and 8°. The limits here include those values.',
  ],
  tables: [ACTIVITY_TABLE],
  appRules: [
    'Optic neuropathy and corneal breakdown are asked first. They add no points.',
    'A follow-up shows both totals, because they can disagree.',
    'A loss of 0.05 logMAR or more counts as a Snellen line, so that 20/60 to 20/70 counts and 6/9 to 6/9.5 does not.',
  ],
  citations: [
    'Mourits MP, et al. Br J Ophthalmol 1989;73:639–644.',
    'Mourits MP, et al. Clin Endocrinol 1997;47:9–14.',
  ],
};

export const EUGOGO_METHOD: MethodSource = {
  name: 'EUGOGO guidelines, 2021',
  verification: 'crossChecked',
  paragraphs: [
    'Sight-threatening: dysthyroid optic neuropathy or corneal breakdown. This overrides everything else.',
    'Moderate-to-severe: affects daily life enough to justify immunosuppression or surgery, usually with two or more of the features below. Older editions say one or more.',
    'Mild: little effect on daily life, none of the features, and exposure that responds to lubricants.',
  ],
  tables: [createEugogoTable()],
  appRules: [
    'Exactly one feature is reported as between mild and moderate-to-severe.',
  ],
  citations: [
    'Bartalena L, Kahaly GJ, Baldeschi L, et al. Eur J Endocrinol 2021;185:G43–G67.',
  ],
};

export const VISA_METHOD: MethodSource = {
  name: 'VISA classification',
  verification: 'unchecked',
  paragraphs: [
    'Vision, inflammation, strabismus and appearance are scored separately, in that order of priority, to a maximum of 20.',
    'The inflammatory index is the 10-point version, for the worse eye. The original 2006 index had 8 points; do not mix the two.',
    'VISA ranks intermittent diplopia above gaze-evoked diplopia, and EUGOGO ranks it below, so diplopia is never carried between them.',
  ],
  tables: [VISA_TABLE],
  appRules: [
    'An inflammatory index of 4 or 5 is called intermediate. The source leaves these scores open.',
    'A duction of exactly 45° or 30° scores 1, and exactly 15° scores 2.',
  ],
  citations: [
    'Dolman PJ, Rootman J. Ophthalmic Plast Reconstr Surg 2006;22:319–324.',
    'Barrio-Barrio J, et al. J Ophthalmol 2015;2015:249125.',
  ],
};
