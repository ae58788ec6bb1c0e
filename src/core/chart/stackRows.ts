import type { Size } from '../math';

/** Keeps the last row clear of the answer key. */
const VERTICAL_MARGIN_DP = 36;

export interface RowExtent {
  level: number;
  heightDp: number;
  gapAboveDp: number;
}

export interface RowPosition {
  level: number;
  centerY: number;
}

/** Centres as many leading `rows` as fit in the field. The first is always included. */
export function stackRows(
  rows: readonly RowExtent[],
  { height }: Size,
): RowPosition[] {
  const positions: RowPosition[] = [];
  let stackHeightDp = 0;
  for (const { level, heightDp, gapAboveDp } of rows) {
    const isFirst = positions.length === 0;
    const bottomDp = isFirst ? heightDp : stackHeightDp + gapAboveDp + heightDp;
    if (!isFirst && bottomDp > height - 2 * VERTICAL_MARGIN_DP) {
      break;
    }
    positions.push({ level, centerY: bottomDp - heightDp / 2 });
    stackHeightDp = bottomDp;
  }
  const topDp = (height - stackHeightDp) / 2;
  return positions.map(({ level, centerY }) => ({
    level,
    centerY: topDp + centerY,
  }));
}
