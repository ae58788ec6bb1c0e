import type { MethodSource } from '../../../types/result';

export const FIXATION_TARGETS_METHOD: MethodSource = {
  name: 'Animated fixation targets',
  verification: 'crossChecked',
  paragraphs: [
    'The characters hold a child’s attention while you watch fixation, following and eye movements. Tap the screen for the next character.',
    'They are not optotypes and measure no acuity. The screen spans a small angle, so move the device to reach the limits of gaze.',
  ],
  appRules: [
    'The gaze path goes from the centre to each of eight positions, pauses there and returns.',
    'A moving character is smaller than a still one, to leave it room to travel.',
  ],
  citations: [],
};

export const OKN_DRUM_METHOD: MethodSource = {
  name: 'Optokinetic stripes',
  verification: 'crossChecked',
  paragraphs: [
    'The slow phase follows the stripes and the fast phase returns. Directions are those of the stripes, as the patient sees them.',
    'No standard fixes stripe width or speed. A screen fills far less of the visual field than a full-field stimulus, so do not convert the response to an acuity.',
    'Moving high-contrast stripes can provoke photosensitive seizures.',
  ],
  formulas: [
    'Stripe = 2 × distance × tan(width ÷ 2)',
    'Speed on screen = distance × speed in radians a second',
    'Frequency = speed ÷ (2 × width)',
  ],
  appRules: [
    'Width and speed are true at the centre of the screen.',
    'A frequency of 15 Hz or more is refused: at 60 frames a second the stripes would jump a quarter of a cycle or more.',
    'One dark and one light stripe must fit on the screen.',
  ],
  citations: [],
};

export const FLUORESCEIN_LIGHT_METHOD: MethodSource = {
  name: 'Blue screen light',
  verification: 'crossChecked',
  paragraphs: [
    'Fluorescein absorbs best at 485 to 500 nm. Dim the room and hold the screen close to the eye. A yellow barrier filter improves contrast.',
    'Cobalt (#0047AB) includes some green, which resembles the fluorescence. Pure blue (#0000FF) has no green and about 2.5 times the blue output. These figures are calculated for an sRGB screen, and were not compared on a stained eye.',
    'Night modes and blue-light filters must be off.',
  ],
  appRules: ['The screen is at maximum brightness until you leave.'],
  citations: [],
};
