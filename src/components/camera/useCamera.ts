import { useRef, useState } from 'react';

import { requireDefined } from '../../core/requireDefined';
import { useIsForeground } from '../../hooks/useIsForeground';
import type {
  CameraHandle,
  CameraPosition,
  CameraViewProps,
} from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import type { CameraPhoto } from '../../types/photo';
import { useCameraPermission } from './useCameraPermission';

export type CameraProblem = 'denied' | 'unavailable' | 'failed';

export interface CameraSession {
  /** Why there is no picture, or null. */
  problem: CameraProblem | null;
  isReady: boolean;
  /** Resolves to an upright photo without metadata. The caller deletes it: see `useTemporaryFiles`. */
  capturePhoto: (options?: { isFlashOn: boolean }) => Promise<CameraPhoto>;
  retry: () => void;
  /** For `CameraFrame`; null until permission is granted. */
  viewProps: Omit<CameraViewProps, 'resizeMode'> | null;
}

/** Call it in the component that renders `CameraFrame`. The camera runs only in the foreground. */
export function useCamera(
  position: CameraPosition,
  { zoomFactor }: Pick<CameraViewProps, 'zoomFactor'> = {},
): CameraSession {
  const { imageProcessor, files } = useServices();
  const permission = useCameraPermission();
  const isForeground = useIsForeground();
  const handleRef = useRef<CameraHandle>(null);
  const [report, setReport] = useState<{
    position: CameraPosition;
    status: 'ready' | 'unavailable' | 'failed';
  } | null>(null);
  const status = report?.position === position ? report.status : 'starting';
  const deviceProblem =
    status === 'unavailable' || status === 'failed' ? status : null;
  const problem = permission === 'denied' ? 'denied' : deviceProblem;

  async function capturePhoto(
    options = { isFlashOn: false },
  ): Promise<CameraPhoto> {
    const { uri, focalLengthRatio } = await requireDefined(
      handleRef.current,
      'camera handle',
    ).capture(options);
    try {
      const photo = await imageProcessor.encodeUpright(uri);
      const longSidePx = Math.max(photo.widthPx, photo.heightPx);
      return {
        ...photo,
        focalLengthPx:
          focalLengthRatio === null ? null : focalLengthRatio * longSidePx,
      };
    } finally {
      // A file that cannot be deleted now is deleted at the next launch.
      await Promise.allSettled([files.deleteTemporaryFile(uri)]);
    }
  }

  return {
    problem,
    isReady: status === 'ready' && problem === null && isForeground,
    capturePhoto,
    retry: () => setReport(null),
    viewProps:
      permission === 'granted' && problem === null
        ? {
            ref: handleRef,
            position,
            zoomFactor,
            isActive: isForeground,
            onReady: () => setReport({ position, status: 'ready' }),
            onUnavailable: () => setReport({ position, status: 'unavailable' }),
            onError: () => setReport({ position, status: 'failed' }),
          }
        : null,
  };
}
