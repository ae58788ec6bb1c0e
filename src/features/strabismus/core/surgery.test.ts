import fc from 'fast-check';

import { getFellowEye } from '../../../core/eye';
import fixtures from './fixtures/examples.json';
import {
  calculateKestenbaumDoses,
  createKestenbaumTable,
  findKestenbaumLevel,
} from './kestenbaum';
import {
  calculateVerticalOptions,
  createDoseTable,
  findHorizontalPlans,
} from './surgicalDose';

const SEED = { seed: 7 };
const MUSCLE_KEYS = {
  MR: 'MedialRectus',
  LR: 'LateralRectus',
  SR: 'SuperiorRectus',
  IR: 'InferiorRectus',
};
const ACTION_KEYS = { recess: 'RecessionMm', resect: 'ResectionMm' };
const OUT_OF_RANGE = { status: 'outOfRange' };

const eyeArbitrary = fc.constantFrom('right', 'left');
const deviationArbitrary = fc.constantFrom('esotropia', 'exotropia');

function formatDoseKey({ code, action }) {
  return MUSCLE_KEYS[code] + ACTION_KEYS[action];
}

function mirrorDoses(doses) {
  return doses.map(dose => ({ ...dose, eye: getFellowEye(dose.eye) }));
}

describe('findHorizontalPlans', () => {
  it.each(fixtures.horizontalDose.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      const rows = findHorizontalPlans(
        inputs.deviationType,
        { type: inputs.procedure, eye: 'right' },
        inputs.deviationPd,
      ).map(({ deviationPd, doses }) => ({
        deviationPd,
        ...Object.fromEntries(
          doses.map(dose => [
            formatDoseKey(dose).replace(/^./, initial => initial.toLowerCase()),
            dose.doseMm,
          ]),
        ),
      }));
      expect(rows.length > 0 ? { rows } : OUT_OF_RANGE).toEqual(expected);
    },
  );

  it('gives each eye the full figure in a bilateral procedure', () => {
    const [{ doses }] = findHorizontalPlans(
      'esotropia',
      { type: 'bilateralRecession' },
      30,
    );
    expect(doses.map(({ eye, doseMm }) => [eye, doseMm])).toEqual([
      ['right', 4.5],
      ['left', 4.5],
    ]);
  });

  it.each([
    [40, 1],
    [40.5, 0],
    [50, 0],
  ])(
    'finds, for exotropia resection at %p PD, a row count of %p',
    (deviationPd, rowCount) => {
      expect(
        findHorizontalPlans(
          'exotropia',
          { type: 'bilateralResection' },
          deviationPd,
        ),
      ).toHaveLength(rowCount);
    },
  );

  it('mirrors a recess-resect plan with the operated eye', () => {
    fc.assert(
      fc.property(
        deviationArbitrary,
        eyeArbitrary,
        fc.integer({ min: 15, max: 50 }),
        (deviation, eye, deviationPd) => {
          const listDoses = side =>
            findHorizontalPlans(
              deviation,
              { type: 'recessResect', eye: side },
              deviationPd,
            ).flatMap(plan => plan.doses);
          expect(listDoses(getFellowEye(eye))).toEqual(
            mirrorDoses(listDoses(eye)),
          );
        },
      ),
      SEED,
    );
  });

  it('never lowers a dose for a larger deviation', () => {
    const typeArbitrary = fc.constantFrom(
      'bilateralRecession',
      'bilateralResection',
      'recessResect',
    );
    fc.assert(
      fc.property(
        deviationArbitrary,
        typeArbitrary,
        fc.integer({ min: 15, max: 49 }),
        (deviation, type, deviationPd) => {
          const [smaller] = findHorizontalPlans(
            deviation,
            { type, eye: 'left' },
            deviationPd,
          );
          const [larger] = findHorizontalPlans(
            deviation,
            { type, eye: 'left' },
            deviationPd + 1,
          );
          fc.pre(larger !== undefined);
          larger.doses.forEach((dose, index) =>
            expect(dose.doseMm).toBeGreaterThanOrEqual(
              smaller.doses[index].doseMm,
            ),
          );
        },
      ),
      { ...SEED, numRuns: 500 },
    );
  });
});

