import { useMemo } from 'react';

import { selectForYouTools, type ForYouTools } from '../../core/catalog';
import { useTools } from '../../hooks/useTools';
import { useStoreSelector } from '../../store/store';

export function useForYouTools(): ForYouTools {
  const tools = useTools();
  const subspecialty = useStoreSelector(
    state => state.setup.profile?.subspecialty ?? 'general',
  );
  return useMemo(
    () => selectForYouTools(tools, subspecialty),
    [tools, subspecialty],
  );
}
