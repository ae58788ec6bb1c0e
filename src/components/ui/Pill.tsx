import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BAR_FONT_SCALE_LIMIT,
  colors,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';
import type { IconSource } from '../../types/icon';
import { Icon } from './Icon';
import { ToneContext, useToneColors } from './ToneContext';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface PillProps {
  label: string;
  kind?: 'neutral' | 'success' | 'warning' | 'error';
  icon?: IconSource;
  onPress?: () => void;
}

export function Pill({
  label,
  kind = 'neutral',
  icon,
  onPress,
}: PillProps): ReactElement {
  const tone = useToneColors();
  const isOnLightSurface = useContext(ToneContext) === 'light';
  const isNeutral = kind === 'neutral';
  const { color, backgroundColor } =
    isOnLightSurface && !isNeutral
      ? { color: colors[kind], backgroundColor: colors[`${kind}Surface`] }
      : {
          color: isNeutral ? tone.heading : tone.accent,
          backgroundColor: tone.well,
        };
  const pill = (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon source={icon} size={14} color={color} />}
      <Typography
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={[styles.label, { color }]}
      >
        {label}
      </Typography>
    </View>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      aria-label={label}
      style={styles.touchTarget}
    >
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
