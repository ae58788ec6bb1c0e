import { PNG } from 'pngjs';

import { launchBrowser, openPreview } from '../../scripts/browser.mjs';

/** Registers the hooks for one browser a test file, and returns a function that opens the preview in it. */
export function setUpBrowser() {
  let browser;
  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(() =>
    Promise.all(browser.contexts().map(context => context.close())),
  );
  afterAll(() => browser.close());
  return (query, device?) => openPreview(browser, query, device);
}

/** The rendered pixels of the patient's field, as { width, height, data } in RGBA. */
export async function captureStimulus(page) {
  return PNG.sync.read(await page.getByTestId('stimulus').screenshot());
}

/** How much of a pixel is covered by black ink on white, from 0 to 1. */
export function getInkCoverage(image, x, y) {
  return 1 - image.data[4 * (y * image.width + x) + 1] / 255;
}

/** The height of all ink, counting the top and bottom rows by their darkest pixel's coverage. */
export function measureInkHeightPx(image) {
  const rowCoverages = [];
  for (let y = 0; y < image.height; y++) {
    let coverage = 0;
    for (let x = 0; x < image.width; x++) {
      coverage = Math.max(coverage, getInkCoverage(image, x, y));
    }
    rowCoverages.push(coverage);
  }
  const topIndex = rowCoverages.findIndex(coverage => coverage > 0);
  const bottomIndex = rowCoverages.findLastIndex(coverage => coverage > 0);
  return (
    bottomIndex -
    topIndex -
    1 +
    rowCoverages[topIndex] +
    rowCoverages[bottomIndex]
  );
}
