import { useState, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import PickerSelect from 'react-native-picker-select';

import { colors, fonts, radii } from '../../theme';
import { FormField } from './FormField';
import { Icon } from './Icon';
import type { ChoiceProps } from './option';

interface SelectFieldProps<Value> extends ChoiceProps<Value> {
  hint?: string;
  error?: string;
}

function ChevronIcon(): ReactElement {
  return <Icon source="chevron-down" size={18} />;
}

/** The platform's own picker, for longer lists. */
export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
  hint,
  error,
}: SelectFieldProps<Value>): ReactElement {
  // Fixed at mount: removing the placeholder would shift the open iOS wheel by one row.
  const [hasPlaceholder] = useState(value === null);

  // The picker also reports its placeholder, and values set through props.
  function handleValueChange(pickedValue: unknown): void {
    const option = options.find(candidate => candidate.value === pickedValue);
    if (option && option.value !== value) {
      onChange(option.value);
    }
  }

  return (
    <FormField label={label} hint={hint} error={error}>
      <PickerSelect
        items={[...options]}
        value={value ?? ''}
        onValueChange={handleValueChange}
        placeholder={hasPlaceholder ? { label: 'Choose…', value: '' } : {}}
        useNativeAndroidPickerStyle={false}
        fixAndroidTouchableBug
        Icon={ChevronIcon}
        touchableWrapperProps={{
          accessibilityRole: 'combobox',
          accessibilityLabel: label,
          accessibilityValue: {
            text: options.find(option => option.value === value)?.label,
          },
        }}
        pickerProps={{ accessibilityLabel: label }}
        style={pickerStyles}
      />
    </FormField>
  );
}

const inputStyle: TextStyle = {
  minHeight: 50,
  paddingLeft: 14,
  paddingRight: 40,
  borderRadius: radii.md,
  borderWidth: 1,
  borderColor: colors.inputBorder,
  backgroundColor: colors.page,
  fontFamily: fonts.semiBold,
  fontSize: 17,
  color: colors.text,
};

const pickerStyles = StyleSheet.create({
  inputIOS: inputStyle,
  inputAndroid: inputStyle,
  inputWeb: inputStyle,
  placeholder: { color: colors.secondary, fontFamily: fonts.regular },
  iconContainer: {
    top: 0,
    bottom: 0,
    right: 14,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  done: { color: colors.accent },
  chevronContainer: { display: 'none' },
});
