import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createArrowIcon } from '../../../../components/chart/AnswerSymbol';
import { Icon } from '../../../../components/ui/Icon';
import { Touchable } from '../../../../components/ui/Touchable';
import { Typography } from '../../../../components/ui/Typography';
import { splitIntoChunks } from '../../../../core/math';
import type { Optotype } from '../../../../core/optotypes/optotype';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../../theme';

/** Arrow keys lie roughly where they point. */
const DIRECTION_ORDERS: Record<number, readonly number[]> = {
  4: [180, 270, 90, 0],
  8: [180, 225, 270, 315, 135, 90, 45, 0],
};

interface ResponsePadProps {
  optotypes: readonly Optotype[];
  onPress: (response: Optotype) => void;
}

/** Shows every alternative alike, so it reveals nothing about the answer. */
export function ResponsePad({
  optotypes,
  onPress,
}: ResponsePadProps): ReactElement {
  const order = DIRECTION_ORDERS[optotypes.length] ?? [];
  const getOrderIndex = ({ directionDeg = 0 }: Optotype): number =>
    order.indexOf(directionDeg);
  const keys = [...optotypes].sort(
    (first, second) => getOrderIndex(first) - getOrderIndex(second),
  );
  const columnCount = keys.length > 5 ? keys.length / 2 : keys.length;
  return (
    <View style={styles.pad}>
      {splitIntoChunks(keys, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(optotype => (
            <Touchable
              key={optotype.name}
              aria-label={optotype.name}
              onPress={() => onPress(optotype)}
              style={styles.key}
            >
              {optotype.directionDeg === undefined ? (
                <Typography variant="heading" maxFontSizeMultiplier={1.3}>
                  {optotype.name}
                </Typography>
              ) : (
                <Icon
                  source={createArrowIcon(optotype.directionDeg)}
                  size={28}
                  color={colors.text}
                />
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  key: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.well,
  },
});
