import type { ReactElement } from 'react';

import { formatDistance } from '../../../core/distance';
import { EYE_LABELS } from '../../../core/eye';
import { useDisplayScale } from '../../../hooks/useDisplayScale';
import { useDistanceUnit } from '../../../hooks/usePreference';
import type { TestDistance } from '../../../hooks/useTestDistance';
import type { TestedEye } from '../../../types/records';
import { Pill } from '../../ui/Pill';

interface SessionPillsProps {
  eye: TestedEye;
  distance: TestDistance;
}

/** Not pressable: one result has one distance and one calibration. */
export function SessionPills({
  eye,
  distance,
}: SessionPillsProps): ReactElement {
  const { isCalibrated } = useDisplayScale();
  const distanceText = formatDistance(distance.distanceMm, useDistanceUnit());
  return (
    <>
      <Pill label={`${EYE_LABELS[eye]} · ${distanceText}`} />
      {!isCalibrated && (
        <Pill kind="warning" icon="alert-circle" label="Not calibrated" />
      )}
    </>
  );
}
