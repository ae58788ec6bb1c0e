/** A value that changes too often for React state. Components select from it with `useSyncExternalStore`. */
export interface ObservableValue<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createObservableValue<Value>(
  initialValue: Value,
): ObservableValue<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
