import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import { nativeFiles } from './nativeFiles';
import { nativeSharing } from './nativeSharing';

const mockPaths = new Set();

// As on iOS, copyFile does not overwrite; as on both platforms, unlink rejects on a missing path.
jest.mock('react-native-fs', () => {
  const listUnder = directory =>
    [...mockPaths].filter(
      path => path === directory || path.startsWith(`${directory}/`),
    );
  const listNames = directory =>
    listUnder(directory).map(path => path.slice(directory.length + 1));
  return {
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    TemporaryDirectoryPath: '/tmp',
    mkdir: jest.fn(async () => {}),
    exists: async path => listUnder(path).length > 0,
    readdir: async directory => listNames(directory),
    readDir: async directory =>
      listNames(directory).map(name => ({
        name,
        path: `${directory}/${name}`,
      })),
    unlink: jest.fn(async path => {
      if (listUnder(path).length === 0) {
        throw new Error('ENOENT');
      }
      listUnder(path).forEach(entry => mockPaths.delete(entry));
    }),
    async copyFile(source, destination) {
      if (!mockPaths.has(source) || mockPaths.has(destination)) {
        throw new Error(`cannot copy ${source} to ${destination}`);
      }
      mockPaths.add(destination);
    },
  };
});
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ dismissedAction: true })),
}));

beforeEach(() => {
  mockPaths.clear();
  mockPaths.add('/tmp/capture.jpg');
  jest.clearAllMocks();
});

describe('files', () => {
  it('stores an image again under the same name', async () => {
    await nativeFiles.storeImage('file:///tmp/capture.jpg', 'a.jpg');
    await nativeFiles.storeImage('file:///tmp/capture.jpg', 'a.jpg');
    expect(await nativeFiles.listImages()).toEqual(['a.jpg']);
  });

  it('excludes the image directory from backups', async () => {
    await nativeFiles.storeImage('file:///tmp/capture.jpg', 'a.jpg');
    expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/images', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('accepts the deletion of a missing image', async () => {
    await expect(
      nativeFiles.deleteImage('missing.jpg'),
    ).resolves.toBeUndefined();
  });

  it('rejects when Android ignores a failed deletion', async () => {
    RNFS.unlink.mockResolvedValueOnce(undefined);
    await expect(
      nativeFiles.deleteTemporaryFile('file:///tmp/capture.jpg'),
    ).rejects.toThrow('still exists');
  });

  it('deletes captures and working images, and nothing else', async () => {
    [
      '/tmp/VisionCamera_1.tmp',
      '/tmp/0A1B.jpeg',
      '/caches/working-images/a.jpg',
      '/tmp/other.db',
      '/documents/images/a.jpg',
    ].forEach(path => mockPaths.add(path));
    await nativeFiles.deleteTemporaryFiles();
    expect([...mockPaths]).toEqual([
      '/tmp/other.db',
      '/documents/images/a.jpg',
    ]);
  });
});

describe('sharing', () => {
  it('shares a copy in the cache, which is all that Android can read', async () => {
    await nativeSharing.shareImage('file:///tmp/capture.jpg');
    expect(Share.open).toHaveBeenCalledWith({
      url: expect.stringMatching(/^file:\/\/\/caches\//),
      type: 'image/jpeg',
      failOnCancel: false,
    });
  });

  it('shares text as a message that may be cancelled', async () => {
    await nativeSharing.shareText('file:///secret');
    expect(Share.open).toHaveBeenCalledWith({
      message: 'file:///secret',
      failOnCancel: false,
    });
  });
});
