import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/ui/BrandMark';
import { BulletList } from '../../components/ui/BulletList';
import { ScrollColumn } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { Typography } from '../../components/ui/Typography';
import { spacing } from '../../theme';
import { SafetyStatements } from '../onboarding/SafetyStatements';

const LIMITS = [
  'No clinician has reviewed Arcmin’s tables, charts or pictures, and it has not been validated in patients.',
  'Each test and calculator shows its method and source. Most figures come from secondary sources; where they could not be cross-checked, the result says so.',
  'Sizes are true only after card calibration. Turn off night mode and colour filters for contrast and colour tests.',
];

const PRIVACY = [
  'Results and photos are stored on this device only, and are left out of backups.',
  'They leave it only when you share them. Deleting Arcmin deletes them.',
];

const CREDITS = [
  'DM Sans, under the SIL Open Font License 1.1.',
  'Ionicons, under the MIT licence.',
];

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About Arcmin" />
      <ScrollColumn width="form">
        <View style={styles.brand}>
          <BrandMark size={64} />
          <Typography color="secondary" align="center">
            For qualified eye-care professionals.
          </Typography>
        </View>
        <SafetyStatements />
        <Section title="Limits">
          <BulletList items={LIMITS} />
        </Section>
        <Section title="Privacy">
          <BulletList items={PRIVACY} />
        </Section>
        <Section title="Credits">
          <BulletList items={CREDITS} />
        </Section>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 12, paddingVertical: spacing.sm },
});
