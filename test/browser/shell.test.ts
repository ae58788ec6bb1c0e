import { createToolQuery } from '../../scripts/samples';
import { setUpBrowser } from './pixels';

const openPreview = setUpBrowser();

async function completeSetup(page) {
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Profession').selectOption('optometrist');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'It matches' }).click();
  await page.getByLabel('Search tools').waitFor();
}

it('goes from a fresh install to a drawn chart, across a reload', async () => {
  const { page, errors } = await openPreview('');
  await completeSetup(page);
  await page.reload();
  await page.getByRole('button', { name: 'Tumbling E', exact: true }).click();

  expect(await page.getByTestId('optotypes').getAttribute('d')).toMatch(/^M/);
  expect(errors).toEqual([]);
});

it('reorders favourites by dragging a handle', async () => {
  const { page } = await openPreview('scenario=reorder-favorites');
  const { x, y } = await page.getByLabel(/^Move Tumbling E/).boundingBox();

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(x + 20, y + 110, { steps: 20 });
  await page.waitForTimeout(400);
  await page.mouse.up();
  await page.waitForFunction(
    () =>
      globalThis.document.querySelector('[aria-label^=Move]').ariaLabel !==
      'Move Tumbling E',
  );

  expect(await page.getByLabel(/^Move/).nth(1).getAttribute('aria-label')).toBe(
    'Move Tumbling E',
  );
});

it('shows a result that a long form hides in a bar, until it is scrolled into view', async () => {
  const { page } = await openPreview(createToolQuery('thyroid-activity'));
  await page
    .getByTestId('result-bar')
    .getByRole('button', { name: 'View' })
    .click();
  await page.getByTestId('result-bar').waitFor({ state: 'detached' });

  expect((await page.getByTestId('result-card').boundingBox()).y).toBeLessThan(
    700,
  );
});
