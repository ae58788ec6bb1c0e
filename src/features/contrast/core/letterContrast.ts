import type { ChartModel } from '../../../core/chart/chartModel';
import { drawOptotypes } from '../../../core/chart/drawOptotypes';
import {
  countFittingOptotypes,
  getLineStatus,
  layOutLine,
  type ChartGeometry,
} from '../../../core/chart/lineLayout';
import type { ScoringProtocol } from '../../../core/chart/rowScoring';
import type { DisplayScale } from '../../../core/displayScale';
import { formatCompact, formatDecimal } from '../../../core/formatNumber';
import { createIndexes, type Size } from '../../../core/math';
import { SLOAN_LETTERS } from '../../../core/optotypes/sloan';
import { createRandom } from '../../../core/random';

export const LOG_CS_STEP = 0.15;

/** 0.00 to 2.25 logCS. */
export const CONTRAST_STEPS: readonly number[] = createIndexes(16).map(
  index => (15 * index) / 100,
);

export const LETTER_SIZE_DEG = 2.8;

/** A letter of logMAR 0 subtends 5 arcminutes. */
const LETTER_LOGMAR = Math.log10((60 * LETTER_SIZE_DEG) / 5);
const GAP_RATIO = 0.5;

export const TRIPLET_PROTOCOL: ScoringProtocol = {
  rowLength: 3,
  terminationErrorCount: 2,
};

export function convertToWeberContrast(logCs: number): number {
  return 10 ** -logCs;
}

export function formatLogCs(logCs: number): string {
  return formatDecimal(logCs, 2);
}

/** Two significant figures: "71%", "8.9%", "0.56%". */
export function formatContrastPercent(logCs: number): string {
  const percent = 100 * convertToWeberContrast(logCs);
  return `${formatCompact(Number(percent.toPrecision(2)))}%`;
}

/** A chart of letter triplets of one size, whose contrast falls from level to level. */
export function createContrastModel(
  distanceMm: number,
  scale: DisplayScale,
): ChartModel {
  const countFitting = (geometry: ChartGeometry): number =>
    Math.min(
      TRIPLET_PROTOCOL.rowLength,
      countFittingOptotypes(geometry, LETTER_LOGMAR),
    );

  /** A triplet is wider than a phone, so it stands upright where more of it then fits. */
  function chooseGeometry(fieldSize: Size): ChartGeometry {
    const row = {
      optotypeSet: SLOAN_LETTERS,
      distanceMm,
      scale,
      fieldSize,
      gapRatio: GAP_RATIO,
    };
    const column = { ...row, isVertical: true };
    return countFitting(column) > countFitting(row) ? column : row;
  }

  return {
    levels: CONTRAST_STEPS,
    protocol: TRIPLET_PROTOCOL,
    getStatus: (_, fieldSize) =>
      getLineStatus(chooseGeometry(fieldSize), LETTER_LOGMAR),
    createPage({ level, fieldSize, seed, firstScoredIndex = 0 }) {
      const geometry = chooseGeometry(fieldSize);
      const answers = drawOptotypes(
        SLOAN_LETTERS,
        createRandom(seed + CONTRAST_STEPS.indexOf(level)),
        TRIPLET_PROTOCOL.rowLength,
      ).slice(firstScoredIndex, firstScoredIndex + countFitting(geometry));
      const drawing = layOutLine(geometry, LETTER_LOGMAR, answers);
      return {
        rows: [{ level, logMar: LETTER_LOGMAR, answers, drawing }],
        weberContrast: convertToWeberContrast(level),
      };
    },
  };
}
