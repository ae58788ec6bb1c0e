import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, radii, spacing } from '../../theme';
import { FormField } from './FormField';
import { IsInSheetContext } from './Sheet';
import { Typography } from './Typography';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  unit?: string;
  /** Shown inside the field, before the text. */
  leadingControl?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  unit,
  leadingControl,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = (
    useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as typeof TextInput;
  return (
    <FormField label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        {leadingControl}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCorrect={false}
          autoComplete="off"
          disableFullscreenUI
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !inputProps.value && styles.emptyInput,
            Boolean(leadingControl) && styles.inputAfterControl,
          ]}
        />
        {unit && (
          <Typography color="secondary" style={styles.unit}>
            {unit}
          </Typography>
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  focusedBox: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    fontFamily: fonts.bold,
    fontSize: 17,
    color: colors.text,
  },
  emptyInput: { fontFamily: fonts.regular },
  inputAfterControl: { paddingLeft: spacing.sm },
  unit: { paddingRight: 12 },
});
