import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import {
  calculateAgeMonths,
  createAgeFields,
  createChoiceField,
} from '../../../components/calculator/fields';
import {
  AXIS_FIELD,
  CYLINDER_FIELD,
  readPrescription,
  SPHERE_FIELD,
} from '../../../components/calculator/prescriptionFields';
import { listOptions } from '../../../components/ui/option';
import { EYE_LABELS } from '../../../core/eye';
import {
  formatDiopters,
  formatSignedDiopters,
} from '../../../core/formatDiopters';
import { formatCount } from '../../../core/formatNumber';
import { calculateSphericalEquivalentD } from '../../../core/prescription';
import type { ResultSummary } from '../../../types/result';
import {
  checkThresholds,
  listGuidance,
  type Squint,
  type ThresholdCheck,
} from '../core/glassesAssessment';
import {
  CONDITION_LABELS,
  findAgeBand,
  formatThreshold,
} from '../core/glassesThresholds';
import { AAO_GLASSES_METHOD, LEAT_GLASSES_METHOD } from '../core/methods';

function formatFinding({ eye, condition }: ThresholdCheck): string {
  const label = CONDITION_LABELS[condition];
  return eye ? `${EYE_LABELS[eye]}: ${label.toLowerCase()}` : label;
}

function describeChecks(
  checks: readonly ThresholdCheck[] | null,
): Omit<ResultSummary, 'title'> {
  if (!checks) {
    return {
      value: 'No threshold applies',
      description:
        'The guidance from 4 years is for children without a squint.',
    };
  }
  const metChecks = checks.filter(check => check.isMet);
  const table = {
    columns: ['Error', 'Size', 'Threshold'],
    rows: checks.map(check => [
      formatFinding(check),
      formatDiopters(check.magnitudeD),
      formatThreshold(check.threshold),
    ]),
    highlightedRowIndexes: checks.flatMap((check, index) =>
      check.isMet ? index : [],
    ),
    footnote:
      metChecks.length > 0
        ? 'A highlighted row meets its threshold.'
        : undefined,
  };
  const tables = checks.length > 0 ? [table] : [];
  return metChecks.length > 0
    ? {
        value: `Meets ${formatCount(metChecks.length, 'threshold')}`,
        description: metChecks.map(formatFinding).join('\n'),
        tables,
      }
    : {
        value: 'Below the guideline threshold',
        description:
          'Symptoms, acuity and other findings may still justify glasses.',
        tables,
      };
}

export default createCalculatorScreen({
  method: AAO_GLASSES_METHOD,
  fields: {
    ...createAgeFields(17),
    squint: createChoiceField({
      label: 'Squint',
      options: listOptions<Squint>({
        none: 'None',
        esotropia: 'Esotropia',
        other: 'Other',
      }),
    }),
    rightSphereD: {
      ...SPHERE_FIELD,
      sectionTitle: 'Right eye, cycloplegic',
      isHalfWidth: false,
    },
    rightCylinderD: CYLINDER_FIELD,
    rightAxisDeg: AXIS_FIELD,
    leftSphereD: {
      ...SPHERE_FIELD,
      sectionTitle: 'Left eye, cycloplegic',
      isHalfWidth: false,
    },
    leftCylinderD: CYLINDER_FIELD,
    leftAxisDeg: AXIS_FIELD,
  },
  // Leat excludes a squint, for which the guidance is the AAO's at any age.
  selectMethod: ({ ageYears = 0, ageExtraMonths, squint = 'none' }) =>
    squint === 'none' &&
    findAgeBand(calculateAgeMonths({ ageYears, ageExtraMonths })).guideline ===
      'leat'
      ? LEAT_GLASSES_METHOD
      : undefined,
  calculate({ squint, ...values }) {
    const right = readPrescription({
      sphereD: values.rightSphereD,
      cylinderD: values.rightCylinderD,
      axisDeg: values.rightAxisDeg,
    });
    const left = readPrescription({
      sphereD: values.leftSphereD,
      cylinderD: values.leftCylinderD,
      axisDeg: values.leftAxisDeg,
    });
    if ('blockedMessage' in right) {
      return { blockedMessage: `Right eye: ${right.blockedMessage}` };
    }
    if ('blockedMessage' in left) {
      return { blockedMessage: `Left eye: ${left.blockedMessage}` };
    }
    const band = findAgeBand(calculateAgeMonths(values));
    const guidance = listGuidance(band, squint);
    return {
      summary: {
        title: `Glasses guideline · ${band.label}`,
        ...describeChecks(checkThresholds(band, squint, { right, left })),
        readings: [
          {
            label: 'Right spherical equivalent',
            value: formatSignedDiopters(calculateSphericalEquivalentD(right)),
          },
          {
            label: 'Left spherical equivalent',
            value: formatSignedDiopters(calculateSphericalEquivalentD(left)),
          },
        ],
        ...(squint === 'none' ? { notes: guidance } : { warnings: guidance }),
      },
    };
  },
});
