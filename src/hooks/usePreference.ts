import { useCallback, useMemo } from 'react';

import { parseJson } from '../core/parseJson';
import { DISTANCE_UNIT, type Preference } from '../store/preferenceDefinitions';
import { savePreference } from '../store/preferencesSlice';
import { useStoreDispatch, useStoreSelector } from '../store/store';
import type { DistanceUnit } from '../types/distance';

/** Like `useState`, but kept across launches. Preferences load at start-up, so the first render has the value. */
export function usePreference<Value>({
  key,
  schema,
  defaultValue,
}: Preference<Value>): [Value, (value: Value) => void] {
  const dispatch = useStoreDispatch();
  const json = useStoreSelector(state => state.preferences[key]);
  const storedValue = useMemo(
    () => (json === undefined ? null : parseJson(json, schema)),
    [json, schema],
  );
  const setValue = useCallback(
    (value: Value) => {
      dispatch(savePreference({ key, json: JSON.stringify(value) }));
    },
    [dispatch, key],
  );
  return [storedValue ?? defaultValue, setValue];
}

export function useDistanceUnit(): DistanceUnit {
  return usePreference(DISTANCE_UNIT)[0];
}
