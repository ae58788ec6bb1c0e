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

/**
 * Draws text at 200%, as a phone would and a browser does not, within each Text's own limit.
 * Open the page with `fontScale=2`, so that the layouts for large text apply too.
 */
export function enlargeText(page) {
  return page.evaluate(() => {
    function findScale(element) {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      // The Text or TextInput lies between its DOM element and the parent element.
      for (
        let fiber = element[fiberKey].return;
        fiber && typeof fiber.type !== 'string';
        fiber = fiber.return
      ) {
        const { allowFontScaling, maxFontSizeMultiplier } =
          fiber.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) {
          return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
        }
      }
      return 2;
    }
    for (const element of document.querySelectorAll(
      ':is([dir=auto], span, input):not([data-enlarged])',
    )) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = findScale(element);
      element.style.fontSize = `${scale * parseFloat(fontSize)}px`;
      element.style.lineHeight = `${scale * parseFloat(lineHeight)}px`;
      element.dataset.enlarged = 'true';
    }
  });
}
