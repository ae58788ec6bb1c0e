import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({
  label,
  description,
  value,
  onChange,
}: ToggleProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.checkedBox]}>
        {value && <Icon source="checkmark" size={18} color={colors.page} />}
      </View>
      <View style={styles.text}>
        <Typography>{label}</Typography>
        {description && (
          <Typography variant="caption" color="secondary">
            {description}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.xs,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.accentSoft,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  text: { flex: 1 },
});
