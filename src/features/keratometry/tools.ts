import type { ToolDefinition } from '../../types/tool';

export const KERATOMETRY_TOOLS: readonly ToolDefinition[] = [];
