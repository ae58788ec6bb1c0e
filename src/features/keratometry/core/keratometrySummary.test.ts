import {
  createKeratometryTable,
  summarizeKeratometry,
} from './keratometrySummary';

describe('summarizeKeratometry', () => {
  it.each([
    ['power', { title: 'Radius', value: '7.50', unit: 'mm' }],
    ['radius', { title: 'K', value: '45.00', unit: 'D' }],
  ])(
    'leads with the other quantity when the %s is entered',
    (enteredQuantity, expectedHeadline) => {
      expect(
        summarizeKeratometry([7.5], 1.3375, enteredQuantity),
      ).toMatchObject(expectedHeadline);
    },
  );

  it('gives the standard K for another index', () => {
    expect(summarizeKeratometry([7.5], 1.332, 'radius')).toMatchObject({
      value: '44.27',
      description: '45.00 D at the standard index of 1.3375.',
    });
  });

  it('gives the astigmatism of two meridians', () => {
    expect(
      summarizeKeratometry([7.5, 6.75], 1.3375, 'radius').readings,
    ).toContainEqual({
      label: 'Astigmatism',
      value: '5.00 D',
    });
  });
});

describe('createKeratometryTable', () => {
  it('highlights the nearest row', () => {
    const { rows, highlightedRowIndexes } = createKeratometryTable(
      1.3375,
      7.52,
    );
    expect(highlightedRowIndexes.map(index => rows[index])).toEqual([
      ['45.00 D', '7.50 mm'],
    ]);
  });

  it.each([5, 12, undefined])(
    'highlights nothing for a radius of %p',
    radiusMm => {
      expect(
        createKeratometryTable(1.3375, radiusMm).highlightedRowIndexes,
      ).toEqual([]);
    },
  );
});
