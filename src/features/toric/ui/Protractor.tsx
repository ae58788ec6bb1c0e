import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { GuidePath } from '../../../components/motion/GuidePath';
import { DiagramText } from '../../../components/ui/DiagramText';
import {
  calculateMeridianPoint,
  createMeridianPath,
} from '../../../core/meridianPath';
import { colors, fonts } from '../../../theme';
import { createTickPath, LABELED_AXES_DEG } from '../core/dialGeometry';

/** The band outside the ticks that holds the numbers. */
export const LABEL_BAND_WIDTH = 30;
export const MAJOR_TICK_LENGTH = 13;

interface ProtractorProps {
  radius: number;
  targetAxisDeg: number | null;
}

/** The scale and the target line at zero roll, for use inside a `LevelLayer`. */
export const Protractor = memo(function LevelProtractor({
  radius,
  targetAxisDeg,
}: ProtractorProps): ReactElement {
  const center = { x: radius, y: radius };
  const scaleRadius = radius - LABEL_BAND_WIDTH;
  const lineRadius = scaleRadius - MAJOR_TICK_LENGTH;
  return (
    <>
      <Path
        d={createTickPath(center, scaleRadius, { stepDeg: 5, length: 7 })}
        stroke={colors.inputBorder}
      />
      <Path
        d={createTickPath(center, scaleRadius, {
          stepDeg: 30,
          length: MAJOR_TICK_LENGTH,
        })}
        stroke={colors.page}
        strokeWidth={1.5}
      />
      {LABELED_AXES_DEG.map(axisDeg => {
        const { x, y } = calculateMeridianPoint(
          center,
          scaleRadius + 15,
          axisDeg,
        );
        return (
          <DiagramText
            key={axisDeg}
            x={x}
            y={y + 4}
            fill={colors.page}
            fontFamily={fonts.medium}
          >
            {axisDeg}
          </DiagramText>
        );
      })}
      <GuidePath
        d={createMeridianPath(center, 0, lineRadius)}
        width={0.8}
        isDashed
      />
      {targetAxisDeg !== null && (
        <GuidePath
          d={createMeridianPath(center, targetAxisDeg, lineRadius)}
          color={colors.gold}
          width={2.5}
        />
      )}
    </>
  );
});
