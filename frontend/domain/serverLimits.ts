/** The largest totals that the server stores. It refuses a record beyond them at every attempt. */

import type { Workout } from './models';

export const MAX_DURATION_SEC = 10_000_000;
export const MAX_DISTANCE_M = 100_000_000;
const MAX_CALORIES = 100_000;

export function isWithinServerLimits({ durationSec, distanceM, calories }: Workout): boolean {
  return (
    durationSec <= MAX_DURATION_SEC &&
    (distanceM ?? 0) <= MAX_DISTANCE_M &&
    calories <= MAX_CALORIES
  );
}
