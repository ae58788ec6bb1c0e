import { DEVICES } from '../../scripts/browser.mjs';
import { setUpBrowser } from './pixels';

const openPreview = setUpBrowser();

const TOPIC_COUNT = 32;
const MIN_LABEL_FONT_SIZE_DP = 11;

/** Runs in the page. Returns the labels that are clipped, overlap another, or are too small. */
function findLabelProblems(stage, minFontSizeDp) {
  const bounds = stage.getBoundingClientRect();
  const labels = [...stage.querySelectorAll('text')].map(element => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const fontSizeDp =
      parseFloat(element.style.fontSize) * element.getScreenCTM().a;
    // The line box is taller than the glyphs, which lie within its central 1 em.
    const inset = (bottom - top - fontSizeDp) / 2;
    return {
      text: element.textContent,
      fontSizeDp,
      left,
      right,
      top: top + inset,
      bottom: bottom - inset,
    };
  });
  const hasOverlap = (first, second) =>
    first !== second &&
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom;
  const isClipped = ({ left, right, top, bottom }) =>
    left < bounds.left ||
    right > bounds.right ||
    top < bounds.top ||
    bottom > bounds.bottom;
  return labels.length === 0
    ? ['no labels']
    : labels
        .filter(
          label =>
            isClipped(label) ||
            label.fontSizeDp < minFontSizeDp ||
            labels.some(other => hasOverlap(label, other)),
        )
        .map(({ text }) => text);
}

// The stage scales as a whole, so the smallest and largest sizes bound the others.
it.each(['small', 'tablet'])(
  'shows each label whole, apart and legible on the %s device',
  async deviceName => {
    const { page, errors } = await openPreview(
      'tool=patient-education&topicId=eye-parts',
      { ...DEVICES[deviceName], pixelRatio: 1 },
    );
    const problems = [];

    for (let topicIndex = 0; topicIndex < TOPIC_COUNT; topicIndex++) {
      await page.getByText(`${topicIndex + 1}/${TOPIC_COUNT}`).waitFor();
      for (const viewButton of await page.locator('[role=radio]').all()) {
        await viewButton.dispatchEvent('click');
        await viewButton.and(page.locator('[aria-checked=true]')).waitFor();
        problems.push(
          ...(await page
            .getByTestId('teaching-stage')
            .evaluate(findLabelProblems, MIN_LABEL_FONT_SIZE_DP)),
        );
      }
      await page.getByLabel('Next topic').dispatchEvent('click');
    }

    expect([...problems, ...errors]).toEqual([]);
  },
  240_000,
);

it('mounts only the thumbnails in or next to the visible area', async () => {
  const { page } = await openPreview('tool=patient-education');
  const gallery = page.getByTestId('topic-list');
  const firstCard = gallery.getByLabel('Parts of the eye');
  const lastCard = gallery.getByLabel('Thyroid eye disease');
  await gallery.getByLabel('Presbyopia').waitFor();
  const topCount = await page.getByTestId('topic-thumbnail').count();

  await gallery.evaluate(list => {
    list.scrollTop = list.scrollHeight;
  });
  await lastCard.waitFor();
  await firstCard.waitFor({ state: 'detached' });

  expect(topCount).toBeLessThanOrEqual(10);
  expect(await page.getByTestId('topic-thumbnail').count()).toBeLessThanOrEqual(
    10,
  );
});

it('redraws the visible area at full size after a double tap', async () => {
  const { page } = await openPreview(
    'tool=patient-education&topicId=eye-parts',
  );
  const stage = page.getByTestId('teaching-stage');
  const detail = stage.locator('svg').nth(1);

  await stage.dblclick({ position: { x: 100, y: 180 }, delay: 30 });
  await detail.waitFor();

  const stageBox = await stage.boundingBox();
  const detailBox = await detail.boundingBox();
  expect(await detail.getAttribute('viewBox')).toMatch(/ 160 160$/);
  for (const key of ['x', 'y', 'width', 'height']) {
    expect(detailBox[key]).toBeCloseTo(stageBox[key], 0);
  }
});
