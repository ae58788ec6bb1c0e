import {
  decodeSrgb,
  encodeSrgb,
  formatHexColor,
  mapRgb,
  parseHexColor,
  type Rgb,
} from '../../../core/color';
import { clamp } from '../../../core/math';
import type { GlassesProfile } from '../../../types/records';

export type GlassesColors = Pick<
  GlassesProfile,
  'redHex' | 'greenHex' | 'backgroundHex'
>;

export type LensColor = 'red' | 'green';

/** Surrounds the calibrated field, so that the dim controls keep their contrast on any profile. */
export const SURROUND_COLOR = '#000000';
export const WHITE_DOT_COLOR = '#FFFFFF';

/** Slider positions, in percent. */
export interface ColorSettings {
  redBrightness: number;
  /** How much of the red target's leak through the green lens is cancelled. */
  redHue: number;
  greenBrightness: number;
  /** How much of the green target's leak through the red lens is cancelled. */
  greenHue: number;
  greenBlue: number;
}

export const DEFAULT_COLOR_SETTINGS: ColorSettings = {
  redBrightness: 100,
  redHue: 0,
  greenBrightness: 80,
  greenHue: 0,
  greenBlue: 40,
};

/** With `MAX_LEAK_FRACTION`, this keeps the background darker than both targets. */
export const MIN_BRIGHTNESS_PERCENT = 50;
const MAX_LEAK_FRACTION = 0.12;

function convertPercentToLinear(percent: number): number {
  return decodeSrgb((255 * percent) / 100);
}

function convertLinearToPercent(linear: number): number {
  return Math.round((100 * encodeSrgb(clamp(linear, 0, 1))) / 255);
}

/** Quadratic, so that equal slider steps give near-equal steps of the sRGB code. */
function convertHueToLeak(huePercent: number): number {
  return MAX_LEAK_FRACTION * (huePercent / 100) ** 2;
}

function convertLeakToHue(leakFraction: number): number {
  return Math.round(
    100 * Math.sqrt(clamp(leakFraction / MAX_LEAK_FRACTION, 0, 1)),
  );
}

function formatLinearColor(linear: Rgb): string {
  return formatHexColor(
    mapRgb(linear, channel => encodeSrgb(clamp(channel, 0, 1))),
  );
}

function parseLinearColor(hex: string): Rgb {
  return mapRgb(parseHexColor(hex), decodeSrgb);
}

/**
 * A lens that passes a fraction of the opposite primary shows no target when the target's
 * other channel is `background − leak × (target − background)` in linear light. The background
 * is the darkest grey at which neither of those channels is negative, so adjusting one lens
 * preserves the other lens's match.
 */
export function createGlassesColors(settings: ColorSettings): GlassesColors {
  const red = convertPercentToLinear(settings.redBrightness);
  const green = convertPercentToLinear(settings.greenBrightness);
  const redLeak = convertHueToLeak(settings.redHue);
  const greenLeak = convertHueToLeak(settings.greenHue);
  const background = Math.max(
    (redLeak * red) / (1 + redLeak),
    (greenLeak * green) / (1 + greenLeak),
  );
  return {
    redHex: formatLinearColor([
      red,
      background - redLeak * (red - background),
      background,
    ]),
    greenHex: formatLinearColor([
      background - greenLeak * (green - background),
      green,
      background +
        convertPercentToLinear(settings.greenBlue) * (green - background),
    ]),
    backgroundHex: formatLinearColor([background, background, background]),
  };
}

/** The inverse of `createGlassesColors`, to within 8-bit rounding. */
export function inferColorSettings(colors: GlassesColors): ColorSettings {
  const [background] = parseLinearColor(colors.backgroundHex);
  const [red, greenInRed] = parseLinearColor(colors.redHex);
  const [redInGreen, green, blueInGreen] = parseLinearColor(colors.greenHex);
  return {
    redBrightness: convertLinearToPercent(red),
    redHue: convertLeakToHue((background - greenInRed) / (red - background)),
    greenBrightness: convertLinearToPercent(green),
    greenHue: convertLeakToHue(
      (background - redInGreen) / (green - background),
    ),
    greenBlue: convertLinearToPercent(
      (blueInGreen - background) / (green - background),
    ),
  };
}

/** The colour where both targets coincide. Each lens shows it as that lens's own target. */
export function mixTargetColors(colors: GlassesColors): string {
  const red = parseLinearColor(colors.redHex);
  const green = parseLinearColor(colors.greenHex);
  const background = parseLinearColor(colors.backgroundHex);
  const mixChannel = (index: 0 | 1 | 2): number =>
    red[index] + green[index] - background[index];
  return formatLinearColor([mixChannel(0), mixChannel(1), mixChannel(2)]);
}
