import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { Typography } from '../ui/Typography';
import type { Field, FieldTexts } from './field';
import type { FieldFocus } from './useFieldFocus';

const GUTTER = 5;

interface FieldGridProps {
  fields: readonly [name: string, field: Field<unknown>][];
  texts: FieldTexts;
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
            {field.renderInput({
              text: texts[name] ?? '',
              onChangeText: text => onChangeTexts({ [name]: text }),
              texts,
              isFocused: focus.focusedName === name,
              keyboardProps: focus.getKeyboardProps(name),
            })}
          </View>
        </Fragment>
      ))}
    </View>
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
