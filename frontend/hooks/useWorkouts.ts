import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import type { StoredWorkout, TrackPoint, Workout, WorkoutChanges } from '../domain/models';
import {
  getLatestWorkout,
  getWorkout,
  listDayTotals,
  listWorkouts,
  type WorkoutFilter,
} from '../services/database/workouts';
import { queryKeys } from '../services/queryKeys';

const PAGE_SIZE = 40;

/** `data` is the pages loaded so far as one list, newest first. */
export function useWorkouts(filter: WorkoutFilter) {
  const { database } = useAccount();
  return useInfiniteQuery({
    queryKey: [...queryKeys.workouts, 'list', filter],
    queryFn: ({ pageParam }) =>
      database.read((sql) => listWorkouts(sql, { filter, after: pageParam, limit: PAGE_SIZE })),
    initialPageParam: null as StoredWorkout | null,
    getNextPageParam: (lastPage) => lastPage[PAGE_SIZE - 1],
    select: flattenPages,
  });
}

/** `data` is null when the workout does not exist. */
export function useWorkout(id: string) {
  const { database } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.workouts, 'one', id],
    queryFn: () => database.read((sql) => getWorkout(sql, id)),
  });
}

export function useLatestWorkout() {
  const { database } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.workouts, 'latest'],
    queryFn: () => database.read(getLatestWorkout),
  });
}

/** Both dates are inclusive, as YYYY-MM-DD. */
export function useDayTotals(firstDate: string, lastDate: string) {
  const { database } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.workouts, 'dayTotals', firstDate, lastDate],
    queryFn: () => database.read((sql) => listDayTotals(sql, firstDate, lastDate)),
  });
}

export function useCreateWorkout() {
  const { store } = useAccount();
  return useMutation({
    mutationFn: ({ workout, points }: { workout: Workout; points?: TrackPoint[] }) =>
      store.createWorkout(workout, points),
  });
}

export function useUpdateWorkout() {
  const { store } = useAccount();
  return useMutation({
    mutationFn: ({ id, changes }: { id: string; changes: WorkoutChanges }) =>
      store.updateWorkout(id, changes),
  });
}

/** Succeeds once the lists have reloaded, so that the screen behind never shows the deleted row. */
export function useDeleteWorkout() {
  const { store } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => store.deleteWorkout(id),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.workouts }, { cancelRefetch: false }),
  });
}

function flattenPages({ pages }: InfiniteData<StoredWorkout[]>): StoredWorkout[] {
  return pages.flat();
}
