import type { ReactElement } from 'react';

import { ButtonRow } from '../../../components/ui/ButtonRow';
import { formatDistance } from '../../../core/distance';
import { useDistanceUnit, usePreference } from '../../../hooks/usePreference';
import {
  clearCameraDistance,
  recordCameraDistance,
} from '../../../store/cameraDistanceSlice';
import { createDistancePreference } from '../../../store/preferenceDefinitions';
import { useStoreDispatch } from '../../../store/store';
import type { RootScreenProps } from '../../../types/routes';
import { DistanceFlow } from './DistanceFlow';
import { ManualDistanceForm } from './ManualDistanceForm';

const APPLY_LABEL = 'Use distance';

/** Sets the testing distance of the tool that opened it, and returns there. */
export default function MeasureDistanceScreen({
  route,
  navigation,
}: RootScreenProps<'MeasureDistance'>): ReactElement {
  const { toolId, range } = route.params;
  const dispatch = useStoreDispatch();
  const unit = useDistanceUnit();
  const [, storeDistanceMm] = usePreference(
    createDistancePreference(toolId, range.minMm),
  );

  function applyDistance(distanceMm: number, measuredAtMs?: number): void {
    // A second tap during the transition would also close the tool.
    if (!navigation.isFocused()) {
      return;
    }
    storeDistanceMm(distanceMm);
    dispatch(
      measuredAtMs === undefined
        ? clearCameraDistance()
        : recordCameraDistance({ toolId, measuredAtMs }),
    );
    navigation.goBack();
  }

  return (
    <DistanceFlow
      title="Measure distance"
      range={range}
      manualEntry={
        <ManualDistanceForm
          range={range}
          submitLabel={APPLY_LABEL}
          onSubmit={applyDistance}
        />
      }
      renderActions={(measurement, retake) => (
        <ButtonRow
          secondary={retake}
          primary={{
            label: measurement
              ? `Use ${formatDistance(measurement.distanceMm, unit)}`
              : APPLY_LABEL,
            isDisabled: !measurement,
            onPress: () =>
              measurement &&
              applyDistance(measurement.distanceMm, measurement.measuredAtMs),
          }}
        />
      )}
    />
  );
}
