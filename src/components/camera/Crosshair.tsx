import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Point } from '../../core/math';
import { colors } from '../../theme';
import { createCenteringTransform } from './StillView';

const SIZE = 44;

/** A ring and four arms. The centre is open, so that the marked pixel stays visible. */
const PATH =
  'M22 2V18M22 26V42M2 22H18M26 22H42M8 22a14 14 0 1 0 28 0a14 14 0 1 0 -28 0';

export function Crosshair({ center }: { center: Point }): ReactElement {
  return (
    <View
      style={[
        styles.crosshair,
        { transform: createCenteringTransform(center, SIZE, SIZE) },
      ]}
    >
      <Svg width={SIZE} height={SIZE} aria-hidden>
        {/* The dark outline shows on sclera, the gold on iris. */}
        <Path d={PATH} fill="none" stroke={colors.night} strokeWidth={3} />
        <Path d={PATH} fill="none" stroke={colors.gold} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  crosshair: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
