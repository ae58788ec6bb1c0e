import type { ToolDefinition } from '../../types/tool';

export const HEAD_POSTURE_TOOLS: readonly ToolDefinition[] = [];
