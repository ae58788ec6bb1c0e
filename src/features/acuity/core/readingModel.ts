import type { AcuityModelOptions } from '../../../core/chart/acuityModel';
import type { ChartModel } from '../../../core/chart/chartModel';
import {
  EDGE_MARGIN_DP,
  type LineStatus,
} from '../../../core/chart/lineLayout';
import {
  calculateOptotypeHeightMm,
  isBelowResolution,
} from '../../../core/chart/optotypeSize';
import { stackRows } from '../../../core/chart/stackRows';
import { convertMmToDp } from '../../../core/displayScale';
import type { Size } from '../../../core/math';
import { createRandom, shuffleItems } from '../../../core/random';
import { requireDefined } from '../../../core/requireDefined';
import { drawTextBlock, wrapSentence, type TextBlock } from './readingLayout';
import { READING_SENTENCES } from './readingSentences';

type ReadingModelOptions = Pick<
  AcuityModelOptions,
  'levels' | 'layout' | 'distanceMm' | 'scale'
>;

/** A chart with one sentence a level, whose x-height is that level's letter height. */
export function createReadingModel({
  levels,
  layout,
  distanceMm,
  scale,
}: ReadingModelOptions): ChartModel {
  const getXHeightDp = (level: number): number =>
    convertMmToDp(calculateOptotypeHeightMm(distanceMm, level), scale);
  const getMaxWidthDp = ({ width }: Size): number => width - 2 * EDGE_MARGIN_DP;
  const wrapAtLevel = (
    sentence: string,
    level: number,
    fieldSize: Size,
  ): TextBlock =>
    wrapSentence(sentence, getXHeightDp(level), getMaxWidthDp(fieldSize));

  /** Every sentence must fit, so that a new sentence never changes the status. */
  function getStatus(level: number, fieldSize: Size): LineStatus {
    if (isBelowResolution(distanceMm, level, scale)) {
      return 'belowResolution';
    }
    const fitsField = READING_SENTENCES.every(sentence => {
      const { widthDp, heightDp } = wrapAtLevel(sentence, level, fieldSize);
      return widthDp <= fieldSize.width && heightDp <= fieldSize.height;
    });
    return fitsField ? 'drawable' : 'tooLarge';
  }

  return {
    levels,
    protocol: { rowLength: 1, terminationErrorCount: 1 },
    getStatus,
    createPage({ level: firstLevel, fieldSize, seed, firstScoredIndex }) {
      const sentences = shuffleItems(READING_SENTENCES, createRandom(seed));
      const getSentence = (level: number): string =>
        requireDefined(sentences[levels.indexOf(level)], `sentence ${level}`);
      const getBlock = (level: number): TextBlock =>
        wrapAtLevel(getSentence(level), level, fieldSize);
      const showsManyLevels =
        layout === 'multiLine' && firstScoredIndex === undefined;
      const extents = levels
        .filter(level =>
          showsManyLevels
            ? level <= firstLevel && getStatus(level, fieldSize) === 'drawable'
            : level === firstLevel,
        )
        .map(level => ({
          level,
          heightDp: getBlock(level).heightDp,
          gapAboveDp: 2 * getXHeightDp(level),
        }));
      const rows = stackRows(extents, fieldSize).map(({ level, centerY }) => ({
        level,
        logMar: level,
        answers: [{ name: getSentence(level) }],
        drawing: drawTextBlock(getBlock(level), {
          x: fieldSize.width / 2,
          y: centerY,
        }),
      }));
      return { rows, weberContrast: 1 };
    },
  };
}
