/**
 * Records one account's runs. It lives outside React and works with no screen mounted; screens
 * subscribe to its state.
 */

import { randomUUID } from 'expo-crypto';

import { getUtcOffsetMin } from '../../domain/calendar';
import { createProfileSnapshot } from '../../domain/calories';
import type { LocationFix, Workout, WorkoutChanges } from '../../domain/models';
import type { ActiveRun } from '../../domain/recording';
import { createEmitter } from '../createEmitter';
import { createTaskQueue } from '../createTaskQueue';
import { deleteActiveRun, putActiveRun } from '../database/activeRun';
import type { Database } from '../database/database';
import type { Store } from '../database/store';
import type { DeviceServices } from '../device';
import { logFailure } from '../logFailure';
import { RecorderError } from './errors';
import type { LiveRun } from './liveTrack';
import { recoverRun } from './recovery';
import { createRunClock, type RunClock } from './runClock';
import { createRunSession, requireProfile, type RunSession } from './runSession';
import type { FinishedRun } from './storedRun';
import { startTracking, stopTracking } from './tracking';

export type RunStatus = 'idle' | 'recording' | 'paused' | 'finished';
export type RunOptions = Pick<ActiveRun, 'routeId' | 'goal'>;
export type SaveChanges = Pick<WorkoutChanges, 'avgHr' | 'maxHr' | 'routeId' | 'notes'>;

export interface RecorderState {
  status: RunStatus;
  /** Set while the status is `recording` or `paused`. */
  liveRun: LiveRun | null;
  /** Set while the status is `finished`. */
  finishedRun: FinishedRun | null;
  /** True until the totals of a run found at launch are rebuilt. */
  isRestoring: boolean;
  /** True from a launch that found an unfinished run until the runner resumes or finishes it. */
  isRecovered: boolean;
  /** The completed fraction while a long run is being measured. */
  progress: number | null;
  /** True while SQLite refuses writes. They are retried with each later write. */
  hasStorageError: boolean;
}

/** Commands run in order. A command that rejects loses nothing. */
export interface Recorder {
  getState(): RecorderState;
  subscribe(listener: () => void): () => void;
  getElapsedSec(): number;
  /** The time on the clock that the fixes in the state use. */
  getNowMs(): number;
  /** Receives the location task's fixes. */
  addFixes(fixes: LocationFix[]): Promise<void>;
  start(options?: RunOptions): Promise<void>;
  pause(): Promise<void>;
  /** Also continues a finished run, undoing any trim. */
  resume(): Promise<void>;
  finish(): Promise<void>;
  /** Ends the finished run at an earlier time and recomputes it. Null undoes the trim. */
  trim(endedAtMs: number | null): Promise<void>;
  save(changes?: SaveChanges): Promise<Workout>;
  discard(): Promise<void>;
  /** Stops recording and leaves any run stored, as a kill would. */
  close(): Promise<void>;
}

interface RecorderDependencies {
  device: Pick<DeviceServices, 'clock' | 'isForeground' | 'location' | 'speech'>;
  database: Database;
  store: Pick<Store, 'createWorkout'>;
}

function getStatus(session: RunSession | null): RunStatus {
  if (!session) return 'idle';
  if (session.getFinishedRun()) return 'finished';
  return session.isRecording() ? 'recording' : 'paused';
}

