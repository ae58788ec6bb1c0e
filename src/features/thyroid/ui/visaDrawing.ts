import { createIndexes } from '../../../core/math';
import { createBoxPath } from '../../../core/shapePath';
import { colors } from '../../../theme';
import type { VectorDrawing } from '../../../types/result';
import type { VisaSection } from '../core/visa';

const ROW_HEIGHT = 30;
const CELL_PITCH = 27;

/** One row of cells for each section, with a filled cell for each point. */
export function createVisaDrawing(
  sections: readonly VisaSection[],
): VectorDrawing {
  const getRowY = (rowIndex: number): number => 26 + ROW_HEIGHT * rowIndex;
  return {
    caption: 'Points in each section, in order of priority.',
    width: 340,
    height: getRowY(sections.length) - 4,
    backgroundColor: colors.surface,
    paths: sections.flatMap(({ points, maximumPoints }, rowIndex) =>
      createIndexes(maximumPoints).map(index => ({
        d: createBoxPath(66 + CELL_PITCH * index, getRowY(rowIndex), 23, 18, 6),
        fill: index < points ? colors.espressoLight : colors.page,
        stroke: index < points ? colors.espressoLight : colors.inputBorder,
        strokeWidth: 1,
      })),
    ),
    labels: sections.map(({ name }, rowIndex) => ({
      text: name.charAt(0),
      x: 30,
      y: getRowY(rowIndex),
      size: 16,
      color: colors.heading,
    })),
  };
}
