/** Widest first. */
export const ANGLE_GRADE_NUMBERS = [4, 3, 2, 1, 0] as const;

export type AngleGrade = (typeof ANGLE_GRADE_NUMBERS)[number];

interface AngleGradeRow {
  vanHerickDepth: string;
  shafferAngle: string;
  deepestStructure: string;
  closure: string;
}

export const ANGLE_GRADES: Record<AngleGrade, AngleGradeRow> = {
  4: {
    vanHerickDepth: '1 or more',
    shafferAngle: '35 to 45°',
    deepestStructure: 'Ciliary body',
    closure: 'Very unlikely',
  },
  3: {
    vanHerickDepth: 'Over ¼, up to ½',
    shafferAngle: '20 to 35°',
    deepestStructure: 'Scleral spur',
    closure: 'Unlikely',
  },
  2: {
    vanHerickDepth: '¼',
    shafferAngle: '20°',
    deepestStructure: 'Trabecular meshwork',
    closure: 'Possible',
  },
  1: {
    vanHerickDepth: 'Under ¼',
    shafferAngle: '10°',
    deepestStructure: 'Schwalbe’s line',
    closure: 'Likely',
  },
  0: {
    vanHerickDepth: 'Contact',
    shafferAngle: '0°',
    deepestStructure: 'None',
    closure: 'Closed',
  },
};

interface VanHerickResult {
  grade: AngleGrade;
  /** The published scale has no grade between a half and one. */
  isInUndefinedInterval: boolean;
  needsGonioscopy: boolean;
}

function findVanHerickGrade(ratio: number): AngleGrade {
  if (ratio >= 1) {
    return 4;
  }
  if (ratio >= 0.25) {
    return ratio > 0.25 ? 3 : 2;
  }
  return ratio > 0 ? 1 : 0;
}

/** Takes the peripheral chamber depth divided by the corneal thickness. */
export function gradeVanHerick(depthToThicknessRatio: number): VanHerickResult {
  if (!(depthToThicknessRatio >= 0)) {
    throw new RangeError(
      `depthToThicknessRatio must be 0 or more, received ${depthToThicknessRatio}`,
    );
  }
  const grade = findVanHerickGrade(depthToThicknessRatio);
  return {
    grade,
    isInUndefinedInterval: grade === 3 && depthToThicknessRatio > 0.5,
    needsGonioscopy: grade <= 2,
  };
}
