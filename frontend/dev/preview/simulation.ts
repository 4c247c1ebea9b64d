/** Drives the frozen stand-in clock and the simulated runner in real time, or faster. */
import type { StandInControls } from '../standIns';
import {
  createPersistentState,
  type PersistentState,
  type StateStorage,
} from '../standIns/persistentState';

const TICK_INTERVAL_MS = 200;
/** On a slow computer the clock gains less than asked, so that the backlog of fixes stays bounded. */
const MAX_ACCELERATED_TICK_MS = 2 * TICK_INTERVAL_MS;
/** A longer batch would look to the app like a gap in the signal. */
const BATCH_SIZE = 6;

const INITIAL_SETTINGS = {
  /** Applies only while a run is tracked, so that an idle preview keeps to today's date. */
  timeFactor: 1,
  speedKmh: 10.5,
  /** How far the stand-in clock is ahead of the real one. */
  clockOffsetMs: 0,
};

export type Simulation = PersistentState<typeof INITIAL_SETTINGS>;

export function startSimulation(
  { clock, location }: StandInControls,
  storage: StateStorage,
): Simulation {
  const settings = createPersistentState(storage, 'simulation', INITIAL_SETTINGS);
  let lastTickMs = Date.now();

  async function runTick(): Promise<void> {
    const { isTracking } = location.getStatus();
    const { timeFactor, speedKmh, clockOffsetMs } = settings.get();
    const nowMs = Date.now();
    if (isTracking) {
      const elapsedMs = Math.min(nowMs - lastTickMs, MAX_ACCELERATED_TICK_MS);
      settings.update({ clockOffsetMs: clockOffsetMs + (timeFactor - 1) * elapsedMs });
    }
    lastTickMs = nowMs;
    const lagMs = nowMs + settings.get().clockOffsetMs - clock.getNowMs();
    try {
      await location.run({
        durationSec: Math.floor(lagMs / 1000),
        speedKmh: isTracking ? speedKmh : 0,
        batchSize: BATCH_SIZE,
      });
    } finally {
      setTimeout(runTick, TICK_INTERVAL_MS);
    }
  }

  clock.setNow(lastTickMs + settings.get().clockOffsetMs);
  setTimeout(runTick, TICK_INTERVAL_MS);
  return settings;
}
