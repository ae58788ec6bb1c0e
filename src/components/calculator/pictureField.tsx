import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ChipGroup } from '../ui/ChipGroup';
import type { Option } from '../ui/option';
import { OptionCards } from '../ui/OptionCards';
import { Typography } from '../ui/Typography';
import type { Field, FieldTexts } from './field';
import { createChoiceField } from './fields';
import { FieldTextsContext } from './FieldTextsContext';

interface PictureFieldOptions<Value, TextValue> {
  /** Names the answer in a saved result. */
  label: string;
  question: string;
  options: readonly Option<Value>[];
  /** An answer without a picture, shown beside the question. */
  textOption?: Option<TextValue>;
  columnCount?: number;
  renderPicture: (option: Option<Value>, texts: FieldTexts) => ReactNode;
}

/** A question whose pictures depend on the earlier answers. */
export function createPictureField<
  const Value extends string,
  const TextValue extends string = never,
>({
  label,
  question,
  options,
  textOption,
  columnCount = 2,
  renderPicture,
}: PictureFieldOptions<Value, TextValue>): Field<Value | NoInfer<TextValue>> {
  return {
    ...createChoiceField<Value | TextValue>({
      label,
      options: textOption ? [...options, textOption] : options,
    }),
    renderInput: ({ text, onChangeText }) => (
      <View style={!textOption && styles.spacedField}>
        <View style={styles.header}>
          <Typography
            variant="bodyStrong"
            color="heading"
            role="heading"
            style={styles.question}
          >
            {question}
          </Typography>
          {textOption && (
            <ChipGroup<string>
              label={label}
              options={[textOption]}
              value={text}
              onChange={onChangeText}
            />
          )}
        </View>
        <FieldTextsContext.Consumer>
          {texts => (
            <OptionCards<string>
              label={label}
              columnCount={columnCount}
              options={options.map(option => ({
                ...option,
                picture: renderPicture(option, texts),
              }))}
              value={text}
              onChange={onChangeText}
            />
          )}
        </FieldTextsContext.Consumer>
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  spacedField: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  question: { flexShrink: 1 },
});
