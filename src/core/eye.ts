import type { Eye, TestedEye } from '../types/records';

export const EYES: readonly Eye[] = ['right', 'left'];

export const EYE_LABELS: Record<TestedEye, string> = {
  right: 'Right eye',
  left: 'Left eye',
  both: 'Both eyes',
};

export const SIDE_LABELS: Record<Eye, string> = {
  right: 'Right',
  left: 'Left',
};

export const EYE_OPTIONS = EYES.map(eye => ({
  value: eye,
  label: EYE_LABELS[eye],
}));

export const TESTED_EYE_OPTIONS: readonly {
  value: TestedEye;
  label: string;
}[] = [...EYE_OPTIONS, { value: 'both', label: EYE_LABELS.both }];

export function getFellowEye(eye: Eye): Eye {
  return eye === 'right' ? 'left' : 'right';
}
