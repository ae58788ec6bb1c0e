import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StillCard } from '../../../components/camera/StillCard';
import { useTemporaryFiles } from '../../../components/camera/useTemporaryFiles';
import { TestResultScreen } from '../../../components/result/TestResultScreen';
import { Banner } from '../../../components/ui/Banner';
import type { ButtonProps } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { LoadingView } from '../../../components/ui/LoadingView';
import { Pill } from '../../../components/ui/Pill';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { Typography } from '../../../components/ui/Typography';
import { EYE_LABELS, EYES } from '../../../core/eye';
import { constrainRect, createEyesRect } from '../../../core/photoGeometry';
import {
  listPlacedPoints,
  type MarkedPoints,
} from '../../../core/pointMarking';
import { useAsyncData } from '../../../hooks/useAsyncData';
import { useDistanceUnit } from '../../../hooks/usePreference';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import type { Photo, PixelRect } from '../../../types/photo';
import type { ToolDefinition } from '../../../types/tool';
import { getCanthalSegment } from '../core/caliper';
import { getFaceAxes } from '../core/faceAxes';
import { LANDMARK_NAMES, listLidSteps, type LidStep } from '../core/lidSteps';
import { createPhotoResult, type MarkedPhoto } from '../core/photoResult';
import { EYES_ASPECT_RATIO } from './LidCaptureScreen';

const SAVED_PHOTO_WIDTH_PX = 1600;

function chooseEyesRect(photo: Photo, points: MarkedPoints): PixelRect {
  const { right, left } = getFaceAxes(points).reflexes;
  return constrainRect(createEyesRect(right, left, EYES_ASPECT_RATIO), photo);
}

function AdjustmentPills({
  steps,
  onAdjust,
}: {
  steps: readonly LidStep[];
  onAdjust: (step: LidStep) => void;
}): ReactElement[] {
  return EYES.map(eye => (
    <View key={eye} testID={`points-${eye}`} style={styles.eyeGroup}>
      <Typography variant="label" color="secondary">
        {EYE_LABELS[eye]}
      </Typography>
      <View style={styles.pills}>
        {steps
          .filter(step => step.eye === eye)
          .map(step => (
            <Pill
              key={step.id}
              label={LANDMARK_NAMES[step.landmark]}
              onPress={() => onAdjust(step)}
            />
          ))}
      </View>
    </View>
  ));
}

interface LidResultScreenProps {
  tool: ToolDefinition;
  markedPhoto: MarkedPhoto;
  secondaryAction?: ButtonProps;
  onAdjust: (step: LidStep) => void;
  onAddCaliper: (isOnSecondPhoto: boolean) => void;
  onRemoveCaliper: () => void;
  onEditSetup: () => void;
  onRetake: () => void;
  onSaved: () => void;
}

export function LidResultScreen({
  markedPhoto,
  onAdjust,
  onAddCaliper,
  onRemoveCaliper,
  onEditSetup,
  onRetake,
  ...screenProps
}: LidResultScreenProps): ReactElement {
  const { setup, photo, points, calipers } = markedPhoto;
  const { imageProcessor } = useServices();
  const temporaryFiles = useTemporaryFiles();
  const unit = useDistanceUnit();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const steps = listLidSteps(setup);
  const canCarryScale = getCanthalSegment(points) !== null;

  // Only the eyes are saved, not the face.
  const cropEyes = useCallback(async () => {
    const rect = chooseEyesRect(photo, points);
    const crop = await imageProcessor.crop(photo, rect, SAVED_PHOTO_WIDTH_PX);
    temporaryFiles.track(crop.uri);
    return crop.uri;
  }, [imageProcessor, photo, points, temporaryFiles]);
  const [crop] = useAsyncData(cropEyes);

  // A result saved before the crop exists would have no photo.
  if (crop.status === 'loading') {
    return (
      <Screen>
        <LoadingView />
      </Screen>
    );
  }
  return (
    <TestResultScreen
      {...screenProps}
      result={{
        ...createPhotoResult(markedPhoto, unit),
        temporaryImageUris: crop.status === 'loaded' ? [crop.data] : [],
      }}
      diagram={
        <StillCard
          label="The eyes, with the marked points"
          photo={photo}
          rect={chooseEyesRect(photo, points)}
          points={listPlacedPoints(points)}
        />
      }
    >
      {crop.status === 'failed' && (
        <Banner
          kind="warning"
          title="Could not prepare the photo"
          message="The measurements will be saved without it."
        />
      )}
      <Section title="Caliper">
        <RowGroup>
          <ListRow
            icon="resize-outline"
            title="Measure on this photo"
            subtitle="Between any two points"
            onPress={() => onAddCaliper(false)}
          />
          <ListRow
            icon="eye-off-outline"
            title="Measure on a new photo"
            subtitle={
              canCarryScale
                ? 'With the eyes closed, for lagophthalmos'
                : 'Needs both inner canthi marked on this photo'
            }
            onPress={canCarryScale ? () => onAddCaliper(true) : undefined}
          />
          {calipers.length > 0 && (
            <ListRow
              icon="trash-outline"
              title={`Remove caliper ${calipers.length}`}
              onPress={onRemoveCaliper}
              isDestructive
            />
          )}
        </RowGroup>
      </Section>
      <Section title="Corrections">
        <RowGroup>
          <View>
            <ListRow
              icon="locate-outline"
              title="Adjust a point"
              onPress={() => setIsAdjusting(!isAdjusting)}
            />
            {isAdjusting && (
              <AdjustmentPills steps={steps} onAdjust={onAdjust} />
            )}
          </View>
          <ListRow
            icon="options-outline"
            title="Change the eyes or scale"
            onPress={onEditSetup}
          />
          <ListRow
            icon="camera-outline"
            title="Retake the photo"
            subtitle="A new photo clears the points"
            onPress={onRetake}
          />
        </RowGroup>
      </Section>
    </TestResultScreen>
  );
}

const styles = StyleSheet.create({
  eyeGroup: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
