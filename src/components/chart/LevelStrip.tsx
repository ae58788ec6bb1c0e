import {
  memo,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, MIN_TOUCH_SIZE, radii } from '../../theme';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

const ITEM_WIDTH = 48;

interface StripItem {
  level: number;
  label: string;
  isOnScreen: boolean;
  /** Why the level cannot be drawn. It stays selectable, so that the chart can say so. */
  unavailableReason?: string;
}

interface LevelStripProps {
  items: readonly StripItem[];
  levelName: string;
  selectedLevel: number;
  onSelect: (level: number) => void;
  /** Fills a thin band under the labels. */
  scale?: ReactNode;
}

interface LevelButtonProps extends StripItem {
  levelName: string;
  isSelected: boolean;
  onSelect: (level: number) => void;
}

/** Memoised, so that a change of line renders two buttons and not the whole strip. */
const LevelButton = memo(function LevelButtonContent({
  level,
  label,
  isOnScreen,
  unavailableReason,
  levelName,
  isSelected,
  onSelect,
}: LevelButtonProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={`${levelName} ${label}`}
      accessibilityHint={unavailableReason}
      aria-checked={isSelected}
      onPress={() => onSelect(level)}
      style={styles.item}
    >
      <View
        style={[
          styles.pill,
          isOnScreen && styles.onScreenPill,
          isSelected && styles.selectedPill,
        ]}
      >
        <Typography
          variant={isSelected ? 'label' : 'caption'}
          color={isSelected ? 'onAccent' : 'secondary'}
          maxFontSizeMultiplier={1.15}
          style={unavailableReason !== undefined && styles.unavailableLabel}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
});

export function LevelStrip({
  items,
  levelName,
  selectedLevel,
  onSelect,
  scale,
}: LevelStripProps): ReactElement {
  const selectLevel = useLatestCallback(onSelect);
  const scrollRef = useRef<ScrollView>(null);
  const [size, handleLayout] = useLayoutSize();
  const selectedIndex = items.findIndex(item => item.level === selectedLevel);

  useEffect(() => {
    if (size) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, (selectedIndex + 0.5) * ITEM_WIDTH - size.width / 2),
        animated: false,
      });
    }
  }, [selectedIndex, size]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      contentContainerStyle={styles.strip}
    >
      <View style={styles.items}>
        {scale && <View style={styles.scale}>{scale}</View>}
        {items.map(item => (
          <LevelButton
            key={item.level}
            {...item}
            levelName={levelName}
            isSelected={item.level === selectedLevel}
            onSelect={selectLevel}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, justifyContent: 'center' },
  items: { flexDirection: 'row' },
  scale: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 6 },
  item: {
    width: ITEM_WIDTH,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 3,
  },
  pill: {
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  onScreenPill: { backgroundColor: colors.well },
  selectedPill: { backgroundColor: colors.accent },
  unavailableLabel: { textDecorationLine: 'line-through', opacity: 0.6 },
});
