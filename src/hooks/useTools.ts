import { createContext, useContext } from 'react';

import type { ToolDefinition } from '../types/tool';

export const ToolsContext = createContext<readonly ToolDefinition[]>([]);

export function useTools(): readonly ToolDefinition[] {
  return useContext(ToolsContext);
}

export function findTool(
  tools: readonly ToolDefinition[],
  toolId: string,
): ToolDefinition | undefined {
  return tools.find(tool => tool.id === toolId);
}
