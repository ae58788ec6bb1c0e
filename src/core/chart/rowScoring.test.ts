import fc from 'fast-check';

import {
  completeRun,
  createFixedObserver,
} from '../../../test/simulateScoring';
import { ACUITY_PROTOCOL } from './acuityModel';
import { calculateScoredLogMar, summarizeAcuityScore } from './acuityResult';
import { calculateRowScore, getNextPosition, recordMarks } from './rowScoring';

const LEVELS = [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.1, 0, -0.1];

function createRun(startLevel, levels = LEVELS) {
  return { protocol: ACUITY_PROTOCOL, levels, startLevel, rows: [] };
}

function scoreCounts(startLevel, correctCounts, levels = LEVELS) {
  const observer = createFixedObserver(correctCounts);
  return calculateRowScore(
    completeRun(createRun(startLevel, levels), observer),
  );
}

function summarizeRun(score, unit = 'm') {
  return summarizeAcuityScore(score, 'right', { name: 'Acuity', unit });
}

function readFullyDownTo(smallestLevel) {
  return Object.fromEntries(
    LEVELS.filter(level => level >= smallestLevel).map(level => [level, 5]),
  );
}

describe('run', () => {
  it('continues a line after a partial page', () => {
    const run = recordMarks(createRun(0.5), [true, false]);
    expect(getNextPosition(run)).toEqual({ level: 0.5, firstIndex: 2 });
  });

  it('moves to a larger line when the first one has an error', () => {
    const run = recordMarks(createRun(0.5), [true, true, true, true, false]);
    expect(getNextPosition(run).level).toBe(0.6);
  });

  it('continues after three errors and ends after four', () => {
    const { rows } = scoreCounts(0.5, { 0.5: 5, 0.4: 2, 0.3: 1, 0.2: 5 });
    expect(rows.map(row => row.level)).toEqual([0.5, 0.4, 0.3]);
  });

  it('rejects more marks than the line has left', () => {
    const run = recordMarks(createRun(0.5), [true, true, true]);
    expect(() => recordMarks(run, [true, true, true])).toThrow(
      'marks.length must be from 1 to 2, received 3',
    );
  });
});

describe('score', () => {
  it('is 0.24 for 43 letters from the 1.0 line', () => {
    const score = scoreCounts(1, { ...readFullyDownTo(0.3), 0.2: 3 });
    expect(score.correctCount).toBe(43);
    expect(calculateScoredLogMar(score)).toBe(0.24);
  });

  it('gives no credit for guesses below a failed line', () => {
    const score = scoreCounts(0.3, { 0.5: 5, 0.4: 1, 0.3: 2 });
    expect(calculateScoredLogMar(score)).toBe(0.48);
  });

  it('does not depend on the first line for a consistent observer', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...LEVELS),
        fc.integer({ min: 5, max: 50 }),
        (startLevel, letterCount) => {
          const counts = Object.fromEntries(
            LEVELS.map((level, index) => [level, letterCount - 5 * index]),
          );
          expect(
            calculateScoredLogMar(scoreCounts(startLevel, counts)),
          ).toBeCloseTo(1.1 - 0.02 * letterCount, 6);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('summary', () => {
  it('gives Snellen, decimal and letter score for a measured value', () => {
    expect(summarizeRun(scoreCounts(0.3, { 0.3: 5 }), 'ft')).toMatchObject({
      value: '0.30',
      readings: [{ value: '20/40' }, { value: '0.50' }, { value: '70' }],
      warnings: [],
    });
  });

  it('is an inequality in every notation when the smallest line is read', () => {
    expect(summarizeRun(scoreCounts(0, readFullyDownTo(-0.1)))).toMatchObject({
      value: '≤ −0.10',
      readings: [{ value: '≥ 6/4.8' }, { value: '≥ 1.25' }, { value: '≥ 90' }],
    });
  });

  it('is measured when the smallest line is failed', () => {
    expect(summarizeRun(scoreCounts(0, { 0: 5, '-0.1': 1 })).value).toBe(
      '−0.02',
    );
  });

  it.each([
    [{}, '≥ 1.10'],
    [{ 1: 3 }, '≥ 1.04'],
  ])('is an inequality when the largest line gives %j', (counts, expected) => {
    expect(summarizeRun(scoreCounts(0.8, counts)).value).toBe(expected);
  });

  it('has no value when neither end of the score is established', () => {
    const score = scoreCounts(0.5, { 0.5: 4, 0.4: 3 }, [0.5, 0.4]);
    expect(summarizeRun(score).value).toBe('No score');
  });
});