describe('createDoseTable', () => {
  it('shows a dash where the table has no dose', () => {
    expect(createDoseTable('exotropia').rows.pop()).toEqual([
      '50 Δ',
      '9.0',
      '–',
      '8.5',
      '6.5',
    ]);
  });
});

describe('calculateVerticalOptions', () => {
  it.each(fixtures.verticalDose.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      const options = calculateVerticalOptions(
        inputs.hypertropicEye,
        inputs.deviationPd,
      );
      expect(
        options
          ? {
              recessionMm: options[0].doseMm,
              muscleOptions: options.map(
                ({ eye, code }) => eye + MUSCLE_KEYS[code],
              ),
            }
          : OUT_OF_RANGE,
      ).toEqual(expected);
    },
  );

  it.each([
    [5.9, undefined],
    [6, 2],
    [15, 5],
    [15.1, undefined],
  ])('gives %p PD a dose of %p mm', (deviationPd, expectedMm) => {
    expect(calculateVerticalOptions('right', deviationPd)?.[0].doseMm).toBe(
      expectedMm,
    );
  });

  it('mirrors with the hypertropic eye', () => {
    fc.assert(
      fc.property(fc.integer({ min: 6, max: 15 }), deviationPd => {
        expect(calculateVerticalOptions('left', deviationPd)).toEqual(
          mirrorDoses(calculateVerticalOptions('right', deviationPd)),
        );
      }),
      SEED,
    );
  });
});

describe('Kestenbaum-Anderson doses', () => {
  const turnArbitrary = fc.integer({ min: 15, max: 60 });
  const calculateDoses = (side, turnDeg) =>
    calculateKestenbaumDoses(
      side,
      findKestenbaumLevel(turnDeg).augmentationPercent,
    );

  it.each(fixtures.kestenbaumAnderson.examples)(
    'matches $id',
    ({ inputs: { faceTurnSide, faceTurnDeg }, expected }) => {
      const level = findKestenbaumLevel(faceTurnDeg);
      expect(
        level
          ? {
              nullZoneGaze: getFellowEye(faceTurnSide),
              augmentationPercent: level.augmentationPercent,
              ...Object.fromEntries(
                calculateDoses(faceTurnSide, faceTurnDeg).map(dose => [
                  dose.eye + formatDoseKey(dose),
                  dose.doseMm,
                ]),
              ),
            }
          : OUT_OF_RANGE,
      ).toEqual(expected);
    },
  );

  it.each([
    [15, 0],
    [60, 60],
    [60.1, undefined],
  ])('augments a turn of %p° by %p percent', (turnDeg, expectedPercent) => {
    expect(findKestenbaumLevel(turnDeg)?.augmentationPercent).toBe(
      expectedPercent,
    );
  });

  it('mirrors with the face turn', () => {
    fc.assert(
      fc.property(turnArbitrary, turnDeg => {
        expect(calculateDoses('left', turnDeg)).toEqual(
          mirrorDoses(calculateDoses('right', turnDeg)),
        );
      }),
      SEED,
    );
  });

  it('gives both eyes the same total', () => {
    fc.assert(
      fc.property(eyeArbitrary, turnArbitrary, (side, turnDeg) => {
        const differenceMm = calculateDoses(side, turnDeg).reduce(
          (sum, { eye, doseMm }) => sum + (eye === 'right' ? doseMm : -doseMm),
          0,
        );
        expect(differenceMm).toBeCloseTo(0, 9);
      }),
      SEED,
    );
  });

  it('tabulates all three doses and highlights one', () => {
    const { rows, highlightedRowIndexes } = createKestenbaumTable(
      'left',
      findKestenbaumLevel(35),
    );
    expect([rows.length, highlightedRowIndexes]).toEqual([3, [1]]);
  });
});
