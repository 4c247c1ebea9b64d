/** Heart rate figures from the health store's samples. */
import { getTimeRange, type HeartRateSample, type TimeRange } from './health';
import type { TrackPoint, Workout } from './models';
import { splitIntoSegments } from './polyline';

/** A sample this old is no longer shown as the live heart rate. */
export const MAX_LIVE_SAMPLE_AGE_MS = 60_000;

/** Sensors report values outside this range when they lose contact with the skin. */
const MIN_BPM = 25;
const MAX_BPM = 250;

export interface HeartRateSummary {
  avgHr: number;
  maxHr: number;
}

function isPlausible({ bpm }: HeartRateSample): boolean {
  return bpm >= MIN_BPM && bpm <= MAX_BPM;
}

/** `samples` is ordered oldest first. */
export function getLiveHeartRate(samples: HeartRateSample[], nowMs: number): number | null {
  const latest = samples.filter(isPlausible).at(-1);
  return latest && nowMs - latest.timestampMs < MAX_LIVE_SAMPLE_AGE_MS ? latest.bpm : null;
}

/** The time of each track segment, which leaves out pauses; without a track, the whole workout. */
export function getActiveIntervals(
  workout: Pick<Workout, 'startedAtMs' | 'endedAtMs'>,
  points: readonly TrackPoint[],
): TimeRange[] {
  if (points.length === 0) return [getTimeRange(workout)];
  return splitIntoSegments(points).map((segment) => ({
    startMs: segment[0]?.timestampMs ?? workout.startedAtMs,
    endMs: segment.at(-1)?.timestampMs ?? workout.endedAtMs,
  }));
}

export function summariseHeartRate(
  samples: HeartRateSample[],
  intervals: TimeRange[],
): HeartRateSummary | null {
  const valuesBpm = samples
    .filter(isPlausible)
    .filter(({ timestampMs }) =>
      intervals.some(({ startMs, endMs }) => timestampMs >= startMs && timestampMs <= endMs),
    )
    .map(({ bpm }) => bpm);
  return summariseBpm(valuesBpm);
}

/** Whole numbers, or null without values. */
export function summariseBpm(valuesBpm: readonly number[]): HeartRateSummary | null {
  if (valuesBpm.length === 0) return null;
  return {
    avgHr: Math.round(valuesBpm.reduce((sum, bpm) => sum + bpm) / valuesBpm.length),
    maxHr: Math.round(valuesBpm.reduce((max, bpm) => Math.max(max, bpm))),
  };
}
