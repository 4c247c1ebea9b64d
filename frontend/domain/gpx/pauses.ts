/**
 * Finds the pauses of a run. Segments do not mark them reliably: some apps start one at every lap,
 * and most watches write a single segment with a gap in its timestamps.
 */
import { calculateDistanceM, calculateSpeedKmh } from '../geo';
import type { LocationFix } from '../models';
import { MAX_SPEED_KMH } from '../trackFilter';

const MIN_PAUSE_BETWEEN_SEGMENTS = { durationMs: 5_000, intervalCount: 2 };
const MIN_PAUSE_WITHIN_SEGMENT = { durationMs: 60_000, intervalCount: 5 };
/** Watches that sample irregularly leave up to this long between two laps. */
const MAX_LAP_GAP_MS = 15_000;

/** The medians over a track's steps. */
interface Sampling {
  intervalMs: number;
  speedKmh: number;
}

function calculateMedian(values: number[]): number {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) / 2)] ?? 0;
}

export function measureSampling(segments: readonly LocationFix[][]): Sampling {
  const intervalsMs: number[] = [];
  const speedsKmh: number[] = [];
  for (const segment of segments) {
    let previous: LocationFix | undefined;
    for (const fix of segment) {
      if (fix.timestampMs === previous?.timestampMs) continue;
      if (previous) {
        const intervalMs = fix.timestampMs - previous.timestampMs;
        intervalsMs.push(intervalMs);
        speedsKmh.push(calculateSpeedKmh(calculateDistanceM(previous, fix), intervalMs));
      }
      previous = fix;
    }
  }
  return { intervalMs: calculateMedian(intervalsMs), speedKmh: calculateMedian(speedsKmh) };
}

function isPause(from: LocationFix, to: LocationFix, isSegmentStart: boolean, sampling: Sampling) {
  const gapMs = to.timestampMs - from.timestampMs;
  const minimum = isSegmentStart ? MIN_PAUSE_BETWEEN_SEGMENTS : MIN_PAUSE_WITHIN_SEGMENT;
  if (gapMs < minimum.durationMs || gapMs <= minimum.intervalCount * sampling.intervalMs) {
    return false;
  }
  if (isSegmentStart && gapMs > MAX_LAP_GAP_MS) return true;
  // A gap that was crossed at running speed is a lap or a lost signal, and counts.
  const speedKmh = calculateSpeedKmh(calculateDistanceM(from, to), gapMs);
  return speedKmh < sampling.speedKmh / 2 || speedKmh > MAX_SPEED_KMH;
}

/**
 * Regroups ordered segments into one array per active interval, oldest first. A segment that
 * repeats the time of an earlier one adds only its later points.
 */
export function splitAtPauses(
  segments: readonly LocationFix[][],
  sampling: Sampling,
): LocationFix[][] {
  const getStartMs = (segment: LocationFix[]) => segment[0]?.timestampMs ?? 0;
  const intervals: LocationFix[][] = [];
  let previous: LocationFix | undefined;

  for (const segment of [...segments].sort((a, b) => getStartMs(a) - getStartMs(b))) {
    for (const fix of segment) {
      if (previous && fix.timestampMs <= previous.timestampMs) continue;
      if (!previous || isPause(previous, fix, fix === segment[0], sampling)) intervals.push([]);
      intervals.at(-1)?.push(fix);
      previous = fix;
    }
  }
  // A lone point, such as a position cached from the day before, must not set the start.
  return intervals.filter((interval) => interval.length > 1);
}
