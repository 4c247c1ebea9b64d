/** The states of an unsaved run. Its duration comes from these times, never from counting ticks. */

import type { ProfileSnapshot } from './models';
import type { RunGoal } from './recordingGoal';
import { sumIntervalsMs, type ActiveInterval } from './track';

/** `background`: the app left the foreground without background tracking. */
export type PauseReason = 'manual' | 'auto' | 'background' | 'interrupted';

type RunPhase =
  | { status: 'recording'; sinceMs: number }
  | { status: 'paused'; reason: PauseReason }
  | { status: 'finished'; trimAtMs: number | null };

export interface ActiveRun {
  /** The id of the workout that the run becomes. */
  id: string;
  snapshot: ProfileSnapshot;
  utcOffsetMin: number;
  routeId: string | null;
  goal: RunGoal | null;
  closedIntervals: ActiveInterval[];
  phase: RunPhase;
}

export function getPauseReason(run: ActiveRun): PauseReason | null {
  return run.phase.status === 'paused' ? run.phase.reason : null;
}

/** An auto-paused run needs fixes to notice that the runner has moved on. */
export function needsFixes(run: ActiveRun): boolean {
  return run.phase.status === 'recording' || getPauseReason(run) === 'auto';
}

/** The time of the latest start, pause or resume. */
export function getLastTransitionMs({ phase, closedIntervals }: ActiveRun): number {
  return phase.status === 'recording' ? phase.sinceMs : (closedIntervals.at(-1)?.endMs ?? 0);
}

/** The unpaused time, less any trimmed part. An open interval ends at `openEndMs`. */
export function getRunIntervals(run: ActiveRun, openEndMs = Infinity): ActiveInterval[] {
  const { phase, closedIntervals } = run;
  if (phase.status === 'recording') {
    const endMs = Math.max(phase.sinceMs, openEndMs);
    return [...closedIntervals, { startMs: phase.sinceMs, endMs }];
  }
  if (phase.status === 'paused' || phase.trimAtMs === null) return closedIntervals;

  const { trimAtMs } = phase;
  return closedIntervals
    .filter(({ startMs }) => startMs <= trimAtMs)
    .map(({ startMs, endMs }) => ({ startMs, endMs: Math.min(endMs, trimAtMs) }));
}

export function calculateElapsedSec(run: ActiveRun, nowMs: number): number {
  return Math.round(sumIntervalsMs(getRunIntervals(run, nowMs)) / 1000);
}

/** On a run that is already paused, only the reason changes. */
export function pauseRun(run: ActiveRun, atMs: number, reason: PauseReason): ActiveRun {
  const closedIntervals =
    run.phase.status === 'recording' ? getRunIntervals(run, atMs) : run.closedIntervals;
  return { ...run, closedIntervals, phase: { status: 'paused', reason } };
}

export function resumeRun(run: ActiveRun, atMs: number): ActiveRun {
  if (run.phase.status === 'recording') return run;
  const sinceMs = Math.max(atMs, getLastTransitionMs(run));
  return { ...run, phase: { status: 'recording', sinceMs } };
}

/** `run` must not be recording. With `trimAtMs`, everything after that time is left out. */
export function finishRun(run: ActiveRun, trimAtMs: number | null): ActiveRun {
  return { ...run, phase: { status: 'finished', trimAtMs } };
}
