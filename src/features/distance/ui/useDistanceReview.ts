import { useState } from 'react';

import type { PendingResult } from '../../../components/calculator/PendingResultCard';
import type { Capture } from '../../../components/camera/CaptureScreen';
import {
  ADULT_CORNEAL_DIAMETER_MM,
  INTERPUPILLARY_DISTANCE_RULE,
} from '../../../core/cameraDistance';
import { CAMERA_DISTANCE_VALIDITY_MS } from '../../../core/distance';
import type { NumberRule } from '../../../core/numberInput';
import type { Segment } from '../../../core/photoGeometry';
import {
  EMPTY_REFERENCE_ENTRY,
  formatReferenceLength,
  parseReferenceEntry,
  type ReferenceEntry,
} from '../../../core/referenceLength';
import { useDistanceUnit } from '../../../hooks/usePreference';
import { useHasExpired } from '../../../hooks/useTestDistance';
import {
  estimateDistance,
  findSegmentProblem,
  getLengthErrorMm,
  IRIS_WIDTH_RULE,
  type DistanceReference,
} from '../core/distanceEstimate';
import {
  summarizeEstimate,
  type DistanceMeasurement,
} from '../core/distanceResult';
import { PROBLEM_MESSAGES } from './problemMessages';
import { usePatientFace, type PatientFace } from './usePatientFace';

const RULES: Record<DistanceReference, NumberRule> = {
  eyeSeparation: INTERPUPILLARY_DISTANCE_RULE,
  irisWidth: IRIS_WIDTH_RULE,
};

const INITIAL_ENTRIES: Record<DistanceReference, ReferenceEntry> = {
  eyeSeparation: EMPTY_REFERENCE_ENTRY,
  irisWidth: { text: `${ADULT_CORNEAL_DIAMETER_MM}`, isAverage: true },
};

interface DistanceReview extends Pick<PatientFace, 'face' | 'selectFace'> {
  reference: DistanceReference;
  setReference: (reference: DistanceReference) => void;
  rule: NumberRule;
  entry: ReferenceEntry;
  setEntry: (entry: ReferenceEntry) => void;
  segment: Segment | null;
  setIrisSegment: (segment: Segment) => void;
  /** Why this photo gives no distance, whatever length is entered. */
  problem: PendingResult | null;
  measurement: DistanceMeasurement | null;
}

/** The state belongs to one photo, so that no length is carried over to the next patient. */
export function useDistanceReview(
  { photo, faces, position, capturedAtMs }: Capture,
  focalLengthPx: number,
): DistanceReview {
  const unit = useDistanceUnit();
  const patient = usePatientFace(faces);
  const [reference, setReference] =
    useState<DistanceReference>('eyeSeparation');
  const [entries, setEntries] = useState(INITIAL_ENTRIES);
  const [irisSegment, setIrisSegment] = useState<Segment | null>(null);
  const hasExpired = useHasExpired(capturedAtMs + CAMERA_DISTANCE_VALIDITY_MS);

  const usesIris = reference === 'irisWidth';
  const rule = RULES[reference];
  const segment = usesIris ? irisSegment : patient.eyeSegment;
  const yawDeg = patient.face?.absoluteYawDeg ?? 0;
  const irisProblemName =
    irisSegment && findSegmentProblem('irisWidth', irisSegment, yawDeg);
  const segmentProblem = usesIris
    ? irisProblemName && PROBLEM_MESSAGES[irisProblemName]
    : patient.problem;
  const problem = hasExpired ? PROBLEM_MESSAGES.expired : segmentProblem;

  function createMeasurement(): DistanceMeasurement | null {
    const length = parseReferenceEntry(entries[reference], rule);
    if (problem || !segment || !length) {
      return null;
    }
    const { lengthMm, isAverage } = length;
    const estimate = estimateDistance(
      // An iris that looks at the camera is not foreshortened by a head turn.
      { photo, segment, lengthMm, yawDeg: usesIris ? 0 : yawDeg },
      getLengthErrorMm(reference, isAverage),
      focalLengthPx,
    );
    return {
      ...estimate,
      measuredAtMs: capturedAtMs,
      summary: summarizeEstimate(estimate, unit, isAverage && !usesIris),
      inputs: [
        { label: rule.label, value: formatReferenceLength(length) },
        { label: 'Camera', value: position === 'front' ? 'Front' : 'Back' },
      ],
    };
  }

  return {
    face: patient.face,
    selectFace: patient.selectFace,
    reference,
    setReference,
    rule,
    entry: entries[reference],
    setEntry: entry => setEntries({ ...entries, [reference]: entry }),
    segment,
    setIrisSegment,
    problem,
    measurement: createMeasurement(),
  };
}
