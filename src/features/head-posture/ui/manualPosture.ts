import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { showWhen, type Field } from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
} from '../../../components/calculator/fields';
import { MANUAL_POSTURE_METHOD } from '../core/headPostureMethod';
import { createPostureSummary } from './createPostureSummary';

type Direction = 'positive' | 'negative' | 'none';

function createAngleField(
  label: string,
  directionName: string,
): Field<number | undefined> {
  return showWhen(
    texts => ['positive', 'negative'].includes(texts[directionName] ?? ''),
    createNumberField({ label, unit: '°', min: 1, max: 90, isInteger: true }),
  );
}

function applyDirection(direction: Direction, sizeDeg = 0): number {
  return direction === 'negative' ? -sizeDeg : sizeDeg;
}

export const ManualPostureScreen = createCalculatorScreen({
  method: MANUAL_POSTURE_METHOD,
  fields: {
    tiltDirection: createChoiceField({
      label: 'Head tilt',
      options: [
        { value: 'positive', label: 'Right shoulder' },
        { value: 'none', label: 'None' },
        { value: 'negative', label: 'Left shoulder' },
      ],
    }),
    tiltDeg: createAngleField('Tilt angle', 'tiltDirection'),
    turnDirection: createChoiceField({
      label: 'Face turn',
      options: [
        { value: 'negative', label: 'To the right' },
        { value: 'none', label: 'None' },
        { value: 'positive', label: 'To the left' },
      ],
    }),
    turnDeg: createAngleField('Turn angle', 'turnDirection'),
    chinDirection: createChoiceField({
      label: 'Chin',
      options: [
        { value: 'positive', label: 'Up' },
        { value: 'none', label: 'Level' },
        { value: 'negative', label: 'Down' },
      ],
    }),
    chinDeg: createAngleField('Chin angle', 'chinDirection'),
  },
  calculate: values => ({
    summary: createPostureSummary({
      tiltDeg: applyDirection(values.tiltDirection, values.tiltDeg),
      turnDeg: applyDirection(values.turnDirection, values.turnDeg),
      chinDeg: applyDirection(values.chinDirection, values.chinDeg),
    }),
  }),
});
