/** What the preview's imaginary device is doing. The panel, scenarios and browser tests set it. */
export interface DeviceState {
  /** Anticlockwise as the user faces the screen. */
  rollDeg: number;
  /** From vertical; positive tips the screen upwards. */
  pitchDeg: number;
  /** About the vertical, anticlockwise seen from above. */
  headingDeg: number;
  hasMotionSensors: boolean;
  isCameraAllowed: boolean;
  hasCamera: boolean;
  reportsFocalLength: boolean;
  faceCount: number;
  faceDistanceMm: number;
  faceYawDeg: number;
  /** Towards the patient's right. */
  gazeRightDeg: number;
  gazeUpDeg: number;
  failsWrites: boolean;
  failsDatabaseOpen: boolean;
  failsCapture: boolean;
  isBrightnessForced: boolean;
  isKeptAwake: boolean;
  lastSharedContent: string;
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  rollDeg: 0,
  pitchDeg: 0,
  headingDeg: 0,
  hasMotionSensors: true,
  isCameraAllowed: true,
  hasCamera: true,
  reportsFocalLength: true,
  faceCount: 1,
  faceDistanceMm: 400,
  faceYawDeg: 0,
  gazeRightDeg: 0,
  gazeUpDeg: 0,
  failsWrites: false,
  failsDatabaseOpen: false,
  failsCapture: false,
  isBrightnessForced: false,
  isKeptAwake: false,
  lastSharedContent: '',
};

export interface PreviewDevice {
  getState: () => DeviceState;
  update: (changes: Partial<DeviceState>) => void;
  subscribe: (listener: () => void) => () => void;
}

declare global {
  interface Window {
    previewDevice?: PreviewDevice;
  }
}

let state = INITIAL_DEVICE_STATE;
const listeners = new Set<() => void>();

export const previewDevice: PreviewDevice = {
  getState: () => state,
  update(changes) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  },
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
