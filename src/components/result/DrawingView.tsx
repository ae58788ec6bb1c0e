import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { spacing } from '../../theme';
import type { VectorDrawing } from '../../types/result';
import { DiagramText } from '../ui/DiagramText';
import { Illustration } from '../ui/Illustration';
import { memoizeByValue } from '../ui/memoizeByValue';
import { Typography } from '../ui/Typography';

/** Moves a baseline so that digits and capitals are centred on their y. */
const BASELINE_OFFSET_EM = 0.35;

export const DrawingView = memoizeByValue(function DrawingViewContent({
  drawing,
}: {
  drawing: VectorDrawing;
}): ReactElement {
  const {
    caption,
    width,
    height,
    backgroundColor,
    paths,
    labels = [],
  } = drawing;
  return (
    <View style={styles.figure}>
      <Illustration
        label={caption}
        width={width}
        height={height}
        maxWidth={380}
      >
        <Rect
          width={width}
          height={height}
          rx={width / 40}
          fill={backgroundColor}
        />
        {paths.map((path, index) => (
          <Path
            key={index}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
            {...path}
          />
        ))}
        {labels.map(({ text, x, y, size, color }, index) => (
          <DiagramText
            key={index}
            x={x}
            y={y + BASELINE_OFFSET_EM * size}
            fontSize={size}
            fill={color}
          >
            {text}
          </DiagramText>
        ))}
      </Illustration>
      <Typography variant="caption" color="secondary" align="center">
        {caption}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { gap: spacing.sm },
});
