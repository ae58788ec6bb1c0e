import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { makeOptional } from '../../../components/calculator/field';
import {
  createNumberField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import { formatAxis } from '../../../core/angles';
import { formatDecimal } from '../../../core/formatNumber';
import { formatResultTitle } from '../../../core/resultTitle';
import {
  getFlatMeridianDeg,
  hasMeridian,
  subtractAstigmatism,
} from '../core/astigmatism';
import { INDUCED_ASTIGMATISM_METHOD } from '../core/methods';
import { CYLINDER_RULE, MERIDIAN_RULE } from './astigmatismRules';
import { createAxisDrawing, type AxisLine } from './axisDrawing';

const CYLINDER_FIELD = createNumberField({
  ...CYLINDER_RULE,
  label: 'Corneal cylinder',
});
const MERIDIAN_FIELD = createNumberField({
  ...MERIDIAN_RULE,
  label: 'Steep meridian',
});

export default createCalculatorScreen({
  method: INDUCED_ASTIGMATISM_METHOD,
  fields: {
    eye: makeOptional(EYE_FIELD),
    preopCylinderD: { ...CYLINDER_FIELD, sectionTitle: 'Before surgery' },
    preopSteepMeridianDeg: MERIDIAN_FIELD,
    postopCylinderD: { ...CYLINDER_FIELD, sectionTitle: 'After surgery' },
    postopSteepMeridianDeg: MERIDIAN_FIELD,
  },
  calculate({ eye, ...values }) {
    const preop = {
      cylinderD: values.preopCylinderD,
      steepMeridianDeg: values.preopSteepMeridianDeg,
    };
    const postop = {
      cylinderD: values.postopCylinderD,
      steepMeridianDeg: values.postopSteepMeridianDeg,
    };
    const induced = subtractAstigmatism(postop, preop);
    const headline = {
      title: formatResultTitle('Induced astigmatism', eye),
      value: formatDecimal(induced.cylinderD, 2),
      unit: 'D',
    };
    if (!hasMeridian(induced)) {
      return {
        summary: {
          ...headline,
          description: 'The corneal astigmatism is unchanged.',
        },
      };
    }
    const flattenedMeridianDeg = getFlatMeridianDeg(induced);
    const lines: AxisLine[] = [
      { label: 'Flattened', axisDeg: flattenedMeridianDeg, kind: 'result' },
    ];
    if (hasMeridian(preop)) {
      lines.push({
        label: 'Before',
        axisDeg: preop.steepMeridianDeg,
        kind: 'earlier',
      });
    }
    if (hasMeridian(postop)) {
      lines.push({
        label: 'After',
        axisDeg: postop.steepMeridianDeg,
        kind: 'later',
      });
    }
    return {
      summary: {
        ...headline,
        readings: [
          { label: 'Flattened at', value: formatAxis(flattenedMeridianDeg) },
          {
            label: 'Steepened at',
            value: formatAxis(induced.steepMeridianDeg),
          },
        ],
        drawings: [createAxisDrawing({ eye, lines })],
        notes: ['The lines for before and after are the steep meridians.'],
      },
    };
  },
});
