import type { MethodSource } from '../../../types/result';

export const TORIC_ALIGNMENT_METHOD: MethodSource = {
  name: 'Axis against gravity',
  verification: 'crossChecked',
  paragraphs: [
    'The protractor and the gold target line stay level to gravity. The white reading line is fixed to the screen: turn the device or drag the line to move it.',
    'Axes and roll increase anticlockwise as you face the patient, for both eyes. The rear camera is used, and its picture is not mirrored.',
    'Gravity gives a valid axis only with the patient upright and the head level. The marks on a toric lens show its flat meridian, and belong on the steep corneal meridian.',
  ],
  formulas: [
    'Axis = angle of the line on the screen + roll, modulo 180°',
    'Difference = the shortest turn from the target to the axis, up to 90°',
  ],
  appRules: [
    'The readout is hidden when the device leans more than 30° from vertical.',
    'Roll is averaged over about a quarter of a second to steady hand tremor, and shown to 1°.',
    'A frozen frame is refused if the device rolls by more than 2° while it is taken.',
    'This measurement has no clinical validation.',
  ],
  citations: [],
};
