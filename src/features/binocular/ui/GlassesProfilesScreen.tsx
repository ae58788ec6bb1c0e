import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { FooterColumn, ScrollColumn } from '../../../components/ui/Column';
import { DestructiveDialog } from '../../../components/ui/DestructiveDialog';
import { MessageView } from '../../../components/ui/MessageView';
import { Pill } from '../../../components/ui/Pill';
import { RoundButton } from '../../../components/ui/RoundButton';
import { SaveFailureBanner } from '../../../components/ui/SaveFailureBanner';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Typography } from '../../../components/ui/Typography';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import {
  deleteGlassesProfile,
  saveGlassesProfile,
} from '../../../store/glassesSlice';
import { useStoreDispatch, useStoreSelector } from '../../../store/store';
import { colors, spacing } from '../../../theme';
import type { GlassesProfile } from '../../../types/records';
import { GlassesPicture } from './GlassesPicture';

const PICTURE_WIDTH = 76;

interface GlassesCardProps {
  profile: GlassesProfile;
  onMakeDefault: () => void;
  onEdit: () => void;
  onDelete: () => void;
}

function GlassesCard({
  profile,
  onMakeDefault,
  onEdit,
  onDelete,
}: GlassesCardProps): ReactElement {
  return (
    <Card style={profile.isDefault && styles.defaultCard}>
      <View style={styles.identity}>
        <View style={styles.picture}>
          <GlassesPicture redLensEye={profile.redLensEye} />
        </View>
        <View style={styles.text}>
          <Typography variant="heading">{profile.name}</Typography>
          <Typography variant="caption" color="secondary">
            Red lens over the {profile.redLensEye} eye
          </Typography>
        </View>
      </View>
      <View style={styles.actions}>
        <View style={styles.status}>
          {profile.isDefault ? (
            <Pill kind="success" icon="checkmark-circle" label="Default" />
          ) : (
            <Pill label="Make default" onPress={onMakeDefault} />
          )}
        </View>
        <RoundButton
          icon="create-outline"
          label={`Edit ${profile.name}`}
          onPress={onEdit}
        />
        <RoundButton
          icon="trash-outline"
          iconColor={colors.error}
          label={`Delete ${profile.name}`}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

export default function GlassesProfilesScreen(): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useStoreDispatch();
  const profiles = useStoreSelector(state => state.glassesProfiles);
  const [profileToDelete, setProfileToDelete] = useState<GlassesProfile | null>(
    null,
  );
  const makeDefault = useAsyncAction((profile: GlassesProfile) =>
    dispatch(saveGlassesProfile({ ...profile, isDefault: true })).unwrap(),
  );
  const addGlasses = (): void => navigation.navigate('GlassesCalibration');

  async function deleteProfile(id: string): Promise<void> {
    await dispatch(deleteGlassesProfile(id)).unwrap();
    setProfileToDelete(null);
  }

  return (
    <Screen>
      <ScreenHeader title="Red/green glasses" />
      {profiles.length === 0 ? (
        <MessageView
          icon="glasses-outline"
          title="No glasses calibrated yet"
          message="Match the screen’s red and green to your lenses, so that each eye sees only its own target."
          action={{ label: 'Calibrate glasses', onPress: addGlasses }}
        />
      ) : (
        <>
          <ScrollColumn width="form">
            <Typography color="secondary">
              Worth 4 Dot, random-dot stereo and the Schober test use the
              default pair.
            </Typography>
            {makeDefault.hasFailed && <SaveFailureBanner />}
            {profiles.map(profile => (
              <GlassesCard
                key={profile.id}
                profile={profile}
                onMakeDefault={() => makeDefault.run(profile)}
                onEdit={() =>
                  navigation.navigate('GlassesCalibration', {
                    profileId: profile.id,
                  })
                }
                onDelete={() => setProfileToDelete(profile)}
              />
            ))}
          </ScrollColumn>
          <FooterColumn>
            <Button label="Add glasses" icon="add" onPress={addGlasses} />
          </FooterColumn>
        </>
      )}
      {profileToDelete && (
        <DestructiveDialog
          title={`Delete “${profileToDelete.name}”?`}
          message="You would need to calibrate this pair again. Saved results are kept."
          confirmLabel="Delete"
          failureTitle="Could not delete"
          onConfirm={() => deleteProfile(profileToDelete.id)}
          onCancel={() => setProfileToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  defaultCard: {
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: PICTURE_WIDTH },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1, alignItems: 'flex-start' },
});
