/** The calendar buckets that the Progress chart sums workouts into. */

import {
  addLocalDays,
  DAYS_PER_WEEK,
  formatLocalDate,
  formatWeekTitle,
  getWeekStart,
  getYear,
  type LocalDate,
} from './calendar';

export type ProgressPeriod = 'week' | 'month' | 'year';

export const BUCKETS_PER_PAGE: Record<ProgressPeriod, number> = { week: 12, month: 12, year: 5 };

const MONTHS_PER_YEAR = 12;

interface Calendar {
  today: LocalDate;
  /** Counts from 0 for Sunday. */
  firstWeekday: number;
}

export interface Bucket {
  /** Periods before the current one: 0 is this week, month or year. */
  offset: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
  title: string;
  /** Empty for a bucket without a label on the chart's axis. */
  axisLabel: string;
}

export interface BucketTotals {
  workoutCount: number;
  beersEarned: number;
  calories: number;
  distanceM: number;
  /** The part of `distanceM` from outdoor and treadmill runs. */
  runDistanceM: number;
  durationSec: number;
}

export type SummedBucket = Bucket & BucketTotals;

/** One chart's buckets, oldest first. Page 0 ends with the current period. */
export function listBuckets(
  period: ProgressPeriod,
  pageIndex: number,
  calendar: Calendar,
): Bucket[] {
  const bucketCount = BUCKETS_PER_PAGE[period];
  return Array.from({ length: bucketCount }, (_, index) => {
    const offset = (pageIndex + 1) * bucketCount - 1 - index;
    const firstDate = getPeriodStart(period, offset, calendar);
    return {
      offset,
      firstDate,
      lastDate: addLocalDays(getPeriodStart(period, offset - 1, calendar), -1),
      title: formatBucketTitle(period, firstDate, calendar),
      axisLabel: formatAxisLabel(period, firstDate),
    };
  });
}

function getPeriodStart(
  period: ProgressPeriod,
  offset: number,
  { today, firstWeekday }: Calendar,
): LocalDate {
  const year = getYear(today);
  switch (period) {
    case 'week':
      return addLocalDays(getWeekStart(today, firstWeekday), -offset * DAYS_PER_WEEK);
    case 'month': {
      const monthCount = year * MONTHS_PER_YEAR + Number(today.slice(5, 7)) - 1 - offset;
      const month = String((monthCount % MONTHS_PER_YEAR) + 1).padStart(2, '0');
      return `${Math.floor(monthCount / MONTHS_PER_YEAR)}-${month}-01`;
    }
    case 'year':
      return `${year - offset}-01-01`;
  }
}

function formatBucketTitle(period: ProgressPeriod, firstDate: LocalDate, calendar: Calendar) {
  const currentFirstDate = getPeriodStart(period, 0, calendar);
  if (period === 'week') {
    return formatWeekTitle(firstDate, currentFirstDate);
  }
  if (firstDate === currentFirstDate) {
    return period === 'month' ? 'This month' : 'This year';
  }
  return formatLocalDate(firstDate, period === 'month' ? 'MMMM yyyy' : 'yyyy');
}

/** Of the weeks, only the first in each month has a label. */
function formatAxisLabel(period: ProgressPeriod, firstDate: LocalDate): string {
  switch (period) {
    case 'week':
      return Number(firstDate.slice(8)) <= DAYS_PER_WEEK ? formatLocalDate(firstDate, 'MMM') : '';
    case 'month':
      return formatLocalDate(firstDate, 'MMMMM');
    case 'year':
      return formatLocalDate(firstDate, 'yyyy');
  }
}
