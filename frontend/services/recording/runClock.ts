/** A run's time: the wall clock when it starts, then the uptime, which nobody can set. */

import type { LocationFix } from '../../domain/models';
import type { Clock } from '../device/clock';

/** Two clocks that differ by no more than this count as agreeing. */
const CLOCK_TOLERANCE_MS = 2000;

export interface RunClock {
  getNowMs(): number;
  /** Moves the fixes' timestamps onto this clock and rounds them to whole milliseconds. */
  convertFixes(fixes: readonly LocationFix[]): LocationFix[];
}

function findNearest(values: number[], target: number): number {
  return values.reduce((nearest, value) =>
    Math.abs(value - target) < Math.abs(nearest - target) ? value : nearest,
  );
}

export function createRunClock(deviceClock: Clock, notBeforeMs: number): RunClock {
  const bootTimeMs = Math.max(deviceClock.getNowMs(), notBeforeMs) - deviceClock.getUptimeMs();
  /** This clock minus the wall clock, once for each setting that the wall clock has had. */
  const offsetsMs = [0];

  function getNowMs() {
    const nowMs = Math.round(bootTimeMs + deviceClock.getUptimeMs());
    const offsetMs = nowMs - deviceClock.getNowMs();
    const isKnown = Math.abs(findNearest(offsetsMs, offsetMs) - offsetMs) <= CLOCK_TOLERANCE_MS;
    if (!isKnown) offsetsMs.push(offsetMs);
    return nowMs;
  }

  function convertFixes(fixes: readonly LocationFix[]) {
    const nowMs = getNowMs();
    const isPast = (timestampMs: number) => timestampMs <= nowMs + CLOCK_TOLERANCE_MS;

    // A fix does not say which setting stamped it: it takes the one that puts it nearest the next.
    let nextMs = nowMs;
    const shiftFix = (fix: LocationFix) => {
      const candidatesMs = offsetsMs.map((offsetMs) => fix.timestampMs + offsetMs);
      nextMs = findNearest(
        candidatesMs.some(isPast) ? candidatesMs.filter(isPast) : candidatesMs,
        nextMs,
      );
      return { ...fix, timestampMs: nextMs };
    };
    const shiftedFixes = [...fixes].reverse().map(shiftFix).reverse();

    // A batch that is still in the future carries satellite time, and the phone's clock is slow.
    const latestFixMs = shiftedFixes.reduce(
      (maxMs, fix) => Math.max(maxMs, fix.timestampMs),
      nowMs,
    );
    const leadMs = isPast(latestFixMs) ? 0 : latestFixMs - nowMs;
    return shiftedFixes.map((fix) => ({
      ...fix,
      timestampMs: Math.round(fix.timestampMs - leadMs),
    }));
  }

  return { getNowMs, convertFixes };
}
