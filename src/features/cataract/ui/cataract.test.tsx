import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  pressControl,
  renderTool,
  saveWithLabel,
  withinField,
} from '../../../../test/renderApp';

const SRK_PARAMS = {
  axialLengthMm: '23.5',
  meanKeratometryD: '44',
  aConstant: '118.4',
};
// OpenEyes' SRK/T gives 14.001 D for this eye, in which SRK/T is the suited formula.
const LONG_RIGHT_EYE = {
  eye: 'right',
  keratometryEntry: 'mean',
  rightAxialLengthMm: '27',
  rightMeanKeratometryD: '42',
  rightTargetRefractionD: '-1',
  aConstant: '119.1',
};

function expectHeadline(expectedName: string | RegExp) {
  expect(screen.getByTestId('result-card')).toHaveAccessibleName(expectedName);
}

function expectBlocked(expectedPattern: RegExp) {
  expect(screen.getByTestId('pending-result')).toHaveTextContent(
    expectedPattern,
  );
}

describe('srk', () => {
  it('names the eye once it is chosen', async () => {
    await renderTool('srk', { params: SRK_PARAMS });
    expect(
      screen.queryByRole('radio', { name: /eye/, checked: true }),
    ).toBeNull();
    await chooseOption('Left eye');
    expectHeadline('Lens power · Left eye: 20.05 D');
  });

  it('shows SRK/T for the same eye', async () => {
    await renderTool('srk', { params: SRK_PARAMS });
    expect(screen.getByText('20.04 D')).toBeOnTheScreen();
  });

  it('converts K from the chosen index', async () => {
    await renderTool('srk', { params: SRK_PARAMS });
    await chooseOption('1.332');
    // 118.4 − 58.75 − 0.9 × 44 × 337.5 / 332.
    expectHeadline('Lens power: 19.39 D');
  });

  it('warns where it departs from SRK/T', async () => {
    await renderTool('srk', { params: { ...SRK_PARAMS, axialLengthMm: '20' } });
    expect(screen.getByText(/^SRK differs from SRK\/T/)).toBeOnTheScreen();
  });

  it('carries the eye and its values to the comparison', async () => {
    await renderTool('srk', { params: { ...SRK_PARAMS, eye: 'left' } });
    await pressControl('Lens power comparison');
    expect(
      withinField('leftAxialLengthMm').getByLabelText('Axial length'),
    ).toHaveDisplayValue('23.5');
    expect(screen.getByTestId('tool-iol-power')).toHaveTextContent(
      /SRK\/T ★20.04 D/,
    );
  });
});

describe('iol-power', () => {
  it('leads with the suited formula', async () => {
    await renderTool('iol-power', { params: LONG_RIGHT_EYE });
    expectHeadline('Lens power · Right eye: 14.00 D');
  });

  it.each([
    [{}, ['Assumes no previous refractive surgery.']],
    [{ rightCornealSurgery: 'myopicLaser' }, []],
    [
      {
        eye: 'both',
        leftAxialLengthMm: '27',
        leftMeanKeratometryD: '38',
        leftCornealSurgery: 'myopicLaser',
      },
      ['Right eye: assumes no previous refractive surgery.'],
    ],
  ])(
    'states the assumed surgical history for %j',
    async (params, expectedNotes) => {
      const services = await renderTool('iol-power', {
        params: { ...LONG_RIGHT_EYE, ...params },
      });
      const { notes } = (await saveWithLabel(services, 'Plan')).content.outputs;
      expect(notes.filter(note => /refractive surgery/.test(note))).toEqual(
        expectedNotes,
      );
    },
  );

  it('does not move a measurement to the other eye', async () => {
    await renderTool('iol-power', { params: LONG_RIGHT_EYE });
    await chooseOption('Left eye');
    expect(screen.getByLabelText('Axial length')).toHaveDisplayValue('');
  });

  it('saves both eyes with the inputs labelled by eye', async () => {
    const services = await renderTool('iol-power', { params: LONG_RIGHT_EYE });
    await chooseOption('Both eyes');
    await enterText('Axial length', '26.5', withinField('leftAxialLengthMm'));
    await enterText('Mean K', '42', withinField('leftMeanKeratometryD'));
    const { content } = await saveWithLabel(services, 'Both');
    expect(content.outputs.value).toMatch(/^R 14.00 · L \d/);
    expect(content.inputs).toContainEqual({
      label: 'Left eye · Axial length',
      value: '26.5 mm',
    });
  });

  it('accepts a K under 35 D only after myopic laser', async () => {
    await renderTool('iol-power', {
      params: { ...LONG_RIGHT_EYE, rightMeanKeratometryD: '33' },
    });
    expect(
      screen.getByText('Mean K must be between 35 and 55 D'),
    ).toBeOnTheScreen();
    await chooseOption('Myopic laser');
    expect(
      screen.getByText(/By Shammas-PL, after myopic laser/),
    ).toBeOnTheScreen();
  });

  it.each([
    [{ rightCornealSurgery: 'other' }, /Right eye: no formula here applies/],
    [{ hasMoreConstants: 'true', a0Mm: '1' }, /all three Haigis constants/],
    [
      {
        hasMoreConstants: 'true',
        rightAnteriorChamberDepthMm: '3',
        a0Mm: '9',
        a1: '0.4',
        a2: '0.1',
      },
      /Haigis constants give an impossible lens position/,
    ],
  ])('gives no power for %p', async (params, expectedPattern) => {
    await renderTool('iol-power', { params: { ...LONG_RIGHT_EYE, ...params } });
    expectBlocked(expectedPattern);
  });
});

