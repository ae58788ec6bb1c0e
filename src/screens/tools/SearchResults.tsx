import { useMemo, type ReactElement } from 'react';

import { ToolRow } from '../../components/tool/ToolRow';
import { ListRow } from '../../components/ui/ListRow';
import { MessageView } from '../../components/ui/MessageView';
import { createSearchIndex, searchTools } from '../../core/toolSearch';
import { useOpenTool } from '../../hooks/useRootNavigation';
import { useTools } from '../../hooks/useTools';
import { ResponsiveRows } from './ResponsiveRows';

/** A one-letter query matches most of the catalogue; nobody reads past this many rows. */
const MATCH_LIMIT = 20;

export function SearchResults({ query }: { query: string }): ReactElement {
  const tools = useTools();
  const openTool = useOpenTool();
  const index = useMemo(() => createSearchIndex(tools), [tools]);
  const matches = searchTools(index, query).slice(0, MATCH_LIMIT);
  if (matches.length === 0) {
    return (
      <MessageView
        icon="search-outline"
        title="No matching tools"
        message="Check the spelling, or try a word such as Snellen, IOL or squint."
      />
    );
  }
  return (
    <ResponsiveRows>
      {matches.map(({ tool, title, params }) =>
        params ? (
          <ListRow
            key={`${tool.id}:${title}`}
            icon={tool.icon}
            title={title}
            subtitle={tool.title}
            onPress={() => openTool(tool.id, params)}
          />
        ) : (
          <ToolRow key={tool.id} tool={tool} />
        ),
      )}
    </ResponsiveRows>
  );
}
