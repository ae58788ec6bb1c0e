import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { FieldInputProps } from './field';

export interface FieldFocus {
  focusedName: string | null;
  hasNextField: boolean;
  /** Closes the keyboard after the last typed field. */
  focusNextField: () => void;
  getKeyboardProps: (fieldName: string) => FieldInputProps['keyboardProps'];
}

/** Moves between typed fields, which the iOS decimal pad has no key for. */
export function useFieldFocus(
  visibleFieldNames: readonly string[],
): FieldFocus {
  const inputsRef = useRef(new Map<string, TextInput | null>());
  const [focusedName, setFocusedName] = useState<string | null>(null);

  function findInputAfter(
    fieldName: string | null,
  ): TextInput | null | undefined {
    const laterNames = visibleFieldNames.slice(
      visibleFieldNames.indexOf(fieldName ?? '') + 1,
    );
    return laterNames.map(name => inputsRef.current.get(name)).find(Boolean);
  }

  function focusInputAfter(fieldName: string | null): void {
    const input = findInputAfter(fieldName);
    if (input) {
      input.focus();
    } else {
      Keyboard.dismiss();
    }
  }

  return {
    focusedName,
    hasNextField: Boolean(findInputAfter(focusedName)),
    focusNextField: () => focusInputAfter(focusedName),
    getKeyboardProps: fieldName => ({
      ref(input) {
        inputsRef.current.set(fieldName, input);
      },
      onFocus: () => setFocusedName(fieldName),
      onBlur: () => setFocusedName(name => (name === fieldName ? null : name)),
      onSubmitEditing: () => focusInputAfter(fieldName),
      submitBehavior: 'submit',
    }),
  };
}