describe('pediatric-iol', () => {
  it.each([
    [{}, []],
    [{ axialLengthMm: '28' }, [/over 25 mm/]],
    [{ k1D: '38', k2D: '38' }, [/under 41 D/]],
    [{ k1D: '45', k2D: '49' }, [/astigmatism is 4.00 D/]],
    [{ targetRefractionD: '-5' }, [/Check its sign/]],
  ])(
    'asks for a recheck of %j only as expected at 3 years',
    async (changes, expectedPatterns) => {
      const services = await renderTool('pediatric-iol', {
        params: {
          eye: 'left',
          ageYears: '3',
          axialLengthMm: '21',
          k1D: '47',
          k2D: '48',
          aConstant: '118.4',
          ...changes,
        },
      });
      const { warnings } = (await saveWithLabel(services, 'Plan')).content
        .outputs;
      expect(warnings.filter(warning => /Recheck|sign/.test(warning))).toEqual(
        expectedPatterns.map(pattern => expect.stringMatching(pattern)),
      );
    },
  );

  it('waits for the months of a child under 1 year', async () => {
    await renderTool('pediatric-iol', {
      params: {
        eye: 'left',
        ageYears: '0',
        axialLengthMm: '19',
        k1D: '46',
        k2D: '47',
        aConstant: '118.4',
      },
    });
    expectBlocked(/enter the months/);
    await enterText('Months', '9');
    expect(
      screen.getByText(/^Closest to the \+7.00 D target/),
    ).toBeOnTheScreen();
  });
});

describe('sulcus-iol', () => {
  it('reduces the power unless the optic is captured', async () => {
    await renderTool('sulcus-iol', { params: { bagPowerD: '22' } });
    expectHeadline('Sulcus power: 21.00 D');
    await pressControl('Optic capture', 'checkbox');
    expectHeadline('With optic capture: 22.00 D');
  });
});

describe('toric-rotation', () => {
  it('completes the eye and axis that the alignment tool passes, and saves the diagram', async () => {
    const services = await renderTool('toric-rotation', {
      params: { eye: 'right', iolAxisDeg: '70' },
    });
    await enterText('Lens cylinder', '2.57');
    await enterText('Sphere', '+0.75');
    expectBlocked(/Still needed: Cylinder/);
    await enterText('Cylinder', '-1.5');
    await enterText('Axis', '40');
    expectHeadline('Rotation to best axis · Right eye: 18° anticlockwise');
    expect(
      (await saveWithLabel(services, 'Toric')).content.outputs.drawings,
    ).toHaveLength(1);
  });

  it('does not ignore an incision whose flattening is empty', async () => {
    await renderTool('toric-rotation', {
      params: {
        eye: 'left',
        source: 'keratometry',
        iolAxisDeg: '95',
        iolCylinderAtCorneaD: '2',
        cornealCylinderD: '2',
        steepMeridianDeg: '90',
        incisionMeridianDeg: '120',
      },
    });
    expectBlocked(/Enter the incision’s flattening/);
  });

  it('says when a rotation offers little benefit', async () => {
    await renderTool('toric-rotation', {
      params: {
        eye: 'left',
        source: 'keratometry',
        iolAxisDeg: '95',
        iolCylinderAtCorneaD: '2',
        cornealCylinderD: '2',
        steepMeridianDeg: '90',
      },
    });
    expectHeadline(/: 5° clockwise$/);
    expect(screen.getByText(/little benefit/)).toBeOnTheScreen();
  });
});

describe('induced-astigmatism', () => {
  it('shows a meridian only for a change', async () => {
    await renderTool('induced-astigmatism', {
      params: {
        preopCylinderD: '1',
        preopSteepMeridianDeg: '90',
        postopCylinderD: '1',
        postopSteepMeridianDeg: '90',
      },
    });
    expect(screen.queryByText('Flattened at')).toBeNull();
    await enterText(
      'Steep meridian',
      '100',
      withinField('postopSteepMeridianDeg'),
    );
    expectHeadline('Induced astigmatism: 0.35 D');
    expect(screen.getByText('50°')).toBeOnTheScreen();
  });
});
