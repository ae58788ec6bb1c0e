import { drawGlow } from '../drawing/effects';
import { ORIGIN, type Vector } from '../drawing/geometry';
import { INK, PAPER, WHITE } from '../drawing/palette';
import { formatEllipse } from '../drawing/paths';
import {
  clipShapes,
  fillPath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';

/** A round detail view. `contents` are centred on the origin. */
export function drawInset(
  center: Vector,
  radius: number,
  ...contents: Shapes[]
): Shapes {
  const outline = formatEllipse(ORIGIN, radius);
  return transformShapes(
    { offset: center },
    drawGlow([0, 3], radius + 10, INK, 0.3, { coreRatio: 0.7 }),
    fillPath(outline, PAPER.light),
    clipShapes(outline, contents),
    strokePath(outline, WHITE, 3),
  );
}
