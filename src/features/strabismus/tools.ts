import type { ToolDefinition } from '../../types/tool';

export const STRABISMUS_TOOLS: readonly ToolDefinition[] = [];
