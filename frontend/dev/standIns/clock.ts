/** A clock that is frozen unless it is advanced. */
import type { Clock } from '../../services/device/clock';
import { createPersistentState, type StateStorage } from './persistentState';

/** A Thursday evening. */
export const START_TIME_MS = Date.parse('2027-01-14T18:05:00Z');

export interface ClockStandIn extends Clock {
  advance(durationMs: number): void;
  setNow(nowMs: number): void;
}

export function createClockStandIn(storage: StateStorage): ClockStandIn {
  const state = createPersistentState(storage, 'clock', { nowMs: START_TIME_MS });
  return {
    getNowMs: () => state.get().nowMs,
    advance: (durationMs) => state.update({ nowMs: state.get().nowMs + durationMs }),
    setNow: (nowMs) => state.update({ nowMs }),
  };
}
