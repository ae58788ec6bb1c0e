import { createSlice } from '@reduxjs/toolkit';

import { createThunk } from './createThunk';
import { startApp } from './startup';

export const savePreference = createThunk(
  'preferences/save',
  ({ key, json }: { key: string; json: string }, { extra }) =>
    extra.preferences.write(key, json),
);

const initialState: Record<string, string> = {};

/** JSON text by key. A value applies at once, and for this launch even if its write fails. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(startApp.fulfilled, (_, { payload }) => payload.preferenceJson)
      .addCase(savePreference.pending, (state, { meta }) => {
        state[meta.arg.key] = meta.arg.json;
      }),
});
