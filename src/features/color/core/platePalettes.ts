import {
  decodeSrgb,
  encodeSrgb,
  formatHexColor,
  mapRgb,
  parseHexColor,
  type Rgb,
} from '../../../core/color';
import type { ColorAxis } from './colorAxis';

export type PlateKind = ColorAxis | 'demonstration';

export const PLATE_BACKGROUND_COLOR = '#FFFFFF';

export interface PlatePalette {
  kind: PlateKind;
  /** The mean ground colour. */
  groundHex: string;
  /** Signed distance from ground to figure along the kind's direction, in linear sRGB. */
  figureStep: number;
}

/** The two colours that one disc can take. Only the figure decides between them. */
export interface ColorPair {
  groundHex: string;
  figureHex: string;
}

/**
 * Unit directions in linear sRGB. Each axis changes one Smith and Pokorny cone signal only.
 * The demonstration direction changes luminance.
 */
const FIGURE_DIRECTIONS: Record<PlateKind, Rgb> = {
  protan: [0.99207, -0.12561, -0.00448],
  deutan: [-0.92358, 0.3823, -0.02917],
  tritan: [0.16384, -0.15948, 0.97351],
  demonstration: [-0.18975, -0.67912, -0.70908],
};

export const LUMINANCE_FACTORS = [0.7, 0.82, 0.94, 1.06, 1.18, 1.3] as const;

const YELLOW_BLUE_TINTS: readonly Rgb[] = [
  [1, 1, 0.76],
  [1, 1, 1],
  [1, 1, 1.25],
];

const RED_GREEN_TINTS: readonly Rgb[] = [
  [0.82, 1.05, 1],
  [1, 1, 1],
  [1.18, 0.95, 1],
];

/** Channel multipliers. They vary across the figure's axis, so that they do not compete with it. */
const TINTS: Record<PlateKind, readonly Rgb[]> = {
  protan: YELLOW_BLUE_TINTS,
  deutan: YELLOW_BLUE_TINTS,
  tritan: RED_GREEN_TINTS,
  demonstration: RED_GREEN_TINTS,
};

export const TINT_COUNT = YELLOW_BLUE_TINTS.length;

export const DEMONSTRATION_PALETTE: PlatePalette = {
  kind: 'demonstration',
  groundHex: '#C2C8C8',
  figureStep: 0.74,
};

// A protan step also changes ordinary luminance, by about an eighth. A larger step would show
// through the luminance noise, and a smaller one makes the figure faint in normal vision.
export const TEST_PALETTES: readonly PlatePalette[] = [
  { kind: 'protan', groundHex: '#98B266', figureStep: 0.39 },
  { kind: 'protan', groundHex: '#DE9E6A', figureStep: -0.41 },
  { kind: 'protan', groundHex: '#90AE9E', figureStep: 0.41 },
  { kind: 'protan', groundHex: '#97AD7E', figureStep: 0.41 },
  { kind: 'protan', groundHex: '#DE9C8C', figureStep: -0.42 },
  { kind: 'deutan', groundHex: '#96B468', figureStep: -0.42 },
  { kind: 'deutan', groundHex: '#DD9A66', figureStep: 0.42 },
  { kind: 'deutan', groundHex: '#96B2A8', figureStep: -0.38 },
  { kind: 'deutan', groundHex: '#9CAF84', figureStep: -0.4 },
  { kind: 'deutan', groundHex: '#DB9A94', figureStep: 0.4 },
  { kind: 'tritan', groundHex: '#AEB583', figureStep: 0.38 },
  { kind: 'tritan', groundHex: '#B3ABD2', figureStep: -0.42 },
  { kind: 'tritan', groundHex: '#8DB88C', figureStep: 0.4 },
  { kind: 'tritan', groundHex: '#C6A877', figureStep: 0.36 },
  { kind: 'tritan', groundHex: '#93AED6', figureStep: -0.42 },
];

/** Throws instead of clipping, which would move the colour off its cone axis. */
function encodeHexColor(linear: Rgb): string {
  if (linear.some(channel => channel < 0 || channel > 1)) {
    throw new RangeError(
      `linear color must be within the sRGB gamut, received ${linear.join(', ')}`,
    );
  }
  return formatHexColor(mapRgb(linear, encodeSrgb));
}

function decodeHexColor(hex: string): Rgb {
  return mapRgb(parseHexColor(hex), decodeSrgb);
}

/** One pair for each tint and luminance factor, at `tintIndex × factor count + factorIndex`. */
export function createColorPairs(palette: PlatePalette): ColorPair[] {
  const [red, green, blue] = decodeHexColor(palette.groundHex);
  const direction = FIGURE_DIRECTIONS[palette.kind];
  return TINTS[palette.kind].flatMap(tint =>
    LUMINANCE_FACTORS.map(factor => {
      const groundHex = encodeHexColor([
        factor * red * tint[0],
        factor * green * tint[1],
        factor * blue * tint[2],
      ]);
      // Stepping from the rounded ground leaves one 8-bit rounding error in the pair, not two.
      const ground = decodeHexColor(groundHex);
      const step = factor * palette.figureStep;
      const figureHex = encodeHexColor([
        ground[0] + step * direction[0],
        ground[1] + step * direction[1],
        ground[2] + step * direction[2],
      ]);
      return { groundHex, figureHex };
    }),
  );
}
