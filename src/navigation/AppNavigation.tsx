import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { StartupScreen } from '../screens/onboarding/StartupScreen';
import { startApp } from '../store/startup';
import { useStoreDispatch, useStoreSelector } from '../store/store';
import { colors } from '../theme';
import { OnboardingNavigator, useOnboardingStep } from './OnboardingNavigator';
import { RootNavigator } from './RootNavigator';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.page,
    primary: colors.accent,
  },
};

/** Shows start-up, then the first unfinished set-up step, then the app. */
export function AppNavigation({
  initialState,
}: {
  initialState?: InitialState;
}): ReactElement {
  const dispatch = useStoreDispatch();
  const status = useStoreSelector(state => state.startup);
  const onboardingStep = useOnboardingStep();
  // Applied once, so that set-up after an erase ends on Home.
  const [unusedInitialState, setUnusedInitialState] = useState(initialState);

  useEffect(() => {
    dispatch(startApp());
  }, [dispatch]);

  if (status !== 'ready') {
    return (
      <StartupScreen status={status} onRetry={() => dispatch(startApp())} />
    );
  }
  return (
    <NavigationContainer
      key={onboardingStep ? 'onboarding' : 'root'}
      theme={NAVIGATION_THEME}
      initialState={onboardingStep ? undefined : unusedInitialState}
      onReady={() => setUnusedInitialState(undefined)}
      documentTitle={{ enabled: false }}
    >
      {onboardingStep ? (
        <OnboardingNavigator step={onboardingStep} />
      ) : (
        <RootNavigator />
      )}
    </NavigationContainer>
  );
}
