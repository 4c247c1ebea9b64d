import { useSyncExternalStore } from 'react';

import type { Signal } from '../services/device/signal';

export function useSignal(signal: Signal): boolean {
  return useSyncExternalStore(signal.subscribe, signal.getValue);
}
