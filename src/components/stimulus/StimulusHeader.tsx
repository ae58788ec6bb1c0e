import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { BAR_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { LabeledValue } from '../../types/result';
import { RoundButton } from '../ui/RoundButton';
import { useToneColors } from '../ui/ToneContext';
import { Typography } from '../ui/Typography';

interface StimulusHeaderProps {
  title: string;
  readings: readonly LabeledValue[];
  pills: ReactNode;
  onBack: () => void;
  onOpenSettings: () => void;
}

function Readout({
  readings,
}: {
  readings: readonly LabeledValue[];
}): ReactElement {
  const { border } = useToneColors();
  return (
    <View testID="readout" style={styles.readout}>
      {readings.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.reading,
            index > 0 && [styles.laterReading, { borderColor: border }],
          ]}
        >
          <Typography
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.15}
          >
            {value}
          </Typography>
          <Typography
            variant="micro"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

/** Its height never depends on its content, so the target stays in one position. */
export function StimulusHeader({
  title,
  readings,
  pills,
  onBack,
  onOpenSettings,
}: StimulusHeaderProps): ReactElement {
  const { isWide } = useWindowLayout();
  const pillRow = (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={isWide ? styles.inlinePills : styles.pillRow}
      contentContainerStyle={styles.pills}
    >
      {pills}
    </ScrollView>
  );
  return (
    <View>
      <View style={styles.bar}>
        <RoundButton icon="chevron-back" label="Back" onPress={onBack} />
        <View style={styles.center}>
          {readings.length > 0 ? (
            <Readout readings={readings} />
          ) : (
            <Typography
              variant="heading"
              role="heading"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            >
              {title}
            </Typography>
          )}
        </View>
        {isWide && Boolean(pills) && pillRow}
        <RoundButton
          icon="options-outline"
          label="Test settings"
          onPress={onOpenSettings}
        />
      </View>
      {!isWide && pillRow}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  center: { flex: 1 },
  readout: { flexDirection: 'row', justifyContent: 'center' },
  reading: {
    flexShrink: 1,
    minWidth: 62,
    flexGrow: 1,
    maxWidth: 104,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  laterReading: { borderLeftWidth: 1 },
  pillRow: { height: MIN_TOUCH_SIZE, flexGrow: 0, marginTop: -spacing.xs },
  inlinePills: { flex: 1.3 },
  pills: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});
