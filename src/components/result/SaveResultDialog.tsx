import { useState, type ReactElement } from 'react';

import { createUuid } from '../../core/random';
import { requireDefined } from '../../core/requireDefined';
import { findTool, useTools } from '../../hooks/useTools';
import { saveResult } from '../../store/savedResultsSlice';
import { useStoreDispatch } from '../../store/store';
import { showToast } from '../../store/toastSlice';
import type { ResultDraft } from '../../types/records';
import { LabelDialog } from './LabelDialog';

interface SaveResultDialogProps {
  draft: ResultDraft;
  onSaved?: () => void;
  /** Called after saving and on cancel. */
  onClose: () => void;
}

/** The one path by which a tool saves. Mount it to ask for a label. */
export function SaveResultDialog({
  draft,
  onSaved,
  onClose,
}: SaveResultDialogProps): ReactElement {
  const dispatch = useStoreDispatch();
  const tool = requireDefined(
    findTool(useTools(), draft.toolId),
    `tool ${draft.toolId}`,
  );
  const [id] = useState(createUuid);

  async function saveWithLabel(label: string): Promise<void> {
    await dispatch(saveResult({ id, label, draft })).unwrap();
    dispatch(showToast({ kind: 'success', message: 'Result saved' }));
    onClose();
    onSaved?.();
  }

  return (
    <LabelDialog
      title="Save result"
      defaultLabel={tool.title}
      onSave={saveWithLabel}
      onCancel={onClose}
    />
  );
}
