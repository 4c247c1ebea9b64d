/** A simulated runner on a loop, with the permission rules of a phone. */
import { offsetCoordinate } from '../../domain/geo';
import type { LocationFix } from '../../domain/models';
import type {
  FixHandler,
  LocationPermission,
  LocationService,
} from '../../services/device/location';
import type { Signal } from '../../services/device/signal';
import type { ClockStandIn } from './clock';
import { getLoopPosition } from './loop';
import { createPersistentState, type StateStorage } from './persistentState';

const DEFAULT_SPEED_KMH = 10.5;
const DEFAULT_BATCH_SIZE = 30;
const GRANTED_PERMISSIONS: LocationPermission[] = ['approximate', 'whileUsing', 'always'];

const INITIAL_STATE = {
  permission: 'always' as LocationPermission,
  promptAnswer: 'always' as LocationPermission,
  accuracyM: 6 as number | null,
  hasSignal: true,
  isTracking: false,
  isTrackingRefused: false,
  distanceM: 0,
  eastOffsetM: 0,
  northOffsetM: 0,
};

interface RunOptions {
  durationSec: number;
  speedKmh?: number;
  /** The number of seconds whose fixes are delivered together. */
  batchSize?: number;
}

interface LocationStatus {
  permission: LocationPermission;
  accuracyM: number | null;
  isTracking: boolean;
  watcherCount: number;
  settingsOpenCount: number;
}

interface LocationStandIn extends LocationService {
  /** Emits a fix now and one each second after it, advancing the clock as it goes. */
  run(options: RunOptions): Promise<void>;
  stand(options: Omit<RunOptions, 'speedKmh'>): Promise<void>;
  /** Displaces every later fix. Takes no time. */
  jump(offset: { eastM?: number; northM?: number }): void;
  emitFixes(fixes: LocationFix[]): Promise<void>;
  setAccuracy(accuracyM: number | null): void;
  /** Without a signal the runner still moves, but no fix is emitted. */
  setHasSignal(hasSignal: boolean): void;
  setPermission(permission: LocationPermission): void;
  /** The most that the user grants when prompted. */
  setPromptAnswer(permission: LocationPermission): void;
  setTrackingRefused(isRefused: boolean): void;
  getStatus(): LocationStatus;
}

export function createLocationStandIn(
  storage: StateStorage,
  clock: ClockStandIn,
  isForeground: Signal,
): LocationStandIn {
  const state = createPersistentState(storage, 'location', INITIAL_STATE);
  const watchers = new Set<(fix: LocationFix) => void>();
  let fixHandler: FixHandler | null = null;
  let settingsOpenCount = 0;

  const isGranted = () => GRANTED_PERMISSIONS.includes(state.get().permission);
  const canReceiveFixes = () => isGranted() && state.get().hasSignal;

  function requirePermission(): void {
    if (!isGranted()) throw new Error(`location permission is ${state.get().permission}`);
  }

  /** Returns the fix `elapsedSec` from now, for a runner who holds `speedMps`. */
  function createFix(elapsedSec = 0, speedMps = 0): LocationFix {
    const { distanceM, eastOffsetM, northOffsetM, accuracyM } = state.get();
    const { altitudeM, ...position } = getLoopPosition(distanceM + elapsedSec * speedMps);
    return {
      ...offsetCoordinate(position, eastOffsetM, northOffsetM),
      timestampMs: clock.getNowMs() + elapsedSec * 1000,
      accuracyM,
      altitudeM,
    };
  }

  function notifyWatchers(fix: LocationFix | undefined): void {
    if (!fix || !canReceiveFixes() || !isForeground.getValue()) return;
    watchers.forEach((watcher) => watcher(fix));
  }

  async function emitFixes(fixes: LocationFix[]): Promise<void> {
    notifyWatchers(fixes.at(-1));
    if (canReceiveFixes() && state.get().isTracking) await fixHandler?.(fixes);
  }

  async function run({
    durationSec,
    speedKmh = DEFAULT_SPEED_KMH,
    batchSize = DEFAULT_BATCH_SIZE,
  }: RunOptions): Promise<void> {
    const speedMps = speedKmh / 3.6;
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += batchSize) {
      const batchSec = Math.min(batchSize, durationSec - elapsedSec);
      const fixes = Array.from({ length: batchSec + 1 }, (_, index) => createFix(index, speedMps));
      state.update({ distanceM: state.get().distanceM + batchSec * speedMps });
      clock.advance(batchSec * 1000);
      await emitFixes(elapsedSec === 0 ? fixes : fixes.slice(1));
    }
  }

  function updateReception(changes: Partial<typeof INITIAL_STATE>): void {
    state.update(changes);
    notifyWatchers(createFix());
  }

  return {
    getPermission: async () => state.get().permission,
    async requestForegroundPermission() {
      const { permission, promptAnswer } = state.get();
      if (permission === 'undetermined') {
        state.update({ permission: promptAnswer === 'always' ? 'whileUsing' : promptAnswer });
      }
      return state.get().permission;
    },
    async requestBackgroundPermission() {
      const { permission, promptAnswer } = state.get();
      if (permission === 'whileUsing' && promptAnswer === 'always') {
        state.update({ permission: 'always' });
      }
      return state.get().permission;
    },
    async openSettings() {
      settingsOpenCount += 1;
    },
    async getCurrentPosition() {
      requirePermission();
      if (!state.get().hasSignal) throw new Error('no position is available without a signal');
      const { lat, lon } = createFix();
      return { lat, lon };
    },
    async watchPosition(listener) {
      requirePermission();
      watchers.add(listener);
      notifyWatchers(createFix());
      return () => watchers.delete(listener);
    },
    setFixHandler(handler) {
      fixHandler = handler;
    },
    async startTracking() {
      requirePermission();
      if (state.get().isTrackingRefused || !isForeground.getValue()) {
        throw new Error('the system refused to start location updates');
      }
      state.update({ isTracking: true });
    },
    stopTracking: async () => state.update({ isTracking: false }),

    run,
    stand: (options) => run({ ...options, speedKmh: 0 }),
    jump({ eastM = 0, northM = 0 }) {
      const { eastOffsetM, northOffsetM } = state.get();
      state.update({ eastOffsetM: eastOffsetM + eastM, northOffsetM: northOffsetM + northM });
    },
    emitFixes,
    setAccuracy: (accuracyM) => updateReception({ accuracyM }),
    setHasSignal: (hasSignal) => updateReception({ hasSignal }),
    setPermission: (permission) => state.update({ permission }),
    setPromptAnswer: (promptAnswer) => state.update({ promptAnswer }),
    setTrackingRefused: (isTrackingRefused) => state.update({ isTrackingRefused }),
    getStatus() {
      const { permission, accuracyM, isTracking } = state.get();
      return { permission, accuracyM, isTracking, watcherCount: watchers.size, settingsOpenCount };
    },
  };
}
