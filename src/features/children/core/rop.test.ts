import fc from 'fast-check';

import fixtures from './fixtures/examples.json';
import { classifyRop } from './rop';

const URGENCY_RANKS = {
  neither: 0,
  type2: 1,
  type1: 2,
  unclassifiedUrgent: 2,
  detachment: 2,
};
const VESSEL_STATES = ['none', 'prePlus', 'plus'];

describe('classifyRop', () => {
  it.each(fixtures.etropType.examples)(
    'matches $id',
    ({ inputs, expected }) => {
      expect(classifyRop({ isAggressive: false, ...inputs })).toBe(
        expected.classification,
      );
    },
  );

  it.each([4, 5])('bypasses the table at stage %p', stage => {
    expect(
      classifyRop({ isAggressive: false, zone: 3, stage, vesselState: 'none' }),
    ).toBe('detachment');
  });

  it('bypasses the table for aggressive ROP', () => {
    expect(classifyRop({ isAggressive: true })).toBe('aggressive');
  });

  it('never lowers the urgency for a worse zone, stage or vessel state', () => {
    const getRank = (zone, stage, vesselIndex) =>
      URGENCY_RANKS[
        classifyRop({
          isAggressive: false,
          zone,
          stage,
          vesselState: VESSEL_STATES[vesselIndex],
        })
      ];
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 3 }),
        fc.integer({ min: 1, max: 4 }),
        fc.nat(2),
        (zone, stage, vesselIndex) => {
          const worseRanks = [
            getRank(Math.max(1, zone - 1), stage, vesselIndex),
            getRank(zone, stage + 1, vesselIndex),
            getRank(zone, stage, Math.min(2, vesselIndex + 1)),
          ];
          return Math.min(...worseRanks) >= getRank(zone, stage, vesselIndex);
        },
      ),
      { seed: 7, numRuns: 300 },
    );
  });
});
