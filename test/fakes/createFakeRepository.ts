import { foldSearchText } from '../../src/core/searchText';
import type { Repository } from '../../src/storage/Repository';

function createTables() {
  return {
    profile: null,
    calibration: null,
    favoriteToolIds: [],
    recentUses: new Map(),
    glassesProfiles: new Map(),
    lensProfiles: new Map(),
    results: new Map(),
    isErasePending: false,
  };
}

const compareText = (first, second) =>
  Number(first > second) - Number(first < second);

const compareNewestFirst = (first, second) =>
  compareText(second.createdAt, first.createdAt) ||
  compareText(second.id, first.id);

function listByName(records) {
  return [...records.values()].sort((first, second) =>
    compareText(first.name.toLowerCase(), second.name.toLowerCase()),
  );
}

function matchesQuery(
  result,
  { searchText, searchToolIds = [], toolId, after },
) {
  return (
    (!toolId || result.toolId === toolId) &&
    (!after || compareNewestFirst(result, after) > 0) &&
    (!searchText ||
      foldSearchText(result.label).includes(foldSearchText(searchText)) ||
      searchToolIds.includes(result.toolId))
  );
}

/** An in-memory repository. The contract suite holds it to the SQL repository's behaviour. */
export function createFakeRepository(): Repository {
  let tables = createTables();
  const listAllResults = () =>
    [...tables.results.values()].sort(compareNewestFirst);

  function setDefaultGlasses(preferredId?) {
    const profiles = listByName(tables.glassesProfiles);
    const defaultId =
      preferredId ??
      (profiles.find(profile => profile.isDefault) ?? profiles[0])?.id;
    profiles.forEach(profile =>
      tables.glassesProfiles.set(profile.id, {
        ...profile,
        isDefault: profile.id === defaultId,
      }),
    );
  }

  return {
    async open() {},
    getProfile: async () => tables.profile,
    async saveProfile(profile) {
      tables.profile = profile;
    },
    getCalibration: async () => tables.calibration,
    async saveCalibration(calibration) {
      tables.calibration = calibration;
    },
    listFavoriteToolIds: async () => tables.favoriteToolIds,
    async saveFavoriteToolIds(toolIds) {
      tables.favoriteToolIds = [...toolIds];
    },
    listRecentUses: async limit =>
      [...tables.recentUses.values()]
        .sort((first, second) => compareText(second.usedAt, first.usedAt))
        .slice(0, limit),
    async saveRecentUse(recentUse) {
      tables.recentUses.set(recentUse.toolId, recentUse);
    },
    listGlassesProfiles: async () => listByName(tables.glassesProfiles),
    async saveGlassesProfile(profile) {
      tables.glassesProfiles.set(profile.id, profile);
      setDefaultGlasses(profile.isDefault ? profile.id : undefined);
    },
    async deleteGlassesProfile(id) {
      tables.glassesProfiles.delete(id);
      setDefaultGlasses();
    },
    listLensProfiles: async () => listByName(tables.lensProfiles),
    async saveLensProfile(profile) {
      tables.lensProfiles.set(profile.id, profile);
    },
    async deleteLensProfile(id) {
      tables.lensProfiles.delete(id);
    },
    listResults: async query =>
      listAllResults()
        .filter(result => matchesQuery(result, query))
        .slice(0, query.limit)
        .map(({ id, toolId, label, createdAt, content }) => ({
          id,
          toolId,
          label,
          createdAt,
          outputs: content?.outputs ?? null,
        })),
    listResultToolIds: async () =>
      [...new Set(listAllResults().map(result => result.toolId))].sort(),
    async getResult(id) {
      const result = tables.results.get(id);
      if (!result) {
        return null;
      }
      const { toolId, label, createdAt, content, imageUris } = result;
      return { id, toolId, label, createdAt, content, imageUris };
    },
    async saveResult(result) {
      tables.results.set(result.id, JSON.parse(JSON.stringify(result)));
    },
    async renameResult(id, label) {
      if (tables.results.has(id)) {
        tables.results.set(id, { ...tables.results.get(id), label });
      }
    },
    async deleteResult(id) {
      tables.results.delete(id);
    },
    listImageUris: async () =>
      listAllResults().flatMap(result => result.imageUris),
    listToricReadings: async () =>
      listAllResults()
        .filter(result => result.toricMeasurement)
        .map(({ id, label, createdAt, toricMeasurement }) => ({
          id,
          label,
          createdAt,
          ...toricMeasurement,
        })),
    async beginErase() {
      tables = { ...createTables(), isErasePending: true };
    },
    isErasePending: async () => tables.isErasePending,
    async finishErase() {
      tables.isErasePending = false;
    },
  };
}
