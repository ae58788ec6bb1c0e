import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../../core/math';
import { requireDefined } from '../../../core/requireDefined';
import { spacing } from '../../../theme';
import type { Polyline } from '../core/drawing/geometry';
import { DEFAULT_SEVERITY } from '../core/picture';
import type { Topic } from '../core/topicCatalog';
import { TOPIC_CONTENTS } from '../core/topicContents';
import { PictureStage } from './PictureStage';
import { TopicPanel } from './TopicPanel';
import { ViewerToolbar } from './ViewerToolbar';

const MIN_PANEL_WIDTH = 300;
const MIN_PANEL_HEIGHT = 176;
const NO_STROKES: readonly Polyline[] = [];

interface TopicPageProps {
  topic: Topic;
  size: Size;
  showsLabels: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
  onToggleLabels: () => void;
  onStep: (step: number) => void;
}

function calculateStageSizeDp({ width, height }: Size): number {
  return Math.floor(
    width > height
      ? Math.min(height, width - MIN_PANEL_WIDTH)
      : Math.min(
          width - 2 * spacing.sm,
          height - Math.max(MIN_PANEL_HEIGHT, 0.3 * height),
        ),
  );
}

export function TopicPage({
  topic,
  size,
  showsLabels,
  onToggleLabels,
  ...navigationProps
}: TopicPageProps): ReactElement {
  const content = TOPIC_CONTENTS[topic.id];
  const [viewIndex, setViewIndex] = useState(0);
  const [severity, setSeverity] = useState(DEFAULT_SEVERITY);
  const [isDrawing, setIsDrawing] = useState(false);
  const [strokesByView, setStrokesByView] = useState<
    Record<number, readonly Polyline[]>
  >({});

  const view = requireDefined(content.views[viewIndex], 'topic view');
  // The slider's thumb keeps up with the finger while the scene redraws.
  const drawnSeverity = useDeferredValue(severity);
  const picture = useMemo(
    () => view.draw(drawnSeverity),
    [view, drawnSeverity],
  );
  const strokes = strokesByView[viewIndex] ?? NO_STROKES;
  const stageSizeDp = calculateStageSizeDp(size);

  function updateStrokes(
    update: (current: readonly Polyline[]) => readonly Polyline[],
  ): void {
    setStrokesByView(current => ({
      ...current,
      [viewIndex]: update(current[viewIndex] ?? NO_STROKES),
    }));
  }

  return (
    <View style={[styles.fill, size.width > size.height && styles.twoPanes]}>
      <PictureStage
        key={stageSizeDp}
        picture={picture}
        pictureKey={view.name}
        description={[
          `${topic.title}, ${view.name}`,
          ...picture.labels.map(({ text }) => text),
        ].join('. ')}
        sizeDp={stageSizeDp}
        showsLabels={showsLabels}
        isDrawing={isDrawing}
        strokes={strokes}
        // The repeated point makes a tap visible as a dot.
        onStrokeStart={point =>
          updateStrokes(current => [...current, [point, point]])
        }
        onStrokeMove={point =>
          updateStrokes(current =>
            current.map((stroke, index) =>
              index === current.length - 1 ? [...stroke, point] : stroke,
            ),
          )
        }
        onSwipe={navigationProps.onStep}
      />
      <View style={styles.fill}>
        <TopicPanel
          content={content}
          viewIndex={viewIndex}
          severity={severity}
          onViewChange={setViewIndex}
          onSeverityChange={setSeverity}
        />
        <ViewerToolbar
          {...navigationProps}
          actions={[
            {
              label: 'Labels',
              icon: showsLabels ? 'pricetag' : 'pricetag-outline',
              isActive: showsLabels,
              onPress: onToggleLabels,
            },
            {
              label: 'Draw',
              icon: isDrawing ? 'brush' : 'brush-outline',
              isActive: isDrawing,
              onPress: () => setIsDrawing(!isDrawing),
            },
            {
              label: 'Clear',
              icon: 'trash-outline',
              isDisabled: strokes.length === 0,
              onPress: () => updateStrokes(() => NO_STROKES),
            },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  twoPanes: { flexDirection: 'row', paddingLeft: spacing.sm },
});
