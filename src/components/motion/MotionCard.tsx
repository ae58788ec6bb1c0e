import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DISCLAIMER } from '../../core/resultText';
import type { TiltStatus } from '../../hooks/useDeviceTilt';
import { textStyles } from '../../theme';
import { Button, type ButtonProps } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { EspressoCard } from '../ui/EspressoCard';
import { Typography } from '../ui/Typography';

const STATUS_MESSAGES = {
  waiting: 'Waiting for the motion sensor',
  notUpright: 'Hold the device upright',
  unavailable: 'This device has no motion sensor, so it cannot measure angles',
};

interface MotionCardProps {
  /** Any status but `live` replaces `message` with what to do about it. */
  status: TiltStatus;
  message: string;
  /** Reserves height, so that the picture above keeps its size when the message changes. */
  messageLineCount?: number;
  primary: ButtonProps;
  secondary?: ButtonProps;
  /** A text button under the others. */
  link?: ButtonProps;
  /** Replaces both actions when the device has no sensor. */
  onManualEntry: () => void;
  title?: string;
  /** The readout. */
  children?: ReactNode;
}

/** The card under the picture in a tool that measures against gravity. */
export function MotionCard({
  status,
  message,
  messageLineCount = 1,
  primary,
  secondary,
  link,
  onManualEntry,
  title,
  children,
}: MotionCardProps): ReactElement {
  const isLive = status === 'live';
  return (
    <EspressoCard style={styles.card}>
      {title && (
        <Typography
          variant="overline"
          color="accent"
          align="center"
          role="heading"
        >
          {title}
        </Typography>
      )}
      {children}
      <Typography
        variant={isLive ? 'body' : 'bodyStrong'}
        color={isLive ? 'text' : 'accent'}
        align="center"
        aria-live={isLive ? 'off' : 'polite'}
        style={{ minHeight: messageLineCount * textStyles.body.lineHeight }}
      >
        {isLive ? message : STATUS_MESSAGES[status]}
      </Typography>
      {status === 'unavailable' ? (
        <ButtonRow primary={createManualEntryAction(onManualEntry)} />
      ) : (
        <ButtonRow primary={primary} secondary={secondary} />
      )}
      {link && <Button {...link} style={styles.link} />}
      <Typography variant="micro" color="secondary" align="center">
        {DISCLAIMER}
      </Typography>
    </EspressoCard>
  );
}

export function createManualEntryAction(onPress: () => void): ButtonProps {
  return { label: 'Enter by hand', icon: 'create-outline', onPress };
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 12 },
  link: { marginVertical: -8 },
});
