import { formatBeers, formatDistance, formatDuration, formatWorkoutTitle } from './format';
import type { DistanceUnit, Workout } from './models';

/** The card's figures as a sentence. It names no location. */
export function formatShareText(workout: Workout, units: DistanceUnit): string {
  const duration = formatDuration(workout.durationSec);
  const effort = workout.distanceM
    ? `${formatDistance(workout.distanceM, units)} in ${duration}`
    : duration;
  const beers = formatBeers(workout.beersEarned);
  return `${formatWorkoutTitle(workout)}: ${effort}, worth ${beers}. Tracked with Hopmile.`;
}
