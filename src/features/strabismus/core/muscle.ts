import { SIDE_LABELS } from '../../../core/eye';
import { formatDecimal } from '../../../core/formatNumber';
import type { Eye } from '../../../types/records';

export const MUSCLE_NAMES = {
  MR: 'medial rectus',
  LR: 'lateral rectus',
  SR: 'superior rectus',
  IR: 'inferior rectus',
  SO: 'superior oblique',
  IO: 'inferior oblique',
} as const;

type MuscleCode = keyof typeof MUSCLE_NAMES;
export type RectusCode = Exclude<MuscleCode, 'SO' | 'IO'>;
type SurgicalAction = 'recess' | 'resect';

export interface Muscle<Code extends MuscleCode = MuscleCode> {
  eye: Eye;
  code: Code;
}

export interface MuscleDose extends Muscle<RectusCode> {
  action: SurgicalAction;
  doseMm: number;
}

export const ACTION_LABELS: Record<SurgicalAction, string> = {
  recess: 'Recess',
  resect: 'Resect',
};

/** "Right superior oblique". */
export function formatMuscle({ eye, code }: Muscle): string {
  return `${SIDE_LABELS[eye]} ${MUSCLE_NAMES[code]}`;
}

/** "Right SO". */
export function abbreviateMuscle({ eye, code }: Muscle): string {
  return `${SIDE_LABELS[eye]} ${code}`;
}

/** "Right MR, recess". */
export function formatOperation(dose: MuscleDose): string {
  return `${abbreviateMuscle(dose)}, ${dose.action}`;
}

export function formatDose(doseMm: number): string {
  return `${formatDecimal(doseMm, 1)} mm`;
}
