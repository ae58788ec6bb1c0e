import type { ToolDefinition } from '../../types/tool';

export const NINE_GAZE_TOOLS: readonly ToolDefinition[] = [];
