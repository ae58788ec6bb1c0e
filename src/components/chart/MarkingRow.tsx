import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Answer } from '../../core/optotypes/optotype';
import { colors, MIN_TOUCH_SIZE, radii } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { AnswerSymbol } from './AnswerSymbol';

interface MarkingRowProps {
  answers: readonly Answer[];
  /** The position of `answers[0]` in its line. */
  firstIndex: number;
  /** Otherwise each target is shown by its position alone. */
  showsAnswers: boolean;
  isRightToLeft?: boolean;
  /** True for a correct response, one for each answer. */
  marks: readonly boolean[];
  onToggle: (index: number) => void;
  onSubmit: () => void;
}

/** A missed target differs only by a small mark, so the patient gets no feedback from it. */
export function MarkingRow({
  answers,
  firstIndex,
  showsAnswers,
  isRightToLeft,
  marks,
  onToggle,
  onSubmit,
}: MarkingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View
        testID="marking-row"
        style={[styles.targets, isRightToLeft && styles.reversedTargets]}
      >
        {answers.map((answer, index) => {
          const position = firstIndex + index + 1;
          return (
            <Touchable
              key={position}
              role="checkbox"
              aria-label={`Target ${position}${showsAnswers ? `, ${answer.name}` : ''}`}
              accessibilityHint="Ticked when read correctly"
              aria-checked={marks[index]}
              onPress={() => onToggle(index)}
              style={styles.touchTarget}
            >
              <View style={styles.chip}>
                {showsAnswers ? (
                  <AnswerSymbol answer={answer} isCompact />
                ) : (
                  <Typography
                    variant="caption"
                    color="secondary"
                    allowFontScaling={false}
                  >
                    {`#${position}`}
                  </Typography>
                )}
                <Icon
                  source={marks[index] ? 'checkmark' : 'close-circle'}
                  size={15}
                  color={marks[index] ? colors.secondary : colors.text}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
      <Touchable
        aria-label="Next"
        disabled={answers.length === 0}
        onPress={() => onSubmit()}
        style={styles.nextButton}
      >
        <Typography
          variant="bodyStrong"
          color="onAccent"
          maxFontSizeMultiplier={1.15}
        >
          Next
        </Typography>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 2 },
  targets: { flex: 1, flexDirection: 'row' },
  reversedTargets: { flexDirection: 'row-reverse' },
  touchTarget: { flex: 1, paddingHorizontal: 1.5 },
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.well,
  },
  nextButton: {
    width: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.accent,
  },
});
