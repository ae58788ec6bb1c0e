import { getFellowEye } from '../../../core/eye';
import { formatDecimal } from '../../../core/formatNumber';
import type { Eye } from '../../../types/records';
import type { DataTable } from '../../../types/result';
import { abbreviateMuscle, type MuscleDose } from './muscle';

export const FACE_TURN_RANGE_DEG = { min: 15, max: 60 };

interface KestenbaumLevel {
  label: string;
  minTurnDeg: number;
  augmentationPercent: number;
}

const KESTENBAUM_LEVELS: readonly KestenbaumLevel[] = [
  {
    label: 'Classic',
    minTurnDeg: FACE_TURN_RANGE_DEG.min,
    augmentationPercent: 0,
  },
  { label: '+40%', minTurnDeg: 30, augmentationPercent: 40 },
  { label: '+60%', minTurnDeg: 45, augmentationPercent: 60 },
];

/** Undefined outside `FACE_TURN_RANGE_DEG`. */
export function findKestenbaumLevel(
  faceTurnDeg: number,
): KestenbaumLevel | undefined {
  return faceTurnDeg > FACE_TURN_RANGE_DEG.max
    ? undefined
    : KESTENBAUM_LEVELS.filter(level => faceTurnDeg >= level.minTurnDeg).pop();
}

/** The eye on the side of the face turn is the adducted one. Both eyes are rotated towards the turn. */
export function calculateKestenbaumDoses(
  faceTurnSide: Eye,
  augmentationPercent: number,
): MuscleDose[] {
  const abductedEye = getFellowEye(faceTurnSide);
  const classicDoses: MuscleDose[] = [
    { eye: faceTurnSide, code: 'MR', action: 'recess', doseMm: 5 },
    { eye: faceTurnSide, code: 'LR', action: 'resect', doseMm: 8 },
    { eye: abductedEye, code: 'LR', action: 'recess', doseMm: 7 },
    { eye: abductedEye, code: 'MR', action: 'resect', doseMm: 6 },
  ];
  return classicDoses.map(dose => ({
    ...dose,
    doseMm: (dose.doseMm * (100 + augmentationPercent)) / 100,
  }));
}

export function createKestenbaumTable(
  faceTurnSide: Eye,
  highlightedLevel?: KestenbaumLevel,
): DataTable {
  return {
    title: `Face turn to the ${faceTurnSide}, mm`,
    columns: [
      'Dose',
      ...calculateKestenbaumDoses(faceTurnSide, 0).map(
        dose => `${abbreviateMuscle(dose)} ${dose.action}`,
      ),
    ],
    rows: KESTENBAUM_LEVELS.map(({ label, augmentationPercent }) => [
      label,
      ...calculateKestenbaumDoses(faceTurnSide, augmentationPercent).map(
        ({ doseMm }) => formatDecimal(doseMm, 1),
      ),
    ]),
    highlightedRowIndexes: highlightedLevel && [
      KESTENBAUM_LEVELS.indexOf(highlightedLevel),
    ],
    footnote: 'Classic from 15°, +40% from 30°, and +60% from 45° to 60°.',
  };
}
