import { colors } from '../../theme';
import type { VectorDrawing } from '../../types/result';

const WIDTH = 320;
const MARGIN = 10;
const GAP = 3;

/** A graded scale with a marker on one level. A line break in a label starts a second line. */
export function createLevelDrawing(
  levelLabels: readonly string[],
  selectedIndex: number,
  caption: string,
): VectorDrawing {
  const levelWidth = (WIDTH - 2 * MARGIN) / levelLabels.length;
  const getCenterX = (index: number): number =>
    MARGIN + (index + 0.5) * levelWidth;
  const labelLines = levelLabels.map(label => label.split('\n'));
  const barWidth = levelWidth - GAP;
  return {
    caption,
    width: WIDTH,
    height: 48 + 13 * Math.max(...labelLines.map(lines => lines.length)),
    backgroundColor: colors.surface,
    paths: [
      ...levelLabels.map((_, index) => ({
        d: `M${getCenterX(index) - barWidth / 2} 22h${barWidth}v10h${-barWidth}z`,
        fill: index === selectedIndex ? colors.espresso : colors.inputBorder,
      })),
      { d: `M${getCenterX(selectedIndex)} 18l-6-8h12z`, fill: colors.goldDeep },
    ],
    labels: labelLines.flatMap((lines, index) =>
      lines.map((text, lineIndex) => ({
        text,
        x: getCenterX(index),
        y: 45 + 13 * lineIndex,
        size: 11,
        color: index === selectedIndex ? colors.text : colors.secondary,
      })),
    ),
  };
}
