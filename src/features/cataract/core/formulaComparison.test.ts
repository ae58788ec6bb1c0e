import {
  listAdultWarnings,
  listInterocularWarnings,
  listPowerWarnings,
} from './biometryWarnings';
import {
  compareFormulas,
  findClosestIndex,
  getSuitedFormulas,
  selectAdultFormulas,
} from './formulaComparison';
import { summarizeBothEyes, summarizeOneEye } from './iolPowerSummary';

const PLAN = {
  axialLengthMm: 23.5,
  meanKeratometryD: 43.5,
  astigmatismD: 0,
  aConstant: 119,
  targetRefractionD: 0,
};
const HAIGIS_INPUTS = {
  anteriorChamberDepthMm: 3.3,
  a0Mm: -0.769,
  a1: 0.234,
  a2: 0.217,
};

function comparePlan(changes = {}) {
  const plan = { ...PLAN, ...changes };
  return compareFormulas(plan, selectAdultFormulas(plan));
}

describe('formula selection', () => {
  it.each([
    [21.99, ['hofferQ']],
    [22, ['srkT', 'hofferQ', 'holladay1']],
    [24.5, ['srkT', 'hofferQ', 'holladay1']],
    [24.51, ['holladay1']],
    [26, ['holladay1']],
    [26.01, ['srkT']],
  ])('suits %p mm with %p', (axialLengthMm, expectedFormulas) => {
    expect(getSuitedFormulas(axialLengthMm)).toEqual(expectedFormulas);
  });

  it.each(['anteriorChamberDepthMm', 'a0Mm'])(
    'omits Haigis without %s',
    name => {
      expect(
        comparePlan({ ...HAIGIS_INPUTS, [name]: undefined }).formulas,
      ).not.toContain('haigis');
    },
  );

  it('includes Haigis with a constant of zero', () => {
    expect(comparePlan({ ...HAIGIS_INPUTS, a0Mm: 0 }).formulas).toContain(
      'haigis',
    );
  });

  it('uses only the post-laser formulas after myopic laser', () => {
    expect(
      comparePlan({ ...HAIGIS_INPUTS, hasMyopicLaser: true }).formulas,
    ).toEqual(['haigisL', 'shammasPl']);
  });
});

describe('compareFormulas', () => {
  it('leads with the mean of the suited formulas', () => {
    // SRK/T 21.29, Hoffer Q 21.25 and Holladay 1 21.27.
    expect(comparePlan().leadingPowerD).toBeCloseTo(21.27, 2);
  });

  it('lists seven powers around the nearest step', () => {
    expect(comparePlan().rows.map(row => row.implantedPowerD)).toEqual([
      23, 22.5, 22, 21.5, 21, 20.5, 20,
    ]);
  });

  it('marks the row closest to the target', () => {
    const { rows, closestRowIndex } = comparePlan({
      axialLengthMm: 27,
      meanKeratometryD: 42,
      aConstant: 119.1,
      targetRefractionD: -1,
    });
    expect(rows[closestRowIndex].implantedPowerD).toBe(14);
  });

  it('marks the more myopic row on a tie', () => {
    expect(findClosestIndex([-0.8, -0.45, -0.05, 0.3], -0.25)).toBe(1);
  });
});

