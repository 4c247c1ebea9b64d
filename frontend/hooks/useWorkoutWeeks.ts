import { useEffect, useMemo, useState } from 'react';

import { groupByWeek } from '../domain/workoutWeeks';
import type { WorkoutFilter } from '../services/database/workouts';
import { useCalendar } from './useCalendar';
import { useWorkouts } from './useWorkouts';

/** Below the page size, so that every page either adds a week to the list or loads another. */
const MAX_WITHHELD_WORKOUT_COUNT = 20;

/**
 * The history in whole weeks, newest first. A week that a page ends in is withheld until the next
 * page completes it, so a total never covers only some of a week's workouts.
 */
export function useWorkoutWeeks(filter: WorkoutFilter) {
  const { firstWeekday } = useCalendar();
  const {
    data,
    dataUpdatedAt,
    hasNextPage,
    isFetching,
    isPending,
    isError,
    fetchNextPage,
    refetch,
  } = useWorkouts(filter);

  const { weeks, withheldCount } = useMemo(() => {
    const loadedWeeks = groupByWeek(data ?? [], firstWeekday);
    const partialWeek = hasNextPage ? loadedWeeks.pop() : undefined;
    return { weeks: loadedWeeks, withheldCount: partialWeek?.workouts.length ?? 0 };
  }, [data, firstWeekday, hasNextPage]);

  // A refresh after a write cancels a page in progress, and the list reports its end only once.
  // The request is therefore kept as state until it is met.
  const [requestedCount, setRequestedCount] = useState(0);
  const loadedCount = data?.length ?? 0;
  const needsPage = loadedCount < requestedCount || withheldCount > MAX_WITHHELD_WORKOUT_COUNT;
  const shouldFetchPage = needsPage && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetchPage) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetchPage, dataUpdatedAt, fetchNextPage]);

  return {
    weeks,
    isLoading: isPending || (weeks.length === 0 && hasNextPage),
    isError,
    loadMore: () => setRequestedCount(loadedCount + 1),
    reload: () => void refetch(),
  };
}
