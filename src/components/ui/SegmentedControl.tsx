import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../theme';
import type { ChoiceProps } from './option';
import { useToneColors } from './ToneContext';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** Two to four short options. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { well } = useToneColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: well }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Typography
              variant="bodyStrong"
              color="secondary"
              align="center"
              style={isSelected && styles.selectedLabel}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.md,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md - 3,
  },
  selectedSegment: { backgroundColor: colors.page, ...shadows.small },
  selectedLabel: { color: colors.text },
});
