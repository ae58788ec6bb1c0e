import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen';
import { CardCalibration } from './CardCalibration';
import { OnboardingProgress } from './OnboardingProgress';

export function CalibrationSetupScreen(): ReactElement {
  return (
    <Screen>
      <OnboardingProgress stepIndex={2} />
      <CardCalibration />
    </Screen>
  );
}
