import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { DiagramText } from '../../../components/ui/DiagramText';
import { Illustration } from '../../../components/ui/Illustration';
import { EYES, SIDE_LABELS } from '../../../core/eye';
import { createBoxPath } from '../../../core/shapePath';
import type { Eye } from '../../../types/records';
import { ILLUSTRATION_COLORS } from './illustrationColors';

/** As the examiner sees the wearer: the right eye is on the left. */
const LENS_CENTERS_X: Record<Eye, number> = { right: 44, left: 116 };

interface GlassesPictureProps {
  redLensEye: Eye;
  maxWidth?: number;
  hasSideLabels?: boolean;
}

export function GlassesPicture({
  redLensEye,
  maxWidth = 170,
  hasSideLabels,
}: GlassesPictureProps): ReactElement {
  const { red, green, frame, glint } = ILLUSTRATION_COLORS;
  return (
    <Illustration
      label={`Glasses with the red lens over the ${redLensEye} eye`}
      width={160}
      height={hasSideLabels ? 78 : 58}
      maxWidth={maxWidth}
    >
      <Path
        d="M4 19l11 2M156 19l-11 2M73 24q7-7 14 0"
        fill="none"
        stroke={frame}
        strokeWidth={5}
        strokeLinecap="round"
      />
      {EYES.map(eye => {
        const x = LENS_CENTERS_X[eye];
        return (
          <G key={eye}>
            <Path
              d={createBoxPath(x, 29, 58, 46, 17)}
              fill={eye === redLensEye ? red : green}
              stroke={frame}
              strokeWidth={5}
            />
            <Path
              d={`M${x - 19} 27q0-11 11-11`}
              fill="none"
              stroke={glint}
              strokeWidth={3}
              strokeLinecap="round"
            />
            {hasSideLabels && (
              <DiagramText x={x} y={73} fontSize={13}>
                {SIDE_LABELS[eye]}
              </DiagramText>
            )}
          </G>
        );
      })}
    </Illustration>
  );
}
