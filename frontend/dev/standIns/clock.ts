/** A clock that is frozen unless it is advanced. */
import type { Clock } from '../../services/device/clock';
import { createPersistentState, type StateStorage } from './persistentState';

/** A Thursday evening. */
export const START_TIME_MS = Date.parse('2027-01-14T18:05:00Z');

export interface ClockStandIn extends Clock {
  advance(durationMs: number): void;
  /** Lets time pass until the wall clock reads `nowMs`. */
  setNow(nowMs: number): void;
  /** Sets the wall clock forwards or back, as its user can. No time passes. */
  adjustWallClock(changeMs: number): void;
}

export function createClockStandIn(storage: StateStorage): ClockStandIn {
  const state = createPersistentState(storage, 'clock', { nowMs: START_TIME_MS, bootTimeMs: 0 });
  return {
    getNowMs: () => state.get().nowMs,
    getUptimeMs: () => state.get().nowMs - state.get().bootTimeMs,
    advance: (durationMs) => state.update({ nowMs: state.get().nowMs + durationMs }),
    setNow: (nowMs) => state.update({ nowMs }),
    adjustWallClock(changeMs) {
      const { nowMs, bootTimeMs } = state.get();
      state.update({ nowMs: nowMs + changeMs, bootTimeMs: bootTimeMs + changeMs });
    },
  };
}
