import { calculateLength } from '../../../core/photoGeometry';
import { getSegment, type MarkedPoints } from '../../../core/pointMarking';
import { requireDefined } from '../../../core/requireDefined';
import type { Eye } from '../../../types/records';
import { getFaceAxes, locateFromReflex } from './faceAxes';
import {
  getLandmark,
  getStepId,
  listTestedEyes,
  type Landmark,
  type LidSetup,
} from './lidSteps';

/** A missing value was not measured. */
export interface EyeMeasures {
  /** Negative when the lid covers the reflex. */
  mrd1Mm?: number;
  mrd2Mm?: number;
  fissureWidthMm?: number;
  upperScleralShowMm?: number;
  lowerScleralShowMm?: number;
  cornealDiameterMm?: number;
}

export type LidMeasures = Partial<Record<Eye, EyeMeasures>>;

function measureSpanPx(
  points: MarkedPoints,
  eye: Eye,
  start: Landmark,
  end: Landmark,
): number | undefined {
  const segment = getSegment(
    points,
    getStepId(eye, start),
    getStepId(eye, end),
  );
  return segment ? calculateLength(...segment) : undefined;
}

export function measureCornealWidthPx(
  points: MarkedPoints,
  eye: Eye,
): number | undefined {
  return measureSpanPx(points, eye, 'nasalLimbus', 'temporalLimbus');
}

/**
 * The diameter that set the scale would only echo what was entered. An assumed
 * diameter says no more about the fellow cornea than about its own.
 */
function canMeasureCornea(
  { scaleSource, reference }: LidSetup,
  eye: Eye,
): boolean {
  return (
    scaleSource === 'distance' || (scaleSource !== eye && !reference.isAverage)
  );
}

/**
 * With the distance estimate, the scale is distance ÷ focal length. The focal length
 * cancels, which leaves the interpupillary distance over the separation of the reflexes.
 */
export function calculateMmPerPx(
  { scaleSource, reference }: LidSetup,
  points: MarkedPoints,
): number {
  const lengthPx =
    scaleSource === 'distance'
      ? getFaceAxes(points).separationPx
      : measureCornealWidthPx(points, scaleSource);
  return (
    reference.lengthMm /
    requireDefined(lengthPx, `width of the ${scaleSource} cornea`)
  );
}

function measureEye(
  setup: LidSetup,
  points: MarkedPoints,
  eye: Eye,
): EyeMeasures {
  const mmPerPx = calculateMmPerPx(setup, points);
  const axes = getFaceAxes(points);
  const measureHeightMm = (landmark: Landmark): number | undefined => {
    const point = getLandmark(points, eye, landmark);
    return point
      ? mmPerPx * locateFromReflex(axes, eye, point).upPx
      : undefined;
  };
  const measureSpanMm = (start: Landmark, end: Landmark) => {
    const spanPx = measureSpanPx(points, eye, start, end);
    return spanPx === undefined ? undefined : mmPerPx * spanPx;
  };
  const upperLidMm = requireDefined(measureHeightMm('upperLid'), 'upperLid');
  const lowerLidMm = requireDefined(measureHeightMm('lowerLid'), 'lowerLid');
  return {
    mrd1Mm: upperLidMm,
    mrd2Mm: -lowerLidMm,
    fissureWidthMm: measureSpanMm('innerCanthus', 'outerCanthus'),
    // A limbus that is not marked is under the lid.
    upperScleralShowMm:
      upperLidMm - (measureHeightMm('upperLimbus') ?? upperLidMm),
    lowerScleralShowMm:
      (measureHeightMm('lowerLimbus') ?? lowerLidMm) - lowerLidMm,
    cornealDiameterMm: canMeasureCornea(setup, eye)
      ? measureSpanMm('nasalLimbus', 'temporalLimbus')
      : undefined,
  };
}

/** Every step of `setup` must be marked or skipped in `points`. */
export function measureLids(
  setup: LidSetup,
  points: MarkedPoints,
): LidMeasures {
  return Object.fromEntries(
    listTestedEyes(setup.testedEye).map(eye => [
      eye,
      measureEye(setup, points, eye),
    ]),
  );
}
