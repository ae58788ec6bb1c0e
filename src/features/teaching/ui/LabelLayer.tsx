import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { DiagramText } from '../../../components/ui/DiagramText';
import { colors } from '../../../theme';
import {
  formatEllipse,
  formatPolyline,
  mergePaths,
} from '../core/drawing/paths';
import {
  LABEL_FONT_SIZE,
  LABEL_LINE_HEIGHT,
  layOutLabels,
} from '../core/labelLayout';
import type { Label } from '../core/picture';

const BASELINE_OFFSET = 12;

export function LabelLayer({
  labels,
}: {
  labels: readonly Label[];
}): ReactElement {
  const boxes = layOutLabels(labels);
  const leaders = mergePaths(boxes, ({ leaderStart, label }) =>
    formatPolyline([leaderStart, label.anchor]),
  );
  return (
    <>
      <Path
        d={leaders}
        fill="none"
        stroke={colors.page}
        strokeOpacity={0.6}
        strokeWidth={2.2}
      />
      <Path
        d={leaders}
        fill="none"
        stroke={colors.espresso}
        strokeWidth={0.9}
      />
      <Path
        d={mergePaths(labels, ({ anchor }) => formatEllipse(anchor, 2.2))}
        fill={colors.espresso}
        stroke={colors.page}
        strokeWidth={0.9}
      />
      {boxes.flatMap(({ label, lines, x, y, width }) =>
        lines.map((line, index) => (
          <DiagramText
            key={`${label.text}-${index}`}
            x={x + width / 2}
            y={y + BASELINE_OFFSET + index * LABEL_LINE_HEIGHT}
            fontSize={LABEL_FONT_SIZE}
          >
            {line}
          </DiagramText>
        )),
      )}
    </>
  );
}
