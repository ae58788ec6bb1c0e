export function convertToRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  'worklet';
  return (angleRad * 180) / Math.PI;
}

/** Wraps an axis into (0, 180], the range in which clinicians write it. */
export function normalizeAxisDeg(axisDeg: number): number {
  'worklet';
  const wrappedDeg = ((axisDeg % 180) + 180) % 180;
  return wrappedDeg === 0 ? 180 : wrappedDeg;
}

/** The shortest turn from `fromAxisDeg` to `toAxisDeg`, in (−90, 90], positive anticlockwise. */
export function calculateAxisDifferenceDeg(
  toAxisDeg: number,
  fromAxisDeg: number,
): number {
  'worklet';
  return normalizeAxisDeg(toAxisDeg - fromAxisDeg + 90) - 90;
}

/** Rounds before wrapping, so that 0.2 reads "180°" and never "0°". */
export function formatAxis(axisDeg: number): string {
  return `${normalizeAxisDeg(Math.round(axisDeg))}°`;
}

/** The size of a target that subtends `angleDeg`, centred on the line of sight. */
export function calculateSubtendedSizeMm(
  angleDeg: number,
  distanceMm: number,
): number {
  return 2 * distanceMm * Math.tan(convertToRadians(angleDeg / 2));
}

export function calculateVisualAngleDeg(
  sizeMm: number,
  distanceMm: number,
): number {
  return 2 * convertToDegrees(Math.atan(sizeMm / 2 / distanceMm));
}
