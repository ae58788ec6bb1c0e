import type { MethodSource } from '../../../types/result';

export const NINE_GAZE_METHOD: MethodSource = {
  name: 'Nine positions of gaze',
  verification: 'crossChecked',
  paragraphs: [
    'One photo in the primary position and one in each of the eight directions around it, with the head still. Two head-tilt photos are optional.',
    'The grid shows the patient as you see them, and no photo is mirrored. Labels give the patient’s directions, so right gaze is the left column.',
    'The photos are a record. Nothing is measured from them.',
  ],
  appRules: [
    'Each photo is cropped to twice the separation of the eyes, or to the guide when no face is found in it.',
    'Only the labelled composite is saved, without the camera’s metadata.',
  ],
  citations: [],
};
