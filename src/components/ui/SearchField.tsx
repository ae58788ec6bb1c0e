import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  return (
    <View style={styles.box}>
      <Icon source="search-outline" size={18} color={colors.secondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon source="close-circle" size={18} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
