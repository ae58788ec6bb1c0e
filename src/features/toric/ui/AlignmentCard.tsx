import type { ReactElement } from 'react';

import { LiveReadout } from '../../../components/motion/LiveReadout';
import { MotionCard } from '../../../components/motion/MotionCard';
import { Banner } from '../../../components/ui/Banner';
import { formatAxis } from '../../../core/angles';
import { roundAwayFromZero } from '../../../core/roundAwayFromZero';
import { formatSigned } from '../../../core/formatNumber';
import {
  useRoundedTiltDeg,
  useTiltStatus,
  type TiltSource,
} from '../../../hooks/useDeviceTilt';
import type { ToricMeasurement } from '../../../types/records';
import {
  calculateMeasuredAxisDeg,
  calculateMisalignmentDeg,
  describeCorrection,
  describePosition,
  type AxisPair,
} from '../core/toricAlignment';
import type { FrameFreezer } from './useFrozenFrame';
import { useRotationCalculator } from './useRotationCalculator';
import type { ToricSetup } from './useToricSetup';

interface AlignmentCardProps {
  tilt: TiltSource;
  freezer: FrameFreezer;
  canFreeze: boolean;
  setup: ToricSetup;
  lineAngleDeg: number;
  onEditTarget: () => void;
  onSave: (measurement: ToricMeasurement) => void;
  onManualEntry: () => void;
}

function createMessage(
  { stage, eye }: ToricSetup,
  axes: AxisPair | null,
  isFrozen: boolean,
): string {
  if (!axes) {
    return eye ? 'Set the target axis' : 'Choose the eye and set the target';
  }
  const lines =
    stage === 'preop'
      ? [describeCorrection(axes, isFrozen)]
      : ['Align the line with the lens marks', describePosition(stage, axes)];
  return [...lines, ...(eye ? [] : ['Choose the eye to save'])].join('\n');
}

/** The only part of the screen that renders when the rounded roll changes. */
export function AlignmentCard({
  tilt,
  freezer,
  canFreeze,
  setup,
  lineAngleDeg,
  onEditTarget,
  onSave,
  onManualEntry,
}: AlignmentCardProps): ReactElement {
  const { stage, eye, targetAxisDeg } = setup;
  const { frame } = freezer;
  const liveStatus = useTiltStatus(tilt);
  const liveRollDeg = useRoundedTiltDeg(tilt, 'rollDeg');
  const rollDeg = frame ? roundAwayFromZero(frame.rollDeg) : liveRollDeg;
  const measuredAxisDeg =
    rollDeg === null ? null : calculateMeasuredAxisDeg(lineAngleDeg, rollDeg);
  const axes =
    measuredAxisDeg === null || targetAxisDeg === null
      ? null
      : { measuredAxisDeg, targetAxisDeg };
  const measurement =
    axes && eye && rollDeg !== null
      ? { stage, eye, ...axes, measuredRollDeg: rollDeg }
      : null;
  const calculatorAction = useRotationCalculator(measurement);

  return (
    <MotionCard
      status={frame ? 'live' : liveStatus}
      message={createMessage(setup, axes, frame !== null)}
      messageLineCount={stage === 'postop' ? 2 : 1}
      primary={
        targetAxisDeg === null
          ? { label: 'Set target axis', onPress: onEditTarget }
          : {
              label: 'Save reading',
              isDisabled: !measurement || freezer.isPending,
              onPress: () => measurement && onSave(measurement),
            }
      }
      secondary={
        frame
          ? { label: 'Unfreeze', onPress: freezer.release }
          : {
              label: 'Freeze',
              isDisabled: !canFreeze || rollDeg === null,
              isBusy: freezer.isPending,
              onPress: freezer.freeze,
            }
      }
      link={stage === 'postop' ? calculatorAction : undefined}
      onManualEntry={onManualEntry}
    >
      {freezer.failureMessage && (
        <Banner kind="error" message={freezer.failureMessage} />
      )}
      <LiveReadout
        readings={[
          {
            label: 'Target',
            value: targetAxisDeg === null ? null : formatAxis(targetAxisDeg),
            onEdit: onEditTarget,
          },
          {
            label: 'Axis',
            value:
              measuredAxisDeg === null ? null : formatAxis(measuredAxisDeg),
          },
          {
            label: 'Roll',
            value: rollDeg === null ? null : `${formatSigned(rollDeg, 0)}°`,
          },
          {
            label: 'Difference',
            value: axes && `${Math.abs(calculateMisalignmentDeg(axes))}°`,
            isEmphasized: true,
          },
        ]}
      />
    </MotionCard>
  );
}
