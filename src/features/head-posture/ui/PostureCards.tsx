import type { ReactElement } from 'react';

import {
  LiveReadout,
  type LiveReading,
} from '../../../components/motion/LiveReadout';
import { MotionCard } from '../../../components/motion/MotionCard';

import {
  useRoundedTiltDeg,
  useTiltStatus,
  type TiltSource,
} from '../../../hooks/useDeviceTilt';
import type { HeadingState } from '../core/headingTracker';
import {
  AXIS_LABELS,
  convertToHeadPosture,
  getDirection,
  type HeadPosture,
  type PostureAxis,
} from '../core/headPosture';
import {
  useHeadingStatus,
  useRoundedHeadingDeg,
  type HeadingSource,
} from './useHeading';

const ALIGNMENT_MESSAGE =
  'Hold parallel to the face, with the white line through both pupils.';

const MESSAGES: Record<HeadingState['status'], string> = {
  tracking: ALIGNMENT_MESSAGE,
  notZeroed: ALIGNMENT_MESSAGE,
  expired: 'The zero has expired. Set it again to measure the turn.',
  interrupted: 'The zero was lost. Set it again to measure the turn.',
  unavailable: `This device has no gyroscope, so it cannot measure the turn. ${ALIGNMENT_MESSAGE}`,
};

interface PostureCardProps {
  tilt: TiltSource;
  onManualEntry: () => void;
}

export function ZeroCard({
  tilt,
  onZero,
  onSkip,
  onManualEntry,
}: PostureCardProps & {
  onZero: () => void;
  onSkip: () => void;
}): ReactElement {
  const status = useTiltStatus(tilt);
  return (
    <MotionCard
      status={status}
      message="Sit the patient upright. Hold the device square to the shoulders, then set zero."
      primary={{
        label: 'Set zero',
        isDisabled: status !== 'live',
        onPress: onZero,
      }}
      secondary={{ label: 'Skip turn', onPress: onSkip }}
      onManualEntry={onManualEntry}
      title="Step 1 of 2 · Zero the turn"
    />
  );
}

function createReading(
  axis: PostureAxis,
  angleDeg: number | null,
): LiveReading {
  const label = AXIS_LABELS[axis];
  return angleDeg === null
    ? { label, value: null, detail: 'not measured' }
    : {
        label,
        value: `${Math.abs(angleDeg)}°`,
        detail: getDirection(axis, angleDeg),
      };
}

export function MeasurementCard({
  tilt,
  heading,
  onRecord,
  onZeroAgain,
  onManualEntry,
}: PostureCardProps & {
  heading: HeadingSource;
  onRecord: (posture: HeadPosture) => void;
  onZeroAgain: () => void;
}): ReactElement {
  const status = useTiltStatus(tilt);
  const rollDeg = useRoundedTiltDeg(tilt, 'rollDeg');
  const pitchDeg = useRoundedTiltDeg(tilt, 'pitchDeg');
  const headingStatus = useHeadingStatus(heading);
  const headingDeg = useRoundedHeadingDeg(heading);
  const posture =
    rollDeg === null || pitchDeg === null
      ? null
      : convertToHeadPosture({ rollDeg, pitchDeg }, headingDeg);
  return (
    <MotionCard
      status={status}
      message={MESSAGES[headingStatus]}
      messageLineCount={2}
      primary={{
        label: 'Record',
        isDisabled: !posture,
        onPress: () => posture && onRecord(posture),
      }}
      secondary={
        headingStatus === 'unavailable'
          ? undefined
          : { label: 'Zero turn', onPress: onZeroAgain }
      }
      onManualEntry={onManualEntry}
    >
      <LiveReadout
        readings={[
          createReading('tilt', posture?.tiltDeg ?? null),
          createReading('turn', posture?.turnDeg ?? null),
          createReading('chin', posture?.chinDeg ?? null),
        ]}
      />
    </MotionCard>
  );
}
