import { formatDecimal, formatSigned } from './formatNumber';

/** An implant power or a magnitude: "20.05 D". */
export function formatDiopters(powerD: number): string {
  return `${formatDecimal(powerD, 2)} D`;
}

/** A refraction or a spectacle power: "+1.50 D". */
export function formatSignedDiopters(powerD: number): string {
  return `${formatSigned(powerD, 2)} D`;
}
