import type { ReactNode } from 'react';

import type { MethodSource, ResultSummary } from '../../types/result';
import type { ToolParams } from '../../types/tool';
import type { Fields, FieldTexts, FieldValues } from './field';

/** Opens another tool with some of its fields filled in. */
export interface ToolLink {
  toolId: string;
  /** Says what carries over. */
  description: string;
  params?: ToolParams;
}

export interface CalculatorResult {
  summary: ResultSummary;
  /** Shown under the card and not saved. Put a picture that should be saved in `summary.drawings`. */
  diagram?: ReactNode;
  links?: readonly ToolLink[];
}

/** Valid inputs for which the method gives no answer, such as a value outside its table. */
export interface BlockedResult {
  blockedMessage: string;
}

export interface CalculatorForm<FieldSet extends Fields> {
  texts: FieldTexts;
  partialValues: Partial<FieldValues<FieldSet>>;
  updateTexts: (changes: FieldTexts) => void;
}

export interface CalculatorDefinition<FieldSet extends Fields> {
  /** In display order. A route's `params` fill the fields of the same name. */
  fields: FieldSet;
  method: MethodSource;
  /** Replaces `method` where the answers so far choose another, complete or not. */
  selectMethod?: (
    partialValues: Partial<FieldValues<FieldSet>>,
  ) => MethodSource | undefined;
  /** Called only when every visible field is valid. */
  calculate: (
    values: FieldValues<FieldSet>,
  ) => CalculatorResult | BlockedResult;
  /** Above the fields. */
  renderHeader?: (form: CalculatorForm<FieldSet>) => ReactNode;
  /** Between the fields and the result, complete or not. */
  renderProgress?: (form: CalculatorForm<FieldSet>) => ReactNode;
  /** Under the result, complete or not: the tool's reference tables. */
  renderReference?: (form: CalculatorForm<FieldSet>) => ReactNode;
}
