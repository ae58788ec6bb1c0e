import { useRef, useState } from 'react';

import type { CameraSession } from '../../../components/camera/useCamera';
import { useTemporaryFiles } from '../../../components/camera/useTemporaryFiles';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { TiltSource } from '../../../hooks/useDeviceTilt';
import { calculateFrameRollDeg } from '../core/frameRoll';

/** Covers shutter lag and the filter's delay. Encoding takes longer, and movement during it is harmless. */
const EXPOSURE_TIMEOUT_MS = 700;

export interface FrozenFrame {
  uri: string;
  rollDeg: number;
}

export interface FrameFreezer {
  frame: FrozenFrame | null;
  isPending: boolean;
  /** Why the last attempt gave no frame. */
  failureMessage: string | null;
  freeze: () => void;
  release: () => void;
}

function recordRolls({ state }: TiltSource): {
  rollsDeg: (number | null)[];
  stop: () => void;
} {
  const rollsDeg: (number | null)[] = [];
  function recordRoll(): void {
    const tilt = state.get();
    rollsDeg.push(tilt.status === 'live' ? tilt.rollDeg : null);
  }
  recordRoll();
  const unsubscribe = state.subscribe(recordRoll);
  const timeoutId = setTimeout(unsubscribe, EXPOSURE_TIMEOUT_MS);
  return {
    rollsDeg,
    stop() {
      clearTimeout(timeoutId);
      unsubscribe();
    },
  };
}

export function useFrozenFrame(
  camera: CameraSession,
  tilt: TiltSource,
): FrameFreezer {
  const temporaryFiles = useTemporaryFiles();
  const [frame, setFrame] = useState<FrozenFrame | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const releaseCountRef = useRef(0);

  const capture = useAsyncAction(async () => {
    const releaseCount = releaseCountRef.current;
    setFailureMessage(null);
    const recording = recordRolls(tilt);
    const photo = await camera.capturePhoto().catch(() => null);
    recording.stop();
    if (!photo) {
      setFailureMessage('Could not take the picture. Try again.');
      return;
    }
    // The eye was changed during the capture, so the photo shows the other one.
    if (releaseCount !== releaseCountRef.current) {
      temporaryFiles.discard(photo.uri);
      return;
    }
    const rollDeg = calculateFrameRollDeg(recording.rollsDeg);
    if (rollDeg === null) {
      temporaryFiles.discard(photo.uri);
      setFailureMessage('The device moved. Hold still and freeze again.');
      return;
    }
    temporaryFiles.track(photo.uri);
    setFrame({ uri: photo.uri, rollDeg });
  });

  return {
    frame,
    isPending: capture.isPending,
    failureMessage,
    freeze: capture.run,
    release() {
      releaseCountRef.current += 1;
      if (frame) {
        temporaryFiles.discard(frame.uri);
      }
      setFrame(null);
      setFailureMessage(null);
    },
  };
}
