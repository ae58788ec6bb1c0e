import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { ResultDraft, SavedResult } from '../types/records';
import { createThunk } from './createThunk';

interface SaveResultRequest {
  /** The same for each retry, so that a write that lands after its timeout is not duplicated. */
  id: string;
  label: string;
  draft: ResultDraft;
}

/** Images are stored before the row that names them; start-up deletes any left without a row. */
export const saveResult = createThunk(
  'savedResults/save',
  async (
    { id, label, draft }: SaveResultRequest,
    { extra: { files, repository } },
  ) => {
    const {
      toolId,
      inputs,
      outputs,
      method,
      toricMeasurement,
      temporaryImageUris = [],
    } = draft;
    const imageUris = await Promise.all(
      temporaryImageUris.map(async (temporaryUri, index) => {
        const relativeUri = `${id}-${index}.jpg`;
        await files.storeImage(temporaryUri, relativeUri);
        return relativeUri;
      }),
    );
    await repository.saveResult({
      id,
      toolId,
      label,
      createdAt: new Date().toISOString(),
      content: { inputs, outputs, method },
      imageUris,
      toricMeasurement,
    });
  },
);

export const renameResult = createThunk(
  'savedResults/rename',
  ({ id, label }: { id: string; label: string }, { extra }) =>
    extra.repository.renameResult(id, label),
);

/** The row is deleted before its images; start-up deletes any image that remains. */
export const deleteResult = createThunk(
  'savedResults/delete',
  async ({ id, imageUris }: SavedResult, { extra: { files, repository } }) => {
    await repository.deleteResult(id);
    await Promise.allSettled(imageUris.map(uri => files.deleteImage(uri)));
  },
);

/** Results are paged from the database, not held here. `revision` tells a list to reload. */
export const savedResultsSlice = createSlice({
  name: 'savedResults',
  initialState: { revision: 0 },
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(
        saveResult.fulfilled,
        renameResult.fulfilled,
        deleteResult.fulfilled,
      ),
      state => {
        state.revision += 1;
      },
    ),
});
