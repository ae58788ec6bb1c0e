import type { OptotypeSet } from '../../core/optotypes/optotype';
import type { DistanceRange } from '../../types/distance';
import type { MethodSource } from '../../types/result';
import type { ChartSettings } from './chartSettings';

export interface ChartDefinition {
  optotypeSet: OptotypeSet;
  method: MethodSource;
  defaultDistanceMm: number;
  /** Defaults to 0.3 to 6 m. */
  distanceRange?: DistanceRange;
  defaultSettings?: Partial<
    Pick<ChartSettings, 'lineLogMar' | 'layout' | 'hasCrowding'>
  >;
}
