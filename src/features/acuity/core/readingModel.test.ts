import { ACUITY_LINES } from '../../../core/acuityNotation';
import { measurePathBounds } from '../../../../test/measurePathBounds';
import { formatMSize, formatNSize } from './nearNotation';
import { drawTextBlock, wrapSentence } from './readingLayout';
import { createReadingModel } from './readingModel';
import { READING_SENTENCES } from './readingSentences';

const LEVELS = ACUITY_LINES.map(line => line.logMar);
const PHONE_FIELD = { width: 390, height: 560 };

function createModel(changes = {}) {
  return createReadingModel({
    levels: LEVELS,
    layout: 'line',
    distanceMm: 400,
    scale: { pxPerMm: 18, pixelRatio: 3, isCalibrated: true },
    ...changes,
  });
}

it('has a different ten-word sentence for every line', () => {
  expect(new Set(READING_SENTENCES).size).toBeGreaterThanOrEqual(LEVELS.length);
  expect(
    READING_SENTENCES.filter(sentence => sentence.split(' ').length !== 10),
  ).toEqual([]);
});

it.each(READING_SENTENCES)('keeps every word of "%s" in order', sentence => {
  expect(wrapSentence(sentence, 20, 300).lines.join(' ')).toBe(sentence);
});

it('draws an x at the requested x-height', () => {
  const { optotypePath } = drawTextBlock(wrapSentence('x', 8.7, 300), {
    x: 50,
    y: 50,
  });
  expect(measurePathBounds(optotypePath).height).toBeCloseTo(8.7, 2);
});

it('keeps the ink of every drawable line inside the field', () => {
  const model = createModel();
  const drawableLevels = LEVELS.filter(
    level => model.getStatus(level, PHONE_FIELD) === 'drawable',
  );
  expect(drawableLevels).toContain(1);
  for (const level of drawableLevels) {
    const [{ drawing }] = model.createPage({
      level,
      fieldSize: PHONE_FIELD,
      seed: 3,
    }).rows;
    const { left, top, width, height } = measurePathBounds(
      drawing.optotypePath,
    );
    expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
    expect(left + width).toBeLessThanOrEqual(390);
    expect(top + height).toBeLessThanOrEqual(560);
  }
});

it('never shrinks a sentence that does not fit', () => {
  expect(createModel().getStatus(1.3, PHONE_FIELD)).toBe('tooLarge');
});

it('draws no sentence with an x-height under 5 px', () => {
  const model = createModel({ distanceMm: 300 });
  expect(model.getStatus(-0.2, PHONE_FIELD)).toBe('belowResolution');
});

it('repeats no sentence in the multi-line view', () => {
  const { rows } = createModel({ layout: 'multiLine' }).createPage({
    level: 0.5,
    fieldSize: PHONE_FIELD,
    seed: 3,
  });
  expect(new Set(rows.map(row => row.answers[0].name)).size).toBe(9);
});

// M = distance in metres × 10^logMAR, and N is about 8 M.
it.each([
  [0.4, 400, '1.0 M', 'N8'],
  [0.3, 400, '0.80 M', 'N6'],
  [0, 400, '0.40 M', 'N3.2'],
  [1, 400, '4.0 M', 'N32'],
  [0.6, 250, '1.0 M', 'N8'],
])('labels logMAR %d at %d mm as %s and %s', (logMar, distanceMm, m, n) => {
  expect(formatMSize(logMar, distanceMm)).toBe(m);
  expect(formatNSize(logMar, distanceMm)).toBe(n);
});
