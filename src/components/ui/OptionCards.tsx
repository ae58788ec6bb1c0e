import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitIntoChunks } from '../../core/math';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { colors, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import type { ChoiceProps, Option } from './option';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface CardOption<Value> extends Option<Value> {
  description?: string;
  /** Shown above the label. */
  picture?: ReactNode;
}

interface OptionCardsProps<Value> extends ChoiceProps<
  Value,
  CardOption<Value>
> {
  /** One column gives radio rows; more give picture cards. */
  columnCount?: number;
}

export function OptionCards<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columnCount = 1,
}: OptionCardsProps<Value>): ReactElement {
  const { hasLargeText } = useWindowLayout();
  // Large text has no room beside a picture.
  const isList =
    columnCount === 1 &&
    !(hasLargeText && options.some(option => option.picture));
  const align = isList ? undefined : 'center';

  function renderCard(option: CardOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-label={option.label}
        accessibilityHint={option.description}
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={[
          styles.card,
          isList && styles.listCard,
          !isList && option.picture !== undefined && styles.pictureCard,
          isSelected && styles.selectedCard,
        ]}
      >
        {isList && (
          <Icon source={isSelected ? 'radio-button-on' : 'radio-button-off'} />
        )}
        {option.picture}
        <View style={isList ? styles.listText : styles.cardText}>
          <Typography
            variant="bodyStrong"
            color={isSelected ? 'text' : 'heading'}
            align={align}
          >
            {option.label}
          </Typography>
          {option.description && (
            <Typography variant="caption" color="secondary" align={align}>
              {option.description}
            </Typography>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {splitIntoChunks(options, hasLargeText ? 1 : columnCount).map(
        (rowOptions, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {rowOptions.map(renderCard)}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: 10,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
  },
  listCard: { flexDirection: 'row', gap: 12, paddingHorizontal: 12 },
  // Pictures in a row stay level when one label wraps.
  pictureCard: { justifyContent: 'flex-start' },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.well },
  listText: { flex: 1 },
  cardText: { alignSelf: 'stretch' },
});
