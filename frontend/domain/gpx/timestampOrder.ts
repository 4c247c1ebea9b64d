/** Removes the points whose timestamps contradict their order in the file. */
import type { LocationFix } from '../models';
import { calculateStepSpeedKmh, MAX_SPEED_KMH } from '../trackFilter';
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
function findOrderedIndexes(fixes: readonly LocationFix[]): Set<number> {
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

  const indexes = new Set<number>();
  for (let node = tails.at(-1); node; node = node.previous) indexes.add(node.index);
  return indexes;
}

/** Sports Tracker repeats a position, with earlier times, for each heart rate sample. */
function removeBackdatedCopies(fixes: readonly LocationFix[]): LocationFix[] {
  const keptFixes: LocationFix[] = [];
  for (const fix of fixes) {
    const previous = keptFixes.at(-1);
    const isCopy = previous?.lat === fix.lat && previous.lon === fix.lon;
    if (!isCopy || fix.timestampMs > previous.timestampMs) keptFixes.push(fix);
  }
  return keptFixes;
}

function createUnorderedError(): GpxError {
  return new GpxError(
    'unorderedTimestamps',
    'The timestamps in this file run backwards, so the run cannot be measured.',
  );
}

/**
 * Sorting would be wrong where a position is in order and only its timestamp is faulty: the path
 * would zigzag. Removal is right for that case and for points that were written late.
 */
export function removeUnorderedFixes(segment: readonly LocationFix[]): LocationFix[] {
  const fixes = removeBackdatedCopies(segment);
  const orderedIndexes = findOrderedIndexes(fixes);
  if (fixes.length - orderedIndexes.size > Math.max(1, fixes.length * MAX_REMOVED_RATIO)) {
    throw createUnorderedError();
  }

  const keptFixes: LocationFix[] = [];
  let removedInARow = 0;
  fixes.forEach((fix, index) => {
    const previous = keptFixes.at(-1);
    // A timestamp next to a faulty one can be in order and still early. The filter would read
    // the step to it as a GPS jump and drop its distance.
    const isEarly =
      previous !== undefined &&
      removedInARow > 0 &&
      removedInARow < MAX_REMOVED_IN_A_ROW &&
      calculateStepSpeedKmh(previous, fix) > MAX_SPEED_KMH;
    if (orderedIndexes.has(index) && !isEarly) {
      keptFixes.push(fix);
      removedInARow = 0;
    } else {
      removedInARow += 1;
      if (removedInARow > MAX_REMOVED_IN_A_ROW) throw createUnorderedError();
    }
  });
  return keptFixes;
}
