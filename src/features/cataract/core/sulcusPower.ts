import { formatDiopters } from '../../../core/formatDiopters';
import type { DataTable } from '../../../types/result';

const SULCUS_BANDS = [
  { minPowerD: 28.5, reductionD: 1.5, label: '28.5 D or more' },
  { minPowerD: 17.5, reductionD: 1, label: '17.5 to under 28.5 D' },
  { minPowerD: 9.5, reductionD: 0.5, label: '9.5 to under 17.5 D' },
  { minPowerD: -Infinity, reductionD: 0, label: 'Under 9.5 D' },
];

function findBandIndex(bagPowerD: number): number {
  return SULCUS_BANDS.findIndex(band => bagPowerD >= band.minPowerD);
}

/** A captured optic lies in the plane of the bag, so its power is unchanged. */
export function calculateSulcusPowerD(
  bagPowerD: number,
  isOpticCaptured = false,
): number {
  const band = SULCUS_BANDS[findBandIndex(bagPowerD)];
  if (!band) {
    throw new RangeError(`bagPowerD must be a number, received ${bagPowerD}`);
  }
  return isOpticCaptured ? bagPowerD : bagPowerD - band.reductionD;
}

export function isInSulcusTable(bagPowerD: number): boolean {
  return bagPowerD >= 5 && bagPowerD <= 30;
}

export function createSulcusTable(bagPowerD?: number): DataTable {
  return {
    title: 'Bag to sulcus',
    columns: ['Power in the bag', 'Subtract'],
    rows: SULCUS_BANDS.map(band => [
      band.label,
      formatDiopters(band.reductionD),
    ]),
    highlightedRowIndexes:
      bagPowerD === undefined ? [] : [findBandIndex(bagPowerD)],
  };
}
