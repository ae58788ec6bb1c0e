import { EYE_LABELS } from '../../../core/eye';
import { formatDecimal, formatSigned } from '../../../core/formatNumber';
import type { ResultContent, TestedEye } from '../../../types/records';
import { drawArrangementPlot } from './arrangementPlot';
import { COLOR_ARRANGEMENT_METHOD, SCREEN_COLOR_NOTE } from './methods';
import {
  classifyArrangement,
  scoreArrangement,
  type ArrangementPattern,
} from './scoreArrangement';

interface PatternText {
  value: string;
  description: string;
}

const PERFECT_ORDER_TEXT: PatternText = {
  value: 'Perfect order',
  description: 'Every cap is in sequence. A mild deficiency is not excluded.',
};

const PATTERN_TEXTS: Record<ArrangementPattern, PatternText> = {
  withinLimit: {
    value: 'Within the limit',
    description: 'Some caps are out of order, but C is not above 1.78.',
  },
  nonSelective: {
    value: 'Errors with no axis',
    description: 'C is above 1.78, and S is under 2.',
  },
  unclassified: {
    value: 'Unclassified axis',
    description:
      'The errors follow one axis, outside the protan, deutan and tritan ranges.',
  },
  protan: {
    value: 'Protan pattern',
    description: 'The errors follow the protan red-green axis.',
  },
  deutan: {
    value: 'Deutan pattern',
    description: 'The errors follow the deutan red-green axis.',
  },
  tritan: {
    value: 'Tritan pattern',
    description: 'The errors follow the blue-yellow axis.',
  },
};

export function createArrangementResult(
  order: readonly number[],
  eye: TestedEye,
): ResultContent {
  const score = scoreArrangement(order);
  const isPerfect = order.every((capNumber, index) => capNumber === index + 1);
  return {
    inputs: [
      { label: 'Eye', value: EYE_LABELS[eye] },
      { label: 'Cap order', value: order.join(' ') },
    ],
    outputs: {
      title: `Cap arrangement · ${EYE_LABELS[eye]}`,
      ...(isPerfect
        ? PERFECT_ORDER_TEXT
        : PATTERN_TEXTS[classifyArrangement(score)]),
      readings: [
        { label: 'C-index', value: formatDecimal(score.confusionIndex, 2) },
        { label: 'S-index', value: formatDecimal(score.selectivityIndex, 2) },
        { label: 'Angle', value: `${formatSigned(score.angleDeg, 1)}°` },
        { label: 'Major radius', value: formatDecimal(score.majorRadius, 1) },
        { label: 'Minor radius', value: formatDecimal(score.minorRadius, 1) },
        { label: 'Total error', value: formatDecimal(score.totalError, 1) },
      ],
      drawings: [drawArrangementPlot(order)],
      notes: [
        'The screen colours approximate the D-15 caps and have no clinical validation.',
        SCREEN_COLOR_NOTE,
      ],
    },
    method: COLOR_ARRANGEMENT_METHOD,
  };
}
