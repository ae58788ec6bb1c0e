import {
  constrainRect,
  createCenteredRect,
  createEyesRect,
  findGuidedFace,
  getRectCenter,
} from '../../../core/photoGeometry';
import type {
  Composite,
  DetectedFace,
  Photo,
  PixelRect,
} from '../../../types/photo';
import {
  GAZE_ROWS,
  getAspectRatio,
  POSITION_TEXTS,
  TILT_ROW,
  type PositionId,
  type PositionPhotos,
} from './gazePositions';

export const CELL_WIDTH_PX = 840;
const GAP_PX = 24;
const LABEL_HEIGHT_PX = 84;
const LABEL_SIZE_PX = 54;
const CAPTION_SIZE_PX = 44;
const WIDTH_PX = 3 * CELL_WIDTH_PX + 4 * GAP_PX;

/** The composite leaves the app, so its colours do not follow the theme. */
const COMPOSITE_COLORS = {
  background: '#17100C',
  label: '#FFFFFF',
  caption: '#E3B778',
  missing: '#A8A19B',
} as const;

const CAPTION =
  'Directions are the patient’s. The right eye is on the left of each photo.';

/** The eyes of the face in the guide, or else the guide itself. */
export function chooseCropRect(
  id: PositionId,
  photo: Photo,
  faces: readonly DetectedFace[],
  guideRect: PixelRect,
): PixelRect {
  const face = findGuidedFace(faces, guideRect);
  const aspectRatio = getAspectRatio(id);
  return constrainRect(
    face
      ? createEyesRect(face.rightEye, face.leftEye, aspectRatio)
      : createCenteredRect(
          getRectCenter(guideRect),
          guideRect.width,
          aspectRatio,
        ),
    photo,
  );
}

interface Cell {
  id: PositionId;
  rect: PixelRect;
}

/** The two tilts take the outer columns of a fourth row, each on its own side. */
function layOutCells(hasTilts: boolean): Cell[] {
  const rows = hasTilts ? [...GAZE_ROWS, TILT_ROW] : GAZE_ROWS;
  const rowPitchPx =
    CELL_WIDTH_PX / getAspectRatio('primary') + LABEL_HEIGHT_PX + GAP_PX;
  return rows.flatMap((row, rowIndex) =>
    row.map((id, index) => {
      const columnIndex = (2 * index) / (row.length - 1);
      const rect = {
        x: GAP_PX + columnIndex * (CELL_WIDTH_PX + GAP_PX),
        y: GAP_PX + rowIndex * rowPitchPx,
        width: CELL_WIDTH_PX,
        height: CELL_WIDTH_PX / getAspectRatio(id),
      };
      return { id, rect };
    }),
  );
}

function createCellLabels(
  { id, rect }: Cell,
  hasPhoto: boolean,
): Composite['labels'] {
  const center = getRectCenter(rect);
  const label = {
    text: POSITION_TEXTS[id].label,
    anchor: { x: center.x, y: rect.y + rect.height + 0.75 * LABEL_HEIGHT_PX },
    sizePx: LABEL_SIZE_PX,
    color: COMPOSITE_COLORS.label,
  };
  const missingLabel = {
    text: 'Not taken',
    anchor: center,
    sizePx: CAPTION_SIZE_PX,
    color: COMPOSITE_COLORS.missing,
  };
  return hasPhoto ? [label] : [label, missingLabel];
}

export function createComposite(photos: PositionPhotos): Composite {
  const cells = layOutCells(TILT_ROW.some(id => photos[id]));
  const captionY =
    Math.max(...cells.map(({ rect }) => rect.y + rect.height)) +
    2 * LABEL_HEIGHT_PX;
  return {
    widthPx: WIDTH_PX,
    heightPx: Math.round(captionY + 2 * GAP_PX),
    backgroundColor: COMPOSITE_COLORS.background,
    images: cells.flatMap(({ id, rect }) => {
      const uri = photos[id];
      return uri ? { uri, rect } : [];
    }),
    labels: [
      ...cells.flatMap(cell =>
        createCellLabels(cell, Boolean(photos[cell.id])),
      ),
      {
        text: CAPTION,
        anchor: { x: WIDTH_PX / 2, y: captionY },
        sizePx: CAPTION_SIZE_PX,
        color: COMPOSITE_COLORS.caption,
      },
    ],
  };
}
