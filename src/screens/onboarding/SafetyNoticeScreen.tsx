import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/ui/BrandMark';
import { Button } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { FooterColumn, ScrollColumn } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';
import { Typography } from '../../components/ui/Typography';
import { usePreference } from '../../hooks/usePreference';
import { DISCLAIMER_ACCEPTED_AT } from '../../store/preferenceDefinitions';
import { colors, spacing } from '../../theme';
import { OnboardingProgress } from './OnboardingProgress';
import { SafetyStatements } from './SafetyStatements';

export function SafetyNoticeScreen(): ReactElement {
  const [, setAcceptedAt] = usePreference(DISCLAIMER_ACCEPTED_AT);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  return (
    <Screen>
      <OnboardingProgress stepIndex={0} />
      <ScrollColumn width="form">
        <View style={styles.introduction}>
          <BrandMark size={64} />
          <Typography
            variant="display"
            role="heading"
            maxFontSizeMultiplier={1.4}
          >
            The eye clinic,{'\n'}
            <Typography
              variant="display"
              maxFontSizeMultiplier={1.4}
              style={styles.tagline}
            >
              in your pocket.
            </Typography>
          </Typography>
          <Typography color="secondary">
            Arcmin is for qualified eye-care professionals.
          </Typography>
        </View>
        <SafetyStatements />
        {/* It scrolls with the statements, so that they pass on screen before it can be ticked. */}
        <View style={styles.acknowledgement}>
          <Checkbox
            label="I am a qualified eye-care professional and accept these terms."
            value={isAcknowledged}
            onChange={setIsAcknowledged}
          />
        </View>
      </ScrollColumn>
      <FooterColumn>
        <Button
          label="Continue"
          isDisabled={!isAcknowledged}
          onPress={() => setAcceptedAt(new Date().toISOString())}
        />
      </FooterColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 14, paddingTop: spacing.md },
  acknowledgement: { flexGrow: 1, justifyContent: 'flex-end' },
  tagline: { color: colors.accentSoft },
});
