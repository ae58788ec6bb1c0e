import { createChartScreen } from '../../../components/chart/ChartScreen';
import { ARABIC_LETTERS } from '../../../core/optotypes/arabic';
import { ARABIC_METHOD } from '../core/methods';

export default createChartScreen({
  optotypeSet: ARABIC_LETTERS,
  method: ARABIC_METHOD,
  defaultDistanceMm: 3000,
});
