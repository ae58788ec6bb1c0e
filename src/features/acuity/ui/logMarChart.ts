import { createChartScreen } from '../../../components/chart/ChartScreen';
import { SLOAN_LETTERS } from '../../../core/optotypes/sloan';
import { SLOAN_METHOD } from '../core/methods';

export default createChartScreen({
  optotypeSet: SLOAN_LETTERS,
  method: SLOAN_METHOD,
  defaultDistanceMm: 3000,
});
