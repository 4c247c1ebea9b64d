import { useSyncExternalStore } from 'react';

import { useAccount } from '../contexts/AccountContext';
import type { RecorderState } from '../services/recording/recorder';

/** Re-renders only when the selected value changes. `select` must not create an object. */
export function useRecorderState<Value>(select: (state: RecorderState) => Value): Value {
  const { recorder } = useAccount();
  return useSyncExternalStore(recorder.subscribe, () => select(recorder.getState()));
}
