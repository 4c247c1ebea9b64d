/** The upper median, or 0 without values. */
export function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  return sortedValues[Math.floor(sortedValues.length / 2)] ?? 0;
}
