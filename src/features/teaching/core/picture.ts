import type { Vector } from './drawing/geometry';
import { PAPER } from './drawing/palette';
import { formatRectangle } from './drawing/paths';
import {
  clipShapes,
  createRadialGradient,
  fillPath,
  transformPoint,
  transformShapes,
  type Shapes,
  type Transform,
} from './drawing/shapes';

export const PICTURE_WIDTH = 400;
export const PICTURE_HEIGHT = 320;
export const PICTURE_CENTER: Vector = [PICTURE_WIDTH / 2, PICTURE_HEIGHT / 2];
export const PICTURE_PATH = formatRectangle(
  0,
  0,
  PICTURE_WIDTH,
  PICTURE_HEIGHT,
);

export const BACKGROUND = fillPath(
  PICTURE_PATH,
  createRadialGradient(
    PICTURE_CENTER,
    270,
    PAPER.light,
    PAPER.base,
    PAPER.shade,
  ),
);

const FRAME_PATH = `M14 0H${PICTURE_WIDTH - 14}q14 0 14 14V${PICTURE_HEIGHT - 14}q0 14 -14 14H14q-14 0 -14 -14V14Q0 0 14 0Z`;

export const DEFAULT_SEVERITY = 0.5;

export type LabelEdge = 'top' | 'bottom';

export interface Label {
  text: string;
  /** The point that the leader line ends on. */
  anchor: Vector;
  /** The margin that holds the text. */
  edge: LabelEdge;
}

export interface Picture {
  shapes: Shapes;
  labels: readonly Label[];
}

export interface TopicView {
  name: string;
  /** `severity` runs from 0 to 1, and only a view with `hasSeverity` reads it. */
  draw: (severity: number) => Picture;
  hasSeverity?: boolean;
}

export interface TopicContent {
  caption: string;
  views: readonly TopicView[];
  /** The view on the gallery card. */
  thumbnailViewIndex: number;
}

/** Puts a picture on the shared background, cropped to a rounded frame. */
export function framePicture({ shapes }: Picture): Shapes {
  return clipShapes(FRAME_PATH, BACKGROUND, shapes);
}

export function createTopLabel(text: string, anchor: Vector): Label {
  return { text, anchor, edge: 'top' };
}

export function createBottomLabel(text: string, anchor: Vector): Label {
  return { text, anchor, edge: 'bottom' };
}

/** Maps shapes and label anchors from a base drawing's coordinates to the picture's. */
export function composePicture(
  transform: Transform,
  shapes: Shapes,
  labels: readonly Label[],
): Picture {
  return {
    shapes: transformShapes(transform, shapes),
    labels: labels.map(label => ({
      ...label,
      anchor: transformPoint(transform, label.anchor),
    })),
  };
}
