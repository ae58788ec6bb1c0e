import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { RootScreenProps } from '../../types/routes';
import { ProfileForm } from '../onboarding/ProfileForm';

export function EditProfileScreen({
  navigation,
}: RootScreenProps<'EditProfile'>): ReactElement {
  return (
    <Screen avoidsKeyboard>
      <ScreenHeader title="Profile" />
      <ProfileForm submitLabel="Save" onSaved={navigation.goBack} />
    </Screen>
  );
}
