import { screen } from '@testing-library/react-native';

import { getResultLabel, markPage, startTest, openSheet } from './chartActions';
import {
  chooseOption,
  layOutView,
  PHONE_FIELD,
  pressControl,
  renderTool,
  saveWithLabel,
} from './renderApp';

beforeEach(() => {
  jest.useFakeTimers();
});

/** At 1 m, every line from 0.6 down fits a phone with all five optotypes. */
function renderChart(lineLogMar, options = {}, settings = {}) {
  return renderTool('logmar-chart', {
    pxPerMm: 18,
    preferences: {
      'distanceMm:logmar-chart': 1000,
      'chart:logmar-chart': { lineLogMar, ...settings },
    },
    ...options,
  });
}

function getOptotypePath() {
  return screen.getByTestId('optotypes').props.d;
}

describe('chart scoring', () => {
  it('cannot start until the eye and the correction are chosen', async () => {
    await renderChart(0.3);
    await pressControl('Score');
    await chooseOption('Worn');
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('gives letter-by-letter logMAR', async () => {
    await renderChart(0.3);
    await startTest({ eye: 'Left eye' });
    await markPage(0);
    await markPage(2);
    await markPage(4);
    expect(getResultLabel()).toBe('Acuity · Left eye: 0.22 logMAR');
  });

  it('saves the eye, correction, distance and calibration state', async () => {
    const services = await renderChart(0.3, { pxPerMm: null });
    await startTest({ eye: 'Both eyes', correction: 'Not worn' });
    await markPage();
    await pressControl('None read');
    const { content } = await saveWithLabel(services, 'Visit 1');
    expect(content.inputs).toEqual([
      { label: 'Eye', value: 'Both eyes' },
      { label: 'Correction', value: 'Not worn' },
      { label: 'Distance', value: '1.0 m' },
      { label: 'Screen', value: 'Not calibrated' },
      { label: 'Presentation', value: 'Line' },
    ]);
    expect(content.outputs.warnings).toEqual([
      'The screen was not calibrated, so the sizes may be wrong.',
    ]);
  });

  it('pages through all five optotypes of a line that does not fit', async () => {
    await renderChart(0.9);
    await startTest();
    expect(screen.getByText('1–3 of 5')).toBeOnTheScreen();
    await markPage();
    expect(screen.getByText('4–5 of 5')).toBeOnTheScreen();
    await markPage();
    expect(screen.getByTestId('readout')).toHaveTextContent(/^0.80/);
  });

  it('marks only the optotypes on screen as not read', async () => {
    await renderChart(0.9);
    await startTest();
    await pressControl('None read');
    expect(screen.getByText('4–5 of 5')).toBeOnTheScreen();
  });

  it('reports an inequality when the smallest line is read', async () => {
    await renderChart(-0.3);
    await startTest();
    await markPage();
    expect(getResultLabel()).toBe('Acuity · Right eye: ≤ −0.30 logMAR');
  });

  it('reports an inequality when finished early', async () => {
    await renderChart(0.3);
    await startTest();
    await markPage();
    await pressControl('Finish');
    expect(getResultLabel()).toBe('Acuity · Right eye: ≤ 0.30 logMAR');
  });

  it('shows the same optotypes again after an undo', async () => {
    await renderChart(0.3);
    await startTest();
    const expectedPath = getOptotypePath();
    await markPage();
    await pressControl('Undo');
    expect(getOptotypePath()).toBe(expectedPath);
  });

  it('returns from the result to the last line on an undo', async () => {
    await renderChart(0.3);
    await startTest();
    await markPage();
    await pressControl('None read');
    await pressControl('Undo the last answer');
    expect(screen.getByTestId('readout')).toHaveTextContent(/^0.20/);
  });

  it('scores one line at a time from the multi-line view', async () => {
    await renderChart(0.3, {}, { layout: 'multiLine' });
    await startTest();
    expect(screen.getAllByTestId('optotypes')).toHaveLength(1);
  });

  it('offers no distance control during a test', async () => {
    await renderChart(0.3);
    await startTest();
    await openSheet();
    expect(screen.queryByLabelText('Distance')).toBeNull();
  });

  it('hides answers that the patient could read until they are asked for', async () => {
    await renderChart(0.1);
    await startTest();
    expect(screen.getByRole('checkbox', { name: 'Target 1' })).toBeChecked();
    await pressControl('Answers');
    expect(
      screen.getByRole('checkbox', { name: /^Target 1, [A-Z]$/ }),
    ).toBeChecked();
  });

  it('accepts no marks while a smaller field cannot hold the line', async () => {
    await renderChart(1.3);
    await startTest();
    layOutView('stimulus', { width: 700, height: 150 });
    expect(screen.getByText('Too large at this distance')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('asks before discarding marks', async () => {
    await renderChart(0.3);
    await startTest();
    await markPage();
    await pressControl('Back');
    await pressControl('Keep');
    expect(screen.getByTestId('readout')).toHaveTextContent(/^0.20/);
  });

  it('returns to the chart without a question once the result is saved', async () => {
    const services = await renderChart(-0.3);
    await startTest();
    await markPage();
    await saveWithLabel(services, 'Visit 1');
    await pressControl('Back');
    layOutView('stimulus', PHONE_FIELD);
    expect(screen.getByRole('button', { name: 'Score' })).toBeEnabled();
  });

  it('tests the fellow eye from the same first line', async () => {
    await renderChart(0.3);
    await startTest();
    await markPage();
    await pressControl('None read');
    await startTest({ buttonName: 'Test again', eye: 'Left eye' });
    expect(screen.getByText('Left eye · 1.0 m')).toBeOnTheScreen();
    expect(screen.getByTestId('readout')).toHaveTextContent(/^0.30/);
  });

  it('lets the screen sleep on the result', async () => {
    const { device } = await renderChart(-0.3);
    await startTest();
    expect(device.isKeptAwake).toBe(true);
    await markPage();
    expect(device.isKeptAwake).toBe(false);
  });
});
