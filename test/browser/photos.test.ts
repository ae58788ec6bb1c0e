import { PNG } from 'pngjs';

import { setUpBrowser } from './pixels';

const openPreview = setUpBrowser();

// The preview's drawn face, in mm: see FACE_MM in dev/standIns/drawScene.ts.
const EYES = [
  { centerMm: -31.5, nasalSign: 1, mrd1Mm: 4.5 },
  { centerMm: 31.5, nasalSign: -1, mrd1Mm: 2.5 },
];
const FOCAL_LENGTH_RATIO = 0.75;

const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).last().click();
const clickRadio = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();
const updateDevice = (page, changes) =>
  page.evaluate(value => window.previewDevice.update(value), changes);

/** Where the still shows the point (xMm, yMm) of the drawn face, in whole dp as a finger would give it. */
async function locateOnStill(page, { faceDistanceMm, rollDeg }, xMm, yMm) {
  const { x, y, width, height } = await page.getByTestId('still').boundingBox();
  const dpPerMm = (FOCAL_LENGTH_RATIO * height) / faceDistanceMm;
  const roll = (rollDeg * Math.PI) / 180;
  return [
    Math.round(
      x + width / 2 + dpPerMm * (xMm * Math.cos(roll) - yMm * Math.sin(roll)),
    ),
    Math.round(
      y + height / 2 + dpPerMm * (xMm * Math.sin(roll) + yMm * Math.cos(roll)),
    ),
  ];
}

async function markPoint(page, scene, xMm, yMm, buttonName = 'Next') {
  await page.mouse.click(...(await locateOnStill(page, scene, xMm, yMm)));
  await clickButton(page, buttonName);
}

async function readBrightness(page, [x, y]) {
  const { data } = PNG.sync.read(
    await page.screenshot({ clip: { x, y, width: 1, height: 1 } }),
  );
  return data[1];
}

async function readDistanceMm(page) {
  const label = await page
    .getByTestId('result-card')
    .getAttribute('aria-label');
  const [, value, unit] = label.match(/([\d.]+) (c?m)$/);
  return Number(value) * (unit === 'm' ? 1000 : 10);
}

it('measures distance from eye separation within 2% and applies it to the chart', async () => {
  const { page, errors } = await openPreview('tool=tumbling-e');
  for (const scene of [
    { faceDistanceMm: 400, rollDeg: 0, faceYawDeg: 0 },
    { faceDistanceMm: 1000, rollDeg: 20, faceYawDeg: 12 },
    { faceDistanceMm: 2000, rollDeg: -10, faceYawDeg: 0 },
  ]) {
    await updateDevice(page, scene);
    await clickButton(page, 'Measure distance');
    await clickButton(page, 'Take photo');
    await clickRadio(page, 'Adult average, 63 mm');
    expect(
      Math.abs((await readDistanceMm(page)) / scene.faceDistanceMm - 1),
    ).toBeLessThan(0.02);
    await page.getByRole('button', { name: /^Use \d/ }).click();
  }
  await page.getByText('Tumbling E · 2.0 m').waitFor();
  expect(errors).toEqual([]);
});

it('measures distance from a marked iris within 2%, after calibrating the camera', async () => {
  const { page } = await openPreview('tool=distance-meter');
  await updateDevice(page, { reportsFocalLength: false, faceDistanceMm: 600 });
  await clickButton(page, 'Take photo');
  await page.getByLabel('Measured distance').fill('60');
  await page.getByLabel('Interpupillary distance').fill('63');
  await clickButton(page, 'Save calibration');

  const scene = { faceDistanceMm: 500, rollDeg: 0 };
  await updateDevice(page, scene);
  await clickButton(page, 'Take photo');
  await clickRadio(page, 'Iris width');
  await clickButton(page, 'Mark the iris');
  await page.mouse.click(...(await locateOnStill(page, scene, -31.5, 0)));
  await clickButton(page, 'Zoom in');
  await clickButton(page, 'Zoom in');
  await markPoint(page, scene, -37.35, 0);
  await markPoint(page, scene, -25.65, 0, 'Done');
  expect(Math.abs((await readDistanceMm(page)) / 500 - 1)).toBeLessThanOrEqual(
    0.02,
  );
});

