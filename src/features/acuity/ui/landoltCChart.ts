import { createChartScreen } from '../../../components/chart/ChartScreen';
import { LANDOLT_C } from '../../../core/optotypes/landoltC';
import { LANDOLT_C_METHOD } from '../core/methods';

export default createChartScreen({
  optotypeSet: LANDOLT_C,
  method: LANDOLT_C_METHOD,
  defaultDistanceMm: 3000,
});
