import { formatDistance } from '../../../core/distance';
import { EYE_LABELS, EYES } from '../../../core/eye';
import { formatCompact } from '../../../core/formatNumber';
import type { Point } from '../../../core/math';
import { createEllipsePath } from '../../../core/shapePath';
import type { DistanceUnit } from '../../../types/distance';
import type { Eye } from '../../../types/records';
import type { ResultSummary, VectorDrawing } from '../../../types/result';
import {
  calculateGridAnglesDeg,
  WHOLE_GRID,
  type GridRegion,
} from './gridLayout';
import {
  createFixationPath,
  createGridLinesPath,
  createPolylinesPath,
  MARK_WIDTH_CELLS,
} from './gridPaths';
import {
  getFieldSide,
  listFieldAreas,
  listPolylines,
  MARK_COLORS,
  MARK_KINDS,
  MARK_LABELS,
  type EyeRecord,
  type EyeRecords,
  type Mark,
  type Presentation,
} from './marks';
import { GRID_VARIANTS } from './variants';

const DRAWING_REGION: GridRegion = { ...WHOLE_GRID, cellSize: 14 };
const DRAWING_ORIGIN: Point = { x: 20, y: 34 };
const DRAWING_SIZE = { width: 320, height: 350 };
const DRAWING_COLORS = {
  background: '#FAF8F6',
  line: '#B9ADA6',
  ink: '#3A2A20',
};
const HEADING_Y = 18;
const LEGEND_Y = 332;
const LEGEND_X = { distorted: 88, missing: 184 };

/** "Standard grid, 5 mm cells of 0.95° at 30 cm". */
function describePresentation(
  { variantId, cellMm, distanceMm }: Presentation,
  unit: DistanceUnit,
): string {
  const { cellDeg } = calculateGridAnglesDeg(cellMm, distanceMm);
  return `${GRID_VARIANTS[variantId].label} grid, ${formatCompact(cellMm, 1)} mm cells of ${formatCompact(cellDeg, 2)}° at ${formatDistance(distanceMm, unit)}`;
}

function createDrawing(
  eye: Eye,
  marks: readonly Mark[],
  presentationText: string,
): VectorDrawing {
  const { background, line, ink } = DRAWING_COLORS;
  const createLabel = (
    text: string,
    x: number,
    y: number,
    size = 11,
  ): NonNullable<VectorDrawing['labels']>[number] => ({
    text,
    x,
    y,
    size,
    color: ink,
  });
  return {
    caption: `${EYE_LABELS[eye]}, as the patient sees it. ${presentationText}.`,
    ...DRAWING_SIZE,
    backgroundColor: background,
    paths: [
      {
        d: createGridLinesPath(DRAWING_REGION, DRAWING_ORIGIN),
        stroke: line,
        strokeWidth: 0.7,
      },
      ...MARK_KINDS.filter(kind => marks.some(mark => mark.kind === kind)).map(
        kind => ({
          d: createPolylinesPath(
            listPolylines(marks, kind),
            DRAWING_REGION,
            DRAWING_ORIGIN,
          ),
          stroke: MARK_COLORS[kind],
          strokeWidth: MARK_WIDTH_CELLS * DRAWING_REGION.cellSize,
        }),
      ),
      { d: createFixationPath(DRAWING_REGION, DRAWING_ORIGIN), fill: ink },
      ...MARK_KINDS.map(kind => ({
        d: createEllipsePath(LEGEND_X[kind], LEGEND_Y, 4),
        fill: MARK_COLORS[kind],
      })),
    ],
    labels: [
      createLabel(getFieldSide(-1, eye), 46, HEADING_Y),
      createLabel(EYE_LABELS[eye], DRAWING_SIZE.width / 2, HEADING_Y, 14),
      createLabel(getFieldSide(1, eye), 274, HEADING_Y),
      ...MARK_KINDS.map(kind =>
        createLabel(MARK_LABELS[kind], LEGEND_X[kind] + 34, LEGEND_Y),
      ),
    ],
  };
}

/** One drawing for each presentation, because a cell's visual angle differs between them. */
function createEyeDrawings(
  eye: Eye,
  { marks, presentation }: EyeRecord,
  unit: DistanceUnit,
): VectorDrawing[] {
  if (marks.length === 0) {
    return [
      createDrawing(eye, marks, describePresentation(presentation, unit)),
    ];
  }
  const markTexts = marks.map(mark =>
    describePresentation(mark.presentation, unit),
  );
  return [...new Set(markTexts)].map(text =>
    createDrawing(
      eye,
      marks.filter((_, index) => markTexts[index] === text),
      text,
    ),
  );
}

function describeMarks(eye: Eye, record: EyeRecord | undefined): string {
  if (!record) {
    return 'Not tested';
  }
  const descriptions = MARK_KINDS.flatMap(kind => {
    const cells = listPolylines(record.marks, kind).flat();
    const areas = listFieldAreas(cells, eye).join(', ');
    return cells.length > 0
      ? [areas ? `${MARK_LABELS[kind]}: ${areas}` : MARK_LABELS[kind]]
      : [];
  });
  return descriptions.join('\n') || 'Nothing marked';
}

export function summarizeAmsler(
  records: EyeRecords,
  unit: DistanceUnit,
): ResultSummary {
  const [firstTestedEye, secondTestedEye] = EYES.filter(eye => records[eye]);
  const [firstMarkedEye, secondMarkedEye] = EYES.filter(
    eye => records[eye]?.marks.length,
  );
  const markedText = secondMarkedEye
    ? 'both eyes'
    : `the ${firstMarkedEye} eye`;
  return {
    title: `Amsler grid · ${firstTestedEye && !secondTestedEye ? EYE_LABELS[firstTestedEye] : 'Each eye'}`,
    value: firstMarkedEye ? `Marked in ${markedText}` : 'Nothing marked',
    readings: EYES.map(eye => ({
      label: EYE_LABELS[eye],
      value: describeMarks(eye, records[eye]),
    })),
    drawings: EYES.flatMap(eye => {
      const record = records[eye];
      return record ? createEyeDrawings(eye, record, unit) : [];
    }),
    notes: firstMarkedEye
      ? [
          'Positions are in the visual field. The matching retina is on the opposite side of the fovea.',
        ]
      : undefined,
  };
}
