import { useEffect, useMemo } from 'react';

import { useServices } from '../../services/ServicesContext';

export interface TemporaryFiles {
  /** Deletes `uri` when the component unmounts, or now if it already has. */
  track: (uri: string) => void;
  /** Deletes `uri` now. */
  discard: (uri: string) => void;
}

/** Photos show patients, so none outlives the screen that took it. */
export function useTemporaryFiles(): TemporaryFiles {
  const { files } = useServices();
  const temporaryFiles = useMemo(() => {
    const uris = new Set<string>();
    let isUnmounted = false;
    function discard(uri: string): void {
      uris.delete(uri);
      // A file that cannot be deleted now is deleted at the next launch.
      Promise.allSettled([files.deleteTemporaryFile(uri)]);
    }
    return {
      // A capture that was pending when the user left resolves after the unmount.
      track: (uri: string) => (isUnmounted ? discard(uri) : uris.add(uri)),
      discard,
      handleMount() {
        isUnmounted = false;
        return () => {
          isUnmounted = true;
          uris.forEach(discard);
        };
      },
    };
  }, [files]);
  useEffect(() => temporaryFiles.handleMount(), [temporaryFiles]);
  return temporaryFiles;
}
