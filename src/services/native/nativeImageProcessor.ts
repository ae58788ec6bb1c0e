import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { fonts } from '../../theme';
import type { ImageProcessor } from '../camera';
import {
  createSkiaImageProcessor,
  type ImageIo,
} from './createSkiaImageProcessor';
import {
  convertToPath,
  convertToUri,
  createWorkingImagePath,
} from './filePaths';

const FONT_FILE_NAME = `${fonts.semiBold}.ttf`;

const FILE_IO: ImageIo = {
  readImage: uri => RNFS.readFile(convertToPath(uri), 'base64'),
  async writeImage(jpegBase64) {
    const path = await createWorkingImagePath();
    await RNFS.writeFile(path, jpegBase64, 'base64');
    return convertToUri(path);
  },
  readFont: () =>
    Platform.OS === 'ios'
      ? RNFS.readFile(`${RNFS.MainBundlePath}/${FONT_FILE_NAME}`, 'base64')
      : RNFS.readFileAssets(`fonts/${FONT_FILE_NAME}`, 'base64'),
};

/** Skia is large and installs its native bindings on import, so start-up does not load it. */
async function loadProcessor(): Promise<ImageProcessor> {
  const { Skia } = await import('@shopify/react-native-skia');
  return createSkiaImageProcessor(Skia, FILE_IO);
}

export const nativeImageProcessor: ImageProcessor = {
  encodeUpright: async uri => (await loadProcessor()).encodeUpright(uri),
  crop: async (photo, rect, maxWidthPx) =>
    (await loadProcessor()).crop(photo, rect, maxWidthPx),
  drawComposite: async composite =>
    (await loadProcessor()).drawComposite(composite),
};
