import { useState, type ReactElement } from 'react';

import { PendingResultCard } from '../../../components/calculator/PendingResultCard';
import type { Capture } from '../../../components/camera/CaptureScreen';
import { ReferenceField } from '../../../components/camera/ReferenceField';
import { Banner } from '../../../components/ui/Banner';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { NumberField } from '../../../components/ui/NumberField';
import { INTERPUPILLARY_DISTANCE_RULE } from '../../../core/cameraDistance';
import {
  EMPTY_REFERENCE_ENTRY,
  parseReferenceEntry,
} from '../../../core/referenceLength';
import {
  CALIBRATION_RANGE,
  calibrateFocalLengthRatio,
} from '../core/distanceEstimate';
import { FacePicker } from './FacePicker';
import { ReviewLayout } from './ReviewLayout';
import { useDistanceEntry } from './useDistanceEntry';
import { usePatientFace } from './usePatientFace';

interface FocalCalibrationScreenProps {
  capture: Capture;
  onSave: (focalLengthRatio: number) => void;
  onRetake: () => void;
}

/** Offers no adult average: its error would stay in every later measurement. */
export function FocalCalibrationScreen({
  capture,
  onSave,
  onRetake,
}: FocalCalibrationScreenProps): ReactElement {
  const { face, selectFace, eyeSegment, problem } = usePatientFace(
    capture.faces,
  );
  const [entry, setEntry] = useState(EMPTY_REFERENCE_ENTRY);
  const separation = parseReferenceEntry(entry, INTERPUPILLARY_DISTANCE_RULE);
  const { distanceMm, fieldProps } = useDistanceEntry(
    'Measured distance',
    CALIBRATION_RANGE,
  );
  const imagedLength = face &&
    eyeSegment &&
    separation && {
      photo: capture.photo,
      segment: eyeSegment,
      lengthMm: separation.lengthMm,
      yawDeg: face.absoluteYawDeg,
    };
  const isComplete = imagedLength && distanceMm !== null && !problem;
  const ratio = isComplete
    ? calibrateFocalLengthRatio(imagedLength, distanceMm)
    : null;

  return (
    <ReviewLayout
      title="Calibrate the camera"
      footer={
        <ButtonRow
          secondary={{ label: 'Retake', onPress: onRetake }}
          primary={{
            label: 'Save calibration',
            isDisabled: ratio === null,
            onPress: () => ratio !== null && onSave(ratio),
          }}
        />
      }
    >
      <Banner
        kind="info"
        title={`One-time step for the ${capture.position} camera`}
        message="It does not report its focal length. Photograph anyone at a distance measured with a tape, from the camera to the eyes. Retake if this photo was not at that distance."
      />
      <FacePicker
        capture={capture}
        selectedFace={face}
        onSelect={selectFace}
        segment={eyeSegment}
      />
      {problem ? (
        <PendingResultCard {...problem} />
      ) : (
        <>
          <NumberField {...fieldProps} />
          <ReferenceField
            rule={INTERPUPILLARY_DISTANCE_RULE}
            entry={entry}
            onChange={setEntry}
          />
        </>
      )}
      {isComplete && ratio === null && (
        <Banner
          kind="error"
          title="These values do not fit the photo"
          message="Check the distance and the interpupillary distance."
        />
      )}
    </ReviewLayout>
  );
}
