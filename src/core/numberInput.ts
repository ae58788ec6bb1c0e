import { appendUnit, formatCompact } from './formatNumber';
import { normalizeNumericText, parseDecimal } from './parseDecimal';

export interface NumberRule {
  /** The field's name as the user sees it, used in messages. */
  label: string;
  unit?: string;
  min: number;
  max: number;
  isInteger?: boolean;
}

export type InputState<Value> =
  | { status: 'empty' }
  | {
      status: 'invalid';
      message: string;
      /** True when further typing could still make the text valid. */
      isIncomplete?: boolean;
    }
  | {
      status: 'valid';
      value: Value;
      /** The value as a saved result lists it; null leaves it out. */
      displayText: string | null;
    };

function formatRuleValue(value: number, rule: NumberRule): string {
  return `${rule.min < 0 && value > 0 ? '+' : ''}${formatCompact(value)}`;
}

function formatLimits(rule: NumberRule, conjunction: string): string {
  const limits = [rule.min, rule.max].map(limit =>
    formatRuleValue(limit, rule),
  );
  return appendUnit(limits.join(` ${conjunction} `), rule.unit);
}

/** "18 to 35 mm". */
export function formatRange(rule: NumberRule): string {
  return formatLimits(rule, 'to');
}

export function validateNumber(
  text: string,
  rule: NumberRule,
): InputState<number> {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') {
    return { status: 'empty' };
  }
  const value = parseDecimal(normalizedText);
  const limits = formatLimits(rule, 'and');
  if (value === null) {
    return {
      status: 'invalid',
      message: `${rule.label} must be a number between ${limits}`,
      isIncomplete: /^[+-]?\.?$/.test(normalizedText),
    };
  }
  if (value < rule.min || value > rule.max) {
    return {
      status: 'invalid',
      message: `${rule.label} must be between ${limits}`,
      isIncomplete:
        value >= 0 && value < rule.min && (value < 1 || value * 10 <= rule.max),
    };
  }
  if (rule.isInteger && !Number.isInteger(value)) {
    return {
      status: 'invalid',
      message: `${rule.label} must be a whole number between ${limits}`,
    };
  }
  return {
    status: 'valid',
    value,
    displayText: appendUnit(formatRuleValue(value, rule), rule.unit),
  };
}

/** The action of the +/− control: a negative text becomes positive, any other negative. */
export function toggleSign(text: string): string {
  const normalizedText = normalizeNumericText(text);
  const magnitude = normalizedText.replace(/^[+-]/, '');
  return (normalizedText.startsWith('-') ? '+' : '\u2212') + magnitude;
}
