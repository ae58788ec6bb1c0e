import { parseAcuity, type SnellenAcuity } from '../../core/acuityNotation';
import { formatCompact } from '../../core/formatNumber';
import type { InputState } from '../../core/numberInput';
import { TextField } from '../ui/TextField';
import type { Field, FieldOptions } from './field';

/** From 6/2 to 1/120. */
const LOG_MAR_RANGE = { min: -0.48, max: 2.08 };

function validateSnellen(
  text: string,
  label: string,
): InputState<SnellenAcuity> {
  if (text.trim() === '') {
    return { status: 'empty' };
  }
  const acuity = parseAcuity(text);
  if (!acuity) {
    return {
      status: 'invalid',
      message: `${label} must be a fraction such as 6/12 or 20/40`,
    };
  }
  if (acuity.logMar < LOG_MAR_RANGE.min || acuity.logMar > LOG_MAR_RANGE.max) {
    return {
      status: 'invalid',
      message: `${label} must be between 6/2 and 1/120`,
    };
  }
  return {
    status: 'valid',
    value: acuity,
    displayText: `${formatCompact(acuity.numerator)}/${formatCompact(acuity.denominator)}`,
  };
}

/** A Snellen fraction. A bare number is refused, because 0.5 could be decimal or logMAR. */
export function createSnellenField(
  options: FieldOptions,
): Field<SnellenAcuity> {
  const { label } = options;
  return {
    ...options,
    parse: text => validateSnellen(text, label),
    renderInput({ text, onChangeText, isFocused, keyboardProps }) {
      const state = validateSnellen(text, label);
      const isBeingTyped = isFocused && /^\d*\/?\d?$/.test(text);
      return (
        <TextField
          label={label}
          hint="Such as 6/12 or 20/40"
          error={
            state.status === 'invalid' && !isBeingTyped
              ? state.message
              : undefined
          }
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          value={text}
          onChangeText={onChangeText}
          {...keyboardProps}
        />
      );
    },
  };
}
