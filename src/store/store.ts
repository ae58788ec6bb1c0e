import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import type { Services } from '../services/Services';
import { cameraDistanceSlice } from './cameraDistanceSlice';
import { glassesSlice } from './glassesSlice';
import { preferencesSlice } from './preferencesSlice';
import { savedResultsSlice } from './savedResultsSlice';
import { setupSlice } from './setupSlice';
import { shortcutsSlice } from './shortcutsSlice';
import { startupSlice } from './startupSlice';
import { toastSlice } from './toastSlice';

const rootReducer = combineSlices(
  startupSlice,
  setupSlice,
  shortcutsSlice,
  preferencesSlice,
  glassesSlice,
  savedResultsSlice,
  cameraDistanceSlice,
  toastSlice,
);

export type StoreState = ReturnType<typeof rootReducer>;
export type StoreDispatch = ThunkDispatch<StoreState, Services, UnknownAction>;

/** The development checks warn after 32 ms by default, which a busy machine exceeds. */
const DEVELOPMENT_CHECK = { warnAfter: 1000 };

export function createStore(
  services: Services,
): Store<StoreState> & { dispatch: StoreDispatch } {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: DEVELOPMENT_CHECK,
        serializableCheck: DEVELOPMENT_CHECK,
      }),
  });
}

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<StoreState>();
