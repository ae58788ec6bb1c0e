import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  renderTool,
  saveWithLabel,
  withinField,
} from '../../../../test/renderApp';

describe('the diabetic retinopathy scale', () => {
  it.each([
    ['No abnormality', 'No apparent retinopathy'],
    ['Microaneurysms alone', 'Mild non-proliferative'],
    [/^New vessels/, 'Proliferative'],
  ])(
    'grades %s without the counts of an earlier choice',
    async (finding, expectedName) => {
      await renderTool('diabetic-retinopathy', {
        params: {
          eye: 'right',
          finding: 'beyondMicroaneurysms',
          irmaQuadrantCount: '2',
        },
      });
      await chooseOption(finding);
      expect(
        screen.getByLabelText(`Findings fit · Right eye: ${expectedName}`),
      ).toBeOnTheScreen();
    },
  );

  it('needs all three counts, then names the criterion that is met', async () => {
    const services = await renderTool('diabetic-retinopathy', {
      params: { eye: 'left' },
    });
    await chooseOption('More than microaneurysms');
    await chooseOption('3', withinField('severeHemorrhageQuadrantCount'));
    await chooseOption('2', withinField('venousBeadingQuadrantCount'));
    expect(screen.queryByTestId('result-card')).toBeNull();

    await chooseOption('0', withinField('irmaQuadrantCount'));
    const { content } = await saveWithLabel(services, 'Case A');
    expect(content.outputs).toMatchObject({
      value: 'Severe non-proliferative',
      description: 'Venous beading in 2 or more quadrants',
    });
  });

  it('mirrors the pictures and the title, and keeps the level, for the other eye', async () => {
    await renderTool('diabetic-retinopathy', {
      params: { eye: 'right', finding: 'microaneurysms' },
    });
    await chooseOption('Left eye');
    expect(screen.getAllByLabelText('Fundus of a left eye')).toHaveLength(4);
    expect(
      screen.getByLabelText('Findings fit · Left eye: Mild non-proliferative'),
    ).toBeOnTheScreen();
  });
});

describe('macular degeneration stages', () => {
  it('needs every answer, then follows the most severe', async () => {
    await renderTool('amd-classification', { params: { eye: 'right' } });
    await chooseOption('Medium');
    await chooseOption('Present');
    expect(screen.queryByTestId('result-card')).toBeNull();

    await chooseOption('Neither');
    expect(
      screen.getByLabelText('Findings fit · Right eye: Intermediate AMD'),
    ).toBeOnTheScreen();
    await chooseOption('Geographic atrophy');
    expect(
      screen.getByLabelText('Findings fit · Right eye: Late AMD'),
    ).toBeOnTheScreen();
  });

  it('marks the intermediate level as unchecked', async () => {
    await renderTool('amd-classification', {
      params: {
        eye: 'left',
        largestDrusen: 'medium',
        pigment: 'present',
        lateSigns: 'none',
      },
    });
    expect(
      screen.getByText(/Check against the cited source/),
    ).toBeOnTheScreen();
  });

  it('does not classify a pigmentary abnormality with small drusen', async () => {
    await renderTool('amd-classification', {
      params: {
        eye: 'left',
        largestDrusen: 'small',
        pigment: 'present',
        lateSigns: 'none',
      },
    });
    expect(
      screen.getByLabelText('Beckman level · Left eye: Not classified'),
    ).toBeOnTheScreen();
  });
});
