import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { listBuckets, type ProgressPeriod } from '../domain/progress';
import {
  getFirstWorkoutDate,
  listBucketTotals,
  listPersonalBests,
} from '../services/database/progressQueries';
import { queryKeys } from '../services/queryKeys';
import { useCalendar } from './useCalendar';

/** One chart's totals. The previous chart stays in `data` while the next one loads. */
export function useProgressPage(period: ProgressPeriod, pageIndex: number) {
  const { database } = useAccount();
  const { today, firstWeekday } = useCalendar();
  return useQuery({
    queryKey: [...queryKeys.workouts, 'progress', period, pageIndex, today, firstWeekday],
    queryFn: () =>
      database.read(async (sql) => ({
        buckets: await listBucketTotals(
          sql,
          listBuckets(period, pageIndex, { today, firstWeekday }),
        ),
        firstWorkoutDate: await getFirstWorkoutDate(sql),
      })),
    placeholderData: keepPreviousData,
  });
}

export function usePersonalBests() {
  const { database } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.workouts, 'personalBests'],
    queryFn: () => database.read(listPersonalBests),
  });
}
