import type { ScreenCalibration, ScreenSignature } from '../types/records';

export const MM_PER_INCH = 25.4;

/** The ISO/IEC 7810 ID-1 card. */
export const CARD_SIZE_MM = {
  longEdge: 85.6,
  shortEdge: 53.98,
  cornerRadius: 3.18,
} as const;

/** Android defines the dp by this density; iOS points are near it. */
const NOMINAL_DP_PER_INCH = 160;

/** Outside this range of dp per inch, no phone or tablet lays out usable text. */
const PLAUSIBLE_DP_PER_INCH = { min: 90, max: 260 };

export interface ScreenInfo extends ScreenSignature {
  /** Rendered pixels per mm as the platform reports them, or null if it cannot. */
  reportedPxPerMm: number | null;
}

/** px are rendered pixels; dp are React Native layout units. */
export interface DisplayScale {
  pxPerMm: number;
  pixelRatio: number;
  isCalibrated: boolean;
}

export function convertMmToPx(lengthMm: number, scale: DisplayScale): number {
  return lengthMm * scale.pxPerMm;
}

export function convertPxToDp(lengthPx: number, scale: DisplayScale): number {
  return lengthPx / scale.pixelRatio;
}

export function convertDpToPx(lengthDp: number, scale: DisplayScale): number {
  return lengthDp * scale.pixelRatio;
}

export function convertMmToDp(lengthMm: number, scale: DisplayScale): number {
  return convertPxToDp(convertMmToPx(lengthMm, scale), scale);
}

export function convertDpToMm(lengthDp: number, scale: DisplayScale): number {
  return convertDpToPx(lengthDp, scale) / scale.pxPerMm;
}

export function getPlausiblePxPerMmRange(pixelRatio: number): {
  min: number;
  max: number;
} {
  return {
    min: (PLAUSIBLE_DP_PER_INCH.min * pixelRatio) / MM_PER_INCH,
    max: (PLAUSIBLE_DP_PER_INCH.max * pixelRatio) / MM_PER_INCH,
  };
}

/** The reported density if it is plausible, otherwise the nominal one. */
export function estimatePxPerMm({
  reportedPxPerMm,
  pixelRatio,
}: ScreenInfo): number {
  const { min, max } = getPlausiblePxPerMmRange(pixelRatio);
  return reportedPxPerMm !== null &&
    reportedPxPerMm >= min &&
    reportedPxPerMm <= max
    ? reportedPxPerMm
    : (NOMINAL_DP_PER_INCH * pixelRatio) / MM_PER_INCH;
}

export function isSameScreen(
  first: ScreenSignature,
  second: ScreenSignature,
): boolean {
  return (
    first.deviceModel === second.deviceModel &&
    first.pixelRatio === second.pixelRatio &&
    first.shortSideDp === second.shortSideDp &&
    first.longSideDp === second.longSideDp
  );
}

/** Uses a card calibration only on the display configuration on which it was made. */
export function resolveDisplayScale(
  calibration: ScreenCalibration | null,
  screen: ScreenInfo,
): DisplayScale {
  const isCalibrated =
    calibration?.method === 'card' && isSameScreen(calibration, screen);
  return {
    pxPerMm: isCalibrated ? calibration.pxPerMm : estimatePxPerMm(screen),
    pixelRatio: screen.pixelRatio,
    isCalibrated,
  };
}
