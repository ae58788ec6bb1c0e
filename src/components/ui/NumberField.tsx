import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  formatRange,
  toggleSign,
  validateNumber,
  type NumberRule,
} from '../../core/numberInput';
import { colors, MIN_TOUCH_SIZE } from '../../theme';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface NumberFieldProps extends Omit<TextFieldProps, 'label' | 'unit'> {
  rule: NumberRule;
  value: string;
  onChangeText: (text: string) => void;
}

/** Shows the rule's unit, range and message. The owner reads the value with `validateNumber`. */
export function NumberField({
  rule,
  value,
  onChangeText,
  hint,
  error,
  onFocus,
  onBlur,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const state = validateNumber(value, rule);
  // The "2" on the way to "23.5" is not marked as an error while it is being typed.
  const showsError =
    state.status === 'invalid' && !(isFocused && state.isIncomplete);
  return (
    <TextField
      keyboardType="decimal-pad"
      {...fieldProps}
      label={rule.label}
      unit={rule.unit}
      hint={hint ?? formatRange(rule)}
      error={showsError ? state.message : error}
      value={value}
      onChangeText={onChangeText}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      leadingControl={
        // The iOS decimal pad has no minus key.
        rule.min < 0 && (
          <Touchable
            aria-label={`Change sign of ${rule.label}`}
            onPress={() => onChangeText(toggleSign(value))}
            style={styles.signButton}
          >
            <Typography
              variant="label"
              color="accent"
              maxFontSizeMultiplier={1.3}
            >
              +/−
            </Typography>
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  signButton: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
  },
});
