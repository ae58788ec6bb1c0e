import { formatCompact } from '../../../core/formatNumber';

export interface LensConstants {
  aConstant?: number;
  /** Hoffer Q. Converted from `aConstant` when absent. */
  personalizedAcdMm?: number;
  /** Holladay 1. Converted from `aConstant` when absent. */
  surgeonFactorMm?: number;
  /** Haigis. Never converted from `aConstant`, which overestimates the power by about 1.3 D. */
  a0Mm?: number;
  a1?: number;
  a2?: number;
}

export interface Lens extends LensConstants {
  /** Absent when the constants are typed for one calculation. */
  name?: string;
  aConstant: number;
}

const CONSTANT_SYMBOLS = [
  ['aConstant', 'A'],
  ['personalizedAcdMm', 'pACD'],
  ['surgeonFactorMm', 'SF'],
  ['a0Mm', 'a0'],
  ['a1', 'a1'],
  ['a2', 'a2'],
] as const;

export const LENS_CONSTANT_NAMES = CONSTANT_SYMBOLS.map(([name]) => name);

export const PARTIAL_HAIGIS_MESSAGE =
  'Enter all three Haigis constants, or none.';

export function convertToPersonalizedAcdMm(aConstant: number): number {
  return 0.58357 * aConstant - 63.896;
}

export function convertToSurgeonFactorMm(aConstant: number): number {
  return 0.5663 * aConstant - 65.6;
}

export function hasHaigisConstants({ a0Mm, a1, a2 }: LensConstants): boolean {
  return a0Mm !== undefined && a1 !== undefined && a2 !== undefined;
}

export function hasPartialHaigisConstants(constants: LensConstants): boolean {
  return (
    (constants.a0Mm ?? constants.a1 ?? constants.a2) !== undefined &&
    !hasHaigisConstants(constants)
  );
}

/** "A 119.1, SF 1.8", with no line break between a symbol and its value. */
export function formatLensConstants(constants: LensConstants): string {
  return CONSTANT_SYMBOLS.flatMap(([name, symbol]) => {
    const value = constants[name];
    return value === undefined ? [] : `${symbol}\u00A0${formatCompact(value)}`;
  }).join(', ');
}
