import { useState, type ReactElement } from 'react';

import { validateLabel } from '../../core/resultLabel';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Dialog } from '../ui/Dialog';
import { SaveFailureBanner } from '../ui/SaveFailureBanner';
import { TextField } from '../ui/TextField';

interface LabelDialogProps {
  title: string;
  initialLabel?: string;
  /** Used when the field is left empty. */
  defaultLabel: string;
  onSave: (label: string) => Promise<unknown>;
  onCancel: () => void;
}

export function LabelDialog({
  title,
  initialLabel = '',
  defaultLabel,
  onSave,
  onCancel,
}: LabelDialogProps): ReactElement {
  const [label, setLabel] = useState(initialLabel);
  const error = validateLabel(label);
  const { run, isPending, hasFailed } = useAsyncAction(() =>
    onSave(label.trim() || defaultLabel),
  );
  return (
    <Dialog
      title={title}
      onCancel={onCancel}
      confirm={{
        label: 'Save',
        onPress: run,
        isBusy: isPending,
        isDisabled: error !== undefined,
      }}
    >
      <TextField
        label="Label"
        hint="Do not enter a patient’s name, number or date of birth."
        error={error}
        placeholder={defaultLabel}
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={error ? undefined : () => run()}
        returnKeyType="done"
        autoFocus
      />
      {hasFailed && <SaveFailureBanner />}
    </Dialog>
  );
}
