import { createSlice } from '@reduxjs/toolkit';

import { startApp } from './startup';

export type StartupStatus = 'loading' | 'ready' | 'failed' | 'newerSchema';

export const startupSlice = createSlice({
  name: 'startup',
  initialState: 'loading' as StartupStatus,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(startApp.pending, () => 'loading')
      .addCase(startApp.fulfilled, () => 'ready')
      .addCase(startApp.rejected, (_, { error }) =>
        error.name === 'NewerSchemaError' ? 'newerSchema' : 'failed',
      ),
});
