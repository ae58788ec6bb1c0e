import { calculateCameraDistanceMm } from '../../../core/cameraDistance';
import { formatDistance } from '../../../core/distance';
import { EYE_LABELS, EYES } from '../../../core/eye';
import { formatDecimal } from '../../../core/formatNumber';
import { roundToStep } from '../../../core/math';
import {
  calculateMidpoint,
  findNearestFace,
} from '../../../core/photoGeometry';
import type { MarkedPoints } from '../../../core/pointMarking';
import { formatReferenceLength } from '../../../core/referenceLength';
import type { DistanceUnit } from '../../../types/distance';
import type { CameraPhoto, DetectedFace } from '../../../types/photo';
import type { ResultContent } from '../../../types/records';
import type { DataTable } from '../../../types/result';
import type { CaliperReading } from './caliper';
import { getFaceAxes } from './faceAxes';
import {
  calculateMmPerPx,
  measureCornealWidthPx,
  measureLids,
} from './lidMeasures';
import { CORNEA_LABELS, type LidSetup } from './lidSteps';
import { summarizeLids } from './lidSummary';
import {
  LID_PHOTO_METHOD,
  MAX_CORNEAL_MISMATCH,
  MAX_UNREMARKED_YAW_DEG,
} from './methods';

export interface MarkedPhoto {
  setup: LidSetup;
  photo: CameraPhoto;
  faces: readonly DetectedFace[];
  points: MarkedPoints;
  calipers: readonly CaliperReading[];
}

function listWarnings({ setup, faces, points }: MarkedPhoto): string[] {
  const { reflexes, separationPx } = getFaceAxes(points);
  const midpoint = calculateMidpoint(reflexes.right, reflexes.left);
  const yawDeg =
    findNearestFace(faces, midpoint, separationPx)?.absoluteYawDeg ?? 0;
  const widthsPx = EYES.flatMap(
    eye => measureCornealWidthPx(points, eye) ?? [],
  );
  const mismatch =
    widthsPx.length === EYES.length
      ? Math.max(...widthsPx) / Math.min(...widthsPx) - 1
      : 0;
  return [
    yawDeg >= MAX_UNREMARKED_YAW_DEG &&
      `The head is turned about ${Math.round(yawDeg)}°, which distorts every value. Retake it face on.`,
    mismatch > MAX_CORNEAL_MISMATCH &&
      `The corneas differ by ${Math.round(100 * mismatch)}% in the photo. If you did not expect that, check the limbus points.`,
    setup.reference.isAverage &&
      'The scale is an adult average. Every value is off by as much as this patient differs from it.',
  ].filter(warning => warning !== false);
}

function describeScale(
  { setup, photo, points }: MarkedPhoto,
  unit: DistanceUnit,
): string {
  const { lengthMm } = setup.reference;
  if (setup.scaleSource !== 'distance') {
    return `${CORNEA_LABELS[setup.scaleSource]}, ${formatDecimal(lengthMm, 1)} mm`;
  }
  if (photo.focalLengthPx === null) {
    return 'Distance estimate';
  }
  const { right, left } = getFaceAxes(points).reflexes;
  const distanceMm = calculateCameraDistanceMm(
    { photo, segment: [right, left], lengthMm, yawDeg: 0 },
    photo.focalLengthPx,
  );
  return `Distance estimate, ${formatDistance(roundToStep(distanceMm, 10), unit)}`;
}

function createCaliperTable(
  calipers: readonly CaliperReading[],
  mmPerPx: number,
): DataTable {
  return {
    columns: ['Caliper', 'Site', 'Millimetres'],
    rows: calipers.map(({ lengthPx, eye, isOnSecondPhoto }, index) => [
      `${index + 1}${isOnSecondPhoto ? ', new photo' : ''}`,
      EYE_LABELS[eye ?? 'both'],
      formatDecimal(lengthPx * mmPerPx, 1),
    ]),
  };
}

export function createPhotoResult(
  markedPhoto: MarkedPhoto,
  unit: DistanceUnit,
): ResultContent {
  const { setup, points, calipers } = markedPhoto;
  const mmPerPx = calculateMmPerPx(setup, points);
  const summary = summarizeLids(measureLids(setup, points));
  const usesCornea = setup.scaleSource !== 'distance';
  return {
    method: LID_PHOTO_METHOD,
    inputs: [
      {
        label: usesCornea ? 'Corneal diameter' : 'Interpupillary distance',
        value: formatReferenceLength(setup.reference),
      },
      {
        label: 'Resolution',
        value: `${formatDecimal(mmPerPx, 2)} mm per pixel`,
      },
    ],
    outputs: {
      ...summary,
      readings: [{ label: 'Scale', value: describeScale(markedPhoto, unit) }],
      warnings: listWarnings(markedPhoto),
      tables: [
        ...(summary.tables ?? []),
        ...(calipers.length > 0 ? [createCaliperTable(calipers, mmPerPx)] : []),
      ],
      notes: usesCornea
        ? [
            setup.reference.isAverage
              ? 'An assumed corneal diameter set the scale, so neither cornea is measured.'
              : `The ${setup.scaleSource} cornea set the scale, so its diameter is not measured.`,
          ]
        : undefined,
    },
  };
}
