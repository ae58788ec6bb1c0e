import {
  getPoint,
  getPolarPoint,
  getTangentDeg,
  offsetPolyline,
  ORIGIN,
  parseSpline,
  sampleSpline,
  type Polyline,
} from '../drawing/geometry';
import { FAT, HAIR, MUCOSA, MUSCLE, SKIN } from '../drawing/palette';
import {
  formatPolygon,
  formatPolyline,
  formatRibbon,
  formatSpindle,
  formatTaper,
  repeatPath,
} from '../drawing/paths';
import { fillPath, strokePath, type Shapes } from '../drawing/shapes';

const LID_THICKNESS = 15;

/** The soft tissue between a lid and the socket, drawn under the globe. `attachedRatio` of the lid's length is joined to it. */
export function drawLidBase(knots: string, attachedRatio: number): Shapes {
  const axis = parseSpline(knots);
  const attached = axis.slice(0, Math.ceil(attachedRatio * axis.length));
  return fillPath(
    formatPolygon([...attached, ORIGIN, [20, getPoint(axis, 0)[1]]]),
    FAT.light,
  );
}

/**
 * An eyelid in vertical section, in the coordinates of the globe seen from the side.
 * `knots` run from the lid's base to its margin. The lashes leave the margin at `lashHeadingDeg`.
 */
export function drawLidSection(
  knots: string,
  lid: 'upper' | 'lower',
  lashHeadingDeg: number,
): Shapes {
  const axis = parseSpline(knots);
  const skinSide = lid === 'upper' ? 1 : -1;
  const sampleLayer = (distance: number): Polyline =>
    offsetPolyline(axis, () => skinSide * distance);
  const margin = getPoint(axis, axis.length);
  const lashRoot = getPolarPoint(
    6,
    getTangentDeg(axis, axis.length - 1) + 50 * skinSide,
    margin,
  );
  const lashes = repeatPath(-14, 14, 4, spreadDeg => {
    const middle = getPolarPoint(11, lashHeadingDeg + spreadDeg, lashRoot);
    return formatTaper(
      sampleSpline(
        [
          lashRoot,
          middle,
          getPolarPoint(11, lashHeadingDeg + spreadDeg + 28 * skinSide, middle),
        ],
        3,
      ),
      1.7,
    );
  });
  return [
    strokePath(formatPolyline(axis), SKIN.deep, LID_THICKNESS + 1.4),
    strokePath(formatPolyline(axis), SKIN.base, LID_THICKNESS),
    fillPath(
      formatRibbon(sampleLayer(-6), () => 3),
      MUCOSA.shade,
    ),
    fillPath(formatSpindle(sampleLayer(2), 4.5), MUSCLE.base),
    fillPath(
      formatSpindle(sampleLayer(-2.2).slice(Math.floor(axis.length / 2)), 4.5),
      FAT.light,
    ),
    fillPath(lashes, HAIR.deep),
  ];
}
