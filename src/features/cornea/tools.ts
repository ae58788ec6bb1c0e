import type { ToolDefinition } from '../../types/tool';

export const CORNEA_TOOLS: readonly ToolDefinition[] = [];
