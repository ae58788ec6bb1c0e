import { useState, type ReactElement, type ReactNode } from 'react';

import { PendingResultCard } from '../../../components/calculator/PendingResultCard';
import type { Capture } from '../../../components/camera/CaptureScreen';
import { ReferenceField } from '../../../components/camera/ReferenceField';
import { ResultView } from '../../../components/result/ResultView';
import { Banner } from '../../../components/ui/Banner';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { listOptions } from '../../../components/ui/option';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { ADULT_INTERPUPILLARY_DISTANCE_MM } from '../../../core/cameraDistance';
import { useDistanceUnit } from '../../../hooks/usePreference';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import type { DistanceRange } from '../../../types/distance';
import type { DistanceReference } from '../core/distanceEstimate';
import {
  findRangeProblem,
  type DistanceMeasurement,
} from '../core/distanceResult';
import { CAMERA_DISTANCE_METHOD } from '../core/methods';
import { FacePicker } from './FacePicker';
import { IrisMarkingScreen } from './IrisMarkingScreen';
import { ReviewLayout } from './ReviewLayout';
import { useDistanceReview } from './useDistanceReview';

const REFERENCE_OPTIONS = listOptions<DistanceReference>({
  eyeSeparation: 'Eye separation',
  irisWidth: 'Iris width',
});

const MIN_PHOTO_FIRST_HEIGHT = 700;

export interface DistanceOutputProps {
  title: string;
  /** A distance outside it is shown, and not offered to `renderActions`. */
  range?: DistanceRange;
  renderActions: (
    measurement: DistanceMeasurement | null,
    retake: ButtonProps,
  ) => ReactNode;
}

interface DistanceReviewScreenProps extends DistanceOutputProps {
  capture: Capture;
  focalLengthPx: number;
  onRetake: () => void;
  /** Given when the focal length came from a calibration. */
  onRecalibrate?: () => void;
}

export function DistanceReviewScreen({
  title,
  range,
  renderActions,
  capture,
  focalLengthPx,
  onRetake,
  onRecalibrate,
}: DistanceReviewScreenProps): ReactElement {
  const unit = useDistanceUnit();
  const { height } = useWindowLayout();
  const review = useDistanceReview(capture, focalLengthPx);
  const { face, segment, problem, measurement } = review;
  const [isMarking, setIsMarking] = useState(false);
  const usesIris = review.reference === 'irisWidth';
  const rangeProblem =
    measurement && range
      ? findRangeProblem(measurement.distanceMm, range, unit)
      : null;

  if (isMarking) {
    return (
      <IrisMarkingScreen
        capture={capture}
        face={face}
        initialSegment={segment}
        onDone={irisSegment => {
          review.setIrisSegment(irisSegment);
          setIsMarking(false);
        }}
        onCancel={() => setIsMarking(false)}
      />
    );
  }
  const picker = (
    <FacePicker
      capture={capture}
      selectedFace={face}
      onSelect={review.selectFace}
      segment={segment}
    />
  );
  // On a short screen the result takes priority, unless a face has to be tapped.
  const isPhotoFirst =
    height >= MIN_PHOTO_FIRST_HEIGHT || capture.faces.length > 1;
  return (
    <ReviewLayout
      title={title}
      footer={
        <>
          {rangeProblem && <Banner kind="error" message={rangeProblem} />}
          {renderActions(rangeProblem ? null : measurement, {
            label: 'Retake',
            onPress: onRetake,
          })}
        </>
      }
    >
      {isPhotoFirst && picker}
      <SegmentedControl
        label="Measure from"
        options={REFERENCE_OPTIONS}
        value={review.reference}
        onChange={review.setReference}
      />
      {usesIris && (
        <Button
          variant={segment ? 'secondary' : 'primary'}
          icon="locate-outline"
          label={segment ? 'Adjust the marks' : 'Mark the iris'}
          onPress={() => setIsMarking(true)}
        />
      )}
      {problem ? (
        <PendingResultCard {...problem} />
      ) : (
        <ReferenceField
          key={review.reference}
          rule={review.rule}
          averageMm={usesIris ? undefined : ADULT_INTERPUPILLARY_DISTANCE_MM}
          entry={review.entry}
          onChange={review.setEntry}
        />
      )}
      {!problem && !measurement && (
        <PendingResultCard
          title={
            segment
              ? `Enter the ${review.rule.label.toLowerCase()}`
              : 'Mark both edges of one iris'
          }
          message={
            usesIris
              ? 'The distance appears here.'
              : 'With a squint or an occluder, use the iris width.'
          }
          isError={false}
        />
      )}
      {measurement && (
        <ResultView
          summary={measurement.summary}
          method={CAMERA_DISTANCE_METHOD}
        />
      )}
      {!isPhotoFirst && picker}
      {onRecalibrate && (
        <Button
          variant="text"
          label="Calibrate this camera again"
          onPress={onRecalibrate}
        />
      )}
    </ReviewLayout>
  );
}
