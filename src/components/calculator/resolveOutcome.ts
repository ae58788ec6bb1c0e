import type {
  CalculatorDefinition,
  CalculatorResult,
} from './calculatorDefinition';
import type { FormEvaluation } from './evaluateFields';
import type { Fields } from './field';
import type { PendingResult } from './PendingResultCard';

const LISTED_LABEL_LIMIT = 3;

export type Outcome =
  | { result: CalculatorResult; pending?: undefined }
  | { result?: undefined; pending: PendingResult };

function formatLabelList(labels: readonly string[]): string {
  const surplusCount = labels.length - LISTED_LABEL_LIMIT;
  const list = labels.slice(0, LISTED_LABEL_LIMIT).join(', ');
  return surplusCount > 0 ? `${list} and ${surplusCount} more` : list;
}

export function resolveOutcome<FieldSet extends Fields>(
  definition: CalculatorDefinition<FieldSet>,
  { values, errors, missingLabels }: FormEvaluation<FieldSet>,
): Outcome {
  if (errors.length > 0) {
    const message = `Check: ${formatLabelList(errors.map(error => error.label))}`;
    return { pending: { title: 'No result', message, isError: true } };
  }
  if (!values) {
    const message = `Still needed: ${formatLabelList(missingLabels)}`;
    return {
      pending: { title: 'The result appears here', message, isError: false },
    };
  }
  const result = definition.calculate(values);
  return 'blockedMessage' in result
    ? {
        pending: {
          title: 'No result',
          message: result.blockedMessage,
          isError: true,
        },
      }
    : { result };
}
