import type { Point } from '../../../core/math';
import { createEllipsePath } from '../../../core/shapePath';
import { colors } from '../../../theme';
import type { Eye } from '../../../types/records';
import type { VectorDrawing } from '../../../types/result';
import { ZONE_NUMERALS, type RopZone } from '../core/rop';
import { PALETTE } from './palette';

/** The x direction of the nose in a picture of that eye. */
const NASAL_SIGNS: Record<Eye, number> = { right: 1, left: -1 };

/** Fractions of the radius from the fovea to the ora serrata. */
const DISC_OFFSET = 0.16;
const DISC_RADIUS = 0.04;

/** The three zones around the fovea at `center`, with `selectedZone` filled. */
export function createZonePaths(
  eye: Eye,
  selectedZone: RopZone,
  center: Point,
  radius: number,
): VectorDrawing['paths'] {
  const discOffset = DISC_OFFSET * radius;
  const discX = center.x + NASAL_SIGNS[eye] * discOffset;
  const zoneCircles = [
    { zone: 3, x: center.x, zoneRadius: radius },
    { zone: 2, x: discX, zoneRadius: radius - discOffset },
    { zone: 1, x: discX, zoneRadius: 2 * discOffset },
  ];
  return [
    ...zoneCircles.map(({ zone, x, zoneRadius }) => ({
      d: createEllipsePath(x, center.y, zoneRadius),
      fill: zone === selectedZone ? PALETTE.selectedZone : PALETTE.retina,
      stroke: PALETTE.zoneOutline,
      strokeWidth: 1.2,
    })),
    {
      d: createEllipsePath(discX, center.y, Math.max(2, DISC_RADIUS * radius)),
      fill: PALETTE.disc,
      stroke: PALETTE.fovea,
      strokeWidth: 1,
    },
    {
      d: createEllipsePath(center.x, center.y, Math.max(1, 0.02 * radius)),
      fill: PALETTE.fovea,
    },
  ];
}

export function createZoneDrawing(eye: Eye, zone: RopZone): VectorDrawing {
  const center = { x: 170, y: 122 };
  const radius = 106;
  const getX = (nasalFraction: number): number =>
    center.x + NASAL_SIGNS[eye] * nasalFraction * radius;
  // Posterior zone II is two disc diameters wide.
  const posteriorRadius = (2 * DISC_OFFSET + 4 * DISC_RADIUS) * radius;
  return {
    caption: `Zone ${ZONE_NUMERALS[zone]} of the ${eye} eye, upright as the examiner faces the patient. The inner part of zone II, to the fine ring, is posterior zone II.`,
    width: 340,
    height: 244,
    backgroundColor: colors.surface,
    paths: [
      ...createZonePaths(eye, zone, center, radius),
      {
        d: createEllipsePath(getX(DISC_OFFSET), center.y, posteriorRadius),
        stroke: PALETTE.zoneOutline,
        strokeWidth: 0.5,
      },
    ],
    labels: [
      {
        text: 'I',
        x: getX(DISC_OFFSET),
        y: center.y - 19,
        size: 15,
        color: colors.text,
      },
      { text: 'II', x: getX(-0.5), y: center.y, size: 15, color: colors.text },
      {
        text: 'III',
        x: getX(-0.84),
        y: center.y,
        size: 15,
        color: colors.text,
      },
      {
        text: 'Nasal',
        x: getX(1.28),
        y: center.y,
        size: 12,
        color: colors.secondary,
      },
      {
        text: 'Temporal',
        x: getX(-1.3),
        y: center.y,
        size: 12,
        color: colors.secondary,
      },
    ],
  };
}
