import fc from 'fast-check';

import { AMD_LEVEL_IDS, classifyAmd } from './amd';
import {
  classifyRetinopathy,
  RETINOPATHY_LEVEL_IDS,
} from './diabeticRetinopathy';

const NO_FINDINGS = {
  hasMicroaneurysms: false,
  hasOtherLesions: false,
  severeHemorrhageQuadrantCount: 0,
  venousBeadingQuadrantCount: 0,
  irmaQuadrantCount: 0,
  hasProliferativeSigns: false,
};

/** Takes the worse value of each finding. */
function combineFindings(first, second) {
  return Object.fromEntries(
    Object.keys(first).map(name => [
      name,
      first[name] > second[name] ? first[name] : second[name],
    ]),
  );
}

// Derived from Wilkinson et al., Ophthalmology 2003;110:1677-1682.
describe('diabetic retinopathy', () => {
  it.each([
    [{}, 'none'],
    [{ hasMicroaneurysms: true }, 'mild'],
    [{ hasOtherLesions: true }, 'moderate'],
    [
      { severeHemorrhageQuadrantCount: 3, venousBeadingQuadrantCount: 1 },
      'moderate',
    ],
    [{ severeHemorrhageQuadrantCount: 4 }, 'severe'],
    [{ venousBeadingQuadrantCount: 2 }, 'severe'],
    [{ irmaQuadrantCount: 1 }, 'severe'],
    [{ hasProliferativeSigns: true }, 'proliferative'],
  ])('classifies %j as %s', (findings, expectedLevel) => {
    expect(classifyRetinopathy({ ...NO_FINDINGS, ...findings })).toBe(
      expectedLevel,
    );
  });

  it('never lowers the level for a worse finding', () => {
    const findings = fc.record({
      hasMicroaneurysms: fc.boolean(),
      hasOtherLesions: fc.boolean(),
      severeHemorrhageQuadrantCount: fc.nat(4),
      venousBeadingQuadrantCount: fc.nat(2),
      irmaQuadrantCount: fc.nat(1),
      hasProliferativeSigns: fc.boolean(),
    });
    const getRank = item =>
      RETINOPATHY_LEVEL_IDS.indexOf(classifyRetinopathy(item));
    fc.assert(
      fc.property(
        findings,
        findings,
        (first, second) =>
          getRank(combineFindings(first, second)) >= getRank(first),
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

// Derived from Ferris et al., Ophthalmology 2013;120:844-851. The null rows are an app rule.
describe('macular degeneration', () => {
  it.each([
    ['none', false, false, 'noAgingChange'],
    ['small', false, false, 'normalAging'],
    ['medium', false, false, 'early'],
    ['medium', true, false, 'intermediate'],
    ['large', false, false, 'intermediate'],
    ['large', true, false, 'intermediate'],
    ['medium', false, true, 'late'],
    ['none', true, true, 'late'],
    ['none', true, false, null],
    ['small', true, false, null],
  ])(
    'classifies %s drusen, pigment %p and late signs %p as %p',
    (
      largestDrusen,
      hasPigmentaryAbnormality,
      hasAtrophyOrNeovascularization,
      expectedLevel,
    ) => {
      expect(
        classifyAmd({
          largestDrusen,
          hasPigmentaryAbnormality,
          hasAtrophyOrNeovascularization,
        }),
      ).toBe(expectedLevel);
    },
  );

  it('never lowers the level for a worse finding', () => {
    const findings = fc.record({
      drusenIndex: fc.nat(3),
      hasPigmentaryAbnormality: fc.boolean(),
      hasAtrophyOrNeovascularization: fc.boolean(),
    });
    const classify = ({ drusenIndex, ...signs }) =>
      classifyAmd({
        ...signs,
        largestDrusen: ['none', 'small', 'medium', 'large'][drusenIndex],
      });
    fc.assert(
      fc.property(findings, findings, (first, second) => {
        const worseLevel = classify(combineFindings(first, second));
        fc.pre(worseLevel !== null);
        return (
          AMD_LEVEL_IDS.indexOf(worseLevel) >=
          AMD_LEVEL_IDS.indexOf(classify(first))
        );
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});
