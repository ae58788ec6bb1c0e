import { listOpticsExamples } from '../../../../test/fixtures/opticsExamples';
import { summarizePediatricPower } from './pediatricSummary';
import {
  convertDaysToAge,
  getIatsTargetD,
  getWilsonTargetD,
} from './pediatricTarget';

const INFANT = {
  eye: 'right',
  axialLengthMm: 19,
  meanKeratometryD: 46.5,
  astigmatismD: 0,
  aConstant: 118.4,
};

describe('paediatric targets', () => {
  it.each(listOpticsExamples('pediatricTargetWilson'))(
    'matches $id',
    ({ inputs, expected }) => {
      expect(getWilsonTargetD(inputs.ageMonths)).toBe(
        expected.targetRefractionD,
      );
    },
  );

  it.each(listOpticsExamples('pediatricTargetIats'))(
    'matches $id',
    ({ inputs, expected }) => {
      expect(getIatsTargetD(convertDaysToAge(inputs.ageDays))).toBe(
        expected.targetRefractionD,
      );
    },
  );

  it.each([27, 210])('has no IATS target at %p days', ageDays => {
    expect(getIatsTargetD(convertDaysToAge(ageDays))).toBeNull();
  });

  it.each([
    [1, null],
    [2, 6],
    [6, 6],
    [7, null],
  ])(
    'gives %p completed months the IATS target %p',
    (ageMonths, expectedTargetD) => {
      expect(getIatsTargetD({ ageMonths })).toBe(expectedTargetD);
    },
  );

  it('rejects an age of 18 years', () => {
    expect(() => getWilsonTargetD(216)).toThrow(RangeError);
  });
});

describe('summarizePediatricPower', () => {
  it('calculates the power at the target for the age', () => {
    // OpenEyes' SRK/T gives 25.394 D for this eye at +6 D.
    expect(
      summarizePediatricPower({ ...INFANT, age: { ageMonths: 18 } }).readings,
    ).toEqual([
      { label: 'Target', value: '+6.00 D' },
      { label: 'SRK/T, same eye', value: '25.39 D' },
    ]);
  });

  it('keeps an entered target of zero', () => {
    const { readings } = summarizePediatricPower({
      ...INFANT,
      age: { ageMonths: 18 },
      targetRefractionD: 0,
    });
    expect(readings[0].value).toBe('0.00 D');
  });

  it('shows both targets for an infant', () => {
    const { tables } = summarizePediatricPower({
      ...INFANT,
      age: convertDaysToAge(55),
    });
    expect(tables[0].rows.map(row => row.slice(0, 2))).toEqual([
      ['Wilson', '+10.00'],
      ['IATS', '+6.00'],
    ]);
  });

  it('warns only under 18 mm about a short eye', () => {
    const listWarnings = (axialLengthMm: number) =>
      summarizePediatricPower({
        ...INFANT,
        axialLengthMm,
        age: { ageMonths: 1 },
      }).warnings.join();
    expect(listWarnings(18)).not.toMatch(/Axial length/);
    expect(listWarnings(17.9)).toMatch(/under 18 mm/);
  });
});
