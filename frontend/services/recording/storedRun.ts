/** Measures a run from its stored fixes, a page at a time so that the UI stays responsive. */

import type { LocationFix, TrackPoint, Workout } from '../../domain/models';
import { getRunIntervals, type ActiveRun } from '../../domain/recording';
import { createRunWorkout } from '../../domain/runWorkout';
import { createTrackFold, finishTrack, type TrackFold } from '../../domain/track';
import { findForgottenFinishMs } from '../../domain/trim';
import { countFixes, listFixes } from '../database/activeRun';
import type { Database } from '../database/database';

const PAGE_FIX_COUNT = 5000;

/** Receives the completed fraction. It is not called for a run that fits one page. */
export type ProgressListener = (fraction: number) => void;

export interface FinishedRun {
  workout: Workout;
  points: TrackPoint[];
  /** When the running ended, if a long stand or drive follows it. Null once trimmed. */
  forgottenFinishMs: number | null;
  isTrimmed: boolean;
}

export async function foldStoredFixes(
  database: Database,
  run: ActiveRun,
  onProgress: ProgressListener,
): Promise<{ fold: TrackFold; fixes: LocationFix[] }> {
  const fixCount = await database.read(countFixes);
  const intervals = getRunIntervals(run);
  const fold = createTrackFold(run.snapshot);
  const fixes: LocationFix[] = [];
  for (let offset = 0; offset < fixCount; offset += PAGE_FIX_COUNT) {
    if (offset > 0) onProgress(offset / fixCount);
    const afterMs = fixes.at(-1)?.timestampMs ?? Number.MIN_SAFE_INTEGER;
    const page = await database.read((sql) => listFixes(sql, afterMs, PAGE_FIX_COUNT));
    fold.addFixes(page, intervals);
    fixes.push(...page);
  }
  return { fold, fixes };
}

/** Reading the fixes back in time order makes the result independent of their delivery order. */
export async function measureFinishedRun(
  database: Database,
  run: ActiveRun,
  onProgress: ProgressListener,
): Promise<FinishedRun> {
  const { fold, fixes } = await foldStoredFixes(database, run, onProgress);
  const { id, snapshot, utcOffsetMin, routeId, phase } = run;
  const intervals = getRunIntervals(run);
  const track = finishTrack(fold, intervals);
  const isTrimmed = phase.status === 'finished' && phase.trimAtMs !== null;
  return {
    ...createRunWorkout({ id, origin: 'recorded', run: track, snapshot, utcOffsetMin, routeId }),
    forgottenFinishMs: isTrimmed ? null : findForgottenFinishMs(fixes, intervals),
    isTrimmed,
  };
}
