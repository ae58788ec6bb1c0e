import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '../../components/ui/Button';
import { FooterColumn, ScrollColumn } from '../../components/ui/Column';
import { listOptions } from '../../components/ui/option';
import { SaveFailureBanner } from '../../components/ui/SaveFailureBanner';
import { SelectField } from '../../components/ui/SelectField';
import { TextField } from '../../components/ui/TextField';
import { PROFESSION_LABELS, SUBSPECIALTY_LABELS } from '../../core/catalog';
import { createUuid } from '../../core/random';
import { requireDefined } from '../../core/requireDefined';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePreference } from '../../hooks/usePreference';
import { DISCLAIMER_ACCEPTED_AT } from '../../store/preferenceDefinitions';
import { saveProfile } from '../../store/setupSlice';
import { useStoreDispatch, useStoreSelector } from '../../store/store';

const MAX_NAME_LENGTH = 40;

interface ProfileFormProps {
  submitLabel: string;
  onSaved?: () => void;
  introduction?: ReactNode;
}

export function ProfileForm({
  submitLabel,
  onSaved,
  introduction,
}: ProfileFormProps): ReactElement {
  const dispatch = useStoreDispatch();
  const profile = useStoreSelector(state => state.setup.profile);
  const [disclaimerAcceptedAt] = usePreference(DISCLAIMER_ACCEPTED_AT);
  const [profession, setProfession] = useState(profile?.profession ?? null);
  const [subspecialty, setSubspecialty] = useState(
    profile?.subspecialty ?? 'general',
  );
  const [displayName, setDisplayName] = useState(profile?.displayName ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const submit = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (profession === null) {
      return;
    }
    await dispatch(
      saveProfile({
        id: profile?.id ?? createUuid(),
        disclaimerAcceptedAt: requireDefined(
          profile?.disclaimerAcceptedAt ?? disclaimerAcceptedAt,
          'disclaimerAcceptedAt',
        ),
        displayName: displayName.trim() || null,
        profession,
        subspecialty,
      }),
    ).unwrap();
    onSaved?.();
  });

  return (
    <>
      <ScrollColumn width="form">
        {introduction}
        <SelectField
          label="Profession"
          options={listOptions(PROFESSION_LABELS)}
          value={profession}
          onChange={setProfession}
          error={
            hasSubmitted && profession === null
              ? 'Choose your profession'
              : undefined
          }
        />
        <SelectField
          label="Subspecialty"
          hint="Its tools come first on Home."
          options={listOptions(SUBSPECIALTY_LABELS)}
          value={subspecialty}
          onChange={setSubspecialty}
        />
        <TextField
          label="Your name (optional)"
          value={displayName}
          onChangeText={setDisplayName}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
        />
      </ScrollColumn>
      <FooterColumn>
        {submit.hasFailed && <SaveFailureBanner />}
        <Button
          label={submitLabel}
          onPress={submit.run}
          isBusy={submit.isPending}
        />
      </FooterColumn>
    </>
  );
}
