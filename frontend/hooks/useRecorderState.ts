import { useSyncExternalStore } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import type { RecorderState } from '../services/recording/recorder';
import { useSignal } from './useSignal';

const subscribeToNothing = () => () => undefined;

/**
 * Re-renders only when the selected value changes. `select` must not create an object.
 * Changes in the background cause no render: Android would queue every view update, each with the
 * whole path, until the phone is unlocked.
 */
export function useRecorderState<Value>(select: (state: RecorderState) => Value): Value {
  const { recorder } = useAccount();
  const isForeground = useSignal(useServices().device.isForeground);
  const subscribe = isForeground ? recorder.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => select(recorder.getState()));
}
