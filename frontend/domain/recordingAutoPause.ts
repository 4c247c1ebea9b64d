/** Detects stops and restarts from accurate fixes. Missing or weak GPS is never a stop. */

import { MIN_MOVING_SPEED_KMH } from './calories';
import { calculateDistanceM } from './geo';
import type { LocationFix } from './models';
import { calculateStepSpeedKmh, isAccurateFix } from './trackFilter';

/** Together about 2 km/h, the speed below which movement earns no calories. */
const STOP_RADIUS_M = 7;
const STOP_DURATION_MS = 12_000;
/** Wider than the stop radius, so that GPS jitter does not end a pause. */
const DEPARTURE_RADIUS_M = 15;
const MAX_FIX_GAP_MS = 10_000;

/** Takes a fix and returns the earlier fix at which the change began, or null for no change. */
export type MotionDetector = (fix: LocationFix) => LocationFix | null;

/** The first and the latest fix within the stop radius of the first. */
interface Stay {
  firstFix: LocationFix;
  lastFix: LocationFix;
}

export function createStopDetector(): MotionDetector {
  let stay: Stay | null = null;
  return (fix) => {
    if (!isAccurateFix(fix)) return null;
    const isStaying =
      stay !== null &&
      fix.timestampMs - stay.lastFix.timestampMs <= MAX_FIX_GAP_MS &&
      calculateDistanceM(stay.firstFix, fix) < STOP_RADIUS_M;
    stay = { firstFix: stay && isStaying ? stay.firstFix : fix, lastFix: fix };
    return fix.timestampMs - stay.firstFix.timestampMs >= STOP_DURATION_MS ? stay.firstFix : null;
  };
}

export function createDepartureDetector(): MotionDetector {
  let stay: Stay | null = null;
  return (fix) => {
    if (!isAccurateFix(fix)) return null;
    stay ??= { firstFix: fix, lastFix: fix };
    const distanceM = calculateDistanceM(stay.firstFix, fix);
    if (distanceM < STOP_RADIUS_M) stay.lastFix = fix;
    if (distanceM < DEPARTURE_RADIUS_M) return null;
    if (calculateStepSpeedKmh(stay.lastFix, fix) >= MIN_MOVING_SPEED_KMH) return stay.lastFix;

    // The position drifted out of the radius, so the stop continues from here.
    stay = { firstFix: fix, lastFix: fix };
    return null;
  };
}
