import type { ToolDefinition } from '../../types/tool';

export const LIDS_TOOLS: readonly ToolDefinition[] = [];
