import { createRandom } from '../../../../core/random';
import { drawGlow } from '../drawing/effects';
import {
  getPoint,
  getPolarPoint,
  pickInRange,
  type Vector,
} from '../drawing/geometry';
import { CORNEA, LIGHT, WHITE, type ColorRamp } from '../drawing/palette';
import {
  formatBand,
  formatEllipse,
  formatPolygon,
  formatPolyline,
  mergePaths,
  repeatPath,
} from '../drawing/paths';
import {
  createLinearGradient,
  fillPath,
  outlinePath,
  strokeDashedPath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';
import {
  calculateFocusX,
  EMMETROPIC_EYE,
  GLASSES_X,
  traceRay,
  type OpticalSystem,
} from '../optics';
import { RETINA_RADIUS } from './eyeSection';

/** A pupil of this radius passes the whole of a beam of the default height. */
export const BEAM_PUPIL_RADIUS = 31;

interface BeamOptions {
  retinaX?: number;
  /** The beam's half-width at the cornea. */
  height?: number;
  colors?: ColorRamp;
  fillOpacity?: number;
  /** Where the beam starts, for a near object. */
  startX?: number;
}

function drawRays(path: string, colors: ColorRamp): Shapes {
  return [
    strokePath(path, colors.deep, 2.6, 0.45),
    strokePath(path, colors.base, 1.6),
  ];
}

function drawFocus(center: Vector, colors: ColorRamp): Shapes {
  return [
    drawGlow(center, 13, colors.light, 0.95),
    outlinePath(formatEllipse(center, 3.4), WHITE, colors.deep, 1),
  ];
}

/** A focus behind the retina is virtual, so the rays to it are dashed. */
export function drawBeam(
  system: OpticalSystem,
  {
    retinaX = RETINA_RADIUS,
    height = 30,
    colors = LIGHT,
    fillOpacity = 0.42,
    startX,
  }: BeamOptions = {},
): Shapes {
  const focus: Vector = [calculateFocusX(system), 0];
  const rays = [-height, height].map(rayHeight => {
    const points = traceRay(system, rayHeight, retinaX);
    return startX === undefined
      ? points
      : [[startX, 0] as const, ...points.slice(1)];
  });
  const [upperRay = [], lowerRay = []] = rays;
  const virtualRays = mergePaths(rays, ray =>
    formatPolyline([getPoint(ray, ray.length), focus]),
  );
  return [
    fillPath(formatBand(upperRay, lowerRay), colors.light, fillOpacity),
    drawRays(mergePaths(rays, formatPolyline), colors),
    focus[0] > retinaX + 1 && strokeDashedPath(virtualRays, colors.deep, 1.2),
    drawFocus(focus, colors),
  ];
}

/** A beam that an opacity at `opacityX` scatters, so that only part of it reaches the focus. */
export function drawScatteredBeam(opacityX: number, height = 30): Shapes {
  const random = createRandom(6);
  const upperRay = traceRay(EMMETROPIC_EYE, -height, opacityX);
  const lowerRay = traceRay(EMMETROPIC_EYE, height, opacityX);
  const [, exitHeight] = getPoint(lowerRay, lowerRay.length);
  const scatteredRays = repeatPath(-1, 1, 9, ratio =>
    formatPolyline([
      [
        opacityX,
        exitHeight * pickInRange(random, -0.5, 0.5) + 0.5 * ratio * exitHeight,
      ],
      getPolarPoint(RETINA_RADIUS - 2, 50 * ratio + pickInRange(random, -5, 5)),
    ]),
  );
  return [
    fillPath(formatBand(upperRay, lowerRay), LIGHT.light, 0.2),
    drawRays(formatPolyline(upperRay) + formatPolyline(lowerRay), LIGHT),
    fillPath(
      formatPolygon([
        [opacityX, -exitHeight],
        ...[-50, -25, 0, 25, 50].map(angleDeg =>
          getPolarPoint(RETINA_RADIUS, angleDeg),
        ),
        [opacityX, exitHeight],
      ]),
      createLinearGradient(
        [opacityX, 0],
        [RETINA_RADIUS, 0],
        [0, LIGHT.light, 0.5],
        [1, LIGHT.light, 0.05],
      ),
    ),
    strokePath(scatteredRays, LIGHT.base, 1.1, 0.85),
  ];
}

/** Concave for a negative `power` and convex for a positive one. */
export function drawSpectacleLens(power: number): Shapes {
  return (
    power !== 0 &&
    transformShapes(
      { offset: [GLASSES_X, 0] },
      outlinePath(
        power < 0
          ? 'M-11 -68H11Q-5 0 11 68H-11Q5 0 -11 -68Z'
          : 'M-1.5 -68H1.5Q21 0 1.5 68H-1.5Q-21 0 -1.5 -68Z',
        createLinearGradient(
          [-12, -20],
          [14, -14],
          CORNEA.shade,
          CORNEA.light,
          CORNEA.base,
          CORNEA.shade,
        ),
        CORNEA.deep,
        1,
      ),
    )
  );
}
