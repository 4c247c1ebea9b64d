import { useProfile } from '../contexts/ProfileContext';
import { useServices } from '../contexts/ServicesContext';
import { calculateBeersEarned } from '../domain/beers';
import {
  createProfileSnapshot,
  estimateRouteCalories,
  estimateRunDistanceM,
} from '../domain/calories';
import { formatShortDistance, getBeerNoun } from '../domain/format';
import type { RunGoal } from '../domain/recordingGoal';

/** Converts between distance and beers for this runner, at a typical pace. */
export function useRunEstimates() {
  const profile = useProfile();
  const snapshot = createProfileSnapshot(profile, useServices().device.clock.getNowMs());

  function describeBeersFor(distanceM: number): string {
    const calories = estimateRouteCalories(distanceM, snapshot);
    const beers = calculateBeersEarned(calories, snapshot.beerKcalSnapshot);
    return beers === 0 ? 'under half a beer' : `about ${beers} ${getBeerNoun(beers)}`;
  }

  function describeGoal(goal: RunGoal): string {
    if (goal.kind === 'distance') return `Worth ${describeBeersFor(goal.distanceM)}`;
    const distanceM = estimateRunDistanceM(goal.beers * snapshot.beerKcalSnapshot, snapshot);
    return `About ${formatShortDistance(distanceM, profile.units)} of running`;
  }

  return { describeBeersFor, describeGoal };
}
