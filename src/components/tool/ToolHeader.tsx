import type { ReactElement } from 'react';

import type { ToolDefinition } from '../../types/tool';
import { ScreenHeader } from '../ui/ScreenHeader';
import { FavoriteButton } from './FavoriteButton';

export function ToolHeader({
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
}
