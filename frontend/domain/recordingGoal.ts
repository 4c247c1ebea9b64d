/** Progress towards the next half beer and towards a run's goal. */

import { calculateBeersEarned } from './beers';
import { estimateRunDistanceM } from './calories';
import { formatBeers, formatDistance } from './format';
import type { DistanceUnit, ProfileSnapshot } from './models';
import type { TrackTotals } from './trackTotals';

export type RunGoal = { kind: 'beers'; beers: number } | { kind: 'distance'; distanceM: number };

export function formatGoal(goal: RunGoal, unit: DistanceUnit): string {
  return goal.kind === 'beers' ? formatBeers(goal.beers) : formatDistance(goal.distanceM, unit);
}

/** From 0 to 1. */
export function calculateGoalProgress(
  goal: RunGoal,
  { distanceM, calories }: Pick<TrackTotals, 'distanceM' | 'calories'>,
  snapshot: ProfileSnapshot,
): number {
  const progress =
    goal.kind === 'beers'
      ? Math.round(calories) / (goal.beers * snapshot.beerKcalSnapshot)
      : distanceM / goal.distanceM;
  return Math.min(1, progress);
}

/** At the current pace, or at a typical one before the runner has moved. */
export function estimateDistanceToNextHalfM(
  { calories, recentSpeedKmh }: TrackTotals,
  snapshot: ProfileSnapshot,
): number {
  const nextBeers = calculateBeersEarned(calories, snapshot.beerKcalSnapshot) + 0.5;
  const remainingCalories = nextBeers * snapshot.beerKcalSnapshot - calories;
  return estimateRunDistanceM(remainingCalories, snapshot, recentSpeedKmh ?? undefined);
}
