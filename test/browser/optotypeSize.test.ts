import { activateControl, withSettings } from './chartControls';
import { listInkRegions, measureRegionHeightPx } from './inkRegions';
import { captureStimulus, measureInkHeightPx, setUpBrowser } from './pixels';

const openPreview = setUpBrowser();

jest.setTimeout(600_000);

const TAN_FIVE_ARCMINUTES = 0.00145444;
const PIXEL_RATIOS = [2, 2.625, 3];

async function openChart(toolId, { pixelRatio, ...parameters }) {
  const query = new URLSearchParams({ tool: toolId, ...parameters });
  const device = { width: 400, height: 840, pixelRatio };
  return (await openPreview(query.toString(), device)).page;
}

function calculateLetterHeightPx({ pxPerMm, distanceMm, lineLogMar }) {
  return distanceMm * TAN_FIVE_ARCMINUTES * 10 ** lineLogMar * pxPerMm;
}

/** A gap at the top or bottom takes 1% off a ring's height, so its width is measured too. */
function measureRingDiameterPx(image) {
  const { width, height } = image;
  const data = Buffer.alloc(image.data.length);
  for (let index = 0; index < width * height; index++) {
    const transposedIndex =
      (index % width) * height + Math.floor(index / width);
    data[4 * transposedIndex + 1] = image.data[4 * index + 1];
  }
  return Math.max(
    measureInkHeightPx(image),
    measureInkHeightPx({ width: height, height: width, data }),
  );
}

function expectTrueSize(heightPx, expectedHeightPx) {
  expect(Math.abs(heightPx - expectedHeightPx)).toBeLessThanOrEqual(
    Math.max(0.01 * expectedHeightPx, 0.3),
  );
}

it.each(
  PIXEL_RATIOS.flatMap(pixelRatio => [
    { pixelRatio, pxPerMm: 10, distanceMm: 6000, lineLogMar: 0 },
    { pixelRatio, pxPerMm: 16.3, distanceMm: 3000, lineLogMar: 0.7 },
    { pixelRatio, pxPerMm: 18.11, distanceMm: 400, lineLogMar: 0.1 },
  ]),
)(
  'draws the E at true size at pixel ratio $pixelRatio, $pxPerMm px/mm, $distanceMm mm and logMAR $lineLogMar',
  async setup => {
    const page = await openChart('tumbling-e', setup);

    const heightPx = measureInkHeightPx(await captureStimulus(page));

    expectTrueSize(heightPx, calculateLetterHeightPx(setup));
  },
);

it.each([
  { toolId: 'logmar-chart', optotypeCount: 10, pixelRatio: 2.625 },
  {
    toolId: 'landolt-c',
    optotypeCount: 8,
    pixelRatio: 2,
    measurePx: measureRingDiameterPx,
  },
  { toolId: 'number-chart', optotypeCount: 6, pixelRatio: 3 },
  { toolId: 'arabic-chart', optotypeCount: 7, pixelRatio: 2.625 },
  { toolId: 'hotv-chart', optotypeCount: 4, pixelRatio: 2, isCrowded: true },
  {
    toolId: 'picture-chart',
    optotypeCount: 8,
    pixelRatio: 3,
    isCrowded: true,
    heightRatio: 1.5,
  },
])(
  'draws every optotype of $toolId at true size',
  async ({
    toolId,
    optotypeCount,
    pixelRatio,
    isCrowded,
    heightRatio = 1,
    measurePx = measureInkHeightPx,
  }) => {
    const setup = { pxPerMm: 16.3, distanceMm: 3000, lineLogMar: 0.1 };
    const page = await openChart(toolId, { pixelRatio, ...setup });
    await withSettings(page, () =>
      isCrowded
        ? activateControl(page, 'switch', 'Crowding bars')
        : activateControl(page, 'radio', 'Single'),
    );
    const measuredPaths = new Set();
    while (measuredPaths.size < optotypeCount) {
      await activateControl(page, 'radio', 'Line 0.1');
      const path = await page.getByTestId('optotypes').getAttribute('d');
      if (!measuredPaths.has(path)) {
        measuredPaths.add(path);
        expectTrueSize(
          measurePx(await captureStimulus(page)),
          heightRatio * calculateLetterHeightPx(setup),
        );
      }
    }
  },
);

it.each([
  { pixelRatio: 2, pxPerMm: 12.83, distanceMm: 400, lineLogMar: 0.4 },
  { pixelRatio: 2.625, pxPerMm: 16.3, distanceMm: 330, lineLogMar: 0.8 },
  { pixelRatio: 3, pxPerMm: 18.11, distanceMm: 400, lineLogMar: 0.2 },
])(
  'draws near letters and the x-height of a sentence at true size at pixel ratio $pixelRatio',
  async setup => {
    const expectedHeightPx = calculateLetterHeightPx(setup);
    const page = await openChart('near-chart', setup);
    expectTrueSize(
      measureInkHeightPx(await captureStimulus(page)),
      expectedHeightPx,
    );

    await activateControl(page, 'button', 'Text');
    const image = await captureStimulus(page);

    // Dots aside, the shortest glyphs are the flat-topped i, v, w and x.
    const glyphHeightsPx = listInkRegions(image, 0.01)
      .map(region => measureRegionHeightPx(image, region))
      .filter(heightPx => heightPx > expectedHeightPx / 2);
    expectTrueSize(Math.min(...glyphHeightsPx), expectedHeightPx);
  },
);
