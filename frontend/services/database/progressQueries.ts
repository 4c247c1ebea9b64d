/** Totals and personal bests. Every query is an index range or lookup, and none reads a track. */

import {
  PERSONAL_BEST_FIELDS,
  type PersonalBest,
  type PersonalBestField,
} from '../../domain/bestEfforts';
import type { LocalDate } from '../../domain/calendar';
import type { Bucket, BucketTotals, SummedBucket } from '../../domain/progress';
import type { Sql } from './database';

const PERSONAL_BEST_COLUMNS: Record<PersonalBestField, string> = {
  best1kSec: 'best_1k_sec',
  bestMileSec: 'best_mile_sec',
  best5kSec: 'best_5k_sec',
  best10kSec: 'best_10k_sec',
  bestHalfMarathonSec: 'best_half_marathon_sec',
  distanceM: 'distance_m',
};

const SELECT_TOTALS = `
  SELECT count(*) AS workoutCount,
         total(beers_earned) AS beersEarned,
         total(calories) AS calories,
         total(distance_m) AS distanceM,
         total(distance_m) FILTER (WHERE type IN ('run', 'treadmill')) AS runDistanceM,
         total(duration_sec) AS durationSec
  FROM workouts WHERE local_date BETWEEN ? AND ?`;

/** A bucket without workouts has zeros. */
export async function listBucketTotals(
  sql: Sql,
  buckets: readonly Bucket[],
): Promise<SummedBucket[]> {
  const summedBuckets: SummedBucket[] = [];
  for (const bucket of buckets) {
    const totals = await sql.getFirst<BucketTotals>(SELECT_TOTALS, [
      bucket.firstDate,
      bucket.lastDate,
    ]);
    if (totals) {
      summedBuckets.push({ ...bucket, ...totals });
    }
  }
  return summedBuckets;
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
