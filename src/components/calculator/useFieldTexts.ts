import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { z } from 'zod';

import { parseJson } from '../../core/parseJson';
import { savePreference } from '../../store/preferencesSlice';
import { useStoreDispatch, type StoreState } from '../../store/store';
import type { ToolParams } from '../../types/tool';
import type { Field, Fields, FieldTexts } from './field';

const textSchema = z.string();

function getInitialText(
  field: Field<unknown>,
  preferences: StoreState['preferences'],
): string {
  const json =
    field.preferenceKey === undefined
      ? undefined
      : preferences[field.preferenceKey];
  const storedText = json === undefined ? null : parseJson(json, textSchema);
  return storedText !== null && field.parse(storedText).status === 'valid'
    ? storedText
    : (field.initialText ?? '');
}

interface FieldTextsState {
  texts: FieldTexts;
  updateTexts: (changes: FieldTexts) => void;
  /** Empties the patient's values and keeps the remembered settings. */
  clearTexts: () => void;
}

export function useFieldTexts(
  fields: Fields,
  params: ToolParams,
): FieldTextsState {
  const store = useStore<StoreState>();
  const dispatch = useStoreDispatch();

  function createInitialTexts(): FieldTexts {
    const { preferences } = store.getState();
    return Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [
        name,
        getInitialText(field, preferences),
      ]),
    );
  }

  const [texts, setTexts] = useState<FieldTexts>(() => ({
    ...createInitialTexts(),
    ...params,
  }));

  const updateTexts = useCallback(
    (changes: FieldTexts) => {
      setTexts(currentTexts => ({ ...currentTexts, ...changes }));
      for (const [name, text] of Object.entries(changes)) {
        const field = fields[name];
        if (field?.preferenceKey && field.parse(text).status === 'valid') {
          dispatch(
            savePreference({
              key: field.preferenceKey,
              json: JSON.stringify(text),
            }),
          );
        }
      }
    },
    [dispatch, fields],
  );

  return {
    texts,
    updateTexts,
    clearTexts: () => setTexts(createInitialTexts()),
  };
}
