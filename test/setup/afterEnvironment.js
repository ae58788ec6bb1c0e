const { AppState, Dimensions } = require('react-native');

require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native handles, and the sheet warns when it finds none.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

const appStateListeners = new Set();

// The preset's AppState never emits. Tests drive this one through setAppState.
Object.assign(AppState, {
  addEventListener(_, listener) {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
  countListeners: () => appStateListeners.size,
  emitChange(status) {
    AppState.currentState = status;
    [...appStateListeners].forEach(listener => listener(status));
  },
});

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(() => {
  AppState.currentState = 'active';
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
});

afterEach(() => {
  jest.useRealTimers();
});
