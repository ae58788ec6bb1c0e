import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { CornerGuides } from '../../../components/camera/CornerGuides';
import { GuidePath } from '../../../components/motion/GuidePath';
import { LevelLayer } from '../../../components/motion/LevelLayer';
import type { Size } from '../../../core/math';
import type { TiltSource } from '../../../hooks/useDeviceTilt';
import { colors, spacing } from '../../../theme';

interface PostureOverlayProps {
  size: Size;
  tilt: TiltSource;
  guide: 'shoulders' | 'face';
}

/** The white guide is fixed to the screen; the dashed gold horizon is level to gravity. */
export function PostureOverlay({
  size,
  tilt,
  guide,
}: PostureOverlayProps): ReactElement {
  const x = size.width / 2;
  const y = size.height / 2;
  const radius = Math.floor(Math.min(x, 1.3 * y)) - spacing.lg;
  const unit = Math.min(x, y) / 10;
  const eyeTicks = [-1, 1]
    .map(side => `M${x + side * 3 * unit} ${y - unit}v${2 * unit}`)
    .join('');
  const guidePaths = {
    face: `M${x - radius} ${y}h${2 * radius}M${x} ${y - 6 * unit}v${14 * unit}${eyeTicks}`,
    shoulders: [-1, 1]
      .map(
        side =>
          `M${x + side * 2.4 * unit} ${y + 5 * unit}q0 ${1.2 * unit} ${side * 2.6 * unit} ${1.6 * unit}` +
          `q${side * 3 * unit} ${0.4 * unit} ${side * 3 * unit} ${2.4 * unit}`,
      )
      .join(''),
  };
  return (
    <>
      <LevelLayer tilt={tilt} center={{ x, y }} radius={radius}>
        <GuidePath
          d={`M2 ${radius}H${2 * radius - 2}`}
          color={colors.gold}
          isDashed
        />
      </LevelLayer>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <CornerGuides
          rect={{
            x: spacing.md,
            y: spacing.md,
            width: size.width - 2 * spacing.md,
            height: size.height - 2 * spacing.md,
          }}
        />
        <GuidePath d={guidePaths[guide]} width={2} />
      </Svg>
    </>
  );
}
