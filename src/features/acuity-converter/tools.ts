import type { ToolDefinition } from '../../types/tool';

export const ACUITY_CONVERTER_TOOLS: readonly ToolDefinition[] = [];
