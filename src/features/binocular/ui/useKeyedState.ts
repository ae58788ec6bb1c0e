import { useState } from 'react';

/** Like `useState`, but a value that was set under another `key` reads as `initialValue`. */
export function useKeyedState<Value>(
  key: string,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const [entry, setEntry] = useState({ key, value: initialValue });
  return [
    entry.key === key ? entry.value : initialValue,
    value => setEntry({ key, value }),
  ];
}
