import { convertToRadians } from '../../../core/angles';
import {
  convertDpToPx,
  convertMmToPx,
  type DisplayScale,
} from '../../../core/displayScale';
import type { Size } from '../../../core/math';

const ARCSEC_PER_RADIAN = 206_265;
const NOMINAL_LEVELS_ARCSEC = [480, 240, 120, 60, 30, 15];
const DEMONSTRATION_ARCSEC = 1000;

const DOT_SIZE_ARCMIN = 5;
/** Under this size there are too few distinct dot widths to hide the target's edge. */
const MIN_DOT_SIZE_PX = 4;
/** Under `min`, the disc has too few dots to have a shape. `max` is about 13°, and bounds the drawing time. */
const DOTS_PER_SIDE = { min: 48, max: 160 };
const FIELD_MARGIN_DP = 8;

export interface StereoLevel {
  disparityPx: number;
  /** The true angle of `disparityPx`, unrounded. */
  arcsec: number;
}

function createLevel(
  nominalArcsec: number,
  distanceMm: number,
  scale: DisplayScale,
): StereoLevel {
  const disparityPx = Math.round(
    convertMmToPx(
      distanceMm * Math.tan(nominalArcsec / ARCSEC_PER_RADIAN),
      scale,
    ),
  );
  return {
    disparityPx,
    arcsec:
      Math.atan(disparityPx / scale.pxPerMm / distanceMm) * ARCSEC_PER_RADIAN,
  };
}

export function createDemonstrationLevel(
  distanceMm: number,
  scale: DisplayScale,
): StereoLevel {
  return createLevel(DEMONSTRATION_ARCSEC, distanceMm, scale);
}

/** From coarse to fine, without levels that round to 0 px or repeat another level. */
export function listStereoLevels(
  distanceMm: number,
  scale: DisplayScale,
): StereoLevel[] {
  return NOMINAL_LEVELS_ARCSEC.map(arcsec =>
    createLevel(arcsec, distanceMm, scale),
  ).filter(
    ({ disparityPx }, index, levels) =>
      disparityPx > 0 && disparityPx !== levels[index - 1]?.disparityPx,
  );
}

export function formatArcsec({ arcsec }: StereoLevel): string {
  return `${Math.round(arcsec)}″`;
}

export interface StereoPanel {
  /** The height of every dot, and the mean of their widths. */
  dotSizePx: number;
  rowCount: number;
}

/** The square panel for this distance, or null when too few dots fit. */
export function fitStereoPanel(
  distanceMm: number,
  fieldSize: Size,
  scale: DisplayScale,
): StereoPanel | null {
  const dotSizeMm =
    distanceMm * Math.tan(convertToRadians(DOT_SIZE_ARCMIN / 60));
  const dotSizePx = Math.max(
    MIN_DOT_SIZE_PX,
    Math.round(convertMmToPx(dotSizeMm, scale)),
  );
  const availablePx = convertDpToPx(
    Math.min(fieldSize.width, fieldSize.height) - 2 * FIELD_MARGIN_DP,
    scale,
  );
  const rowCount = Math.min(
    DOTS_PER_SIDE.max,
    Math.floor(availablePx / dotSizePx),
  );
  return rowCount >= DOTS_PER_SIDE.min ? { dotSizePx, rowCount } : null;
}
