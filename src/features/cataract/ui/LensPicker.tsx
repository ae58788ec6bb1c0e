import {
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldTextsContext } from '../../../components/calculator/FieldTextsContext';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { DestructiveDialog } from '../../../components/ui/DestructiveDialog';
import { Typography } from '../../../components/ui/Typography';
import { useAsyncData } from '../../../hooks/useAsyncData';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { formatLensConstants } from '../core/lensConstants';
import {
  convertToLensProfile,
  convertToNamedLens,
  parseNamedLens,
  serializeNamedLens,
  type NamedLens,
} from '../core/namedLens';
import { LensDialog } from './LensDialog';

const TYPED_LENS_OPTION = { value: '', label: 'Other lens' };

interface LensPickerProps {
  /** The picked lens as `serializeNamedLens` writes it. */
  text: string;
  onChangeText: (text: string) => void;
}

export function LensPicker({
  text,
  onChangeText,
}: LensPickerProps): ReactElement {
  const { repository } = useServices();
  const [storedLenses, reloadLenses] = useAsyncData(
    useCallback(
      async () => (await repository.listLensProfiles()).map(convertToNamedLens),
      [repository],
    ),
  );
  const [dialog, setDialog] = useState<'add' | 'edit' | 'delete' | null>(null);
  const pickedLens = parseNamedLens(text);
  const loadedLenses =
    storedLenses.status === 'loaded' ? storedLenses.data : undefined;
  // Until the list loads, the remembered lens is still shown, because the result uses it.
  const lenses = loadedLenses ?? (pickedLens ? [pickedLens] : []);

  function pickLens(id: string): void {
    onChangeText(serializeNamedLens(lenses.find(lens => lens.id === id)));
  }

  // The remembered copy is stale if the lens was edited or deleted in another tool.
  const refreshPickedLens = useEffectEvent(
    () => pickedLens && pickLens(pickedLens.id),
  );
  useEffect(() => {
    if (loadedLenses) {
      refreshPickedLens();
    }
  }, [loadedLenses]);

  function closeDialog(): void {
    setDialog(null);
  }

  function finishChange(lens: NamedLens | undefined): void {
    onChangeText(serializeNamedLens(lens));
    reloadLenses();
    closeDialog();
  }

  async function saveLens(lens: NamedLens): Promise<void> {
    await repository.saveLensProfile(convertToLensProfile(lens));
    finishChange(lens);
  }

  async function deleteLens(id: string): Promise<void> {
    await repository.deleteLensProfile(id);
    finishChange(undefined);
  }

  return (
    <View>
      {storedLenses.status === 'failed' && (
        <Banner
          kind="error"
          title="Could not load your lenses"
          message="Try again, or type the constants."
        />
      )}
      {lenses.length > 0 && (
        <ChipGroup
          label="Lens"
          options={[
            ...lenses.map(lens => ({ value: lens.id, label: lens.name })),
            TYPED_LENS_OPTION,
          ]}
          value={pickedLens?.id ?? TYPED_LENS_OPTION.value}
          onChange={pickLens}
        />
      )}
      {(pickedLens || loadedLenses?.length === 0) && (
        <Typography variant="caption" color="secondary">
          {pickedLens
            ? formatLensConstants(pickedLens)
            : 'Add the lenses that you use, and their constants are kept.'}
        </Typography>
      )}
      <View style={styles.actions}>
        {storedLenses.status === 'failed' ? (
          <Button
            variant="text"
            icon="refresh"
            label="Try again"
            onPress={reloadLenses}
          />
        ) : (
          <Button
            variant="text"
            icon="add-circle-outline"
            label="Add lens"
            onPress={() => setDialog('add')}
          />
        )}
        {pickedLens && (
          <>
            <Button
              variant="text"
              icon="create-outline"
              label="Edit"
              onPress={() => setDialog('edit')}
            />
            <Button
              variant="text"
              icon="trash-outline"
              label="Delete"
              onPress={() => setDialog('delete')}
            />
          </>
        )}
      </View>
      {(dialog === 'add' || dialog === 'edit') && (
        // A new lens starts from the form's typed constants.
        <FieldTextsContext.Consumer>
          {typedTexts => (
            <LensDialog
              editedLens={dialog === 'edit' ? pickedLens : undefined}
              newLensTexts={pickedLens ? {} : typedTexts}
              lenses={lenses}
              onSave={saveLens}
              onCancel={closeDialog}
            />
          )}
        </FieldTextsContext.Consumer>
      )}
      {dialog === 'delete' && pickedLens && (
        <DestructiveDialog
          title={`Delete ${pickedLens.name}?`}
          message="Its constants are removed from this device. Saved results do not change."
          confirmLabel="Delete lens"
          failureTitle="Could not delete"
          onConfirm={() => deleteLens(pickedLens.id)}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginLeft: -spacing.xs,
  },
});
