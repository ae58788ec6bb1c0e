import type { GlassesProfile } from '../../../types/records';
import type { LabeledValue } from '../../../types/result';
import { EYE_LABELS } from '../../../core/eye';

export const MAX_GLASSES_NAME_LENGTH = 40;

/** Returns the message for a name that cannot be saved, or undefined. */
export function validateGlassesName(
  name: string,
  otherNames: readonly string[],
): string | undefined {
  const trimmedName = name.trim();
  if (trimmedName === '') {
    return 'Enter a name for these glasses';
  }
  if (Array.from(trimmedName).length > MAX_GLASSES_NAME_LENGTH) {
    return `Name must be ${MAX_GLASSES_NAME_LENGTH} characters or fewer`;
  }
  return otherNames.some(
    otherName => otherName.toLowerCase() === trimmedName.toLowerCase(),
  )
    ? 'Another pair already has this name'
    : undefined;
}

/** "Clinic glasses", or the first free one of "Clinic glasses 2", "Clinic glasses 3", … */
export function suggestGlassesName(otherNames: readonly string[]): string {
  let name = 'Clinic glasses';
  for (let suffix = 2; validateGlassesName(name, otherNames); suffix++) {
    name = `Clinic glasses ${suffix}`;
  }
  return name;
}

export function listGlassesConditions({
  name,
  redLensEye,
}: GlassesProfile): LabeledValue[] {
  return [
    { label: 'Glasses', value: name },
    { label: 'Red lens', value: EYE_LABELS[redLensEye] },
  ];
}
