import type { TestedEye } from '../../../types/records';
import {
  generateStereoRows,
  type StereogramSpec,
  type StereoRow,
} from './stereogram';

/**
 * SVG path data in rendered pixels, by the eyes to which the pixels are lit. The paths are
 * disjoint horizontal lines, to be stroked `dotSizePx` wide with butt caps: a line takes two
 * path commands where a filled rectangle takes five.
 */
export type StereogramPaths = Record<TestedEye, string>;

function getViewer(isLeftLit: boolean, isRightLit: boolean): TestedEye | null {
  if (isLeftLit) {
    return isRightLit ? 'both' : 'left';
  }
  return isRightLit ? 'right' : null;
}

/** Merges the two eyes' dots into runs of one colour, clipped to 0 ≤ x < `sidePx`. */
function traceRow(
  { left, right }: StereoRow,
  sidePx: number,
  centerYPx: number,
): StereogramPaths {
  const moveToRow = `M0 ${centerYPx}`;
  const paths = { left: moveToRow, right: moveToRow, both: moveToRow };
  const penXPx = { left: 0, right: 0, both: 0 };
  let leftIndex = 0;
  let rightIndex = 0;
  let runStartPx = 0;
  let runViewer: TestedEye | null = null;

  function endRun(endPx: number): void {
    if (runViewer && endPx > runStartPx) {
      paths[runViewer] +=
        `m${runStartPx - penXPx[runViewer]} 0h${endPx - runStartPx}`;
      penXPx[runViewer] = endPx;
    }
    runStartPx = endPx;
  }

  // This runs for each dot edge, and an interpreter compares faster than it calls Math.
  while (true) {
    const nextLeftPx = left[leftIndex]?.startPx ?? Infinity;
    const nextRightPx = right[rightIndex]?.startPx ?? Infinity;
    const edgePx = nextLeftPx < nextRightPx ? nextLeftPx : nextRightPx;
    if (edgePx >= sidePx) {
      endRun(sidePx);
      return paths;
    }
    leftIndex += nextLeftPx === edgePx ? 1 : 0;
    rightIndex += nextRightPx === edgePx ? 1 : 0;
    const viewer = getViewer(
      left[leftIndex - 1]?.isLit ?? false,
      right[rightIndex - 1]?.isLit ?? false,
    );
    if (viewer !== runViewer) {
      endRun(edgePx > 0 ? edgePx : 0);
      runViewer = viewer;
    }
  }
}

export function createStereogramPaths(spec: StereogramSpec): StereogramPaths {
  const { rowCount, dotSizePx } = spec;
  const rowPaths = generateStereoRows(spec).map((row, rowIndex) =>
    traceRow(row, rowCount * dotSizePx, (rowIndex + 0.5) * dotSizePx),
  );
  const joinRows = (viewer: TestedEye): string =>
    rowPaths.map(paths => paths[viewer]).join('');
  return {
    left: joinRows('left'),
    right: joinRows('right'),
    both: joinRows('both'),
  };
}
