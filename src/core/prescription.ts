import { formatAxis, normalizeAxisDeg } from './angles';
import { formatSigned } from './formatNumber';

export interface Prescription {
  sphereD: number;
  cylinderD: number;
  axisDeg: number;
}

export function transposePrescription({
  sphereD,
  cylinderD,
  axisDeg,
}: Prescription): Prescription {
  return {
    sphereD: sphereD + cylinderD,
    cylinderD: 0 - cylinderD,
    axisDeg: normalizeAxisDeg(axisDeg + 90),
  };
}

export function convertToMinusCylinder(
  prescription: Prescription,
): Prescription {
  return prescription.cylinderD > 0
    ? transposePrescription(prescription)
    : prescription;
}

export function convertToPlusCylinder(
  prescription: Prescription,
): Prescription {
  return prescription.cylinderD < 0
    ? transposePrescription(prescription)
    : prescription;
}

export function calculateSphericalEquivalentD({
  sphereD,
  cylinderD,
}: Pick<Prescription, 'sphereD' | 'cylinderD'>): number {
  return sphereD + cylinderD / 2;
}

/** The power at `toVertexMm` with the same effect as `powerD` at `fromVertexMm`. */
export function convertVertexPowerD(
  powerD: number,
  fromVertexMm: number,
  toVertexMm: number,
): number {
  return powerD / (1 - ((fromVertexMm - toVertexMm) / 1000) * powerD);
}

/** Converts each principal meridian separately. */
export function convertVertex(
  prescription: Prescription,
  fromVertexMm: number,
  toVertexMm: number,
): Prescription {
  const { sphereD, cylinderD, axisDeg } = prescription;
  const firstPowerD = convertVertexPowerD(sphereD, fromVertexMm, toVertexMm);
  const secondPowerD = convertVertexPowerD(
    sphereD + cylinderD,
    fromVertexMm,
    toVertexMm,
  );
  return {
    sphereD: firstPowerD,
    cylinderD: secondPowerD - firstPowerD,
    axisDeg,
  };
}

/** "+1.50 / −0.75 × 90°", or "+1.50 DS" when the cylinder rounds to zero. */
export function formatPrescription({
  sphereD,
  cylinderD,
  axisDeg,
}: Prescription): string {
  const sphere = formatSigned(sphereD, 2);
  const cylinder = formatSigned(cylinderD, 2);
  if (cylinder === '0.00') {
    return sphere === '0.00' ? 'Plano' : `${sphere} DS`;
  }
  return `${sphere === '0.00' ? 'Plano' : sphere} / ${cylinder} × ${formatAxis(axisDeg)}`;
}
