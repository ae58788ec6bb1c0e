import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  pressControl,
  renderTool,
} from '../../../../test/renderApp';

const SPHERES = {
  firstNeutralizingPowerD: '2.25',
  secondNeutralizingPowerD: '3',
};

function expectHeadline(expectedName: string) {
  expect(screen.getByTestId('result-card')).toHaveAccessibleName(expectedName);
}

describe('retinoscopy', () => {
  it('waits for the angle of unequal lenses', async () => {
    await renderTool('retinoscopy', { params: SPHERES });
    expect(screen.getByText(/enter the angle of the first/)).toBeOnTheScreen();
    await enterText('Its meridian', '180');
    expectHeadline('Net retinoscopy: +1.50 / −0.75 × 90°');
  });

  it('needs no angle for equal lenses', async () => {
    await renderTool('retinoscopy', {
      params: { ...SPHERES, firstNeutralizingPowerD: '3' },
    });
    expectHeadline('Net retinoscopy: +1.50 DS');
  });

  it('turns a streak orientation by 90°', async () => {
    await renderTool('retinoscopy', { params: SPHERES });
    await chooseOption('Streak orientation');
    await enterText('Its streak', '90');
    expectHeadline('Net retinoscopy: +1.50 / −0.75 × 90°');
  });

  it('deducts only the cycloplegia when a working lens is in place', async () => {
    await renderTool('retinoscopy', {
      params: {
        technique: 'cylinder',
        sphereD: '4',
        cylinderD: '1',
        axisDeg: '95',
        cycloplegicDeductionD: '0.5',
      },
    });
    await pressControl('Working-distance lens in place', 'checkbox');
    expectHeadline('Net retinoscopy: +3.50 / +1.00 × 95°');
  });
});

describe('near-add', () => {
  it('uses the minimum amplitude for the age', async () => {
    await renderTool('near-add', { params: { ageYears: '52' } });
    expectHeadline('Tentative add: +1.50 D');
  });

  it('uses a measured amplitude of zero', async () => {
    await renderTool('near-add', { params: { ageYears: '30' } });
    await chooseOption('Measured');
    await enterText('Amplitude', '0');
    expectHeadline('Tentative add: +2.50 D');
  });
});

describe('kestenbaum-add', () => {
  it('gives an add for poor acuity, and refers better acuity to the near add', async () => {
    await renderTool('kestenbaum-add', { params: { snellen: '20/200' } });
    expectHeadline('Starting add: +10.00 D');
    await enterText('Best-corrected distance acuity', '20/40');
    expect(screen.getByText(/use the Near add tool/)).toBeOnTheScreen();
  });
});

describe('prescription-converter', () => {
  it('converts each meridian to the cornea', async () => {
    await renderTool('prescription-converter', {
      params: {
        sphereD: '-8',
        cylinderD: '-2',
        axisDeg: '10',
        toVertexMm: '0',
      },
    });
    expectHeadline('At the cornea: −7.30 / −1.63 × 10°');
    expect(screen.getByText('−7.25 / −1.75 × 10°')).toBeOnTheScreen();
  });

  it('gives no result when the focal point lies at the new vertex', async () => {
    await renderTool('prescription-converter', {
      params: {
        sphereD: '30',
        cylinderD: '10',
        axisDeg: '90',
        fromVertexMm: '25',
        toVertexMm: '0',
      },
    });
    expect(screen.getByText(/would exceed 50 D/)).toBeOnTheScreen();
  });
});
