import type { ReactNode } from 'react';

import type { ChartModel } from '../../core/chart/chartModel';
import type { RowScore } from '../../core/chart/rowScoring';
import type { TestDistance } from '../../hooks/useTestDistance';
import type { TestedEye } from '../../types/records';
import type {
  LabeledValue,
  MethodSource,
  ResultSummary,
} from '../../types/result';
import type { ToolDefinition } from '../../types/tool';
import type { BarAction } from '../stimulus/ActionBar';

export interface ChartViewProps {
  tool: ToolDefinition;
  method: MethodSource;
  model: ChartModel;
  distance: TestDistance;
  level: number;
  onLevelChange: (level: number) => void;
  /** What a level is called on screen: "Line", "Step". */
  levelName: string;
  formatLevel: (level: number) => string;
  listReadings: (level: number) => LabeledValue[];
  summarizeScore: (score: RowScore, eye: TestedEye) => ResultSummary;
  /** Saved with a score, after the eye, correction, distance and calibration state. */
  conditions?: readonly LabeledValue[];
  /** Shown with a score, after its own warnings. */
  warnings?: readonly string[];
  isMirrored?: boolean;
  forcesMaxBrightness?: boolean;
  /** The chart's own action. The bar has room for one. */
  action?: BarAction;
  /** A pill for the level on screen, which stays during scoring. */
  getLevelPillLabel?: (level: number) => string;
  /** Left out during scoring, like `settingsForm`, so that the conditions cannot change. */
  pills?: ReactNode;
  settingsForm?: ReactNode;
  /** Drawn under the strip's labels, across the width of all levels. */
  stripScale?: ReactNode;
}
