import RNFS from 'react-native-fs';

import type { Files } from '../Services';
import {
  convertToPath,
  convertToUri,
  IMAGE_DIRECTORY,
  WORKING_DIRECTORY,
} from './filePaths';

/** The camera never deletes its captures, and leaves them in the system's temporary directory. */
const CAMERA_FILE_PATTERN = /^VisionCamera_|\.jpe?g$/i;

/** `unlink` rejects on a missing path, and on Android resolves even when it fails. */
async function deletePath(path: string): Promise<void> {
  if (!(await RNFS.exists(path))) {
    return;
  }
  await RNFS.unlink(path);
  if (await RNFS.exists(path)) {
    throw new Error(`path still exists after unlink: ${path}`);
  }
}

function createImageDirectory(): Promise<void> {
  return RNFS.mkdir(IMAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

export const nativeFiles: Files = {
  async storeImage(temporaryUri, relativeUri) {
    const path = `${IMAGE_DIRECTORY}/${relativeUri}`;
    await createImageDirectory();
    // iOS does not copy over an existing file.
    await deletePath(path);
    await RNFS.copyFile(convertToPath(temporaryUri), path);
  },
  resolveImageUri: relativeUri =>
    convertToUri(`${IMAGE_DIRECTORY}/${relativeUri}`),
  async listImages() {
    await createImageDirectory();
    return RNFS.readdir(IMAGE_DIRECTORY);
  },
  deleteImage: relativeUri => deletePath(`${IMAGE_DIRECTORY}/${relativeUri}`),
  deleteTemporaryFile: temporaryUri => deletePath(convertToPath(temporaryUri)),
  async deleteTemporaryFiles() {
    const temporaryFiles = await RNFS.readDir(RNFS.TemporaryDirectoryPath);
    const capturePaths = temporaryFiles
      .filter(file => CAMERA_FILE_PATTERN.test(file.name))
      .map(file => file.path);
    await Promise.all([WORKING_DIRECTORY, ...capturePaths].map(deletePath));
  },
};
