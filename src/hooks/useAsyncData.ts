import { useEffect, useState } from 'react';

export type AsyncData<Data> =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'loaded'; data: Data };

/** Calls `load` whenever it or `revision` changes, and keeps the previous data meanwhile. */
export function useAsyncData<Data>(
  load: () => Promise<Data>,
  revision = 0,
): [AsyncData<Data>, reload: () => void] {
  const [state, setState] = useState<AsyncData<Data>>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      data => isCurrent && setState({ status: 'loaded', data }),
      () => isCurrent && setState({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, revision, reloadCount]);

  return [state, () => setReloadCount(count => count + 1)];
}
