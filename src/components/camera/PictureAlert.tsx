import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Banner } from '../ui/Banner';

/** An error laid over a picture, so that the picture does not move under the user's finger. */
export function PictureAlert(props: {
  title?: string;
  message: string;
}): ReactElement {
  return (
    <View style={styles.alert}>
      <Banner kind="error" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
