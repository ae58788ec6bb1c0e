import { formatCompact } from '../../../core/formatNumber';
import { createIndexes } from '../../../core/math';
import { colors } from '../../../theme';
import type { ResultContent } from '../../../types/records';
import type { VectorDrawing } from '../../../types/result';
import { BLINK_RATE_METHOD } from '../core/blinkMethod';
import {
  BLINK_NORMS,
  calculateBlinksPerMinute,
  compareWithRange,
  formatNormRange,
  type BlinkActivity,
  type BlinkNorm,
} from '../core/blinkRate';

export interface BlinkConditions {
  activity: BlinkActivity;
  durationSeconds: number;
  isYoungChild: boolean;
}

const COMPARISON_LABELS = { below: 'Below', within: 'Within', above: 'Above' };
const ACTIVITY_PHRASES = {
  rest: 'at rest',
  conversation: 'in conversation',
  reading: 'while reading',
};

const SCALE = { left: 24, width: 252, y: 44, intervalCount: 4 };

function createScaleDrawing(
  blinksPerMinute: number,
  norm: BlinkNorm,
): VectorDrawing {
  const maxPerMinute = 40 * Math.max(1, Math.ceil(blinksPerMinute / 40));
  const getX = (rate: number): number =>
    SCALE.left + (SCALE.width * rate) / maxPerMinute;
  const createBar = (from: number, to: number): string =>
    `M${getX(from)} ${SCALE.y - 5}H${getX(to)}v10H${getX(from)}z`;
  const markerX = getX(blinksPerMinute);
  return {
    caption: `The gold band is the adult range, ${formatNormRange(norm)} per minute`,
    width: 300,
    height: 78,
    backgroundColor: colors.surface,
    paths: [
      { d: createBar(0, maxPerMinute), fill: colors.border },
      { d: createBar(norm.minPerMinute, norm.maxPerMinute), fill: colors.gold },
      { d: `M${markerX} 28v24`, stroke: colors.espresso, strokeWidth: 3 },
    ],
    labels: [
      {
        text: formatCompact(blinksPerMinute),
        x: markerX,
        y: 16,
        size: 14,
        color: colors.text,
      },
      ...createIndexes(SCALE.intervalCount + 1).map(index => {
        const rate = (index * maxPerMinute) / SCALE.intervalCount;
        return {
          text: String(rate),
          x: getX(rate),
          y: 64,
          size: 11,
          color: colors.secondary,
        };
      }),
    ],
  };
}

export function createBlinkResult(
  blinkCount: number,
  { activity, durationSeconds, isYoungChild }: BlinkConditions,
): ResultContent {
  const blinksPerMinute = calculateBlinksPerMinute(blinkCount, durationSeconds);
  const norm = BLINK_NORMS[activity];
  const comparison =
    COMPARISON_LABELS[compareWithRange(blinksPerMinute, activity)];
  return {
    method: BLINK_RATE_METHOD,
    inputs: [
      { label: 'Activity', value: norm.label },
      { label: 'Blinks', value: String(blinkCount) },
      { label: 'Time', value: `${durationSeconds} s` },
      {
        label: 'Age',
        value: isYoungChild ? 'Under 10 years' : '10 years or over',
      },
    ],
    outputs: {
      title: 'Blink rate',
      value: formatCompact(blinksPerMinute),
      unit: 'per minute',
      ...(isYoungChild
        ? { description: 'The adult ranges do not apply under 10 years.' }
        : {
            description: `${comparison} the adult range ${ACTIVITY_PHRASES[activity]}`,
            readings: [
              { label: 'Adult range', value: formatNormRange(norm) },
              { label: 'Adult mean', value: String(norm.meanPerMinute) },
            ],
            drawings: [createScaleDrawing(blinksPerMinute, norm)],
          }),
    },
  };
}
