import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { makeOptional } from '../../../components/calculator/field';
import { createNumberField } from '../../../components/calculator/fields';
import {
  AXIS_FIELD,
  CYLINDER_FIELD,
  readPrescription,
  SPHERE_FIELD,
} from '../../../components/calculator/prescriptionFields';
import { formatCompact, formatSigned } from '../../../core/formatNumber';
import {
  calculateSphericalEquivalentD,
  convertVertex,
  formatPrescription,
  transposePrescription,
} from '../../../core/prescription';
import { PRESCRIPTION_METHOD } from '../core/prescriptionMethod';

const VERTEX_RULE = { unit: 'mm', min: 0, max: 20 };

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
        hint: '0 to 20 mm; 0 is a contact lens',
      }),
    ),
  },
  calculate({ fromVertexMm, toVertexMm = fromVertexMm, ...values }) {
    const prescription = readPrescription(values);
    if ('blockedMessage' in prescription) {
      return prescription;
    }
    const converted = convertVertex(prescription, fromVertexMm, toVertexMm);
    const transposed = {
      label: 'Transposed',
      value: formatPrescription(transposePrescription(converted)),
    };
    const equivalent = {
      label: 'Spherical equivalent',
      value: `${formatSigned(calculateSphericalEquivalentD(converted), 2)} D`,
    };
    return {
      summary:
        toVertexMm === fromVertexMm
          ? {
              title: transposed.label,
              value: transposed.value,
              readings: [
                {
                  label: 'As entered',
                  value: formatPrescription(prescription),
                },
                equivalent,
              ],
            }
          : {
              title: `At ${formatCompact(toVertexMm)} mm`,
              value: formatPrescription(converted),
              readings: [transposed, equivalent],
            },
    };
  },
});
