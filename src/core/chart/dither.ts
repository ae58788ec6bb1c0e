import { decodeSrgb, encodeSrgb, formatHexColor } from '../color';

/** A luminance between two 8-bit greys, as a mixture of whole pixel rows. */
export interface DitheredGray {
  baseCode: number;
  /** The share of rows that take `baseCode + 1`, from 0 up to but excluding 1. */
  lighterRowFraction: number;
}

/** The grey that has `weberContrast` against white on an sRGB display. */
export function calculateDitheredGray(weberContrast: number): DitheredGray {
  if (!(weberContrast > 0 && weberContrast <= 1)) {
    throw new RangeError(
      `weberContrast must be above 0 and at most 1, received ${weberContrast}`,
    );
  }
  const luminance = 1 - weberContrast;
  const baseCode = Math.floor(encodeSrgb(luminance));
  const baseLuminance = decodeSrgb(baseCode);
  return {
    baseCode,
    lighterRowFraction:
      (luminance - baseLuminance) / (decodeSrgb(baseCode + 1) - baseLuminance),
  };
}

export function formatGray(code: number): string {
  return formatHexColor([code, code, code]);
}

/** Error diffusion in one dimension: any run of rows is within one row of the exact share. */
export function isLighterRow(rowIndex: number, fraction: number): boolean {
  return (
    Math.floor((rowIndex + 1) * fraction) > Math.floor(rowIndex * fraction)
  );
}

export interface DitherArea {
  topDp: number;
  bottomDp: number;
  widthDp: number;
  pixelRatio: number;
  /** How far the canvas origin lies below a pixel boundary, in px. */
  originOffsetPx: number;
}

/** One rectangle for each run of lighter rows, with its edges on pixel boundaries. */
export function createLighterRowsPath(
  fraction: number,
  { topDp, bottomDp, widthDp, pixelRatio, originOffsetPx }: DitherArea,
): string {
  const formatEdge = (rowIndex: number): string =>
    ((rowIndex - originOffsetPx) / pixelRatio).toFixed(5);
  const endIndex = Math.ceil(bottomDp * pixelRatio) + 1;
  let path = '';
  let runStartIndex: number | null = null;
  for (let index = Math.floor(topDp * pixelRatio); index <= endIndex; index++) {
    if (index < endIndex && isLighterRow(index, fraction)) {
      runStartIndex ??= index;
    } else if (runStartIndex !== null) {
      path += `M0 ${formatEdge(runStartIndex)}H${widthDp}V${formatEdge(index)}H0Z`;
      runStartIndex = null;
    }
  }
  return path;
}
