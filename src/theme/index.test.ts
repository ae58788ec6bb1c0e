import {
  calculateLuminance,
  decodeSrgb,
  mapRgb,
  parseHexColor,
} from '../core/color';
import { colors, toneColors } from '.';

/** The WCAG 2 contrast ratio. */
function calculateContrastRatio(...hexColors) {
  const [darker, lighter] = hexColors
    .map(hex => calculateLuminance(mapRgb(parseHexColor(hex), decodeSrgb)))
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

/** The sheen over the lighter end of the espresso gradient, the lightest part of a dark card. */
const LIGHTEST_ESPRESSO = '#6B523F';

const BACKGROUNDS = {
  light: [colors.page, colors.surface, colors.well, colors.tabBar],
  dark: [colors.espresso, colors.espressoLight, colors.night],
  dim: ['#000000', toneColors.dim.surface, toneColors.dim.well],
};

it.each([
  ...Object.entries(BACKGROUNDS).flatMap(([tone, backgrounds]) =>
    ['text', 'heading', 'secondary', 'accent'].flatMap(role =>
      backgrounds.map(background => [toneColors[tone][role], background]),
    ),
  ),
  ...Object.values(toneColors).map(tone => [tone.onAccent, tone.accent]),
  ...['success', 'warning', 'error'].map(status => [
    colors[status],
    colors[`${status}Surface`],
  ]),
  [toneColors.dark.secondary, LIGHTEST_ESPRESSO],
])(
  'text of %s on %s has a contrast of 4.5 or more',
  (textColor, backgroundColor) => {
    expect(
      calculateContrastRatio(textColor, backgroundColor),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
