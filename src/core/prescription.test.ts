import fc from 'fast-check';

import {
  expectWithinTolerance,
  listOpticsExamples,
} from '../../test/fixtures/opticsExamples';
import {
  calculateSphericalEquivalentD,
  convertToMinusCylinder,
  convertToPlusCylinder,
  convertVertex,
  formatPrescription,
  transposePrescription,
} from './prescription';

const SEEDED = { seed: 3, numRuns: 1000 };

const createQuarterSteps = (limitD: number) =>
  fc.integer({ min: -4 * limitD, max: 4 * limitD }).map(step => step / 4);

const prescriptionArbitrary = fc.record({
  sphereD: createQuarterSteps(20),
  cylinderD: createQuarterSteps(12),
  axisDeg: fc.integer({ min: 1, max: 180 }),
});

describe('transposePrescription', () => {
  it.each(listOpticsExamples('transposition'))('matches $id', example => {
    expectWithinTolerance(
      {
        ...transposePrescription(example.inputs),
        sphericalEquivalentD: calculateSphericalEquivalentD(example.inputs),
      },
      example,
    );
  });

  it('changes nothing when applied twice', () => {
    fc.assert(
      fc.property(prescriptionArbitrary, prescription => {
        expect(
          transposePrescription(transposePrescription(prescription)),
        ).toEqual(prescription);
      }),
      SEEDED,
    );
  });

  it('keeps the spherical equivalent', () => {
    fc.assert(
      fc.property(
        prescriptionArbitrary,
        prescription =>
          calculateSphericalEquivalentD(transposePrescription(prescription)) ===
          calculateSphericalEquivalentD(prescription),
      ),
      SEEDED,
    );
  });

  it('gives the requested cylinder sign', () => {
    fc.assert(
      fc.property(
        prescriptionArbitrary,
        prescription =>
          convertToMinusCylinder(prescription).cylinderD <= 0 &&
          convertToPlusCylinder(prescription).cylinderD >= 0,
      ),
      SEEDED,
    );
  });
});

describe('convertVertex', () => {
  it.each(listOpticsExamples('vertexConversion'))('matches $id', example => {
    const { fromVertexMm, toVertexMm, ...powers } = example.inputs;
    expectWithinTolerance(
      convertVertex({ ...powers, axisDeg: 90 }, fromVertexMm, toVertexMm),
      example,
    );
  });

  it('is undone by the opposite move', () => {
    const vertexArbitrary = fc.integer({ min: 0, max: 25 });
    fc.assert(
      fc.property(
        prescriptionArbitrary,
        vertexArbitrary,
        vertexArbitrary,
        (prescription, fromMm, toMm) => {
          expectWithinTolerance(
            convertVertex(
              convertVertex(prescription, fromMm, toMm),
              toMm,
              fromMm,
            ),
            {
              expected: prescription,
              tolerance: 1e-9,
            },
          );
        },
      ),
      SEEDED,
    );
  });
});

describe('formatPrescription', () => {
  it.each([
    [1.5, -0.75, 90, '+1.50 / −0.75 × 90°'],
    [-2, 0, 90, '−2.00 DS'],
    [0, 0, 180, 'Plano'],
    [0, 1, 0, 'Plano / +1.00 × 180°'],
    [-0.004, -0.004, 45, 'Plano'],
  ])(
    'writes %p, %p at %p as %p',
    (sphereD, cylinderD, axisDeg, expectedText) => {
      expect(formatPrescription({ sphereD, cylinderD, axisDeg })).toBe(
        expectedText,
      );
    },
  );
});
