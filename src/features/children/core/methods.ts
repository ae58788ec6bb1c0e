import type { MethodSource } from '../../../types/result';
import { AGE_LIMIT_TABLE } from './amblyopiaCriteria';
import { SEVERITY_TABLE } from './amblyopiaEvidence';
import { AGE_BANDS, createThresholdTable } from './glassesThresholds';
import { ETROP_TABLE } from './rop';

const LINE_RULE =
  'A Snellen acuity is taken as the nearest chart line, so 6/9, 20/30 and 20/32 are the same line. For logMAR, two lines means 0.20 or more before rounding; the limit for age and the severity use the nearest line.';

export const AMBLYOPIA_METHOD: MethodSource = {
  name: 'AAO criteria and PEDIG trials',
  verification: 'crossChecked',
  paragraphs: [
    'The criteria use best-corrected acuity and need a cause: strabismus, refractive error or deprivation.',
    'Unilateral: two or more lines between the eyes with the better eye normal for age, two or more octaves on preferential looking, unequal fixation, or unequal objection to occlusion. Bilateral: both eyes worse than the limit for age.',
    'The regimens are for unilateral strabismic or anisometropic amblyopia. The patch or atropine goes on the better-seeing eye.',
  ],
  tables: [AGE_LIMIT_TABLE, SEVERITY_TABLE],
  appRules: [
    LINE_RULE,
    'Under 3 years only the behavioural criteria are used.',
    'Both eyes beyond the limit and two or more lines apart is reported as bilateral, asymmetric.',
    '6/30 (20/100) counts as severe, as in the patching trials. The atropine trials counted it as moderate.',
    'No hours are given under 3 years or from 18 years.',
  ],
  citations: [
    'Cruz OA, Repka MX, Hercinovic A, et al. Amblyopia Preferred Practice Pattern. Ophthalmology 2023;130:P136–P178.',
    'PEDIG. Arch Ophthalmol 2003;121:603–611 (moderate amblyopia).',
    'PEDIG. Ophthalmology 2003;110:2075–2087 (severe amblyopia).',
    'PEDIG. Ophthalmology 2004;111:2076–2085 (atropine).',
    'PEDIG. Arch Ophthalmol 2005;123:437 (ages 7 to 17).',
    'PEDIG. Ophthalmology 2013;120:2270–2277 (increased patching).',
  ],
};

export const ACUITY_SCREENING_METHOD: MethodSource = {
  name: 'AAP, AAPOS and AAO screening criteria',
  verification: 'crossChecked',
  paragraphs: [
    'Each eye must read most of the line for its age. A child is referred if either eye fails, or if the eyes differ by two or more lines.',
    'Some programmes keep 6/12 (20/40) until 6 years.',
  ],
  tables: [AGE_LIMIT_TABLE],
  appRules: [LINE_RULE],
  citations: ['Donahue SP, Baker CN, et al. Pediatrics 2016;137:e20153597.'],
};

const GLASSES_RULES = [
  'Myopia and hyperopia are the spherical equivalent, and astigmatism is the size of the cylinder, so plus and minus cylinder give the same answer.',
  'When one eye is hyperopic and the other myopic, the hyperopic difference applies.',
  'With a squint from 4 years, no threshold is shown.',
];

export const AAO_GLASSES_METHOD: MethodSource = {
  name: 'AAO Preferred Practice Pattern, 2017',
  verification: 'unchecked',
  paragraphs: [
    'For cycloplegic refraction under 4 years. Correction is considered at or above each figure. The figures are expert consensus.',
    'Editions differ, most of all for hyperopia with esotropia. This is the 2017 table.',
  ],
  tables: [
    createThresholdTable('Under 2 years', AGE_BANDS.slice(0, 2)),
    createThresholdTable('2 and 3 years', AGE_BANDS.slice(2, 4)),
  ],
  appRules: [
    ...GLASSES_RULES,
    'With a squint other than esotropia, hyperopia is compared with the row for no deviation.',
  ],
  citations: [
    'Wallace DK, Morse CL, Melia M, et al. Pediatric Eye Evaluations Preferred Practice Pattern. Ophthalmology 2018;125:P184–P227.',
    'Later edition: Hutchinson AK, et al. Ophthalmology 2023;130:P222–P270.',
  ],
};

export const LEAT_GLASSES_METHOD: MethodSource = {
  name: 'Leat, 2011',
  verification: 'unchecked',
  paragraphs: [
    'Optometric guidance for children without strabismus. It prescribes earlier than ophthalmology guidance, which from 4 years goes by function.',
  ],
  tables: [
    createThresholdTable(
      '4 years and over',
      AGE_BANDS.filter(band => band.guideline === 'leat'),
    ),
  ],
  appRules: [
    ...GLASSES_RULES,
    'School age starts at 6 years. Leat corrects myopia in full from then, so any myopia is listed.',
  ],
  citations: ['Leat SJ. Clin Exp Optom 2011;94:514–527.'],
};

export const ROP_METHOD: MethodSource = {
  name: 'ICROP3 and ETROP',
  verification: 'crossChecked',
  paragraphs: [
    'Zone I is a circle centred on the disc, with a radius of twice the distance from disc to fovea. Zone II runs from there to the nasal ora serrata; its first two disc diameters are posterior zone II. Zone III is the remaining temporal crescent.',
    'A notch is an incursion of one to two clock hours into a more posterior zone. Vessels are judged in zone I.',
    'Stage 5A has a visible disc, 5B does not, and 5C adds anterior segment changes.',
    'Type 1 is treated and type 2 is watched closely. Pre-plus counts as no plus, and posterior zone II as zone II.',
  ],
  tables: [ETROP_TABLE],
  appRules: [
    'Plus disease that the trial did not classify is marked for urgent expert review.',
    'Aggressive ROP and stages 4 and 5 bypass the table and are marked urgent.',
  ],
  citations: [
    'Chiang MF, et al. Ophthalmology 2021;128:e51–e68.',
    'ETROP Cooperative Group. Arch Ophthalmol 2003;121:1684–1694.',
  ],
};
