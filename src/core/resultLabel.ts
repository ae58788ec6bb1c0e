export const MAX_LABEL_LENGTH = 60;

/** Returns the message for a label that is too long, or undefined. Counts code points. */
export function validateLabel(label: string): string | undefined {
  const length = Array.from(label.trim()).length;
  return length > MAX_LABEL_LENGTH
    ? `Label must be ${MAX_LABEL_LENGTH} characters or fewer; it has ${length}`
    : undefined;
}
