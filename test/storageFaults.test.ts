import { createSampleResult, seedSetup } from '../dev/sampleData';
import { createRandom, shuffleItems } from '../src/core/random';
import { createSqlRepository } from '../src/storage/createSqlRepository';
import {
  deleteResult,
  renameResult,
  saveResult,
} from '../src/store/savedResultsSlice';
import { saveFavorites } from '../src/store/shortcutsSlice';
import { eraseAllData, startApp } from '../src/store/startup';
import { createStore } from '../src/store/store';
import { createFakeServices } from './fakes/createFakeServices';
import { openSqlJsDatabase } from './fakes/openSqlJsDatabase';

const TOOL_IDS = ['srk', 'near-add', 'tumbling-e', 'amsler-grid'];

/**
 * `reject` fails one operation before it acts. `rejectAfterEffect` lets it act first, as a
 * timeout can. `kill` fails it and every later one, as if the process had ended.
 */
const FAULT_KINDS = ['reject', 'rejectAfterEffect', 'kill'];

/** Wraps the asynchronous methods of each target, so that the `failingIndex`th call fails. */
function createFaultInjector(kind, failingIndex) {
  const injector = { isArmed: false, operationCount: 0, wrap: undefined };
  async function runOperation(operation) {
    const index = injector.isArmed ? injector.operationCount++ : -1;
    if (index !== failingIndex && !(kind === 'kill' && index > failingIndex)) {
      return operation();
    }
    if (kind === 'rejectAfterEffect') {
      await operation();
    }
    throw new Error(`injected ${kind} at operation ${index}`);
  }
  injector.wrap = target =>
    Object.fromEntries(
      Object.entries(target).map(([name, method]) => [
        name,
        (...args) => runOperation(() => method(...args)),
      ]),
    );
  return injector;
}

async function createPopulatedDevice(random) {
  const { repository, executor } = await openSqlJsDatabase();
  const services = { ...createFakeServices(), repository };
  await seedSetup(services);
  await repository.saveFavoriteToolIds(shuffleItems(TOOL_IDS, random));
  for (const index of shuffleItems([0, 1, 2], random)) {
    const imageUris = [`${index}-0.jpg`, `${index}-1.jpg`].slice(
      Math.floor(2 * random()),
    );
    imageUris.forEach(uri => services.device.imageUris.add(uri));
    await repository.saveResult(createSampleResult(index, { imageUris }));
  }
  return { services, executor };
}

async function readStoredState({ repository, device }) {
  const items = await repository.listResults({ limit: 10 });
  return {
    hasProfile: (await repository.getProfile()) !== null,
    preferenceKeys: [...device.preferences.keys()],
    favoriteToolIds: await repository.listFavoriteToolIds(),
    labels: items.map(item => item.label),
    referencedImageUris: (await repository.listImageUris()).sort(),
    storedImageUris: [...device.imageUris].sort(),
    temporaryUris: [...device.temporaryUris],
  };
}

const ACTIONS = {
  save({ device }) {
    const temporaryImageUris = [
      'file:///temporary/a.jpg',
      'file:///temporary/b.jpg',
    ];
    temporaryImageUris.forEach(uri => device.temporaryUris.add(uri));
    return saveResult({
      id: 'new',
      label: 'New',
      draft: {
        toolId: 'nine-gaze',
        ...createSampleResult(0).content,
        temporaryImageUris,
      },
    });
  },
  rename: () => renameResult({ id: 'sample-result-1', label: 'Renamed' }),
  delete: async ({ repository }) =>
    deleteResult(await repository.getResult('sample-result-1')),
  reorder: async ({ repository }) =>
    saveFavorites((await repository.listFavoriteToolIds()).reverse()),
  erase: () => eraseAllData(),
};

/** Runs the action with one fault, restarts on a healthy device and returns what is stored. */
async function runWithFault(actionName, seed, kind, failingIndex) {
  const { services, executor } = await createPopulatedDevice(
    createRandom(seed),
  );
  const injector = createFaultInjector(kind, failingIndex);
  const store = createStore({
    ...services,
    repository: createSqlRepository(async () => injector.wrap(executor)),
    files: injector.wrap(services.files),
    preferences: injector.wrap(services.preferences),
  });
  await store.dispatch(startApp());
  const initialState = await readStoredState(services);
  const action = await ACTIONS[actionName](services);

  injector.isArmed = true;
  const { meta } = await store.dispatch(action);
  await new Promise(setImmediate);

  await createStore(services).dispatch(startApp()).unwrap();
  return {
    initialState,
    finalState: await readStoredState(services),
    isAcknowledged: meta.requestStatus === 'fulfilled',
    operationCount: injector.operationCount,
  };
}

describe.each(Object.keys(ACTIONS))('%s', actionName => {
  describe.each([11, 12, 13])('with seed %i', seed => {
    let faultlessRun;
    const faultRuns = [];

    beforeAll(async () => {
      faultlessRun = await runWithFault(actionName, seed, 'reject', Infinity);
      for (const kind of FAULT_KINDS) {
        for (let index = 0; index < faultlessRun.operationCount; index++) {
          faultRuns.push(await runWithFault(actionName, seed, kind, index));
        }
      }
    });

    it('changes the stored state when nothing fails', () => {
      expect(faultlessRun.finalState).not.toEqual(faultlessRun.initialState);
    });

    it('is complete if acknowledged, and otherwise complete or without effect', () => {
      expect(faultRuns.length).toBeGreaterThan(0);
      for (const { isAcknowledged, initialState, finalState } of faultRuns) {
        expect(
          isAcknowledged
            ? [faultlessRun.finalState]
            : [faultlessRun.finalState, initialState],
        ).toContainEqual(finalState);
      }
    });

    it('leaves no orphaned image, image row or temporary file', () => {
      for (const { finalState } of [faultlessRun, ...faultRuns]) {
        expect(finalState).toMatchObject({
          storedImageUris: finalState.referencedImageUris,
          temporaryUris: [],
        });
      }
    });
  });
});
