import type { ToolDefinition } from '../../types/tool';

export const CHILDREN_TOOLS: readonly ToolDefinition[] = [];
