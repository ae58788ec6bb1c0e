import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { showWhen } from '../../../components/calculator/field';
import {
  createChoiceField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import { createLevelDrawing } from '../../../components/result/createLevelDrawing';
import { DataTableView } from '../../../components/ui/DataTableView';
import { requireDefined } from '../../../core/requireDefined';
import { formatResultTitle } from '../../../core/resultTitle';
import type { ResultSummary } from '../../../types/result';
import {
  ANGLE_GRADE_NUMBERS,
  ANGLE_GRADES,
  gradeVanHerick,
  type AngleGrade,
} from '../core/angleGrades';
import {
  ANGLE_GRADING_METHOD,
  SHAFFER_TABLE,
  VAN_HERICK_TABLE,
} from '../core/methods';
import { ShafferPicture, VanHerickPicture } from './AnglePictures';

/** Each choice stands for an interval, and carries one ratio inside it. */
const DEPTH_CHOICES = [
  { ratio: 1, label: ANGLE_GRADES[4].vanHerickDepth },
  { ratio: 0.75, label: 'Over ½, under 1' },
  { ratio: 0.45, label: ANGLE_GRADES[3].vanHerickDepth },
  { ratio: 0.25, label: ANGLE_GRADES[2].vanHerickDepth },
  { ratio: 0.1, label: ANGLE_GRADES[1].vanHerickDepth },
  { ratio: 0, label: ANGLE_GRADES[0].vanHerickDepth },
];

const DRAWN_ANGLES_DEG: Record<AngleGrade, number> = {
  4: 40,
  3: 30,
  2: 20,
  1: 10,
  0: 0,
};

function createGradeSummary(title: string, grade: AngleGrade): ResultSummary {
  return {
    title,
    value: `Grade ${grade}`,
    description:
      grade === 0
        ? 'The scale describes this angle as closed'
        : `The scale describes closure as ${ANGLE_GRADES[grade].closure.toLowerCase()}`,
    drawings: [
      createLevelDrawing(
        ANGLE_GRADE_NUMBERS.map(number => `Grade ${number}`),
        ANGLE_GRADE_NUMBERS.indexOf(grade),
        `Grade ${grade}, on a scale from wide open to closed`,
      ),
    ],
  };
}

export default createCalculatorScreen({
  method: ANGLE_GRADING_METHOD,
  fields: {
    eye: EYE_FIELD,
    examination: createChoiceField({
      label: 'Examination',
      initialText: 'vanHerick',
      options: [
        { value: 'vanHerick', label: 'Van Herick' },
        { value: 'shaffer', label: 'Shaffer' },
      ],
    }),
    depthToThicknessRatio: showWhen(
      texts => texts.examination === 'vanHerick',
      createChoiceField({
        label: 'Chamber depth, in corneal thicknesses',
        hint: 'Compare the dark gap with the pale corneal beam, at the temporal limbus.',
        appearance: 'cards',
        columnCount: 3,
        options: DEPTH_CHOICES.map(({ ratio, label }) => ({
          value: String(ratio),
          label,
          picture: <VanHerickPicture depthToThicknessRatio={ratio} />,
        })),
      }),
    ),
    shafferGrade: showWhen(
      texts => texts.examination === 'shaffer',
      createChoiceField({
        label: 'Angle at gonioscopy',
        appearance: 'cards',
        columnCount: 3,
        options: ANGLE_GRADE_NUMBERS.map(grade => ({
          value: String(grade),
          label: ANGLE_GRADES[grade].shafferAngle,
          picture: <ShafferPicture angleDeg={DRAWN_ANGLES_DEG[grade]} />,
        })),
      }),
    ),
  },
  calculate({ eye, depthToThicknessRatio, shafferGrade }) {
    if (depthToThicknessRatio === undefined) {
      const grade = ANGLE_GRADE_NUMBERS.find(
        number => String(number) === shafferGrade,
      );
      return {
        summary: createGradeSummary(
          formatResultTitle('Shaffer', eye),
          requireDefined(grade, 'shafferGrade'),
        ),
      };
    }
    const { grade, needsGonioscopy, isInUndefinedInterval } = gradeVanHerick(
      Number(depthToThicknessRatio),
    );
    return {
      summary: {
        ...createGradeSummary(formatResultTitle('Van Herick', eye), grade),
        warnings: needsGonioscopy
          ? ['On this scale, grade 2 or less calls for gonioscopy.']
          : [],
        notes: isInUndefinedInterval
          ? [
              'The published scale has no grade between ½ and 1. Arcmin gives 3; some sources give 4.',
            ]
          : [],
      },
    };
  },
  renderReference: ({ texts }) => (
    <DataTableView
      table={texts.examination === 'shaffer' ? SHAFFER_TABLE : VAN_HERICK_TABLE}
    />
  ),
});
