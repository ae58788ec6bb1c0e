import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatGray } from '../../../core/chart/dither';
import { encodeSrgb } from '../../../core/color';
import { useServices } from '../../../services/ServicesContext';
import { colors, radii } from '../../../theme';
import { CONTRAST_STEPS, convertToWeberContrast } from '../core/letterContrast';

// A gradient interpolates between stops, so each step needs two stops of one grey.
const STOP_COLORS = CONTRAST_STEPS.flatMap(logCs => {
  const gray = formatGray(encodeSrgb(1 - convertToWeberContrast(logCs)));
  return [gray, gray];
});
const STOP_LOCATIONS = CONTRAST_STEPS.flatMap((_, index) => [
  index / CONTRAST_STEPS.length,
  (index + 1) / CONTRAST_STEPS.length,
]);

/** The grey of each step, for navigation only: it is rounded to 8 bits. */
export function ContrastScale(): ReactElement {
  const { Gradient } = useServices();
  return (
    <Gradient
      colors={STOP_COLORS}
      locations={STOP_LOCATIONS}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={styles.scale}
    />
  );
}

const styles = StyleSheet.create({
  scale: {
    flex: 1,
    borderRadius: radii.round,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.inputBorder,
  },
});
