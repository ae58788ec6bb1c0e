import { useState, type ReactElement } from 'react';

import { SessionPills } from '../../../../components/chart/session/SessionPills';
import type {
  SessionController,
  TestSession,
} from '../../../../components/chart/session/useTestSession';
import { UnavailableMessage } from '../../../../components/chart/UnavailableMessage';
import { Pill } from '../../../../components/ui/Pill';
import { getLineStatus } from '../../../../core/chart/lineLayout';
import type { Size } from '../../../../core/math';
import type { OptotypeSet } from '../../../../core/optotypes/optotype';
import { useDisplayScale } from '../../../../hooks/useDisplayScale';
import type { TestDistance } from '../../../../hooks/useTestDistance';
import type { ToolDefinition } from '../../../../types/tool';
import {
  createTrialPage,
  pickTrialOptotype,
} from '../../core/adaptiveStimulus';
import {
  ADAPTIVE_TRIAL_COUNT,
  recordTrial,
  type AdaptiveRun,
} from '../../core/adaptiveThreshold';
import { ResponseFrame, useIsTrialVisible } from './ResponseFrame';

interface TrialViewProps {
  tool: ToolDefinition;
  distance: TestDistance;
  optotypeSet: OptotypeSet;
  controller: SessionController<AdaptiveRun>;
  session: TestSession<AdaptiveRun>;
  logMar: number;
}

export function TrialView({
  tool,
  distance,
  optotypeSet,
  controller,
  session: { run, seed, eye },
  logMar,
}: TrialViewProps): ReactElement {
  const scale = useDisplayScale();
  const [fieldSize, setFieldSize] = useState<Size | null>(null);
  const trialIndex = run.trials.length;
  const isVisible = useIsTrialVisible(trialIndex);
  const { distanceMm } = distance;
  const geometry = fieldSize && { optotypeSet, distanceMm, scale, fieldSize };
  const status = geometry ? getLineStatus(geometry, logMar) : 'drawable';
  const optotype = pickTrialOptotype(optotypeSet, seed, trialIndex);
  const page =
    geometry && isVisible && status === 'drawable'
      ? createTrialPage(geometry, logMar, optotype)
      : null;

  function recordResponse(isCorrect: boolean): void {
    if (page) {
      controller.advance(recordTrial(run, { logMar, isCorrect }));
    }
  }

  return (
    <ResponseFrame
      tool={tool}
      optotypeSet={optotypeSet}
      page={page}
      onResponse={response => recordResponse(response === optotype)}
      pills={
        <>
          <SessionPills eye={eye} distance={distance} />
          <Pill label={`${trialIndex + 1} of ${ADAPTIVE_TRIAL_COUNT}`} />
        </>
      }
      actions={[
        {
          icon: 'arrow-undo-outline',
          label: 'Undo',
          isDisabled: !controller.canUndo,
          onPress: controller.undo,
        },
        {
          icon: 'eye-off-outline',
          label: 'Not seen',
          onPress: () => recordResponse(false),
        },
      ]}
      overlay={<UnavailableMessage status={status} remedy="restoreField" />}
      onBack={controller.requestExit}
      onFieldSizeChange={setFieldSize}
    />
  );
}
