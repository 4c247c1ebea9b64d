/** Detects a run that was left recording after the runner had stopped. */

import { MIN_MOVING_SPEED_KMH } from './calories';
import { calculateDistanceM, calculateSpeedKmh } from './geo';
import type { LocationFix } from './models';
import type { ActiveInterval } from './track';
import { isAccurateFix, MAX_SPEED_KMH } from './trackFilter';

const MIN_IDLE_TAIL_MS = 5 * 60_000;
const STEP_MS = 10_000;
/** Slow traffic and the walk from a parked car rarely last this long without a stop. */
const MIN_SUSTAINED_MS = 2 * 60_000;
/** A shorter period above the speed limit is a position jump. */
const MIN_DRIVING_MS = 3 * STEP_MS;
const MIN_RUNNING_SPEED_KMH = 7;
/** Position noise around a standing phone stays within this radius. */
const MIN_DISPLACEMENT_M = 60;

type Motion = 'standing' | 'onFoot' | 'driving';

interface Step {
  from: LocationFix;
  to: LocationFix;
}

/** Consecutive steps with the same motion. */
interface Period {
  motion: Motion;
  start: LocationFix;
  endMs: number;
  durationMs: number;
  distanceM: number;
  maxDisplacementM: number;
}

/**
 * Returns the time at which the running ended, when at least five unpaused minutes of standing or
 * driving follow it. Time without an accurate fix, as indoors, counts as standing.
 */
export function findForgottenFinishMs(
  fixes: readonly LocationFix[],
  activeIntervals: readonly ActiveInterval[],
): number | null {
  const runningEndMs = findRunningEndMs(groupSteps(createSteps(fixes, activeIntervals)));
  if (runningEndMs === null) {
    return null;
  }
  const tailMs = activeIntervals.reduce(
    (sum, { startMs, endMs }) => sum + Math.max(0, endMs - Math.max(startMs, runningEndMs)),
    0,
  );
  return tailMs >= MIN_IDLE_TAIL_MS ? runningEndMs : null;
}

/** Steps of at least `STEP_MS`, none across a pause. */
function createSteps(
  fixes: readonly LocationFix[],
  activeIntervals: readonly ActiveInterval[],
): Step[] {
  const accurateFixes = fixes
    .filter(isAccurateFix)
    .sort((left, right) => left.timestampMs - right.timestampMs);
  const steps: Step[] = [];
  let intervalIndex = 0;
  let from: LocationFix | null = null;
  for (const fix of accurateFixes) {
    while ((activeIntervals[intervalIndex]?.endMs ?? Infinity) < fix.timestampMs) {
      intervalIndex += 1;
      from = null;
    }
    if (fix.timestampMs < (activeIntervals[intervalIndex]?.startMs ?? Infinity)) {
      continue;
    }
    from ??= fix;
    if (fix.timestampMs - from.timestampMs >= STEP_MS) {
      steps.push({ from, to: fix });
      from = fix;
    }
  }
  return steps;
}

function groupSteps(steps: readonly Step[]): Period[] {
  const periods: Period[] = [];
  for (const { from, to } of steps) {
    const distanceM = calculateDistanceM(from, to);
    const durationMs = to.timestampMs - from.timestampMs;
    const motion = classifyMotion(calculateSpeedKmh(distanceM, durationMs));
    let period = periods.at(-1);
    if (period?.motion !== motion) {
      period = { motion, start: from, endMs: 0, durationMs: 0, distanceM: 0, maxDisplacementM: 0 };
      periods.push(period);
    }
    period.endMs = to.timestampMs;
    period.durationMs += durationMs;
    period.distanceM += distanceM;
    period.maxDisplacementM = Math.max(
      period.maxDisplacementM,
      calculateDistanceM(period.start, to),
    );
  }
  return periods;
}

function classifyMotion(speedKmh: number): Motion {
  if (speedKmh > MAX_SPEED_KMH) {
    return 'driving';
  }
  return speedKmh < MIN_MOVING_SPEED_KMH ? 'standing' : 'onFoot';
}

/**
 * A sustained period on foot always belongs to the run. A short one at running speed, such as a
 * sprint between rests, does too, unless it leads into driving or comes after it.
 */
function findRunningEndMs(periods: readonly Period[]): number | null {
  let runningEndMs: number | null = null;
  let hasDriven = false;
  for (const [index, period] of periods.entries()) {
    hasDriven ||= isDrive(period);
    if (period.motion !== 'onFoot' || period.maxDisplacementM < MIN_DISPLACEMENT_M) {
      continue;
    }
    const isRunningSpeed =
      calculateSpeedKmh(period.distanceM, period.durationMs) >= MIN_RUNNING_SPEED_KMH;
    const isShortRun = isRunningSpeed && !hasDriven && !isDrive(periods[index + 1]);
    if (period.durationMs >= MIN_SUSTAINED_MS || isShortRun) {
      runningEndMs = period.endMs;
      hasDriven = false;
    }
  }
  return runningEndMs;
}

function isDrive(period: Period | undefined): boolean {
  return period?.motion === 'driving' && period.durationMs >= MIN_DRIVING_MS;
}
