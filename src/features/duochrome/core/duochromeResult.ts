import { EYE_LABELS } from '../../../core/eye';
import { formatDecimal } from '../../../core/formatNumber';
import type { TestedEye } from '../../../types/records';
import type { ResultSummary } from '../../../types/result';

export type DuochromeResponse = 'red' | 'equal' | 'green';

export const RESPONSE_LABELS: Record<DuochromeResponse, string> = {
  red: 'Red clearer',
  equal: 'Equal',
  green: 'Green clearer',
};

const INTERPRETATIONS: Record<
  DuochromeResponse,
  { description: string; step: string }
> = {
  red: {
    description:
      'The focus lies in front of the retina: too much plus, or too little minus.',
    step: '−0.25 D',
  },
  equal: {
    description: 'Red and green focus equally far either side of the retina.',
    step: 'None',
  },
  green: {
    description:
      'The focus lies behind the retina: too much minus, or too little plus.',
    step: '+0.25 D',
  },
};

export function summarizeDuochrome(
  response: DuochromeResponse,
  eye: TestedEye,
  distanceMm: number,
): ResultSummary {
  const { description, step } = INTERPRETATIONS[response];
  return {
    title: `Duochrome · ${EYE_LABELS[eye]}`,
    value: RESPONSE_LABELS[response],
    description,
    readings: [{ label: 'Usual next sphere step', value: step }],
    notes: [
      `Balance focuses the eye on the screen. With accommodation relaxed, that takes ${formatDecimal(1000 / distanceMm, 2)} D more plus than far distance does.`,
      'The test is unreliable with acuity worse than 6/9.',
    ],
  };
}
