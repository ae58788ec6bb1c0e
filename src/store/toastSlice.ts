import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { savePreference } from './preferencesSlice';
import { saveFavorites } from './shortcutsSlice';

export const SAVE_FAILURE_MESSAGE = 'Could not save';

export interface Toast {
  kind: 'success' | 'error';
  message: string;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    showToast: (_, { payload }: PayloadAction<Toast>) => payload,
    hideToast: () => null,
  },
  // These writes have no form of their own in which to show a failure.
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(savePreference.rejected, saveFavorites.rejected),
      (): Toast => ({ kind: 'error', message: SAVE_FAILURE_MESSAGE }),
    ),
});

export const { showToast, hideToast } = toastSlice.actions;
