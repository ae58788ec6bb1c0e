import { resultSummarySchema } from '../../../types/result';
import { summarizeAmsler } from './amslerResult';
import {
  calculateGridAnglesDeg,
  calculateOneDegreeDistanceMm,
  convertPositionToCell,
  layOutGrid,
  listGridViews,
} from './gridLayout';
import { createDiagonalsPath, createFixationPath } from './gridPaths';
import { extendPolyline, listFieldAreas } from './marks';

/** 6 dp to the millimetre. */
const SCALE = { pxPerMm: 18, pixelRatio: 3, isCalibrated: true };
const PHONE_FIELD = { width: 376, height: 500 };
const ORIGIN = { x: 0, y: 0 };
const PRESENTATION = { variantId: 'standard', cellMm: 5, distanceMm: 300 };

function createMark(cells, overrides = {}) {
  return { kind: 'distorted', cells, presentation: PRESENTATION, ...overrides };
}

function createRecord(...marks) {
  return { marks, presentation: PRESENTATION };
}

describe('layout', () => {
  it('draws the 10 cm grid where it fits, whichever view was requested', () => {
    expect(
      layOutGrid('fitted', { width: 820, height: 900 }, SCALE),
    ).toMatchObject({ view: 'full', cellCount: 20, cellSize: 30 });
  });

  it('defaults to a true-size quadrant on a phone', () => {
    expect(layOutGrid('full', PHONE_FIELD, SCALE)).toMatchObject({
      view: 'upperLeft',
      cellCount: 10,
      cellSize: 30,
    });
  });

  it('reports the real cell size of the fitted grid', () => {
    expect(layOutGrid('fitted', PHONE_FIELD, SCALE)).toMatchObject({
      cellCount: 20,
      cellMm: 3,
      cellSize: 18,
    });
  });

  it('offers only the fitted grid when a quadrant does not fit', () => {
    expect(listGridViews({ width: 700, height: 250 }, SCALE)).toEqual([
      'fitted',
    ]);
  });

  it.each([
    [5, 286],
    [3.25, 186],
  ])('gives %d mm cells 1° at %i mm', (cellMm, expectedMm) => {
    expect(calculateOneDegreeDistanceMm(cellMm)).toBeCloseTo(expectedMm, 0);
  });

  it.each([
    [300, 18.9],
    [400, 14.3],
  ])(
    'gives the 10 cm grid at %i mm a field of %d°',
    (distanceMm, expectedDeg) => {
      expect(calculateGridAnglesDeg(5, distanceMm).gridDeg).toBeCloseTo(
        expectedDeg,
        1,
      );
    },
  );
});

describe.each([
  ['upperLeft', { x: -8, y: -7 }, [300, 300], 'M300.00 300.00L0.00 0.00'],
  ['upperRight', { x: 2, y: -7 }, [0, 300], 'M0.00 300.00L300.00 0.00'],
  ['lowerLeft', { x: -8, y: 3 }, [300, 0], 'M300.00 0.00L0.00 300.00'],
  ['lowerRight', { x: 2, y: 3 }, [0, 0], 'M0.00 0.00L300.00 300.00'],
])(
  'the %s quadrant',
  (view, expectedCell, expectedFixation, expectedDiagonal) => {
    const layout = layOutGrid(view, PHONE_FIELD, SCALE);

    it('maps a touch to its grid cell', () => {
      expect(convertPositionToCell({ x: 60, y: 90 }, layout)).toEqual(
        expectedCell,
      );
    });

    it('has the fixation dot at its inner corner', () => {
      const [leftX, y, radius] = createFixationPath(layout, ORIGIN)
        .match(/-?[\d.]+/g)
        .map(Number);
      expect([Math.round(leftX + radius), y]).toEqual(expectedFixation);
    });

    it('has one diagonal from the dot to its outer corner', () => {
      expect(createDiagonalsPath(layout, ORIGIN)).toBe(expectedDiagonal);
    });
  },
);

describe('marks', () => {
  it('maps a touch on the fitted grid to its cell', () => {
    expect(
      convertPositionToCell(
        { x: 216, y: 54 },
        layOutGrid('fitted', PHONE_FIELD, SCALE),
      ),
    ).toEqual({ x: 2, y: -7 });
  });

  it('clamps a touch that leaves the quadrant', () => {
    expect(
      convertPositionToCell(
        { x: 400, y: -20 },
        layOutGrid('upperLeft', PHONE_FIELD, SCALE),
      ),
    ).toEqual({ x: 0, y: -10 });
  });

  it('drops a point that repeats the last one', () => {
    expect(extendPolyline([ORIGIN], { x: 0.01, y: 0 })).toEqual([ORIGIN]);
  });

  it.each([
    ['right', { x: 4, y: -4 }, 'upper temporal'],
    ['left', { x: 4, y: -4 }, 'upper nasal'],
    ['right', { x: -4, y: 4 }, 'lower nasal'],
    ['left', { x: -4, y: 4 }, 'lower temporal'],
    ['right', { x: 0.5, y: 0.5 }, 'central'],
  ])('names the %s eye’s field at %j as %s', (eye, cell, expectedArea) => {
    expect(listFieldAreas([cell], eye)).toEqual([expectedArea]);
  });
});

describe('summary', () => {
  const mark = createMark([{ x: 2, y: -7 }]);

  it('tells an untested eye from one with nothing marked', () => {
    expect(summarizeAmsler({ left: createRecord() }, 'm')).toMatchObject({
      title: 'Amsler grid · Left eye',
      value: 'Nothing marked',
      readings: [{ value: 'Not tested' }, { value: 'Nothing marked' }],
    });
  });

  it('names both eyes when both are marked', () => {
    expect(
      summarizeAmsler(
        { right: createRecord(mark), left: createRecord(mark) },
        'm',
      ).value,
    ).toBe('Marked in both eyes');
  });

  it('saves marks made at another cell size as a separate drawing', () => {
    const fittedMark = createMark(mark.cells, {
      presentation: { ...PRESENTATION, cellMm: 3 },
    });
    expect(
      summarizeAmsler(
        { right: createRecord(mark, fittedMark) },
        'm',
      ).drawings.map(drawing => drawing.caption),
    ).toEqual([
      expect.stringContaining('5 mm cells of 0.95° at 30 cm'),
      expect.stringContaining('3 mm cells of 0.57° at 30 cm'),
    ]);
  });

  it('survives storage as JSON', () => {
    const summary = summarizeAmsler({ right: createRecord(mark) }, 'm');
    expect(
      resultSummarySchema.parse(JSON.parse(JSON.stringify(summary))),
    ).toEqual(summary);
  });
});
