import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { colors, radii, shadows, spacing } from '../../theme';
import type { CardProps } from './Card';
import { ToneContext } from './ToneContext';

const GRADIENT_COLORS = [colors.espressoLight, colors.espresso];

/** The dark card of results and featured tools. Its content takes the dark tone. */
export function EspressoCard({ children, style }: CardProps): ReactElement {
  const { Gradient } = useServices();
  return (
    <View style={[styles.card, style]}>
      <View style={styles.background}>
        <Gradient
          colors={GRADIENT_COLORS}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.sheen} />
      </View>
      <ToneContext value="dark">{children}</ToneContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.espresso,
    ...shadows.card,
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.lg,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  sheen: {
    position: 'absolute',
    top: -110,
    right: -90,
    width: 200,
    height: 200,
    borderRadius: radii.round,
    backgroundColor: colors.sheen,
  },
});
