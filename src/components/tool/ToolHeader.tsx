import type { ReactElement } from 'react';

import type { ToolDefinition } from '../../types/tool';
import { memoizeByValue } from '../ui/memoizeByValue';
import { ScreenHeader } from '../ui/ScreenHeader';
import { FavoriteButton } from './FavoriteButton';

export const ToolHeader = memoizeByValue(function ToolHeaderContent({
  tool,
  onBack,
}: {
  tool: ToolDefinition;
  onBack?: () => void;
}): ReactElement {
  return (
    <ScreenHeader
      title={tool.title}
      onBack={onBack}
      action={<FavoriteButton tool={tool} hasOutline />}
    />
  );
});
