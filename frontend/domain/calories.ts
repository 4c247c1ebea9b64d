/** Calorie estimates from metabolic equivalents (METs). */

import { DEFAULT_BEER } from './beers';
import { calculateSpeedKmh } from './geo';
import type { MachineType, Profile, ProfileSnapshot } from './models';

/** Movement below this speed is GPS drift or standing, and earns no calories. */
export const MIN_MOVING_SPEED_KMH = 2;

/** The speed assumed for a run that has not happened yet. */
const TYPICAL_SPEED_KMH = 10;

/** One MET is 3.5 ml of oxygen per kg per minute, at 5 kcal per litre. */
const KCAL_PER_MET_KG_HOUR = 1.05;
const STANDARD_OXYGEN_ML_PER_KG_MIN = 3.5;
const KCAL_PER_OXYGEN_LITRE = 5;
const MINUTES_PER_DAY = 1440;

const MACHINE_METS: Record<MachineType, number> = {
  treadmill: 9,
  bike: 7.5,
  elliptical: 5,
  rowing: 7,
};

function getRunningMet(speedKmh: number): number {
  // Rounding keeps a steady run at a band's edge from alternating between two bands.
  const roundedKmh = Math.round(speedKmh * 10) / 10;
  if (roundedKmh < 8) return 8;
  if (roundedKmh < 10) return 9.8;
  if (roundedKmh <= 12) return 11;
  return 12.8;
}

function calculateKcalPerHour(met: number, snapshot: ProfileSnapshot): number {
  return met * snapshot.metMultiplier * KCAL_PER_MET_KG_HOUR * snapshot.weightKgSnapshot;
}

function calculateKcalPerMetre(speedKmh: number, snapshot: ProfileSnapshot): number {
  return calculateKcalPerHour(getRunningMet(speedKmh), snapshot) / (speedKmh * 1000);
}

/** The Harris-Benedict equations of 1918. */
function calculateRestingKcalPerDay({ weightKg, heightCm, sex }: Profile, ageYears: number) {
  const male = 66.473 + 13.7516 * weightKg + 5.0033 * heightCm - 6.755 * ageYears;
  const female = 655.0955 + 9.5634 * weightKg + 1.8496 * heightCm - 4.6756 * ageYears;
  return { male, female, other: (male + female) / 2 }[sex];
}

function calculateMetMultiplier(profile: Profile, nowMs: number): number {
  if (profile.calorieEstimate === 'standard') return 1;
  const ageYears = new Date(nowMs).getFullYear() - profile.birthYear;
  const oxygenLitresPerMin =
    calculateRestingKcalPerDay(profile, ageYears) / MINUTES_PER_DAY / KCAL_PER_OXYGEN_LITRE;
  return STANDARD_OXYGEN_ML_PER_KG_MIN / ((oxygenLitresPerMin * 1000) / profile.weightKg);
}

export function createProfileSnapshot(profile: Profile, nowMs: number): ProfileSnapshot {
  const beer = profile.favouriteBeer ?? DEFAULT_BEER;
  return {
    weightKgSnapshot: profile.weightKg,
    metMultiplier: calculateMetMultiplier(profile, nowMs),
    beerNameSnapshot: beer.name,
    beerKcalSnapshot: beer.kcalPerServing,
  };
}

/** Whole kcal. */
export function calculateMachineCalories(
  type: MachineType,
  durationSec: number,
  snapshot: ProfileSnapshot,
): number {
  return Math.round((calculateKcalPerHour(MACHINE_METS[type], snapshot) * durationSec) / 3600);
}

/** Unrounded kcal of one window of running, in the MET band of its average speed. */
export function calculateWindowCalories(
  distanceM: number,
  durationMs: number,
  snapshot: ProfileSnapshot,
): number {
  const met = getRunningMet(calculateSpeedKmh(distanceM, durationMs));
  return (calculateKcalPerHour(met, snapshot) * durationMs) / 3_600_000;
}

/** Whole kcal of a run that has totals but no track. */
export function calculateRunCalories(
  distanceM: number,
  durationSec: number,
  snapshot: ProfileSnapshot,
): number {
  return Math.round(calculateWindowCalories(distanceM, durationSec * 1000, snapshot));
}

/** Whole kcal of running `distanceM` at a typical speed. */
export function estimateRouteCalories(distanceM: number, snapshot: ProfileSnapshot): number {
  return Math.round(distanceM * calculateKcalPerMetre(TYPICAL_SPEED_KMH, snapshot));
}

/** Whole metres of running that burn `calories`. */
export function estimateRunDistanceM(
  calories: number,
  snapshot: ProfileSnapshot,
  speedKmh = TYPICAL_SPEED_KMH,
): number {
  return Math.round(calories / calculateKcalPerMetre(speedKmh, snapshot));
}
