import { useState, type ReactElement } from 'react';

import { Card } from '../../components/ui/Card';
import { ScrollColumn } from '../../components/ui/Column';
import { DestructiveDialog } from '../../components/ui/DestructiveDialog';
import { ListRow } from '../../components/ui/ListRow';
import { listOptions } from '../../components/ui/option';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { SelectField } from '../../components/ui/SelectField';
import { PROFESSION_LABELS, SUBSPECIALTY_LABELS } from '../../core/catalog';
import { formatDecimal } from '../../core/formatNumber';
import { useDisplayScale } from '../../hooks/useDisplayScale';
import { usePreference } from '../../hooks/usePreference';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { DISTANCE_UNIT } from '../../store/preferenceDefinitions';
import { eraseAllData } from '../../store/startup';
import { useStoreDispatch, useStoreSelector } from '../../store/store';
import type { DistanceUnit } from '../../types/distance';
import { TabTitle } from '../TabTitle';

const UNIT_OPTIONS = listOptions<DistanceUnit>({
  m: 'Metres (6/6)',
  ft: 'Feet (20/20)',
});

export function SettingsScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const navigation = useRootNavigation();
  const profile = useStoreSelector(state => state.setup.profile);
  const defaultGlasses = useStoreSelector(state =>
    state.glassesProfiles.find(glasses => glasses.isDefault),
  );
  const scale = useDisplayScale();
  const [unit, setUnit] = usePreference(DISTANCE_UNIT);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  return (
    <Screen isTab>
      <ScrollColumn>
        <TabTitle title="Settings" />
        {profile && (
          <RowGroup>
            <ListRow
              icon="person-outline"
              title={profile.displayName ?? 'Your profile'}
              subtitle={`${PROFESSION_LABELS[profile.profession]} · ${SUBSPECIALTY_LABELS[profile.subspecialty]}`}
              onPress={() => navigation.navigate('EditProfile')}
            />
          </RowGroup>
        )}
        <Section title="Testing">
          <RowGroup>
            <ListRow
              icon="card-outline"
              title="Screen calibration"
              subtitle={
                scale.isCalibrated
                  ? `Calibrated · ${formatDecimal(scale.pxPerMm, 2)} pixels per mm`
                  : 'Not calibrated · sizes are estimated'
              }
              onPress={() => navigation.navigate('Recalibrate')}
            />
            <ListRow
              icon="glasses-outline"
              title="Red/green glasses"
              subtitle={defaultGlasses?.name ?? 'None calibrated yet'}
              onPress={() => navigation.navigate('GlassesProfiles')}
            />
          </RowGroup>
          <Card>
            <SelectField
              label="Distance unit"
              options={UNIT_OPTIONS}
              value={unit}
              onChange={setUnit}
            />
          </Card>
        </Section>
        <Section title="Safety and data">
          <RowGroup>
            <ListRow
              icon="shield-checkmark-outline"
              title="About Arcmin"
              subtitle="Safety notice, privacy and limits"
              onPress={() => navigation.navigate('About')}
            />
            <ListRow
              icon="trash-outline"
              title="Erase all data"
              subtitle="Profile, calibration, results and photos"
              isDestructive
              onPress={() => setIsConfirmingErase(true)}
            />
          </RowGroup>
        </Section>
      </ScrollColumn>
      {isConfirmingErase && (
        <DestructiveDialog
          title="Erase all data?"
          message="This deletes your profile, calibrations, lenses, favourites, saved results and photos from this device. It cannot be undone."
          confirmLabel="Erase everything"
          failureTitle="Could not erase"
          onConfirm={() => dispatch(eraseAllData()).unwrap()}
          onCancel={() => setIsConfirmingErase(false)}
        />
      )}
    </Screen>
  );
}
