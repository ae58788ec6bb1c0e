import { convertMmToDp, type DisplayScale } from '../../../core/displayScale';
import { SIDE_LABELS } from '../../../core/eye';
import { formatCompact } from '../../../core/formatNumber';
import { clamp, type Point, type Size } from '../../../core/math';
import type { Eye } from '../../../types/records';
import type { ResultSummary } from '../../../types/result';
import { classifyDeviation } from './deviation';

// "Pd" is prism dioptres: 1 Δ is a displacement of one hundredth of the distance.

/** In units of `SchoberLayout.unitPd`, which is also the length of each arm of the cross. */
export const RING_RADII_UNITS = { inner: 2, outer: 3 } as const;

const STANDARD_UNIT_PD = 1;
const SMALLEST_UNIT_PD = 0.05;
const UNITS_PD = [STANDARD_UNIT_PD, 0.5, 0.2, 0.1];
const FIELD_MARGIN_DP = 8;

export interface SchoberLayout {
  dpPerPd: number;
  unitPd: number;
  /** True when the standard rings do not fit. */
  isReduced: boolean;
  stepPd: number;
  /** The largest multiples of `stepPd` at which the whole cross is on screen. */
  maxOffsetPd: Point;
}

export function layOutSchober(
  distanceMm: number,
  fieldSize: Size,
  scale: DisplayScale,
): SchoberLayout {
  const dpPerPd = convertMmToDp(distanceMm / 100, scale);
  const halfWidthPd = (fieldSize.width / 2 - FIELD_MARGIN_DP) / dpPerPd;
  const halfHeightPd = (fieldSize.height / 2 - FIELD_MARGIN_DP) / dpPerPd;
  const unitPd =
    UNITS_PD.find(
      unit =>
        unit * RING_RADII_UNITS.outer <= Math.min(halfWidthPd, halfHeightPd),
    ) ?? SMALLEST_UNIT_PD;
  const stepPd = unitPd / 2;
  const calculateMaxOffsetPd = (halfSidePd: number): number =>
    stepPd * Math.max(0, Math.floor((halfSidePd - unitPd) / stepPd));
  return {
    dpPerPd,
    unitPd,
    isReduced: unitPd < STANDARD_UNIT_PD,
    stepPd,
    maxOffsetPd: {
      x: calculateMaxOffsetPd(halfWidthPd),
      y: calculateMaxOffsetPd(halfHeightPd),
    },
  };
}

/** Rounds to whole steps and keeps the cross on screen. */
export function constrainCrossOffset(
  offsetPd: Point,
  { stepPd, maxOffsetPd }: SchoberLayout,
): Point {
  const constrain = (valuePd: number, maxPd: number): number =>
    clamp(stepPd * Math.round(valuePd / stepPd), -maxPd, maxPd);
  return {
    x: constrain(offsetPd.x, maxOffsetPd.x),
    y: constrain(offsetPd.y, maxOffsetPd.y),
  };
}

export function isCrossAtLimit(
  offsetPd: Point,
  { maxOffsetPd }: SchoberLayout,
): boolean {
  return (
    Math.abs(offsetPd.x) >= maxOffsetPd.x ||
    Math.abs(offsetPd.y) >= maxOffsetPd.y
  );
}

export function formatPrismDiopters(valuePd: number): string {
  return `${formatCompact(Math.abs(valuePd), 3)}Δ`;
}

export function formatRingRadii({ unitPd }: SchoberLayout): string {
  return `${formatPrismDiopters(RING_RADII_UNITS.inner * unitPd)} and ${formatPrismDiopters(RING_RADII_UNITS.outer * unitPd)}`;
}

export interface PhoriaComponent {
  /** "4Δ". */
  amount: string;
  /** "exophoria", "right hyperphoria". */
  name: string;
  /** "Exo", "Right hyper". */
  shortName: string;
  /** The neutralising prism's base: "base in". */
  prismBase: string;
}

export interface Phoria {
  horizontal: PhoriaComponent | null;
  vertical: PhoriaComponent | null;
}

const HORIZONTAL_PHORIAS = {
  eso: { name: 'esophoria', shortName: 'Eso', prismBase: 'base out' },
  exo: { name: 'exophoria', shortName: 'Exo', prismBase: 'base in' },
};

/**
 * `crossOffsetPd` is how far the red cross was moved (x right, y down) for it to look centred.
 * A centred cross therefore appears displaced by the opposite amount.
 */
export function measurePhoria(crossOffsetPd: Point, redLensEye: Eye): Phoria {
  const { horizontal, higherEye } = classifyDeviation(
    { x: -crossOffsetPd.x, y: -crossOffsetPd.y },
    redLensEye,
  );
  return {
    horizontal: horizontal && {
      amount: formatPrismDiopters(crossOffsetPd.x),
      ...HORIZONTAL_PHORIAS[horizontal],
    },
    vertical: higherEye && {
      amount: formatPrismDiopters(crossOffsetPd.y),
      name: `${higherEye} hyperphoria`,
      shortName: `${SIDE_LABELS[higherEye]} hyper`,
      prismBase: `base down, ${higherEye} eye`,
    },
  };
}

export function summarizeSchober(
  crossOffsetPd: Point,
  layout: SchoberLayout,
  redLensEye: Eye,
): ResultSummary {
  const { horizontal, vertical } = measurePhoria(crossOffsetPd, redLensEye);
  const findings = [horizontal, vertical].flatMap(part =>
    part ? [`${part.amount} ${part.name}`] : [],
  );
  const formatPrism = (part: PhoriaComponent | null): string =>
    part ? `${part.amount} ${part.prismBase}` : 'None';
  return {
    title: 'Schober test',
    value: findings.join(', ') || 'Orthophoria',
    description: `Measured in steps of ${formatPrismDiopters(layout.stepPd)}.`,
    readings: [
      {
        label: 'Horizontal neutralising prism',
        value: formatPrism(horizontal),
      },
      { label: 'Vertical neutralising prism', value: formatPrism(vertical) },
    ],
    warnings: isCrossAtLimit(crossOffsetPd, layout)
      ? [
          'The cross reached the edge of the screen, so the deviation may be larger. Test closer, or with prisms.',
        ]
      : undefined,
  };
}
