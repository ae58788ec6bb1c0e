import { useState, type ReactElement } from 'react';

import { SaveResultButtons } from '../../../components/result/SaveResultButtons';
import { SaveResultDialog } from '../../../components/result/SaveResultDialog';
import { useDistanceUnit } from '../../../hooks/usePreference';
import type { DistanceRange } from '../../../types/distance';
import type { ToolScreenProps } from '../../../types/tool';
import { summarizeDistance } from '../core/distanceResult';
import {
  CAMERA_DISTANCE_METHOD,
  MANUAL_DISTANCE_METHOD,
} from '../core/methods';
import { DistanceFlow } from './DistanceFlow';
import { ManualDistanceForm } from './ManualDistanceForm';

const MANUAL_RANGE: DistanceRange = { minMm: 100, maxMm: 6000 };

export default function DistanceMeterScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const unit = useDistanceUnit();
  const [manualDistanceMm, setManualDistanceMm] = useState<number | null>(null);
  return (
    <>
      <DistanceFlow
        title={tool.title}
        manualEntry={
          <ManualDistanceForm
            range={MANUAL_RANGE}
            submitLabel="Save result"
            onSubmit={setManualDistanceMm}
          />
        }
        renderActions={(measurement, retake) => (
          <SaveResultButtons
            secondary={retake}
            draft={
              measurement && {
                toolId: tool.id,
                inputs: measurement.inputs,
                outputs: measurement.summary,
                method: CAMERA_DISTANCE_METHOD,
              }
            }
          />
        )}
      />
      {manualDistanceMm !== null && (
        <SaveResultDialog
          draft={{
            toolId: tool.id,
            inputs: [],
            outputs: summarizeDistance(manualDistanceMm, unit),
            method: MANUAL_DISTANCE_METHOD,
          }}
          onClose={() => setManualDistanceMm(null)}
        />
      )}
    </>
  );
}
