import type { ReactElement } from 'react';
import svgpath from 'svgpath';

import type { Answer } from '../../core/optotypes/optotype';
import { colors } from '../../theme';
import type { IconDrawing } from '../../types/icon';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

export function createArrowIcon(directionDeg: number): IconDrawing {
  return {
    strokePath: svgpath('M5 12H19M13 6L19 12L13 18')
      .rotate(directionDeg, 12, 12)
      .round(2)
      .toString(),
  };
}

interface AnswerSymbolProps {
  answer: Answer;
  /** For a 44 dp cell. */
  isCompact?: boolean;
}

/** Never follows the system text size: a larger key could be read by the patient. */
export function AnswerSymbol({
  answer: { name, directionDeg, character },
  isCompact,
}: AnswerSymbolProps): ReactElement {
  if (directionDeg !== undefined) {
    return (
      <Icon
        source={createArrowIcon(directionDeg)}
        size={19}
        color={colors.text}
      />
    );
  }
  const text = character && !isCompact ? `${name} ${character}` : name;
  const wordVariant = isCompact ? 'micro' : 'label';
  return (
    <Typography
      variant={text.length === 1 ? 'bodyStrong' : wordVariant}
      allowFontScaling={false}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </Typography>
  );
}
