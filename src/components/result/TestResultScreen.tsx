import type { ReactElement, ReactNode } from 'react';

import type { ResultContent, ResultDraft } from '../../types/records';
import type { ToolDefinition } from '../../types/tool';
import { ToolHeader } from '../tool/ToolHeader';
import type { ButtonProps } from '../ui/Button';
import { FooterColumn, ScrollColumn } from '../ui/Column';
import { Screen } from '../ui/Screen';
import { InputList } from './InputList';
import { MethodRow } from './MethodSheet';
import { ResultView } from './ResultView';
import { SaveResultButtons } from './SaveResultButtons';

interface TestResultScreenProps {
  tool: ToolDefinition;
  result: ResultContent & Omit<ResultDraft, 'toolId'>;
  /** Usually "Test again". */
  secondaryAction?: ButtonProps;
  diagram?: ReactNode;
  /** Shown under the result. */
  children?: ReactNode;
  onBack?: () => void;
  onSaved?: () => void;
}

/** The last step of a test or measurement: its result, conditions and method, ready to save. */
export function TestResultScreen({
  tool,
  result,
  secondaryAction,
  diagram,
  children,
  onBack,
  onSaved,
}: TestResultScreenProps): ReactElement {
  return (
    <Screen>
      <ToolHeader tool={tool} onBack={onBack} />
      <ScrollColumn width="form">
        <ResultView
          summary={result.outputs}
          method={result.method}
          diagram={diagram}
        />
        {children}
        <InputList inputs={result.inputs} />
        <MethodRow method={result.method} />
      </ScrollColumn>
      <FooterColumn>
        <SaveResultButtons
          draft={{ toolId: tool.id, ...result }}
          secondary={secondaryAction}
          onSaved={onSaved}
        />
      </FooterColumn>
    </Screen>
  );
}
