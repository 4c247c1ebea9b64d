import type { Signal } from '../../services/device/signal';
import { createPersistentState, type StateStorage } from './persistentState';

export interface SignalStandIn extends Signal {
  setValue(value: boolean): void;
}

/** The signal starts as true. */
export function createSignalStandIn(storage: StateStorage, name: string): SignalStandIn {
  const state = createPersistentState(storage, name, { value: true });
  const listeners = new Set<(value: boolean) => void>();
  return {
    getValue: () => state.get().value,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      if (value === state.get().value) return;
      state.update({ value });
      listeners.forEach((listener) => listener(value));
    },
  };
}
