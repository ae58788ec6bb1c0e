import type { ReactElement, ReactNode } from 'react';

import type { IconSource } from '../../types/icon';
import type { MethodSource } from '../../types/result';
import type { ToolDefinition } from '../../types/tool';
import { MethodRow } from '../result/MethodSheet';
import type { ButtonProps } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FooterColumn, ScrollColumn } from '../ui/Column';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ToolHeader } from './ToolHeader';

export interface Instruction {
  icon: IconSource;
  title: string;
  subtitle?: string;
}

interface TestIntroScreenProps {
  tool: ToolDefinition;
  method: MethodSource;
  instructions: readonly Instruction[];
  start: ButtonProps;
  /** Shown above the instructions. */
  picture?: ReactNode;
  /** The choices that must be made before starting, such as the eye. */
  children?: ReactNode;
}

/** The first step of a test that needs choices before it can start. */
export function TestIntroScreen({
  tool,
  method,
  instructions,
  start,
  picture,
  children,
}: TestIntroScreenProps): ReactElement {
  return (
    <Screen avoidsKeyboard>
      <ToolHeader tool={tool} />
      <ScrollColumn width="form">
        {picture}
        {children}
        <RowGroup>
          {instructions.map(instruction => (
            <ListRow key={instruction.title} {...instruction} />
          ))}
        </RowGroup>
        <MethodRow method={method} />
      </ScrollColumn>
      <FooterColumn>
        <ButtonRow primary={start} />
      </FooterColumn>
    </Screen>
  );
}
