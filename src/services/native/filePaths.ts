import RNFS from 'react-native-fs';

import { createUuid } from '../../core/random';

export const IMAGE_DIRECTORY = `${RNFS.DocumentDirectoryPath}/images`;

/** Under the cache directory, the only private one that react-native-share can read on Android. */
export const WORKING_DIRECTORY = `${RNFS.CachesDirectoryPath}/working-images`;

export function convertToUri(path: string): string {
  return `file://${path}`;
}

export function convertToPath(uri: string): string {
  return uri.replace(/^file:\/\//, '');
}

export async function createWorkingImagePath(): Promise<string> {
  await RNFS.mkdir(WORKING_DIRECTORY);
  return `${WORKING_DIRECTORY}/arcmin-${createUuid()}.jpg`;
}
