import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { makeOptional } from '../../../components/calculator/field';
import { createNumberField } from '../../../components/calculator/fields';
import {
  AXIS_FIELD,
  CYLINDER_FIELD,
  readPrescription,
  SPHERE_FIELD,
} from '../../../components/calculator/prescriptionFields';
import { formatSignedDiopters } from '../../../core/formatDiopters';
import { formatCompact } from '../../../core/formatNumber';
import {
  calculateSphericalEquivalentD,
  convertVertex,
  formatPrescription,
  transposePrescription,
  type Prescription,
} from '../../../core/prescription';
import type { LabeledValue, ResultSummary } from '../../../types/result';
import { roundPrescription } from '../core/lensStep';
import { PRESCRIPTION_METHOD } from '../core/methods';
import { createPowerCrossDrawing } from './powerCrossDrawing';

const VERTEX_RULE = { unit: 'mm', min: 0, max: 25 };

/** The conversion diverges as the focal point approaches the new vertex. */
const MAX_CONVERTED_POWER_D = 50;

function isWithinPowerLimit({ sphereD, cylinderD }: Prescription): boolean {
  return (
    Math.max(Math.abs(sphereD), Math.abs(sphereD + cylinderD)) <=
    MAX_CONVERTED_POWER_D
  );
}

function createEquivalentReading(prescription: Prescription): LabeledValue {
  return {
    label: 'Spherical equivalent',
    value: formatSignedDiopters(calculateSphericalEquivalentD(prescription)),
  };
}

function formatVertex(vertexMm: number): string {
  return vertexMm === 0 ? 'At the cornea' : `At ${formatCompact(vertexMm)} mm`;
}

function summarizeTransposition(prescription: Prescription): ResultSummary {
  return {
    title: 'Transposed',
    value: formatPrescription(transposePrescription(prescription)),
    readings: [
      { label: 'As entered', value: formatPrescription(prescription) },
      createEquivalentReading(prescription),
    ],
    drawings: [
      createPowerCrossDrawing([
        { title: 'The same in both forms', prescription },
      ]),
    ],
  };
}

export default createCalculatorScreen({
  method: PRESCRIPTION_METHOD,
  fields: {
    sphereD: SPHERE_FIELD,
    cylinderD: CYLINDER_FIELD,
    axisDeg: AXIS_FIELD,
    fromVertexMm: createNumberField({
      ...VERTEX_RULE,
      sectionTitle: 'Vertex distance',
      label: 'From',
      initialText: '12',
    }),
    toVertexMm: makeOptional(
      createNumberField({
        ...VERTEX_RULE,
        label: 'To',
        placeholder: 'Same',
        hint: '0 to 25 mm; 0 is a contact lens',
      }),
    ),
  },
  calculate({ fromVertexMm, toVertexMm = fromVertexMm, ...values }) {
    const prescription = readPrescription(values);
    if ('blockedMessage' in prescription) {
      return prescription;
    }
    if (toVertexMm === fromVertexMm) {
      return { summary: summarizeTransposition(prescription) };
    }
    const converted = convertVertex(prescription, fromVertexMm, toVertexMm);
    if (!isWithinPowerLimit(converted)) {
      return {
        blockedMessage:
          'The converted power would exceed 50 D. Check the powers and the distances.',
      };
    }
    const transposedReading = {
      label: 'Transposed',
      value: formatPrescription(transposePrescription(converted)),
    };
    return {
      summary: {
        title: formatVertex(toVertexMm),
        value: formatPrescription(converted),
        readings: [
          {
            label: 'Nearest 0.25 D',
            value: formatPrescription(roundPrescription(converted)),
          },
          ...(prescription.cylinderD === 0
            ? []
            : [transposedReading, createEquivalentReading(converted)]),
        ],
        drawings: [
          createPowerCrossDrawing([
            { title: formatVertex(fromVertexMm), prescription },
            { title: formatVertex(toVertexMm), prescription: converted },
          ]),
        ],
      },
    };
  },
});
