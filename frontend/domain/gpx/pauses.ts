/**
 * Finds the pauses of a run. Segments do not mark them reliably: some apps start one at every lap,
 * and most watches write a single segment with a gap in its timestamps.
 */
import type { LocationFix } from '../models';
import { calculateMedian } from '../statistics';
import { calculateStepSpeedKmh, MAX_SPEED_KMH } from '../trackFilter';
import type { SegmentFix } from './timestampOrder';

const MIN_PAUSE_BETWEEN_SEGMENTS = { durationMs: 5_000, intervalCount: 2 };
const MIN_PAUSE_WITHIN_SEGMENT = { durationMs: 60_000, intervalCount: 5 };
/** Watches that sample irregularly leave up to this long between two laps. */
const MAX_LAP_GAP_MS = 15_000;

/** The medians over a track's steps. */
interface Sampling {
  intervalMs: number;
  speedKmh: number;
}

/** The timestamps of `fixes` strictly increase. */
export function measureSampling(fixes: readonly LocationFix[]): Sampling {
  const intervalsMs: number[] = [];
  const speedsKmh: number[] = [];
  fixes.forEach((fix, index) => {
    const previous = fixes[index - 1];
    if (!previous) return;
    intervalsMs.push(fix.timestampMs - previous.timestampMs);
    speedsKmh.push(calculateStepSpeedKmh(previous, fix));
  });
  return { intervalMs: calculateMedian(intervalsMs), speedKmh: calculateMedian(speedsKmh) };
}

function isPause(from: SegmentFix, to: SegmentFix, sampling: Sampling): boolean {
  const gapMs = to.timestampMs - from.timestampMs;
  const isSegmentStart = from.segmentIndex !== to.segmentIndex;
  const minimum = isSegmentStart ? MIN_PAUSE_BETWEEN_SEGMENTS : MIN_PAUSE_WITHIN_SEGMENT;
  if (gapMs < minimum.durationMs || gapMs <= minimum.intervalCount * sampling.intervalMs) {
    return false;
  }
  if (isSegmentStart && gapMs > MAX_LAP_GAP_MS) return true;
  // A gap that was crossed at running speed is a lap or a lost signal, and counts.
  const speedKmh = calculateStepSpeedKmh(from, to);
  return speedKmh < sampling.speedKmh / 2 || speedKmh > MAX_SPEED_KMH;
}

/** Returns one array per active interval. The timestamps of `fixes` strictly increase. */
export function splitAtPauses(fixes: readonly SegmentFix[], sampling: Sampling): LocationFix[][] {
  const intervals: LocationFix[][] = [];
  fixes.forEach((fix, index) => {
    const previous = fixes[index - 1];
    if (!previous || isPause(previous, fix, sampling)) intervals.push([]);
    intervals.at(-1)?.push(fix);
  });
  // A lone point, such as a position cached from the day before, must not set the start.
  return intervals.filter((interval) => interval.length > 1);
}
