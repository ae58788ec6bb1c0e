import { HOTV_LETTERS } from '../../../core/optotypes/hotv';
import { HOTV_METHOD } from '../core/methods';
import { createMatchingChartScreen } from './MatchingChartScreen';

export default createMatchingChartScreen(HOTV_LETTERS, HOTV_METHOD);
