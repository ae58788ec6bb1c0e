import type { ToolDefinition } from '../../types/tool';

export const TEACHING_TOOLS: readonly ToolDefinition[] = [];
