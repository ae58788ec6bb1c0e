/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { readFileSync } from 'node:fs';

import { createComposite } from '../../features/nine-gaze/core/composite';
import { createSkiaImageProcessor } from './createSkiaImageProcessor';

const skia = JsiSkApi(globalThis.CanvasKit);
const JPEG_FORMAT = 3;
const RED = [220, 30, 30];
const BLUE = [30, 30, 220];

/** The processor on an in-memory file system, with a count of the decoded images not yet disposed of. */
function createHarness() {
  const files = new Map();
  const imageCounts = { current: 0, max: 0 };
  function decodeImage(data) {
    const image = skia.Image.MakeImageFromEncoded(data);
    if (image) {
      const dispose = image.dispose.bind(image);
      imageCounts.max = Math.max(imageCounts.max, ++imageCounts.current);
      image.dispose = () => {
        imageCounts.current--;
        dispose();
      };
    }
    return image;
  }
  const io = {
    readImage: async uri => files.get(uri),
    async writeImage(base64) {
      const uri = `output-${files.size}.jpg`;
      files.set(uri, base64);
      return uri;
    },
    readFont: async () =>
      readFileSync('src/assets/fonts/DMSans-SemiBold.ttf', 'base64'),
  };
  const processor = createSkiaImageProcessor(
    { ...skia, Image: { MakeImageFromEncoded: decodeImage } },
    io,
  );

  function readPixels(uri) {
    const image = skia.Image.MakeImageFromEncoded(
      skia.Data.fromBase64(files.get(uri)),
    );
    const { width, height } = image.getImageInfo();
    // Unpremultiplied RGBA_8888.
    const bytes = image.readPixels(0, 0, {
      width,
      height,
      colorType: 4,
      alphaType: 3,
    });
    const getColor = (x, y) => {
      const offset = 4 * (Math.round(y) * width + Math.round(x));
      return [...bytes.slice(offset, offset + 3)];
    };
    return { width, height, getColor };
  }
  return { files, io, imageCounts, processor, readPixels };
}

/** A JPEG whose left and right halves have one color each. */
function encodeHalves(width, height, leftColor, rightColor) {
  const surface = skia.Surface.Make(width, height);
  const paint = skia.Paint();
  surface.getCanvas().clear(skia.Color(`rgb(${leftColor})`));
  paint.setColor(skia.Color(`rgb(${rightColor})`));
  surface.getCanvas().drawRect({ x: width / 2, y: 0, width, height }, paint);
  return surface.makeImageSnapshot().encodeToBase64(JPEG_FORMAT, 95);
}

/** Inserts an EXIF segment whose orientation, 6, means "turn 90° clockwise to display". */
function addExifRotation(jpegBase64) {
  const jpeg = Buffer.from(jpegBase64, 'base64');
  const exif = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  return Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]).toString(
    'base64',
  );
}

function expectColor(actual, expected) {
  expect(actual).toEqual(
    expected.map(channel => expect.closeTo(channel, -1.3)),
  );
}

describe('drawComposite', () => {
  // The examiner's view: [position, column index, row index].
  const CELLS = [
    ['upRight', 0, 0],
    ['up', 1, 0],
    ['upLeft', 2, 0],
    ['right', 0, 1],
    ['primary', 1, 1],
    ['left', 2, 1],
    ['downRight', 0, 2],
    ['down', 1, 2],
    ['downLeft', 2, 2],
    ['rightTilt', 0, 3],
    ['leftTilt', 2, 3],
  ];
  const getCellColor = (columnIndex, rowIndex) => [
    40 + 90 * columnIndex,
    40 + 60 * rowIndex,
    120,
  ];
  // Cells are 840 × 350 px, 24 px apart, with 84 px under each for its label.
  const getCellOrigin = (columnIndex, rowIndex) => ({
    x: 24 + 864 * columnIndex,
    y: 24 + 458 * rowIndex,
  });
  let harness;
  let pixels;

  beforeAll(async () => {
    harness = createHarness();
    for (const [id, columnIndex, rowIndex] of CELLS) {
      harness.files.set(
        id,
        encodeHalves(1200, 500, getCellColor(columnIndex, rowIndex), BLUE),
      );
    }
    const photos = Object.fromEntries(CELLS.map(([id]) => [id, id]));
    pixels = harness.readPixels(
      (await harness.processor.drawComposite(createComposite(photos))).uri,
    );
  });

  it.each(CELLS)(
    'draws %s unmirrored in column %d, row %d',
    (_, columnIndex, rowIndex) => {
      const { x, y } = getCellOrigin(columnIndex, rowIndex);
      expectColor(
        pixels.getColor(x + 12, y + 12),
        getCellColor(columnIndex, rowIndex),
      );
      expectColor(pixels.getColor(x + 828, y + 338), BLUE);
      expectColor(pixels.getColor(x - 12, y - 12), [23, 16, 12]);
    },
  );

  it('centers a label under its cell', () => {
    const { x, y } = getCellOrigin(1, 1);
    const inkOffsets = Array.from(
      { length: 840 },
      (_, offset) => offset,
    ).filter(offset => pixels.getColor(x + offset, y + 400)[0] > 200);
    expect(
      Math.abs((inkOffsets[0] + inkOffsets.at(-1)) / 2 - 420),
    ).toBeLessThan(10);
  });

  it('holds one decoded photo at a time', () => {
    expect(harness.imageCounts).toEqual({ current: 0, max: 1 });
  });
});

it('applies the EXIF rotation and drops the metadata', async () => {
  const { files, processor, readPixels } = createHarness();
  files.set('capture', addExifRotation(encodeHalves(400, 300, RED, BLUE)));
  const photo = await processor.encodeUpright('capture');
  expect(photo).toMatchObject({ widthPx: 300, heightPx: 400 });
  expectColor(readPixels(photo.uri).getColor(150, 50), RED);
  expect(Buffer.from(files.get(photo.uri), 'base64').includes('Exif')).toBe(
    false,
  );
});

it('crops a rectangle and scales it down to the maximum width', async () => {
  const { files, processor, readPixels } = createHarness();
  files.set('photo', encodeHalves(2000, 1000, RED, BLUE));
  const crop = await processor.crop(
    { uri: 'photo' },
    { x: 800, y: 100, width: 800, height: 400 },
    400,
  );
  const { width, height, getColor } = readPixels(crop.uri);
  expect([width, height]).toEqual([400, 200]);
  expectColor(getColor(85, 100), RED);
  expectColor(getColor(115, 100), BLUE);
});

it('rejects a file that is not an image', async () => {
  const { files, processor } = createHarness();
  files.set('damaged', 'AAAA');
  await expect(processor.encodeUpright('damaged')).rejects.toThrow('damaged');
});

it('disposes of the photo when the write fails', async () => {
  const { files, io, imageCounts, processor } = createHarness();
  files.set('photo', encodeHalves(40, 30, RED, BLUE));
  io.writeImage = () => Promise.reject(new Error('ENOSPC'));
  await expect(processor.encodeUpright('photo')).rejects.toThrow('ENOSPC');
  expect(imageCounts.current).toBe(0);
});
