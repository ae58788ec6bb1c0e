import {
  fitWorthPattern,
  interpretWorthResponse,
  WORTH_RESPONSES,
} from './worth';

const SCALE = { pxPerMm: 18, pixelRatio: 3, isCalibrated: true };
const LARGE_FIELD = { width: 1000, height: 1000 };

function interpretLabel(label, redLensEye) {
  const { value, description } = interpretWorthResponse(
    WORTH_RESPONSES.find(response => response.label === label),
    redLensEye,
  );
  return `${value}. ${description}`;
}

// The red-right column is the textbook table. An eye's image is seen opposite to its deviation.
describe.each([
  ['4 dots', /^Fusion/, /^Fusion/],
  ['2 red', /^Left eye suppressed/, /^Right eye suppressed/],
  ['3 green', /^Right eye suppressed/, /^Left eye suppressed/],
  ['2, then 3', /^Alternating/, /^Alternating/],
  ['5, red right', /^Uncrossed diplopia.* eso /, /^Crossed diplopia.* exo /],
  ['5, red left', /^Crossed diplopia.* exo /, /^Uncrossed diplopia.* eso /],
  ['5, red lower', /^Vertical.*right hyper/, /^Vertical.*left hyper/],
  ['5, red higher', /^Vertical.*left hyper/, /^Vertical.*right hyper/],
  [
    '5, red lower right',
    /^Uncrossed.* eso .*right hyper/,
    /^Crossed.* exo .*left hyper/,
  ],
  [
    '5, red lower left',
    /^Crossed.* exo .*right hyper/,
    /^Uncrossed.* eso .*left hyper/,
  ],
  [
    '5, red upper right',
    /^Uncrossed.* eso .*left hyper/,
    /^Crossed.* exo .*right hyper/,
  ],
  [
    '5, red upper left',
    /^Crossed.* exo .*left hyper/,
    /^Uncrossed.* eso .*right hyper/,
  ],
])('response "%s"', (label, expectedForRedRight, expectedForRedLeft) => {
  it('is interpreted with the red lens over the right eye', () => {
    expect(interpretLabel(label, 'right')).toMatch(expectedForRedRight);
  });

  it('is interpreted with the red lens over the left eye', () => {
    expect(interpretLabel(label, 'left')).toMatch(expectedForRedLeft);
  });
});

it.each([
  [330, 6, 34.6],
  [3000, 1.25, 65.5],
  [6000, 1.25, 130.9],
])(
  'draws the pattern at %i mm as %d°, or %d mm',
  (distanceMm, expectedDeg, expectedMm) => {
    expect(fitWorthPattern(distanceMm, LARGE_FIELD, SCALE)).toMatchObject({
      angleDeg: expect.closeTo(expectedDeg, 6),
      sizeMm: expect.closeTo(expectedMm, 1),
      isReduced: false,
    });
  },
);

it('reports the true angle of a pattern that is reduced to fit', () => {
  // 360 dp is 60 mm, which subtends 0.573° at 6 m.
  expect(
    fitWorthPattern(6000, { width: 376, height: 600 }, SCALE),
  ).toMatchObject({
    sizeDp: expect.closeTo(360, 6),
    angleDeg: expect.closeTo(0.573, 3),
    isReduced: true,
  });
});