it.each([
  { scale: 'Right cornea', average: 'Adult average, 11.7 mm', rollDeg: 0 },
  { scale: 'Distance estimate', average: 'Adult average, 63 mm', rollDeg: -18 },
])(
  'measures each lid within 0.2 mm from the scale "$scale" at a tilt of $rollDeg°',
  async ({ scale, average, rollDeg }) => {
    const scene = { faceDistanceMm: 250, rollDeg };
    const { page, errors } = await openPreview('tool=lid-measurement');
    await updateDevice(page, scene);
    await clickRadio(page, 'Both eyes');
    await clickRadio(page, scale);
    await clickRadio(page, average);
    await clickButton(page, 'Open the camera');
    await clickButton(page, 'Take photo');
    for (const { centerMm } of EYES) {
      // The pixels agree with the geometry: the white reflex, inside the black pupil.
      await expect(
        readBrightness(page, await locateOnStill(page, scene, centerMm, 0)),
      ).resolves.toBeGreaterThan(200);
      await expect(
        readBrightness(page, await locateOnStill(page, scene, centerMm, 1)),
      ).resolves.toBeLessThan(50);
      await markPoint(page, scene, centerMm, 0);
    }
    for (const { centerMm, nasalSign, mrd1Mm } of EYES) {
      for (const [nasalMm, yMm] of [
        [0, -mrd1Mm],
        [0, 5],
        [5.85, 0],
        [-5.85, 0],
        [14, 0],
        [-14, 0],
      ]) {
        await markPoint(page, scene, centerMm + nasalSign * nasalMm, yMm);
      }
      await clickButton(page, 'No sclera shows');
      await clickButton(page, 'No sclera shows');
    }

    await page.getByTestId('result-card').waitFor();
    const text = await page.getByTestId('tool-lid-measurement').innerText();
    const expectedRows = {
      MRD1: [4.5, 2.5],
      MRD2: [5, 5],
      'Fissure height': [9.5, 7.5],
      'Fissure width': [28, 28],
    };
    for (const [label, expectedValuesMm] of Object.entries(expectedRows)) {
      const [, ...cells] = text.match(
        new RegExp(`${label}\\s+([\\d.]+)\\s+([\\d.]+)`),
      );
      cells.forEach((cell, index) =>
        expect(Math.abs(cell - expectedValuesMm[index])).toBeLessThanOrEqual(
          0.2 + 1e-9,
        ),
      );
    }
    expect(errors).toEqual([]);
  },
);

it('drags a point with the pointer', async () => {
  const scene = { faceDistanceMm: 400, rollDeg: 0 };
  const { page } = await openPreview('tool=distance-meter');
  await clickButton(page, 'Take photo');
  await clickRadio(page, 'Iris width');
  await clickButton(page, 'Mark the iris');
  await markPoint(page, scene, -37.35, 0);
  const [x, y] = await locateOnStill(page, scene, -25.65, 0);
  await page.mouse.click(x, y);
  await page.mouse.move(x, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 30, { steps: 10 });
  await page.mouse.up();
  await clickButton(page, 'Done');
  // The marked width has about doubled.
  expect(await readDistanceMm(page)).toBeLessThan(250);
});

it('takes nine photos and saves their composite', async () => {
  const { page, errors } = await openPreview('tool=nine-gaze');
  for (let index = 0; index < 9; index++) {
    await clickButton(page, 'Take photo');
    await page
      .getByRole('button', { name: /^Retake/ })
      .nth(index)
      .waitFor();
  }
  await clickButton(page, 'Share image');
  await clickButton(page, 'Save result');
  await clickButton(page, 'Save');
  await page.getByText('Result saved').waitFor();
  expect(errors).toEqual([]);
});
