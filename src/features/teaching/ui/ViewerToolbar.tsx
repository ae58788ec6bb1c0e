import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { RoundButton } from '../../../components/ui/RoundButton';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import {
  BAR_FONT_SCALE_LIMIT,
  colors,
  maxWidths,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../../theme';
import type { IconSource } from '../../../types/icon';

interface ToolbarButtonProps {
  label: string;
  icon: IconSource;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ToolbarButton({
  label,
  icon,
  isOn,
  isDisabled,
  onPress,
}: ToolbarButtonProps): ReactElement {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isOn && styles.activeButton]}
    >
      <Icon
        source={icon}
        size={20}
        color={isOn ? colors.page : colors.accent}
      />
      <Typography
        variant="micro"
        color={isOn ? 'onAccent' : 'heading'}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

interface ViewerToolbarProps {
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: number) => void;
  children: readonly ReactElement[];
}

export function ViewerToolbar({
  hasPrevious,
  hasNext,
  onStep,
  children,
}: ViewerToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <RoundButton
        icon="arrow-back"
        label="Previous topic"
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View style={styles.buttons}>{children}</View>
      <RoundButton
        icon="arrow-forward"
        label="Next topic"
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    width: '100%',
    maxWidth: maxWidths.form,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  buttons: {
    flex: 1,
    flexDirection: 'row',
    gap: 3,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  activeButton: { backgroundColor: colors.accent },
});
