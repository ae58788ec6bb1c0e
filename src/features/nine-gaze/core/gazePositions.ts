export type GazeId =
  | 'primary'
  | 'right'
  | 'upRight'
  | 'up'
  | 'upLeft'
  | 'left'
  | 'downLeft'
  | 'down'
  | 'downRight';

export type PositionId = GazeId | 'rightTilt' | 'leftTilt';

interface PositionText {
  /** The patient's direction. */
  label: string;
  /** What to say to the patient. */
  prompt: string;
}

export const POSITION_TEXTS: Record<PositionId, PositionText> = {
  primary: { label: 'Primary', prompt: 'Look straight ahead' },
  right: { label: 'Right', prompt: 'Look to your right' },
  upRight: { label: 'Up and right', prompt: 'Look up and to your right' },
  up: { label: 'Up', prompt: 'Look up' },
  upLeft: { label: 'Up and left', prompt: 'Look up and to your left' },
  left: { label: 'Left', prompt: 'Look to your left' },
  downLeft: { label: 'Down and left', prompt: 'Look down and to your left' },
  down: { label: 'Down', prompt: 'Look down' },
  downRight: { label: 'Down and right', prompt: 'Look down and to your right' },
  rightTilt: { label: 'Right tilt', prompt: 'Tilt to your right shoulder' },
  leftTilt: { label: 'Left tilt', prompt: 'Tilt to your left shoulder' },
};

/** As the examiner sees the patient, so the patient's right is the first column. */
export const GAZE_ROWS: readonly (readonly GazeId[])[] = [
  ['upRight', 'up', 'upLeft'],
  ['right', 'primary', 'left'],
  ['downRight', 'down', 'downLeft'],
];

export const TILT_ROW: readonly PositionId[] = ['rightTilt', 'leftTilt'];

/** One circuit, so that a fixation target never jumps across the face. */
export const CAPTURE_ORDER: readonly GazeId[] = [
  'primary',
  'right',
  'upRight',
  'up',
  'upLeft',
  'left',
  'downLeft',
  'down',
  'downRight',
];

const GAZE_ASPECT_RATIO = 2.4;

/** A tilted head needs more height. */
const TILT_ASPECT_RATIO = 1.5;

export function isTilt(id: PositionId): boolean {
  return TILT_ROW.includes(id);
}

export function getAspectRatio(id: PositionId): number {
  return isTilt(id) ? TILT_ASPECT_RATIO : GAZE_ASPECT_RATIO;
}

/** Temporary JPEG files, each cropped to the eyes. */
export type PositionPhotos = Readonly<Partial<Record<PositionId, string>>>;

export function listMissingGazes(photos: PositionPhotos): GazeId[] {
  return CAPTURE_ORDER.filter(id => !photos[id]);
}

/** The position to take after `id`, or null when its series is complete. */
export function findNextPosition(
  id: PositionId,
  photos: PositionPhotos,
): PositionId | null {
  const series: readonly PositionId[] = isTilt(id) ? TILT_ROW : CAPTURE_ORDER;
  const nextIndex = series.indexOf(id) + 1;
  return (
    [...series.slice(nextIndex), ...series.slice(0, nextIndex)].find(
      candidate => !photos[candidate],
    ) ?? null
  );
}

/** The direction of `id` on the examiner's side: x to the right and y downwards, each −1, 0 or 1. */
export function getViewDirection(id: GazeId): { x: number; y: number } {
  return {
    x: (GAZE_ROWS.flat().indexOf(id) % 3) - 1,
    y: GAZE_ROWS.findIndex(row => row.includes(id)) - 1,
  };
}
