import type { ImageProcessor } from '../../src/services/camera';
import { fonts } from '../../src/theme';
import type { Photo } from '../../src/types/photo';
import { assertWritable } from './previewStorage';

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

async function drawPhoto(
  widthPx: number,
  heightPx: number,
  draw: (context: CanvasRenderingContext2D) => Promise<void>,
): Promise<Photo> {
  assertWritable();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: widthPx,
    height: heightPx,
  });
  await draw(canvas.getContext('2d') as CanvasRenderingContext2D);
  return { uri: canvas.toDataURL('image/jpeg', 0.92), widthPx, heightPx };
}

export const previewImageProcessor: ImageProcessor = {
  async encodeUpright(uri) {
    const { width, height } = await loadImage(uri);
    return { uri, widthPx: width, heightPx: height };
  },
  crop(photo, { x, y, width, height }, maxWidthPx) {
    const scale = Math.min(1, maxWidthPx / width);
    return drawPhoto(
      Math.round(width * scale),
      Math.round(height * scale),
      async context =>
        context.drawImage(
          await loadImage(photo.uri),
          x,
          y,
          width,
          height,
          0,
          0,
          width * scale,
          height * scale,
        ),
    );
  },
  drawComposite: ({ widthPx, heightPx, backgroundColor, images, labels }) =>
    drawPhoto(widthPx, heightPx, async context => {
      context.fillStyle = backgroundColor;
      context.fillRect(0, 0, widthPx, heightPx);
      for (const { uri, rect } of images) {
        context.drawImage(
          await loadImage(uri),
          rect.x,
          rect.y,
          rect.width,
          rect.height,
        );
      }
      context.textAlign = 'center';
      for (const { text, anchor, sizePx, color } of labels) {
        context.font = `${sizePx}px ${fonts.semiBold}`;
        context.fillStyle = color;
        context.fillText(text, anchor.x, anchor.y);
      }
    }),
};
