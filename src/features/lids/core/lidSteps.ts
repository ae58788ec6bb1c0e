import { EYE_LABELS, EYES } from '../../../core/eye';
import type { MarkedPoints, MarkingStep } from '../../../core/pointMarking';
import type { ReferenceLength } from '../../../core/referenceLength';
import type { PixelPoint } from '../../../types/photo';
import type { Eye, TestedEye } from '../../../types/records';

/** The eye whose corneal diameter is entered, or the distance estimate. */
export type ScaleSource = Eye | 'distance';

export const CORNEA_LABELS: Record<Eye, string> = {
  right: 'Right cornea',
  left: 'Left cornea',
};

export interface LidSetup {
  testedEye: TestedEye;
  scaleSource: ScaleSource;
  /** The corneal diameter, or the interpupillary distance behind the distance estimate. */
  reference: ReferenceLength;
}

export const LANDMARK_NAMES = {
  reflex: 'Light reflex',
  upperLid: 'Upper lid margin',
  lowerLid: 'Lower lid margin',
  nasalLimbus: 'Nasal limbus',
  temporalLimbus: 'Temporal limbus',
  innerCanthus: 'Inner canthus',
  outerCanthus: 'Outer canthus',
  upperLimbus: 'Upper limbus',
  lowerLimbus: 'Lower limbus',
} as const;

export type Landmark = keyof typeof LANDMARK_NAMES;

export interface LidStep extends MarkingStep {
  eye: Eye;
  landmark: Landmark;
}

export function getStepId(eye: Eye, landmark: Landmark): string {
  return `${eye}.${landmark}`;
}

export function getLandmark(
  points: MarkedPoints,
  eye: Eye,
  landmark: Landmark,
): PixelPoint | null | undefined {
  return points[getStepId(eye, landmark)];
}

export function listTestedEyes(testedEye: TestedEye): readonly Eye[] {
  return testedEye === 'both' ? EYES : [testedEye];
}

/** The side of the unmirrored photo that `eye` is on. */
export function getPhotoSide(eye: Eye): 'left' | 'right' {
  return eye === 'right' ? 'left' : 'right';
}

function getInstruction(eye: Eye, landmark: Landmark): string {
  return {
    reflex: `The eye on the ${getPhotoSide(eye)} of the photo. Tap the reflex, or where it lies behind the lid.`,
    upperLid: 'Tap the margin where it crosses the line. Drag to adjust.',
    lowerLid: 'Tap the margin where it crosses the line.',
    nasalLimbus: 'Tap the edge of the cornea nearest the nose, at its widest.',
    temporalLimbus:
      'Tap the edge of the cornea nearest the ear, at its widest.',
    innerCanthus: 'Tap where the lids meet beside the nose.',
    outerCanthus: 'Tap where the lids meet on the side of the ear.',
    upperLimbus: 'If sclera shows above the cornea, tap its top edge.',
    lowerLimbus: 'If sclera shows below the cornea, tap its bottom edge.',
  }[landmark];
}

function createStep(
  eye: Eye,
  landmark: Landmark,
  scaleSource: ScaleSource,
): LidStep {
  const limbusSkipLabel = scaleSource === eye ? undefined : 'Skip';
  const skipLabels: Partial<Record<Landmark, string>> = {
    nasalLimbus: limbusSkipLabel,
    temporalLimbus: limbusSkipLabel,
    innerCanthus: 'Skip',
    outerCanthus: 'Skip',
    upperLimbus: 'No sclera shows',
    lowerLimbus: 'No sclera shows',
  };
  return {
    id: getStepId(eye, landmark),
    eye,
    landmark,
    title: `${EYE_LABELS[eye]} · ${LANDMARK_NAMES[landmark]}`,
    instruction: getInstruction(eye, landmark),
    skipLabel: skipLabels[landmark],
  };
}

/** Both reflexes come first, even for one eye: they give the head's tilt and tell the eyes apart. */
export function listLidSteps({ testedEye, scaleSource }: LidSetup): LidStep[] {
  const listLandmarks = (eye: Eye): Landmark[] => {
    if (listTestedEyes(testedEye).includes(eye)) {
      return (Object.keys(LANDMARK_NAMES) as Landmark[]).filter(
        landmark => landmark !== 'reflex',
      );
    }
    return eye === scaleSource ? ['nasalLimbus', 'temporalLimbus'] : [];
  };
  return [
    ...EYES.map(eye => createStep(eye, 'reflex', scaleSource)),
    ...EYES.flatMap(eye =>
      listLandmarks(eye).map(landmark =>
        createStep(eye, landmark, scaleSource),
      ),
    ),
  ];
}
