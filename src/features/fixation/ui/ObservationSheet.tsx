import { useState, type ReactElement } from 'react';

import { SaveResultButtons } from '../../../components/result/SaveResultButtons';
import { FormField } from '../../../components/ui/FormField';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Sheet } from '../../../components/ui/Sheet';
import { Typography } from '../../../components/ui/Typography';
import { TESTED_EYE_OPTIONS } from '../../../core/eye';
import type { ResultDraft, TestedEye } from '../../../types/records';
import {
  summarizeObservations,
  type ObservationForm,
  type Observations,
} from '../core/observations';

interface ObservationSheetProps extends Omit<ResultDraft, 'outputs'> {
  form: ObservationForm;
  isOpen: boolean;
  onClose: () => void;
}

/** Records and saves a response. Entries are kept while the sheet is closed, until they are saved. */
export function ObservationSheet({
  form,
  isOpen,
  onClose,
  ...draft
}: ObservationSheetProps): ReactElement {
  const [eye, setEye] = useState<TestedEye | null>(null);
  const [observations, setObservations] = useState<Observations>({});
  const outputs = eye && summarizeObservations(form, observations, eye);

  function toggleChoice(label: string, choice: string): void {
    setObservations({
      ...observations,
      [label]: observations[label] === choice ? undefined : choice,
    });
  }

  function clearForm(): void {
    setEye(null);
    setObservations({});
    onClose();
  }

  return (
    <>
      <Sheet title={form.title} isOpen={isOpen} onClose={onClose}>
        <SegmentedControl
          label="Eye tested"
          options={TESTED_EYE_OPTIONS}
          value={eye}
          onChange={setEye}
        />
        {form.items.map(({ label, choices }) => (
          <FormField key={label} label={label}>
            <SegmentedControl
              label={label}
              options={choices.map(value => ({ value, label: value }))}
              value={observations[label] ?? null}
              onChange={choice => toggleChoice(label, choice)}
            />
          </FormField>
        ))}
        <Typography variant="caption" color="secondary">
          {outputs
            ? `Saved with: ${draft.inputs.map(({ value }) => value).join(' · ')}`
            : 'Choose the eye and at least one response. Tap a response again to clear it.'}
        </Typography>
        <SaveResultButtons
          draft={outputs && { ...draft, outputs }}
          onSaved={clearForm}
        />
      </Sheet>
      <LeaveGuard
        isEnabled={Object.values(observations).some(Boolean)}
        message="The recorded response will be lost."
      />
    </>
  );
}
