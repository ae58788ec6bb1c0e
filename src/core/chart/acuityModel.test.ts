import { measurePathBounds } from '../../../test/measurePathBounds';
import { TUMBLING_E } from '../optotypes/tumblingE';
import { createAcuityModel } from './acuityModel';
import { isAnswerKeyLegible } from './answerKeyLegibility';

const SCALE = { pxPerMm: 18, pixelRatio: 3, isCalibrated: true };
const PHONE_FIELD = { width: 390, height: 560 };
const LEVELS = [0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.1, 0, -0.1, -0.2, -0.3];

function createPage(options, request = {}) {
  return createAcuityModel({
    optotypeSet: TUMBLING_E,
    distanceMm: 3000,
    scale: SCALE,
    levels: LEVELS,
    layout: 'multiLine',
    ...options,
  }).createPage({ level: 0.5, fieldSize: PHONE_FIELD, seed: 7, ...request });
}

describe('multi-line view', () => {
  it('separates two rows by the height of the smaller one', () => {
    const [upper, lower] = createPage({}).rows.map(({ drawing }) =>
      measurePathBounds(drawing.optotypePath),
    );
    expect(lower.top - upper.top - upper.height).toBeCloseTo(lower.height, 2);
    expect(upper.height / lower.height).toBeCloseTo(1.2589, 3);
  });

  it('shows as many rows as fit', () => {
    // 82.8 + 2 × (65.8 + 52.2 + 41.5 + 33.0) = 468 dp, and the next row needs 52 more.
    expect(createPage({}).rows.map(row => row.level)).toEqual([
      0.5, 0.4, 0.3, 0.2, 0.1,
    ]);
  });

  it('uses the room of a tablet', () => {
    const { rows } = createPage({}, { fieldSize: { width: 820, height: 960 } });
    expect(rows.map(row => row.answers.length)).toEqual(Array(9).fill(5));
  });

  it('stops at the display resolution', () => {
    const { rows } = createPage({ distanceMm: 300 });
    expect(rows.at(-1).level).toBe(-0.1);
  });

  it('draws no crowding bars', () => {
    const { rows } = createPage({ hasCrowding: true });
    expect(rows[0].drawing.crowdingPath).toBe('');
  });
});

it.each(['single', 'line'])(
  'pages through the same five optotypes in the %s layout',
  layout => {
    const [{ answers: expectedAnswers }] = createPage(
      { layout: 'line' },
      { fieldSize: { width: 2000, height: 560 } },
    ).rows;
    const answers = [];
    while (answers.length < 5) {
      const page = createPage({ layout }, { firstScoredIndex: answers.length });
      answers.push(...page.rows[0].answers);
    }
    expect(answers).toEqual(expectedAnswers);
  },
);

it.each([
  { distanceMm: 3000, level: -0.3, weberContrast: 1, expected: false },
  { distanceMm: 3000, level: 0.5, weberContrast: 0.1, expected: false },
  { distanceMm: 1500, level: 0.4, weberContrast: 1, expected: false },
  { distanceMm: 1500, level: 0, weberContrast: 1, expected: true },
  { distanceMm: 1500, level: 0.7, weberContrast: 0.1, expected: true },
  { distanceMm: 400, level: 0.4, weberContrast: 1, expected: true },
])(
  'rates the answer key legible as $expected at $distanceMm mm, logMAR $level and contrast $weberContrast',
  ({ distanceMm, level, weberContrast, expected }) => {
    const page = createPage(
      { layout: 'line', distanceMm, weberContrast },
      { level },
    );
    expect(isAnswerKeyLegible(page, distanceMm, SCALE)).toBe(expected);
  },
);
