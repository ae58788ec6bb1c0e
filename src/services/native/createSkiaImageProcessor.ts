import type {
  Skia,
  SkCanvas,
  SkImage,
  SkRect,
} from '@shopify/react-native-skia';

import { requireDefined } from '../../core/requireDefined';
import type { Composite, Photo } from '../../types/photo';
import type { ImageProcessor } from '../camera';

// Values of Skia's enums, which cannot be imported without loading its native module.
const IMAGE_FORMAT_JPEG = 3;
const FILTER_MODE_LINEAR = 1;
const MIPMAP_MODE_LINEAR = 2;

const JPEG_QUALITY = 92;

/** All data is base64. Skia's own `Data.fromURI` never settles on Android for an unreadable file. */
export interface ImageIo {
  readImage: (uri: string) => Promise<string>;
  /** Returns the new temporary file's URI. */
  writeImage: (jpegBase64: string) => Promise<string>;
  readFont: () => Promise<string>;
}

/** Takes the Skia API as a parameter, so that tests run the same code on CanvasKit. */
export function createSkiaImageProcessor(
  skia: typeof Skia,
  io: ImageIo,
): ImageProcessor {
  /** Decoding applies the EXIF rotation. A 12 MP photo takes 48 MB until it is disposed of. */
  async function withImage<Result>(
    uri: string,
    consume: (image: SkImage) => Result | Promise<Result>,
  ): Promise<Result> {
    const data = skia.Data.fromBase64(await io.readImage(uri));
    const image = requireDefined(
      skia.Image.MakeImageFromEncoded(data),
      `image decoded from ${uri}`,
    );
    try {
      return await consume(image);
    } finally {
      image.dispose();
      data.dispose();
    }
  }

  async function renderPhoto(
    widthPx: number,
    heightPx: number,
    draw: (canvas: SkCanvas) => void | Promise<void>,
  ): Promise<Photo> {
    const surface = requireDefined(
      skia.Surface.Make(widthPx, heightPx),
      `surface of ${widthPx} × ${heightPx} px`,
    );
    try {
      await draw(surface.getCanvas());
      const snapshot = surface.makeImageSnapshot();
      const jpegBase64 = snapshot.encodeToBase64(
        IMAGE_FORMAT_JPEG,
        JPEG_QUALITY,
      );
      snapshot.dispose();
      return { uri: await io.writeImage(jpegBase64), widthPx, heightPx };
    } finally {
      surface.dispose();
    }
  }

  function drawScaled(
    canvas: SkCanvas,
    image: SkImage,
    source: SkRect,
    destination: SkRect,
  ): void {
    canvas.drawImageRectOptions(
      image,
      source,
      destination,
      FILTER_MODE_LINEAR,
      MIPMAP_MODE_LINEAR,
      skia.Paint(),
    );
  }

  async function drawLabels(
    canvas: SkCanvas,
    labels: Composite['labels'],
  ): Promise<void> {
    const fontData = skia.Data.fromBase64(await io.readFont());
    const typeface = requireDefined(
      skia.Typeface.MakeFreeTypeFaceFromData(fontData),
      'label typeface',
    );
    const paint = skia.Paint();
    for (const { text, anchor, sizePx, color } of labels) {
      const font = skia.Font(typeface, sizePx);
      paint.setColor(skia.Color(color));
      canvas.drawText(
        text,
        anchor.x - font.getTextWidth(text) / 2,
        anchor.y,
        paint,
        font,
      );
    }
  }

  return {
    encodeUpright: uri =>
      withImage(uri, image =>
        renderPhoto(image.width(), image.height(), canvas =>
          canvas.drawImage(image, 0, 0),
        ),
      ),

    crop(photo, rect, maxWidthPx) {
      const scale = Math.min(1, maxWidthPx / rect.width);
      const destination = {
        x: 0,
        y: 0,
        width: Math.round(rect.width * scale),
        height: Math.round(rect.height * scale),
      };
      return withImage(photo.uri, image =>
        renderPhoto(destination.width, destination.height, canvas =>
          drawScaled(canvas, image, rect, destination),
        ),
      );
    },

    drawComposite: ({ widthPx, heightPx, backgroundColor, images, labels }) =>
      renderPhoto(widthPx, heightPx, async canvas => {
        canvas.clear(skia.Color(backgroundColor));
        for (const { uri, rect } of images) {
          await withImage(uri, image =>
            drawScaled(
              canvas,
              image,
              { x: 0, y: 0, width: image.width(), height: image.height() },
              rect,
            ),
          );
        }
        await drawLabels(canvas, labels);
      }),
  };
}
