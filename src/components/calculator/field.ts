import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';

import type { InputState } from '../../core/numberInput';

/** The raw text of every field, by name. A choice holds its option's value; a ticked box holds "true". */
export type FieldTexts = Readonly<Record<string, string>>;

export interface FieldInputProps {
  text: string;
  onChangeText: (text: string) => void;
  isFocused: boolean;
  /** For a typed field to spread on its input, so that "Next" can reach it. */
  keyboardProps: {
    ref: Ref<TextInput>;
    onFocus: () => void;
    onBlur: () => void;
    onSubmitEditing: () => void;
    submitBehavior: 'submit';
  };
}

export interface Field<Value> {
  label: string;
  /** A heading above this field. It also prefixes the saved labels of the fields up to the next heading. */
  sectionTitle?: string;
  /** Consecutive half-width fields share a row. */
  isHalfWidth?: boolean;
  /** Never set for a patient's measurement, which must start empty. */
  initialText?: string;
  /** Keeps the last valid text under this preference key. For instrument settings only. */
  preferenceKey?: string;
  isVisible?: (texts: FieldTexts) => boolean;
  /** `texts` is for a field whose range depends on another answer. */
  parse: (text: string, texts?: FieldTexts) => InputState<Value>;
  renderInput: (props: FieldInputProps) => ReactNode;
}

export type FieldOptions = Pick<
  Field<unknown>,
  'label' | 'sectionTitle' | 'isHalfWidth' | 'initialText' | 'preferenceKey'
>;

export type Fields = Readonly<Record<string, Field<unknown>>>;

export type FieldValues<FieldSet extends Fields> = {
  [Name in keyof FieldSet]: FieldSet[Name] extends Field<infer Value>
    ? Value
    : never;
};

/** An empty field gives `undefined` instead of blocking the result. Invalid text still blocks it. */
export function makeOptional<Value>(
  field: Field<Value>,
): Field<Value | undefined> {
  return {
    ...field,
    parse(text, texts) {
      const state = field.parse(text, texts);
      return state.status === 'empty'
        ? { status: 'valid', value: undefined, displayText: null }
        : state;
    },
  };
}

/** A hidden field gives `undefined`, whatever text it holds. */
export function showWhen<Value>(
  isVisible: (texts: FieldTexts) => boolean,
  field: Field<Value>,
): Field<Value | undefined> {
  return { ...field, isVisible };
}
