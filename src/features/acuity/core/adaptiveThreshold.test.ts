import fc from 'fast-check';

import {
  completeAdaptiveRun,
  createObserver,
} from '../../../../test/simulateObserver';
import { calculateSum, createIndexes } from '../../../core/math';
import { LANDOLT_C } from '../../../core/optotypes/landoltC';
import { SLOAN_LETTERS } from '../../../core/optotypes/sloan';
import { TUMBLING_E } from '../../../core/optotypes/tumblingE';
import { createRandom } from '../../../core/random';
import { summarizeAdaptiveRun } from './adaptiveResult';
import { findDrawableRange, findSwipedOptotype } from './adaptiveStimulus';
import { estimateThreshold, startAdaptiveRun } from './adaptiveThreshold';

const RANGE = { smallestLogMar: -0.3, largestLogMar: 1.1 };

function runWith(isCorrect) {
  return completeAdaptiveRun(startAdaptiveRun(RANGE, 8), isCorrect);
}

describe('threshold', () => {
  it.each([-0.1, 0.3, 0.9])('finds a sharp threshold at %d', threshold => {
    const estimate = estimateThreshold(runWith(logMar => logMar > threshold));
    expect(estimate.bound).toBe('measured');
    expect(Math.abs(estimate.logMar - threshold)).toBeLessThan(0.03);
  });

  it('recovers from a wrong first answer', () => {
    let trialCount = 0;
    const run = runWith(logMar => trialCount++ > 0 && logMar > 0.1);
    expect(Math.abs(estimateThreshold(run).logMar - 0.1)).toBeLessThan(0.1);
  });

  it('is unbiased over seeded observers', () => {
    const random = createRandom(1);
    const errors = createIndexes(100).map(() => {
      const thresholdLogMar = 0.7 * random();
      const observer = createObserver(
        { thresholdLogMar, scale: 0.05, alternativeCount: 8 },
        random,
      );
      return estimateThreshold(runWith(observer)).logMar - thresholdLogMar;
    });
    expect(Math.abs(calculateSum(errors) / 100)).toBeLessThan(0.02);
  });

  it('shows 22 drawable sizes whatever the answers', () => {
    fc.assert(
      fc.property(fc.infiniteStream(fc.boolean()), answers => {
        const { trials } = runWith(() => answers.next().value);
        return (
          trials.length === 22 &&
          trials.every(({ logMar }) => logMar >= -0.3 && logMar <= 1.1)
        );
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('rejects an inverted range', () => {
    expect(() =>
      startAdaptiveRun({ smallestLogMar: 1, largestLogMar: 0 }, 8),
    ).toThrow(RangeError);
  });
});

describe('summary', () => {
  const summarize = isCorrect =>
    summarizeAdaptiveRun(runWith(isCorrect), 'left', 'm');

  it('gives an interval around a measured threshold', () => {
    expect(summarize(logMar => logMar > 0.3).description).toMatch(
      /^95% interval: 0\.[12]\d to 0\.[34]\d logMAR$/,
    );
  });

  it('leaves an interval open beyond the smallest size', () => {
    expect(summarize(logMar => logMar > -0.27).description).toMatch(
      /^95% interval: ≤ −0\.30 to/,
    );
  });

  it('is an inequality when every answer is correct', () => {
    expect(summarize(() => true).value).toBe('≤ −0.30');
  });

  it('is an inequality when every answer is wrong', () => {
    expect(summarize(() => false).value).toBe('≥ 1.10');
  });
});

describe('stimulus', () => {
  it('limits the sizes by the resolution and the field', () => {
    // At 400 mm and 10 px/mm, logMAR 0 is 5.818 px: 5 px is −0.066 and 100 px is 1.235.
    expect(
      findDrawableRange({
        optotypeSet: LANDOLT_C,
        distanceMm: 400,
        scale: { pxPerMm: 10, pixelRatio: 2, isCalibrated: true },
        fieldSize: { width: 300, height: 50 },
      }),
    ).toEqual({ smallestLogMar: -0.06, largestLogMar: 1.23 });
  });

  it.each([
    [TUMBLING_E, 80, -10, 'Right'],
    [TUMBLING_E, 30, -80, 'Up'],
    [TUMBLING_E, -80, 0, 'Left'],
    [TUMBLING_E, -30, 80, 'Down'],
    [LANDOLT_C, 60, -50, 'Up right'],
    [LANDOLT_C, -60, 50, 'Down left'],
    [SLOAN_LETTERS, 80, 0, undefined],
  ])('reads swipe %# by its nearest direction', (set, x, y, expectedName) => {
    expect(findSwipedOptotype(set, { x, y })?.name).toBe(expectedName);
  });
});
