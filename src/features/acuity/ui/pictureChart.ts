import { PICTURES } from '../../../core/optotypes/pictures';
import { PICTURE_METHOD } from '../core/methods';
import { createMatchingChartScreen } from './MatchingChartScreen';

export default createMatchingChartScreen(PICTURES, PICTURE_METHOD);
