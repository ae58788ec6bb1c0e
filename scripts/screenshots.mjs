// Writes contact sheets of every tool and scenario to screenshots/.
// Usage: npm run screenshots -- [--device=phone] [--large-text] [tool id or scenario name ...]
import { parseArgs } from 'node:util';

import {
  DEVICES,
  launchBrowser,
  listPreviewQueries,
  openPreview,
  waitUntilSettled,
} from './browser.mjs';
import { enlargeText, writeContactSheet } from './contactSheet.mjs';
import { startPreviewServer } from './previewServer.mjs';

/** How each device's captures are drawn on a sheet: their width, and how many fit. */
const SHEET_LAYOUTS = {
  small: { width: 320, count: 15 },
  phone: { width: 320, count: 10 },
  landscape: { width: 545, count: 15 },
  tablet: { width: 405, count: 12 },
};

const { values: options, positionals: names } = parseArgs({
  allowPositionals: true,
  options: {
    device: { type: 'string', multiple: true },
    'large-text': { type: 'boolean' },
  },
});

async function captureScreen(browser, { name, query }, deviceName) {
  const { page, errors } = await openPreview(
    browser,
    options['large-text'] ? `${query}&fontScale=2` : query,
    DEVICES[deviceName],
  );
  if (options['large-text']) {
    // The second pass reaches text that the first one's new layout brings on screen.
    for (let passIndex = 0; passIndex < 2; passIndex++) {
      await enlargeText(page);
      await waitUntilSettled(page);
    }
  }
  const png = await page.screenshot();
  await page.close();
  errors.forEach(error => console.error(`${name}: ${error}`));
  return { label: name, png, width: SHEET_LAYOUTS[deviceName].width };
}

const stopPreviewServer = await startPreviewServer();
const browser = await launchBrowser();
try {
  const screens = (await listPreviewQueries(browser)).filter(
    ({ name }) => names.length === 0 || names.includes(name),
  );
  for (const deviceName of options.device ?? Object.keys(DEVICES)) {
    const { count } = SHEET_LAYOUTS[deviceName];
    for (let start = 0; start < screens.length; start += count) {
      const captures = [];
      for (const screen of screens.slice(start, start + count)) {
        captures.push(await captureScreen(browser, screen, deviceName));
      }
      const filePath = `screenshots/${deviceName}${options['large-text'] ? '-large-text' : ''}-${start / count + 1}.png`;
      await writeContactSheet(browser, filePath, captures);
      console.log(filePath);
    }
  }
} finally {
  await browser.close();
  await stopPreviewServer();
}
