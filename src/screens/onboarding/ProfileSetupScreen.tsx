import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/ui/Screen';
import { Typography } from '../../components/ui/Typography';
import { OnboardingProgress } from './OnboardingProgress';
import { ProfileForm } from './ProfileForm';

export function ProfileSetupScreen(): ReactElement {
  return (
    <Screen avoidsKeyboard>
      <OnboardingProgress stepIndex={1} />
      <ProfileForm
        submitLabel="Continue"
        introduction={
          <View>
            <Typography variant="title" role="heading">
              About your work
            </Typography>
            <Typography color="secondary">
              You can change this later in Settings.
            </Typography>
          </View>
        }
      />
    </Screen>
  );
}
