import { captureStimulus, measureInkHeightPx, setUpBrowser } from './pixels';

const openPreview = setUpBrowser();

const TAN_FIVE_ARCMINUTES = 0.00145444;

const CASES = [2, 2.625, 3].flatMap(pixelRatio => [
  { pixelRatio, pxPerMm: 10, distanceMm: 6000, lineLogMar: 0 },
  { pixelRatio, pxPerMm: 16.3, distanceMm: 3000, lineLogMar: 0.7 },
  { pixelRatio, pxPerMm: 18.11, distanceMm: 400, lineLogMar: 0.1 },
]);

it.each(CASES)(
  'draws the E at true size at pixel ratio $pixelRatio, $pxPerMm px/mm, $distanceMm mm and logMAR $lineLogMar',
  async ({ pixelRatio, pxPerMm, distanceMm, lineLogMar }) => {
    const query = `tool=tumbling-e&pxPerMm=${pxPerMm}&distanceMm=${distanceMm}&lineLogMar=${lineLogMar}`;
    const { page } = await openPreview(query, {
      width: 400,
      height: 840,
      pixelRatio,
    });
    const expectedHeightPx =
      distanceMm * TAN_FIVE_ARCMINUTES * 10 ** lineLogMar * pxPerMm;

    const heightPx = measureInkHeightPx(await captureStimulus(page));

    expect(Math.abs(heightPx - expectedHeightPx)).toBeLessThanOrEqual(
      Math.max(0.01 * expectedHeightPx, 0.3),
    );
  },
);
