import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen';
import type { RootScreenProps } from '../../types/routes';
import { CardCalibration } from '../onboarding/CardCalibration';

/** It has no header, because the card needs the whole height of a phone. */
export function RecalibrateScreen({
  navigation,
}: RootScreenProps<'Recalibrate'>): ReactElement {
  return (
    <Screen>
      <CardCalibration onClose={navigation.goBack} />
    </Screen>
  );
}
