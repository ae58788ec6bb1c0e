import type { InitialState } from '@react-navigation/native';

import type { Services } from '../src/services/Services';
import type { DeviceState } from './previewDevice';
import { createSampleResult, type SetupOptions } from './sampleData';

export interface Scenario {
  /** `false` leaves first run undone. */
  setup?: SetupOptions | false;
  seed?: (services: Services) => Promise<unknown>;
  device?: Partial<DeviceState>;
  tab?: string;
  /** Opened over the tabs, unless the query names a tool. */
  route?: InitialState['routes'][number];
}

async function seedShortcuts({ repository }: Services): Promise<void> {
  await repository.saveFavoriteToolIds([
    'tumbling-e',
    'schober-test',
    'okn-drum',
    'amsler-grid',
  ]);
  await repository.saveRecentUse({
    toolId: 'landolt-c',
    usedAt: new Date(Date.now() - 600_000).toISOString(),
  });
}

async function seedResults({ repository }: Services): Promise<void> {
  for (const index of [0, 1, 2]) {
    await repository.saveResult(createSampleResult(index));
  }
}

export const SCENARIOS: Record<string, Scenario> = {
  'first-run': { setup: false },
  'profile-setup': {
    setup: false,
    seed: ({ preferences }) =>
      preferences.write('disclaimerAcceptedAt', JSON.stringify(new Date())),
  },
  calibration: { route: { name: 'Recalibrate' } },
  home: {},
  'strabismus-home': {
    setup: { subspecialty: 'strabismus' },
    seed: seedShortcuts,
  },
  'reorder-favorites': {
    seed: seedShortcuts,
    route: { name: 'ReorderFavorites' },
  },
  'for-you': { route: { name: 'ForYou' } },
  tools: { tab: 'Tools' },
  category: { route: { name: 'Category', params: { categoryId: 'acuity' } } },
  'saved-empty': { tab: 'Saved' },
  saved: { seed: seedResults, tab: 'Saved' },
  'saved-result': {
    seed: seedResults,
    tab: 'Saved',
    route: { name: 'SavedResult', params: { resultId: 'sample-result-0' } },
  },
  settings: { tab: 'Settings' },
  about: { route: { name: 'About' } },
  glasses: { route: { name: 'GlassesProfiles' } },
  'no-glasses': {
    setup: { hasGlasses: false },
    route: { name: 'Tool', params: { toolId: 'worth-4-dot' } },
  },
  uncalibrated: {
    setup: { pxPerMm: null },
    route: { name: 'Tool', params: { toolId: 'tumbling-e' } },
  },
  'write-failure': {
    device: { failsWrites: true },
    route: { name: 'Tool', params: { toolId: 'srk' } },
  },
  'database-failure': { device: { failsDatabaseOpen: true } },
  'camera-denied': {
    device: { isCameraAllowed: false },
    route: { name: 'Tool', params: { toolId: 'logmar-chart' } },
  },
  'no-camera': {
    device: { hasCamera: false },
    route: { name: 'Tool', params: { toolId: 'nine-gaze' } },
  },
  'no-sensors': {
    device: { hasMotionSensors: false },
    route: { name: 'Tool', params: { toolId: 'head-posture' } },
  },
};
