import { calculateAxisDifferenceDeg } from '../../../core/angles';
import {
  calculateSphericalEquivalentD,
  convertToMinusCylinder,
  convertVertex,
  type Prescription,
} from '../../../core/prescription';
import {
  addAstigmatism,
  hasMeridian,
  subtractAstigmatism,
  type Astigmatism,
} from './astigmatism';

interface ToricLens {
  iolCylinderAtCorneaD: number;
  /** The meridian of the lens marks. */
  iolAxisDeg: number;
}

export interface ToricRotation {
  /** The current axis when no axis is better than another. */
  idealIolAxisDeg: number;
  /** In (−90, 90], as the examiner faces the patient. */
  anticlockwiseRotationDeg: number;
  /** Residual astigmatism at the corneal plane. */
  currentResidual: Astigmatism;
  idealResidual: Astigmatism;
}

/** The astigmatism that `lens` corrects: its marks belong on the steep meridian. */
function getCorrection(lens: ToricLens): Astigmatism {
  return {
    cylinderD: lens.iolCylinderAtCorneaD,
    steepMeridianDeg: lens.iolAxisDeg,
  };
}

/** The eye's astigmatism without the lens's cylinder, from a refraction in either cylinder form. */
export function calculateAstigmatismFromRefraction(
  refraction: Prescription,
  vertexDistanceMm: number,
  lens: ToricLens,
): Astigmatism {
  const { cylinderD, axisDeg } = convertVertex(refraction, vertexDistanceMm, 0);
  return addAstigmatism(
    { cylinderD, steepMeridianDeg: axisDeg },
    getCorrection(lens),
  );
}

/** An incision flattens its own meridian by `siaD`. */
export function applyIncision(
  cornea: Astigmatism,
  siaD: number,
  incisionMeridianDeg: number,
): Astigmatism {
  return subtractAstigmatism(cornea, {
    cylinderD: siaD,
    steepMeridianDeg: incisionMeridianDeg,
  });
}

export function calculateToricRotation(
  eyeAstigmatism: Astigmatism,
  lens: ToricLens,
): ToricRotation {
  const idealIolAxisDeg =
    hasMeridian(eyeAstigmatism) && hasMeridian(getCorrection(lens))
      ? eyeAstigmatism.steepMeridianDeg
      : lens.iolAxisDeg;
  return {
    idealIolAxisDeg,
    anticlockwiseRotationDeg: calculateAxisDifferenceDeg(
      idealIolAxisDeg,
      lens.iolAxisDeg,
    ),
    currentResidual: subtractAstigmatism(eyeAstigmatism, getCorrection(lens)),
    idealResidual: subtractAstigmatism(
      eyeAstigmatism,
      getCorrection({ ...lens, iolAxisDeg: idealIolAxisDeg }),
    ),
  };
}

/**
 * The spectacle refraction that leaves `residual`, in the cylinder form of `refraction`.
 * Rotation keeps the spherical equivalent at the corneal plane.
 */
export function predictRefractionAfterRotation(
  refraction: Prescription,
  vertexDistanceMm: number,
  { cylinderD, steepMeridianDeg }: Astigmatism,
): Prescription {
  const equivalentD = calculateSphericalEquivalentD(
    convertVertex(refraction, vertexDistanceMm, 0),
  );
  const plusForm = convertVertex(
    {
      sphereD: equivalentD - cylinderD / 2,
      cylinderD,
      axisDeg: steepMeridianDeg,
    },
    0,
    vertexDistanceMm,
  );
  return refraction.cylinderD > 0 ? plusForm : convertToMinusCylinder(plusForm);
}
