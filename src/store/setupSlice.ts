import { createSlice } from '@reduxjs/toolkit';

import type { Profile, ScreenCalibration } from '../types/records';
import { createThunk } from './createThunk';
import { startApp } from './startup';

interface SetupState {
  profile: Profile | null;
  calibration: ScreenCalibration | null;
}

const initialState: SetupState = { profile: null, calibration: null };

export const saveProfile = createThunk(
  'setup/saveProfile',
  (profile: Profile, { extra }) => extra.repository.saveProfile(profile),
);

export const saveCalibration = createThunk(
  'setup/saveCalibration',
  (calibration: ScreenCalibration, { extra }) =>
    extra.repository.saveCalibration(calibration),
);

export const setupSlice = createSlice({
  name: 'setup',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(
        startApp.fulfilled,
        (_, { payload: { profile, calibration } }) => ({
          profile,
          calibration,
        }),
      )
      .addCase(saveProfile.fulfilled, (state, { meta }) => {
        state.profile = meta.arg;
      })
      .addCase(saveCalibration.fulfilled, (state, { meta }) => {
        state.calibration = meta.arg;
      }),
});
