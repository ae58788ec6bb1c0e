export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value, Item = Option<Value>> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Item[];
  /** Null while nothing is chosen. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function listOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));
}
