import type { ToolDefinition } from '../../types/tool';

export const AMSLER_TOOLS: readonly ToolDefinition[] = [];
