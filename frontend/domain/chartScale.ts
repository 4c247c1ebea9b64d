/** Axis arithmetic for charts. */

import { calculateMedian } from './statistics';

const DECIMAL_STEPS = [1, 2, 5, 10];
const PACE_STEPS_SEC = [15, 30, 60, 120, 300];
const MAX_PACE_STEP_SEC = 600;
const MAX_TICK_INTERVALS = 3;
/** A stop is drawn at the edge of the chart instead of flattening the rest of the run. */
const MAX_PACE_MEDIAN_RATIO = 1.6;
/** Keeps the slowest pace off the axis line. */
const SLOWEST_PACE_MARGIN_SEC = 5;
/** Minimum ranges keep a steady pace and flat ground from being drawn as peaks. */
const MIN_PACE_RANGE_SEC = 40;
const MIN_ELEVATION_RANGE_M = 15;

/** The smallest of 1, 2 or 5 times a power of ten that is at least `minStep`. */
export function getDecimalStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * (DECIMAL_STEPS.find((step) => step * magnitude >= minStep) ?? 1);
}

/** Ascending multiples of `step`, from at most `min` to at least `max`. */
export function createTicks(min: number, max: number, step: number): number[] {
  const firstIndex = Math.floor(min / step);
  const lastIndex = Math.max(firstIndex + 1, Math.ceil(max / step));
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    // Rounding removes binary noise such as 0.6000000000000001.
    Number(((firstIndex + index) * step).toFixed(6)),
  );
}

/** Returns the linear function that maps the ends of `domain` to the ends of `range`. */
export function createLinearScale(
  [domainStart, domainEnd]: [number, number],
  [rangeStart, rangeEnd]: [number, number],
): (value: number) => number {
  return (value) =>
    rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart);
}

/** From 0, in whole numbers. */
export function createBarTicks(values: readonly number[]): number[] {
  const max = Math.max(...values);
  return createTicks(0, max, getDecimalStep(Math.max(1, max / MAX_TICK_INTERVALS)));
}

/** Slowest first, so that faster is drawn higher. */
export function createPaceTicks(pacesSec: readonly number[]): number[] {
  const fastestSec = Math.round(Math.min(...pacesSec));
  const slowestSec = Math.round(
    Math.min(
      Math.max(...pacesSec) + SLOWEST_PACE_MARGIN_SEC,
      calculateMedian(pacesSec) * MAX_PACE_MEDIAN_RATIO,
    ),
  );
  const marginSec = Math.max(0, MIN_PACE_RANGE_SEC - (slowestSec - fastestSec)) / 2;
  const minStepSec = (slowestSec - fastestSec + 2 * marginSec) / (MAX_TICK_INTERVALS - 1);
  const stepSec = PACE_STEPS_SEC.find((step) => step >= minStepSec) ?? MAX_PACE_STEP_SEC;
  return createTicks(fastestSec - marginSec, slowestSec + marginSec, stepSec).reverse();
}

/** In metres, at heights that are round numbers in the displayed unit. */
export function createElevationTicks(altitudesM: readonly number[], unitsPerMetre: number) {
  const minM = Math.min(...altitudesM);
  const rangeM = Math.max(MIN_ELEVATION_RANGE_M, Math.max(...altitudesM) - minM);
  const step = getDecimalStep((rangeM * unitsPerMetre) / MAX_TICK_INTERVALS);
  return createTicks(minM, minM + rangeM, step / unitsPerMetre);
}
