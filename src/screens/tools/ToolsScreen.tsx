import { useState, type ReactElement } from 'react';

import { ScrollColumn } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { formatCount } from '../../core/formatNumber';
import { useTools } from '../../hooks/useTools';
import { TabTitle } from '../TabTitle';
import { CategoryGrid } from './CategoryGrid';
import { SearchResults } from './SearchResults';

export function ToolsScreen(): ReactElement {
  const toolCount = useTools().length;
  const [query, setQuery] = useState('');
  return (
    <Screen isTab avoidsKeyboard>
      <ScrollColumn width="grid">
        <TabTitle title="Tools" />
        <SearchField
          label={`Search ${formatCount(toolCount, 'tool')}`}
          value={query}
          onChangeText={setQuery}
        />
        {query.trim() === '' ? (
          <CategoryGrid hasDescriptions />
        ) : (
          <SearchResults query={query} />
        )}
      </ScrollColumn>
    </Screen>
  );
}
