import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { GlassesProfile } from '../types/records';
import { createThunk } from './createThunk';
import { startApp } from './startup';

export const saveGlassesProfile = createThunk(
  'glasses/save',
  async (profile: GlassesProfile, { extra }) => {
    await extra.repository.saveGlassesProfile(profile);
    return extra.repository.listGlassesProfiles();
  },
);

export const deleteGlassesProfile = createThunk(
  'glasses/delete',
  async (id: string, { extra }) => {
    await extra.repository.deleteGlassesProfile(id);
    return extra.repository.listGlassesProfiles();
  },
);

const initialState: GlassesProfile[] = [];

export const glassesSlice = createSlice({
  name: 'glassesProfiles',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(startApp.fulfilled, (_, { payload }) => payload.glassesProfiles)
      .addMatcher(
        isAnyOf(saveGlassesProfile.fulfilled, deleteGlassesProfile.fulfilled),
        (_, { payload }) => payload,
      ),
});
