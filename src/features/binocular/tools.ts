import type { ToolDefinition } from '../../types/tool';

export const BINOCULAR_TOOLS: readonly ToolDefinition[] = [];
