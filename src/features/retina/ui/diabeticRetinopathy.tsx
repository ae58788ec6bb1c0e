import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { showWhen, type Field } from '../../../components/calculator/field';
import {
  createChoiceField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import { createPictureField } from '../../../components/calculator/pictureField';
import { createLevelDrawing } from '../../../components/result/createLevelDrawing';
import { DataTableView } from '../../../components/ui/DataTableView';
import { listOptions } from '../../../components/ui/option';
import { formatResultTitle } from '../../../core/resultTitle';
import { createIndexes } from '../../../core/math';
import {
  classifyRetinopathy,
  listSevereCriteriaMet,
  RETINOPATHY_LEVEL_IDS,
  RETINOPATHY_LEVELS,
} from '../core/diabeticRetinopathy';
import {
  DIABETIC_RETINOPATHY_METHOD,
  RETINOPATHY_TABLE,
} from '../core/methods';
import {
  FundusPicture,
  QuadrantPicture,
  type RetinopathyFinding,
} from './FundusPictures';

const FINDING_OPTIONS = listOptions<RetinopathyFinding>({
  none: 'No abnormality',
  microaneurysms: 'Microaneurysms alone',
  beyondMicroaneurysms: 'More than microaneurysms',
  proliferative: 'New vessels, or vitreous or preretinal haemorrhage',
});

const SCALE_LABELS = ['None', 'Mild', 'Moderate', 'Severe', 'PDR'];

const FINDING_FIELD = createPictureField({
  label: 'Most severe finding',
  question: 'Which is the most severe finding?',
  options: FINDING_OPTIONS,
  columnCount: 1,
  renderPicture: ({ value }, texts) => (
    <FundusPicture
      finding={value}
      eye={texts.eye === 'left' ? 'left' : 'right'}
    />
  ),
});

function createQuadrantField(
  label: string,
  hint?: string,
): Field<string | undefined> {
  return showWhen(
    texts => texts.finding === 'beyondMicroaneurysms',
    createChoiceField({
      label,
      hint,
      appearance: 'cards',
      columnCount: 5,
      options: createIndexes(5).map(quadrantCount => ({
        value: String(quadrantCount),
        label: String(quadrantCount),
        picture: <QuadrantPicture quadrantCount={quadrantCount} />,
      })),
    }),
  );
}

export default createCalculatorScreen({
  method: DIABETIC_RETINOPATHY_METHOD,
  fields: {
    eye: EYE_FIELD,
    finding: FINDING_FIELD,
    severeHemorrhageQuadrantCount: createQuadrantField(
      'Quadrants with more than 20 haemorrhages',
    ),
    venousBeadingQuadrantCount: createQuadrantField(
      'Quadrants with definite venous beading',
    ),
    irmaQuadrantCount: createQuadrantField(
      'Quadrants with prominent IRMA',
      'Intraretinal microvascular abnormalities',
    ),
  },
  calculate({ eye, finding, ...counts }) {
    const findings = {
      hasMicroaneurysms: finding === 'microaneurysms',
      hasOtherLesions: finding === 'beyondMicroaneurysms',
      hasProliferativeSigns: finding === 'proliferative',
      severeHemorrhageQuadrantCount: Number(
        counts.severeHemorrhageQuadrantCount ?? 0,
      ),
      venousBeadingQuadrantCount: Number(
        counts.venousBeadingQuadrantCount ?? 0,
      ),
      irmaQuadrantCount: Number(counts.irmaQuadrantCount ?? 0),
    };
    const level = classifyRetinopathy(findings);
    const { name, findings: definition } = RETINOPATHY_LEVELS[level];
    const levelIndex = RETINOPATHY_LEVEL_IDS.indexOf(level);
    return {
      summary: {
        title: formatResultTitle('Findings fit', eye),
        value: name,
        description:
          level === 'severe'
            ? listSevereCriteriaMet(findings).join('\n')
            : definition,
        drawings: [
          createLevelDrawing(
            SCALE_LABELS,
            levelIndex,
            `Level ${levelIndex + 1} of 5`,
          ),
        ],
        notes: ['Macular oedema is graded separately.'],
      },
    };
  },
  renderReference: () => <DataTableView table={RETINOPATHY_TABLE} />,
});
