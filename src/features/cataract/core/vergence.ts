import { convertVertexPowerD } from '../../../core/prescription';

/** 1000 times the refractive index of aqueous and vitreous, for lengths in mm. */
const MEDIA_INDEX_MM = 1336;
const VERTEX_DISTANCE_MM = 12;

/** The thin-lens eye that every theoretical formula reduces to. */
export interface EyeModel {
  cornealPowerD: number;
  opticalLengthMm: number;
  /** Effective lens position, from the cornea. */
  lensPositionMm: number;
  /** Divides the vergence that leaves the cornea. Defaults to 1. */
  cornealDivisor?: number;
}

export function solveLensPowerD(
  {
    cornealPowerD,
    opticalLengthMm,
    lensPositionMm,
    cornealDivisor = 1,
  }: EyeModel,
  targetRefractionD: number,
): number {
  const cornealVergenceD =
    (cornealPowerD +
      convertVertexPowerD(targetRefractionD, VERTEX_DISTANCE_MM, 0)) /
    cornealDivisor;
  return (
    MEDIA_INDEX_MM / (opticalLengthMm - lensPositionMm) -
    MEDIA_INDEX_MM / (MEDIA_INDEX_MM / cornealVergenceD - lensPositionMm)
  );
}

/** The inverse of `solveLensPowerD`: the refraction at the spectacle plane. */
export function solveRefractionD(
  {
    cornealPowerD,
    opticalLengthMm,
    lensPositionMm,
    cornealDivisor = 1,
  }: EyeModel,
  implantedPowerD: number,
): number {
  const lensVergenceD =
    MEDIA_INDEX_MM / (opticalLengthMm - lensPositionMm) - implantedPowerD;
  const cornealVergenceD =
    MEDIA_INDEX_MM / (MEDIA_INDEX_MM / lensVergenceD + lensPositionMm);
  return convertVertexPowerD(
    cornealDivisor * cornealVergenceD - cornealPowerD,
    0,
    VERTEX_DISTANCE_MM,
  );
}
