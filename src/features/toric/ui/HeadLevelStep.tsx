import type { ReactElement } from 'react';

import { GuidePath } from '../../../components/motion/GuidePath';
import { LevelLayer } from '../../../components/motion/LevelLayer';
import { MotionCard } from '../../../components/motion/MotionCard';

import type { Size } from '../../../core/math';
import { createMeridianPath } from '../../../core/meridianPath';
import { useTiltStatus, type TiltSource } from '../../../hooks/useDeviceTilt';
import { colors } from '../../../theme';

export function HeadLevelOverlay({
  tilt,
  size: { width, height },
}: {
  tilt: TiltSource;
  size: Size;
}): ReactElement {
  const radius = Math.floor(width / 2);
  const layerCenter = { x: radius, y: radius };
  return (
    <LevelLayer
      tilt={tilt}
      center={{ x: width / 2, y: height / 2 }}
      radius={radius}
    >
      <GuidePath d={createMeridianPath(layerCenter, 90, radius / 2)} isDashed />
      <GuidePath
        d={createMeridianPath(layerCenter, 0, radius - 16)}
        color={colors.gold}
        width={2}
      />
    </LevelLayer>
  );
}

interface HeadLevelCardProps {
  tilt: TiltSource;
  onContinue: (isHeadLevelChecked: boolean) => void;
  onManualEntry: () => void;
}

export function HeadLevelCard({
  tilt,
  onContinue,
  onManualEntry,
}: HeadLevelCardProps): ReactElement {
  const status = useTiltStatus(tilt);
  return (
    <MotionCard
      status={status}
      message="Sit the patient upright. Straighten the head until the gold line passes through both pupils."
      primary={{
        label: 'Head is level',
        isDisabled: status !== 'live',
        onPress: () => onContinue(true),
      }}
      secondary={{ label: 'Skip', onPress: () => onContinue(false) }}
      onManualEntry={onManualEntry}
      title="Step 1 of 2 · Level the head"
    />
  );
}
