import { formatDiopters } from '../../../core/formatDiopters';
import { formatDecimal } from '../../../core/formatNumber';
import {
  calculateCornealRadiusMm,
  calculateKeratometryD,
  STANDARD_KERATOMETRIC_INDEX,
} from '../../../core/keratometry';
import { calculateSum, createIndexes } from '../../../core/math';
import type { DataTable, ResultSummary } from '../../../types/result';

const TABLE_MIN_KERATOMETRY_D = 36;
const TABLE_ROW_COUNT = 17;

function formatRadius(radiusMm: number): string {
  return `${formatDecimal(radiusMm, 2)} mm`;
}

/** `radiiMm` holds one meridian or two. The result leads with the quantity that was not entered. */
export function summarizeKeratometry(
  radiiMm: readonly number[],
  keratometricIndex: number,
  enteredQuantity: 'power' | 'radius',
): ResultSummary {
  const meanRadiusMm = calculateSum(radiiMm) / radiiMm.length;
  const powersD = radiiMm.map(radiusMm =>
    calculateKeratometryD(radiusMm, keratometricIndex),
  );
  const meanPowerD = calculateKeratometryD(meanRadiusMm, keratometricIndex);
  const hasTwoMeridians = radiiMm.length > 1;
  const radius = {
    title: hasTwoMeridians ? 'Mean radius' : 'Radius',
    value: formatDecimal(meanRadiusMm, 2),
    unit: 'mm',
  };
  const power = {
    title: hasTwoMeridians ? 'Mean K' : 'K',
    value: formatDecimal(meanPowerD, 2),
    unit: 'D',
  };
  const [headline, entered] =
    enteredQuantity === 'power' ? [radius, power] : [power, radius];

  const readings = [
    { label: entered.title, value: `${entered.value} ${entered.unit}` },
  ];
  if (hasTwoMeridians) {
    readings.push(
      {
        label: 'Astigmatism',
        value: formatDiopters(Math.max(...powersD) - Math.min(...powersD)),
      },
      ...(enteredQuantity === 'power'
        ? radiiMm.map((radiusMm, index) => ({
            label: `R${index + 1}`,
            value: formatRadius(radiusMm),
          }))
        : powersD.map((powerD, index) => ({
            label: `K${index + 1}`,
            value: formatDiopters(powerD),
          }))),
    );
  } else {
    readings.push({ label: 'Index', value: String(keratometricIndex) });
  }
  return {
    ...headline,
    description:
      keratometricIndex === STANDARD_KERATOMETRIC_INDEX
        ? undefined
        : `${formatDiopters(calculateKeratometryD(meanRadiusMm))} at the standard index of 1.3375.`,
    readings,
  };
}

/** Highlights the row nearest to `radiusMm`, if the table covers it. */
export function createKeratometryTable(
  keratometricIndex: number,
  radiusMm?: number,
): DataTable {
  const rowIndex =
    radiusMm === undefined
      ? -1
      : Math.round(calculateKeratometryD(radiusMm, keratometricIndex)) -
        TABLE_MIN_KERATOMETRY_D;
  return {
    title: `At index ${keratometricIndex}`,
    columns: ['K', 'Radius'],
    rows: createIndexes(TABLE_ROW_COUNT).map(index => {
      const keratometryD = TABLE_MIN_KERATOMETRY_D + index;
      return [
        formatDiopters(keratometryD),
        formatRadius(calculateCornealRadiusMm(keratometryD, keratometricIndex)),
      ];
    }),
    highlightedRowIndexes:
      rowIndex >= 0 && rowIndex < TABLE_ROW_COUNT ? [rowIndex] : [],
  };
}
