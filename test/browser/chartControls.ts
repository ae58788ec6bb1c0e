import { waitUntilSettled } from '../../scripts/browser.mjs';

/** Dispatches the click directly, so that a control need not be scrolled into view. */
export async function activateControl(page, role, name) {
  await page.getByRole(role, { name, exact: true }).dispatchEvent('click');
}

/** Runs `changeSettings` with the settings sheet open. */
export async function withSettings(page, changeSettings) {
  await activateControl(page, 'button', 'Test settings');
  await changeSettings();
  // A real click waits for the sheet to finish opening; until then it cannot be dismissed.
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByText('Chart type').waitFor({ state: 'detached' });
  await waitUntilSettled(page);
}
