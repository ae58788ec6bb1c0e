import type { ReactElement } from 'react';

import { formatDistance } from '../../core/distance';
import { useDisplayScale } from '../../hooks/useDisplayScale';
import { useDistanceUnit } from '../../hooks/usePreference';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { TestDistance } from '../../hooks/useTestDistance';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Pill } from '../ui/Pill';

interface StimulusPillsProps {
  /** Shown before the distance, when the header shows readings instead. */
  title?: string;
  /** The tool adds pills of its own. */
  hasOtherPills: boolean;
  distance: TestDistance;
  onEditDistance: () => void;
  onMeasureDistance?: () => void;
}

/** The testing distance, and whatever casts doubt on the drawn size. */
export function StimulusPills({
  title,
  hasOtherPills,
  distance,
  onEditDistance,
  onMeasureDistance,
}: StimulusPillsProps): ReactElement {
  const navigation = useRootNavigation();
  const { isCalibrated } = useDisplayScale();
  const distanceText = formatDistance(distance.distanceMm, useDistanceUnit());
  const { isNarrow, hasLargeText } = useWindowLayout();
  const otherPillCount = [
    hasOtherPills,
    !isCalibrated,
    distance.hasMeasurementExpired,
  ].filter(Boolean).length;
  // The title gives way before a warning is pushed off the screen.
  const hasRoomForTitle = otherPillCount <= (isNarrow || hasLargeText ? 0 : 1);
  return (
    <>
      <Pill
        label={
          title && hasRoomForTitle ? `${title} · ${distanceText}` : distanceText
        }
        icon={distance.source === 'camera' ? 'camera' : undefined}
        onPress={onEditDistance}
      />
      {!isCalibrated && (
        <Pill
          kind="warning"
          icon="alert-circle"
          label="Not calibrated"
          onPress={() => navigation.navigate('Recalibrate')}
        />
      )}
      {distance.hasMeasurementExpired && onMeasureDistance && (
        <Pill
          kind="warning"
          icon="refresh"
          label="Measure again"
          onPress={onMeasureDistance}
        />
      )}
    </>
  );
}
