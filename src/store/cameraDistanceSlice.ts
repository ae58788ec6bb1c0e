import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { startApp } from './startup';

interface CameraDistance {
  toolId: string;
  measuredAtMs: number;
}

/** The latest camera measurement that a tool's distance came from. Never stored. */
export const cameraDistanceSlice = createSlice({
  name: 'cameraDistance',
  initialState: null as CameraDistance | null,
  reducers: {
    recordCameraDistance: (_, { payload }: PayloadAction<CameraDistance>) =>
      payload,
    clearCameraDistance: () => null,
  },
  extraReducers: builder => builder.addCase(startApp.fulfilled, () => null),
});

export const { recordCameraDistance, clearCameraDistance } =
  cameraDistanceSlice.actions;
