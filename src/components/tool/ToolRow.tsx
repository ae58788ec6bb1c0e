import type { ReactElement } from 'react';

import { useOpenTool } from '../../hooks/useRootNavigation';
import type { ToolDefinition } from '../../types/tool';
import { ListRow } from '../ui/ListRow';
import { FavoriteButton } from './FavoriteButton';

interface ToolRowProps {
  tool: ToolDefinition;
  /** Defaults to the tool's summary. */
  subtitle?: string;
}

export function ToolRow({
  tool,
  subtitle = tool.summary,
}: ToolRowProps): ReactElement {
  const openTool = useOpenTool();
  return (
    <ListRow
      icon={tool.icon}
      title={tool.title}
      subtitle={subtitle}
      onPress={() => openTool(tool.id)}
      accessory={<FavoriteButton tool={tool} />}
    />
  );
}
