import { SIDE_LABELS } from '../../../core/eye';
import type { Eye } from '../../../types/records';
import type { DataTable } from '../../../types/result';
import { abbreviateMuscle, type Muscle } from './muscle';

/** `none` is the answer "No difference". */
type StepAnswer = Eye | 'none';
export type CycloverticalMuscle = Muscle<'SR' | 'IR' | 'SO' | 'IO'>;

interface ThreeStepAnswers {
  hypertropicEye?: Eye;
  maxDeviationGaze?: StepAnswer;
  maxDeviationTilt?: StepAnswer;
}

const PATTERNS: readonly (readonly [
  hypertropicEye: Eye,
  gaze: Eye,
  tilt: Eye,
  muscle: CycloverticalMuscle,
])[] = [
  ['right', 'right', 'right', { eye: 'left', code: 'IO' }],
  ['right', 'right', 'left', { eye: 'right', code: 'IR' }],
  ['right', 'left', 'right', { eye: 'right', code: 'SO' }],
  ['right', 'left', 'left', { eye: 'left', code: 'SR' }],
  ['left', 'right', 'right', { eye: 'right', code: 'SR' }],
  ['left', 'right', 'left', { eye: 'left', code: 'SO' }],
  ['left', 'left', 'right', { eye: 'left', code: 'IR' }],
  ['left', 'left', 'left', { eye: 'right', code: 'IO' }],
];

function isCompatible(answer: StepAnswer | undefined, side: Eye): boolean {
  return answer === undefined || answer === 'none' || answer === side;
}

/** An unanswered step, or one with no difference, excludes no muscle. */
export function listCandidateMuscles(
  answers: ThreeStepAnswers,
): CycloverticalMuscle[] {
  return PATTERNS.filter(
    ([hypertropicEye, gaze, tilt]) =>
      isCompatible(answers.hypertropicEye, hypertropicEye) &&
      isCompatible(answers.maxDeviationGaze, gaze) &&
      isCompatible(answers.maxDeviationTilt, tilt),
  ).map(([, , , muscle]) => muscle);
}

export const THREE_STEP_TABLE: DataTable = {
  columns: ['Higher eye', 'Worse in gaze', 'Worse on tilt', 'Weak muscle'],
  rows: PATTERNS.map(([hypertropicEye, gaze, tilt, muscle]) => [
    SIDE_LABELS[hypertropicEye],
    SIDE_LABELS[gaze],
    SIDE_LABELS[tilt],
    abbreviateMuscle(muscle),
  ]),
  footnote:
    'SR and IR, superior and inferior rectus; SO and IO, superior and inferior oblique.',
};
