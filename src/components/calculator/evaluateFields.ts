import type { LabeledValue } from '../../types/result';
import type { Field, Fields, FieldTexts, FieldValues } from './field';

export interface FormEvaluation<FieldSet extends Fields> {
  visibleFields: [name: string, field: Field<unknown>][];
  /** The valid values so far. */
  partialValues: Partial<FieldValues<FieldSet>>;
  /** Null while a visible field is empty or invalid. */
  values: FieldValues<FieldSet> | null;
  missingLabels: string[];
  errors: { label: string; message: string }[];
  inputs: LabeledValue[];
}

export function evaluateFields<FieldSet extends Fields>(
  fields: FieldSet,
  texts: FieldTexts,
): FormEvaluation<FieldSet> {
  const visibleFields = Object.entries(fields).filter(
    ([, field]) => field.isVisible?.(texts) ?? true,
  );
  const validValues: Record<string, unknown> = {};
  const missingLabels: string[] = [];
  const errors: FormEvaluation<FieldSet>['errors'] = [];
  const inputs: LabeledValue[] = [];
  let sectionTitle: string | undefined;

  for (const [name, field] of visibleFields) {
    sectionTitle = field.sectionTitle ?? sectionTitle;
    const label = sectionTitle
      ? `${sectionTitle} · ${field.label}`
      : field.label;
    const state = field.parse(texts[name] ?? '', texts);
    if (state.status === 'empty') {
      missingLabels.push(label);
    } else if (state.status === 'invalid') {
      errors.push({ label, message: state.message });
    } else {
      validValues[name] = state.value;
      if (state.displayText !== null) {
        inputs.push({ label, value: state.displayText });
      }
    }
  }

  // Each entry of validValues came from the parser of the field with that name.
  const values = validValues as FieldValues<FieldSet>;
  const isComplete = missingLabels.length === 0 && errors.length === 0;
  return {
    visibleFields,
    partialValues: values,
    values: isComplete ? values : null,
    missingLabels,
    errors,
    inputs,
  };
}
