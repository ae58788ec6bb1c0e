import { useEffect, useRef, useState } from 'react';

import { useIsForeground } from '../../hooks/useIsForeground';
import type { PermissionStatus } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';

/** Asks once, then checks on each return to the foreground, so that a change in Settings takes effect. */
export function useCameraPermission(): PermissionStatus | 'pending' {
  const { cameraPermission } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus | 'pending'>('pending');
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    if (isForeground) {
      const pendingStatus = hasRequestedRef.current
        ? cameraPermission.check()
        : cameraPermission.request();
      hasRequestedRef.current = true;
      pendingStatus.then(setStatus, () => setStatus('denied'));
    }
  }, [cameraPermission, isForeground]);

  return status;
}
