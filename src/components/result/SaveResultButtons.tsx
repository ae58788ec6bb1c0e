import { useState, type ReactElement } from 'react';

import type { ResultDraft } from '../../types/records';
import type { ButtonProps } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { SaveResultDialog } from './SaveResultDialog';

interface SaveResultButtonsProps {
  /** Null disables saving. */
  draft: ResultDraft | null;
  secondary?: ButtonProps;
  onSaved?: () => void;
}

export function SaveResultButtons({
  draft,
  secondary,
  onSaved,
}: SaveResultButtonsProps): ReactElement {
  const [pendingDraft, setPendingDraft] = useState<ResultDraft | null>(null);
  return (
    <>
      <ButtonRow
        primary={{
          label: 'Save result',
          icon: 'bookmark-outline',
          isDisabled: !draft,
          onPress: () => setPendingDraft(draft),
        }}
        secondary={secondary}
      />
      {pendingDraft && (
        <SaveResultDialog
          draft={pendingDraft}
          onSaved={onSaved}
          onClose={() => setPendingDraft(null)}
        />
      )}
    </>
  );
}
