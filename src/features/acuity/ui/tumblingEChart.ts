import { createChartScreen } from '../../../components/chart/ChartScreen';
import { TUMBLING_E } from '../../../core/optotypes/tumblingE';
import { TUMBLING_E_METHOD } from '../core/methods';

export default createChartScreen({
  optotypeSet: TUMBLING_E,
  method: TUMBLING_E_METHOD,
  defaultDistanceMm: 3000,
});
