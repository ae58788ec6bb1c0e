import type { MethodSource } from '../../../types/result';
import { BLINK_NORMS, formatNormRange } from './blinkRate';

export const BLINK_RATE_METHOD: MethodSource = {
  name: 'Bentivoglio; Doughty',
  verification: 'crossChecked',
  paragraphs: [
    'You count the blinks: the camera only shows the patient and records nothing. The rate depends on what the patient is doing, so it is compared with the adult range for that activity.',
  ],
  formulas: ['Blinks per minute = 60 × blinks ÷ seconds'],
  tables: [
    {
      title: 'Blinks per minute in adults',
      columns: ['Activity', 'Mean', '95% range'],
      rows: Object.values(BLINK_NORMS).map(norm => [
        norm.label,
        String(norm.meanPerMinute),
        formatNormRange(norm),
      ]),
      footnote: 'Means from Bentivoglio, ranges from Doughty.',
    },
  ],
  appRules: [
    'A rate at either limit of the range is within it.',
    'No range is applied under 10 years, because young children blink far less.',
    'A count that is interrupted gives no rate.',
  ],
  citations: [
    'Bentivoglio AR et al. Mov Disord 1997;12:1028-1034.',
    'Doughty MJ. Optom Vis Sci 2001;78:712-725.',
  ],
};
