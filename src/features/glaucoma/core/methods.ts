import { formatDecimal, formatSigned } from '../../../core/formatNumber';
import { createIndexes } from '../../../core/math';
import type { DataTable, MethodSource } from '../../../types/result';
import { ANGLE_GRADE_NUMBERS, ANGLE_GRADES } from './angleGrades';
import { PLUNGER_LOADS_G, SCHIOTZ_ROWS } from './schiotz';
import {
  CORRECTION_METHODS,
  LINEAR_RANGE_UM,
  THICKNESS_RANGE_UM,
} from './thicknessCorrection';

export const SCHIOTZ_TABLE: DataTable = {
  title: 'Pressure in mmHg, by plunger load',
  columns: ['Reading', ...PLUNGER_LOADS_G.map(loadG => `${loadG} g`)],
  rows: SCHIOTZ_ROWS.map(row =>
    row.map(value => (value === null ? '–' : formatDecimal(value, 1))),
  ),
  footnote: 'A dash means below 4 mmHg.',
};

export const SCHIOTZ_LIMITS =
  'The table assumes average ocular rigidity, and under-reads in high myopia and after eye surgery. Do not apply thickness corrections to it.';

export const SCHIOTZ_METHOD: MethodSource = {
  name: 'Friedenwald, 1955 calibration',
  verification: 'unchecked',
  paragraphs: [
    'A lower reading means a higher pressure. The load is the total: 5.5 g is the plunger with its fixed weight, and each added weight is marked with the total.',
    SCHIOTZ_LIMITS,
    'The 1955 scale reads lower than applanation.',
  ],
  tables: [SCHIOTZ_TABLE],
  appRules: [
    'Only readings of 0 to 20 in steps of 0.5 are accepted, so nothing is interpolated.',
    'A reading of 3 or less carries advice to repeat with a heavier load, or at 15 g with another tonometer.',
    'At 15 g and a reading of 8.5, Arcmin gives 37.3, which follows the sequence. Printed cards may show 38.1.',
  ],
  citations: [
    'Friedenwald JS. Trans Am Acad Ophthalmol Otolaryngol 1957;61:108-122.',
  ],
};

const CHART_STEP_UM = 10;

const CHART_545_TABLE: DataTable = {
  title: '545 µm chart',
  columns: ['CCT, µm', 'Correction, mmHg'],
  rows: createIndexes(
    (THICKNESS_RANGE_UM.max - THICKNESS_RANGE_UM.min) / CHART_STEP_UM + 1,
  ).map(index => {
    const thicknessUm = THICKNESS_RANGE_UM.min + CHART_STEP_UM * index;
    return [
      String(thicknessUm),
      formatSigned(
        CORRECTION_METHODS.chart545.calculateCorrectionMmHg(thicknessUm),
        0,
      ),
    ];
  }),
};

export const CORRECTION_VALIDITY =
  'No correction formula is validated for an individual patient. Treat thickness as a separate risk factor.';

export const IOP_CORRECTION_METHOD: MethodSource = {
  name: 'Kohlhaas; Doughty and Zaman; Ehlers',
  verification: 'unchecked',
  paragraphs: [
    'Each method adds a correction in mmHg to the applanation pressure, from the central corneal thickness (CCT) in µm. A thin cornea gives a positive correction.',
    `${CORRECTION_VALIDITY} In the Ocular Hypertension Treatment Study, five formulas failed to improve the prediction of glaucoma.`,
    'Ehlers published a table that also depends on pressure; this is its linear form. The 545 µm chart moves that slope to 545 µm and has no primary study. Other calculators attach these names to different references and slopes.',
  ],
  formulas: Object.values(CORRECTION_METHODS).map(
    ({ name, formula }) => `${name}: ${formula}`,
  ),
  tables: [CHART_545_TABLE],
  appRules: [
    'Thickness must be 445 to 645 µm and pressure 5 to 60 mmHg. An adjusted value of zero or less is withheld.',
    `A warning appears more than ${LINEAR_RANGE_UM} µm from a method’s reference thickness.`,
    'No correction is given after refractive surgery, or with oedema, scarring or keratoconus.',
    'The Doughty-Zaman slope is the midpoint of 2 to 3 mmHg per 50 µm.',
  ],
  citations: [
    'Kohlhaas M et al. Arch Ophthalmol 2006;124:471-476.',
    'Doughty MJ, Zaman ML. Surv Ophthalmol 2000;44:367-408.',
    'Ehlers N, Bramsen T, Sperling S. Acta Ophthalmol 1975;53:34-43.',
    'Brandt JD et al. Ophthalmology 2012;119:437-442.',
  ],
};

export const VAN_HERICK_TABLE: DataTable = {
  title: 'Van Herick',
  columns: ['Grade', 'Depth ÷ corneal thickness', 'Closure'],
  rows: ANGLE_GRADE_NUMBERS.map(grade => [
    String(grade),
    ANGLE_GRADES[grade].vanHerickDepth,
    ANGLE_GRADES[grade].closure,
  ]),
};

export const SHAFFER_TABLE: DataTable = {
  title: 'Shaffer',
  columns: ['Grade', 'Angle', 'Deepest structure seen'],
  rows: ANGLE_GRADE_NUMBERS.map(grade => [
    String(grade),
    ANGLE_GRADES[grade].shafferAngle,
    ANGLE_GRADES[grade].deepestStructure,
  ]),
  footnote:
    'Some sources give the ciliary body for grade 3. Scheie’s numbering runs the opposite way.',
};

export const ANGLE_GRADING_METHOD: MethodSource = {
  name: 'Van Herick; Shaffer',
  verification: 'crossChecked',
  paragraphs: [
    'These are two separate examinations. Van Herick compares the peripheral chamber depth with the corneal thickness, in a thin beam at 60° at the temporal limbus. Grade 2 or less calls for gonioscopy.',
    'Shaffer grades the width of the angle at gonioscopy. Some sources give 35 to 40° for grade 4 and 25 to 35° for grade 3.',
  ],
  tables: [VAN_HERICK_TABLE, SHAFFER_TABLE],
  appRules: [
    'Van Herick leaves depths between ½ and 1 undefined. Arcmin gives grade 3; some sources give 4.',
    'The Shaffer grade follows the angle, not the deepest structure, on which sources differ.',
  ],
  citations: [
    'Van Herick W, Shaffer RN, Schwartz A. Am J Ophthalmol 1969;68:626-629.',
    'Shaffer RN. Trans Am Acad Ophthalmol Otolaryngol 1960;64:112-127.',
  ],
};
