import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  pressControl,
  renderTool,
  saveWithLabel,
  withinField,
} from '../../../../test/renderApp';

const TOOL_IDS = ['thyroid-activity', 'thyroid-eugogo', 'thyroid-visa'];
const ACTIVITY = {
  sightThreat: 'none',
  eye: 'left',
  hasAcheAtRest: 'true',
  hasChemosis: 'true',
};
const VISA = {
  ...ACTIVITY,
  chemosis: '2',
  lidEdema: '0',
  visaDiplopia: '2',
  worstDuctionDeg: '30',
  appearance: '1',
};

async function openLink(name, toolId) {
  await pressControl(name);
  await screen.findByTestId(`tool-${toolId}`);
}

describe('thyroid tools', () => {
  it.each(TOOL_IDS)(
    '%s gives no result for an untouched form',
    async toolId => {
      await renderTool(toolId);
      expect(screen.queryByTestId('result-card')).toBeNull();
    },
  );

  it.each(TOOL_IDS)(
    '%s alerts on optic neuropathy with no other answer',
    async toolId => {
      await renderTool(toolId);
      await chooseOption('Optic neuropathy');
      expect(screen.getByText(/needs immediate referral/)).toBeOnTheScreen();
    },
  );

  it.each(TOOL_IDS)('%s saves the alert with the result', async toolId => {
    const services = await renderTool(toolId, {
      params: { ...VISA, sightThreat: 'cornealBreakdown' },
    });
    expect(
      (await saveWithLabel(services, 'Urgent')).content.outputs.alert,
    ).toMatch(/corneal breakdown/);
  });
});

describe('clinical activity score', () => {
  it('labels three signs as active by convention', async () => {
    await renderTool('thyroid-activity', { params: ACTIVITY });
    await pressControl('Eyelid redness', 'checkbox');
    expect(
      screen.getByText('Active (by the scoring convention)'),
    ).toBeOnTheScreen();
  });

  it('shows both totals at follow-up', async () => {
    const measurements = {
      previousProptosisMm: '20',
      currentProptosisMm: '22',
      previousExcursionDeg: '40',
      currentExcursionDeg: '40',
      previousAcuity: '6/6',
      currentAcuity: '6/9',
    };
    await renderTool('thyroid-activity', {
      params: { ...ACTIVITY, ...measurements, visit: 'followUp' },
    });
    expect(screen.getByText('2 of 7, not active')).toBeOnTheScreen();
    expect(screen.getByText('4 of 10, active')).toBeOnTheScreen();
  });
});

describe('links between the scores', () => {
  it('carries a sign from the activity score into VISA', async () => {
    await renderTool('thyroid-activity', { params: ACTIVITY });
    await openLink(/VISA/, 'thyroid-visa');
    expect(
      screen.getByRole('checkbox', { name: 'Retrobulbar ache at rest' }),
    ).toBeChecked();
  });

  it('leaves a present chemosis for VISA to grade', async () => {
    await renderTool('thyroid-activity', { params: ACTIVITY });
    await openLink(/VISA/, 'thyroid-visa');
    expect(
      withinField('chemosis').queryByRole('radio', { checked: true }),
    ).toBeNull();
  });

  it('carries graded chemosis from VISA into the activity score', async () => {
    await renderTool('thyroid-visa', { params: VISA });
    await openLink(/Clinical activity score/, 'thyroid-activity');
    expect(
      screen.getByLabelText('Clinical activity score · Left eye: 2 of 7'),
    ).toBeOnTheScreen();
  });

  it('does not carry diplopia from VISA into EUGOGO', async () => {
    await renderTool('thyroid-visa', { params: VISA });
    await openLink(/EUGOGO/, 'thyroid-eugogo');
    expect(
      withinField('gormanDiplopia').queryByRole('radio', { checked: true }),
    ).toBeNull();
  });

  it('carries a sight-threatening finding out of EUGOGO', async () => {
    await renderTool('thyroid-eugogo', { params: { sightThreat: 'both' } });
    await openLink(/VISA/, 'thyroid-visa');
    expect(screen.getByText(/needs immediate referral/)).toBeOnTheScreen();
  });
});
