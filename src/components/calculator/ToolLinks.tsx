import type { ReactElement } from 'react';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { findTool, useTools } from '../../hooks/useTools';
import { ListRow } from '../ui/ListRow';
import { memoizeByValue } from '../ui/memoizeByValue';
import { RowGroup } from '../ui/RowGroup';
import type { ToolLink } from './calculatorDefinition';

export const ToolLinks = memoizeByValue(function ToolLinksContent({
  links,
}: {
  links: readonly ToolLink[];
}): ReactElement {
  const navigation = useRootNavigation();
  const tools = useTools();
  return (
    <RowGroup>
      {links.map(({ toolId, description, params }) => {
        const tool = findTool(tools, toolId);
        return (
          tool && (
            <ListRow
              key={description + toolId}
              icon={tool.icon}
              title={tool.title}
              subtitle={description}
              onPress={() => navigation.push('Tool', { toolId, params })}
            />
          )
        );
      })}
    </RowGroup>
  );
});
