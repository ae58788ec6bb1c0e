import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Typography } from '../../../components/ui/Typography';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { BAR_FONT_SCALE_LIMIT, colors, spacing } from '../../../theme';
import type { Topic } from '../core/topicCatalog';
import { TopicPage } from './TopicPage';

interface TopicViewerProps {
  topic: Topic;
  /** In the order of swiping. */
  topics: readonly Topic[];
  onTopicChange: (topic: Topic) => void;
  onClose: () => void;
}

export function TopicViewer({
  topic,
  topics,
  onTopicChange,
  onClose,
}: TopicViewerProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const [showsLabels, setShowsLabels] = useState(true);
  const topicIndex = topics.indexOf(topic);

  function stepTopic(step: number): void {
    const nextTopic = topics[topicIndex + step];
    if (nextTopic) {
      onTopicChange(nextTopic);
    }
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.viewer]}>
      <ScreenHeader
        title={topic.title}
        onBack={onClose}
        action={
          <Typography
            variant="caption"
            color="secondary"
            align="right"
            aria-label={`Topic ${topicIndex + 1} of ${topics.length}`}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            style={styles.counter}
          >
            {topicIndex + 1}/{topics.length}
          </Typography>
        }
      />
      <View
        testID="teaching-viewer"
        onLayout={handleLayout}
        style={styles.body}
      >
        {size && (
          <TopicPage
            key={topic.id}
            topic={topic}
            size={size}
            showsLabels={showsLabels}
            hasPrevious={topicIndex > 0}
            hasNext={topicIndex < topics.length - 1}
            onToggleLabels={() => setShowsLabels(!showsLabels)}
            onStep={stepTopic}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.page },
  body: { flex: 1, marginTop: spacing.xs },
  counter: { flexGrow: 1 },
});
