import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import {
  colors,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  toneColors,
} from '../../../theme';
import type { IconSource } from '../../../types/icon';

export interface DialAction {
  label: string;
  /** A word or number under the icon. */
  caption: string;
  icon: IconSource;
  onPress: () => void;
}

const CLOCKWISE_ICON = { strokePath: 'M5 17a8 8 0 0 1 13.5-7M19 5v5.5h-5.5' };
const ANTICLOCKWISE_ICON = {
  strokePath: 'M19 17a8 8 0 0 0-13.5-7M5 5v5.5h5.5',
};

interface DialButtonsProps {
  /** Positive is anticlockwise. */
  onTurnLine: (turnDeg: number) => void;
  leadingAction: DialAction | null;
  trailingAction: DialAction | null;
}

/** Buttons in the picture's corners, which the round scale leaves free. */
export function DialButtons({
  onTurnLine,
  leadingAction,
  trailingAction,
}: DialButtonsProps): ReactElement {
  const rows: (DialAction | null)[][] = [
    [leadingAction, trailingAction],
    [
      {
        label: 'Turn the line 1° anticlockwise',
        caption: '1°',
        icon: ANTICLOCKWISE_ICON,
        onPress: () => onTurnLine(1),
      },
      {
        label: 'Turn the line 1° clockwise',
        caption: '1°',
        icon: CLOCKWISE_ICON,
        onPress: () => onTurnLine(-1),
      },
    ],
  ];
  return (
    <View style={styles.corners}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((action, index) =>
            action ? (
              <Touchable
                key={index}
                aria-label={action.label}

                onPress={() => action.onPress()}
                style={styles.button}
              >
                <Icon source={action.icon} size={18} color={colors.page} />
                <Typography variant="micro" maxFontSizeMultiplier={1.2}>
                  {action.caption}
                </Typography>
              </Touchable>
            ) : (
              <View key={index} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  corners: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  button: {
    minWidth: MIN_TOUCH_SIZE + 4,
    minHeight: MIN_TOUCH_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: toneColors.dark.border,
    backgroundColor: colors.espresso,
  },
});
