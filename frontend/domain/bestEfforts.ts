/** The fastest time over standard distances within one run, and personal bests across runs. */

import type { BestEfforts, Workout } from './models';
import { createTimeInterpolator, getTimelineDistanceM, type TimelineSample } from './timeline';
import { METRES_PER_UNIT } from './units';

export const EFFORT_DISTANCES_M: Record<keyof BestEfforts, number> = {
  best1kSec: 1_000,
  bestMileSec: METRES_PER_UNIT.mi,
  best5kSec: 5_000,
  best10kSec: 10_000,
  bestHalfMarathonSec: 21_097.5,
};

/** A run's distance is rounded to metres, so a run shown as 5,000 m must count as 5 km. */
const DISTANCE_TOLERANCE_M = 0.5;

/** A smaller gain does not show in a distance with two decimals. */
const MIN_DISTANCE_GAIN_M = 10;

/** The workout fields that can hold a personal best. `distanceM` is the longest run. */
export const PERSONAL_BEST_FIELDS = [
  'best1kSec',
  'bestMileSec',
  'best5kSec',
  'best10kSec',
  'bestHalfMarathonSec',
  'distanceM',
] as const;

export type PersonalBestField = (typeof PERSONAL_BEST_FIELDS)[number];

export interface PersonalBest {
  field: PersonalBestField;
  /** Seconds, or metres for `distanceM`. */
  value: number;
  workoutId: string;
  startedAtMs: number;
  utcOffsetMin: number;
}

export interface NewPersonalBest {
  field: PersonalBestField;
  value: number;
  /** Null for the first effort over this distance. */
  previousValue: number | null;
}

export function calculateBestEfforts(timeline: readonly TimelineSample[]): BestEfforts {
  const findTimeSec = (field: keyof BestEfforts) =>
    findFastestTimeSec(timeline, EFFORT_DISTANCES_M[field]);
  return {
    best1kSec: findTimeSec('best1kSec'),
    bestMileSec: findTimeSec('bestMileSec'),
    best5kSec: findTimeSec('best5kSec'),
    best10kSec: findTimeSec('best10kSec'),
    bestHalfMarathonSec: findTimeSec('bestHalfMarathonSec'),
  };
}

/** The bests that an unsaved run beats. A tie beats nothing, and neither does the first run. */
export function findNewPersonalBests(
  run: Pick<Workout, PersonalBestField>,
  bests: readonly PersonalBest[],
): NewPersonalBest[] {
  if (bests.length === 0) {
    return [];
  }
  return PERSONAL_BEST_FIELDS.flatMap((field) => {
    const value = run[field];
    const previousValue = bests.find((best) => best.field === field)?.value ?? null;
    if (value === null) {
      return [];
    }
    const isBetter =
      previousValue === null ||
      (field === 'distanceM'
        ? value >= previousValue + MIN_DISTANCE_GAIN_M
        : value < previousValue);
    return isBetter ? [{ field, value, previousValue }] : [];
  });
}

/** Time is piecewise linear in distance, so the fastest window starts or ends at a sample. */
function findFastestTimeSec(timeline: readonly TimelineSample[], effortM: number): number | null {
  const totalDistanceM = getTimelineDistanceM(timeline);
  if (totalDistanceM + DISTANCE_TOLERANCE_M < effortM) {
    return null;
  }
  const windowM = Math.min(effortM, totalDistanceM);
  const getStartSec = createTimeInterpolator(timeline);
  const getEndSec = createTimeInterpolator(timeline);

  let fastestSec = Infinity;
  for (const { distanceM, timeSec } of timeline) {
    if (distanceM >= windowM) {
      fastestSec = Math.min(fastestSec, timeSec - getStartSec(distanceM - windowM));
    }
    if (distanceM + windowM <= totalDistanceM) {
      fastestSec = Math.min(fastestSec, getEndSec(distanceM + windowM) - timeSec);
    }
  }
  return Math.round(fastestSec);
}
