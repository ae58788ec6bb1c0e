import type { ToolDefinition } from '../../types/tool';

export const DISTANCE_TOOLS: readonly ToolDefinition[] = [];
