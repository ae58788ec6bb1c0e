export const PLUNGER_LOADS_G = [5.5, 7.5, 10, 15] as const;

export const SCALE_READING_RANGE = { min: 0, max: 20, step: 0.5 };

const LOW_READING_LIMIT = 3;

/** The 1955 calibration. Each row is a scale reading, then mmHg for each load; null is below 4. */
// prettier-ignore
export const SCHIOTZ_ROWS: readonly (readonly [reading: number, ...pressuresMmHg: (number | null)[]])[] = [
  [0.0, 41.5, 59.1, 81.7, 127.5],
  [0.5, 37.8, 54.2, 75.1, 117.9],
  [1.0, 34.5, 49.8, 69.3, 109.3],
  [1.5, 31.6, 45.8, 64.0, 101.4],
  [2.0, 29.0, 42.1, 59.1, 94.3],
  [2.5, 26.6, 38.8, 54.7, 88.0],
  [3.0, 24.4, 35.8, 50.6, 81.8],
  [3.5, 22.4, 33.0, 46.9, 76.2],
  [4.0, 20.6, 30.4, 43.4, 71.0],
  [4.5, 18.9, 28.0, 40.2, 66.2],
  [5.0, 17.3, 25.8, 37.2, 61.8],
  [5.5, 15.9, 23.8, 34.4, 57.6],
  [6.0, 14.6, 21.9, 31.8, 53.6],
  [6.5, 13.4, 20.1, 29.4, 49.9],
  [7.0, 12.2, 18.5, 27.2, 46.5],
  [7.5, 11.2, 17.0, 25.1, 43.2],
  [8.0, 10.2, 15.6, 23.1, 40.2],
  [8.5, 9.4, 14.3, 21.3, 37.3],
  [9.0, 8.5, 13.1, 19.6, 34.6],
  [9.5, 7.8, 12.0, 18.0, 32.0],
  [10.0, 7.1, 10.9, 16.5, 29.6],
  [10.5, 6.5, 10.0, 15.1, 27.4],
  [11.0, 5.9, 9.0, 13.8, 25.3],
  [11.5, 5.3, 8.3, 12.6, 23.3],
  [12.0, 4.9, 7.5, 11.5, 21.4],
  [12.5, 4.4, 6.8, 10.5, 19.7],
  [13.0, 4.0, 6.2, 9.5, 18.1],
  [13.5, null, 5.6, 8.6, 16.5],
  [14.0, null, 5.0, 7.8, 15.1],
  [14.5, null, 4.5, 7.1, 13.7],
  [15.0, null, 4.0, 6.4, 12.6],
  [15.5, null, null, 5.8, 11.4],
  [16.0, null, null, 5.2, 10.4],
  [16.5, null, null, 4.7, 9.4],
  [17.0, null, null, 4.2, 8.5],
  [17.5, null, null, null, 7.7],
  [18.0, null, null, null, 6.9],
  [18.5, null, null, null, 6.2],
  [19.0, null, null, null, 5.6],
  [19.5, null, null, null, 4.9],
  [20.0, null, null, null, 4.5],
];

type SchiotzResult =
  | { status: 'tabulated'; pressureMmHg: number; isLowReading: boolean }
  | { status: 'belowTable' }
  | { status: 'outOfRange' };

/** A load or reading that the table does not list is out of range: nothing is interpolated. */
export function convertSchiotzReading(
  plungerLoadG: number,
  scaleReading: number,
): SchiotzResult {
  const loadIndex = PLUNGER_LOADS_G.findIndex(loadG => loadG === plungerLoadG);
  const row = SCHIOTZ_ROWS.find(([reading]) => reading === scaleReading);
  if (!row || loadIndex < 0) {
    return { status: 'outOfRange' };
  }
  const pressureMmHg = row[loadIndex + 1];
  return typeof pressureMmHg === 'number'
    ? {
        status: 'tabulated',
        pressureMmHg,
        isLowReading: scaleReading <= LOW_READING_LIMIT,
      }
    : { status: 'belowTable' };
}
