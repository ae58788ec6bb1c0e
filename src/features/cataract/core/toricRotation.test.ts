import fc from 'fast-check';

import {
  expectWithinTolerance,
  listOpticsExamples,
} from '../../../../test/fixtures/opticsExamples';
import { transposePrescription } from '../../../core/prescription';
import { getFlatMeridianDeg, subtractAstigmatism } from './astigmatism';
import {
  applyIncision,
  calculateAstigmatismFromRefraction,
  calculateToricRotation,
  predictRefractionAfterRotation,
} from './toricRotation';

const SEEDED = { seed: 3, numRuns: 1000 };
const axisArbitrary = fc.integer({ min: 0, max: 180 });
const cylinderArbitrary = fc.integer({ min: 0, max: 48 }).map(step => step / 4);
const lensArbitrary = fc.record({
  iolCylinderAtCorneaD: cylinderArbitrary,
  iolAxisDeg: axisArbitrary,
});

function rotateFromRefraction(refraction, vertexDistanceMm, lens) {
  return calculateToricRotation(
    calculateAstigmatismFromRefraction(refraction, vertexDistanceMm, lens),
    lens,
  );
}

describe('induced astigmatism', () => {
  it.each(listOpticsExamples('surgicallyInducedAstigmatism'))(
    'matches $id',
    example => {
      const { inputs } = example;
      const induced = subtractAstigmatism(
        {
          cylinderD: inputs.postopCylinderD,
          steepMeridianDeg: inputs.postopSteepMeridianDeg,
        },
        {
          cylinderD: inputs.preopCylinderD,
          steepMeridianDeg: inputs.preopSteepMeridianDeg,
        },
      );
      expectWithinTolerance(
        {
          siaD: induced.cylinderD,
          flattenedMeridianDeg: getFlatMeridianDeg(induced),
        },
        example,
      );
    },
  );
});

describe('calculateToricRotation', () => {
  it.each(listOpticsExamples('toricResidual'))('matches $id', example => {
    const { cornealCylinderD, steepMeridianDeg, siaD, incisionMeridianDeg } =
      example.inputs;
    const cornea = applyIncision(
      { cylinderD: cornealCylinderD, steepMeridianDeg },
      siaD,
      incisionMeridianDeg,
    );
    const { currentResidual } = calculateToricRotation(cornea, example.inputs);
    expectWithinTolerance(
      {
        residualCylinderD: currentResidual.cylinderD,
        residualSteepMeridianDeg: currentResidual.steepMeridianDeg,
      },
      example,
    );
  });

  it.each(listOpticsExamples('toricRotation'))('matches $id', example => {
    const { inputs } = example;
    const rotation = rotateFromRefraction(
      inputs,
      inputs.vertexDistanceMm,
      inputs,
    );
    expectWithinTolerance(
      { ...rotation, residualCylinderD: rotation.idealResidual.cylinderD },
      example,
    );
  });

  it('finds an axis that no other axis improves on', () => {
    const eyeArbitrary = fc.record({
      cylinderD: cylinderArbitrary,
      steepMeridianDeg: axisArbitrary,
    });
    fc.assert(
      fc.property(eyeArbitrary, lensArbitrary, (eyeAstigmatism, lens) => {
        const { currentResidual, idealResidual } = calculateToricRotation(
          eyeAstigmatism,
          lens,
        );
        return idealResidual.cylinderD <= currentResidual.cylinderD + 1e-9;
      }),
      SEEDED,
    );
  });

  it('gives the same rotation for both cylinder forms', () => {
    const refraction = { sphereD: 0.75, cylinderD: -1.5, axisDeg: 40 };
    const lens = { iolCylinderAtCorneaD: 2.57, iolAxisDeg: 70 };
    expect(
      rotateFromRefraction(transposePrescription(refraction), 12, lens)
        .anticlockwiseRotationDeg,
    ).toBeCloseTo(17.76, 1);
  });

  it.each([
    ['a spherical eye', 0, 2],
    ['a spherical lens', 2, 0],
  ])('gives no rotation for %s', (_, cylinderD, iolCylinderAtCorneaD) => {
    const rotation = calculateToricRotation(
      { cylinderD, steepMeridianDeg: 90 },
      { iolCylinderAtCorneaD, iolAxisDeg: 30 },
    );
    expect(rotation.anticlockwiseRotationDeg).toBe(0);
  });
});

describe('predictRefractionAfterRotation', () => {
  it.each([
    { sphereD: -2, cylinderD: -1, axisDeg: 180 },
    { sphereD: -3, cylinderD: 1, axisDeg: 90 },
  ])('returns %p for a lens that is already aligned', refraction => {
    const { idealResidual } = rotateFromRefraction(refraction, 12, {
      iolCylinderAtCorneaD: 2,
      iolAxisDeg: 90,
    });
    expectWithinTolerance(
      predictRefractionAfterRotation(refraction, 12, idealResidual),
      {
        expected: refraction,
        tolerance: 1e-9,
      },
    );
  });
});
