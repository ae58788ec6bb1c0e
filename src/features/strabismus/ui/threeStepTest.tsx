import type { ReactElement } from 'react';

import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { createPictureField } from '../../../components/calculator/pictureField';
import { DrawingView } from '../../../components/result/DrawingView';
import { EYE_OPTIONS, EYES, SIDE_LABELS } from '../../../core/eye';
import type { Point } from '../../../core/math';
import type { Eye } from '../../../types/records';
import { THREE_STEP_METHOD } from '../core/methods';
import { formatMuscle } from '../core/muscle';
import { listCandidateMuscles } from '../core/threeStepTest';
import { createCandidateDrawing } from './candidateDrawing';
import { SIDE_SIGNS } from './examinerView';
import { EyePairPicture } from './EyePairPicture';

const NO_DIFFERENCE = { value: 'none', label: 'No difference' } as const;

function renderEyes(
  label: string,
  hypertropicEye: string | undefined,
  pose: { gazeSide?: Eye; tiltSide?: Eye } = {},
): ReactElement {
  const getOffset = (eye: Eye): Point => ({
    x: pose.gazeSide ? 10 * SIDE_SIGNS[pose.gazeSide] : 0,
    y: eye === hypertropicEye ? -6.5 : 0,
  });
  return (
    <EyePairPicture
      label={label}
      tiltSide={pose.tiltSide}
      irisOffsets={{ right: getOffset('right'), left: getOffset('left') }}
    />
  );
}

export default createCalculatorScreen({
  method: THREE_STEP_METHOD,
  fields: {
    hypertropicEye: createPictureField({
      label: 'Higher eye',
      question: '1 · Which eye is higher?',
      options: EYE_OPTIONS,
      renderPicture: ({ value, label }) => renderEyes(`${label} higher`, value),
    }),
    maxDeviationGaze: createPictureField({
      label: 'Worse in gaze',
      question: '2 · Worse in which gaze?',
      options: EYES.map(side => ({
        value: side,
        label: `${SIDE_LABELS[side]} gaze`,
      })),
      textOption: NO_DIFFERENCE,
      renderPicture: ({ value }, texts) =>
        renderEyes(
          `Eyes looking to the patient’s ${value}`,
          texts.hypertropicEye,
          { gazeSide: value },
        ),
    }),
    maxDeviationTilt: createPictureField({
      label: 'Worse on head tilt',
      question: '3 · Worse on which head tilt?',
      options: EYES.map(side => ({
        value: side,
        label: `${SIDE_LABELS[side]} tilt`,
      })),
      textOption: NO_DIFFERENCE,
      renderPicture: ({ value }, texts) =>
        renderEyes(
          `Head tilted to the ${value} shoulder`,
          texts.hypertropicEye,
          { tiltSide: value },
        ),
    }),
  },
  // Once every step is answered, the result carries the same drawing.
  renderProgress: ({ partialValues }) =>
    !(
      partialValues.hypertropicEye &&
      partialValues.maxDeviationGaze &&
      partialValues.maxDeviationTilt
    ) && (
      <DrawingView
        drawing={createCandidateDrawing(listCandidateMuscles(partialValues))}
      />
    ),
  calculate(answers) {
    const candidates = listCandidateMuscles(answers);
    const names = candidates.map(formatMuscle);
    const headline =
      candidates.length === 1
        ? {
            title: 'Pattern fits',
            value: names.join(),
            description: 'Weakness of this muscle gives all three findings.',
          }
        : {
            title: 'No single muscle',
            value: `${names.length} candidates remain`,
            description: names.join('\n'),
          };
    return {
      summary: {
        ...headline,
        drawings: [createCandidateDrawing(candidates)],
        notes: [
          'The test assumes one weak muscle. It misleads in restriction, skew deviation, myasthenia, dissociated vertical deviation, multiple palsies and after surgery.',
          'The tilt that worsens the deviation is opposite to the patient’s habitual tilt.',
        ],
      },
    };
  },
});
