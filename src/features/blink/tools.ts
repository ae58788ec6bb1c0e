import type { ToolDefinition } from '../../types/tool';

export const BLINK_TOOLS: readonly ToolDefinition[] = [];
