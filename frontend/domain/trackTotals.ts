/** Sums the distance and calories of track points, in constant time per point. */

import { calculateWindowCalories, MIN_MOVING_SPEED_KMH } from './calories';
import { calculateDistanceM, calculateSpeedKmh } from './geo';
import type { ProfileSnapshot, TrackPoint } from './models';

/** The speed of a single step is too noisy to select a MET band. */
const MIN_WINDOW_MS = 30_000;

const EMPTY_WINDOW = { distanceM: 0, durationMs: 0 };

/** Unrounded. */
export interface TrackTotals {
  distanceM: number;
  calories: number;
  /** Over the last 30 to 60 s of movement. Null before any movement. */
  recentSpeedKmh: number | null;
}

export function createTotalsCounter(snapshot: ProfileSnapshot) {
  let previousPoint: TrackPoint | null = null;
  let distanceM = 0;
  let closedWindowCalories = 0;
  let lastClosedWindow = EMPTY_WINDOW;
  let openWindow = EMPTY_WINDOW;

  function calculateOpenWindowCalories() {
    return calculateWindowCalories(openWindow.distanceM, openWindow.durationMs, snapshot);
  }

  function addStep(stepM: number, stepMs: number) {
    distanceM += stepM;
    if (calculateSpeedKmh(stepM, stepMs) < MIN_MOVING_SPEED_KMH) return;

    openWindow = {
      distanceM: openWindow.distanceM + stepM,
      durationMs: openWindow.durationMs + stepMs,
    };
    if (openWindow.durationMs < MIN_WINDOW_MS) return;

    closedWindowCalories += calculateOpenWindowCalories();
    lastClosedWindow = openWindow;
    openWindow = EMPTY_WINDOW;
  }

  function addPoint(point: TrackPoint) {
    if (previousPoint?.segmentIndex === point.segmentIndex) {
      const stepMs = point.timestampMs - previousPoint.timestampMs;
      addStep(calculateDistanceM(previousPoint, point), stepMs);
    }
    previousPoint = point;
  }

  function getTotals(): TrackTotals {
    const recentM = lastClosedWindow.distanceM + openWindow.distanceM;
    const recentMs = lastClosedWindow.durationMs + openWindow.durationMs;
    return {
      distanceM,
      calories: closedWindowCalories + calculateOpenWindowCalories(),
      recentSpeedKmh: recentMs > 0 ? calculateSpeedKmh(recentM, recentMs) : null,
    };
  }

  return { addPoint, getTotals };
}
