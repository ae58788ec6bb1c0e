const MINUS_SIGN = '\u2212';

/** Absorbs binary representation error, so that 1.005 rounds to 1.01. */
const ROUNDING_TOLERANCE = 1e-9;

/** Rounds half away from zero and writes a true minus sign. Never returns "−0.00". */
export function formatDecimal(value: number, fractionDigits: number): string {
  if (!Number.isFinite(value)) {
    throw new RangeError(`value must be finite, received ${value}`);
  }
  const magnitude = (Math.abs(value) + ROUNDING_TOLERANCE).toFixed(
    fractionDigits,
  );
  return value < 0 && Number(magnitude) !== 0
    ? MINUS_SIGN + magnitude
    : magnitude;
}

/** As `formatDecimal`, with a plus sign on a positive value. Zero has no sign. */
export function formatSigned(value: number, fractionDigits: number): string {
  const text = formatDecimal(value, fractionDigits);
  return Number(text) > 0 ? `+${text}` : text;
}

/** As `formatDecimal`, without trailing zeros. */
export function formatCompact(value: number, maxFractionDigits = 4): string {
  return formatDecimal(value, maxFractionDigits).replace(
    /\.0*$|(\.\d*?)0+$/,
    '$1',
  );
}

/** Joins a number and its unit. Degree and percent signs take no space. */
export function appendUnit(text: string, unit: string | undefined): string {
  if (!unit) {
    return text;
  }
  return unit === '°' || unit === '%' ? text + unit : `${text} ${unit}`;
}

/** "1 tool", "2 tools". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
