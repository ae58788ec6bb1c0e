const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const FULL_WIDTH_ZERO = 0xff10;

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

function replaceDigits(text: string, zeroCode: number): string {
  return Array.from(text, character => {
    const digit = character.charCodeAt(0) - zeroCode;
    return digit >= 0 && digit <= 9 ? String(digit) : character;
  }).join('');
}

/** Rewrites the digits, signs and separators of any keyboard as ASCII. */
export function normalizeNumericText(text: string): string {
  return [ARABIC_INDIC_ZERO, PERSIAN_ZERO, FULL_WIDTH_ZERO]
    .reduce(replaceDigits, text)
    .replace(/[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\u2212\u2013\uFF0D]/g, '-')
    .replace(/[,\u060C\u066B\uFF0E]/g, '.')
    .trim()
    .replace(/^([+-])\s+/, '$1');
}

/** Returns the number that the whole of `text` spells, or null. A comma is a decimal point. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeNumericText(text);
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return null;
  }
  // Adding 0 turns −0 into 0.
  const value = Number(normalizedText) + 0;
  return Number.isFinite(value) ? value : null;
}
