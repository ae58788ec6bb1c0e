import type { ToolDefinition } from '../../types/tool';

export const CATARACT_TOOLS: readonly ToolDefinition[] = [];
