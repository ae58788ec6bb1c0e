import { createChartScreen } from '../../../components/chart/ChartScreen';
import { NUMBERS } from '../../../core/optotypes/numbers';
import { NUMBER_METHOD } from '../core/methods';

export default createChartScreen({
  optotypeSet: NUMBERS,
  method: NUMBER_METHOD,
  defaultDistanceMm: 3000,
});
