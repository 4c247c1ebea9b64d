/** A track as cumulative distance and time, which splits, charts and best efforts all read. */

import { calculateDistanceM } from './geo';
import type { TrackPoint } from './models';

export interface TimelineSample {
  distanceM: number;
  timeSec: number;
  altitudeM: number | null;
}

/** One value of a chart whose x axis is distance. */
export interface SeriesPoint {
  distanceM: number;
  value: number;
}

/** The gap between two segments adds neither distance nor time. */
export function createTimeline(points: readonly TrackPoint[]): TimelineSample[] {
  let distanceM = 0;
  let timeMs = 0;
  return points.map((point, index) => {
    const previous = points[index - 1];
    if (previous?.segmentIndex === point.segmentIndex) {
      distanceM += calculateDistanceM(previous, point);
      timeMs += Math.max(0, point.timestampMs - previous.timestampMs);
    }
    return { distanceM, timeSec: timeMs / 1000, altitudeM: point.altitudeM };
  });
}

export function getTimelineDistanceM(timeline: readonly TimelineSample[]): number {
  return timeline.at(-1)?.distanceM ?? 0;
}

/**
 * Returns a function that interpolates the time at a distance, clamped to the timeline. It keeps a
 * cursor, so `distanceM` must not decrease between calls; a full pass then takes linear time.
 */
export function createTimeInterpolator(
  timeline: readonly TimelineSample[],
): (distanceM: number) => number {
  let index = 0;
  return (distanceM) => {
    while ((timeline[index]?.distanceM ?? Infinity) < distanceM) {
      index += 1;
    }
    const before = timeline[index - 1];
    const after = timeline[index];
    if (!before || !after) {
      return before?.timeSec ?? 0;
    }
    const fraction = (distanceM - before.distanceM) / (after.distanceM - before.distanceM);
    return before.timeSec + fraction * (after.timeSec - before.timeSec);
  };
}
