import { measureDisparitiesPx } from '../stereoImage';
import { captureStimulus, setUpBrowser } from './pixels';

const openPreview = setUpBrowser();

// One test correlates five screenshots.
jest.setTimeout(300_000);

const PX_PER_MM = 16;
const PIXEL_RATIOS = [2, 2.625, 3];

async function openTool(
  toolId,
  pixelRatio,
  size = { width: 400, height: 840 },
) {
  const { page } = await openPreview(`tool=${toolId}&pxPerMm=${PX_PER_MM}`, {
    ...size,
    pixelRatio,
  });
  return page;
}

function readColor({ width, data }, x, y) {
  return data.subarray(4 * (y * width + x), 4 * (y * width + x) + 3);
}

function findBounds(image, isInk) {
  const bounds = { left: Infinity, right: 0, top: Infinity, bottom: 0 };
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      if (isInk(readColor(image, x, y))) {
        bounds.left = Math.min(bounds.left, x);
        bounds.right = Math.max(bounds.right, x + 1);
        bounds.top = Math.min(bounds.top, y);
        bounds.bottom = Math.max(bounds.bottom, y + 1);
      }
    }
  }
  return {
    ...bounds,
    width: bounds.right - bounds.left,
    height: bounds.bottom - bounds.top,
  };
}

const isRedLit = ([red]) => red > 127;
const isGreenLit = ([, green]) => green > 100;

/** The preview's glasses have the red lens over the right eye. */
function splitStereogram(screenshot) {
  const bounds = findBounds(
    screenshot,
    color => isRedLit(color) || isGreenLit(color),
  );
  const size = bounds.width;
  const image = {
    size,
    left: new Uint8Array(size * size),
    right: new Uint8Array(size * size),
    colors: new Set(),
  };
  for (let index = 0; index < size * size; index++) {
    const color = readColor(
      screenshot,
      bounds.left + (index % size),
      bounds.top + Math.floor(index / size),
    );
    image.right[index] = Number(isRedLit(color));
    image.left[index] = Number(isGreenLit(color));
    image.colors.add(color.toString('hex'));
  }
  return image;
}

describe.each(PIXEL_RATIOS)('at pixel ratio %d', pixelRatio => {
  it('draws the stereogram in four exact colours, with no anti-aliased pixel', async () => {
    const page = await openTool('random-dot-stereo', pixelRatio);

    const { colors } = splitStereogram(await captureStimulus(page));

    expect([...colors].sort()).toEqual([
      '000000',
      '00c878',
      'ff0000',
      'ffc878',
    ]);
  });

  it('draws the disc nearer than the background by each labelled disparity', async () => {
    const page = await openTool('random-dot-stereo', pixelRatio);
    await page.getByRole('button', { name: 'Answer', exact: true }).click();

    // At 16 px/mm and 40 cm, one pixel is 32.23 arcsec.
    for (const [label, expectedPx] of [
      ['483″', 15],
      ['226″', 7],
      ['129″', 4],
      ['64″', 2],
      ['32″', 1],
    ]) {
      await page.getByRole('radio', { name: label, exact: true }).click();
      const [positionText] = (
        await page.getByTestId('readout').innerText()
      ).match(/Left|Right|Top|Bottom/);
      const position = {
        Left: 'left',
        Right: 'right',
        Top: 'up',
        Bottom: 'down',
      }[positionText];

      const disparitiesPx = measureDisparitiesPx(
        splitStereogram(await captureStimulus(page)),
        60,
      );

      expect(disparitiesPx).toEqual({
        left: 0,
        up: 0,
        down: 0,
        right: 0,
        [position]: expectedPx,
      });
    }
  });
});

it('draws the near Worth pattern 34.6 mm wide', async () => {
  const page = await openTool('worth-4-dot', 2.625);

  const { width } = findBounds(await captureStimulus(page), isGreenLit);

  expect(Math.abs(width / PX_PER_MM - 34.6)).toBeLessThan(0.15);
});

it('moves the Schober cross 4 mm for 1Δ at 40 cm', async () => {
  const page = await openTool('schober-test', 2.625);
  const before = findBounds(await captureStimulus(page), isRedLit);
  await page
    .getByRole('button', { name: 'Move cross right' })
    .click({ clickCount: 2, delay: 50 });

  const after = findBounds(await captureStimulus(page), isRedLit);

  expect(
    Math.abs(after.left - before.left - 4 * PX_PER_MM),
  ).toBeLessThanOrEqual(1);
});

it('draws the Amsler grid 10 cm square between line centres', async () => {
  const page = await openTool('amsler-grid', 2, { width: 900, height: 1300 });
  const lineWidthMm = 0.25;

  const { width, height } = findBounds(
    await captureStimulus(page),
    color => !isRedLit(color),
  );

  for (const sidePx of [width, height]) {
    expect(Math.abs(sidePx / PX_PER_MM - lineWidthMm - 100)).toBeLessThan(0.15);
  }
});
