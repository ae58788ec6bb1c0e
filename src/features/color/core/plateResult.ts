import { EYE_LABELS, TESTED_EYE_OPTIONS } from '../../../core/eye';
import type { ResultContent, TestedEye } from '../../../types/records';
import { AXIS_LABELS, COLOR_AXES } from './colorAxis';
import { COLOR_PLATES_METHOD, SCREEN_COLOR_NOTE } from './methods';
import { FIGURE_KIND_LABELS, type FigureKind } from './plateFigures';
import { TEST_PALETTES, type PlateKind } from './platePalettes';

export interface PlateResponse {
  eye: TestedEye;
  plateIndex: number;
  plateKind: PlateKind;
  figureKind: FigureKind;
  isCorrect: boolean;
}

const EYE_ABBREVIATIONS: Record<TestedEye, string> = {
  right: 'R',
  left: 'L',
  both: 'Both',
};

export function findResponse(
  responses: readonly PlateResponse[],
  eye: TestedEye | null,
  plateIndex: number,
): PlateResponse | undefined {
  return responses.find(
    response => response.eye === eye && response.plateIndex === plateIndex,
  );
}

/** Adds `response`, replacing an earlier one for the same eye and plate. */
export function recordResponse(
  responses: readonly PlateResponse[],
  response: PlateResponse,
): PlateResponse[] {
  const previous = findResponse(responses, response.eye, response.plateIndex);
  return [...responses.filter(other => other !== previous), response];
}

function listResponses(
  responses: readonly PlateResponse[],
  eye: TestedEye | null,
  plateKinds: readonly PlateKind[],
): PlateResponse[] {
  return responses.filter(
    response => response.eye === eye && plateKinds.includes(response.plateKind),
  );
}

/** "4/5": correct out of marked, or a dash. By default it leaves out the demonstration plate. */
export function formatTally(
  responses: readonly PlateResponse[],
  eye: TestedEye | null,
  plateKinds: readonly PlateKind[] = COLOR_AXES,
): string {
  const marked = listResponses(responses, eye, plateKinds);
  const correctCount = marked.filter(({ isCorrect }) => isCorrect).length;
  return marked.length === 0 ? '–' : `${correctCount}/${marked.length}`;
}

export function listTestedEyes(
  responses: readonly PlateResponse[],
): TestedEye[] {
  return TESTED_EYE_OPTIONS.map(({ value }) => value).filter(eye =>
    responses.some(response => response.eye === eye),
  );
}

function listWarnings(
  responses: readonly PlateResponse[],
  eye: TestedEye,
): string[] {
  const [demonstration] = listResponses(responses, eye, ['demonstration']);
  const markedCount = listResponses(responses, eye, COLOR_AXES).length;
  const warnings: string[] = [];
  if (demonstration?.isCorrect === false) {
    warnings.push(
      'the demonstration plate was missed, so other misses may not be due to colour vision.',
    );
  }
  if (markedCount < TEST_PALETTES.length) {
    warnings.push(`${markedCount} of ${TEST_PALETTES.length} plates marked.`);
  }
  return warnings.map(warning => `${EYE_LABELS[eye]}: ${warning}`);
}

export function createPlateResult(
  responses: readonly PlateResponse[],
): ResultContent {
  const eyes = listTestedEyes(responses);
  const onlyEye = eyes.length === 1 ? eyes[0] : undefined;
  const figureLabels = new Set(
    responses.map(({ figureKind }) => FIGURE_KIND_LABELS[figureKind]),
  );
  return {
    inputs: [{ label: 'Figures', value: Array.from(figureLabels).join(', ') }],
    outputs: {
      title: onlyEye ? `Plates read · ${EYE_LABELS[onlyEye]}` : 'Plates read',
      value: onlyEye
        ? formatTally(responses, onlyEye)
        : eyes
            .map(
              eye => `${EYE_ABBREVIATIONS[eye]} ${formatTally(responses, eye)}`,
            )
            .join(' · '),
      warnings: eyes.flatMap(eye => listWarnings(responses, eye)),
      tables: [
        {
          title: 'Plates read by axis',
          columns: ['Plates', ...eyes.map(eye => EYE_LABELS[eye])],
          rows: [...COLOR_AXES, 'demonstration' as const].map(kind => [
            kind === 'demonstration' ? 'Demonstration' : AXIS_LABELS[kind],
            ...eyes.map(eye => formatTally(responses, eye, [kind])),
          ]),
          footnote: 'The demonstration plate is not in the total.',
        },
      ],
      notes: [
        'These plates have no clinical validation and no pass mark.',
        'A red-green deficiency can cause misses on both protan and deutan plates.',
        SCREEN_COLOR_NOTE,
      ],
    },
    method: COLOR_PLATES_METHOD,
  };
}
