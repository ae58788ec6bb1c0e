import { DEVICES } from '../../scripts/browser.mjs';
import { createToolQuery } from '../../scripts/samples';
import { TOOLS } from '../../src/features/registry';
import { setUpBrowser } from './pixels';

const openPreview = setUpBrowser();

const SHELL_SCENARIOS = [
  'first-run',
  'profile-setup',
  'calibration',
  'strabismus-home',
  'reorder-favorites',
  'tools',
  'category',
  'saved',
  'saved-result',
  'settings',
  'about',
  'glasses',
];

const QUERIES = [
  ...SHELL_SCENARIOS.map(name => `scenario=${name}`),
  ...TOOLS.map(tool => createToolQuery(tool.id)),
];

/** Runs in the page. Returns a description of each control or text that a user could not use or read. */
function listLayoutFaults() {
  const { document, innerWidth, getComputedStyle } = globalThis;
  const faults = [];
  const listVisible = selector =>
    [...document.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const isInSidewaysScroll = element =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      isInSidewaysScroll(element.parentElement));

  for (const control of listVisible(
    'input, select, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]',
  )) {
    const name = control.getAttribute('aria-label') || control.textContent;
    const { width, height } = control.getBoundingClientRect();
    if (!name) {
      faults.push(`control without a name: ${control.outerHTML.slice(0, 80)}`);
    }
    if (Math.min(width, height) < 43.5) {
      faults.push(`${name} is ${Math.round(width)} × ${Math.round(height)}`);
    }
  }
  for (const text of listVisible('div[dir=auto], h1')) {
    const { left, right } = text.getBoundingClientRect();
    const isOffScreen =
      (left < -1 || right > innerWidth + 1) && !isInSidewaysScroll(text);
    if (
      !text.closest('[data-testid=stimulus]') &&
      (isOffScreen || text.scrollWidth > text.clientWidth + 1)
    ) {
      faults.push(`clipped text: ${text.textContent}`);
    }
  }
  return faults;
}

describe.each(['small', 'landscape'])('on a %s screen', deviceName => {
  it.each(QUERIES)(
    '%s has no clipped text, small target, unnamed control or console error',
    async query => {
      const { page, errors } = await openPreview(query, DEVICES[deviceName]);
      expect([...(await page.evaluate(listLayoutFaults)), ...errors]).toEqual(
        [],
      );
    },
  );
});
