import { useState, type ReactElement } from 'react';

import { evaluateFields } from '../../../components/calculator/evaluateFields';
import type { FieldTexts } from '../../../components/calculator/field';
import { FieldGrid } from '../../../components/calculator/FieldGrid';
import { useFieldFocus } from '../../../components/calculator/useFieldFocus';
import { Banner } from '../../../components/ui/Banner';
import { Dialog } from '../../../components/ui/Dialog';
import { SaveFailureBanner } from '../../../components/ui/SaveFailureBanner';
import { TextField } from '../../../components/ui/TextField';
import { formatCompact } from '../../../core/formatNumber';
import { createUuid } from '../../../core/random';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  hasPartialHaigisConstants,
  LENS_CONSTANT_NAMES,
  PARTIAL_HAIGIS_MESSAGE,
} from '../core/lensConstants';
import { validateLensName, type NamedLens } from '../core/namedLens';
import { CONSTANT_FIELDS } from './constantFields';

interface LensDialogProps {
  /** Absent for a new lens. */
  editedLens?: NamedLens;
  newLensTexts: FieldTexts;
  lenses: readonly NamedLens[];
  onSave: (lens: NamedLens) => Promise<void>;
  onCancel: () => void;
}

function convertToTexts(lens: NamedLens): FieldTexts {
  return Object.fromEntries(
    LENS_CONSTANT_NAMES.map(name => {
      const value = lens[name];
      return [name, value === undefined ? '' : formatCompact(value)];
    }),
  );
}

export function LensDialog({
  editedLens,
  newLensTexts,
  lenses,
  onSave,
  onCancel,
}: LensDialogProps): ReactElement {
  // Fixed on opening, so that a retry after a failed write stores one lens.
  const [id] = useState(() => editedLens?.id ?? createUuid());
  const [name, setName] = useState(editedLens?.name ?? '');
  const [texts, setTexts] = useState(() =>
    editedLens ? convertToTexts(editedLens) : newLensTexts,
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const focus = useFieldFocus(CONSTANT_FIELDS);
  const { run, isPending, hasFailed } = useAsyncAction(onSave);

  const { visibleFields, values } = evaluateFields(CONSTANT_FIELDS, texts);
  const nameError = validateLensName(
    name,
    lenses.filter(lens => lens.id !== id),
  );
  const isHaigisPartial = values !== null && hasPartialHaigisConstants(values);

  function submitLens(): void {
    setIsSubmitted(true);
    if (values && !nameError && !isHaigisPartial) {
      run({ id, name: name.trim(), ...values });
    }
  }

  return (
    <Dialog
      title={editedLens ? 'Edit lens' : 'Add lens'}
      message="Use the constants for your biometry method."
      confirm={{ label: 'Save lens', onPress: submitLens, isBusy: isPending }}
      onCancel={onCancel}
    >
      <TextField
        label="Name"
        error={isSubmitted ? nameError : undefined}
        value={name}
        onChangeText={setName}
        onSubmitEditing={focus.focusNextField}
        submitBehavior="submit"
        returnKeyType="next"
        autoFocus={!editedLens}
      />
      <FieldGrid
        fields={visibleFields}
        texts={texts}
        onChangeTexts={changes =>
          setTexts(currentTexts => ({ ...currentTexts, ...changes }))
        }
        focus={focus}
      />
      {isSubmitted && !values && (
        <Banner
          kind="error"
          message="Enter the A-constant, and correct any constant shown in red."
        />
      )}
      {isSubmitted && isHaigisPartial && (
        <Banner kind="error" message={PARTIAL_HAIGIS_MESSAGE} />
      )}
      {hasFailed && <SaveFailureBanner />}
    </Dialog>
  );
}
