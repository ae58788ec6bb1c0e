import type { DistanceUnit } from '../types/distance';
import { formatCompact, formatDecimal } from './formatNumber';
import { parseDecimal } from './parseDecimal';

export interface AcuityLine {
  logMar: number;
  metricDenominator: number;
  imperialDenominator: number;
  decimalLabel: string;
}

/** Conventional chart labels, largest first. Rounding the exact values would give 20/159. */
export const ACUITY_LINES: readonly AcuityLine[] = (
  [
    [1.3, 120, 400, '0.05'],
    [1.2, 95, 320, '0.063'],
    [1.1, 75, 250, '0.08'],
    [1.0, 60, 200, '0.10'],
    [0.9, 48, 160, '0.125'],
    [0.8, 38, 125, '0.16'],
    [0.7, 30, 100, '0.20'],
    [0.6, 24, 80, '0.25'],
    [0.5, 19, 63, '0.32'],
    [0.4, 15, 50, '0.40'],
    [0.3, 12, 40, '0.50'],
    [0.2, 9.5, 32, '0.63'],
    [0.1, 7.5, 25, '0.80'],
    [0.0, 6, 20, '1.00'],
    [-0.1, 4.8, 16, '1.25'],
    [-0.2, 3.8, 12.5, '1.60'],
    [-0.3, 3, 10, '2.00'],
  ] as const
).map(([logMar, metricDenominator, imperialDenominator, decimalLabel]) => ({
  logMar,
  metricDenominator,
  imperialDenominator,
  decimalLabel,
}));

const SNELLEN_NUMERATORS: Record<DistanceUnit, number> = { m: 6, ft: 20 };

export interface SnellenAcuity {
  numerator: number;
  denominator: number;
  logMar: number;
}

/** Parses a Snellen fraction such as "6/12", "20/40" or "6/7,5". `logMar` is unrounded. */
export function parseAcuity(text: string): SnellenAcuity | null {
  const [numerator, denominator, ...surplusParts] = text
    .split(/[/\u2044\u2215\uFF0F]/)
    .map(parseDecimal);
  if (
    !numerator ||
    !denominator ||
    numerator < 0 ||
    denominator < 0 ||
    surplusParts.length > 0
  ) {
    return null;
  }
  return {
    numerator,
    denominator,
    logMar: Math.log10(denominator / numerator),
  };
}

function findAcuityLine(logMar: number): AcuityLine | undefined {
  return ACUITY_LINES.find(line => Math.abs(line.logMar - logMar) < 1e-6);
}

export function formatLogMar(logMar: number): string {
  return formatDecimal(logMar, 2);
}

/** The chart label for a standard line, otherwise the calculated fraction. */
export function formatSnellen(logMar: number, unit: DistanceUnit): string {
  const numerator = SNELLEN_NUMERATORS[unit];
  const line = findAcuityLine(logMar);
  if (line) {
    return `${numerator}/${unit === 'm' ? line.metricDenominator : line.imperialDenominator}`;
  }
  const denominator = numerator * 10 ** logMar;
  return `${numerator}/${formatCompact(denominator, denominator < 15 ? 1 : 0)}`;
}

export function formatDecimalAcuity(logMar: number): string {
  return (
    findAcuityLine(logMar)?.decimalLabel ??
    formatDecimal(10 ** -logMar, logMar > 1.01 ? 3 : 2)
  );
}

/** ETDRS letter score: 85 at logMAR 0, and five letters a line. */
export function calculateLetterScore(logMar: number): number {
  return 85 - 50 * logMar;
}

/** 1 M subtends 5 arcminutes at 1 m. */
export function calculateMSize(logMar: number, distanceMm: number): number {
  return (distanceMm / 1000) * 10 ** logMar;
}

/** N notation is only approximately this multiple of the M size. */
export const N_POINTS_PER_M = 8;
