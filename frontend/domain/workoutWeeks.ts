import { getLocalDate, getWeekStart, type LocalDate } from './calendar';
import type { StoredWorkout } from './models';

export interface WorkoutWeek {
  weekStart: LocalDate;
  beersEarned: number;
  workouts: StoredWorkout[];
}

/** `workouts` is newest first by local date, which is the date where each took place. */
export function groupByWeek(workouts: readonly StoredWorkout[], firstWeekday: number) {
  const weeks: WorkoutWeek[] = [];
  for (const workout of workouts) {
    const localDate = getLocalDate(workout.startedAtMs, workout.utcOffsetMin);
    let week = weeks.at(-1);
    if (!week || localDate < week.weekStart) {
      week = { weekStart: getWeekStart(localDate, firstWeekday), beersEarned: 0, workouts: [] };
      weeks.push(week);
    }
    week.beersEarned += workout.beersEarned;
    week.workouts.push(workout);
  }
  return weeks;
}
