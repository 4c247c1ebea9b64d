import { useCalendars } from 'expo-localization';
import { useSyncExternalStore } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { getLocalDate, getLocalHour, type LocalDate } from '../domain/calendar';

const MONDAY = 1;

interface Calendar {
  today: LocalDate;
  hour: number;
  /** Counts from 0 for Sunday. */
  firstWeekday: number;
}

/** The time is read again at each render and whenever the app returns to the foreground. */
export function useCalendar(): Calendar {
  const { clock, isForeground } = useServices().device;
  const today = useSyncExternalStore(isForeground.subscribe, () => getLocalDate(clock.getNowMs()));
  const hour = useSyncExternalStore(isForeground.subscribe, () => getLocalHour(clock.getNowMs()));
  // expo-localization counts from 1 for Sunday.
  const [{ firstWeekday }] = useCalendars();
  return { today, hour, firstWeekday: firstWeekday ? firstWeekday - 1 : MONDAY };
}
