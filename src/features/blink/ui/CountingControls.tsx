import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/ui/Banner';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { EspressoCard } from '../../../components/ui/EspressoCard';
import { Icon } from '../../../components/ui/Icon';
import { useToneColors } from '../../../components/ui/ToneContext';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { formatCount } from '../../../core/formatNumber';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { radii, spacing } from '../../../theme';
import type { BlinkCounter } from './useBlinkCounter';

interface CountingControlsProps {
  counter: BlinkCounter;
  durationSeconds: number;
  /** Leaves most of the screen to the camera picture. */
  isCompact?: boolean;
}

/** The countdown, the tap target and undo. The first tap starts the timer and is not a blink. */
export function CountingControls({
  counter,
  durationSeconds,
  isCompact,
}: CountingControlsProps): ReactElement {
  const { status, blinkCount, elapsedSeconds } = counter;
  const { accent, well } = useToneColors();
  const { isShort } = useWindowLayout();
  const isCounting = status === 'counting';
  const remainingSeconds = durationSeconds - elapsedSeconds;
  const isLarge = !isCompact && !isShort;
  return (
    <>
      {status === 'interrupted' && (
        <Banner
          kind="warning"
          message="The count was interrupted. Start it again."
        />
      )}
      <View style={styles.timer}>
        <View style={[styles.track, { backgroundColor: well }]}>
          <View
            style={[
              styles.bar,
              {
                backgroundColor: accent,
                width: `${(100 * remainingSeconds) / durationSeconds}%`,
              },
            ]}
          />
        </View>
        <Typography variant="heading" role="timer" style={styles.seconds}>
          {remainingSeconds} s
        </Typography>
      </View>
      <Touchable
        aria-label={isCounting ? 'Count a blink' : 'Start the timer'}
        aria-valuetext={
          isCounting ? formatCount(blinkCount, 'blink') : undefined
        }
        onPress={isCounting ? counter.addBlink : counter.start}
        style={!isCompact && styles.fill}
      >
        <EspressoCard style={styles.target}>
          {isLarge && (
            <Icon
              source={isCounting ? 'eye-outline' : 'play-circle-outline'}
              size={48}
            />
          )}
          <Typography
            variant="headline"
            maxFontSizeMultiplier={1.3}
            style={isLarge && isCounting && styles.largeCount}
          >
            {isCounting ? blinkCount : 'Start'}
          </Typography>
          <Typography variant="bodyStrong" color="accent" align="center">
            {isCounting ? 'Tap for each blink' : 'Then tap here for each blink'}
          </Typography>
        </EspressoCard>
      </Touchable>
      <ButtonRow
        primary={{
          label: 'Undo',
          variant: 'secondary',
          icon: 'arrow-undo-outline',
          isDisabled: blinkCount === 0,
          onPress: counter.undoBlink,
        }}
        secondary={{
          label: 'Reset',
          isDisabled: !isCounting,
          onPress: counter.reset,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, height: 8, borderRadius: radii.round, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radii.round },
  seconds: { minWidth: 44, textAlign: 'right', fontVariant: ['tabular-nums'] },
  fill: { flexGrow: 1 },
  target: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  largeCount: { fontSize: 96, lineHeight: 108 },
});
