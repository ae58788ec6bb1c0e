/** Red, green and blue, as 8-bit codes or as linear values from 0 to 1. */
export type Rgb = readonly [number, number, number];

/** Converts an sRGB code (0 to 255) to linear light (IEC 61966-2-1). */
export function decodeSrgb(code: number): number {
  const encoded = code / 255;
  return encoded <= 0.04045
    ? encoded / 12.92
    : ((encoded + 0.055) / 1.055) ** 2.4;
}

/** Converts linear light to an unrounded sRGB code. */
export function encodeSrgb(linear: number): number {
  return (
    255 *
    (linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055)
  );
}

export function mapRgb(
  [red, green, blue]: Rgb,
  transform: (channel: number) => number,
): Rgb {
  return [transform(red), transform(green), transform(blue)];
}

export function calculateLuminance([red, green, blue]: Rgb): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function formatHexColor(codes: Rgb): string {
  const digits = codes.map(code =>
    Math.round(code).toString(16).padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
}

export function parseHexColor(hex: string): Rgb {
  return mapRgb([1, 3, 5], offset =>
    parseInt(hex.slice(offset, offset + 2), 16),
  );
}
