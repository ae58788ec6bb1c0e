import { formatCompact } from './formatNumber';
import { validateNumber, type NumberRule } from './numberInput';

/** A length on the patient that gives a photo its scale. */
export interface ReferenceLength {
  lengthMm: number;
  /** True for a population average, which was not measured on this patient. */
  isAverage: boolean;
}

/** The state of a field that takes a `ReferenceLength`. */
export interface ReferenceEntry {
  text: string;
  isAverage: boolean;
}

export const EMPTY_REFERENCE_ENTRY: ReferenceEntry = {
  text: '',
  isAverage: false,
};

export function parseReferenceEntry(
  { text, isAverage }: ReferenceEntry,
  rule: NumberRule,
): ReferenceLength | null {
  const state = validateNumber(text, rule);
  return state.status === 'valid' ? { lengthMm: state.value, isAverage } : null;
}

/** "58 mm" or "63 mm, adult average". */
export function formatReferenceLength({
  lengthMm,
  isAverage,
}: ReferenceLength): string {
  return `${formatCompact(lengthMm)} mm${isAverage ? ', adult average' : ''}`;
}
