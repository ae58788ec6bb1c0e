import { screen } from '@testing-library/react-native';

import {
  enterText,
  renderTool,
  saveWithLabel,
} from '../../../../test/renderApp';

describe('ectasia risk', () => {
  const params = {
    eye: 'right',
    topography: 'normal',
    ageYears: '35',
    cornealThicknessUm: '550',
    flapThicknessUm: '110',
    sphereD: '-4',
    ablationDepthUm: '60',
  };

  async function saveOutputs(changes) {
    const services = await renderTool('ectasia-risk', {
      params: { ...params, ...changes },
    });
    return (await saveWithLabel(services, 'Plan')).content.outputs;
  }

  it('gives the score, tissue altered and bed from one form', async () => {
    expect(await saveOutputs({ ageYears: '24' })).toMatchObject({
      value: '2 points',
      readings: [{ value: '30.9%' }, { value: '380 µm' }],
    });
  });

  it('does not clear an eye for surgery on a low score', async () => {
    const { description } = await saveOutputs({
      cornealThicknessUm: '485',
      ablationDepthUm: '70',
    });
    expect(description).toBe('Low risk by the score.');
  });

  it('does not let a low score reassure at 40% of tissue altered', async () => {
    const { alert, description } = await saveOutputs({
      ablationDepthUm: '110',
    });
    expect(alert).toMatch(/high-risk threshold/);
    expect(description).not.toMatch(/may proceed/);
  });

  it.each([
    ['-3', '-1'],
    ['-4', '+1'],
  ])(
    'estimates the depth from the most myopic meridian of %s / %s',
    async (sphereD, cylinderD) => {
      const { readings, warnings } = await saveOutputs({
        sphereD,
        cylinderD,
        depthSource: 'estimate',
        opticalZoneMm: '6',
      });
      expect([readings[1].value, warnings]).toEqual([
        '392 µm',
        [expect.stringMatching(/estimate that runs low/)],
      ]);
    },
  );

  it('gives PRK a residual bed and no score', async () => {
    expect(
      await saveOutputs({ procedure: 'prk', epitheliumUm: '50' }),
    ).toMatchObject({
      value: '440 µm',
      description: expect.stringMatching(/No risk category/),
    });
  });

  it.each([
    [{ ageYears: '17' }, /18 years and over/],
    [{ sphereD: '-20.25' }, /−20 to \+10 D/],
    [{ cornealThicknessUm: '400', ablationDepthUm: '200' }, /100 to 650 µm/],
    [
      { sphereD: '+2', depthSource: 'estimate', opticalZoneMm: '6' },
      /0 to −15 D/,
    ],
  ])(
    'gives the range instead of a score for %j',
    async (changes, expectedMessage) => {
      await renderTool('ectasia-risk', { params: { ...params, ...changes } });
      expect(screen.getByTestId('pending-result')).toHaveTextContent(
        expectedMessage,
      );
    },
  );
});

describe('corneal diameter', () => {
  const params = { eye: 'left', ageYears: '3', cornealDiameterMm: '13' };

  it('alerts on glaucoma for a megalocornea in a child', async () => {
    await renderTool('corneal-diameter', { params });
    expect(screen.getByText(/Exclude glaucoma/)).toBeOnTheScreen();
  });

  it.each([
    ['11', '9.6', [/range of microcornea/]],
    ['1', '11.4', [/exclude glaucoma/]],
    ['6', '10.2', []],
  ])(
    'claims no usual range at %s months for %s mm',
    async (ageExtraMonths, cornealDiameterMm, expectedPatterns) => {
      const services = await renderTool('corneal-diameter', {
        params: { ...params, ageYears: '0', ageExtraMonths, cornealDiameterMm },
      });
      expect(
        (await saveWithLabel(services, 'Infant')).content.outputs,
      ).toMatchObject({
        description: expect.stringMatching(/no range for this age/),
        warnings: expectedPatterns.map(pattern =>
          expect.stringMatching(pattern),
        ),
      });
    },
  );

  it('does not assume a newborn when the months are empty', async () => {
    await renderTool('corneal-diameter', {
      params: { ...params, ageYears: '0' },
    });
    expect(screen.getByTestId('pending-result')).toHaveTextContent(
      /Enter the months/,
    );
  });
});

describe('cells and flare', () => {
  it('grades a cell count', async () => {
    await renderTool('uveitis-grading', { params: { eye: 'left' } });
    await enterText('Cells in a 1 × 1 mm beam', '16');
    expect(
      screen.getByLabelText('SUN grade · Left eye: 2+ cells'),
    ).toBeOnTheScreen();
  });
});
