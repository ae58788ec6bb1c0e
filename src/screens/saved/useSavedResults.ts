import { useCallback, useState } from 'react';

import { foldSearchText } from '../../core/searchText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useTools } from '../../hooks/useTools';
import { useServices } from '../../services/ServicesContext';
import type { SavedResultQuery } from '../../storage/Repository';
import { useStoreSelector } from '../../store/store';
import type { SavedResultListItem } from '../../types/records';

export const SAVED_PAGE_SIZE = 30;

interface FirstPage {
  query: SavedResultQuery;
  items: SavedResultListItem[];
  toolIds: string[];
}

interface LaterPages {
  /** The first page that these follow. They are dropped when it reloads. */
  firstPage: FirstPage;
  pages: SavedResultListItem[][];
}

export interface SavedResults {
  status: 'loading' | 'failed' | 'loaded';
  items: SavedResultListItem[];
  /** The tools that have any saved result. */
  toolIds: string[];
  /** `toolId`, or undefined once that tool has no results left. */
  activeToolId: string | undefined;
  reload: () => void;
  loadNextPage: () => void;
  hasNextPageFailed: boolean;
}

export function useSavedResults(
  searchText: string,
  toolId: string | undefined,
): SavedResults {
  const { repository } = useServices();
  const tools = useTools();
  const revision = useStoreSelector(state => state.savedResults.revision);

  const loadFirstPage = useCallback(async (): Promise<FirstPage> => {
    const toolIds = await repository.listResultToolIds();
    const searchToolIds = tools
      .filter(tool =>
        foldSearchText(tool.title).includes(foldSearchText(searchText)),
      )
      .map(tool => tool.id);
    const query = {
      searchText,
      searchToolIds,
      toolId: toolIds.find(id => id === toolId),
      limit: SAVED_PAGE_SIZE,
    };
    return { query, toolIds, items: await repository.listResults(query) };
  }, [repository, tools, searchText, toolId]);

  const [state, reload] = useAsyncData(loadFirstPage, revision);
  const [laterPages, setLaterPages] = useState<LaterPages | null>(null);
  const firstPage = state.status === 'loaded' ? state.data : undefined;
  const followingPages =
    laterPages && laterPages.firstPage === firstPage ? laterPages.pages : [];
  const lastPage = followingPages.at(-1) ?? firstPage?.items;

  const nextPage = useAsyncAction(async () => {
    if (firstPage && lastPage?.length === SAVED_PAGE_SIZE) {
      const page = await repository.listResults({
        ...firstPage.query,
        after: lastPage.at(-1),
      });
      setLaterPages({ firstPage, pages: [...followingPages, page] });
    }
  });

  return {
    status: state.status,
    items: [...(firstPage?.items ?? []), ...followingPages.flat()],
    toolIds: firstPage?.toolIds ?? [],
    activeToolId: firstPage?.query.toolId,
    reload,
    loadNextPage: () => nextPage.run(),
    hasNextPageFailed: nextPage.hasFailed,
  };
}
