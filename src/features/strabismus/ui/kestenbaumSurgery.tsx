import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import {
  showWhen,
  type FieldTexts,
} from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
  createYesNoField,
} from '../../../components/calculator/fields';
import { EYES, getFellowEye } from '../../../core/eye';
import { formatCompact } from '../../../core/formatNumber';
import {
  calculateKestenbaumDoses,
  createKestenbaumTable,
  FACE_TURN_RANGE_DEG,
  findKestenbaumLevel,
} from '../core/kestenbaum';
import { KESTENBAUM_SURGERY_METHOD } from '../core/methods';
import { formatDose, formatOperation } from '../core/muscle';
import { FaceTurnPicture } from './FaceTurnPicture';
import { createMuscleDrawing } from './muscleDrawing';

const RANGE_TEXT = `${FACE_TURN_RANGE_DEG.min} to ${FACE_TURN_RANGE_DEG.max}°`;

function isEligible(texts: FieldTexts): boolean {
  return texts.hasComplexPosture !== 'yes';
}

export default createCalculatorScreen({
  method: KESTENBAUM_SURGERY_METHOD,
  fields: {
    hasComplexPosture: createYesNoField({
      label:
        'Strabismus, a vertical or tilted posture, or a turn that changes side?',
    }),
    faceTurnSide: showWhen(
      isEligible,
      createChoiceField({
        label: 'Face turn',
        appearance: 'cards',
        columnCount: 2,
        options: EYES.map(side => ({
          value: side,
          label: `To the patient’s ${side}`,
          description: `Eyes in ${getFellowEye(side)} gaze`,
          picture: <FaceTurnPicture side={side} />,
        })),
      }),
    ),
    faceTurnDeg: showWhen(
      isEligible,
      createNumberField({
        label: 'Size of turn',
        unit: '°',
        min: 0,
        max: 90,
        isHalfWidth: false,
        hint: `The table covers ${RANGE_TEXT}`,
      }),
    ),
  },
  calculate({ faceTurnSide, faceTurnDeg }) {
    if (faceTurnSide === undefined || faceTurnDeg === undefined) {
      return {
        blockedMessage:
          'No plan is given. The doses are for a horizontal face turn to one constant side, without strabismus.',
      };
    }
    const level = findKestenbaumLevel(faceTurnDeg);
    if (!level) {
      const advice =
        faceTurnDeg < FACE_TURN_RANGE_DEG.min
          ? ' Surgery is not usually considered for a smaller turn.'
          : '';
      return {
        blockedMessage: `The table covers face turns of ${RANGE_TEXT}.${advice}`,
      };
    }
    const doses = calculateKestenbaumDoses(
      faceTurnSide,
      level.augmentationPercent,
    );
    const isAugmented = level.augmentationPercent > 0;
    const boundaryWarning = isAugmented
      ? `Authors differ on which dose applies at exactly ${level.minTurnDeg}°.`
      : 'Authors differ on the smallest turn worth operating on.';
    return {
      summary: {
        title: `Table dose · ${faceTurnSide} face turn`,
        value: isAugmented ? `Classic ${level.label}` : 'Classic 5-6-7-8',
        description: `Face turned ${formatCompact(faceTurnDeg)}° to the patient’s ${faceTurnSide}, eyes in ${getFellowEye(faceTurnSide)} gaze. The operation rotates both eyes to the ${faceTurnSide}.`,
        readings: doses.map(dose => ({
          label: formatOperation(dose),
          value: formatDose(dose.doseMm),
        })),
        warnings: [
          ...(faceTurnDeg === level.minTurnDeg ? [boundaryWarning] : []),
          ...(isAugmented ? ['Augmented doses commonly limit gaze.'] : []),
        ],
        drawings: [createMuscleDrawing(doses)],
        tables: [createKestenbaumTable(faceTurnSide, level)],
      },
    };
  },
});
