import { PNG } from 'pngjs';

import { createIndexes } from '../../src/core/math';
import { calculateDeltaE } from '../colorVision';
import { captureStimulus, setUpBrowser } from './pixels';

const openPreview = setUpBrowser();

const DEVICE = { width: 390, height: 844, pixelRatio: 2 };

const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

/** The colours that fill a square of `sidePx` somewhere. A side of 3 leaves out antialiased edges. */
function listColors({ data, width }, sidePx) {
  const offsets = createIndexes(sidePx ** 2).map(
    index => 4 * (Math.floor(index / sidePx) * width + (index % sidePx)),
  );
  const colors = new Set();
  for (let start = 0; start + offsets.at(-1) < data.length; start += 4) {
    const rgba = data.readUInt32BE(start);
    if (offsets.every(offset => data.readUInt32BE(start + offset) === rgba)) {
      colors.add(rgba);
    }
  }
  return [...colors].map(
    rgba => `#${rgba.toString(16).padStart(8, '0').slice(0, 6).toUpperCase()}`,
  );
}

it('draws, for each axis, colors that pair up for its dichromat only', async () => {
  const { page } = await openPreview('tool=color-plates', DEVICE);
  const remainingAxes = new Set(['protan', 'deutan', 'tritan']);
  while (remainingAxes.size > 0) {
    await pressButton(page, 'Next');
    await pressButton(page, 'Show the answer');
    const answer = await page.getByTestId('plate-answer').innerText();
    const axis = answer.split(' ').pop().toLowerCase();
    if (remainingAxes.delete(axis)) {
      const image = PNG.sync.read(await page.getByTestId('plate').screenshot());
      const colors = listColors(image, 3).filter(color => color !== '#FFFFFF');
      const pairedColors = colors.filter(color =>
        colors.some(
          other =>
            calculateDeltaE(color, other, axis) < 1 &&
            calculateDeltaE(color, other, 'normal') > 20,
        ),
      );
      // A rare figure colour can be absent from a plate, which leaves its ground colour unpaired.
      expect(pairedColors.length).toBeGreaterThanOrEqual(
        Math.max(24, colors.length - 3),
      );
    }
  }
});

it('inserts a cap where a drag ends', async () => {
  const { page } = await openPreview('tool=color-arrangement', {
    width: 320,
    height: 568,
    pixelRatio: 2,
  });
  for (const capNumber of [1, 3, 4]) {
    await page.getByTestId(`cap-${capNumber}`).click();
  }
  // A hover waits until the cap has stopped moving.
  await page.getByTestId('cap-3').hover();
  const { x, y, width } = await page.getByTestId('cap-3').boundingBox();
  await page.getByTestId('cap-2').hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + width / 2, { steps: 60 });
  await page.mouse.up();
  await page.getByLabel('Cap in position 4').waitFor();
  expect(await page.getByTestId('cap-2').getAttribute('aria-label')).toBe(
    'Cap in position 2',
  );
});

it('draws 1.5° stripes 10.47 mm wide at 40 cm', async () => {
  const { page } = await openPreview('tool=okn-drum&pxPerMm=12', DEVICE);
  await pressButton(page, 'Start');
  await pressButton(page, 'Pause');
  const { data, width, height } = await captureStimulus(page);
  const isLight = x => data[4 * (Math.floor(height / 2) * width + x)] > 127;
  const edges = Array.from({ length: width - 1 }, (_, x) => x).filter(
    x => isLight(x) !== isLight(x + 1),
  );

  expect(edges.length).toBeGreaterThanOrEqual(6);
  edges
    .slice(1)
    .forEach((edge, index) =>
      expect(Math.abs(edge - edges[index] - 10.47 * 12)).toBeLessThan(2.5),
    );
});

it.each([
  ['fixation-targets', 'moving-part', null],
  ['okn-drum', 'stripes', 'Start'],
])(
  'keeps %s moving under reduced motion',
  async (toolId, testId, startButtonName) => {
    const { page } = await openPreview(`tool=${toolId}`, DEVICE);
    // Reanimated reads the setting once, at start-up.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.reload();
    if (startButtonName) {
      await pressButton(page, startButtonName);
    }
    const transformCount = await page
      .getByTestId(testId)
      .first()
      .evaluate(async view => {
        const transforms = new Set();
        for (let frameIndex = 0; frameIndex < 30; frameIndex++) {
          await new Promise(requestAnimationFrame);
          transforms.add(view.style.transform);
        }
        return transforms.size;
      });

    expect(transformCount).toBeGreaterThan(15);
  },
);

it('fills every pixel with #0047AB once the fluorescein controls have gone', async () => {
  const { page } = await openPreview('tool=fluorescein-light', {
    ...DEVICE,
    insets: { top: 47, bottom: 34 },
  });
  await page.getByText('Pure blue').waitFor({ state: 'detached' });

  expect(listColors(PNG.sync.read(await page.screenshot()), 1)).toEqual([
    '#0047AB',
  ]);
});
