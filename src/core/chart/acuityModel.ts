import type { Size } from '../math';
import { createRandom } from '../random';
import type {
  ChartLayout,
  ChartModel,
  PageRequest,
  PageRow,
} from './chartModel';
import { drawOptotypes, OPTOTYPES_PER_LINE } from './drawOptotypes';
import {
  calculateOptotypeSizeDp,
  countFittingOptotypes,
  getLineStatus,
  layOutLine,
  type ChartGeometry,
} from './lineLayout';
import type { ScoringProtocol } from './rowScoring';
import { stackRows } from './stackRows';

export const ACUITY_PROTOCOL: ScoringProtocol = {
  rowLength: OPTOTYPES_PER_LINE,
  terminationErrorCount: 4,
};

export interface AcuityModelOptions extends Omit<ChartGeometry, 'fieldSize'> {
  /** logMAR values, largest first. */
  levels: readonly number[];
  layout: ChartLayout;
  weberContrast?: number;
}

/** A chart whose optotypes shrink from level to level. */
export function createAcuityModel({
  levels,
  layout,
  weberContrast = 1,
  ...options
}: AcuityModelOptions): ChartModel {
  const createGeometry = (fieldSize: Size): ChartGeometry => ({
    ...options,
    fieldSize,
    // In the multi-line view the neighbouring rows do the crowding.
    hasCrowding: options.hasCrowding && layout !== 'multiLine',
  });

  function createRows({
    level: firstLevel,
    fieldSize,
    seed,
    firstScoredIndex,
  }: PageRequest): PageRow[] {
    const geometry = createGeometry(fieldSize);
    const visibleLevels =
      layout === 'multiLine' && firstScoredIndex === undefined
        ? levels.filter(
            level =>
              level <= firstLevel &&
              getLineStatus(geometry, level) === 'drawable',
          )
        : [firstLevel];
    // ETDRS spacing: the gap between two rows is the height of the smaller one.
    const extents = visibleLevels.map(level => {
      const heightDp = calculateOptotypeSizeDp(geometry, level);
      return { level, heightDp, gapAboveDp: heightDp };
    });
    return stackRows(extents, fieldSize).map(({ level, centerY }) => {
      const startIndex = firstScoredIndex ?? 0;
      const count =
        layout === 'single' ? 1 : countFittingOptotypes(geometry, level);
      const answers = drawOptotypes(
        options.optotypeSet,
        createRandom(seed + levels.indexOf(level)),
      ).slice(startIndex, startIndex + count);
      const center = { x: fieldSize.width / 2, y: centerY };
      const drawing = layOutLine(geometry, level, answers, center);
      return { level, logMar: level, answers, drawing };
    });
  }

  return {
    levels,
    protocol: ACUITY_PROTOCOL,
    getStatus: (level, fieldSize) =>
      getLineStatus(createGeometry(fieldSize), level),
    createPage: request => ({
      rows: createRows(request),
      weberContrast,
      isRightToLeft: options.optotypeSet.isRightToLeft,
    }),
  };
}
