import { EYE_LABELS, EYES, getFellowEye } from '../../../core/eye';
import { createBoxPath, createEllipsePath } from '../../../core/shapePath';
import { colors } from '../../../theme';
import type { Eye } from '../../../types/records';
import type { VectorDrawing } from '../../../types/result';
import { PALETTE } from './palette';

const CENTER_XS: Record<Eye, number> = { right: 95, left: 245 };
const CENTER_Y = 62;

export function createPatchDrawing(patchedEye: Eye): VectorDrawing {
  const amblyopicEye = getFellowEye(patchedEye);
  const patchX = CENTER_XS[patchedEye];
  const openX = CENTER_XS[amblyopicEye];
  const fissurePath = `M${openX - 46} ${CENTER_Y}q46 -44 92 0q-46 40 -92 0Z`;
  return {
    caption: `The patch covers the better-seeing ${patchedEye} eye. As the examiner sees the patient.`,
    width: 340,
    height: 160,
    backgroundColor: colors.surface,
    paths: [
      {
        d: `M${openX - 42} 28q42 -20 84 0`,
        stroke: PALETTE.iris,
        strokeWidth: 4,
      },
      {
        d: fissurePath,
        fill: PALETTE.sclera,
        stroke: colors.heading,
        strokeWidth: 1.6,
      },
      { d: createEllipsePath(openX, CENTER_Y - 1, 18), fill: PALETTE.iris },
      { d: createEllipsePath(openX, CENTER_Y - 1, 8), fill: PALETTE.pupil },
      {
        d: createEllipsePath(openX + 5, CENTER_Y - 6, 3),
        fill: PALETTE.sclera,
      },
      {
        d: 'M163 62q-1 24 -8 36q15 12 30 0q-7 -12 -8 -36',
        stroke: colors.inputBorder,
        strokeWidth: 2,
      },
      {
        d: createBoxPath(patchX, CENTER_Y - 3, 112, 80, 38),
        fill: PALETTE.patch,
        stroke: PALETTE.patchOutline,
        strokeWidth: 1.2,
      },
      {
        d: createBoxPath(patchX, CENTER_Y - 3, 80, 50, 24),
        fill: PALETTE.patchPad,
      },
    ],
    labels: EYES.flatMap(eye => [
      {
        text: EYE_LABELS[eye],
        x: CENTER_XS[eye],
        y: 122,
        size: 15,
        color: colors.text,
      },
      {
        text: eye === patchedEye ? 'Patched' : 'Amblyopic',
        x: CENTER_XS[eye],
        y: 141,
        size: 13,
        color: colors.secondary,
      },
    ]),
  };
}
