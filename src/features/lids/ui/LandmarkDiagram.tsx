import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useToneColors } from '../../../components/ui/ToneContext';
import type { Point } from '../../../core/math';
import type { Landmark, LidStep } from '../core/lidSteps';

const WIDTH = 76;
const HEIGHT = 48;
const IRIS_RADIUS = 12;

/** From the reflex of a right eye, whose nose is on the right. */
const POSITIONS: Record<Landmark, Point> = {
  reflex: { x: 0, y: 0 },
  upperLid: { x: 0, y: -17 },
  lowerLid: { x: 0, y: 17 },
  nasalLimbus: { x: IRIS_RADIUS, y: 0 },
  temporalLimbus: { x: -IRIS_RADIUS, y: 0 },
  innerCanthus: { x: 32, y: 0 },
  outerCanthus: { x: -32, y: 0 },
  upperLimbus: { x: 0, y: -IRIS_RADIUS },
  lowerLimbus: { x: 0, y: IRIS_RADIUS },
};

/** Shows where the point of `step` lies on the eye, as the examiner sees it. */
export function LandmarkDiagram({
  step: { eye, landmark },
}: {
  step: LidStep;
}): ReactElement {
  const { secondary, accent, well } = useToneColors();
  const { x, y } = POSITIONS[landmark];
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <G transform={`translate(${WIDTH / 2} ${HEIGHT / 2})`}>
        <Path
          d="M-32 0Q0 -34 32 0Q0 34 -32 0Z"
          fill="none"
          stroke={secondary}
          strokeLinejoin="round"
        />
        <Circle r={IRIS_RADIUS} fill={well} stroke={secondary} />
        <Circle cx={eye === 'right' ? x : -x} cy={y} r={4} fill={accent} />
      </G>
    </Svg>
  );
}
