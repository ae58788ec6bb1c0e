import { mkdir } from 'node:fs/promises';
import path from 'node:path';

/** Writes `captures` ({ label, png, width } with `width` in CSS pixels) side by side into one image. */
export async function writeContactSheet(
  browser,
  filePath,
  captures,
  sheetWidth = 1700,
) {
  const figures = captures.map(
    ({ label, png, width }) =>
      `<figure><figcaption>${label}</figcaption><img width="${width}" src="data:image/png;base64,${png.toString('base64')}"></figure>`,
  );
  const page = await browser.newPage({
    viewport: { width: sheetWidth, height: 100 },
  });
  await page.setContent(`
    <style>
      body { margin: 0; font: 13px sans-serif; }
      main { display: inline-flex; flex-wrap: wrap; gap: 12px; padding: 12px; background: #d9cdc4; }
      figure { margin: 0; }
    </style>
    <main>${figures.join('')}</main>`);
  await mkdir(path.dirname(filePath), { recursive: true });
  await page.locator('main').screenshot({ path: filePath });
  await page.close();
}

/** Approximates the system's 200% text size, which a browser does not apply. It ignores per-text limits. */
export function enlargeText(page) {
  return page.evaluate(() => {
    const elements = [...document.querySelectorAll('[dir=auto], input')].filter(
      element =>
        !element.closest('[data-testid=stimulus], [data-enlarged]') &&
        !getComputedStyle(element).fontFamily.includes('Ionicons'),
    );
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${2 * parseFloat(fontSize)}px`;
      element.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
      element.dataset.enlarged = 'true';
    }
  });
}