export async function createRecorder({
  device,
  database,
  store,
}: RecorderDependencies): Promise<Recorder> {
  const enqueue = createTaskQueue();
  const emitter = createEmitter();
  const recovery = await recoverRun(device, database);
  let session = recovery && openSession(recovery.run, recovery.clock);
  let isRestoring = session !== null;
  let isRecovered = recovery?.run.phase.status === 'paused';
  let state = createState(null);

  function openSession(run: ActiveRun, clock: RunClock): RunSession {
    return createRunSession({ run, clock, device, database, onProgress: publishState });
  }

  function createState(progress: number | null): RecorderState {
    const finishedRun = session?.getFinishedRun() ?? null;
    return {
      status: getStatus(session),
      liveRun: session && !finishedRun ? session.getLiveRun() : null,
      finishedRun,
      isRestoring,
      isRecovered,
      progress,
      hasStorageError: session?.hasStorageError() ?? false,
    };
  }

  function publishState(progress: number | null = null) {
    state = createState(progress);
    emitter.emit();
  }

  function getNowMs() {
    return (session?.clock ?? device.clock).getNowMs();
  }

  /** `atMs` is the time of the call, so that waiting in the queue adds no duration. */
  function runCommand<Result>(command: (atMs: number) => Promise<Result>): Promise<Result> {
    const atMs = getNowMs();
    return enqueue(() => command(atMs).finally(() => publishState()));
  }

  function requireSession(): RunSession {
    if (!session) throw new RecorderError('invalidState', 'no run is active');
    return session;
  }

  function requireFinishedRun(): FinishedRun {
    const finishedRun = requireSession().getFinishedRun();
    if (!finishedRun) throw new RecorderError('invalidState', 'the active run is not finished');
    return finishedRun;
  }

  async function startRun(atMs: number, { routeId, goal }: RunOptions) {
    if (session) throw new RecorderError('invalidState', 'a run is already active');
    const run: ActiveRun = {
      id: randomUUID(),
      snapshot: createProfileSnapshot(await requireProfile(database), atMs),
      utcOffsetMin: getUtcOffsetMin(atMs),
      routeId,
      goal,
      closedIntervals: [],
      phase: { status: 'recording', sinceMs: Math.round(atMs) },
    };
    try {
      await startTracking(device.location);
      await database.write((sql) => putActiveRun(sql, run));
    } catch (error) {
      await stopTracking(device.location);
      throw error;
    }
    session = openSession(run, createRunClock(device.clock, Math.round(atMs)));
  }

  async function saveRun(changes: SaveChanges) {
    const { workout, points } = requireFinishedRun();
    const savedWorkout = { ...workout, ...changes };
    await store.createWorkout(savedWorkout, points, deleteActiveRun);
    session = null;
    return savedWorkout;
  }

  async function restoreRun() {
    try {
      // Location updates outlive the process that started them.
      await (session ? session.restore() : stopTracking(device.location));
    } finally {
      isRestoring = false;
    }
  }

  runCommand(restoreRun).catch(logFailure('Restoring the run'));
  const unsubscribeForeground = device.isForeground.subscribe((isForeground) => {
    runCommand(async (atMs) =>
      isForeground ? session?.enterForeground(atMs) : session?.enterBackground(atMs),
    ).catch(logFailure('Handling a foreground change'));
  });

  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    getElapsedSec: () => session?.getElapsedSec() ?? 0,
    getNowMs,
    addFixes: (fixes) =>
      runCommand(() => (session ? session.addFixes(fixes) : stopTracking(device.location))),
    start: (options = { routeId: null, goal: null }) =>
      runCommand((atMs) => startRun(atMs, options)),
    pause: () => runCommand(async (atMs) => requireSession().pause(atMs, 'manual')),
    resume: () =>
      runCommand(async (atMs) => {
        await requireSession().resume(atMs);
        isRecovered = false;
      }),
    finish: () =>
      runCommand(async (atMs) => {
        await requireSession().finish(atMs);
        isRecovered = false;
      }),
    trim: (endedAtMs) =>
      runCommand(async () => {
        requireFinishedRun();
        await requireSession().trim(endedAtMs);
      }),
    save: (changes = {}) => runCommand(() => saveRun(changes)),
    discard: () =>
      runCommand(async () => {
        requireFinishedRun();
        await database.write(deleteActiveRun);
        session = null;
      }),
    close: () =>
      enqueue(async () => {
        unsubscribeForeground();
        session = null;
        await stopTracking(device.location);
      }),
  };
}
