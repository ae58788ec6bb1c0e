import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ButtonProps } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import {
  Column,
  FooterColumn,
  ScrollColumn,
} from '../../../components/ui/Column';
import { FormField } from '../../../components/ui/FormField';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { OptionCards } from '../../../components/ui/OptionCards';
import { SaveFailureBanner } from '../../../components/ui/SaveFailureBanner';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { StepProgress } from '../../../components/ui/StepProgress';
import { TextField } from '../../../components/ui/TextField';
import { Typography } from '../../../components/ui/Typography';
import { EYE_OPTIONS } from '../../../core/eye';
import { createUuid } from '../../../core/random';
import { requireDefined } from '../../../core/requireDefined';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useKeepAwake } from '../../../hooks/useDisplayHolds';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { saveGlassesProfile } from '../../../store/glassesSlice';
import { useStoreDispatch, useStoreSelector } from '../../../store/store';
import { showToast } from '../../../store/toastSlice';
import { spacing } from '../../../theme';
import type { Eye } from '../../../types/records';
import type { RootScreenProps } from '../../../types/routes';
import {
  createGlassesColors,
  DEFAULT_COLOR_SETTINGS,
  inferColorSettings,
  SURROUND_COLOR,
  type ColorSettings,
} from '../core/glassesColors';
import {
  suggestGlassesName,
  validateGlassesName,
} from '../core/glassesProfile';
import { CALIBRATION_STEPS } from './calibrationSteps';
import { CalibrationTarget } from './CalibrationTarget';
import { GlassesPicture } from './GlassesPicture';
import { LensSliders } from './LensSliders';

const LAST_STEP_INDEX = CALIBRATION_STEPS.length - 1;

const RED_LENS_OPTIONS = EYE_OPTIONS.map(option => ({
  ...option,
  picture: <GlassesPicture redLensEye={option.value} hasSideLabels />,
}));

/** New glasses start at the first lens. An existing profile opens on its details. */
export default function GlassesCalibrationScreen({
  navigation,
  route,
}: RootScreenProps<'GlassesCalibration'>): ReactElement {
  const dispatch = useStoreDispatch();
  const { isShort } = useWindowLayout();
  const profiles = useStoreSelector(state => state.glassesProfiles);
  const [original] = useState(() =>
    profiles.find(profile => profile.id === route.params?.profileId),
  );
  const [id] = useState(() => original?.id ?? createUuid());
  const otherNames = profiles
    .filter(profile => profile.id !== id)
    .map(profile => profile.name);
  const [initialName] = useState(
    () => original?.name ?? suggestGlassesName(otherNames),
  );
  const [name, setName] = useState(initialName);
  const [redLensEye, setRedLensEye] = useState<Eye | null>(
    original?.redLensEye ?? null,
  );
  // Null until a slider moves, so that renaming a profile leaves its colours exact.
  const [editedSettings, setEditedSettings] = useState<ColorSettings | null>(
    null,
  );
  const [stepIndex, setStepIndex] = useState(original ? LAST_STEP_INDEX : 0);
  const [isSaved, setIsSaved] = useState(false);
  useKeepAwake();

  const settings =
    editedSettings ??
    (original ? inferColorSettings(original) : DEFAULT_COLOR_SETTINGS);
  const colors =
    original && !editedSettings ? original : createGlassesColors(settings);
  const nameError = validateGlassesName(name, otherNames);
  const hasChanges =
    editedSettings !== null ||
    name !== initialName ||
    redLensEye !== (original?.redLensEye ?? null);
  const step = requireDefined(
    CALIBRATION_STEPS[stepIndex],
    `step ${stepIndex}`,
  );
  const isDetails = step.id === 'details';
  const hasPreviousStep = stepIndex > 0 && !(original && isDetails);
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);

  const save = useAsyncAction(async (eye: Eye) => {
    const isDefault = original?.isDefault ?? otherNames.length === 0;
    await dispatch(
      saveGlassesProfile({
        ...colors,
        id,
        name: name.trim(),
        redLensEye: eye,
        isDefault,
      }),
    ).unwrap();
    dispatch(showToast({ kind: 'success', message: 'Glasses saved' }));
    setIsSaved(true);
  });
  // Runs after the render that disables LeaveGuard, which would otherwise intercept goBack.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const primaryAction: ButtonProps = isDetails
    ? {
        label: 'Save glasses',
        onPress: () => redLensEye && save.run(redLensEye),
        isBusy: save.isPending,
        isDisabled: !redLensEye || nameError !== undefined,
      }
    : { label: 'Next', onPress: () => setStepIndex(stepIndex + 1) };

  return (
    <Screen
      tone={isDetails ? 'light' : 'dim'}
      backgroundColor={isDetails ? undefined : SURROUND_COLOR}
      avoidsKeyboard
    >
      <ScreenHeader
        title={original ? 'Edit glasses' : 'Calibrate glasses'}
        onBack={hasPreviousStep ? showPreviousStep : undefined}
      />
      <Column width="form" style={styles.progress}>
        <StepProgress
          stepIndex={stepIndex}
          stepCount={CALIBRATION_STEPS.length}
        />
      </Column>
      <View style={[styles.fill, isShort && styles.panes]}>
        {/* Outside the scroll view, so that the target stays visible while a slider moves. */}
        {!isDetails && (
          <Column width="form" style={[styles.target, isShort && styles.fill]}>
            <CalibrationTarget
              colors={colors}
              targets={step.id === 'check' ? ['red', 'green'] : [step.id]}
            />
          </Column>
        )}
        <View style={styles.fill}>
          <ScrollColumn key={step.id} width="form">
            <View style={styles.heading}>
              <Typography variant="subtitle" role="heading">
                {step.title}
              </Typography>
              <Typography color="secondary">{step.instruction}</Typography>
            </View>
            {(step.id === 'red' || step.id === 'green') && (
              <LensSliders
                target={step.id}
                settings={settings}
                onChange={setEditedSettings}
              />
            )}
            {isDetails && (
              <>
                <TextField
                  label="Name"
                  value={name}
                  onChangeText={setName}
                  error={nameError}
                  returnKeyType="done"
                />
                <FormField
                  label="Red lens over the"
                  hint="Drawn as you see the patient."
                >
                  <OptionCards
                    label="Red lens"
                    options={RED_LENS_OPTIONS}
                    value={redLensEye}
                    onChange={setRedLensEye}
                    columnCount={2}
                  />
                </FormField>
              </>
            )}
          </ScrollColumn>
        </View>
      </View>
      <FooterColumn>
        {isDetails && save.hasFailed && <SaveFailureBanner />}
        <ButtonRow
          primary={primaryAction}
          secondary={
            original && isDetails
              ? { label: 'Recalibrate', onPress: () => setStepIndex(0) }
              : undefined
          }
        />
      </FooterColumn>
      <LeaveGuard
        isEnabled={hasChanges && !isSaved}
        message="Your changes to these glasses will be lost."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flexDirection: 'row' },
  progress: { paddingVertical: spacing.sm },
  target: { paddingTop: spacing.sm, paddingBottom: 0 },
  heading: { gap: spacing.xs },
});
