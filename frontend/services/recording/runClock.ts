/** Wall-clock time that never moves backwards, so that setting the clock back loses nothing. */

import type { LocationFix } from '../../domain/models';
import type { Clock } from '../device/clock';

const MAX_FIX_LEAD_MS = 2000;

export interface RunClock extends Clock {
  /** Moves the fixes' timestamps onto this clock and rounds them to whole milliseconds. */
  convertFixes(fixes: readonly LocationFix[]): LocationFix[];
}

export function createRunClock(wallClock: Clock, notBeforeMs = 0): RunClock {
  let latestMs = notBeforeMs;
  let offsetMs = 0;

  function getNowMs() {
    const wallMs = Math.round(wallClock.getNowMs());
    offsetMs = Math.max(offsetMs, latestMs - wallMs);
    latestMs = wallMs + offsetMs;
    return latestMs;
  }

  function convertFixes(fixes: readonly LocationFix[]) {
    const nowMs = getNowMs();
    const isInFuture = (timestampMs: number) => timestampMs > nowMs + MAX_FIX_LEAD_MS;
    // A fix that the offset would move into the future was stamped before the clock changed.
    const shiftTimestamp = ({ timestampMs }: LocationFix) =>
      isInFuture(timestampMs + offsetMs) ? timestampMs : timestampMs + offsetMs;
    // A batch that is still in the future carries satellite time, and the phone's clock is slow.
    const latestFixMs = fixes.reduce((maxMs, fix) => Math.max(maxMs, shiftTimestamp(fix)), nowMs);
    const leadMs = isInFuture(latestFixMs) ? latestFixMs - nowMs : 0;
    return fixes.map((fix) => ({ ...fix, timestampMs: Math.round(shiftTimestamp(fix) - leadMs) }));
  }

  return { getNowMs, convertFixes };
}
