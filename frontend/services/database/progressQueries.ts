/** Totals and personal bests. Every query is an index range or lookup, and none reads a track. */

import {
  PERSONAL_BEST_FIELDS,
  type PersonalBest,
  type PersonalBestField,
} from '../../domain/bestEfforts';
import type { LocalDate } from '../../domain/calendar';
import type { Bucket, BucketTotals } from '../../domain/progress';
import type { Sql } from './database';

const PERSONAL_BEST_COLUMNS: Record<PersonalBestField, string> = {
  best1kSec: 'best_1k_sec',
  bestMileSec: 'best_mile_sec',
  best5kSec: 'best_5k_sec',
  best10kSec: 'best_10k_sec',
  bestHalfMarathonSec: 'best_half_marathon_sec',
  distanceM: 'distance_m',
};

/** One row per bucket, oldest first, with zeros for a bucket without workouts. */
export function listBucketTotals(sql: Sql, buckets: readonly Bucket[]): Promise<BucketTotals[]> {
  return sql.getAll<BucketTotals>(
    `WITH buckets (first_date, last_date) AS (VALUES ${buckets.map(() => '(?, ?)').join(', ')})
     SELECT count(local_date) AS workoutCount,
            total(beers_earned) AS beersEarned,
            total(calories) AS calories,
            total(distance_m) AS distanceM,
            total(distance_m) FILTER (WHERE type IN ('run', 'treadmill')) AS runDistanceM,
            total(duration_sec) AS durationSec
     FROM buckets LEFT JOIN workouts ON local_date BETWEEN first_date AND last_date
     GROUP BY first_date
     ORDER BY first_date`,
    buckets.flatMap((bucket) => [bucket.firstDate, bucket.lastDate]),
  );
}

/** Null when there are no workouts. */
export async function getFirstWorkoutDate(sql: Sql): Promise<LocalDate | null> {
  const row = await sql.getFirst<{ localDate: LocalDate | null }>(
    'SELECT min(local_date) AS localDate FROM workouts',
  );
  return row?.localDate ?? null;
}

/** Only the bests that exist. Of two equal runs, the earlier one holds the best. */
export function listPersonalBests(sql: Sql): Promise<PersonalBest[]> {
  return sql.getAll<PersonalBest>(PERSONAL_BEST_FIELDS.map(buildBestSelect).join(' UNION ALL '));
}

function buildBestSelect(field: PersonalBestField): string {
  const column = PERSONAL_BEST_COLUMNS[field];
  const clauses =
    field === 'distanceM'
      ? `WHERE type = 'run' AND ${column} > 0 ORDER BY ${column} DESC`
      : `WHERE ${column} IS NOT NULL ORDER BY ${column}`;
  return `SELECT * FROM (
    SELECT '${field}' AS field, ${column} AS value, id AS workoutId,
           started_at_ms AS startedAtMs, utc_offset_min AS utcOffsetMin
    FROM workouts ${clauses}, started_at_ms LIMIT 1)`;
}
