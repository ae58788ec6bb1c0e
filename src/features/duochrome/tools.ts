import type { ToolDefinition } from '../../types/tool';

export const DUOCHROME_TOOLS: readonly ToolDefinition[] = [];
