import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { usePreference } from '../hooks/usePreference';
import { CalibrationSetupScreen } from '../screens/onboarding/CalibrationSetupScreen';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { SafetyNoticeScreen } from '../screens/onboarding/SafetyNoticeScreen';
import { DISCLAIMER_ACCEPTED_AT } from '../store/preferenceDefinitions';
import { useStoreSelector } from '../store/store';

const STEP_SCREENS = {
  SafetyNotice: SafetyNoticeScreen,
  ProfileSetup: ProfileSetupScreen,
  CalibrationSetup: CalibrationSetupScreen,
};

type OnboardingStep = keyof typeof STEP_SCREENS;

const Stack = createNativeStackNavigator<Record<OnboardingStep, undefined>>();

/** Derived from what is stored, so that set-up resumes where it stopped. Null when complete. */
export function useOnboardingStep(): OnboardingStep | null {
  const [disclaimerAcceptedAt] = usePreference(DISCLAIMER_ACCEPTED_AT);
  const { profile, calibration } = useStoreSelector(state => state.setup);
  if (!profile) {
    return disclaimerAcceptedAt ? 'ProfileSetup' : 'SafetyNotice';
  }
  return calibration ? null : 'CalibrationSetup';
}

export function OnboardingNavigator({
  step,
}: {
  step: OnboardingStep;
}): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={step} component={STEP_SCREENS[step]} />
    </Stack.Navigator>
  );
}
