import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { Illustration } from '../../../components/ui/Illustration';
import { memoizeByValue } from '../../../components/ui/memoizeByValue';
import { EYES } from '../../../core/eye';
import type { Point } from '../../../core/math';
import { colors } from '../../../theme';
import type { Eye } from '../../../types/records';
import { SIDE_SIGNS } from './examinerView';
import { PALETTE } from './palette';

const WIDTH = 128;
const FISSURE_PATH = 'M-26 0Q0 -25 26 0Q0 22 -26 0Z';
const CENTERED = { x: 0, y: 0 };

interface EyePairPictureProps {
  label: string;
  /** In picture coordinates: +x is the patient's left and +y is down. */
  irisOffsets?: Partial<Record<Eye, Point>>;
  /** The shoulder towards which the head tilts. */
  tiltSide?: Eye;
  /** Keeps each corneal reflex on the line to the light, as in the Hirschberg test. */
  hasFixedReflex?: boolean;
}

/** Both eyes as the examiner sees them. */
export const EyePairPicture = memoizeByValue(function EyePairPictureContent({
  label,
  irisOffsets,
  tiltSide,
  hasFixedReflex,
}: EyePairPictureProps): ReactElement {
  const clipId = `fissure${useId().replace(/\W/g, '')}`;
  const height = tiltSide ? 44 : 32;
  const tiltDeg = tiltSide ? 14 * SIDE_SIGNS[tiltSide] : 0;
  return (
    <Illustration label={label} width={WIDTH} height={height} maxWidth={WIDTH}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={FISSURE_PATH} />
        </ClipPath>
      </Defs>
      <G
        transform={`translate(${WIDTH / 2} ${height / 2 + 1}) rotate(${tiltDeg})`}
      >
        {EYES.map(eye => {
          const { x, y } = irisOffsets?.[eye] ?? CENTERED;
          const reflex = hasFixedReflex ? CENTERED : { x: x + 2.4, y: y - 2.4 };
          return (
            <G key={eye} transform={`translate(${32 * SIDE_SIGNS[eye]} 0)`}>
              <Path d={FISSURE_PATH} fill={PALETTE.sclera} />
              <G clipPath={`url(#${clipId})`}>
                <Circle cx={x} cy={y} r={9.5} fill={PALETTE.iris} />
                <Circle cx={x} cy={y} r={4.4} fill={PALETTE.pupil} />
                <Circle
                  cx={reflex.x}
                  cy={reflex.y}
                  r={hasFixedReflex ? 2 : 1.5}
                  fill={PALETTE.sclera}
                />
              </G>
              <Path
                d={FISSURE_PATH}
                fill="none"
                stroke={colors.heading}
                strokeWidth={1.4}
                strokeLinejoin="round"
              />
            </G>
          );
        })}
      </G>
    </Illustration>
  );
});
