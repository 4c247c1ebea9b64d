/** Round axis values for charts. */

const DECIMAL_STEPS = [1, 2, 5, 10];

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