describe('warnings', () => {
  it.each([
    {},
    { axialLengthMm: 22, meanKeratometryD: 41, targetRefractionD: -3 },
    {
      axialLengthMm: 25,
      meanKeratometryD: 47,
      targetRefractionD: 1,
      astigmatismD: 2.5,
    },
    { meanKeratometryD: 37, hasMyopicLaser: true },
  ])('asks for no recheck for %p', changes => {
    expect(listAdultWarnings({ ...PLAN, ...changes })).toEqual([]);
  });

  it.each([
    [{ axialLengthMm: 21.99 }, /under 22 mm/],
    [{ axialLengthMm: 25.01 }, /over 25 mm/],
    [{ meanKeratometryD: 40.99 }, /under 41 D/],
    [{ meanKeratometryD: 47.01 }, /over 47 D/],
    [{ astigmatismD: 2.51 }, /astigmatism is 2.51 D/],
    [{ targetRefractionD: 1.25 }, /target of \+1.25 D/],
    [{ targetRefractionD: -3.25 }, /target of −3.25 D/],
  ])('asks for a recheck for %p', (changes, expectedPattern) => {
    expect(listAdultWarnings({ ...PLAN, ...changes })).toEqual([
      expect.stringMatching(expectedPattern),
    ]);
  });

  it.each([
    [{ axialLengthMm: 26, meanKeratometryD: 49 }, /SRK\/T is unreliable/],
    [{ ...HAIGIS_INPUTS, a0Mm: 0.5 }, /formulas differ/],
    [{ axialLengthMm: 32 }, /Below \+5 D/],
    [{ axialLengthMm: 19 }, /above \+34 D/],
  ])('warns about the power for %p', (changes, expectedPattern) => {
    expect(listPowerWarnings(comparePlan(changes))).toContainEqual(
      expect.stringMatching(expectedPattern),
    );
  });

  it('has no power warning for an average eye', () => {
    expect(listPowerWarnings(comparePlan(HAIGIS_INPUTS))).toEqual([]);
  });

  it.each([
    [{ axialLengthMm: 23.2 }, /0.30 mm in axial length/],
    [
      { meanKeratometryD: 44.6 },
      /1.10 D in mean K and .* in power for emmetropia/,
    ],
  ])('reports a fellow eye with %p', (changes, expectedPattern) => {
    expect(
      listInterocularWarnings(comparePlan(), comparePlan(changes)),
    ).toEqual([expect.stringMatching(expectedPattern)]);
  });

  it('does not report a difference in target as a difference between the eyes', () => {
    expect(
      listInterocularWarnings(
        comparePlan(),
        comparePlan({ targetRefractionD: -2.5 }),
      ),
    ).toEqual([]);
  });
});

describe('summaries', () => {
  it('marks only the suited formula', () => {
    const { readings } = summarizeOneEye(
      'right',
      comparePlan({ axialLengthMm: 21 }),
    );
    expect(readings.map(reading => reading.label)).toEqual([
      'SRK/T',
      'Hoffer Q ★',
      'Holladay 1',
    ]);
  });

  it('names the constants that it converted', () => {
    expect(
      summarizeOneEye(
        'right',
        comparePlan({ aConstant: 118, personalizedAcdMm: 5 }),
      ).notes,
    ).toContain(
      'Converted from the A-constant: Holladay 1 surgeon factor 1.22.',
    );
  });

  it('names the inputs that Haigis lacks', () => {
    expect(
      summarizeOneEye('right', comparePlan({ anteriorChamberDepthMm: 3 }))
        .notes,
    ).toContain('For Haigis, enter the lens’s a0, a1 and a2.');
  });

  it('keeps each formula in its own eye’s column when only one eye has had laser', () => {
    const left = comparePlan({
      axialLengthMm: 24.5,
      meanKeratometryD: 40.5,
      hasMyopicLaser: true,
    });
    const { rows } = summarizeBothEyes(comparePlan(), left).tables[0];
    expect([rows[0], rows[3]]).toEqual([
      ['SRK/T', '21.29 D ★', '–'],
      ['Shammas-PL', '–', '23.71 D'],
    ]);
  });
});

it.each([
  [{ axialLengthMm: 27, meanKeratometryD: 48 }, ['holladay1']],
  [{ axialLengthMm: 27, meanKeratometryD: 48, ...HAIGIS_INPUTS }, ['haigis']],
  [{ axialLengthMm: 24, meanKeratometryD: 51 }, ['hofferQ', 'holladay1']],
])(
  'does not lead with SRK/T where it is unreliable, as for %p',
  (changes, expectedFormulas) => {
    expect(comparePlan(changes).leadingFormulas).toEqual(expectedFormulas);
  },
);
