import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Column } from '../../components/ui/Column';
import { MessageView } from '../../components/ui/MessageView';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTools } from '../../hooks/useTools';
import { maxWidths, spacing } from '../../theme';
import { TabTitle } from '../TabTitle';
import { SavedResultRow } from './SavedResultRow';
import { useSavedResults } from './useSavedResults';

const ALL_TOOLS = 'all';

export function SavedScreen(): ReactElement {
  const navigation = useRootNavigation();
  const tools = useTools();
  const [searchText, setSearchText] = useState('');
  const [toolFilter, setToolFilter] = useState(ALL_TOOLS);
  const results = useSavedResults(
    searchText.trim(),
    toolFilter === ALL_TOOLS ? undefined : toolFilter,
  );
  const hasResults = results.toolIds.length > 0;
  const toolOptions = tools
    .filter(tool => results.toolIds.includes(tool.id))
    .map(tool => ({ value: tool.id, label: tool.title }));

  function renderEmptyList(): ReactElement {
    if (results.status === 'loading') {
      return <SkeletonRows />;
    }
    if (results.status === 'failed') {
      return (
        <MessageView
          icon="alert-circle-outline"
          title="Could not load your results"
          message="They are still on this device."
          action={{ label: 'Retry', onPress: results.reload }}
        />
      );
    }
    if (hasResults) {
      return (
        <MessageView
          icon="search-outline"
          title="No matching results"
          message="Search looks at labels and tool names."
        />
      );
    }
    return (
      <MessageView
        icon="bookmark-outline"
        title="No saved results yet"
        message="Calculations and captures that you save appear here. They stay on this device."
        action={{
          label: 'Browse tools',
          onPress: () => navigation.navigate('Tabs', { screen: 'Tools' }),
        }}
      />
    );
  }

  return (
    <Screen isTab avoidsKeyboard>
      <FlatList
        testID="saved-list"
        data={results.items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => <SavedResultRow item={item} />}
        onEndReached={results.loadNextPage}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column style={styles.header}>
            <TabTitle title="Saved" />
            {(hasResults || searchText !== '') && (
              <SearchField
                label="Search saved results"
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
            {toolOptions.length > 1 && (
              <ChipGroup
                label="Filter by tool"
                options={[{ value: ALL_TOOLS, label: 'All' }, ...toolOptions]}
                value={results.activeToolId ?? ALL_TOOLS}
                onChange={setToolFilter}
                isScrollable
              />
            )}
          </Column>
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          results.hasNextPageFailed ? (
            <Button
              variant="secondary"
              label="Could not load more. Retry"
              onPress={results.loadNextPage}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    width: '100%',
    maxWidth: maxWidths.text,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  header: { gap: 12, padding: 0, paddingBottom: spacing.xs },
});
