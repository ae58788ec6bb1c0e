import { formatDistance } from '../../core/distance';
import { useDisplayScale } from '../../hooks/useDisplayScale';
import { useDistanceUnit } from '../../hooks/usePreference';
import type { TestDistance } from '../../hooks/useTestDistance';
import type { LabeledValue } from '../../types/result';

/** The distance and calibration state, as the inputs of a saved finding. */
export function useTestConditions({
  distanceMm,
  source,
}: TestDistance): LabeledValue[] {
  const { isCalibrated } = useDisplayScale();
  const distanceText = formatDistance(distanceMm, useDistanceUnit());
  return [
    {
      label: 'Distance',
      value: source === 'camera' ? `${distanceText}, by camera` : distanceText,
    },
    { label: 'Screen', value: isCalibrated ? 'Calibrated' : 'Not calibrated' },
  ];
}
