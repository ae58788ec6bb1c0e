import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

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
});

export const { recordCameraDistance, clearCameraDistance } =
  cameraDistanceSlice.actions;
