import { getLocalDate } from '../../domain/calendar';
import type { StoredWorkout, Workout } from '../../domain/models';
import type { SqlValue } from '../device/database';
import type { Sql } from './database';
import { buildSelect, deleteRows, upsertRows, type RecordTable } from './recordTable';

export type WorkoutFilter = 'all' | 'runs' | 'machines';

interface WorkoutPageRequest {
  filter: WorkoutFilter;
  /** The last workout of the previous page, or null for the first page. */
  after: Workout | null;
  limit: number;
}

export interface DayTotal {
  localDate: string;
  workoutCount: number;
  beersEarned: number;
  calories: number;
  distanceM: number;
  durationSec: number;
}

type WorkoutRow = Omit<StoredWorkout, 'previewPolylines'> & { previewPolylines: string };

const WORKOUTS: RecordTable<keyof Workout> = {
  name: 'workouts',
  columns: {
    id: 'id',
    type: 'type',
    origin: 'origin',
    startedAtMs: 'started_at_ms',
    endedAtMs: 'ended_at_ms',
    utcOffsetMin: 'utc_offset_min',
    durationSec: 'duration_sec',
    distanceM: 'distance_m',
    calories: 'calories',
    caloriesSource: 'calories_source',
    beersEarned: 'beers_earned',
    weightKgSnapshot: 'weight_kg_snapshot',
    metMultiplier: 'met_multiplier',
    beerNameSnapshot: 'beer_name_snapshot',
    beerKcalSnapshot: 'beer_kcal_snapshot',
    elevationGainM: 'elevation_gain_m',
    avgHr: 'avg_hr',
    maxHr: 'max_hr',
    best1kSec: 'best_1k_sec',
    bestMileSec: 'best_mile_sec',
    best5kSec: 'best_5k_sec',
    best10kSec: 'best_10k_sec',
    bestHalfMarathonSec: 'best_half_marathon_sec',
    routeId: 'route_id',
    pointCount: 'point_count',
    notes: 'notes',
    previewPolylines: 'preview_polylines',
  },
};

const SELECT_WORKOUTS = buildSelect(WORKOUTS);

const NEWEST_FIRST = 'ORDER BY local_date DESC, started_at_ms DESC, id DESC';

const FILTER_CONDITIONS: Record<WorkoutFilter, string> = {
  all: 'TRUE',
  runs: 'is_run = 1',
  machines: 'is_run = 0',
};

export async function getWorkout(sql: Sql, id: string): Promise<StoredWorkout | null> {
  const [workout] = await selectWorkouts(sql, 'WHERE id = ?', [id]);
  return workout ?? null;
}

export async function getLatestWorkout(sql: Sql): Promise<StoredWorkout | null> {
  const [workout] = await selectWorkouts(sql, 'ORDER BY started_at_ms DESC LIMIT 1', []);
  return workout ?? null;
}

/** Newest first. The local date sorts first, so that a week stays contiguous after travel. */
export function listWorkouts(
  sql: Sql,
  { filter, after, limit }: WorkoutPageRequest,
): Promise<StoredWorkout[]> {
  const keysetCondition = after ? 'AND (local_date, started_at_ms, id) < (?, ?, ?)' : '';
  const keyset = after
    ? [getLocalDate(after.startedAtMs, after.utcOffsetMin), after.startedAtMs, after.id]
    : [];
  return selectWorkouts(
    sql,
    `WHERE ${FILTER_CONDITIONS[filter]} ${keysetCondition}
     ${NEWEST_FIRST} LIMIT ?`,
    [...keyset, limit],
  );
}

/** In the order of `listWorkouts`. */
export function listAllWorkouts(sql: Sql): Promise<StoredWorkout[]> {
  return selectWorkouts(sql, NEWEST_FIRST, []);
}

/** The workouts that share more than an instant with the range, oldest first. */
export function listOverlappingWorkouts(
  sql: Sql,
  startMs: number,
  endMs: number,
): Promise<StoredWorkout[]> {
  // The longest workout gives the start a lower bound, which keeps the index scan short.
  return selectWorkouts(
    sql,
    `WHERE started_at_ms >= ? - (SELECT max(ended_at_ms - started_at_ms) FROM workouts)
       AND started_at_ms < ? AND ended_at_ms > ?
     ORDER BY started_at_ms`,
    [startMs, endMs, startMs],
  );
}

/** One total for each day that has a workout, oldest first. Both dates are inclusive. */
export function listDayTotals(sql: Sql, firstDate: string, lastDate: string): Promise<DayTotal[]> {
  return sql.getAll<DayTotal>(
    `SELECT local_date AS localDate, count(*) AS workoutCount, sum(beers_earned) AS beersEarned,
            sum(calories) AS calories, coalesce(sum(distance_m), 0) AS distanceM,
            sum(duration_sec) AS durationSec
     FROM workouts WHERE local_date BETWEEN ? AND ?
     GROUP BY local_date ORDER BY local_date`,
    [firstDate, lastDate],
  );
}

export function upsertWorkouts(sql: Sql, workouts: Workout[]): Promise<void> {
  const rows = workouts.map((workout) => ({
    ...workout,
    previewPolylines: JSON.stringify(workout.previewPolylines),
  }));
  return upsertRows(sql, WORKOUTS, rows);
}

/** Their points go with them. */
export function deleteWorkouts(sql: Sql, ids: string[]): Promise<void> {
  return deleteRows(sql, WORKOUTS, ids);
}

async function selectWorkouts(
  sql: Sql,
  clauses: string,
  params: SqlValue[],
): Promise<StoredWorkout[]> {
  const rows = await sql.getAll<WorkoutRow>(`${SELECT_WORKOUTS} ${clauses}`, params);
  return rows.map((row) => ({
    ...row,
    previewPolylines: JSON.parse(row.previewPolylines) as string[],
  }));
}
