import { EYE_OPTIONS } from '../../core/eye';
import { validateNumber, type NumberRule } from '../../core/numberInput';
import type { Eye } from '../../types/records';
import { Checkbox } from '../ui/Checkbox';
import { ChipGroup } from '../ui/ChipGroup';
import { FormField } from '../ui/FormField';
import { NumberField } from '../ui/NumberField';
import { OptionCards, type CardOption } from '../ui/OptionCards';
import { SegmentedControl } from '../ui/SegmentedControl';
import { makeOptional, type Field, type FieldOptions } from './field';

interface NumberFieldOptions extends FieldOptions, NumberRule {
  /** Replaces the range under the field. */
  hint?: string;
  placeholder?: string;
}

/** Half width by default. A negative `min` adds the +/− control. */
export function createNumberField({
  hint,
  placeholder,
  ...options
}: NumberFieldOptions): Field<number> {
  return {
    isHalfWidth: true,
    ...options,
    parse: text => validateNumber(text, options),
    renderInput: ({ text, onChangeText, keyboardProps }) => (
      <NumberField
        rule={options}
        hint={hint}
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        {...keyboardProps}
      />
    ),
  };
}

const CHOICE_CONTROLS = {
  segments: SegmentedControl,
  chips: ChipGroup,
  cards: OptionCards,
};

interface ChoiceFieldOptions<Value> extends FieldOptions {
  options: readonly CardOption<Value>[];
  /** `cards` shows descriptions and pictures, in `columnCount` columns. */
  appearance?: keyof typeof CHOICE_CONTROLS;
  columnCount?: number;
  hint?: string;
}

export function createChoiceField<const Value extends string>({
  options,
  appearance = 'segments',
  columnCount,
  hint,
  ...fieldOptions
}: ChoiceFieldOptions<Value>): Field<Value> {
  const { label } = fieldOptions;
  const Control = CHOICE_CONTROLS[appearance];
  return {
    ...fieldOptions,
    parse(text) {
      const option = options.find(candidate => candidate.value === text);
      return option
        ? { status: 'valid', value: option.value, displayText: option.label }
        : { status: 'empty' };
    },
    renderInput: ({ text, onChangeText }) => (
      <FormField label={label} hint={hint}>
        <Control<string>
          label={label}
          options={options}
          columnCount={columnCount}
          value={text}
          onChange={onChangeText}
        />
      </FormField>
    ),
  };
}

/** A finding that is absent unless ticked. Where "not asked" must differ from "no", use a choice. */
export function createCheckboxField({
  description,
  ...options
}: FieldOptions & { description?: string }): Field<boolean> {
  return {
    ...options,
    parse: text => ({
      status: 'valid',
      value: text === 'true',
      displayText: text === 'true' ? 'Yes' : 'No',
    }),
    renderInput: ({ text, onChangeText }) => (
      <Checkbox
        label={options.label}
        description={description}
        value={text === 'true'}
        onChange={isChecked => onChangeText(isChecked ? 'true' : '')}
      />
    ),
  };
}

export function createYesNoField(
  options: FieldOptions & { hint?: string },
): Field<'yes' | 'no'> {
  return createChoiceField({
    ...options,
    options: [
      { value: 'no', label: 'No' },
      { value: 'yes', label: 'Yes' },
    ],
  });
}

/** Never preselected. */
export const EYE_FIELD: Field<Eye> = createChoiceField({
  label: 'Eye',
  options: EYE_OPTIONS,
});

/** Age in completed years and months; `calculateAgeMonths` combines the two. */
export function createAgeFields(maxYears: number): {
  ageYears: Field<number>;
  ageExtraMonths: Field<number | undefined>;
} {
  return {
    ageYears: createNumberField({
      label: 'Age',
      unit: 'years',
      min: 0,
      max: maxYears,
      isInteger: true,
    }),
    ageExtraMonths: makeOptional(
      createNumberField({
        label: 'Months',
        unit: 'months',
        min: 0,
        max: 11,
        isInteger: true,
      }),
    ),
  };
}

export function calculateAgeMonths({
  ageYears,
  ageExtraMonths = 0,
}: {
  ageYears: number;
  ageExtraMonths?: number;
}): number {
  return 12 * ageYears + ageExtraMonths;
}

/** Remembered across every form that takes K. The value is the index as text. */
export const KERATOMETRIC_INDEX_FIELD = createChoiceField({
  label: 'Keratometric index',
  options: (['1.3375', '1.336', '1.332', '1.3315'] as const).map(index => ({
    value: index,
    label: index,
  })),
  initialText: '1.3375',
  preferenceKey: 'keratometricIndex',
});
