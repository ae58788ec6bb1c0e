import { PNG } from 'pngjs';

import { activateControl } from './chartControls';
import { listInkRegions } from './inkRegions';
import { setUpBrowser } from './pixels';

const openPreview = setUpBrowser();

jest.setTimeout(600_000);

const MAX_LOG_ERROR = 0.01;
const STEP_LABELS = Array.from({ length: 15 }, (_, index) =>
  (0.15 * (index + 1)).toFixed(2),
);
// IEC 61966-2-1, for codes above 10.
const LUMINANCES = Array.from(
  { length: 256 },
  (_, code) => ((code / 255 + 0.055) / 1.055) ** 2.4,
);

const DEVICES = [2, 2.625, 3].flatMap(pixelRatio =>
  [0, 47].map(topInset => ({
    width: 400,
    height: 840,
    pixelRatio,
    insets: topInset ? { top: topInset, bottom: 34 } : {},
  })),
);

/** The whole viewport: a clipped screenshot is rasterised again, off the screen's pixel grid. */
async function captureViewport(page) {
  return PNG.sync.read(await page.screenshot());
}

/** −log10 of each letter's Weber contrast, over the pixels that lie wholly inside it. */
async function measureLetterLogCs(page) {
  const image = await captureViewport(page);
  const maskStyle = await page.addStyleTag({
    content: `body * { visibility: hidden }
      [data-testid="stimulus"] * { visibility: visible }
      [data-testid="stimulus"] { visibility: visible; background: #FFF; box-shadow: 0 0 0 999px #FFF }
      [data-testid="base-gray"], [data-testid="lighter-rows"] { fill: #000 }`,
  });
  const mask = await captureViewport(page);
  await maskStyle.evaluate(element => element.remove());
  return listInkRegions(mask, 1)
    .filter(region => region.length > 100)
    .map(region => {
      const luminanceSum = region.reduce(
        (sum, index) => sum + LUMINANCES[image.data[4 * index + 1]],
        0,
      );
      return -Math.log10(1 - luminanceSum / region.length);
    });
}

async function measureWorstError(page, expectedLogCs, expectedLetterCount) {
  const logCsValues = await measureLetterLogCs(page);
  expect(logCsValues).toHaveLength(expectedLetterCount);
  return Math.max(...logCsValues.map(logCs => Math.abs(logCs - expectedLogCs)));
}

function openChart(query, device) {
  return openPreview(`${query}&pxPerMm=${6 * device.pixelRatio}`, device);
}

describe.each(DEVICES)('pixel ratio $pixelRatio, insets $insets', device => {
  it('draws every letter of every step within 0.01 log of its label', async () => {
    const { page } = await openChart('tool=letter-contrast', device);
    const errors = [];
    for (const label of STEP_LABELS) {
      await activateControl(page, 'radio', `Step ${label}`);
      await page.getByTestId('readout').getByText(label).waitFor();
      errors.push(await measureWorstError(page, Number(label), 3));
    }
    expect(Math.max(...errors)).toBeLessThan(MAX_LOG_ERROR);
  });

  it('draws low-contrast letters within 0.01 log of 25%, 10% and 2.5%', async () => {
    const { page } = await openChart(
      'tool=low-contrast-acuity&lineLogMar=0.1',
      device,
    );
    const errors = [];
    for (const percent of [25, 10, 2.5]) {
      await page.getByText(`${percent}%`, { exact: true }).waitFor();
      errors.push(await measureWorstError(page, 2 - Math.log10(percent), 5));
      await activateControl(page, 'button', `${percent}%`);
    }
    expect(Math.max(...errors)).toBeLessThan(MAX_LOG_ERROR);
  });
});
