import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Typography } from '../ui/Typography';

/** One line of status among a stimulus's controls. Its height is constant, so the target does not move. */
export function ControlCaption({
  children,
}: {
  children: string;
}): ReactElement {
  return (
    <Typography
      variant="caption"
      color="secondary"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.15}
      aria-live="polite"
      style={styles.caption}
    >
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  caption: { paddingVertical: spacing.xs },
});
