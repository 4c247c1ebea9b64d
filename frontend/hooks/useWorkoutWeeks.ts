import { useEffect, useMemo } from 'react';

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
  const { data, hasNextPage, isFetching, isPending, isError, fetchNextPage, refetch } =
    useWorkouts(filter);

  const { weeks, withheldCount } = useMemo(() => {
    const loadedWeeks = groupByWeek(data ?? [], firstWeekday);
    const partialWeek = hasNextPage ? loadedWeeks.pop() : undefined;
    return { weeks: loadedWeeks, withheldCount: partialWeek?.workouts.length ?? 0 };
  }, [data, firstWeekday, hasNextPage]);

  const shouldLoadMore = withheldCount > MAX_WITHHELD_WORKOUT_COUNT && !isFetching && !isError;
  useEffect(() => {
    if (shouldLoadMore) void fetchNextPage();
  }, [shouldLoadMore, withheldCount, fetchNextPage]);

  async function loadNextPage() {
    // Fetching a page cancels a refresh in progress, which would leave stale rows on screen.
    if (isFetching) await refetch({ cancelRefetch: false });
    await fetchNextPage();
  }

  return {
    weeks,
    isLoading: isPending || (weeks.length === 0 && hasNextPage),
    isError,
    loadMore: () => {
      if (hasNextPage) void loadNextPage();
    },
    reload: () => void refetch(),
  };
}
