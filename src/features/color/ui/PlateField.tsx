import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Typography } from '../../../components/ui/Typography';
import { clamp, type Size } from '../../../core/math';
import { BAR_FONT_SCALE_LIMIT, spacing } from '../../../theme';
import { AXIS_LABELS } from '../core/colorAxis';
import type { Plate } from '../core/generatePlate';
import { PlateView } from './PlateView';

const DIAMETER_RANGE_DP = { min: 120, max: 600 };
const CAPTION_SIZE = { width: 184, height: 52 };

interface PlateFieldProps {
  plate: Plate;
  fieldSize: Size;
  isAnswerShown: boolean;
  onToggleAnswer: () => void;
}

/** The plate, and its answer once it is tapped. The caption has reserved space, so it never covers a dot. */
export function PlateField({
  plate,
  fieldSize: { width, height },
  isAnswerShown,
  onToggleAnswer,
}: PlateFieldProps): ReactElement {
  const { kind } = plate.palette;
  const isDemonstration = kind === 'demonstration';
  const isCaptionBeside = width >= height + 2 * CAPTION_SIZE.width;
  const diameterDp = clamp(
    Math.min(
      width - 2 * spacing.md,
      height - (isCaptionBeside ? spacing.sm : CAPTION_SIZE.height),
    ),
    DIAMETER_RANGE_DP.min,
    DIAMETER_RANGE_DP.max,
  );
  const textProps = {
    align: 'center',
    numberOfLines: isCaptionBeside ? undefined : 2,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT,
  } as const;
  const kindLabel = isDemonstration ? 'Demonstration' : AXIS_LABELS[kind];

  return (
    <Pressable
      role="button"
      aria-label={
        isAnswerShown
          ? `Answer: ${plate.figure.name}, ${kindLabel}`
          : 'Show the answer'
      }
      onPress={onToggleAnswer}
      style={[styles.field, isCaptionBeside && styles.wideField]}
    >
      <PlateView plate={plate} diameterDp={diameterDp} />
      <View style={isCaptionBeside ? styles.sideCaption : styles.caption}>
        {isAnswerShown ? (
          <Typography testID="plate-answer" variant="subtitle" {...textProps}>
            {plate.figure.name}
            <Typography color="secondary">{`  ${kindLabel}`}</Typography>
          </Typography>
        ) : (
          <Typography variant="caption" color="secondary" {...textProps}>
            Tap the plate for the answer
            {isDemonstration && '\nTurn off night mode and colour filters'}
          </Typography>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  wideField: { flexDirection: 'row', paddingLeft: CAPTION_SIZE.width },
  caption: { height: CAPTION_SIZE.height, justifyContent: 'center' },
  sideCaption: { width: CAPTION_SIZE.width, paddingLeft: spacing.md },
});
