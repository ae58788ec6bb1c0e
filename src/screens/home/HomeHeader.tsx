import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/ui/BrandMark';
import { Column } from '../../components/ui/Column';
import { Pill } from '../../components/ui/Pill';
import { Typography } from '../../components/ui/Typography';
import { useDisplayScale } from '../../hooks/useDisplayScale';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useStoreSelector } from '../../store/store';
import { BAR_FONT_SCALE_LIMIT, colors, spacing } from '../../theme';

export function HomeHeader(): ReactElement {
  const navigation = useRootNavigation();
  const { isCalibrated } = useDisplayScale();
  const displayName = useStoreSelector(
    state => state.setup.profile?.displayName,
  );
  return (
    <View style={styles.header}>
      <Column width="grid" style={styles.row}>
        <BrandMark size={36} />
        <View style={styles.title}>
          <Typography
            variant="subtitle"
            role="heading"
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            Arcmin
          </Typography>
          {displayName && (
            <Typography
              variant="micro"
              color="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            >
              {displayName}
            </Typography>
          )}
        </View>
        <Pill
          kind={isCalibrated ? 'success' : 'warning'}
          icon={isCalibrated ? 'checkmark-circle' : 'alert-circle'}
          label={isCalibrated ? 'Calibrated' : 'Not calibrated'}
          onPress={() => navigation.navigate('Recalibrate')}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
