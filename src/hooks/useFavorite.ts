import { useStore } from 'react-redux';

import { saveFavorites } from '../store/shortcutsSlice';
import {
  useStoreDispatch,
  useStoreSelector,
  type StoreState,
} from '../store/store';

export function useFavorite(toolId: string): {
  isFavorite: boolean;
  toggleFavorite: () => void;
} {
  const store = useStore<StoreState>();
  const dispatch = useStoreDispatch();
  const isFavorite = useStoreSelector(state =>
    state.shortcuts.favoriteToolIds.includes(toolId),
  );
  return {
    isFavorite,
    toggleFavorite() {
      const toolIds = store.getState().shortcuts.favoriteToolIds;
      dispatch(
        saveFavorites(
          toolIds.includes(toolId)
            ? toolIds.filter(id => id !== toolId)
            : [...toolIds, toolId],
        ),
      );
    },
  };
}
