import { Fragment, memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { Typography } from '../ui/Typography';
import type { Field, FieldTexts } from './field';
import { FieldTextsContext } from './FieldTextsContext';
import type { FieldFocus, GetKeyboardProps } from './useFieldFocus';

const GUTTER = 5;

interface FieldInputCellProps {
  name: string;
  field: Field<unknown>;
  text: string;
  isFocused: boolean;
  onChangeTexts: (changes: FieldTexts) => void;
  getKeyboardProps: GetKeyboardProps;
}

/** Memoised, so that a keystroke renders its own field and no other. */
const FieldInputCell = memo(function FieldInput({
  name,
  field,
  text,
  isFocused,
  onChangeTexts,
  getKeyboardProps,
}: FieldInputCellProps): ReactNode {
  return field.renderInput({
    text,
    isFocused,
    onChangeText: newText => onChangeTexts({ [name]: newText }),
    keyboardProps: getKeyboardProps(name),
  });
});

interface FieldGridProps {
  fields: readonly [name: string, field: Field<unknown>][];
  texts: FieldTexts;
  /** A new function renders every field again. */
  onChangeTexts: (changes: FieldTexts) => void;
  focus: FieldFocus;
}

export function FieldGrid({
  fields,
  texts,
  onChangeTexts,
  focus,
}: FieldGridProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <FieldTextsContext value={texts}>
      <View style={styles.grid}>
        {fields.map(([name, field], index) => (
          <Fragment key={name}>
            {field.sectionTitle && (
              <Typography
                variant="heading"
                role="heading"
                style={[styles.cell, index > 0 && styles.laterHeading]}
              >
                {field.sectionTitle}
              </Typography>
            )}
            <View
              testID={`field-${name}`}
              style={[
                styles.cell,
                field.isHalfWidth && !hasLargeText && styles.halfCell,
              ]}
            >
              <FieldInputCell
                name={name}
                field={field}
                text={texts[name] ?? ''}
                isFocused={focus.focusedName === name}
                onChangeTexts={onChangeTexts}
                getKeyboardProps={focus.getKeyboardProps}
              />
            </View>
          </Fragment>
        ))}
      </View>
    </FieldTextsContext>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    marginHorizontal: -GUTTER,
  },
  cell: { width: '100%', paddingHorizontal: GUTTER },
  halfCell: { width: '50%' },
  laterHeading: { paddingTop: spacing.sm },
});
