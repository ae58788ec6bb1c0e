import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  renderTool,
  saveWithLabel,
  withinField,
} from '../../../../test/renderApp';

const ESOTROPIA = {
  isComplexCase: 'no',
  deviationType: 'esotropia',
  deviationPd: '30',
  procedure: 'bilateralRecession',
};

describe('surgery dosing', () => {
  it('saves the dose with its muscle drawing', async () => {
    const services = await renderTool('strabismus-dosing', {
      params: ESOTROPIA,
    });
    const { outputs } = (await saveWithLabel(services, 'Plan')).content;
    expect(outputs).toMatchObject({
      value: '4.5',
      unit: 'mm each',
      drawings: [
        { caption: expect.stringContaining('recess left medial rectus 4.5') },
      ],
    });
  });

  it('names both operations on one eye', async () => {
    await renderTool('strabismus-dosing', {
      params: { ...ESOTROPIA, procedure: 'recessResect', operatedEye: 'left' },
    });
    expect(screen.getByText('Recess 4.5 mm, resect 5.5 mm')).toBeOnTheScreen();
  });

  it('gives no dose until the type of case is answered', async () => {
    await renderTool('strabismus-dosing', {
      params: { ...ESOTROPIA, isComplexCase: '' },
    });
    expect(screen.queryByTestId('result-card')).toBeNull();
  });

  it('withdraws the dose for a restrictive, paralytic or repeat case', async () => {
    await renderTool('strabismus-dosing', { params: ESOTROPIA });
    await chooseOption('Yes');
    expect(screen.getByTestId('pending-result')).toHaveTextContent(
      /No dose is given/,
    );
  });

  it('shows both neighbouring rows between two rows', async () => {
    await renderTool('strabismus-dosing', {
      params: { ...ESOTROPIA, deviationPd: '45' },
    });
    expect(screen.getByText('Between the 40 and 50 Δ rows')).toBeOnTheScreen();
  });

  it.each([
    [{ deviationPd: '51' }, /covers 15 to 50 Δ/],
    [
      {
        deviationType: 'exotropia',
        procedure: 'bilateralResection',
        deviationPd: '45',
      },
      /covers 15 to 40 Δ/,
    ],
    [
      { deviationType: 'leftHypertropia', deviationPd: '16' },
      /covers 6 to 15 Δ/,
    ],
  ])('gives the range of the table for %j', async (params, expectedMessage) => {
    await renderTool('strabismus-dosing', {
      params: { ...ESOTROPIA, ...params },
    });
    expect(screen.getByTestId('pending-result')).toHaveTextContent(
      expectedMessage,
    );
  });

  it('cautions against recession alone at 50 PD of exotropia', async () => {
    await renderTool('strabismus-dosing', {
      params: { ...ESOTROPIA, deviationType: 'exotropia', deviationPd: '50' },
    });
    expect(screen.getByText(/include a resection/)).toBeOnTheScreen();
  });
});

describe('method selection', () => {
  it.each([
    [
      'strabismus-dosing',
      { deviationType: 'leftHypertropia' },
      'Vertical rectus rule of thumb',
    ],
    [
      'strabismus-dosing',
      { deviationType: 'exotropia' },
      'Wright’s surgical numbers',
    ],
    ['prism-converter', { mode: 'hirschberg' }, 'Hirschberg ratio'],
  ])(
    '%s names the method for %j before there is a result',
    async (toolId, params, expectedName) => {
      await renderTool(toolId, { params });
      expect(screen.getByText(expectedName)).toBeOnTheScreen();
    },
  );

  it('saves a Hirschberg estimate with its unchecked method', async () => {
    const services = await renderTool('prism-converter', {
      params: {
        mode: 'hirschberg',
        eye: 'right',
        reflexDirection: 'nasal',
        displacementMm: '1',
      },
    });
    expect(
      (await saveWithLabel(services, 'Reflex')).content.method,
    ).toMatchObject({ name: 'Hirschberg ratio', verification: 'unchecked' });
  });
});

describe('three-step test', () => {
  it('narrows the candidates before the last step', async () => {
    await renderTool('three-step-test');
    await chooseOption('Right eye');
    await chooseOption('Left gaze');
    expect(
      screen.getByText(/2 of 8 remain: Right SO, Left SR/),
    ).toBeOnTheScreen();
  });

  it('names one muscle after three answers', async () => {
    await renderTool('three-step-test', {
      params: { hypertropicEye: 'left', maxDeviationGaze: 'right' },
    });
    await chooseOption('Left tilt');
    expect(
      screen.getByLabelText('Pattern fits: Left superior oblique'),
    ).toBeOnTheScreen();
  });

  it('names no single muscle after "No difference"', async () => {
    await renderTool('three-step-test', {
      params: { hypertropicEye: 'left', maxDeviationGaze: 'right' },
    });
    await chooseOption('No difference', withinField('maxDeviationTilt'));
    expect(
      screen.getByLabelText('No single muscle: 2 candidates remain'),
    ).toBeOnTheScreen();
  });
});

describe('Kestenbaum procedure', () => {
  const params = {
    hasComplexPosture: 'no',
    faceTurnSide: 'left',
    faceTurnDeg: '30',
  };

  it('repeats the face turn in words', async () => {
    await renderTool('kestenbaum-surgery', { params });
    expect(
      screen.getByText(/to the patient’s left, eyes in right gaze/),
    ).toBeOnTheScreen();
  });

  it('says that authors differ at a boundary', async () => {
    await renderTool('kestenbaum-surgery', { params });
    expect(screen.getByText(/Authors differ .* exactly 30°/)).toBeOnTheScreen();
  });

  it.each([
    [{ hasComplexPosture: 'yes' }, /No plan is given/],
    [{ faceTurnDeg: '61' }, /15 to 60°/],
  ])('gives no plan for %j', async (changes, expectedMessage) => {
    await renderTool('kestenbaum-surgery', {
      params: { ...params, ...changes },
    });
    expect(screen.getByTestId('pending-result')).toHaveTextContent(
      expectedMessage,
    );
  });
});

describe('AC/A ratio', () => {
  it('warns of a sign error instead of labelling a negative ratio', async () => {
    await renderTool('aca-ratio', {
      params: {
        firstDeviationPd: '10',
        secondLensD: '3',
        secondDeviationPd: '25',
      },
    });
    expect(screen.getByText(/suggests a sign error/)).toBeOnTheScreen();
    expect(screen.queryByText(/customary range/)).toBeNull();
  });
});

describe('prism converter', () => {
  it('converts prism dioptres to degrees', async () => {
    await renderTool('prism-converter');
    await enterText('Prism power', '20');
    expect(screen.getByLabelText('Angle: 11.3°')).toBeOnTheScreen();
  });

  it('gives the individual range with a Hirschberg estimate', async () => {
    await renderTool('prism-converter', {
      params: { mode: 'hirschberg', eye: 'left', displacementMm: '2' },
    });
    await chooseOption('Temporal');
    expect(screen.getByText('28 to 48 Δ')).toBeOnTheScreen();
  });
});
