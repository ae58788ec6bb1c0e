import {
  calculateSubtendedSizeMm,
  calculateVisualAngleDeg,
} from '../../../core/angles';
import {
  convertDpToMm,
  convertMmToDp,
  type DisplayScale,
} from '../../../core/displayScale';
import { EYE_LABELS, getFellowEye } from '../../../core/eye';
import type { Point, Size } from '../../../core/math';
import { createEllipsePath } from '../../../core/shapePath';
import type { Eye } from '../../../types/records';
import type { ResultSummary } from '../../../types/result';
import { classifyDeviation } from './deviation';
import { DIRECTION_VECTORS, type Direction } from './direction';

export type WorthMode = 'near' | 'distance';

export const STANDARD_ANGLES_DEG: Record<WorthMode, number> = {
  near: 6,
  distance: 1.25,
};

const MIN_DISTANCE_MODE_MM = 1000;
const FIELD_MARGIN_DP = 8;

export function getWorthMode(distanceMm: number): WorthMode {
  return distanceMm < MIN_DISTANCE_MODE_MM ? 'near' : 'distance';
}

export interface WorthPattern {
  /** Between the outer edges of opposite dots. */
  sizeMm: number;
  sizeDp: number;
  angleDeg: number;
  /** True when the standard angle does not fit. */
  isReduced: boolean;
}

export function fitWorthPattern(
  distanceMm: number,
  fieldSize: Size,
  scale: DisplayScale,
): WorthPattern {
  const standardMm = calculateSubtendedSizeMm(
    STANDARD_ANGLES_DEG[getWorthMode(distanceMm)],
    distanceMm,
  );
  const availableMm = convertDpToMm(
    Math.min(fieldSize.width, fieldSize.height) - 2 * FIELD_MARGIN_DP,
    scale,
  );
  const sizeMm = Math.min(standardMm, availableMm);
  return {
    sizeMm,
    sizeDp: convertMmToDp(sizeMm, scale),
    angleDeg: calculateVisualAngleDeg(sizeMm, distanceMm),
    isReduced: sizeMm < standardMm,
  };
}

/** The dots at `positions` of a pattern `size` across. Each dot is a quarter of `size` in diameter. */
export function createWorthDotsPath(
  positions: readonly Direction[],
  center: Point,
  size: number,
): string {
  const radius = size / 8;
  return positions
    .map(position => {
      const { x, y } = DIRECTION_VECTORS[position];
      return createEllipsePath(
        center.x + 3 * radius * x,
        center.y + 3 * radius * y,
        radius,
      );
    })
    .join('');
}

export type WorthResponse = { label: string } & (
  | { kind: 'fusion' | 'redOnly' | 'greenOnly' | 'alternating' }
  | { kind: 'diplopia'; redOffset: Point }
);

function createDiplopiaResponse(
  position: string,
  x: number,
  y: number,
): WorthResponse {
  return { kind: 'diplopia', label: `5, red ${position}`, redOffset: { x, y } };
}

export const WORTH_RESPONSES: readonly WorthResponse[] = [
  { kind: 'fusion', label: '4 dots' },
  { kind: 'redOnly', label: '2 red' },
  { kind: 'greenOnly', label: '3 green' },
  createDiplopiaResponse('left', -1, 0),
  { kind: 'alternating', label: '2, then 3' },
  createDiplopiaResponse('right', 1, 0),
  createDiplopiaResponse('upper left', -1, -1),
  createDiplopiaResponse('higher', 0, -1),
  createDiplopiaResponse('upper right', 1, -1),
  createDiplopiaResponse('lower left', -1, 1),
  createDiplopiaResponse('lower', 0, 1),
  createDiplopiaResponse('lower right', 1, 1),
];

type Interpretation = Pick<ResultSummary, 'value' | 'description'>;

const HORIZONTAL_DIPLOPIA = {
  eso: { name: 'Uncrossed', deviation: 'an eso deviation' },
  exo: { name: 'Crossed', deviation: 'an exo deviation' },
};

function interpretDiplopia(redOffset: Point, redLensEye: Eye): Interpretation {
  const { horizontal, higherEye } = classifyDeviation(redOffset, redLensEye);
  const horizontalPart = horizontal && HORIZONTAL_DIPLOPIA[horizontal];
  const deviations = [
    horizontalPart?.deviation,
    higherEye && `a ${higherEye} hyper deviation`,
  ].filter(Boolean);
  const name = horizontalPart
    ? horizontalPart.name + (higherEye ? ' and vertical' : '')
    : 'Vertical';
  return {
    value: `${name} diplopia`,
    description: `Fits ${deviations.join(' with ')}.`,
  };
}

function interpretSuppression(seeingEye: Eye): Interpretation {
  return {
    value: `${EYE_LABELS[getFellowEye(seeingEye)]} suppressed`,
    description: `Only the ${seeingEye} eye’s dots are seen.`,
  };
}

export function interpretWorthResponse(
  response: WorthResponse,
  redLensEye: Eye,
): Interpretation {
  switch (response.kind) {
    case 'fusion':
      return {
        value: 'Fusion',
        description:
          'With a manifest squint, four dots suggest anomalous retinal correspondence.',
      };
    case 'redOnly':
      return interpretSuppression(redLensEye);
    case 'greenOnly':
      return interpretSuppression(getFellowEye(redLensEye));
    case 'alternating':
      return {
        value: 'Alternating suppression',
        description: 'Each eye’s dots are seen in turn, never together.',
      };
    case 'diplopia':
      return interpretDiplopia(response.redOffset, redLensEye);
  }
}
