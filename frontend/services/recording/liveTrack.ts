/** A run in memory: its state, running totals and map path, updated fix by fix. */

import type { Coordinate, LocationFix, ProfileSnapshot, TrackPoint } from '../../domain/models';
import {
  getRunIntervals,
  getLastTransitionMs,
  getPauseReason,
  pauseRun,
  resumeRun,
  type ActiveRun,
  type PauseReason,
} from '../../domain/recording';
import { createDepartureDetector, createStopDetector } from '../../domain/recordingAutoPause';
import type { RunGoal } from '../../domain/recordingGoal';
import { appendToPath } from '../../domain/recordingPath';
import { createTrackFold, sortFixes } from '../../domain/track';
import { isAccurateFix } from '../../domain/trackFilter';
import type { TrackTotals } from '../../domain/trackTotals';

/** Without a new point for this long, the runner has no current pace. */
const MAX_POINT_AGE_MS = 15_000;

/** What the screens show of a run that is recording or paused. */
export interface LiveRun {
  snapshot: ProfileSnapshot;
  routeId: string | null;
  goal: RunGoal | null;
  pauseReason: PauseReason | null;
  lastTransitionMs: number;
  totals: TrackTotals;
  isMoving: boolean;
  /** Keeps its identity until a point is added. */
  path: Coordinate[][];
  /** The latest fix, whatever its accuracy. */
  lastFix: LocationFix | null;
  /** The latest accurate fix. */
  position: Coordinate | null;
}

/** `fold` holds the fixes so far when the run is restored from storage. */
export function createLiveTrack(
  initialRun: ActiveRun,
  fold = createTrackFold(initialRun.snapshot),
) {
  let run = initialRun;
  let detectMotionChange = createStopDetector();
  let lastFix: LocationFix | null = null;
  let position: Coordinate | null = fold.points.at(-1) ?? null;
  let path: TrackPoint[][] = [];
  let drawnPointCount = 0;

  function setRun(nextRun: ActiveRun) {
    run = nextRun;
    const isRecording = run.phase.status === 'recording';
    detectMotionChange = isRecording ? createStopDetector() : createDepartureDetector();
    if (!isRecording) fold.endPolyline();
  }

  /** Both changes take effect from the fix at which they began, not from their detection. */
  function applyAutoPause(fix: LocationFix, isEnabled: boolean) {
    if (getPauseReason(run) === 'auto') {
      const departureFix = isEnabled ? detectMotionChange(fix) : fix;
      if (!departureFix) return;
      setRun(resumeRun(run, departureFix.timestampMs));
      fold.addFixes([departureFix], getRunIntervals(run));
    } else if (isEnabled && run.phase.status === 'recording') {
      const stopFix = fix.timestampMs >= run.phase.sinceMs ? detectMotionChange(fix) : null;
      if (stopFix) setRun(pauseRun(run, stopFix.timestampMs, 'auto'));
    }
  }

  function addFixes(fixes: readonly LocationFix[], isAutoPauseEnabled: boolean) {
    for (const fix of sortFixes(fixes)) {
      if (!lastFix || fix.timestampMs > lastFix.timestampMs) {
        lastFix = fix;
        if (isAccurateFix(fix)) position = fix;
        applyAutoPause(fix, isAutoPauseEnabled);
      }
      fold.addFixes([fix], getRunIntervals(run));
    }
  }

  function getLiveRun(): LiveRun {
    path = appendToPath(path, fold.points.slice(drawnPointCount));
    drawnPointCount = fold.points.length;
    const pointAgeMs = (lastFix?.timestampMs ?? Infinity) - (fold.points.at(-1)?.timestampMs ?? 0);
    return {
      snapshot: run.snapshot,
      routeId: run.routeId,
      goal: run.goal,
      pauseReason: getPauseReason(run),
      lastTransitionMs: getLastTransitionMs(run),
      totals: fold.getTotals(),
      isMoving: pointAgeMs <= MAX_POINT_AGE_MS,
      path,
      lastFix,
      position,
    };
  }

  setRun(initialRun);
  return { getRun: () => run, setRun, addFixes, getLiveRun, getTotals: fold.getTotals };
}
