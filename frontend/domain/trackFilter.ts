/** Selects the fixes that become track points, in constant time per fix. */

import { MIN_MOVING_SPEED_KMH } from './calories';
import { calculateDistanceM, calculateSpeedKmh } from './geo';
import type { LocationFix, TrackPoint } from './models';

const MAX_ACCURACY_M = 30;
export const MAX_SPEED_KMH = 25;

/** Rejected fixes that agree with each other for this long start a new polyline. */
const MIN_AGREEMENT_MS = 5000;

/** Points closer together than the GPS error would add that error to the distance. */
const SPACING_PER_ACCURACY = 1.5;
const MIN_SPACING_M = 7.5;
const MAX_SPACING_M = 15;
/** Widens the spacing during a stop, when the only movement is GPS drift. */
const STATIONARY_SPACING_FACTOR = 2;

type AccurateFix = LocationFix & { accuracyM: number };

interface TrackFilter {
  /** Ignores a fix that is inaccurate or not newer than the previous one. */
  addFix(fix: LocationFix): void;
  /** Emits the last valid fix. The next fix starts a new polyline. */
  endPolyline(): void;
}

interface Polyline {
  lastAddedFix: AccurateFix;
  lastValidFix: AccurateFix;
  /** False until a second point is added: a polyline of one point is never emitted. */
  isEmitted: boolean;
}

/** iOS marks invalid coordinates with a negative accuracy, and Android a missing one with 0. */
export function isAccurateFix(fix: LocationFix): fix is AccurateFix {
  return (
    fix.accuracyM !== null &&
    fix.accuracyM > 0 &&
    fix.accuracyM <= MAX_ACCURACY_M &&
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lon) <= 180
  );
}

export function calculateStepSpeedKmh(from: LocationFix, to: LocationFix): number {
  return calculateSpeedKmh(calculateDistanceM(from, to), to.timestampMs - from.timestampMs);
}

function isReachable(from: LocationFix, to: LocationFix): boolean {
  return calculateStepSpeedKmh(from, to) <= MAX_SPEED_KMH;
}

function isSpacedApart(from: AccurateFix, to: AccurateFix): boolean {
  const spacingM = Math.min(
    MAX_SPACING_M,
    Math.max(MIN_SPACING_M, to.accuracyM * SPACING_PER_ACCURACY),
  );
  const isStationary = calculateStepSpeedKmh(from, to) < MIN_MOVING_SPEED_KMH;
  return calculateDistanceM(from, to) >= spacingM * (isStationary ? STATIONARY_SPACING_FACTOR : 1);
}

export function createTrackFilter(onPoint: (point: TrackPoint) => void): TrackFilter {
  let polyline: Polyline | null = null;
  let rejectedFixes: AccurateFix[] = [];
  let previousTimestampMs = -Infinity;
  let segmentIndex = 0;

  function emitPoint({ timestampMs, lat, lon, accuracyM, altitudeM }: AccurateFix) {
    onPoint({ timestampMs, lat, lon, accuracyM, altitudeM, segmentIndex });
  }

  function endPolyline() {
    if (polyline?.isEmitted) {
      if (polyline.lastValidFix !== polyline.lastAddedFix) emitPoint(polyline.lastValidFix);
      segmentIndex += 1;
    }
    polyline = null;
    rejectedFixes = [];
  }

  function acceptFix(fix: AccurateFix) {
    polyline ??= { lastAddedFix: fix, lastValidFix: fix, isEmitted: false };
    polyline.lastValidFix = fix;
    rejectedFixes = [];
    if (!isSpacedApart(polyline.lastAddedFix, fix)) return;

    if (!polyline.isEmitted) emitPoint(polyline.lastAddedFix);
    emitPoint(fix);
    polyline.lastAddedFix = fix;
    polyline.isEmitted = true;
  }

  function rejectFix(fix: AccurateFix) {
    const previousFix = rejectedFixes.at(-1);
    if (previousFix && !isReachable(previousFix, fix)) rejectedFixes = [];
    const firstFix = rejectedFixes[0] ?? fix;
    rejectedFixes.push(fix);
    if (fix.timestampMs - firstFix.timestampMs < MIN_AGREEMENT_MS) return;

    const agreeingFixes = rejectedFixes;
    endPolyline();
    agreeingFixes.forEach(acceptFix);
  }

  function addFix(fix: LocationFix) {
    if (!isAccurateFix(fix) || fix.timestampMs <= previousTimestampMs) return;
    previousTimestampMs = fix.timestampMs;
    if (polyline === null || isReachable(polyline.lastValidFix, fix)) acceptFix(fix);
    else rejectFix(fix);
  }

  return { addFix, endPolyline };
}
