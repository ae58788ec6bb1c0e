import type { ReactElement } from 'react';

import { ToolRow } from '../../components/tool/ToolRow';
import type { ToolDefinition } from '../../types/tool';
import { ResponsiveRows } from './ResponsiveRows';

interface ToolListProps {
  tools: readonly ToolDefinition[];
  /** By tool id; replaces the summaries. */
  subtitles?: Record<string, string>;
}

export function ToolList({ tools, subtitles }: ToolListProps): ReactElement {
  return (
    <ResponsiveRows>
      {tools.map(tool => (
        <ToolRow key={tool.id} tool={tool} subtitle={subtitles?.[tool.id]} />
      ))}
    </ResponsiveRows>
  );
}
