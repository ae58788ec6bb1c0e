import { parseAcuity } from '../../../core/acuityNotation';
import {
  convertToLogMar,
  createAcuityTables,
  findNearestLineIndex,
  formatAcuityLabels,
} from './acuityConversion';

function formatSnellenEntry(text: string) {
  return formatAcuityLabels(parseAcuity(text).logMar, 40);
}

describe('convertToLogMar', () => {
  it.each([
    [{ snellen: parseAcuity('20/200') }, 1],
    [{ logMar: 0 }, 0],
    [{ decimal: 0.1 }, 1],
    [{ letterScore: 70 }, 0.3],
    [{ letterScore: 0 }, 1.7],
    [{ mSize: 4, readingDistanceCm: 40 }, 1],
    [{ nSize: 8, readingDistanceCm: 100 }, 0],
  ])('converts %p to %p', (entry, expectedLogMar) => {
    expect(convertToLogMar(entry)).toBeCloseTo(expectedLogMar, 9);
  });

  it('gives no acuity for a print size without its distance', () => {
    expect(convertToLogMar({ mSize: 1 })).toBeUndefined();
  });
});

describe('formatAcuityLabels', () => {
  it('writes 6/12 in every notation', () => {
    expect(formatSnellenEntry('6/12')).toEqual({
      logMar: '0.30',
      metric: '6/12',
      imperial: '20/40',
      decimal: '0.50',
      letterScore: '70',
      mSize: '0.8 M',
      nSize: 'N6',
    });
  });

  it.each([
    ['6/5', '−0.08', '20/17'],
    ['6/9', '0.18', '20/30'],
    ['6/18', '0.48', '20/60'],
    ['6/36', '0.78', '20/120'],
    ['3/60', '1.30', '20/400'],
    ['6/38', '0.80', '20/125'],
  ])('writes %s as logMAR %s and %s', (text, logMar, imperial) => {
    expect(formatSnellenEntry(text)).toMatchObject({ logMar, imperial });
  });

  it.each([
    ['1/120', 'Under 0'],
    ['6/2', 'Over 100'],
    ['6/3', '100'],
  ])('gives %s the letter score %p', (text, letterScore) => {
    expect(formatSnellenEntry(text)).toMatchObject({ letterScore });
  });
});

describe('createAcuityTables', () => {
  it('has the M sizes of a 40 cm card', () => {
    const [, printTable] = createAcuityTables(40, -1);
    expect(printTable.rows.map(row => parseFloat(row[2]))).toEqual([
      8, 6.3, 5, 4, 3.2, 2.5, 2, 1.6, 1.25, 1, 0.8, 0.63, 0.5, 0.4, 0.32, 0.25,
      0.2,
    ]);
  });

  it('highlights the nearest line', () => {
    const [{ rows, highlightedRowIndexes }] = createAcuityTables(
      40,
      findNearestLineIndex(0.18),
    );
    expect(highlightedRowIndexes.map(index => rows[index][0])).toEqual([
      '0.20',
    ]);
  });

  it('highlights nothing beyond the table', () => {
    expect(
      createAcuityTables(40, findNearestLineIndex(1.6))[0]
        .highlightedRowIndexes,
    ).toEqual([]);
  });
});
