import { setUpBrowser } from './pixels';

const openPreview = setUpBrowser();

it.each([
  [320, 568],
  [375, 647],
  [360, 700],
  [390, 763],
  [844, 369],
  [820, 1136],
])(
  'leaves both ends of the card clear of the controls at %i × %i',
  async (width, height) => {
    const { page } = await openPreview('scenario=calibration', {
      width,
      height,
      pixelRatio: 2,
    });
    const card = await page.getByTestId('card-outline').boundingBox();

    for (const testId of ['calibration-heading', 'calibration-controls']) {
      const panel = await page.getByTestId(testId).boundingBox();
      const coveredEdges = [card.y, card.y + card.height].filter(
        y => y > panel.y && y < panel.y + panel.height,
      );
      expect(coveredEdges).toEqual([]);
    }
  },
);
