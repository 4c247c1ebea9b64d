/**
 * The fold from fixes to points and totals. Live recording, recovery, trimming, GPX import and
 * the replay command all measure through it.
 */

import type { LocationFix, ProfileSnapshot, TrackPoint } from './models';
import { createTrackFilter } from './trackFilter';
import { createTotalsCounter, type TrackTotals } from './trackTotals';

const BATCH_FIX_COUNT = 5000;

/** Unpaused time, both ends included. Lists of intervals are ordered and do not overlap. */
export interface ActiveInterval {
  startMs: number;
  endMs: number;
}

/** Totals are whole numbers. */
export interface MeasuredTrack {
  points: TrackPoint[];
  distanceM: number;
  durationSec: number;
  calories: number;
  startedAtMs: number;
  endedAtMs: number;
}

export interface TrackFold {
  /** The accepted points so far. The array grows in place. */
  points: TrackPoint[];
  /** Takes fixes oldest first, and ignores those outside `intervals`. */
  addFixes(fixes: readonly LocationFix[], intervals: readonly ActiveInterval[]): void;
  endPolyline(): void;
  getTotals(): TrackTotals;
}

export function sortFixes(fixes: readonly LocationFix[]): LocationFix[] {
  return [...fixes].sort((first, second) => first.timestampMs - second.timestampMs);
}

export function sumIntervalsMs(intervals: readonly ActiveInterval[]): number {
  return intervals.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
}

export function createTrackFold(snapshot: ProfileSnapshot): TrackFold {
  const points: TrackPoint[] = [];
  const counter = createTotalsCounter(snapshot);
  const filter = createTrackFilter((point) => {
    points.push(point);
    counter.addPoint(point);
  });
  let intervalIndex = 0;

  function addFixes(fixes: readonly LocationFix[], intervals: readonly ActiveInterval[]) {
    for (const fix of fixes) {
      while (fix.timestampMs >= (intervals[intervalIndex + 1]?.startMs ?? Infinity)) {
        filter.endPolyline();
        intervalIndex += 1;
      }
      const interval = intervals[intervalIndex];
      if (interval && fix.timestampMs >= interval.startMs && fix.timestampMs <= interval.endMs) {
        filter.addFix(fix);
      }
    }
  }

  return { points, addFixes, endPolyline: filter.endPolyline, getTotals: counter.getTotals };
}

export function finishTrack(fold: TrackFold, intervals: readonly ActiveInterval[]): MeasuredTrack {
  fold.endPolyline();
  const { distanceM, calories } = fold.getTotals();
  return {
    points: fold.points,
    distanceM: Math.round(distanceM),
    durationSec: Math.round(sumIntervalsMs(intervals) / 1000),
    calories: Math.round(calories),
    startedAtMs: intervals[0]?.startMs ?? 0,
    endedAtMs: intervals.at(-1)?.endMs ?? 0,
  };
}

/** A segment lasts from its first fix, in delivery order, to its latest. */
function getSegmentIntervals(segments: readonly LocationFix[][]): ActiveInterval[] {
  const intervals: ActiveInterval[] = [];
  for (const segment of segments) {
    if (!segment[0]) continue;
    const startMs = Math.max(segment[0].timestampMs, intervals.at(-1)?.endMs ?? -Infinity);
    const endMs = segment.reduce((latestMs, fix) => Math.max(latestMs, fix.timestampMs), startMs);
    intervals.push({ startMs, endMs });
  }
  return intervals;
}

/** Measures a complete track. The time between two segments is a pause. */
export function measureTrack(
  segments: readonly LocationFix[][],
  snapshot: ProfileSnapshot,
): MeasuredTrack {
  const intervals = getSegmentIntervals(segments);
  const fold = createTrackFold(snapshot);
  fold.addFixes(sortFixes(segments.flat()), intervals);
  return finishTrack(fold, intervals);
}

/** As `measureTrack`, but awaits `onBatch` with the completed fraction after each batch. */
export async function measureTrackInBatches(
  segments: readonly LocationFix[][],
  snapshot: ProfileSnapshot,
  onBatch: (fraction: number) => Promise<void>,
): Promise<MeasuredTrack> {
  const intervals = getSegmentIntervals(segments);
  const fixes = sortFixes(segments.flat());
  const fold = createTrackFold(snapshot);
  for (let index = 0; index < fixes.length; index += BATCH_FIX_COUNT) {
    fold.addFixes(fixes.slice(index, index + BATCH_FIX_COUNT), intervals);
    await onBatch(Math.min(1, (index + BATCH_FIX_COUNT) / fixes.length));
  }
  return finishTrack(fold, intervals);
}
