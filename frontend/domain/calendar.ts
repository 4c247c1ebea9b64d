import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Workout } from './models';

/** A calendar date without a time zone, as `YYYY-MM-DD`. Such strings sort by date. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;

const MS_PER_MINUTE = 60_000;

/** The phone's offset at `timestampMs`, in minutes east of UTC. */
export function getUtcOffsetMin(timestampMs: number): number {
  // Subtracting from 0 avoids the -0 that negation gives in UTC.
  return 0 - new Date(timestampMs).getTimezoneOffset();
}

/** The wall-clock time at `utcOffsetMin`, as `YYYY-MM-DDTHH:mm:ss`. */
export function getLocalDateTime(timestampMs: number, utcOffsetMin: number): string {
  return new Date(timestampMs + utcOffsetMin * MS_PER_MINUTE).toISOString().slice(0, 19);
}

export function getLocalDate(
  timestampMs: number,
  utcOffsetMin = getUtcOffsetMin(timestampMs),
): LocalDate {
  return getLocalDateTime(timestampMs, utcOffsetMin).slice(0, 10);
}

export function getLocalHour(
  timestampMs: number,
  utcOffsetMin = getUtcOffsetMin(timestampMs),
): number {
  return Number(getLocalDateTime(timestampMs, utcOffsetMin).slice(11, 13));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** A Date whose fields, in the phone's zone, read as the wall-clock time at `utcOffsetMin`. */
export function convertToWallClock(timestampMs: number, utcOffsetMin: number): Date {
  return parseISO(getLocalDateTime(timestampMs, utcOffsetMin));
}

/** The inverse of `convertToWallClock`. */
export function convertFromWallClock(wallClock: Date, utcOffsetMin: number): number {
  const timestampMs = wallClock.getTime();
  return timestampMs + (getUtcOffsetMin(timestampMs) - utcOffsetMin) * MS_PER_MINUTE;
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** `firstWeekday` counts from 0 for Sunday. */
export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  const dayIndex = (parseISO(date).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addLocalDays(date, -dayIndex);
}

/** `pattern` is a date-fns format string. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function formatClockTime(
  timestampMs: number,
  utcOffsetMin = getUtcOffsetMin(timestampMs),
): string {
  return getLocalDateTime(timestampMs, utcOffsetMin).slice(11, 16);
}

function formatDayAndMonth(date: LocalDate, referenceDate: LocalDate): string {
  const isSameYear = getYear(date) === getYear(referenceDate);
  return formatLocalDate(date, isSameYear ? 'd MMM' : 'd MMM yyyy');
}

export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const ageDays = differenceInCalendarDays(parseISO(today), parseISO(date));
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  if (ageDays > 1 && ageDays < DAYS_PER_WEEK) return formatLocalDate(date, 'EEE');
  return formatDayAndMonth(date, today);
}

export function formatWeekTitle(weekStart: LocalDate, currentWeekStart: LocalDate): string {
  if (weekStart === currentWeekStart) return 'This week';
  if (weekStart === addLocalDays(currentWeekStart, -DAYS_PER_WEEK)) return 'Last week';
  const weekEnd = addLocalDays(weekStart, DAYS_PER_WEEK - 1);
  const isSameMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
  const startText = formatLocalDate(weekStart, isSameMonth ? 'd' : 'd MMM');
  return `${startText} – ${formatDayAndMonth(weekEnd, currentWeekStart)}`;
}

/** The date and time where the workout took place, whatever the phone's zone is now. */
export function formatStartTime(
  { startedAtMs, utcOffsetMin }: Pick<Workout, 'startedAtMs' | 'utcOffsetMin'>,
  today: LocalDate,
): string {
  const dateText = formatRelativeDate(getLocalDate(startedAtMs, utcOffsetMin), today);
  return `${dateText} ${formatClockTime(startedAtMs, utcOffsetMin)}`;
}
