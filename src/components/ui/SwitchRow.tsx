import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../theme';
import type { ToggleProps } from './Checkbox';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
}: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Typography variant="bodyStrong">{label}</Typography>
        {description && (
          <Typography variant="caption" color="secondary">
            {description}
          </Typography>
        )}
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  track: {
    width: 50,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    backgroundColor: colors.page,
    ...shadows.small,
  },
});
