import { createSampleResult, SAMPLE_GLASSES } from '../dev/sampleData';
import { createFakeRepository } from './fakes/createFakeRepository';
import { openSqlJsDatabase } from './fakes/openSqlJsDatabase';
import records from './fixtures/databases/records.json';

describe.each([
  ['in-memory', async () => createFakeRepository()],
  ['SQL', async () => (await openSqlJsDatabase()).repository],
])('%s repository', (_, createRepository) => {
  let repository;

  beforeEach(async () => {
    repository = await createRepository();
    await repository.open();
  });

  async function saveResults(...overrides) {
    for (const [index, override] of overrides.entries()) {
      await repository.saveResult(createSampleResult(index, override));
    }
  }

  async function listLabels(query) {
    return (await repository.listResults({ limit: 10, ...query })).map(
      item => item.label,
    );
  }

  async function listDefaultGlassesIds() {
    return (await repository.listGlassesProfiles())
      .filter(profile => profile.isDefault)
      .map(profile => profile.id);
  }

  it('keeps only the latest profile', async () => {
    await repository.saveProfile({ ...records.profile, id: 'earlier' });
    await repository.saveProfile(records.profile);
    expect(await repository.getProfile()).toEqual(records.profile);
  });

  it('keeps only the latest calibration', async () => {
    await repository.saveCalibration({ ...records.calibration, id: 'earlier' });
    await repository.saveCalibration(records.calibration);
    expect(await repository.getCalibration()).toEqual(records.calibration);
  });

  it('keeps favourites in the saved order', async () => {
    await repository.saveFavoriteToolIds(['a', 'b', 'c']);
    await repository.saveFavoriteToolIds(['c', 'a']);
    expect(await repository.listFavoriteToolIds()).toEqual(['c', 'a']);
  });

  it('lists each recently used tool once, newest first', async () => {
    for (const [index, toolId] of ['a', 'b', 'a'].entries()) {
      await repository.saveRecentUse({
        toolId,
        usedAt: `2027-01-0${index + 1}`,
      });
    }
    expect((await repository.listRecentUses(5)).map(use => use.toolId)).toEqual(
      ['a', 'b'],
    );
  });

  it('makes the first glasses profile the default', async () => {
    await repository.saveGlassesProfile({
      ...SAMPLE_GLASSES,
      isDefault: false,
    });
    expect(await listDefaultGlassesIds()).toEqual([SAMPLE_GLASSES.id]);
  });

  it('moves the default to glasses that are saved as the default', async () => {
    await repository.saveGlassesProfile(SAMPLE_GLASSES);
    await repository.saveGlassesProfile(records.glassesProfile);
    expect(await listDefaultGlassesIds()).toEqual([records.glassesProfile.id]);
  });

  it('promotes other glasses when the default is deleted', async () => {
    await repository.saveGlassesProfile(SAMPLE_GLASSES);
    await repository.saveGlassesProfile(records.glassesProfile);
    await repository.deleteGlassesProfile(records.glassesProfile.id);
    expect(await listDefaultGlassesIds()).toEqual([SAMPLE_GLASSES.id]);
  });

  it('lists lenses by name, without deleted ones', async () => {
    for (const name of ['Zeta', 'alpha', 'Beta']) {
      await repository.saveLensProfile({
        ...records.lensProfile,
        id: name,
        name,
      });
    }
    await repository.deleteLensProfile('Beta');
    expect(
      (await repository.listLensProfiles()).map(lens => lens.name),
    ).toEqual(['alpha', 'Zeta']);
  });

  it('returns a result as it was saved', async () => {
    await repository.saveResult(records.result);
    expect(await repository.getResult(records.result.id)).toEqual(
      records.result,
    );
  });

  it('stores SQL in a label as text', async () => {
    await saveResults({ label: "'); DROP TABLE saved_result; --" });
    expect(await listLabels()).toEqual(["'); DROP TABLE saved_result; --"]);
  });

  it('pages through results with equal timestamps without a gap or repeat', async () => {
    await saveResults(
      ...['a', 'b', 'c'].map(label => ({ label, createdAt: '2027-01-01' })),
    );
    const firstPage = await repository.listResults({ limit: 2 });
    expect([
      ...firstPage.map(item => item.label),
      ...(await listLabels({ after: firstPage[1] })),
    ]).toEqual(['c', 'b', 'a']);
  });

  it('searches labels without regard to case or accents', async () => {
    await saveResults({ label: 'CAFÉ list' }, { label: 'Other' });
    expect(await listLabels({ searchText: 'cafe' })).toEqual(['CAFÉ list']);
  });

  it('gives % no special meaning in a search', async () => {
    await saveResults({ label: '10% contrast' }, { label: '100 rows' });
    expect(await listLabels({ searchText: '10%' })).toEqual(['10% contrast']);
  });

  it('includes results of the tools that a search names', async () => {
    await saveResults({ label: 'a', toolId: 'near-add' }, { label: 'b' });
    expect(
      await listLabels({ searchText: 'near', searchToolIds: ['near-add'] }),
    ).toEqual(['a']);
  });

  it('filters by tool', async () => {
    await saveResults({ label: 'a', toolId: 'near-add' }, { label: 'b' });
    expect(await listLabels({ toolId: 'srk' })).toEqual(['b']);
  });

  it('lists each tool with results once', async () => {
    await saveResults({}, { toolId: 'near-add' }, {});
    expect(await repository.listResultToolIds()).toEqual(['near-add', 'srk']);
  });

  it('finds a renamed result by its new label', async () => {
    await saveResults({});
    await repository.renameResult('sample-result-0', 'Évening');
    expect(await listLabels({ searchText: 'evening' })).toEqual(['Évening']);
  });

  it('renames a toric reading with its result', async () => {
    await saveResults({ toricMeasurement: records.toricMeasurement });
    await repository.renameResult('sample-result-0', 'Week 2');
    expect(await repository.listToricReadings()).toMatchObject([
      { label: 'Week 2', ...records.toricMeasurement },
    ]);
  });

  it('deletes the image rows and the toric reading with their result', async () => {
    await saveResults({
      imageUris: ['a.jpg'],
      toricMeasurement: records.toricMeasurement,
    });
    await repository.deleteResult('sample-result-0');
    expect([
      await repository.listImageUris(),
      await repository.listToricReadings(),
    ]).toEqual([[], []]);
  });

  it('holds no records once an erase begins', async () => {
    await repository.saveProfile(records.profile);
    await saveResults({});
    await repository.beginErase();
    expect([await repository.getProfile(), await listLabels()]).toEqual([
      null,
      [],
    ]);
  });

  it('marks an erase as pending until it is finished', async () => {
    await repository.beginErase();
    expect(await repository.isErasePending()).toBe(true);
    await repository.finishErase();
    expect(await repository.isErasePending()).toBe(false);
  });
});
