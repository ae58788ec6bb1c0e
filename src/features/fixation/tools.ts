import type { ToolDefinition } from '../../types/tool';

export const FIXATION_TOOLS: readonly ToolDefinition[] = [];
