import { useState, type ReactElement, type ReactNode } from 'react';

import { TestResultScreen } from '../../../components/result/TestResultScreen';
import type { ButtonProps } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import type { ResultContent } from '../../../types/records';
import type { ToolDefinition } from '../../../types/tool';

interface ColorTestStepsProps {
  tool: ToolDefinition;
  /** Null while the stimulus is shown. */
  result: ResultContent | null;
  hasUnsavedWork: boolean;
  /** Replaces "Test again" on the result. */
  nextAction?: ButtonProps;
  onCloseResult: () => void;
  onSaved: () => void;
  onRestart: () => void;
  /** `requestRestart` asks first when there is unsaved work. */
  renderTest: (requestRestart: () => void) => ReactNode;
}

/** The stimulus and result steps of a colour test, with the guards against losing responses. */
export function ColorTestSteps({
  tool,
  result,
  hasUnsavedWork,
  nextAction,
  onCloseResult,
  onSaved,
  onRestart,
  renderTest,
}: ColorTestStepsProps): ReactElement {
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  useAndroidBack(result !== null, onCloseResult);

  function restartTest(): void {
    setIsConfirmingRestart(false);
    onCloseResult();
    onRestart();
  }

  const requestRestart = hasUnsavedWork
    ? () => setIsConfirmingRestart(true)
    : restartTest;

  return (
    <>
      {result ? (
        <TestResultScreen
          tool={tool}
          result={result}
          secondaryAction={
            nextAction ?? { label: 'Test again', onPress: requestRestart }
          }
          onBack={onCloseResult}
          onSaved={onSaved}
        />
      ) : (
        renderTest(requestRestart)
      )}
      <LeaveGuard
        isEnabled={hasUnsavedWork}
        message="The patient’s responses will be lost."
      />
      {isConfirmingRestart && (
        <Dialog
          title="Start again?"
          message="The patient’s responses have not been saved."
          confirm={{
            label: 'Start again',
            variant: 'destructive',
            onPress: restartTest,
          }}
          onCancel={() => setIsConfirmingRestart(false)}
        />
      )}
    </>
  );
}
