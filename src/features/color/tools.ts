import type { ToolDefinition } from '../../types/tool';

export const COLOR_TOOLS: readonly ToolDefinition[] = [];
