import { useMemo } from 'react';

import { findTool, useTools } from '../../hooks/useTools';
import { useStoreSelector } from '../../store/store';
import type { ToolDefinition } from '../../types/tool';

export function useFavoriteTools(): ToolDefinition[] {
  const tools = useTools();
  const toolIds = useStoreSelector(state => state.shortcuts.favoriteToolIds);
  return useMemo(
    () => toolIds.flatMap(toolId => findTool(tools, toolId) ?? []),
    [tools, toolIds],
  );
}
