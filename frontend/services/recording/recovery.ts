/** Decides what becomes of a stored run when the app starts. */

import {
  getLastTransitionMs,
  needsFixes,
  pauseRun,
  resumeRun,
  type ActiveRun,
} from '../../domain/recording';
import { getActiveRun, getLatestFixMs } from '../database/activeRun';
import type { Database } from '../database/database';
import { getProfile } from '../database/profile';
import type { DeviceServices } from '../device';
import { createRunClock, type RunClock } from './runClock';
import { allowsBackgroundRecording } from './tracking';

/** After a longer gap, a background launch no longer suggests that the runner is still running. */
const MAX_RELAUNCH_GAP_MS = 5 * 60_000;
/** Android can relaunch the app for each batch, whose fixes a pause would exclude. */
const MAX_UNPAUSED_GAP_MS = 30_000;

/**
 * The time since the run's last stored sign of life becomes a pause. The run then waits for the
 * runner, unless the system has just relaunched the app in the background to deliver its fixes.
 */
export async function recoverRun(
  device: Pick<DeviceServices, 'clock' | 'isForeground' | 'location'>,
  database: Database,
): Promise<{ run: ActiveRun; clock: RunClock } | null> {
  const storedRun = await database.read(getActiveRun);
  if (!storedRun) return null;

  const latestFixMs = await database.read(getLatestFixMs);
  const lastAliveMs = Math.max(latestFixMs, getLastTransitionMs(storedRun));
  const clock = createRunClock(device.clock, lastAliveMs);
  if (!needsFixes(storedRun)) return { run: storedRun, clock };

  const interruptedRun = pauseRun(storedRun, lastAliveMs, 'interrupted');
  const profile = await database.read(getProfile);
  const gapMs = clock.getNowMs() - lastAliveMs;
  const shouldContinue =
    gapMs <= MAX_RELAUNCH_GAP_MS &&
    profile !== null &&
    allowsBackgroundRecording(await device.location.getPermission(), profile) &&
    // Read after the last await, so that the recorder sees every later change.
    !device.isForeground.getValue();
  if (shouldContinue && gapMs <= MAX_UNPAUSED_GAP_MS) return { run: storedRun, clock };
  return {
    run: shouldContinue ? resumeRun(interruptedRun, clock.getNowMs()) : interruptedRun,
    clock,
  };
}
