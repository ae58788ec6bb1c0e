import { useMemo, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { FieldInputProps, Fields } from './field';

export type GetKeyboardProps = (
  fieldName: string,
) => FieldInputProps['keyboardProps'];

export interface FieldFocus {
  focusedName: string | null;
  hasNextField: boolean;
  /** Focuses the first typed field when none has the focus. */
  focusNextField: () => void;
  /** The same function on every render. */
  getKeyboardProps: GetKeyboardProps;
}

/** Moves between typed fields, which the iOS decimal pad has no key for. */
export function useFieldFocus(fields: Fields): FieldFocus {
  const [focusedName, setFocusedName] = useState<string | null>(null);

  const { findInputAfter, getKeyboardProps } = useMemo(() => {
    const fieldNames = Object.keys(fields);
    // Holds only the typed fields that are on screen.
    const inputs = new Map<string, TextInput | undefined>();

    function findInput(previousName: string | null): TextInput | undefined {
      const laterNames = fieldNames.slice(
        fieldNames.indexOf(previousName ?? '') + 1,
      );
      return laterNames.map(name => inputs.get(name)).find(Boolean);
    }

    const createProps: GetKeyboardProps = fieldName => ({
      ref(input) {
        inputs.set(fieldName, input ?? undefined);
      },
      onFocus: () => setFocusedName(fieldName),
      onBlur: () => setFocusedName(name => (name === fieldName ? null : name)),
      onSubmitEditing() {
        const input = findInput(fieldName);
        return input ? input.focus() : Keyboard.dismiss();
      },
      submitBehavior: 'submit',
    });

    return { findInputAfter: findInput, getKeyboardProps: createProps };
  }, [fields]);

  return {
    focusedName,
    hasNextField: findInputAfter(focusedName) !== undefined,
    focusNextField: () => findInputAfter(focusedName)?.focus(),
    getKeyboardProps,
  };
}
