import { useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. A call made while one is pending is ignored, so a double tap acts once. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
  hasFailed: boolean;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // State would still read 'idle' for a second tap in the same frame.
  const isPendingRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setStatus('pending');
    try {
      await action(...args);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isPendingRef.current = false;
    }
  }

  return {
    run,
    isPending: status === 'pending',
    hasFailed: status === 'failed',
  };
}
