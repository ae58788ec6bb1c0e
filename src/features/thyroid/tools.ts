import type { ToolDefinition } from '../../types/tool';

export const THYROID_TOOLS: readonly ToolDefinition[] = [];
