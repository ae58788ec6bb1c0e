import fc from 'fast-check';

import {
  calculateLuminance,
  decodeSrgb,
  mapRgb,
  parseHexColor,
} from '../../../core/color';
import {
  createGlassesColors,
  DEFAULT_COLOR_SETTINGS,
  inferColorSettings,
  mixTargetColors,
} from './glassesColors';

const percent = fc.integer({ min: 0, max: 100 });
const brightness = fc.integer({ min: 50, max: 100 });
const settingsArbitrary = fc.record({
  redBrightness: brightness,
  redHue: percent,
  greenBrightness: brightness,
  greenHue: percent,
  greenBlue: percent,
});

const parseLinear = hex => mapRgb(parseHexColor(hex), decodeSrgb);

/** A hue of 50% cancels a leak of 0.12 × 0.5², which is 3%. */
const LEAK_FRACTION = 0.03;

function transmitThroughLens(hex, lensColor) {
  const [red, green] = parseLinear(hex);
  return lensColor === 'red'
    ? red + LEAK_FRACTION * green
    : green + LEAK_FRACTION * red;
}

it('starts with saturated targets on black', () => {
  expect(createGlassesColors(DEFAULT_COLOR_SETTINGS)).toMatchObject({
    redHex: '#FF0000',
    backgroundHex: '#000000',
  });
});

it('keeps the background darker than both targets', () => {
  fc.assert(
    fc.property(settingsArbitrary, settings => {
      const { redHex, greenHex, backgroundHex } = createGlassesColors(settings);
      const [red, green, background] = [redHex, greenHex, backgroundHex].map(
        hex => calculateLuminance(parseLinear(hex)),
      );
      return background < red && background < green;
    }),
    {
      seed: 5,
      examples: [
        [
          {
            redBrightness: 50,
            redHue: 100,
            greenBrightness: 100,
            greenHue: 100,
            greenBlue: 0,
          },
        ],
      ],
    },
  );
});

it.each([
  ['redHex', 'green', 'redHue'],
  ['greenHex', 'red', 'greenHue'],
])(
  'hides %s through a leaking %s lens, whatever the other sliders',
  (targetKey, lensColor, hueSetting) => {
    fc.assert(
      fc.property(settingsArbitrary, settings => {
        const colors = createGlassesColors({ ...settings, [hueSetting]: 50 });
        const difference =
          transmitThroughLens(colors[targetKey], lensColor) -
          transmitThroughLens(colors.backgroundHex, lensColor);
        return Math.abs(difference) < 0.003;
      }),
      { seed: 5 },
    );
  },
);

it.each([
  ['red', 'redHex'],
  ['green', 'greenHex'],
])(
  'shows the mixed colour through the %s lens as %s',
  (lensColor, targetKey) => {
    const colors = createGlassesColors({
      ...DEFAULT_COLOR_SETTINGS,
      redHue: 50,
      greenHue: 50,
    });
    expect(transmitThroughLens(mixTargetColors(colors), lensColor)).toBeCloseTo(
      transmitThroughLens(colors[targetKey], lensColor),
      2,
    );
  },
);

it('recovers slider positions from stored colours', () => {
  const settings = {
    redBrightness: 90,
    redHue: 40,
    greenBrightness: 70,
    greenHue: 60,
    greenBlue: 50,
  };
  const inferredSettings = inferColorSettings(createGlassesColors(settings));
  for (const [name, expectedPercent] of Object.entries(settings)) {
    expect(
      Math.abs(inferredSettings[name] - expectedPercent),
    ).toBeLessThanOrEqual(1);
  }
});
