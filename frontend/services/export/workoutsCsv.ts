import { unparse } from 'papaparse';

import { getLocalDateTime } from '../../domain/calendar';
import type { Workout } from '../../domain/models';

// papaparse's own pattern does not match a value of several lines.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

export interface WorkoutCsvRow {
  workout: Workout;
  routeName: string | null;
  /** Null for a workout that never had a track. */
  trackStatus: 'complete' | 'partial' | 'missing' | null;
  /** The track's path within the archive. */
  trackFile: string | null;
}

const COLUMNS: Record<string, (row: WorkoutCsvRow) => string | number | null> = {
  start_local: ({ workout }) =>
    getLocalDateTime(workout.startedAtMs, workout.utcOffsetMin).replace('T', ' '),
  utc_offset_min: ({ workout }) => workout.utcOffsetMin,
  type: ({ workout }) => workout.type,
  duration_sec: ({ workout }) => workout.durationSec,
  distance_m: ({ workout }) => workout.distanceM,
  elevation_gain_m: ({ workout }) => workout.elevationGainM,
  calories: ({ workout }) => workout.calories,
  calories_source: ({ workout }) => workout.caloriesSource,
  beers_earned: ({ workout }) => workout.beersEarned,
  beer_name: ({ workout }) => workout.beerNameSnapshot,
  beer_kcal: ({ workout }) => workout.beerKcalSnapshot,
  weight_kg: ({ workout }) => workout.weightKgSnapshot,
  avg_hr: ({ workout }) => workout.avgHr,
  max_hr: ({ workout }) => workout.maxHr,
  route: (row) => row.routeName,
  notes: ({ workout }) => workout.notes,
  origin: ({ workout }) => workout.origin,
  track_status: (row) => row.trackStatus,
  track_file: (row) => row.trackFile,
  id: ({ workout }) => workout.id,
};

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function writeWorkoutsCsv(rows: readonly WorkoutCsvRow[]): string {
  const data = rows.map((row) => Object.values(COLUMNS).map((getValue) => getValue(row)));
  const csv = unparse(
    { fields: Object.keys(COLUMNS), data },
    // Quoting all text keeps a cell whole in a spreadsheet that also splits at semicolons.
    { escapeFormulae: FORMULA_PATTERN, quotes: (value) => typeof value === 'string' },
  );
  return BYTE_ORDER_MARK + csv;
}
