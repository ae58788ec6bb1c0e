import { createSlice } from '@reduxjs/toolkit';

import type { RecentUse } from '../types/records';
import { createThunk } from './createThunk';
import { RECENT_USE_LIMIT, startApp } from './startup';

interface ShortcutsState {
  /** Shown at once, before the write completes. */
  favoriteToolIds: readonly string[];
  /** What the database holds; restored when the latest write fails. */
  storedFavoriteToolIds: readonly string[];
  latestFavoritesRequestId: string | null;
  recentUses: RecentUse[];
}

const initialState: ShortcutsState = {
  favoriteToolIds: [],
  storedFavoriteToolIds: [],
  latestFavoritesRequestId: null,
  recentUses: [],
};

export const saveFavorites = createThunk(
  'shortcuts/saveFavorites',
  (toolIds: string[], { extra }) =>
    extra.repository.saveFavoriteToolIds(toolIds),
);

/** A failure is not reported: it must not interrupt the tool that is opening. */
export const recordToolUse = createThunk(
  'shortcuts/recordToolUse',
  async (toolId: string, { extra }) => {
    const recentUse = { toolId, usedAt: new Date().toISOString() };
    await extra.repository.saveRecentUse(recentUse);
    return recentUse;
  },
);

export const shortcutsSlice = createSlice({
  name: 'shortcuts',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(startApp.fulfilled, (state, { payload }) => {
        state.favoriteToolIds = payload.favoriteToolIds;
        state.storedFavoriteToolIds = payload.favoriteToolIds;
        state.recentUses = payload.recentUses;
      })
      .addCase(saveFavorites.pending, (state, { meta }) => {
        state.favoriteToolIds = meta.arg;
        state.latestFavoritesRequestId = meta.requestId;
      })
      .addCase(saveFavorites.fulfilled, (state, { meta }) => {
        state.storedFavoriteToolIds = meta.arg;
      })
      .addCase(saveFavorites.rejected, (state, { meta }) => {
        if (meta.requestId === state.latestFavoritesRequestId) {
          state.favoriteToolIds = state.storedFavoriteToolIds;
        }
      })
      .addCase(recordToolUse.fulfilled, (state, { payload }) => {
        const otherUses = state.recentUses.filter(
          use => use.toolId !== payload.toolId,
        );
        state.recentUses = [payload, ...otherUses].slice(0, RECENT_USE_LIMIT);
      }),
});
