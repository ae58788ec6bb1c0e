import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  pressControl,
  renderTool,
  saveWithLabel,
} from '../../../../test/renderApp';

describe('amblyopia', () => {
  const params = {
    cause: 'strabismusOrAnisometropia',
    ageYears: '5',
    rightSnellen: '6/6',
    leftSnellen: '6/18',
  };

  it('puts the patch on the better eye', async () => {
    const services = await renderTool('amblyopia', { params });
    const { outputs } = (await saveWithLabel(services, 'Review')).content;
    expect(outputs.title).toMatch(/Left eye/);
    expect(outputs.readings).toContainEqual({
      label: 'Patch goes on',
      value: 'Right eye',
    });
  });

  it.each([
    { cause: 'deprivation' },
    { cause: 'none' },
    { rightSnellen: '6/12' },
    { ageYears: '18' },
  ])('gives no patching hours for %j', async changes => {
    await renderTool('amblyopia', { params: { ...params, ...changes } });
    expect(screen.getByTestId('result-card')).toBeOnTheScreen();
    expect(screen.queryByText('Trial regimen')).toBeNull();
  });

  it('alerts on deprivation before the form is complete', async () => {
    await renderTool('amblyopia');
    await chooseOption('Deprivation');
    expect(screen.getByText(/urgent treatment of its cause/)).toBeOnTheScreen();
  });

  it('ignores chart acuities under 3 years', async () => {
    await renderTool('amblyopia', { params });
    await enterText('Age', '2');
    expect(screen.getByTestId('pending-result')).toHaveTextContent(
      /Poorer eye by behaviour/,
    );
  });

  it('applies the referral criteria when screening', async () => {
    await renderTool('amblyopia', { params });
    await chooseOption('Screening');
    expect(
      screen.getByLabelText('Screening referral criteria: Met'),
    ).toBeOnTheScreen();
  });
});

describe('paediatric glasses', () => {
  const params = {
    ageYears: '4',
    squint: 'none',
    rightSphereD: '4',
    leftSphereD: '4',
  };

  it('lists each threshold that is met', async () => {
    await renderTool('pediatric-glasses', {
      params: { ...params, leftSphereD: '1' },
    });
    expect(
      screen.getByText('Right eye: hyperopia Hyperopic difference'),
    ).toBeOnTheScreen();
  });

  it('withdraws the undercorrection, also from the method, with esotropia', async () => {
    const services = await renderTool('pediatric-glasses', { params });
    expect(screen.getByText(/undercorrected/)).toBeOnTheScreen();
    await chooseOption('Esotropia');
    expect(
      JSON.stringify(await saveWithLabel(services, 'Esotropia')),
    ).not.toMatch(/undercorrect/i);
  });

  it('gives no result until the squint is answered', async () => {
    await renderTool('pediatric-glasses', {
      params: { ...params, squint: '' },
    });
    expect(screen.queryByTestId('result-card')).toBeNull();
  });

  it('names the eye whose cylinder lacks an axis', async () => {
    await renderTool('pediatric-glasses', {
      params: { ...params, leftCylinderD: '-1' },
    });
    expect(screen.getByTestId('pending-result')).toHaveTextContent(
      /Left eye: Enter the axis/,
    );
  });
});

describe('method selection', () => {
  it.each([
    ['amblyopia', { purpose: 'screening' }, /screening criteria$/],
    [
      'pediatric-glasses',
      { ageYears: '3', ageExtraMonths: '11' },
      /^AAO Preferred/,
    ],
    ['pediatric-glasses', { ageYears: '4' }, /^Leat/],
    [
      'pediatric-glasses',
      { ageYears: '4', squint: 'esotropia' },
      /^AAO Preferred/,
    ],
  ])(
    '%s names the method for %j before there is a result',
    async (toolId, params, expectedName) => {
      await renderTool(toolId, { params });
      expect(screen.getByText(expectedName)).toBeOnTheScreen();
    },
  );
});

describe('glasses prescribing guide', () => {
  it('shows the thresholds of the chosen age', async () => {
    await renderTool('pediatric-glasses-guide');
    await chooseOption('2 years');
    expect(
      screen.getByLabelText('Error Hyperopia, Threshold ≥ 4.50 D'),
    ).toBeOnTheScreen();
  });

  it('opens the calculator', async () => {
    await renderTool('pediatric-glasses-guide');
    await pressControl(/Paediatric glasses/);
    expect(
      await screen.findByTestId('tool-pediatric-glasses'),
    ).toBeOnTheScreen();
  });
});

describe('retinopathy of prematurity', () => {
  it.each(['Yes', 'Plus', 'Stage 4'])(
    'alerts on %p before the form is complete',
    async answer => {
      await renderTool('rop-classification');
      await chooseOption(answer);
      expect(screen.getByText(/is urgent/)).toBeOnTheScreen();
    },
  );

  it('saves type 1 with an alert', async () => {
    const services = await renderTool('rop-classification', {
      params: {
        isAggressive: 'no',
        vesselState: 'none',
        stage: '3',
        eye: 'left',
      },
    });
    await chooseOption('Zone I');
    expect(
      (await saveWithLabel(services, 'Week 34')).content.outputs,
    ).toMatchObject({
      value: 'Type 1',
      alert: expect.any(String),
    });
  });
});
