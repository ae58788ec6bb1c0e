import type { OptotypeSet } from '../../core/optotypes/optotype';
import type { MethodSource } from '../../types/result';

export interface ChartDefinition {
  optotypeSet: OptotypeSet;
  method: MethodSource;
  defaultDistanceMm: number;
  hasCrowdingByDefault?: boolean;
}
