import type {
  BlockedResult,
  CalculatorResult,
} from '../../../components/calculator/calculatorDefinition';
import { formatCompact, formatDecimal } from '../../../core/formatNumber';
import { formatResultTitle } from '../../../core/resultTitle';
import type { Eye } from '../../../types/records';
import type { ResultSummary } from '../../../types/result';
import {
  abbreviateMuscle,
  ACTION_LABELS,
  formatDose,
  formatMuscle,
  formatOperation,
  MUSCLE_NAMES,
} from '../core/muscle';
import {
  calculateVerticalOptions,
  findHorizontalPlans,
  listDosePlans,
  VERTICAL_RANGE_PD,
  type DosePlan,
  type HorizontalDeviation,
  type HorizontalProcedure,
} from '../core/surgicalDose';
import { createMuscleDrawing } from './muscleDrawing';

type Headline = Pick<
  ResultSummary,
  'value' | 'unit' | 'description' | 'readings'
>;

function describeRow({ doses }: DosePlan, isBilateral: boolean): Headline {
  const readings = doses.map(dose => ({
    label: formatOperation(dose),
    value: formatDose(dose.doseMm),
  }));
  const [firstDose] = doses;
  if (isBilateral && firstDose) {
    return {
      value: formatDecimal(firstDose.doseMm, 1),
      unit: 'mm each',
      description: `The figure applies in full to the ${MUSCLE_NAMES[firstDose.code]} of each eye.`,
      readings,
    };
  }
  const value = doses
    .map(
      ({ action, doseMm }, index) =>
        `${index === 0 ? ACTION_LABELS[action] : action}\u00A0${formatDecimal(doseMm, 1)}\u00A0mm`,
    )
    .join(', ');
  return { value, readings };
}

function describeNeighboringRows(
  plans: readonly DosePlan[],
  deviationPd: number,
): Headline {
  return {
    value: `Between the ${plans.map(plan => plan.deviationPd).join(' and ')} Δ rows`,
    description: `The table has no row for ${formatCompact(deviationPd)} Δ. Both neighbours are shown.`,
    readings: plans.flatMap(plan =>
      plan.doses.map(dose => ({
        label: `${plan.deviationPd} Δ · ${formatOperation(dose)}`,
        value: formatDose(dose.doseMm),
      })),
    ),
  };
}

export function createHorizontalResult(
  deviation: HorizontalDeviation,
  procedure: HorizontalProcedure,
  deviationPd: number,
): CalculatorResult | BlockedResult {
  const plans = findHorizontalPlans(deviation, procedure, deviationPd);
  const [firstPlan] = plans;
  if (!firstPlan) {
    const rowPds = listDosePlans(deviation, procedure).map(
      plan => plan.deviationPd,
    );
    return {
      blockedMessage: `The table covers ${Math.min(...rowPds)} to ${Math.max(...rowPds)} Δ for this procedure, and gives no dose for ${formatCompact(deviationPd)} Δ.`,
    };
  }
  const eye = procedure.type === 'recessResect' ? procedure.eye : 'both';
  const isLargeRecession =
    deviation === 'exotropia' &&
    procedure.type === 'bilateralRecession' &&
    plans.some(plan => plan.deviationPd === 50);
  return {
    summary: {
      title: formatResultTitle('Table dose', eye),
      ...(plans.length === 1
        ? describeRow(firstPlan, eye === 'both')
        : describeNeighboringRows(plans, deviationPd)),
      warnings: isLargeRecession
        ? [
            'At 50 Δ, some surgeons include a resection instead of recessing both lateral recti alone.',
          ]
        : [],
      drawings: [createMuscleDrawing(plans.flatMap(plan => plan.doses))],
      notes: [
        'Recession is measured from the original insertion, not the limbus.',
        'With one poorly seeing eye, surgery is usually confined to that eye.',
      ],
    },
  };
}

export function createVerticalResult(
  hypertropicEye: Eye,
  deviationPd: number,
): CalculatorResult | BlockedResult {
  const options = calculateVerticalOptions(hypertropicEye, deviationPd);
  if (!options) {
    const { min, max } = VERTICAL_RANGE_PD;
    const advice =
      deviationPd > max
        ? ' Above that, two muscles are usually considered.'
        : '';
    return {
      blockedMessage: `The vertical rule covers ${min} to ${max} Δ.${advice}`,
    };
  }
  const [superior, inferior] = options;
  return {
    summary: {
      title: `Recession · ${abbreviateMuscle(superior)} or ${abbreviateMuscle(inferior)}`,
      value: formatDecimal(superior.doseMm, 1),
      unit: 'mm',
      description: `One muscle only: the ${formatMuscle(superior).toLowerCase()} or the ${formatMuscle(inferior).toLowerCase()}.`,
      drawings: [createMuscleDrawing(options, 'or')],
      notes: [
        'The rule does not apply to the obliques or to dissociated vertical deviation.',
        'Inferior rectus recession can retract the lower lid and overcorrect late.',
      ],
    },
  };
}
