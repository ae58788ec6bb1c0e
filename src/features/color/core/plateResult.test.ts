import { createPlateResult, recordResponse } from './plateResult';

function createResponses(eye, marksByKind) {
  return Object.entries(marksByKind)
    .flatMap(([plateKind, marks]) =>
      [...marks].map(mark => ({ plateKind, isCorrect: mark === '+' })),
    )
    .map((response, plateIndex) => ({
      ...response,
      eye,
      plateIndex,
      figureKind: 'digits',
    }));
}

const RIGHT_RESPONSES = createResponses('right', {
  demonstration: '+',
  protan: '+----',
  deutan: '+++--',
  tritan: '+++++',
});
const LEFT_RESPONSES = createResponses('left', {
  demonstration: '-',
  tritan: '+-',
});

describe('plate result', () => {
  it('totals one eye without the demonstration plate', () => {
    expect(createPlateResult(RIGHT_RESPONSES).outputs).toMatchObject({
      title: 'Plates read · Right eye',
      value: '9/15',
      warnings: [],
    });
  });

  it('tallies each eye by axis, right eye first', () => {
    const { value, tables } = createPlateResult([
      ...LEFT_RESPONSES,
      ...RIGHT_RESPONSES,
    ]).outputs;
    expect(value).toBe('R 9/15 · L 1/2');
    expect(tables[0]).toMatchObject({
      columns: ['Plates', 'Right eye', 'Left eye'],
      rows: [
        ['Protan', '1/5', '–'],
        ['Deutan', '3/5', '–'],
        ['Tritan', '5/5', '1/2'],
        ['Demonstration', '1/1', '0/1'],
      ],
    });
  });

  it('warns of a missed demonstration plate and an incomplete series', () => {
    expect(createPlateResult(LEFT_RESPONSES).outputs.warnings).toEqual([
      expect.stringMatching(/^Left eye: the demonstration plate was missed/),
      'Left eye: 2 of 15 plates marked.',
    ]);
  });

  it('replaces an earlier response to the same plate', () => {
    const responses = recordResponse(RIGHT_RESPONSES, {
      ...RIGHT_RESPONSES[2],
      isCorrect: true,
    });
    expect(createPlateResult(responses).outputs.value).toBe('10/15');
  });
});
