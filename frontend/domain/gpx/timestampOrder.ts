/** Removes the points whose timestamps contradict their order in the file. */
import type { LocationFix } from '../models';
import { GpxError } from './gpxError';

// Beyond these, the straight lines across the removed points would shorten the run noticeably.
const MAX_REMOVED_RATIO = 0.25;
const MAX_REMOVED_IN_A_ROW = 20;

interface SubsequenceNode {
  index: number;
  timestampMs: number;
  previous: SubsequenceNode | undefined;
}

/** The indexes of a longest subsequence with non-decreasing timestamps, in O(n log n). */
function findOrderedIndexes(fixes: readonly LocationFix[]): number[] {
  // tails[n] ends the subsequence of length n + 1 that has the earliest last timestamp.
  const tails: SubsequenceNode[] = [];
  fixes.forEach(({ timestampMs }, index) => {
    let low = 0;
    let high = tails.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((tails[middle]?.timestampMs ?? Infinity) <= timestampMs) low = middle + 1;
      else high = middle;
    }
    tails[low] = { index, timestampMs, previous: tails[low - 1] };
  });

  const indexes: number[] = [];
  for (let node = tails.at(-1); node; node = node.previous) indexes.push(node.index);
  return indexes.reverse();
}

/**
 * Sorting would be wrong where a position is in order and only its timestamp is faulty: the path
 * would zigzag. Removal is right for that case and for points that were written late.
 */
export function removeUnorderedFixes(fixes: readonly LocationFix[]): LocationFix[] {
  const indexes = findOrderedIndexes(fixes);
  const removedCount = fixes.length - indexes.length;
  const hasLongRemoval = [...indexes, fixes.length].some(
    (index, position) => index - (indexes[position - 1] ?? -1) - 1 > MAX_REMOVED_IN_A_ROW,
  );
  if (hasLongRemoval || removedCount > Math.max(1, fixes.length * MAX_REMOVED_RATIO)) {
    throw new GpxError(
      'unorderedTimestamps',
      'The timestamps in this file run backwards, so the run cannot be measured.',
    );
  }
  const keptIndexes = new Set(indexes);
  return fixes.filter((_, index) => keptIndexes.has(index));
}
