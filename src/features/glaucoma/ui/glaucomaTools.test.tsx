import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  pressControl,
  renderTool,
  saveWithLabel,
} from '../../../../test/renderApp';

describe('the Schiøtz converter', () => {
  it('converts a reading once the load is chosen', async () => {
    await renderTool('schiotz-converter');
    await enterText('Scale reading', '5');
    expect(screen.queryByTestId('result-card')).toBeNull();

    await chooseOption('5.5 g');
    expect(screen.getByLabelText('Pressure: 17.3 mmHg')).toBeOnTheScreen();
    expect(
      screen.getByText(/Check against the cited source/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['5.5', '13.5', /^Below 4$/],
    ['5.5', '5.2', /table lists readings of 0 to 20, in steps of 0.5/],
    ['10', '3', /Repeat with a heavier load/],
    ['15', '3', /Repeat with another tonometer/],
  ])(
    'at %s g and a reading of %s shows %p',
    async (plungerLoadG, scaleReading, expectedText) => {
      await renderTool('schiotz-converter', {
        params: { plungerLoadG, scaleReading },
      });
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('pressure correction', () => {
  const params = { eye: 'left', measuredMmHg: '20', cornealThicknessUm: '475' };

  it('leads with the measured value and lists the methods beside one another', async () => {
    const services = await renderTool('iop-correction', { params });
    const { content } = await saveWithLabel(services, 'Case A');
    expect(content.outputs).toMatchObject({
      title: 'Measured pressure · Left eye',
      value: '20',
      description: expect.stringMatching(/No correction formula is validated/),
      readings: ['23.2', '23.0', '23.2', '25.0'].map(text => ({
        value: `${text} mmHg`,
      })),
      warnings: [expect.stringMatching(/unproven: Dresden\.$/)],
    });
  });

  it.each(['444', '646'])(
    'gives the range and no number at %s µm',
    async cornealThicknessUm => {
      await renderTool('iop-correction', {
        params: { ...params, cornealThicknessUm },
      });
      expect(screen.getByText(/between 445 and 645 µm/)).toBeOnTheScreen();
      expect(screen.queryByTestId('result-card')).toBeNull();
    },
  );

  it('states the exclusions when the cornea is not marked as altered', async () => {
    const services = await renderTool('iop-correction', { params });
    const { content } = await saveWithLabel(services, 'Case A');
    expect(content.outputs.notes).toContainEqual(
      expect.stringMatching(/not valid after refractive surgery/),
    );
  });

  it('gives no number for an altered cornea', async () => {
    await renderTool('iop-correction', { params });
    await pressControl('Altered cornea', 'checkbox');
    expect(
      screen.getByText(/not valid after refractive surgery/),
    ).toBeOnTheScreen();
  });
});

describe('angle grading', () => {
  it.each([
    [
      'Van Herick',
      [
        ['1 or more', 4],
        ['Over ½, under 1', 3],
        ['Over ¼, up to ½', 3],
        ['¼', 2],
        ['Under ¼', 1],
        ['Contact', 0],
      ],
    ],
    [
      'Shaffer',
      [
        ['35 to 45°', 4],
        ['20 to 35°', 3],
        ['20°', 2],
        ['10°', 1],
        ['0°', 0],
      ],
    ],
  ])('gives each %s picture its grade', async (examination, expectedGrades) => {
    await renderTool('angle-grading', { params: { eye: 'right' } });
    await chooseOption(examination);
    for (const [label, grade] of expectedGrades) {
      await chooseOption(label);
      expect(
        screen.getByLabelText(`${examination} · Right eye: Grade ${grade}`),
      ).toBeOnTheScreen();
    }
  });

  it('does not carry a Van Herick grade over to Shaffer', async () => {
    await renderTool('angle-grading', {
      params: { eye: 'right', depthToThicknessRatio: '0.25' },
    });
    expect(screen.getByText(/calls for gonioscopy/)).toBeOnTheScreen();
    await chooseOption('Shaffer');
    expect(screen.queryByTestId('result-card')).toBeNull();
  });
});
