/** Returns `value`, or throws when an invariant that guarantees its presence is broken. */
export function requireDefined<Value>(
  value: Value | null | undefined,
  name: string,
): Value {
  if (value === undefined || value === null) {
    throw new TypeError(`${name} must be defined, received ${value}`);
  }
  return value;
}
