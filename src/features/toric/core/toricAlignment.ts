import {
  calculateAxisDifferenceDeg,
  formatAxis,
  normalizeAxisDeg,
} from '../../../core/angles';
import type { NumberRule } from '../../../core/numberInput';
import type { ToricMeasurement } from '../../../types/records';

export type ToricStage = ToricMeasurement['stage'];

export const MAX_PITCH_DEG = 30;

/** Line angles are anticlockwise from the screen's rightward axis. */
export const VERTICAL_LINE_ANGLE_DEG = 90;

export const STAGE_LABELS: Record<ToricStage, string> = {
  preop: 'Pre-op',
  postop: 'Post-op',
};

export const TARGET_AXIS_RULE: NumberRule = {
  label: 'Target axis',
  unit: '°',
  min: 0,
  max: 180,
  isInteger: true,
};

export interface AxisPair {
  targetAxisDeg: number;
  measuredAxisDeg: number;
}

/** The line is fixed to the screen, so the device's roll adds to its angle. */
export function calculateMeasuredAxisDeg(
  lineAngleDeg: number,
  rollDeg: number,
): number {
  return normalizeAxisDeg(lineAngleDeg + rollDeg);
}

/** In (−90, 90], positive when the measured axis lies anticlockwise of the target. */
export function calculateMisalignmentDeg({
  measuredAxisDeg,
  targetAxisDeg,
}: AxisPair): number {
  return calculateAxisDifferenceDeg(measuredAxisDeg, targetAxisDeg);
}

function formatTurn(turnDeg: number): string {
  return `${Math.abs(turnDeg)}° ${turnDeg > 0 ? 'anticlockwise' : 'clockwise'}`;
}

/** The pre-op instruction: the turn that cancels the misalignment. */
export function describeCorrection(axes: AxisPair, isFrozen: boolean): string {
  const misalignmentDeg = calculateMisalignmentDeg(axes);
  if (misalignmentDeg === 0) {
    return 'On target';
  }
  const action = isFrozen ? 'Drag the line' : 'Rotate the device';
  return `${action} ${formatTurn(-misalignmentDeg)}`;
}

/** "Lens at 95°, 5° anticlockwise of target". */
export function describePosition(stage: ToricStage, axes: AxisPair): string {
  const misalignmentDeg = calculateMisalignmentDeg(axes);
  const subject = stage === 'postop' ? 'Lens' : 'Line';
  const relation =
    misalignmentDeg === 0
      ? 'on target'
      : `${formatTurn(misalignmentDeg)} of target`;
  return `${subject} at ${formatAxis(axes.measuredAxisDeg)}, ${relation}`;
}
