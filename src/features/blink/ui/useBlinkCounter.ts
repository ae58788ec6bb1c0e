import { useEffect, useState } from 'react';

import { createIndexes } from '../../../core/math';
import { useIsForeground } from '../../../hooks/useIsForeground';

interface CounterState {
  status: 'ready' | 'counting' | 'interrupted' | 'finished';
  blinkCount: number;
  elapsedSeconds: number;
}

export interface BlinkCounter extends CounterState {
  start: () => void;
  addBlink: () => void;
  undoBlink: () => void;
  /** Discards a running count, because blinks were missed. */
  interrupt: () => void;
  reset: () => void;
}

const INITIAL_STATE: CounterState = {
  status: 'ready',
  blinkCount: 0,
  elapsedSeconds: 0,
};

function interruptCount(state: CounterState): CounterState {
  return state.status === 'counting'
    ? { ...INITIAL_STATE, status: 'interrupted' }
    : state;
}

export function useBlinkCounter(durationSeconds: number): BlinkCounter {
  const [state, setState] = useState(INITIAL_STATE);
  const isForeground = useIsForeground();
  const isCounting = state.status === 'counting';

  useEffect(() => {
    if (!isCounting) {
      return undefined;
    }
    if (!isForeground) {
      setState(interruptCount);
      return undefined;
    }
    // Each timeout is measured from the start; an interval would accumulate its delays.
    const timeoutIds = createIndexes(durationSeconds).map(index => {
      const elapsedSeconds = index + 1;
      const status =
        elapsedSeconds === durationSeconds ? 'finished' : 'counting';
      return setTimeout(
        () => setState(current => ({ ...current, elapsedSeconds, status })),
        1000 * elapsedSeconds,
      );
    });
    return () => timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
  }, [isCounting, isForeground, durationSeconds]);

  function changeCount(change: number): void {
    setState(current =>
      current.status === 'counting'
        ? { ...current, blinkCount: Math.max(0, current.blinkCount + change) }
        : current,
    );
  }

  return {
    ...state,
    start: () => setState({ ...INITIAL_STATE, status: 'counting' }),
    addBlink: () => changeCount(1),
    undoBlink: () => changeCount(-1),
    interrupt: () => setState(interruptCount),
    reset: () => setState(INITIAL_STATE),
  };
}
