import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type { Sharing } from '../Services';
import {
  convertToPath,
  convertToUri,
  createWorkingImagePath,
} from './filePaths';

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareImage(uri) {
    // The receiver may read the copy late, so it is deleted at the next launch and not here.
    const copyPath = await createWorkingImagePath();
    await RNFS.copyFile(convertToPath(uri), copyPath);
    await Share.open({
      url: convertToUri(copyPath),
      type: 'image/jpeg',
      failOnCancel: false,
    });
  },
};
