import type { Services } from '../services/Services';
import { createThunk } from './createThunk';

export const RECENT_USE_LIMIT = 4;

async function deleteImagesExcept(
  { files }: Services,
  keptUris: readonly string[],
): Promise<void> {
  const keptUriSet = new Set(keptUris);
  const storedUris = await files.listImages();
  await Promise.all(
    storedUris
      .filter(uri => !keptUriSet.has(uri))
      .map(uri => files.deleteImage(uri)),
  );
}

/** Every step can be repeated, and the pending mark is cleared last. */
async function finishErase(services: Services): Promise<void> {
  await deleteImagesExcept(services, []);
  await services.files.deleteTemporaryFiles();
  await services.preferences.clear();
  await services.repository.finishErase();
}

/** Deletes temporary photos, and images that an interrupted save or delete left without a row. */
async function deleteLeftoverFiles(services: Services): Promise<void> {
  await Promise.allSettled([
    services.files.deleteTemporaryFiles(),
    services.repository
      .listImageUris()
      .then(uris => deleteImagesExcept(services, uris)),
  ]);
}

export const startApp = createThunk(
  'startup/start',
  async (_: void, { extra: services }) => {
    const { repository, preferences } = services;
    await repository.open();
    if (await repository.isErasePending()) {
      await finishErase(services);
    }
    const [
      profile,
      calibration,
      favoriteToolIds,
      recentUses,
      glassesProfiles,
      preferenceJson,
    ] = await Promise.all([
      repository.getProfile(),
      repository.getCalibration(),
      repository.listFavoriteToolIds(),
      repository.listRecentUses(RECENT_USE_LIMIT),
      repository.listGlassesProfiles(),
      // Unreadable flags fall back to their defaults.
      preferences.readAll().catch((): Record<string, string> => ({})),
      // Awaited, so that it cannot delete the files of a capture or save in progress.
      deleteLeftoverFiles(services),
    ]);
    return {
      profile,
      calibration,
      favoriteToolIds,
      recentUses,
      glassesProfiles,
      preferenceJson,
    };
  },
);

/** Rejects, with nothing erased, if the tables cannot be dropped. Start-up does the remaining steps. */
export const eraseAllData = createThunk(
  'startup/eraseAllData',
  async (_: void, { extra, dispatch }) => {
    await extra.repository.beginErase();
    dispatch(startApp());
  },
);
