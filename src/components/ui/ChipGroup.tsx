import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import type { ChoiceProps } from './option';
import { useToneColors } from './ToneContext';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** One sideways-scrolling line instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactElement {
  const tone = useToneColors();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, !isScrollable && styles.wrappingRow]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.chip,
                { backgroundColor: isSelected ? tone.accent : tone.well },
              ]}
            >
              <Typography
                variant="label"
                align="center"
                color={isSelected ? 'onAccent' : 'heading'}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: 6 },
  wrappingRow: { flexWrap: 'wrap' },
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
  },
});
