import {
  completeRun,
  createFixedObserver,
} from '../../../../test/simulateScoring';
import { calculateRowScore } from '../../../core/chart/rowScoring';
import { summarizeContrastScore } from './contrastResult';
import {
  CONTRAST_STEPS,
  createContrastModel,
  formatContrastPercent,
  TRIPLET_PROTOCOL,
} from './letterContrast';

const SCALE = { pxPerMm: 18, pixelRatio: 3, isCalibrated: true };

function getRow(distanceMm, fieldSize, level = 0) {
  return createContrastModel(distanceMm, SCALE).createPage({
    level,
    fieldSize,
    seed: 1,
  }).rows[0];
}

function summarizeRun(startLevel, correctCounts) {
  const run = completeRun(
    { protocol: TRIPLET_PROTOCOL, levels: CONTRAST_STEPS, startLevel },
    createFixedObserver(correctCounts),
  );
  return summarizeContrastScore(calculateRowScore(run), 'left');
}

describe('triplets', () => {
  it.each([0, 2.25])('are 48.9 mm high at 1 m on step %d', level => {
    const { drawing } = getRow(1000, { width: 1400, height: 600 }, level);
    expect(drawing.size.height / 6).toBeCloseTo(48.9, 1);
  });

  it('stand upright on a phone in portrait', () => {
    const { answers, drawing } = getRow(400, { width: 390, height: 560 });
    expect(answers).toHaveLength(3);
    expect(drawing.size.height).toBeGreaterThan(drawing.size.width);
  });

  it('lie in a row wherever a row fits', () => {
    const { drawing } = getRow(400, { width: 820, height: 960 });
    expect(drawing.size.width).toBeGreaterThan(drawing.size.height);
  });

  it('are too large where one letter does not fit', () => {
    expect(
      createContrastModel(3000, SCALE).getStatus(0, {
        width: 390,
        height: 560,
      }),
    ).toBe('tooLarge');
  });
});

it.each([
  [0, '100%'],
  [0.15, '71%'],
  [1.05, '8.9%'],
  [2.25, '0.56%'],
])('labels step %d as %s', (logCs, expectedLabel) => {
  expect(formatContrastPercent(logCs)).toBe(expectedLabel);
});

describe('score', () => {
  it('is 0.05 × correct − 0.15 from the first triplet', () => {
    expect(summarizeRun(0, { 0: 3, 0.15: 3, 0.3: 2, 0.45: 1 }).value).toBe(
      '0.30',
    );
  });

  it('credits the triplets above a later first one', () => {
    expect(summarizeRun(1.5, { 1.5: 3, 1.65: 2, 1.8: 1 })).toMatchObject({
      title: 'Contrast sensitivity · Left eye',
      value: '1.65',
      readings: [{ value: '2.2%' }, { value: '1.65' }],
    });
  });

  it('is measured despite one error on the black triplet', () => {
    expect(summarizeRun(0, { 0: 2, 0.15: 3, 0.3: 1 }).value).toBe('0.15');
  });

  it('is an inequality when the faintest triplet is read', () => {
    expect(summarizeRun(2.25, { 2.25: 3 }).value).toBe('≥ 2.25');
  });

  it('is an inequality when the black triplet is failed', () => {
    expect(summarizeRun(0.3, {}).value).toBe('≤ 0.00');
  });
});
