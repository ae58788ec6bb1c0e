import { EYE_LABELS, EYES } from '../../../core/eye';
import { createBoxPath } from '../../../core/shapePath';
import { colors } from '../../../theme';
import type { VectorDrawing } from '../../../types/result';
import { abbreviateMuscle } from '../core/muscle';
import type { CycloverticalMuscle } from '../core/threeStepTest';
import {
  createIrisPaths,
  DRAWING_WIDTH,
  getEyeCenterX,
  SIDE_SIGNS,
} from './examinerView';
import { PALETTE } from './palette';

const CENTER_Y = 74;

/** The gaze in which each muscle's vertical action is greatest. */
const FIELDS_OF_ACTION = [
  { code: 'SR', temporalSign: 1, ySign: -1 },
  { code: 'IR', temporalSign: 1, ySign: 1 },
  { code: 'IO', temporalSign: -1, ySign: -1 },
  { code: 'SO', temporalSign: -1, ySign: 1 },
] as const;

/** The eight cyclovertical muscles, with those not in `candidates` struck out. */
export function createCandidateDrawing(
  candidates: readonly CycloverticalMuscle[],
): VectorDrawing {
  const badges = EYES.flatMap(eye =>
    FIELDS_OF_ACTION.map(({ code, temporalSign, ySign }) => ({
      code,
      x: getEyeCenterX(eye) + 47 * temporalSign * SIDE_SIGNS[eye],
      y: CENTER_Y + 29 * ySign,
      isCandidate: candidates.some(
        muscle => muscle.eye === eye && muscle.code === code,
      ),
    })),
  );
  const remaining =
    candidates.length === badges.length
      ? 'All 8 muscles remain'
      : `${candidates.length} of 8 ${candidates.length === 1 ? 'remains' : 'remain'}: ${candidates.map(abbreviateMuscle).join(', ')}`;

  return {
    caption: `${remaining}. Each is drawn in its field of action.`,
    width: DRAWING_WIDTH,
    height: 128,
    backgroundColor: colors.surface,
    paths: [
      ...EYES.map(getEyeCenterX).flatMap(x => [
        {
          d: `M${x - 34} ${CENTER_Y}q34 -32 68 0q-34 30 -68 0Z`,
          fill: PALETTE.sclera,
          stroke: colors.heading,
          strokeWidth: 1.4,
        },
        ...createIrisPaths({ x, y: CENTER_Y }, 12.5),
      ]),
      ...badges.flatMap(({ x, y, isCandidate }) =>
        isCandidate
          ? { d: createBoxPath(x, y, 44, 26, 13), fill: colors.espresso }
          : {
              d: `M${x - 13} ${y}h26`,
              stroke: colors.secondary,
              strokeWidth: 1,
            },
      ),
    ],
    labels: [
      ...EYES.map(eye => ({
        text: EYE_LABELS[eye],
        x: getEyeCenterX(eye),
        y: 17,
        size: 13,
        color: colors.heading,
      })),
      ...badges.map(({ code, x, y, isCandidate }) => ({
        text: code,
        x,
        y,
        size: 13,
        color: isCandidate ? colors.gold : colors.secondary,
      })),
    ],
  };
}
