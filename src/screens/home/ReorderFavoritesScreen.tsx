import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import ReorderableList, {
  reorderItems,
  useReorderableDrag,
} from 'react-native-reorderable-list';

import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Typography } from '../../components/ui/Typography';
import { saveFavorites } from '../../store/shortcutsSlice';
import { useStoreDispatch } from '../../store/store';
import { maxWidths, spacing } from '../../theme';
import type { ToolDefinition } from '../../types/tool';
import { useFavoriteTools } from './useFavoriteTools';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

function FavoriteRow({
  tool,
  onMove,
}: {
  tool: ToolDefinition;
  onMove: (offset: number) => void;
}): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <View style={styles.row}>
      <RowGroup>
        <ListRow
          icon={tool.icon}
          title={tool.title}
          accessory={
            <Pressable
              role="button"
              aria-label={`Move ${tool.title}`}
              accessibilityActions={MOVE_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
              }
              onPressIn={startDrag}
              style={styles.handle}
            >
              <Icon source="reorder-three" size={26} />
            </Pressable>
          }
        />
      </RowGroup>
    </View>
  );
}

export function ReorderFavoritesScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const tools = useFavoriteTools();

  function moveFavorite(fromIndex: number, toIndex: number): void {
    if (toIndex >= 0 && toIndex < tools.length) {
      dispatch(
        saveFavorites(
          reorderItems(tools, fromIndex, toIndex).map(tool => tool.id),
        ),
      );
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Reorder favourites" />
      <Typography color="secondary" align="center" style={styles.hint}>
        Drag a tool by its handle.
      </Typography>
      <ReorderableList
        data={tools}
        keyExtractor={tool => tool.id}
        onReorder={({ from, to }) => moveFavorite(from, to)}
        renderItem={({ item, index }) => (
          <FavoriteRow
            tool={item}
            onMove={offset => moveFavorite(index, index + offset)}
          />
        )}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.md },
  list: {
    width: '100%',
    maxWidth: maxWidths.form,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  row: { paddingBottom: spacing.sm },
  handle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
