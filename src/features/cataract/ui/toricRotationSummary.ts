import { formatAxis } from '../../../core/angles';
import { formatDiopters } from '../../../core/formatDiopters';
import {
  formatPrescription,
  type Prescription,
} from '../../../core/prescription';
import { formatResultTitle } from '../../../core/resultTitle';
import type { Eye } from '../../../types/records';
import type { ResultSummary } from '../../../types/result';
import type { ToricRotation } from '../core/toricRotation';
import { createAxisDrawing } from './axisDrawing';

const MIN_USEFUL_GAIN_D = 0.5;

/** `predictedRefraction` is absent when the rotation comes from keratometry. */
export function summarizeToricRotation(
  { eye, iolAxisDeg }: { eye: Eye; iolAxisDeg: number },
  rotation: ToricRotation,
  predictedRefraction?: Prescription,
): ResultSummary {
  const {
    idealIolAxisDeg,
    anticlockwiseRotationDeg,
    currentResidual,
    idealResidual,
  } = rotation;
  const magnitudeDeg = Math.round(Math.abs(anticlockwiseRotationDeg));
  const direction =
    anticlockwiseRotationDeg > 0 ? 'anticlockwise' : 'clockwise';
  const isAligned = magnitudeDeg === 0;
  const gainD = currentResidual.cylinderD - idealResidual.cylinderD;
  return {
    title: formatResultTitle('Rotation to best axis', eye),
    value: isAligned ? 'No rotation' : `${magnitudeDeg}° ${direction}`,
    description: isAligned
      ? 'No other axis leaves less astigmatism.'
      : `From ${formatAxis(iolAxisDeg)} to ${formatAxis(idealIolAxisDeg)}, as you face the patient.`,
    readings: [
      {
        label: 'Cylinder now',
        value: formatDiopters(currentResidual.cylinderD),
      },
      {
        label: 'Cylinder at best axis',
        value: formatDiopters(idealResidual.cylinderD),
      },
      ...(predictedRefraction
        ? [
            {
              label: 'Refraction at best axis',
              value: formatPrescription(predictedRefraction),
            },
          ]
        : []),
    ],
    warnings:
      !isAligned && gainD < MIN_USEFUL_GAIN_D
        ? ['Rotation offers little benefit: it would remove less than 0.5 D.']
        : [],
    notes: [
      'The two cylinders are at the corneal plane.',
      predictedRefraction
        ? 'Rotation does not change the spherical equivalent.'
        : 'Anterior keratometry omits the posterior cornea. Use this to align a lens, not to choose one.',
    ],
    drawings: [
      createAxisDrawing({
        eye,
        lines: [
          { label: 'Best axis', axisDeg: idealIolAxisDeg, kind: 'result' },
          { label: 'Lens now', axisDeg: iolAxisDeg, kind: 'earlier' },
        ],
        rotation: isAligned
          ? undefined
          : {
              fromAxisDeg: iolAxisDeg,
              anticlockwiseDeg: anticlockwiseRotationDeg,
            },
      }),
    ],
  };
}
