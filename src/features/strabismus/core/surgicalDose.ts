import { EYES, getFellowEye } from '../../../core/eye';
import { formatDecimal } from '../../../core/formatNumber';
import { roundToStep } from '../../../core/math';
import type { Eye } from '../../../types/records';
import type { DataTable } from '../../../types/result';
import type { MuscleDose, RectusCode } from './muscle';

export type HorizontalDeviation = 'esotropia' | 'exotropia';

export type HorizontalProcedure =
  | { type: 'bilateralRecession' | 'bilateralResection' }
  | { type: 'recessResect'; eye: Eye };

/** Millimetres per muscle. Null where the table gives no dose. */
type DoseRow = readonly [
  deviationPd: number,
  bilateralRecessionMm: number,
  bilateralResectionMm: number | null,
  unilateralRecessionMm: number,
  unilateralResectionMm: number,
];

interface DoseTable {
  title: string;
  recessedCode: RectusCode;
  resectedCode: RectusCode;
  rows: readonly DoseRow[];
}

const DOSE_TABLES: Record<HorizontalDeviation, DoseTable> = {
  esotropia: {
    title: 'Esotropia',
    recessedCode: 'MR',
    resectedCode: 'LR',
    rows: [
      [15, 3.0, 3.5, 3.0, 3.5],
      [20, 3.5, 4.5, 3.5, 4.0],
      [25, 4.0, 5.5, 4.0, 5.0],
      [30, 4.5, 6.0, 4.5, 5.5],
      [35, 5.0, 6.5, 5.0, 6.0],
      [40, 5.5, 7.0, 5.5, 6.5],
      [50, 6.0, 8.0, 6.0, 7.0],
    ],
  },
  exotropia: {
    title: 'Exotropia',
    recessedCode: 'LR',
    resectedCode: 'MR',
    rows: [
      [15, 4.0, 3.0, 4.0, 3.0],
      [20, 5.0, 4.0, 5.0, 4.0],
      [25, 6.0, 5.0, 6.0, 4.5],
      [30, 7.0, 5.5, 6.5, 5.0],
      [35, 7.5, 6.0, 7.0, 5.5],
      [40, 8.0, 6.5, 7.5, 6.0],
      [50, 9.0, null, 8.5, 6.5],
    ],
  },
};

export const VERTICAL_RANGE_PD = { min: 6, max: 15 };
const VERTICAL_PD_PER_MM = 3;

export interface DosePlan {
  /** The table row, which can differ from the measured deviation. */
  deviationPd: number;
  doses: MuscleDose[];
}

/** Every row that has a dose for `procedure`, in ascending order of deviation. */
export function listDosePlans(
  deviation: HorizontalDeviation,
  procedure: HorizontalProcedure,
): DosePlan[] {
  const { recessedCode, resectedCode, rows } = DOSE_TABLES[deviation];
  const recession = { code: recessedCode, action: 'recess' } as const;
  const resection = { code: resectedCode, action: 'resect' } as const;

  return rows.flatMap(
    ([
      deviationPd,
      bilateralRecessionMm,
      bilateralResectionMm,
      recessionMm,
      resectionMm,
    ]) => {
      if (procedure.type === 'recessResect') {
        const { eye } = procedure;
        const doses = [
          { ...recession, eye, doseMm: recessionMm },
          { ...resection, eye, doseMm: resectionMm },
        ];
        return { deviationPd, doses };
      }
      const [operation, doseMm] =
        procedure.type === 'bilateralRecession'
          ? [recession, bilateralRecessionMm]
          : [resection, bilateralResectionMm];
      return doseMm === null
        ? []
        : {
            deviationPd,
            doses: EYES.map(eye => ({ ...operation, eye, doseMm })),
          };
    },
  );
}

/** The row at `deviationPd`, or the two rows around it. Empty outside the table. */
export function findHorizontalPlans(
  deviation: HorizontalDeviation,
  procedure: HorizontalProcedure,
  deviationPd: number,
): DosePlan[] {
  const plans = listDosePlans(deviation, procedure);
  const upperIndex = plans.findIndex(plan => plan.deviationPd >= deviationPd);
  if (plans[upperIndex]?.deviationPd === deviationPd) {
    return plans.slice(upperIndex, upperIndex + 1);
  }
  return upperIndex > 0 ? plans.slice(upperIndex - 1, upperIndex + 1) : [];
}

/** Two alternatives, of which one is operated on. Null outside `VERTICAL_RANGE_PD`. */
export function calculateVerticalOptions(
  hypertropicEye: Eye,
  deviationPd: number,
): [MuscleDose, MuscleDose] | null {
  if (
    deviationPd < VERTICAL_RANGE_PD.min ||
    deviationPd > VERTICAL_RANGE_PD.max
  ) {
    return null;
  }
  const doseMm = roundToStep(deviationPd / VERTICAL_PD_PER_MM, 0.5);
  return [
    { eye: hypertropicEye, code: 'SR', action: 'recess', doseMm },
    { eye: getFellowEye(hypertropicEye), code: 'IR', action: 'recess', doseMm },
  ];
}

export function createDoseTable(
  deviation: HorizontalDeviation,
  highlightedPds: readonly number[] = [],
): DataTable {
  const { title, recessedCode, resectedCode, rows } = DOSE_TABLES[deviation];
  return {
    title: `${title}, mm per muscle`,
    columns: [
      'Size',
      `Both ${recessedCode} recess`,
      `Both ${resectedCode} resect`,
      `One ${recessedCode} recess`,
      `One ${resectedCode} resect`,
    ],
    rows: rows.map(([deviationPd, ...dosesMm]) => [
      `${deviationPd} Δ`,
      ...dosesMm.map(doseMm =>
        doseMm === null ? '–' : formatDecimal(doseMm, 1),
      ),
    ]),
    highlightedRowIndexes: rows.flatMap(([deviationPd], index) =>
      highlightedPds.includes(deviationPd) ? index : [],
    ),
    footnote:
      'The one-muscle recession and resection are done together on the same eye. MR, medial rectus; LR, lateral rectus.',
  };
}
