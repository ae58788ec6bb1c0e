import { useState } from 'react';

import type { PendingResult } from '../../../components/calculator/PendingResultCard';
import type { Segment } from '../../../core/photoGeometry';
import type { DetectedFace } from '../../../types/photo';
import { findSegmentProblem } from '../core/distanceEstimate';
import { PROBLEM_MESSAGES } from './problemMessages';

export interface PatientFace {
  face: DetectedFace | undefined;
  selectFace: (face: DetectedFace) => void;
  eyeSegment: Segment | null;
  /** Why the eye separation cannot be used, or null. */
  problem: PendingResult | null;
}

/** The only face in the photo, or the one that the user has tapped. */
export function usePatientFace(faces: readonly DetectedFace[]): PatientFace {
  const [face, selectFace] = useState(
    faces.length === 1 ? faces[0] : undefined,
  );
  if (!face) {
    const problemName = faces.length === 0 ? 'noFace' : 'patientNotChosen';
    const problem = PROBLEM_MESSAGES[problemName];
    return { face, selectFace, eyeSegment: null, problem };
  }
  const eyeSegment = [face.rightEye, face.leftEye] as const;
  const problemName = findSegmentProblem(
    'eyeSeparation',
    eyeSegment,
    face.absoluteYawDeg,
  );
  const problem = problemName && PROBLEM_MESSAGES[problemName];
  return { face, selectFace, eyeSegment, problem };
}
