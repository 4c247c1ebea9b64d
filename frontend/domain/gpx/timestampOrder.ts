/** Joins a file's segments into one sequence whose timestamps strictly increase. */
import type { LocationFix } from '../models';
import { calculateMedian } from '../statistics';
import { calculateStepSpeedKmh, MAX_SPEED_KMH } from '../trackFilter';
import { GpxError } from './gpxError';

// Beyond these, the straight lines across the removed points would shorten the run noticeably.
const MAX_REMOVED_RATIO = 0.25;
const MAX_REMOVED_IN_A_ROW = 20;

export type SegmentFix = LocationFix & { segmentIndex: number };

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
function removeBackdatedCopies(fixes: readonly SegmentFix[]): SegmentFix[] {
  const keptFixes: SegmentFix[] = [];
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
function removeUnorderedFixes(fixes: readonly SegmentFix[]): SegmentFix[] {
  const orderedIndexes = findOrderedIndexes(fixes);
  if (fixes.length - orderedIndexes.size > Math.max(1, fixes.length * MAX_REMOVED_RATIO)) {
    throw createUnorderedError();
  }

  const keptFixes: SegmentFix[] = [];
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

/**
 * Sorts by the median timestamp, which a stray one does not move. A segment with the same median
 * and length as another is a second copy of it.
 */
function sortSegments(segments: readonly LocationFix[][]): LocationFix[][] {
  return segments
    .map((fixes) => ({ fixes, medianMs: calculateMedian(fixes.map((fix) => fix.timestampMs)) }))
    .sort((a, b) => a.medianMs - b.medianMs)
    .filter(({ fixes, medianMs }, index, sorted) => {
      const previous = sorted[index - 1];
      return previous?.medianMs !== medianMs || previous.fixes.length !== fixes.length;
    })
    .map(({ fixes }) => fixes);
}

/** Throws a `GpxError` when too many timestamps are out of order. */
export function orderFixes(segments: readonly LocationFix[][]): SegmentFix[] {
  const fixes = sortSegments(segments).flatMap((segment, segmentIndex) =>
    segment.map((fix) => ({ ...fix, segmentIndex })),
  );
  return removeUnorderedFixes(removeBackdatedCopies(fixes)).filter(
    (fix, index, ordered) => fix.timestampMs !== ordered[index - 1]?.timestampMs,
  );
}
