import type { PendingResult } from '../../../components/calculator/PendingResultCard';

function createProblem(title: string, message: string): PendingResult {
  return { title, message, isError: true };
}

export const PROBLEM_MESSAGES = {
  noFace: createProblem(
    'No face found',
    'Retake with both eyes in view and more light, or use the iris width.',
  ),
  headTurned: createProblem(
    'The head is turned',
    'Ask the patient to face the camera, then retake.',
  ),
  tooFewPixels: createProblem(
    'Too far to measure',
    'The eyes cover too few pixels. Try the back camera, or use a tape measure.',
  ),
  expired: createProblem(
    'This photo is over 60 seconds old',
    'The patient may have moved. Retake to measure again.',
  ),
  patientNotChosen: {
    title: 'Tap the patient',
    message: 'There is more than one face in the photo.',
    isError: false,
  },
} as const satisfies Record<string, PendingResult>;
