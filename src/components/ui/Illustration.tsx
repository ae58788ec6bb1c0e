import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

interface IllustrationProps {
  /** Describes the picture to screen readers. */
  label: string;
  /** The drawing's own coordinate size. */
  width: number;
  height: number;
  /** In dp; defaults to 1.3 times `width`. */
  maxWidth?: number;
  children: ReactNode;
}

/** A diagram that scales to the available width. Never for a true-size stimulus. */
export function Illustration({
  label,
  width,
  height,
  maxWidth = 1.3 * width,
  children,
}: IllustrationProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { maxWidth }]}
    >
      <View style={{ aspectRatio: width / height }}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${width} ${height}`}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center' },
});
