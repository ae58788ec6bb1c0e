import type { MethodSource } from '../../../types/result';
import { createDiameterTable, DIAMETER_LIMIT_TABLE } from './cornealDiameter';
import { ECTASIA_SCORE_TABLES } from './ectasiaRiskScore';
import { SUN_TABLE } from './sunGrading';

export const ECTASIA_RISK_METHOD: MethodSource = {
  name: 'Randleman score and percent tissue altered',
  verification: 'unchecked',
  paragraphs: [
    'The Ectasia Risk Score System adds the points of five rows, to a maximum of 19. It was validated for LASIK only. Its sensitivity was 92% in the authors’ validation and 64% in an independent series.',
    'Asymmetric bowtie is asymmetric steepening of 0.5 to 1.0 D without a skewed axis. Inferior steepening is 1.0 D or more, with an inferior–superior value under 1.4. Abnormal is keratoconus, pellucid marginal degeneration or forme fruste keratoconus, with a value of 1.4 or more.',
    'Tissue altered of 40% or more is high risk in LASIK eyes with normal topography. The threshold is not established for PRK or lenticule extraction.',
  ],
  formulas: [
    'Residual bed = thickness − flap − ablation',
    'Tissue altered = 100 × (flap + ablation) ÷ thickness',
    'Munnerlyn depth (µm) = myopia (D) × optical zone (mm)² ÷ 3',
  ],
  tables: ECTASIA_SCORE_TABLES,
  appRules: [
    'A thickness of exactly 450 or 510 µm takes the higher score. The printed bands leave these values open.',
    'A residual bed under 300 µm gives a warning, and under 250 µm an alert.',
    'The bed and the percentage are truncated, never rounded up to a limit.',
    'The Munnerlyn estimate uses the most myopic meridian.',
    'For PRK the epithelium replaces the flap, and only the residual bed is given.',
  ],
  citations: [
    'Randleman JB, Woodward M, Lynn MJ, Stulting RD. Ophthalmology 2008;115:37.',
    'Randleman JB, Trattler WB, Stulting RD. Am J Ophthalmol 2008;145:813.',
    'Santhiago MR, et al. Am J Ophthalmol 2014;158:87.',
    'Munnerlyn CR, Koons SJ, Marshall J. J Cataract Refract Surg 1988;14:46.',
  ],
};

export const CORNEAL_DIAMETER_METHOD: MethodSource = {
  name: 'Corneal diameter by age',
  verification: 'unchecked',
  paragraphs: [
    'The glaucoma sign is one of several Childhood Glaucoma Research Network criteria, of which two are needed.',
    'Sources differ. The European Glaucoma Society uses above 10.5 mm at birth, and some authors put megalocornea above 12.5 mm and adult microcornea under 11 mm.',
    'A photograph scaled by an assumed corneal diameter cannot measure corneal diameter.',
  ],
  tables: [createDiameterTable(), DIAMETER_LIMIT_TABLE],
  appRules: [
    'Newborn means under 1 month, and a child is under 18 years.',
    'From 1 to 11 months the usual range spans the newborn and 1-year ranges, and the newborn limit for microcornea applies. A diameter under 10 mm or above 10.5 mm carries a warning.',
    'A large cornea in a child prompts the exclusion of glaucoma first.',
  ],
  citations: [
    'Rüfer F, et al. Cornea 2005;24:259–261.',
    'World Glaucoma Association Consensus 9, 2013.',
    'Thau A, et al. Curr Opin Ophthalmol 2018;29:385–394.',
  ],
};

export const SUN_GRADING_METHOD: MethodSource = {
  name: 'SUN Working Group, 2005',
  verification: 'crossChecked',
  paragraphs: [
    'Anterior chamber cells are graded by their number in a 1 × 1 mm slit beam, and flare by the clarity of the iris and lens.',
  ],
  tables: [SUN_TABLE],
  citations: [
    'Jabs DA, Nussenblatt RB, Rosenbaum JT. Am J Ophthalmol 2005;140:509–516.',
  ],
};
