import { listOpticsExamples } from '../../../../test/fixtures/opticsExamples';
import { calculateSulcusPowerD, isInSulcusTable } from './sulcusPower';

describe('sulcus power', () => {
  it.each(listOpticsExamples('sulcusAdjustment'))(
    'matches $id',
    ({ inputs, expected }) => {
      expect(calculateSulcusPowerD(inputs.bagPowerD)).toBe(
        expected.sulcusPowerD,
      );
    },
  );

  it('subtracts nothing for a captured optic', () => {
    expect(calculateSulcusPowerD(30, true)).toBe(30);
  });

  it('covers +5 to +30 D', () => {
    expect([4.5, 5, 30, 30.5].map(isInSulcusTable)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });
});
