import { FIXATION_FORM, OKN_FORM, summarizeObservations } from './observations';

describe('summarizeObservations', () => {
  it('returns null when nothing is recorded', () => {
    expect(
      summarizeObservations(OKN_FORM, { 'Stripes up': undefined }, 'left'),
    ).toBeNull();
  });

  it.each([
    [OKN_FORM, { 'Stripes up': 'Absent' }, 'Absent in 1 direction'],
    [
      OKN_FORM,
      { 'Stripes up': 'Present', 'Stripes down': 'Present' },
      'Present in 2 directions',
    ],
    [
      OKN_FORM,
      { 'Stripes up': 'Absent', 'Stripes down': 'Present' },
      'Varies with direction',
    ],
    [
      FIXATION_FORM,
      { Following: 'Jerky', Fixation: 'Steady' },
      'Steady fixation · Jerky following',
    ],
  ])('gives headline %#', (form, observations, expectedValue) => {
    expect(summarizeObservations(form, observations, 'left').value).toBe(
      expectedValue,
    );
  });

  it('lists an unrecorded item as not tested', () => {
    expect(
      summarizeObservations(FIXATION_FORM, { Fixation: 'Steady' }, 'both')
        .readings,
    ).toEqual([
      { label: 'Fixation', value: 'Steady' },
      { label: 'Following', value: 'Not tested' },
    ]);
  });
});
