import { useCallback, useSyncExternalStore } from 'react';

import { useAccount } from '../contexts/AccountContext';
import type { Recorder } from '../services/recording/recorder';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Several checks a second keep a seconds display from skipping a value. */
const TICK_INTERVAL_MS = 250;

/** A primitive value that depends on the time. Re-renders when it changes on a visible screen. */
export function useRunClockValue<Value extends string | number | boolean>(
  read: (recorder: Recorder) => Value,
): Value {
  const { recorder } = useAccount();
  const isVisible = useIsScreenVisible();
  const subscribe = useCallback(
    (listener: () => void) => {
      if (!isVisible) return () => undefined;
      const unsubscribe = recorder.subscribe(listener);
      const timer = setInterval(listener, TICK_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    },
    [recorder, isVisible],
  );
  return useSyncExternalStore(subscribe, () => read(recorder));
}
