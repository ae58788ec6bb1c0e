import type { ReactElement } from 'react';

import { useDisplayScale } from '../../../hooks/useDisplayScale';
import type { MethodSource, ResultSummary } from '../../../types/result';
import type { ToolDefinition } from '../../../types/tool';
import { TestResultScreen } from '../../result/TestResultScreen';
import { Button } from '../../ui/Button';
import type { SessionController, TestSession } from './useTestSession';

const UNCALIBRATED_WARNING =
  'The screen was not calibrated, so the sizes may be wrong.';

interface SessionResultProps<Run> {
  tool: ToolDefinition;
  method: MethodSource;
  summary: ResultSummary;
  controller: SessionController<Run>;
  session: TestSession<Run>;
}

export function SessionResult<Run>({
  tool,
  method,
  summary,
  controller,
  session,
}: SessionResultProps<Run>): ReactElement {
  const { isCalibrated } = useDisplayScale();
  const outputs = isCalibrated
    ? summary
    : {
        ...summary,
        warnings: [...(summary.warnings ?? []), UNCALIBRATED_WARNING],
      };
  return (
    <TestResultScreen
      tool={tool}
      result={{ inputs: session.inputs, outputs, method }}
      secondaryAction={{
        label: 'Test again',
        onPress: controller.requestRestart,
      }}
      onBack={controller.requestExit}
      onSaved={controller.markSaved}
    >
      <Button
        variant="text"
        icon="arrow-undo-outline"
        label="Undo the last answer"
        onPress={controller.undo}
      />
    </TestResultScreen>
  );
}
