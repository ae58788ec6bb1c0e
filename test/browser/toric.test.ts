import { setUpBrowser } from './pixels';

const openPreview = setUpBrowser();

async function openAlignment(rollDeg) {
  const { page } = await openPreview(
    'tool=toric-alignment&eye=right&targetAxisDeg=30',
  );
  await page.evaluate(changes => window.previewDevice.update(changes), {
    rollDeg,
  });
  await page.getByRole('button', { name: 'Head is level' }).click();
  await page.getByLabel(`Axis: ${90 + rollDeg}°`).waitFor();
  return page;
}

it.each([20, -20])(
  'draws the target at its true axis when the device rolls by %p°',
  async rollDeg => {
    const page = await openAlignment(rollDeg);

    // The target line is the last path of the protractor.
    const screenAngleDeg = await page
      .getByTestId('level-layer')
      .locator('path')
      .last()
      .evaluate(async path => {
        await new Promise(resolve => setTimeout(resolve, 300));
        const [start, end] = [0, path.getTotalLength()].map(length =>
          path.getPointAtLength(length).matrixTransform(path.getScreenCTM()),
        );
        return (Math.atan2(start.y - end.y, end.x - start.x) * 180) / Math.PI;
      });

    expect(Math.abs(screenAngleDeg + rollDeg - 30)).toBeLessThan(0.5);
  },
);

it('turns the reading line anticlockwise when its top is dragged to the left', async () => {
  const page = await openAlignment(0);
  const { x, y, width, height } = await page
    .getByTestId('camera-view')
    .boundingBox();
  const center = { x: x + width / 2, y: y + height / 2 };

  await page.mouse.move(center.x, center.y - 100);
  await page.mouse.down();
  await page.mouse.move(center.x - 100, center.y - 100, { steps: 10 });
  await page.mouse.up();

  await page.getByLabel('Axis: 135°').waitFor();
});
