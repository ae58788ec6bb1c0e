import type { ToolDefinition } from '../../types/tool';

export const TORIC_TOOLS: readonly ToolDefinition[] = [];
