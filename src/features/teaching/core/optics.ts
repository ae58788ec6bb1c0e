import {
  CORNEA_APEX_X,
  CORNEA_RADIUS,
  RETINA_RADIUS,
} from './anatomy/eyeSection';
import { LENS_X } from './anatomy/lensSection';
import type { Vector } from './drawing/geometry';

/*
 * Paraxial optics in the coordinates of the eye section. A power or a vergence is in
 * reciprocal drawing units, and light travels towards positive x.
 */
export interface OpticalSystem {
  /** The vergence of the light where it leaves `SOURCE_X`: 0 for a distant object. */
  sourceVergence: number;
  glassesPower: number;
  corneaPower: number;
  lensPower: number;
}

export const SOURCE_X = -260;
export const GLASSES_X = -166;
/** The cornea's refracting plane, midway through its thickness at the height of the beam. */
const CORNEA_X = CORNEA_APEX_X + 6;
const OCULAR_INDEX = 1.336;
const CORNEA_POWER = (OCULAR_INDEX - 1) / CORNEA_RADIUS;

function transferVergence(
  vergence: number,
  distance: number,
  index = 1,
): number {
  return vergence / (1 - (distance / index) * vergence);
}

function calculateLensInputVergence(system: OpticalSystem): number {
  const atGlasses = transferVergence(
    system.sourceVergence,
    GLASSES_X - SOURCE_X,
  );
  const atCornea = transferVergence(
    atGlasses + system.glassesPower,
    CORNEA_X - GLASSES_X,
  );
  return transferVergence(
    atCornea + system.corneaPower,
    LENS_X - CORNEA_X,
    OCULAR_INDEX,
  );
}

export function calculateFocusX(system: OpticalSystem): number {
  return (
    LENS_X +
    OCULAR_INDEX / (calculateLensInputVergence(system) + system.lensPower)
  );
}

/** Returns `system` with the lens power that focuses the light at `focusX`. */
export function solveLensPower(
  system: OpticalSystem,
  focusX: number,
): OpticalSystem {
  return {
    ...system,
    lensPower:
      OCULAR_INDEX / (focusX - LENS_X) - calculateLensInputVergence(system),
  };
}

/** Returns `system` with the spectacle power that focuses the light at `focusX`. */
export function solveGlassesPower(
  system: OpticalSystem,
  focusX: number,
): OpticalSystem {
  const beforeLens = OCULAR_INDEX / (focusX - LENS_X) - system.lensPower;
  const beforeCornea =
    transferVergence(beforeLens, CORNEA_X - LENS_X, OCULAR_INDEX) -
    system.corneaPower;
  return {
    ...system,
    glassesPower:
      transferVergence(beforeCornea, GLASSES_X - CORNEA_X) -
      transferVergence(system.sourceVergence, GLASSES_X - SOURCE_X),
  };
}

export const EMMETROPIC_EYE = solveLensPower(
  {
    sourceVergence: 0,
    glassesPower: 0,
    corneaPower: CORNEA_POWER,
    lensPower: 0,
  },
  RETINA_RADIUS,
);

/** Returns the ray's points at the source, the glasses, the cornea, the lens and `endX`. */
export function traceRay(
  system: OpticalSystem,
  heightAtCornea: number,
  endX: number,
): Vector[] {
  const planes = [
    { x: GLASSES_X, index: 1, power: system.glassesPower },
    { x: CORNEA_X, index: 1, power: system.corneaPower },
    { x: LENS_X, index: OCULAR_INDEX, power: system.lensPower },
    { x: endX, index: OCULAR_INDEX, power: 0 },
  ];
  let point: Vector = [SOURCE_X, 1];
  let reducedSlope = -system.sourceVergence;
  const points = [point];
  for (const { x, index, power } of planes) {
    point = [x, point[1] + (reducedSlope * (x - point[0])) / index];
    reducedSlope -= point[1] * power;
    points.push(point);
  }
  // Paraxial rays scale linearly, so the unit ray gives a ray of any height.
  const scale = heightAtCornea / (points[2]?.[1] ?? 1);
  return points.map(([x, y]) => [x, y * scale]);
}
