import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { fonts } from '../../theme';
import { createSkiaImageProcessor } from './createSkiaImageProcessor';
import {
  convertToPath,
  convertToUri,
  createWorkingImagePath,
} from './filePaths';

const FONT_FILE_NAME = `${fonts.semiBold}.ttf`;

export const nativeImageProcessor = createSkiaImageProcessor(Skia, {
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
});
