import { chromium } from 'playwright-core';
import which from 'which';

import { createToolQuery } from './samples.js';

/** Sizes in dp, with the safe-area insets of a typical device of that size. */
export const DEVICES = {
  small: { width: 320, height: 568, pixelRatio: 2, insets: { top: 20 } },
  phone: {
    width: 390,
    height: 844,
    pixelRatio: 3,
    insets: { top: 47, bottom: 34 },
  },
  landscape: {
    width: 844,
    height: 390,
    pixelRatio: 3,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  tablet: {
    width: 820,
    height: 1180,
    pixelRatio: 2,
    insets: { top: 24, bottom: 20 },
  },
};

/** Launches the Chromium at CHROMIUM_PATH, or else the one on PATH. */
export function launchBrowser() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [
      '--disable-gpu',
      '--force-color-profile=srgb',
      '--disable-background-networking',
    ],
  });
}

/**
 * Opens the preview at `query` and waits for its first screen.
 * `errors` collects the page's console errors and uncaught exceptions.
 */
export async function openPreview(browser, query, device = DEVICES.phone) {
  const { width, height, pixelRatio, insets = {} } = device;
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    hasTouch: true,
  });
  page.setDefaultTimeout(60_000);
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on(
    'console',
    message => message.type() === 'error' && errors.push(message.text()),
  );
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(`${process.env.PREVIEW_URL}?${query}`);
  const toolId = new URLSearchParams(query).get('tool');
  try {
    await page
      .locator(
        toolId ? `[data-testid="tool-${toolId}"]` : '[role=button]:visible',
      )
      .first()
      .waitFor();
  } catch (cause) {
    throw new Error(
      `preview did not open for query "${query}": ${errors.join('; ')}`,
      { cause },
    );
  }
  await waitUntilSettled(page);
  return { page, errors };
}

/** Waits for fonts, and for the renders that follow a layout. */
export async function waitUntilSettled(page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 8; frameIndex++) {
      await new Promise(requestAnimationFrame);
      await document.fonts.ready;
    }
  });
}

/** Every scenario and every tool, as { name, query }. */
export async function listPreviewQueries(browser) {
  const { page } = await openPreview(browser, 'scenario=first-run');
  const { scenarioNames, toolIds } = await page.evaluate(
    () => window.previewCatalog,
  );
  await page.close();
  return [
    ...scenarioNames.map(name => ({ name, query: `scenario=${name}` })),
    ...toolIds.map(name => ({ name, query: createToolQuery(name) })),
  ];
}
