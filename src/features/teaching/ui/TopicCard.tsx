import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { colors, radii, spacing, textStyles } from '../../../theme';
import { PICTURE_HEIGHT, PICTURE_WIDTH } from '../core/picture';
import { getThumbnailShapes } from '../core/thumbnails';
import type { Topic } from '../core/topicCatalog';
import { ShapeRenderer } from './ShapeRenderer';

const TITLE_LINE_COUNT = 2;

function calculateThumbnailHeight(width: number): number {
  return Math.floor((width * PICTURE_HEIGHT) / PICTURE_WIDTH);
}

export function calculateCardHeight(width: number, fontScale: number): number {
  return (
    calculateThumbnailHeight(width) +
    Math.ceil(TITLE_LINE_COUNT * textStyles.label.lineHeight * fontScale) +
    2 * spacing.sm
  );
}

interface TopicCardProps {
  topic: Topic;
  width: number;
  height: number;
  onOpen: (topic: Topic) => void;
}

export function TopicCard({
  topic,
  width,
  height,
  onOpen,
}: TopicCardProps): ReactElement {
  return (
    <Touchable
      aria-label={topic.title}
      onPress={() => onOpen(topic)}
      style={[styles.card, { width, height }]}
    >
      <View testID="topic-thumbnail" style={styles.thumbnail}>
        <Svg
          width={width}
          height={calculateThumbnailHeight(width)}
          viewBox={`0 0 ${PICTURE_WIDTH} ${PICTURE_HEIGHT}`}
          preserveAspectRatio="xMidYMid slice"
        >
          <ShapeRenderer shapes={getThumbnailShapes(topic.id)} />
        </Svg>
      </View>
      <View style={styles.titleArea}>
        <Typography variant="label" numberOfLines={TITLE_LINE_COUNT}>
          {topic.title}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  thumbnail: { pointerEvents: 'none' },
  titleArea: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    backgroundColor: colors.surface,
  },
});
