import type { ToolDefinition } from '../../types/tool';

export const GLAUCOMA_TOOLS: readonly ToolDefinition[] = [];
