import { useEffect, useMemo } from 'react';

import { useServices } from '../../services/ServicesContext';

export interface TemporaryFiles {
  /** Deletes `uri` when the component unmounts. */
  track: (uri: string) => void;
  /** Deletes `uri` now. */
  discard: (uri: string) => void;
}

/** Photos show patients, so none outlives the screen that took it. */
export function useTemporaryFiles(): TemporaryFiles {
  const { files } = useServices();
  const temporaryFiles = useMemo(() => {
    const uris = new Set<string>();
    function discard(uri: string): void {
      uris.delete(uri);
      // A file that cannot be deleted now is deleted at the next launch.
      Promise.allSettled([files.deleteTemporaryFile(uri)]);
    }
    return {
      track: (uri: string) => uris.add(uri),
      discard,
      discardAll: () => uris.forEach(discard),
    };
  }, [files]);
  useEffect(() => temporaryFiles.discardAll, [temporaryFiles]);
  return temporaryFiles;
}
