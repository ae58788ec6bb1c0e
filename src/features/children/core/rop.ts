import type { DataTable } from '../../../types/result';

export type RopZone = 1 | 2 | 3;
export type RopStage = 1 | 2 | 3 | 4 | 5;
export type VesselState = 'none' | 'prePlus' | 'plus';
type EtropType = 'type1' | 'type2' | 'neither' | 'unclassifiedUrgent';
export type RopClassification = EtropType | 'aggressive' | 'detachment';

export const ZONE_NUMERALS: Record<RopZone, string> = {
  1: 'I',
  2: 'II',
  3: 'III',
};

type TypesByStage = Record<1 | 2 | 3, EtropType>;

const ETROP_TYPES: Record<
  RopZone,
  { plus: TypesByStage; noPlus: TypesByStage }
> = {
  1: {
    plus: { 1: 'type1', 2: 'type1', 3: 'type1' },
    noPlus: { 1: 'type2', 2: 'type2', 3: 'type1' },
  },
  2: {
    plus: { 1: 'unclassifiedUrgent', 2: 'type1', 3: 'type1' },
    noPlus: { 1: 'neither', 2: 'neither', 3: 'type2' },
  },
  3: {
    plus: {
      1: 'unclassifiedUrgent',
      2: 'unclassifiedUrgent',
      3: 'unclassifiedUrgent',
    },
    noPlus: { 1: 'neither', 2: 'neither', 3: 'neither' },
  },
};

type RopFindings =
  | { isAggressive: true }
  | {
      isAggressive: false;
      zone: RopZone;
      stage: RopStage;
      vesselState: VesselState;
    };

/** Pre-plus counts as no plus. Aggressive ROP and stages 4 and 5 bypass the table. */
export function classifyRop(findings: RopFindings): RopClassification {
  if (findings.isAggressive) {
    return 'aggressive';
  }
  const { zone, stage, vesselState } = findings;
  return stage === 4 || stage === 5
    ? 'detachment'
    : ETROP_TYPES[zone][vesselState === 'plus' ? 'plus' : 'noPlus'][stage];
}

const CELL_LABELS: Record<EtropType, string> = {
  type1: 'Type 1',
  type2: 'Type 2',
  neither: '–',
  unclassifiedUrgent: 'Urgent',
};

export const ETROP_TABLE: DataTable = {
  title: 'ETROP types',
  columns: ['Zone', 'Stage 1', 'Stage 2', 'Stage 3'],
  rows: ([1, 2, 3] as const).flatMap(zone =>
    (['plus', 'noPlus'] as const).map(vessels => [
      vessels === 'plus' ? `${ZONE_NUMERALS[zone]}, plus` : ZONE_NUMERALS[zone],
      ...Object.values(ETROP_TYPES[zone][vessels]).map(
        type => CELL_LABELS[type],
      ),
    ]),
  ),
  footnote:
    'A dash is neither type. “Urgent” is plus disease that the trial did not classify.',
};
