import { createBandScaleDrawing } from '../../../components/result/bandScaleDrawing';
import { formatCompact } from '../../../core/formatNumber';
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

function createScaleDrawing(
  blinksPerMinute: number,
  norm: BlinkNorm,
): VectorDrawing {
  const end = 40 * Math.max(1, Math.ceil(blinksPerMinute / 40));
  return createBandScaleDrawing({
    caption: `The green band is the adult range, ${formatNormRange(norm)} per minute`,
    start: 0,
    bands: [
      { end: norm.minPerMinute, label: '', kind: 'neutral' },
      { end: norm.maxPerMinute, label: 'Range', kind: 'success' },
      { end, label: '', kind: 'neutral' },
    ],
    value: blinksPerMinute,
    valueLabel: formatCompact(blinksPerMinute),
    ticks: [norm.minPerMinute, norm.maxPerMinute, end],
  });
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
