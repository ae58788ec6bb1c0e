import { drawGlow } from '../drawing/effects';
import {
  getPolarPoint,
  interpolate,
  ORIGIN,
  parseSpline,
  sampleSpline,
  type Vector,
} from '../drawing/geometry';
import {
  BLOOD,
  BONE,
  CHOROID,
  FUNDUS,
  MUCOSA,
  NERVE,
  RETINA,
  SCLERA,
} from '../drawing/palette';
import {
  formatEllipse,
  formatPolygon,
  formatPolyline,
  mergePaths,
  repeatPath,
} from '../drawing/paths';
import {
  createLinearGradient,
  createRadialGradient,
  fillPath,
  outlinePath,
  strokeDashedPath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';
import { drawFundusField } from './fundus';
import { formatVessels, growVessels, type Vessel } from './vessels';

const DISC_RADIUS = 88;

/** Vessels run along the cup's nasal wall and bend where they cross its edge. */
function createDiscVessels(
  cupRatio: number,
  courses: readonly (readonly [number, number])[],
  seed: number,
): Vessel[] {
  const cupRadius = cupRatio * DISC_RADIUS;
  const trunks = courses.map(([exitDeg, width]) => {
    const edgeDeg = exitDeg * interpolate(0.85, 0.6, cupRatio);
    const knots: Vector[] = [
      [10 + 0.5 * cupRadius, 0],
      getPolarPoint(cupRadius + 6, edgeDeg),
      getPolarPoint(
        interpolate(cupRadius, 120, 0.5),
        interpolate(edgeDeg, exitDeg, 0.8),
      ),
      getPolarPoint(122, exitDeg),
      getPolarPoint(160, exitDeg * 1.1),
    ];
    return {
      points: sampleSpline(knots, 5),
      startWidth: width,
      endWidth: 0.75 * width,
    };
  });
  return growVessels(trunks, {
    seed,
    branchLength: 80,
    canGrowAt: point => Math.hypot(...point) > cupRadius + 8,
  });
}

/** A right optic disc at high magnification. `cupRatio` is the vertical cup-to-disc ratio. */
export function drawDiscFace(cupRatio: number): Shapes {
  const cupRadius = cupRatio * DISC_RADIUS;
  const veins = createDiscVessels(
    cupRatio,
    [
      [-112, 9],
      [114, 9],
      [-42, 5.5],
      [46, 5.5],
    ],
    2,
  );
  const arteries = createDiscVessels(
    cupRatio,
    [
      [-92, 6.5],
      [94, 6.5],
      [-60, 4.5],
      [22, 4],
    ],
    5,
  );
  return drawFundusField(
    drawGlow(ORIGIN, 124, FUNDUS.shade, 0.5, { coreRatio: 0.6 }),
    outlinePath(
      formatEllipse(ORIGIN, 0.93 * DISC_RADIUS, DISC_RADIUS),
      createRadialGradient(
        ORIGIN,
        DISC_RADIUS,
        RETINA.light,
        [0.6, RETINA.base],
        [0.92, FUNDUS.light],
        RETINA.base,
      ),
      RETINA.light,
      2.4,
    ),
    outlinePath(
      formatEllipse([-3, 0], 0.9 * cupRadius, cupRadius),
      createRadialGradient(
        [2, 6],
        1.15 * cupRadius,
        [0.3, SCLERA.light],
        [0.75, NERVE.light],
        [1, NERVE.shade],
      ),
      NERVE.shade,
      1,
    ),
    fillPath(
      repeatPath(1, 26, 26, index =>
        formatEllipse(
          getPolarPoint(
            0.11 * cupRadius * Math.sqrt(index),
            137.5 * index,
            [-6, 0],
          ),
          0.03 * cupRadius,
        ),
      ),
      BONE.deep,
      0.45 * cupRatio,
    ),
    fillPath(formatVessels(veins), BLOOD.shade),
    fillPath(formatVessels(arteries), BLOOD.base),
    fillPath(
      formatVessels([...veins.slice(0, 4), ...arteries.slice(0, 4)], 0.2),
      MUCOSA.light,
      0.4,
    ),
  );
}

/** The nerve head in section, with the inside of the eye on top. The origin is on the retina's surface. */
export function drawDiscSection(isCupped: boolean): Shapes {
  const healthySurface = '-90,-10 -60,-12 -34,-14 -17,-8 -8,6 0,10';
  const surface = parseSpline(
    isCupped
      ? '-90,-3 -60,-3 -41,-2 -34,10 -30,40 -16,51 0,54'
      : healthySurface,
  );
  const formatFiber = (ratio: number): string =>
    isCupped
      ? `M-90 ${3 * ratio}H-48Q${-37 - 3 * ratio} 2 ${-36 - 3 * ratio} 24C-38 56 ${-8 - 24 * ratio} 56 ${-8 - 26 * ratio} 130`
      : `M-90 ${-8 + 12 * ratio}C${-6 - 30 * ratio} ${-18 + 22 * ratio} ${-4 - 30 * ratio} ${-10 + 10 * ratio} ${-4 - 32 * ratio} 130`;
  const half = [
    outlinePath(
      'M-90 34H-38V130H-56C-56 84 -58 72 -90 70Z',
      createLinearGradient([0, 34], [0, 110], SCLERA.light, SCLERA.shade),
      SCLERA.deep,
    ),
    fillPath('M-90 20H-38V34H-90Z', CHOROID.base),
    fillPath('M-90 2H-38V20H-90Z', RETINA.base),
    fillPath(
      formatPolygon([
        ...surface,
        [0.4, isCupped ? 54 : 10],
        [0.4, 130],
        [-42, 130],
        [-40, 40],
        [-43, 14],
        [-52, 6],
        [-90, 6],
      ]),
      createLinearGradient(
        [-60, 0],
        [0, 0],
        NERVE.base,
        NERVE.shade,
        NERVE.base,
        NERVE.light,
      ),
    ),
    strokePath(
      repeatPath(0, 1, isCupped ? 3 : 8, formatFiber),
      NERVE.deep,
      0.7,
      0.7,
    ),
    strokePath(formatPolyline(surface), NERVE.deep, 1.2),
    isCupped &&
      strokeDashedPath(
        mergePaths([parseSpline(healthySurface).slice(6)], formatPolyline),
        SCLERA.deep,
        1,
      ),
  ];
  return [
    fillPath(
      'M-90 -100H90V60H-90Z',
      createLinearGradient([0, -90], [0, 40], SCLERA.light, RETINA.light),
    ),
    half,
    transformShapes({ scale: [-1, 1] }, half),
  ];
}
