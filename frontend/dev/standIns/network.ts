import { createSignal, type WritableSignal } from '../../services/device/signal';
import { createPersistentState, type StateStorage } from './persistentState';

/** True while the simulated phone is online. */
export function createNetworkStandIn(storage: StateStorage): WritableSignal {
  const state = createPersistentState(storage, 'network', { isOnline: true });
  const signal = createSignal(state.get().isOnline);
  signal.subscribe((isOnline) => state.update({ isOnline }));
  return signal;
}
