import type { MethodSource } from '../../../types/result';

export const HEAD_POSTURE_METHOD: MethodSource = {
  name: 'Device held square to the face',
  verification: 'crossChecked',
  paragraphs: [
    'The device copies the posture of the head: hold it parallel to the face, with the guide through both pupils. Tilt and chin angle are then the device’s own angles against gravity, so the patient must sit upright.',
    'Gravity cannot give a turn. The gyroscope measures how far the device swings from square to the shoulders to square to the face.',
    'Right and left are the patient’s. The camera only helps you to aim: it does not analyse the face.',
  ],
  formulas: [
    'Tilt = roll of the device; anticlockwise is towards the right shoulder',
    'Chin angle = lean of the device from vertical; screen upwards is chin up',
    'Turn = swing about the vertical since zero; anticlockwise from above is to the left',
  ],
  appRules: [
    'A zero lasts 30 seconds, because the gyroscope drifts. It also ends if the sensor is interrupted.',
    'The readout is hidden when the device leans more than 60° from vertical.',
    'Angles are shown to 1°, but are only as good as the alignment with the face. This measurement has no clinical validation.',
  ],
  citations: [],
};

export const MANUAL_POSTURE_METHOD: MethodSource = {
  name: 'Head posture entered by hand',
  verification: 'crossChecked',
  paragraphs: [
    'Records angles that you measured another way, such as with a goniometer. Right and left are the patient’s.',
  ],
  citations: [],
};
