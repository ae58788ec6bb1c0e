import fc from 'fast-check';

import { createPinholeScene } from '../../../../test/fakes/createPinholeScene';
import { readCaliper } from './caliper';
import { measureLids } from './lidMeasures';
import { listLidSteps } from './lidSteps';
import { summarizeLids } from './lidSummary';
import { createPhotoResult } from './photoResult';
import { findFirstProblem } from './pointProblems';
import { parseRulerTexts } from './rulerEntry';

const RIGHT = { mrd1Mm: 4.5, mrd2Mm: 5 };
const LEFT = { mrd1Mm: 2.5, mrd2Mm: 5 };

function createSetup(scaleSource, lengthMm, changes = {}) {
  return {
    testedEye: 'both',
    scaleSource,
    reference: { lengthMm, isAverage: false },
    ...changes,
  };
}

const CORNEA_SETUP = createSetup('right', 11.7);
const DISTANCE_SETUP = createSetup('distance', 63);
const scene = createPinholeScene();
const points = scene.projectEyes(RIGHT, LEFT);

describe('measureLids', () => {
  const createTenths = (min, max) =>
    fc.integer({ min: 10 * min, max: 10 * max }).map(value => value / 10);
  const eyeGeometry = fc.record({
    mrd1Mm: createTenths(-2, 8),
    mrd2Mm: createTenths(3, 8),
    fissureWidthMm: createTenths(22, 32),
    cornealDiameterMm: createTenths(10, 13),
  });
  const sceneOptions = fc.record({
    depthMm: fc.integer({ min: 200, max: 450 }),
    tiltDeg: fc.integer({ min: -40, max: 40 }),
  });

  it('gives each eye its own values within 0.2 mm, at any head tilt and from any scale', () => {
    fc.assert(
      fc.property(
        sceneOptions,
        eyeGeometry,
        eyeGeometry,
        fc.constantFrom('right', 'left', 'distance'),
        (options, right, left, scaleSource) => {
          const eyes = { right, left };
          const setup = createSetup(
            scaleSource,
            eyes[scaleSource]?.cornealDiameterMm ?? 63,
          );
          const tiltedScene = createPinholeScene(options);
          const tiltedPoints = tiltedScene.projectEyes(right, left);
          expect(
            findFirstProblem(listLidSteps(setup), tiltedPoints, [
              tiltedScene.face,
            ]),
          ).toBeNull();
          const measures = measureLids(setup, tiltedPoints);
          for (const [eye, geometry] of Object.entries(eyes)) {
            expect(measures[eye]).toEqual({
              mrd1Mm: expect.closeTo(geometry.mrd1Mm),
              mrd2Mm: expect.closeTo(geometry.mrd2Mm),
              fissureWidthMm: expect.closeTo(geometry.fissureWidthMm),
              upperScleralShowMm: expect.closeTo(
                Math.max(0, geometry.mrd1Mm - 5.3),
              ),
              lowerScleralShowMm: expect.closeTo(
                Math.max(0, geometry.mrd2Mm - 5.3),
              ),
              cornealDiameterMm:
                eye === scaleSource
                  ? undefined
                  : expect.closeTo(geometry.cornealDiameterMm),
            });
          }
        },
      ),
      { seed: 6, numRuns: 300 },
    );
  });

  it('ignores a sideways error in a lid point', () => {
    const shiftedPoints = {
      ...points,
      'right.upperLid': scene.project(-29, -4.5),
    };
    expect(measureLids(CORNEA_SETUP, shiftedPoints).right.mrd1Mm).toBeCloseTo(
      4.5,
    );
  });

  it('reports neither cornea when an assumed diameter set the scale', () => {
    const setup = {
      ...CORNEA_SETUP,
      reference: { lengthMm: 11.7, isAverage: true },
    };
    const { right, left } = measureLids(setup, points);
    expect([right.cornealDiameterMm, left.cornealDiameterMm]).toEqual([
      undefined,
      undefined,
    ]);
  });
});

it('asks only for the reflex and limbus of an untested eye that sets the scale', () => {
  const steps = listLidSteps({ ...CORNEA_SETUP, testedEye: 'left' }).filter(
    step => step.eye === 'right',
  );
  expect(steps.map(step => [step.landmark, step.skipLabel])).toEqual([
    ['reflex', undefined],
    ['nasalLimbus', undefined],
    ['temporalLimbus', undefined],
  ]);
});

