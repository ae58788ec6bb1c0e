import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Typography } from '../../../components/ui/Typography';
import { SUBSPECIALTY_LABELS } from '../../../core/catalog';
import { calculateSum, clamp, splitIntoChunks } from '../../../core/math';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { spacing, textStyles } from '../../../theme';
import type { Topic } from '../core/topicCatalog';
import type { TopicGroup } from '../core/topicOrder';
import { calculateCardHeight, TopicCard } from './TopicCard';

const CARD_GAP = 12;
const MIN_CARD_WIDTH = 170;
/** In viewport heights: the viewport and a quarter of it on each side. */
const RENDER_WINDOW_SIZE = 1.5;

type GalleryRow = { key: string; height: number } & (
  { title: string } | { topics: readonly Topic[] }
);

interface TopicGalleryProps {
  groups: readonly TopicGroup[];
  width: number;
  onOpen: (topic: Topic) => void;
}

export function TopicGallery({
  groups,
  width,
  onOpen,
}: TopicGalleryProps): ReactElement {
  const { fontScale, hasLargeText } = useWindowLayout();
  const contentWidth = width - 2 * spacing.md;
  const columnCount = clamp(
    Math.floor(contentWidth / (MIN_CARD_WIDTH * fontScale)),
    hasLargeText ? 1 : 2,
    4,
  );
  const cardWidth = Math.floor(
    (contentWidth - (columnCount - 1) * CARD_GAP) / columnCount,
  );
  const cardHeight = calculateCardHeight(cardWidth, fontScale);
  const headingHeight =
    Math.ceil(textStyles.heading.lineHeight * fontScale) + spacing.lg;

  const rows = groups.flatMap(({ subspecialty, topics }): GalleryRow[] => [
    {
      key: subspecialty,
      height: headingHeight,
      title: SUBSPECIALTY_LABELS[subspecialty],
    },
    ...splitIntoChunks(topics, columnCount).map((rowTopics, index) => ({
      key: `${subspecialty}-${index}`,
      height: cardHeight + CARD_GAP,
      topics: rowTopics,
    })),
  ]);

  return (
    <FlatList
      testID="topic-list"
      data={rows}
      // FlatList never unmounts its initial rows, so that is only the first heading.
      initialNumToRender={1}
      maxToRenderPerBatch={2}
      windowSize={RENDER_WINDOW_SIZE}
      getItemLayout={(_, index) => ({
        index,
        length: rows[index]?.height ?? 0,
        offset: calculateSum(rows.slice(0, index).map(row => row.height)),
      })}
      renderItem={({ item: row }) => (
        <View style={[styles.row, { height: row.height }]}>
          {'title' in row ? (
            <Typography
              variant="heading"
              color="heading"
              role="heading"
              style={styles.heading}
            >
              {row.title}
            </Typography>
          ) : (
            row.topics.map(topic => (
              <TopicCard
                key={topic.id}
                topic={topic}
                width={cardWidth}
                height={cardHeight}
                onOpen={onOpen}
              />
            ))
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CARD_GAP, paddingHorizontal: spacing.md },
  heading: { alignSelf: 'center' },
});
