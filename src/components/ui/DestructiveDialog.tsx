import type { ReactElement } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Banner } from './Banner';
import { Dialog } from './Dialog';

interface DestructiveDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Shown when `onConfirm` rejects: "Could not delete". */
  failureTitle: string;
  onConfirm: () => Promise<unknown>;
  onCancel: () => void;
}

export function DestructiveDialog({
  confirmLabel,
  failureTitle,
  onConfirm,
  ...dialogProps
}: DestructiveDialogProps): ReactElement {
  const { run, isPending, hasFailed } = useAsyncAction(onConfirm);
  return (
    <Dialog
      {...dialogProps}
      confirm={{
        label: confirmLabel,
        variant: 'destructive',
        onPress: run,
        isBusy: isPending,
      }}
    >
      {hasFailed && (
        <Banner
          kind="error"
          title={failureTitle}
          message="Try again. If it keeps failing, restart Arcmin."
        />
      )}
    </Dialog>
  );
}
