import { useEffect, useMemo, useState } from 'react';

import { CAMERA_DISTANCE_VALIDITY_MS } from '../core/distance';
import { clearCameraDistance } from '../store/cameraDistanceSlice';
import { createDistancePreference } from '../store/preferenceDefinitions';
import { useStoreDispatch, useStoreSelector } from '../store/store';
import type { DistanceRange, DistanceSource } from '../types/distance';
import { usePreference } from './usePreference';

export interface TestDistance {
  distanceMm: number;
  range: DistanceRange;
  source: DistanceSource;
  /** True once a camera measurement is too old. The distance keeps its value. */
  hasMeasurementExpired: boolean;
  setDistanceMm: (distanceMm: number) => void;
}

export function useHasExpired(expiresAtMs: number | null): boolean {
  const [elapsedDeadlineMs, setElapsedDeadlineMs] = useState<number | null>(
    null,
  );
  useEffect(() => {
    if (expiresAtMs === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => setElapsedDeadlineMs(expiresAtMs),
      expiresAtMs - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [expiresAtMs]);
  return (
    expiresAtMs !== null &&
    (elapsedDeadlineMs === expiresAtMs || Date.now() >= expiresAtMs)
  );
}

/** The tool's last-used testing distance. */
export function useTestDistance(
  toolId: string,
  defaultDistanceMm: number,
  range: DistanceRange,
): TestDistance {
  const dispatch = useStoreDispatch();
  const preference = useMemo(
    () => createDistancePreference(toolId, defaultDistanceMm),
    [toolId, defaultDistanceMm],
  );
  const [distanceMm, storeDistanceMm] = usePreference(preference);
  const measuredAtMs = useStoreSelector(({ cameraDistance }) =>
    cameraDistance?.toolId === toolId ? cameraDistance.measuredAtMs : null,
  );
  const hasMeasurementExpired = useHasExpired(
    measuredAtMs === null ? null : measuredAtMs + CAMERA_DISTANCE_VALIDITY_MS,
  );

  return {
    distanceMm,
    range,
    source:
      measuredAtMs === null || hasMeasurementExpired ? 'manual' : 'camera',
    hasMeasurementExpired,
    setDistanceMm(newDistanceMm) {
      dispatch(clearCameraDistance());
      storeDistanceMm(newDistanceMm);
    },
  };
}
