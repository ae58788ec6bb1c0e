import { createPinholeScene } from '../../../../test/fakes/createPinholeScene';
import {
  calibrateFocalLengthRatio,
  estimateDistance,
  findSegmentProblem,
} from './distanceEstimate';
import { findRangeProblem } from './distanceResult';

function imageSeparation(options) {
  const { photo, face } = createPinholeScene(options);
  return {
    photo,
    segment: [face.rightEye, face.leftEye],
    lengthMm: 63,
    yawDeg: 0,
  };
}

it('rounds the distance to 1 cm', () => {
  expect(
    estimateDistance(imageSeparation({ depthMm: 2466 }), 1, 3000).distanceMm,
  ).toBe(2470);
});

it('propagates the errors of the length, the pixels and the focal length', () => {
  // 3000 mm × √((1/63)² + (2/63)² + 0.03²) = 139 mm.
  expect(
    estimateDistance(imageSeparation({ depthMm: 3000 }), 1, 3000).uncertaintyMm,
  ).toBe(140);
});

it.each([
  ['eyeSeparation', 40, 14.9, null],
  ['eyeSeparation', 39.9, 0, 'tooFewPixels'],
  ['eyeSeparation', 200, 15, 'headTurned'],
  ['irisWidth', 20, 0, null],
  ['irisWidth', 19.9, 0, 'tooFewPixels'],
  ['irisWidth', 0, 0, 'tooFewPixels'],
])(
  'judges %s of %d px at a yaw of %d° as %s',
  (reference, lengthPx, yawDeg, expected) => {
    expect(
      findSegmentProblem(
        reference,
        [
          { x: 0, y: 0 },
          { x: lengthPx, y: 0 },
        ],
        yawDeg,
      ),
    ).toBe(expected);
  },
);

it('calibrates to the focal length over the long side', () => {
  expect(
    calibrateFocalLengthRatio(imageSeparation({ depthMm: 500 }), 500),
  ).toBeCloseTo(0.75, 6);
});

it('rejects a calibration that no phone camera could give', () => {
  expect(
    calibrateFocalLengthRatio(imageSeparation({ depthMm: 2000 }), 400),
  ).toBeNull();
});

it.each([
  [300, null],
  [6000, null],
  [290, 'This test needs 30 cm to 6.0 m. Move farther away and measure again.'],
  [6010, 'This test needs 30 cm to 6.0 m. Move closer and measure again.'],
])('checks %d mm against the range of the tool', (distanceMm, expected) => {
  expect(findRangeProblem(distanceMm, { minMm: 300, maxMm: 6000 }, 'm')).toBe(
    expected,
  );
});
