import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { InputList } from '../../components/result/InputList';
import { LabelDialog } from '../../components/result/LabelDialog';
import { MethodRow } from '../../components/result/MethodSheet';
import { ResultView } from '../../components/result/ResultView';
import { ShareableImage } from '../../components/result/ShareableImage';
import { Banner } from '../../components/ui/Banner';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { FooterColumn, ScrollColumn } from '../../components/ui/Column';
import { DestructiveDialog } from '../../components/ui/DestructiveDialog';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Typography } from '../../components/ui/Typography';
import { formatResultText, formatTimestamp } from '../../core/resultText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { findTool, useTools } from '../../hooks/useTools';
import { useServices } from '../../services/ServicesContext';
import { deleteResult, renameResult } from '../../store/savedResultsSlice';
import { useStoreDispatch } from '../../store/store';
import type { SavedResult } from '../../types/records';

/** Shows what was stored, never a recalculation. */
export function SavedResultDetail({
  result,
}: {
  result: SavedResult;
}): ReactElement {
  const dispatch = useStoreDispatch();
  const navigation = useRootNavigation();
  const { files, sharing } = useServices();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(
    null,
  );
  const { content } = result;
  const toolTitle = findTool(useTools(), result.toolId)?.title ?? result.toolId;
  const share = useAsyncAction(
    async () =>
      content &&
      sharing.shareText(formatResultText(result, toolTitle, content)),
  );
  const closeDialog = (): void => setOpenDialog(null);

  async function renameTo(label: string): Promise<void> {
    await dispatch(renameResult({ id: result.id, label })).unwrap();
    closeDialog();
  }

  async function deleteAndLeave(): Promise<void> {
    await dispatch(deleteResult(result)).unwrap();
    closeDialog();
    navigation.goBack();
  }

  return (
    <>
      <ScrollColumn width="form">
        <View>
          <Typography variant="subtitle" role="heading">
            {result.label}
          </Typography>
          <Typography variant="caption" color="secondary">
            {toolTitle} · {formatTimestamp(result.createdAt)}
          </Typography>
        </View>
        {result.imageUris.map(imageUri => (
          <ShareableImage
            key={imageUri}
            uri={files.resolveImageUri(imageUri)}
            label={toolTitle}
          />
        ))}
        {content ? (
          <>
            <ResultView summary={content.outputs} method={content.method} />
            <InputList inputs={content.inputs} />
            <MethodRow method={content.method} />
          </>
        ) : (
          <Banner
            kind="error"
            title="Unreadable result"
            message="Its stored values are damaged. Your other results are not affected."
          />
        )}
        <RowGroup>
          <ListRow
            icon="trash-outline"
            title="Delete result"
            isDestructive
            onPress={() => setOpenDialog('delete')}
          />
        </RowGroup>
      </ScrollColumn>
      <FooterColumn>
        {share.hasFailed && (
          <Banner
            kind="error"
            title="Could not share"
            message="The result is still saved. Try again."
          />
        )}
        <ButtonRow
          primary={{
            label: 'Share as text',
            icon: 'share-outline',
            onPress: share.run,
            isBusy: share.isPending,
            isDisabled: !content,
          }}
          secondary={{
            label: 'Rename',
            onPress: () => setOpenDialog('rename'),
          }}
        />
      </FooterColumn>
      {openDialog === 'rename' && (
        <LabelDialog
          title="Rename result"
          initialLabel={result.label}
          defaultLabel={toolTitle}
          onSave={renameTo}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <DestructiveDialog
          title="Delete this result?"
          message={`“${result.label}”${result.imageUris.length > 0 ? ' and its images' : ''} will be deleted. This cannot be undone.`}
          confirmLabel="Delete"
          failureTitle="Could not delete"
          onConfirm={deleteAndLeave}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
