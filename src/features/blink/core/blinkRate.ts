export type BlinkActivity = 'rest' | 'conversation' | 'reading';

export interface BlinkNorm {
  label: string;
  meanPerMinute: number;
  minPerMinute: number;
  maxPerMinute: number;
}

/** Adults. Means from Bentivoglio (1997); 95% ranges from Doughty (2001). */
export const BLINK_NORMS: Record<BlinkActivity, BlinkNorm> = {
  rest: {
    label: 'At rest',
    meanPerMinute: 17,
    minPerMinute: 8,
    maxPerMinute: 21,
  },
  conversation: {
    label: 'Conversation',
    meanPerMinute: 26,
    minPerMinute: 10.5,
    maxPerMinute: 32.5,
  },
  reading: {
    label: 'Reading',
    meanPerMinute: 4.5,
    minPerMinute: 1.4,
    maxPerMinute: 14.4,
  },
};

export function calculateBlinksPerMinute(
  blinkCount: number,
  durationSeconds: number,
): number {
  if (!(durationSeconds > 0)) {
    throw new RangeError(
      `durationSeconds must be positive, received ${durationSeconds}`,
    );
  }
  return (60 * blinkCount) / durationSeconds;
}

/** The limits are inclusive. */
export function compareWithRange(
  blinksPerMinute: number,
  activity: BlinkActivity,
): 'below' | 'within' | 'above' {
  const { minPerMinute, maxPerMinute } = BLINK_NORMS[activity];
  if (blinksPerMinute < minPerMinute) {
    return 'below';
  }
  return blinksPerMinute > maxPerMinute ? 'above' : 'within';
}

export function formatNormRange({
  minPerMinute,
  maxPerMinute,
}: BlinkNorm): string {
  return `${minPerMinute} to ${maxPerMinute}`;
}
