import type { ToolDefinition } from '../../types/tool';

export const CONTRAST_TOOLS: readonly ToolDefinition[] = [];
