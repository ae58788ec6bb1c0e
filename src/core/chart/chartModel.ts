import type { Size } from '../math';
import type { Answer } from '../optotypes/optotype';
import type { LineDrawing, LineStatus } from './lineLayout';
import type { ScoringProtocol } from './rowScoring';

export type ChartLayout = 'single' | 'line' | 'multiLine';

export interface PageRequest {
  level: number;
  fieldSize: Size;
  /** One seed gives one set of targets at each level. */
  seed: number;
  /** While scoring: shows this level alone, from this target onwards. */
  firstScoredIndex?: number;
}

export interface PageRow {
  level: number;
  /** The size of the targets. */
  logMar: number;
  /** In reading order. */
  answers: readonly Answer[];
  drawing: LineDrawing;
}

/** Everything in the patient's field at one moment. */
export interface ChartPage {
  rows: readonly PageRow[];
  /** From 0 to 1. Below 1, the rows must be `outline` paths. */
  weberContrast: number;
  isRightToLeft?: boolean;
}

/** What the chart engine needs to know about a chart. A level is a logMAR or a logCS. */
export interface ChartModel {
  /** Easiest first. */
  levels: readonly number[];
  protocol: ScoringProtocol;
  getStatus: (level: number, fieldSize: Size) => LineStatus;
  /** `request.level` must be drawable. */
  createPage: (request: PageRequest) => ChartPage;
}
