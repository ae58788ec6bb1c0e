import fc from 'fast-check';

import {
  ACTIVITY_SIGN_LABELS,
  calculateActivityScore,
  detectProgression,
  PROGRESSION_LABELS,
} from './activityScore';
import { classifyEugogoSeverity, listEugogoFeatures } from './eugogo';
import fixtures from './fixtures/examples.json';
import {
  calculateInflammatoryIndex,
  calculateRestrictionPoints,
  calculateVisaScore,
  INFLAMMATORY_SIGN_LABELS,
} from './visa';

const OPTIONS = { seed: 7, numRuns: 300 };

function createItems(labels, presentCount) {
  return Object.fromEntries(
    Object.keys(labels).map((name, index) => [name, index < presentCount]),
  );
}

function createItemArbitraries(labels) {
  return Object.fromEntries(
    Object.keys(labels).map(name => [name, fc.boolean()]),
  );
}

/** Replacing one finding with its value in `worstFindings` must not lower `calculateRank`. */
function assertMonotonic(arbitraries, worstFindings, calculateRank) {
  fc.assert(
    fc.property(
      fc.record(arbitraries),
      fc.constantFrom(...Object.keys(worstFindings)),
      (findings, name) =>
        calculateRank({ ...findings, [name]: worstFindings[name] }) >=
        calculateRank(findings),
    ),
    OPTIONS,
  );
}

describe('clinical activity score', () => {
  const previous = {
    proptosisMm: 14.4,
    excursionDeg: 40,
    logMar: Math.log10(60 / 20),
  };

  it.each(fixtures.clinicalActivityScore.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      const progression =
        inputs.followUpItemCount === null
          ? undefined
          : createItems(PROGRESSION_LABELS, inputs.followUpItemCount);
      expect(
        calculateActivityScore(
          createItems(ACTIVITY_SIGN_LABELS, inputs.baselineItemCount),
          progression,
        ),
      ).toMatchObject(expected);
    },
  );

  it.each([
    [{ proptosisMm: 16.4 }, ['hasProptosisIncrease']],
    [{ proptosisMm: 16.3 }, []],
    [{ proptosisMm: 12 }, []],
    [{ excursionDeg: 32 }, ['hasExcursionLoss']],
    [{ excursionDeg: 33 }, []],
    [{ excursionDeg: 50 }, []],
    [{ logMar: Math.log10(70 / 20) }, ['hasAcuityLoss']],
    [{ logMar: Math.log10(63 / 20) }, []],
    [{ logMar: 0 }, []],
  ])('detects in %j the progression %j', (changes, expectedNames) => {
    const progression = detectProgression(previous, {
      ...previous,
      ...changes,
    });
    expect(Object.keys(progression).filter(name => progression[name])).toEqual(
      expectedNames,
    );
  });

  it('never falls for a worse finding', () => {
    const labels = { ...ACTIVITY_SIGN_LABELS, ...PROGRESSION_LABELS };
    assertMonotonic(
      createItemArbitraries(labels),
      createItems(labels, 10),
      items => calculateActivityScore(items, items).score,
    );
  });
});

describe('EUGOGO severity', () => {
  it.each(fixtures.eugogoSeverity.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      const cornealThreat = inputs.hasCornealBreakdown
        ? 'cornealBreakdown'
        : 'none';
      const sightThreat = inputs.hasOpticNeuropathy
        ? 'opticNeuropathy'
        : cornealThreat;
      expect(
        classifyEugogoSeverity(sightThreat, listEugogoFeatures(inputs)),
      ).toBe(expected.severity);
    },
  );

  it('never falls for a worse finding', () => {
    const order = [
      'mild',
      'borderline',
      'moderateToSevere',
      'sightThreatening',
    ];
    assertMonotonic(
      {
        sightThreat: fc.constantFrom('none', 'none', 'cornealBreakdown'),
        lidRetractionMm: fc.nat(4),
        exophthalmosAboveNormalMm: fc.nat(6),
        softTissue: fc.constantFrom('none', 'mild', 'moderate'),
        diplopia: fc.constantFrom('none', 'intermittent', 'inconstant'),
      },
      {
        sightThreat: 'both',
        lidRetractionMm: 10,
        exophthalmosAboveNormalMm: 15,
        softTissue: 'severe',
        diplopia: 'constant',
      },
      findings =>
        order.indexOf(
          classifyEugogoSeverity(
            findings.sightThreat,
            listEugogoFeatures(findings),
          ),
        ),
    );
  });
});

describe('VISA', () => {
  const worstFindings = {
    ...createItems(INFLAMMATORY_SIGN_LABELS, 6),
    hasOpticNeuropathy: true,
    chemosisPoints: 2,
    lidEdemaPoints: 2,
    diplopiaPoints: 3,
    worstDuctionDeg: 0,
    appearancePoints: 3,
  };

  it.each(fixtures.visaInflammatoryIndex.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      expect(
        calculateInflammatoryIndex({
          ...inputs,
          hasAcheAtRest: inputs.acheAtRestPoints === 1,
          hasAcheWithGaze: inputs.acheWithGazePoints === 1,
          hasLidRedness: inputs.lidRednessPoints === 1,
          hasConjunctivalRedness: inputs.conjunctivalRednessPoints === 1,
          hasCaruncularEdema: inputs.caruncularEdemaPoints === 1,
          hasDiurnalVariation: inputs.diurnalVariationPoints === 1,
        }),
      ).toEqual(expected);
    },
  );

  it.each(fixtures.visaRestriction.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      expect(calculateRestrictionPoints(inputs.ductionDeg)).toBe(
        expected.points,
      );
    },
  );

  it('has a maximum of 1 + 10 + 6 + 3', () => {
    const { sections, totalPoints } = calculateVisaScore(worstFindings);
    expect([...sections.map(section => section.points), totalPoints]).toEqual([
      1, 10, 6, 3, 20,
    ]);
  });

  it('never falls for a worse finding', () => {
    assertMonotonic(
      {
        ...createItemArbitraries(INFLAMMATORY_SIGN_LABELS),
        hasOpticNeuropathy: fc.boolean(),
        chemosisPoints: fc.nat(2),
        lidEdemaPoints: fc.nat(2),
        diplopiaPoints: fc.nat(3),
        worstDuctionDeg: fc.nat(70),
        appearancePoints: fc.nat(3),
      },
      worstFindings,
      findings => calculateVisaScore(findings).totalPoints,
    );
  });
});