describe('findFirstProblem', () => {
  const findProblem = (changes, faces = [scene.face]) =>
    findFirstProblem(
      listLidSteps(CORNEA_SETUP),
      { ...points, ...changes },
      faces,
    );

  it.each([
    ['right.reflex', 31.5, 0, /That is the patient’s left eye/],
    ['left.reflex', -31.5, 0, /That is the patient’s right eye/],
    ['right.upperLid', 31.5, -2.5, /That is the patient’s left eye/],
    ['left.lowerLid', -31.5, 5, /That is the patient’s right eye/],
    ['right.upperLid', -31.5, -60, /too far/],
    ['right.lowerLid', -31.5, -6, /below the upper lid/],
    ['left.nasalLimbus', 37, 0, /side of the nose/],
    ['left.outerCanthus', 18, 0, /side of the ear/],
    ['right.temporalLimbus', -60, 0, /do not span a cornea/],
    ['right.upperLimbus', -31.5, -5.3, /between the reflex and the upper lid/],
    ['right.lowerLimbus', -31.5, 5.3, /between the reflex and the lower lid/],
  ])('rejects %s at (%d, %d) mm', (id, xMm, yMm, expectedMessage) => {
    expect(findProblem({ [id]: scene.project(xMm, yMm) })).toMatch(
      expectedMessage,
    );
  });

  it('rejects swapped reflexes when no face was found', () => {
    const changes = {
      'right.reflex': points['left.reflex'],
      'left.reflex': points['right.reflex'],
    };
    expect(findProblem(changes, [])).toMatch(/right eye must be on the left/);
  });

  it('rejects a face that covers too few pixels', () => {
    expect(
      findProblem(
        createPinholeScene({ depthMm: 2000 }).projectEyes(RIGHT, LEFT),
        [],
      ),
    ).toMatch(/too close together/);
  });
});

describe('summarizeLids', () => {
  // Origin: ptosis amount as the fellow eye's MRD1 of 4.5 mm minus the measured MRD1.
  it.each([
    [2.5, '2.0'],
    [1.5, '3.0'],
    [0.5, '4.0'],
    [-1, '5.5'],
  ])(
    'compares an MRD1 of %d mm with the fellow eye',
    (mrd1Mm, expectedText) => {
      const { description } = summarizeLids({
        right: { mrd1Mm },
        left: { mrd1Mm: 4.5 },
      });
      expect(description).toBe(`MRD1 is ${expectedText} mm less on the right.`);
    },
  );

  it('names a single eye and shows a fissure height that adds up', () => {
    const summary = summarizeLids({ left: { mrd1Mm: -1.04, mrd2Mm: 5.06 } });
    expect(summary).toMatchObject({ title: 'MRD1 · Left eye', value: '−1.0' });
    expect(summary.tables[0].rows).toEqual([
      ['MRD1', '−1.0'],
      ['MRD2', '5.1'],
      ['Fissure height', '4.1'],
    ]);
  });
});

describe('createPhotoResult', () => {
  const createOutputs = (setup, changes = {}) =>
    createPhotoResult(
      {
        setup,
        photo: scene.photo,
        faces: [scene.face],
        points,
        calipers: [],
        ...changes,
      },
      'm',
    ).outputs;

  it.each([
    [CORNEA_SETUP, 'Right cornea, 11.7 mm'],
    [DISTANCE_SETUP, 'Distance estimate, 40 cm'],
  ])('says which scale was used', (setup, expectedScale) => {
    expect(createOutputs(setup)).toMatchObject({
      readings: [{ label: 'Scale', value: expectedScale }],
      warnings: [],
    });
  });

  it('warns of a turned head', () => {
    expect(
      createOutputs(CORNEA_SETUP, {
        faces: [{ ...scene.face, absoluteYawDeg: 12 }],
      }).warnings,
    ).toEqual([expect.stringContaining('turned about 12°')]);
  });

  it('warns of corneas that differ', () => {
    const unequalPoints = scene.projectEyes(RIGHT, {
      ...LEFT,
      cornealDiameterMm: 12.87,
    });
    expect(
      createOutputs(CORNEA_SETUP, { points: unequalPoints }).warnings,
    ).toEqual([expect.stringContaining('differ by 10%')]);
  });
});

it('carries the scale to a caliper on a nearer, tilted photo', () => {
  const secondScene = createPinholeScene({ depthMm: 250, tiltDeg: 12 });
  const caliperPoints = {
    ...secondScene.projectEyes(RIGHT, LEFT),
    start: secondScene.project(31.5, 1),
    end: secondScene.project(31.5, 4),
  };
  // The first photo has 7.5 px per mm.
  expect(readCaliper(points, caliperPoints, true)).toMatchObject({
    lengthPx: expect.closeTo(3 * 7.5),
    eye: 'left',
  });
});

it.each([
  [{}, 'Enter MRD1 for at least one eye'],
  [{ 'left.mrd1Mm': '40' }, 'Left MRD1 must be between −8 and +12 mm'],
  [
    { 'left.mrd1Mm': '-6', 'left.mrd2Mm': '5' },
    'MRD1 and MRD2 cannot add up to less than zero',
  ],
])('rejects the ruler entry %j', (texts, message) => {
  expect(parseRulerTexts(texts)).toEqual({ status: 'incomplete', message });
});
