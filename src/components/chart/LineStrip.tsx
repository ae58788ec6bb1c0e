import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatDecimal } from '../../core/formatNumber';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, MIN_TOUCH_SIZE, radii } from '../../theme';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

const ITEM_WIDTH = 48;

export interface StripLine {
  logMar: number;
  /** Why the line cannot be drawn. It stays selectable, so that the chart can say so. */
  unavailableReason?: string;
}

interface LineStripProps {
  lines: readonly StripLine[];
  selectedLogMar: number;
  onSelect: (logMar: number) => void;
}

export function LineStrip({
  lines,
  selectedLogMar,
  onSelect,
}: LineStripProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [size, handleLayout] = useLayoutSize();
  const selectedIndex = lines.findIndex(line => line.logMar === selectedLogMar);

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
      {lines.map(({ logMar, unavailableReason }) => {
        const isSelected = logMar === selectedLogMar;
        const label = formatDecimal(logMar, 1);
        return (
          <Touchable
            key={logMar}
            role="radio"
            aria-label={`Line ${label}`}
            accessibilityHint={unavailableReason}
            aria-checked={isSelected}
            onPress={() => onSelect(logMar)}
            style={styles.item}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Typography
                variant={isSelected ? 'label' : 'caption'}
                color={isSelected ? 'onAccent' : 'secondary'}
                maxFontSizeMultiplier={1.15}
                style={
                  unavailableReason !== undefined && styles.unavailableLabel
                }
              >
                {label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, justifyContent: 'center' },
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
  selectedPill: { backgroundColor: colors.accent },
  unavailableLabel: { textDecorationLine: 'line-through', opacity: 0.6 },
});
