import { calculateSum, clamp } from '../../../core/math';
import type { Vector } from './drawing/geometry';
import {
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  type Label,
  type LabelEdge,
} from './picture';

export const LABEL_FONT_SIZE = 15;
export const LABEL_LINE_HEIGHT = 16;
/** The height of the margins above and below the picture, which hold two lines of text. */
export const LABEL_MARGIN = 40;

const SIDE_PADDING = 8;
const LABEL_GAP = 12;
const PICTURE_GAP = 5;

export interface LabelBox {
  label: Label;
  lines: readonly string[];
  x: number;
  y: number;
  width: number;
  height: number;
  leaderStart: Vector;
}

/** Upper bounds on the advance widths of DM Sans SemiBold, in em. */
const ADVANCE_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ijlI ,.’]/, 0.28],
  [/[frt()]/, 0.42],
  [/[mMW]/, 0.96],
  [/[wOGQCDHNU]/, 0.8],
  [/[sz]/, 0.53],
];
const DEFAULT_ADVANCE_WIDTH = 0.63;

function measureWidth(lines: readonly string[]): number {
  const getAdvanceWidth = (character: string): number =>
    ADVANCE_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
    DEFAULT_ADVANCE_WIDTH;
  return (
    LABEL_FONT_SIZE *
    Math.max(...lines.map(line => calculateSum([...line].map(getAdvanceWidth))))
  );
}

/** Breaks `text` at the space that gives the narrowest two lines. */
function wrapText(text: string): string[] {
  const words = text.split(' ');
  return words
    .slice(1)
    .map((_, index) => [
      words.slice(0, index + 1).join(' '),
      words.slice(index + 1).join(' '),
    ])
    .reduce(
      (best, lines) =>
        measureWidth(lines) < measureWidth(best) ? lines : best,
      [text],
    );
}

function layOutRow(labels: readonly Label[], edge: LabelEdge): LabelBox[] {
  const rowLabels = labels
    .filter(label => label.edge === edge)
    .sort((first, second) => first.anchor[0] - second.anchor[0]);
  const unwrappedWidth = calculateSum(
    rowLabels.map(({ text }) => measureWidth([text]) + LABEL_GAP),
  );
  // A crowded row wraps, which keeps each label near its anchor and its leader line steep.
  const isCrowded =
    unwrappedWidth > (rowLabels.length > 1 ? 0.7 : 0.9) * PICTURE_WIDTH;
  const boxes = rowLabels.map(label => {
    const lines = isCrowded ? wrapText(label.text) : [label.text];
    const width = measureWidth(lines);
    return { label, lines, width, x: label.anchor[0] - width / 2 };
  });

  // Overlapping neighbours move apart equally; the iteration converges for any row that fits.
  for (let iteration = 0; iteration < 60; iteration++) {
    boxes.forEach((box, index) => {
      box.x = clamp(
        box.x,
        SIDE_PADDING,
        PICTURE_WIDTH - SIDE_PADDING - box.width,
      );
      const nextBox = boxes[index + 1];
      if (nextBox) {
        const overlap = Math.max(0, box.x + box.width + LABEL_GAP - nextBox.x);
        box.x -= overlap / 2;
        nextBox.x += overlap / 2;
      }
    });
  }

  return boxes.map(box => {
    const height = box.lines.length * LABEL_LINE_HEIGHT;
    const isTop = edge === 'top';
    return {
      ...box,
      height,
      y: isTop ? -PICTURE_GAP - height : PICTURE_HEIGHT + PICTURE_GAP,
      leaderStart: [
        clamp(
          box.label.anchor[0],
          box.x + 0.3 * box.width,
          box.x + 0.7 * box.width,
        ),
        isTop ? -2 : PICTURE_HEIGHT + 2,
      ],
    };
  });
}

/** Positions labels in the margins, in picture coordinates, so that no text covers the drawing. */
export function layOutLabels(labels: readonly Label[]): LabelBox[] {
  return [...layOutRow(labels, 'top'), ...layOutRow(labels, 'bottom')];
}
