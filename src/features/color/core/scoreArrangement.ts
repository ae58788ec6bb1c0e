import { convertToDegrees } from '../../../core/angles';
import { calculateSum } from '../../../core/math';
import { getCap, MOVABLE_CAP_NUMBERS, PILOT_CAP_NUMBER } from './caps';
import { COLOR_AXES, type ColorAxis } from './colorAxis';

export interface ArrangementScore {
  /** In (−90, 90]. */
  angleDeg: number;
  majorRadius: number;
  minorRadius: number;
  totalError: number;
  selectivityIndex: number;
  confusionIndex: number;
}

export type ArrangementPattern =
  ColorAxis | 'withinLimit' | 'nonSelective' | 'unclassified';

const PERFECT_MAJOR_RADIUS = 9.234669;
const MAX_NORMAL_CONFUSION_INDEX = 1.78;
const MIN_SELECTIVE_INDEX = 2;

export const AXIS_ANGLE_RANGES: Record<
  ColorAxis,
  { minDeg: number; maxDeg: number }
> = {
  protan: { minDeg: 3, maxDeg: 17 },
  deutan: { minDeg: -11, maxDeg: -4 },
  tritan: { minDeg: -90, maxDeg: -70 },
};

/** The moment-of-inertia method of Vingrys and King-Smith. `order` excludes the pilot cap. */
export function scoreArrangement(order: readonly number[]): ArrangementScore {
  const capCount = MOVABLE_CAP_NUMBERS.length;
  if (
    order.length !== capCount ||
    !MOVABLE_CAP_NUMBERS.every(capNumber => order.includes(capNumber))
  ) {
    throw new RangeError(
      `order must be a permutation of 1 to ${capCount}, received ${order.join(', ')}`,
    );
  }
  const differences = order.map((capNumber, index) => {
    const cap = getCap(capNumber);
    const previousCap = getCap(order[index - 1] ?? PILOT_CAP_NUMBER);
    return { u: cap.u - previousCap.u, v: cap.v - previousCap.v };
  });
  const sumUU = calculateSum(differences.map(({ u }) => u * u));
  const sumVV = calculateSum(differences.map(({ v }) => v * v));
  const sumUV = calculateSum(differences.map(({ u, v }) => u * v));
  const meanMoment = (sumUU + sumVV) / 2;
  const momentSpread = Math.hypot((sumUU - sumVV) / 2, sumUV);
  const majorRadius = Math.sqrt((meanMoment + momentSpread) / capCount);
  const minorRadius = Math.sqrt((meanMoment - momentSpread) / capCount);
  return {
    angleDeg: convertToDegrees(Math.atan2(2 * sumUV, sumUU - sumVV) / 2),
    majorRadius,
    minorRadius,
    totalError: Math.hypot(majorRadius, minorRadius),
    selectivityIndex: majorRadius / minorRadius,
    confusionIndex: majorRadius / PERFECT_MAJOR_RADIUS,
  };
}

export function classifyArrangement({
  angleDeg,
  selectivityIndex,
  confusionIndex,
}: ArrangementScore): ArrangementPattern {
  if (confusionIndex <= MAX_NORMAL_CONFUSION_INDEX) {
    return 'withinLimit';
  }
  if (selectivityIndex < MIN_SELECTIVE_INDEX) {
    return 'nonSelective';
  }
  const wrappedDeg = angleDeg >= 90 ? angleDeg - 180 : angleDeg;
  return (
    COLOR_AXES.find(axis => {
      const { minDeg, maxDeg } = AXIS_ANGLE_RANGES[axis];
      return wrappedDeg >= minDeg && wrappedDeg <= maxDeg;
    }) ?? 'unclassified'
  );
}
