import fc from 'fast-check';

import { resultSummarySchema } from '../../../types/result';
import { drawArrangementPlot } from './arrangementPlot';
import { createArrangementResult } from './arrangementResult';
import { findDropIndex, layOutCaps } from './capLayout';
import { MOVABLE_CAP_NUMBERS, moveCap } from './caps';
import { classifyArrangement, scoreArrangement } from './scoreArrangement';

const parseOrder = text => text.split(' ').map(Number);

// Calculated independently by the method of Vingrys and King-Smith (1988), from the cap
// coordinates in the R package CVD. Columns: angle, major, minor, total error, S and C.
const EXAMPLES = [
  [
    'Perfect order',
    '1 2 3 4 5 6 7 8 9 10 11 12 13 14 15',
    [61.97, 9.235, 6.711, 11.42, 1.38, 1.0],
  ],
  [
    'Within the limit',
    '2 1 3 4 5 6 7 8 9 10 11 12 13 14 15',
    [75.74, 11.054, 7.023, 13.1, 1.57, 1.2],
  ],
  [
    'Protan pattern',
    '15 1 14 2 13 12 3 4 11 10 5 9 6 8 7',
    [9.72, 38.914, 6.361, 39.43, 6.12, 4.21],
  ],
  [
    'Deutan pattern',
    '1 15 2 3 14 13 4 12 5 6 11 10 7 9 8',
    [-9.88, 33.49, 7.059, 34.23, 4.74, 3.63],
  ],
  [
    'Tritan pattern',
    '1 2 3 4 5 6 7 15 8 14 9 13 10 11 12',
    [-86.96, 29.501, 5.58, 30.02, 5.29, 3.19],
  ],
];

describe('scoring', () => {
  it.each(EXAMPLES)(
    'scores the example "%s"',
    (_, orderText, expectedValues) => {
      const score = scoreArrangement(parseOrder(orderText));
      expect([
        score.angleDeg,
        score.majorRadius,
        score.minorRadius,
        score.totalError,
        score.selectivityIndex,
        score.confusionIndex,
      ]).toEqual(expectedValues.map(value => expect.closeTo(value, 2)));
    },
  );

  it.each(EXAMPLES)('reports "%s"', (expectedValue, orderText) => {
    expect(
      createArrangementResult(parseOrder(orderText), 'left').outputs.value,
    ).toBe(expectedValue);
  });

  it.each([
    [1.78, 5, 10, 'withinLimit'],
    [1.79, 1.99, 10, 'nonSelective'],
    [1.79, 2, 3, 'protan'],
    [3, 3, 17, 'protan'],
    [3, 3, 17.1, 'unclassified'],
    [3, 3, 0, 'unclassified'],
    [3, 3, -4, 'deutan'],
    [3, 3, -11, 'deutan'],
    [3, 3, -70, 'tritan'],
    [3, 3, 90, 'tritan'],
    [3, 3, 89, 'unclassified'],
  ])(
    'classifies C %d, S %d and angle %d as %s',
    (confusionIndex, selectivityIndex, angleDeg, expectedPattern) => {
      expect(
        classifyArrangement({ confusionIndex, selectivityIndex, angleDeg }),
      ).toBe(expectedPattern);
    },
  );

  it.each(['1 2 3', '1 1 3 4 5 6 7 8 9 10 11 12 13 14 15'])(
    'rejects the order %s',
    orderText => {
      expect(() => scoreArrangement(parseOrder(orderText))).toThrow(RangeError);
    },
  );

  it('gives a storable result for every permutation', () => {
    fc.assert(
      fc.property(
        fc.shuffledSubarray([...MOVABLE_CAP_NUMBERS], { minLength: 15 }),
        order =>
          resultSummarySchema.safeParse(
            createArrangementResult(order, 'both').outputs,
          ).success,
      ),
      { seed: 1 },
    );
  });
});

describe('plot', () => {
  it('draws the crossing from cap 3 to cap 12 at its angle in u*v*', () => {
    const { paths } = drawArrangementPlot(
      parseOrder('3 12 1 2 4 5 6 7 8 9 10 11 13 14 15'),
    );
    const trace = paths.find(({ strokeWidth }) => strokeWidth === 2);
    const [, , startX, startY, endX, endY] = trace.d
      .match(/[\d.]+/g)
      .map(Number);
    expect((startY - endY) / (endX - startX)).toBeCloseTo(
      (0.1 + 7.45) / (29.79 + 23.11),
      2,
    );
  });
});

describe('moveCap', () => {
  it.each([
    ['inserts a loose cap', 9, 1, [4, 9, 5, 6]],
    ['appends a cap dropped beyond the end', 9, 12, [4, 5, 6, 9]],
    ['moves a cap forwards', 4, 2, [5, 6, 4]],
    ['moves a cap backwards', 6, 0, [6, 4, 5]],
    ['removes a cap', 5, null, [4, 6]],
  ])('%s', (_, capNumber, orderIndex, expectedOrder) => {
    expect(moveCap([4, 5, 6], capNumber, orderIndex)).toEqual(expectedOrder);
  });
});

describe.each([
  { width: 320, height: 326 },
  { width: 390, height: 540 },
  { width: 568, height: 180 },
  { width: 750, height: 248 },
  { width: 820, height: 950 },
])('layout in $width × $height', fieldSize => {
  const layout = layOutCaps(fieldSize);
  const { cellSize, traySlots, looseSlots } = layout;
  const slots = [...traySlots, ...looseSlots];
  const measureDistance = (first, second) =>
    Math.hypot(first.x - second.x, first.y - second.y);

  it('gives separate touch targets of at least 44 dp', () => {
    const distances = slots.flatMap((slot, index) =>
      slots.slice(0, index).map(other => measureDistance(slot, other)),
    );
    expect(cellSize).toBeGreaterThanOrEqual(44);
    expect(Math.min(...distances)).toBeCloseTo(cellSize);
  });

  it('keeps every cap inside the field', () => {
    const margins = slots.flatMap(({ x, y }) => [
      x,
      y,
      fieldSize.width - x,
      fieldSize.height - y,
    ]);
    expect(Math.min(...margins)).toBeGreaterThanOrEqual(cellSize / 2);
  });

  it('sets consecutive tray slots side by side', () => {
    traySlots
      .slice(1)
      .forEach((slot, index) =>
        expect(measureDistance(slot, traySlots[index])).toBeCloseTo(cellSize),
      );
  });

  it('maps a drop to an index after the pilot, or to null among the loose caps', () => {
    expect(
      [traySlots[0], traySlots[1], traySlots[15], looseSlots[0]].map(slot =>
        findDropIndex(layout, slot),
      ),
    ).toEqual([0, 0, 14, null]);
  });
});
