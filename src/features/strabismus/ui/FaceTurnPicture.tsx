import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Illustration } from '../../../components/ui/Illustration';
import { memoizeByValue } from '../../../components/ui/memoizeByValue';
import { colors } from '../../../theme';
import type { Eye } from '../../../types/records';
import { SIDE_SIGNS } from './examinerView';
import { PALETTE } from './palette';

/** The nose points to `side`, and the eyes look back at the examiner. */
export const FaceTurnPicture = memoizeByValue(function FaceTurnPictureContent({
  side,
}: {
  side: Eye;
}): ReactElement {
  return (
    <Illustration
      label={`Face turned to the patient’s ${side}`}
      width={84}
      height={84}
      maxWidth={84}
    >
      {/* Drawn for a turn to the patient's left, and mirrored for the right. */}
      <G
        transform={`translate(42 43) scale(${SIDE_SIGNS[side]} 1)`}
        stroke={colors.heading}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="M-29 -6C-29 -44 31 -44 31 -8C33 14 24 38 9 38C-8 38 -29 20 -29 -6Z"
          fill={PALETTE.skin}
        />
        <Path
          d="M-27 8C-40 -14 -28 -40 0 -40C20 -40 32 -28 31 -14C24 -24 8 -26 -4 -23C-12 -18 -18 -12 -20 4Z"
          fill={PALETTE.hair}
        />
        <Ellipse cx={-25} cy={5} rx={4.5} ry={7} fill={PALETTE.skin} />
        <Path
          d="M-10 -4Q-1 -13 8 -4Q-1 3 -10 -4ZM16 -4Q22.5 -12 29 -4Q22.5 3 16 -4Z"
          fill={PALETTE.sclera}
        />
        <Circle cx={-4.5} cy={-4.4} r={2.7} fill={PALETTE.pupil} />
        <Circle cx={20} cy={-4.3} r={2.4} fill={PALETTE.pupil} />
        <Path d="M13 -1L21 12L13 14M3 23Q11 27 18 22" fill="none" />
      </G>
    </Illustration>
  );
});
