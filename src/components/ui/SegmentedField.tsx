import type { ReactElement } from 'react';

import { FormField } from './FormField';
import type { ChoiceProps } from './option';
import { SegmentedControl } from './SegmentedControl';

/** A segmented control under its visible label. */
export function SegmentedField<Value extends string | number>({
  hint,
  ...choiceProps
}: ChoiceProps<Value> & { hint?: string }): ReactElement {
  return (
    <FormField label={choiceProps.label} hint={hint}>
      <SegmentedControl {...choiceProps} />
    </FormField>
  );
}
