import { formatCompact } from '../../core/formatNumber';
import { clamp } from '../../core/math';
import { requireDefined } from '../../core/requireDefined';
import { colors } from '../../theme';
import type { VectorDrawing } from '../../types/result';

const WIDTH = 340;
const MARGIN = 18;
const BAR_TOP = 38;
const BAR_HEIGHT = 28;

const BAND_COLORS = {
  neutral: { fill: colors.border, text: colors.heading },
  success: { fill: colors.successSurface, text: colors.success },
  warning: { fill: colors.warningSurface, text: colors.warning },
  error: { fill: colors.errorSurface, text: colors.error },
};

export interface ScaleBand {
  /** A band starts at the previous band's `end`. */
  end: number;
  label: string;
  kind: keyof typeof BAND_COLORS;
}

interface BandScale {
  caption: string;
  start: number;
  bands: readonly ScaleBand[];
  /** The marker stops at the end of the scale; `valueLabel` still gives the value. */
  value: number;
  valueLabel: string;
  /** The numbers under the bar. Defaults to the boundaries between bands. */
  ticks?: readonly number[];
}

/** A value's position on a bar of labelled bands. */
export function createBandScaleDrawing({
  caption,
  start,
  bands,
  value,
  valueLabel,
  ticks = bands.slice(0, -1).map(band => band.end),
}: BandScale): VectorDrawing {
  const { end } = requireDefined(bands[bands.length - 1], 'last band');
  const convertToX = (position: number): number =>
    MARGIN +
    ((WIDTH - 2 * MARGIN) * (clamp(position, start, end) - start)) /
      (end - start);
  const segments = bands.map((band, index) => ({
    ...BAND_COLORS[band.kind],
    label: band.label,
    left: convertToX(bands[index - 1]?.end ?? start),
    right: convertToX(band.end),
  }));
  const markerX = convertToX(value);

  return {
    caption,
    width: WIDTH,
    height: 94,
    backgroundColor: colors.surface,
    paths: [
      ...segments.map(({ left, right, fill }) => ({
        d: `M${left} ${BAR_TOP}H${right}v${BAR_HEIGHT}H${left}Z`,
        fill,
        stroke: colors.inputBorder,
        strokeWidth: 1,
      })),
      { d: `M${markerX} ${BAR_TOP + 3}l-7 -11h14Z`, fill: colors.espresso },
    ],
    labels: [
      {
        text: valueLabel,
        x: clamp(markerX, 32, WIDTH - 32),
        y: 18,
        size: 14,
        color: colors.text,
      },
      ...segments.map(({ label, left, right, text }) => ({
        text: label,
        x: (left + right) / 2,
        y: BAR_TOP + BAR_HEIGHT / 2,
        size: 12,
        color: text,
      })),
      ...ticks.map(tick => ({
        text: formatCompact(tick),
        x: convertToX(tick),
        y: BAR_TOP + BAR_HEIGHT + 13,
        size: 12,
        color: colors.secondary,
      })),
    ],
  };
}
