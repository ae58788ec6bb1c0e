import type { ToolDefinition } from '../../types/tool';

export const RETINA_TOOLS: readonly ToolDefinition[] = [];
