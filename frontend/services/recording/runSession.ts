/** One unsaved run and its transitions. The recorder calls these methods one at a time. */

import type { LocationFix, Profile } from '../../domain/models';
import {
  calculateElapsedSec,
  finishRun,
  needsFixes,
  pauseRun,
  resumeRun,
  type ActiveRun,
  type PauseReason,
} from '../../domain/recording';
import { putActiveRun } from '../database/activeRun';
import type { Database } from '../database/database';
import { getProfile } from '../database/profile';
import type { DeviceServices } from '../device';
import { RecorderError } from './errors';
import { createLiveTrack } from './liveTrack';
import { createRunAnnouncer } from './runAnnouncer';
import type { RunClock } from './runClock';
import { createRunWriter } from './runWriter';
import {
  foldStoredFixes,
  measureFinishedRun,
  type FinishedRun,
  type ProgressListener,
} from './storedRun';
import { allowsBackgroundRecording, startTracking, stopTracking } from './tracking';

interface RunSessionOptions {
  run: ActiveRun;
  clock: RunClock;
  device: Pick<DeviceServices, 'location' | 'speech'>;
  database: Database;
  onProgress: ProgressListener;
}

export type RunSession = ReturnType<typeof createRunSession>;

export async function requireProfile(database: Database): Promise<Profile> {
  const profile = await database.read(getProfile);
  if (!profile) throw new RecorderError('invalidState', 'a run requires a stored profile');
  return profile;
}

export function createRunSession(options: RunSessionOptions) {
  const { clock, device, database, onProgress } = options;
  const writer = createRunWriter(database);
  let track = createLiveTrack(options.run);
  let announcer = createRunAnnouncer(device.speech, track.getTotals());
  let finishedRun: FinishedRun | null = null;
  /** True while the location updates are those that a killed process started. */
  let isTrackingInherited = false;

  /** The change holds in memory even when SQLite refuses it, so that Pause always pauses. */
  async function changeRun(run: ActiveRun) {
    track.setRun(run);
    await writer.write({ run });
    if (!needsFixes(run)) await stopTracking(device.location);
  }

  async function changeRunWithCue(run: ActiveRun) {
    const previousRun = track.getRun();
    await changeRun(run);
    announcer.announcePhaseChange(previousRun, run, await requireProfile(database));
  }

  async function reloadTrack(run: ActiveRun) {
    // A trim does not apply to the live totals: resuming undoes it.
    const untrimmedRun = run.phase.status === 'finished' ? finishRun(run, null) : run;
    const { fold } = await foldStoredFixes(database, untrimmedRun, onProgress);
    track = createLiveTrack(run, fold);
    announcer = createRunAnnouncer(device.speech, track.getTotals());
  }

  /** Stores the outcome of recovery and rebuilds the totals from the stored fixes. */
  async function restore() {
    const run = track.getRun();
    isTrackingInherited = needsFixes(run);
    await changeRun(run);
    if (run.phase.status !== 'finished') await reloadTrack(run);
    else finishedRun = await measureFinishedRun(database, run, onProgress);
  }

  async function addFixes(deviceFixes: readonly LocationFix[]) {
    const previousRun = track.getRun();
    if (previousRun.phase.status === 'finished') return;
    const fixes = clock.convertFixes(deviceFixes);
    await writer.write({ fixes });

    const profile = await requireProfile(database);
    track.addFixes(fixes, profile.autoPause);
    const run = track.getRun();
    if (run !== previousRun) await writer.write({ run });
    announcer.announcePhaseChange(previousRun, run, profile);
    announcer.announceMilestones(run, track.getTotals(), clock.getNowMs(), profile);
  }

  async function pause(atMs: number, reason: PauseReason) {
    if (needsFixes(track.getRun())) await changeRunWithCue(pauseRun(track.getRun(), atMs, reason));
  }

  /** Android restarts its location service only from the foreground. */
  async function enterForeground(atMs: number) {
    if (!isTrackingInherited || !needsFixes(track.getRun())) return;
    isTrackingInherited = false;
    await startTracking(device.location).catch(() => pause(atMs, 'interrupted'));
  }

  async function enterBackground(atMs: number) {
    const permission = await device.location.getPermission();
    if (allowsBackgroundRecording(permission, await requireProfile(database))) return;
    await pause(atMs, 'background');
  }

  async function resume(atMs: number) {
    const run = track.getRun();
    if (run.phase.status === 'recording') return;
    if (run.phase.status === 'finished') await reloadTrack(run);
    await startTracking(device.location);
    finishedRun = null;
    await changeRunWithCue(resumeRun(run, atMs));
  }

  async function finishAt(trimAtMs: number | null) {
    const run = finishRun(track.getRun(), trimAtMs);
    const measuredRun = await measureFinishedRun(database, run, onProgress);
    await database.write((sql) => putActiveRun(sql, run));
    track.setRun(run);
    finishedRun = measuredRun;
  }

  /** Leaves the run paused when some of it is not stored yet, as the result would lack that part. */
  async function finish(atMs: number) {
    if (finishedRun) return;
    await changeRun(pauseRun(track.getRun(), atMs, 'manual'));
    const failure = writer.getFailure();
    if (failure) throw new RecorderError('storageFailed', 'the run is not fully stored', failure);
    await finishAt(null);
  }

  return {
    clock,
    restore,
    addFixes,
    pause,
    enterForeground,
    enterBackground,
    resume,
    finish,
    trim: finishAt,
    isRecording: () => track.getRun().phase.status === 'recording',
    getLiveRun: () => track.getLiveRun(),
    getFinishedRun: () => finishedRun,
    getElapsedSec: () => calculateElapsedSec(track.getRun(), clock.getNowMs()),
    hasStorageError: () => writer.getFailure() !== null,
  };
}
