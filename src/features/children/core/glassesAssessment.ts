import { calculateAxisDifferenceDeg } from '../../../core/angles';
import { EYES } from '../../../core/eye';
import {
  calculateSphericalEquivalentD,
  type Prescription,
} from '../../../core/prescription';
import { removeRoundingError } from '../../../core/removeRoundingError';
import type { Eye } from '../../../types/records';
import {
  findThreshold,
  meetsThreshold,
  type AgeBand,
  type Condition,
  type Threshold,
} from './glassesThresholds';

export type Squint = 'none' | 'esotropia' | 'other';

const MAX_REGULAR_AXIS_OFFSET_DEG = 15;

interface Finding {
  condition: Condition;
  /** Null for a difference between the eyes. */
  eye: Eye | null;
  magnitudeD: number;
}

export interface ThresholdCheck extends Finding {
  threshold: Threshold;
  isMet: boolean;
}

function isOblique(axisDeg: number): boolean {
  return [90, 180].every(
    principalDeg =>
      Math.abs(calculateAxisDifferenceDeg(axisDeg, principalDeg)) >
      MAX_REGULAR_AXIS_OFFSET_DEG,
  );
}

function calculateEquivalentD(prescription: Prescription): number {
  return removeRoundingError(calculateSphericalEquivalentD(prescription));
}

function listEyeFindings(
  eye: Eye,
  prescription: Prescription,
  squint: Squint,
): Finding[] {
  const equivalentD = calculateEquivalentD(prescription);
  const hyperopia =
    squint === 'esotropia' ? 'hyperopiaWithEsotropia' : 'hyperopia';
  return [
    {
      eye,
      condition: equivalentD < 0 ? 'myopia' : hyperopia,
      magnitudeD: Math.abs(equivalentD),
    },
    {
      eye,
      condition: isOblique(prescription.axisDeg)
        ? 'obliqueAstigmatism'
        : 'astigmatism',
      magnitudeD: Math.abs(prescription.cylinderD),
    },
  ];
}

function listDifferenceFindings({
  right,
  left,
}: Record<Eye, Prescription>): Finding[] {
  const rightD = calculateEquivalentD(right);
  const leftD = calculateEquivalentD(left);
  return [
    {
      eye: null,
      condition:
        Math.max(rightD, leftD) > 0
          ? 'anisometropicHyperopia'
          : 'anisometropicMyopia',
      magnitudeD: removeRoundingError(Math.abs(rightD - leftD)),
    },
    {
      eye: null,
      condition: 'anisometropicAstigmatism',
      magnitudeD: removeRoundingError(
        Math.abs(Math.abs(right.cylinderD) - Math.abs(left.cylinderD)),
      ),
    },
  ];
}

/** Every non-zero error against its threshold. Null where no guideline applies: a squint from 4 years. */
export function checkThresholds(
  band: AgeBand,
  squint: Squint,
  prescriptions: Record<Eye, Prescription>,
): ThresholdCheck[] | null {
  if (band.guideline === 'leat' && squint !== 'none') {
    return null;
  }
  return [
    ...EYES.flatMap(eye => listEyeFindings(eye, prescriptions[eye], squint)),
    ...listDifferenceFindings(prescriptions),
  ].flatMap(finding => {
    const threshold = findThreshold(band, finding.condition);
    return threshold && finding.magnitudeD > 0
      ? {
          ...finding,
          threshold,
          isMet: meetsThreshold(finding.magnitudeD, threshold),
        }
      : [];
  });
}

const ESOTROPIA_GUIDANCE =
  'With esotropia, the full cycloplegic plus is usual, and a smaller hyperopia may still merit full correction.';

/** How much of the error the guideline corrects, for a child without a squint. */
function listGuidanceWithoutSquint(band: AgeBand): string[] {
  if (band.guideline === 'aao') {
    return ['Without a squint, the plus may be reduced, equally in both eyes.'];
  }
  const guidance =
    band.minAgeMonths < 72
      ? [
          'Without a squint, hyperopia is undercorrected by about 1.00 to 1.50 D.',
          'A smaller myopia is corrected if that improves acuity.',
        ]
      : [
          'Without a squint, hyperopia is given the full or nearly full non-cycloplegic finding.',
          'Myopia is corrected in full.',
        ];
  return [...guidance, 'Anisometropia with amblyopia is corrected in full.'];
}

export function listGuidance(band: AgeBand, squint: Squint): string[] {
  if (squint === 'none') {
    return listGuidanceWithoutSquint(band);
  }
  if (band.guideline === 'leat') {
    return squint === 'esotropia' ? [ESOTROPIA_GUIDANCE] : [];
  }
  return [
    squint === 'esotropia'
      ? ESOTROPIA_GUIDANCE
      : 'The table has no hyperopia row for this squint, so the row without a deviation is shown.',
    'With a squint, the thresholds for a difference between the eyes are lower than those shown.',
  ];
}
