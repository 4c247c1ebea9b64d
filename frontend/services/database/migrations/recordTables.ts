/** The synced records, the outbox and the pull cursors. */
export const RECORD_TABLES = `
  CREATE TABLE workouts (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    origin TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER NOT NULL,
    utc_offset_min INTEGER NOT NULL,
    local_date TEXT GENERATED ALWAYS AS
      (date(started_at_ms / 1000 + utc_offset_min * 60, 'unixepoch')) STORED,
    is_run INTEGER GENERATED ALWAYS AS (type = 'run') STORED,
    duration_sec INTEGER NOT NULL,
    distance_m INTEGER,
    calories INTEGER NOT NULL,
    calories_source TEXT NOT NULL,
    beers_earned REAL NOT NULL,
    weight_kg_snapshot REAL NOT NULL,
    met_multiplier REAL NOT NULL,
    beer_name_snapshot TEXT NOT NULL,
    beer_kcal_snapshot INTEGER NOT NULL,
    elevation_gain_m INTEGER,
    avg_hr INTEGER,
    max_hr INTEGER,
    best_1k_sec INTEGER,
    best_mile_sec INTEGER,
    best_5k_sec INTEGER,
    best_10k_sec INTEGER,
    best_half_marathon_sec INTEGER,
    route_id TEXT,
    point_count INTEGER NOT NULL,
    notes TEXT,
    preview_polylines TEXT NOT NULL
  );
  CREATE INDEX workouts_by_date ON workouts (local_date, started_at_ms, id);
  CREATE INDEX workouts_by_filter ON workouts (is_run, local_date, started_at_ms, id);
  CREATE INDEX workouts_by_start ON workouts (started_at_ms);
  CREATE INDEX workouts_by_elapsed_time ON workouts (ended_at_ms - started_at_ms);
  CREATE INDEX workouts_by_route ON workouts (route_id) WHERE route_id IS NOT NULL;
  CREATE INDEX workouts_by_distance ON workouts (type, distance_m);
  CREATE INDEX workouts_by_best_1k ON workouts (best_1k_sec, started_at_ms)
    WHERE best_1k_sec IS NOT NULL;
  CREATE INDEX workouts_by_best_mile ON workouts (best_mile_sec, started_at_ms)
    WHERE best_mile_sec IS NOT NULL;
  CREATE INDEX workouts_by_best_5k ON workouts (best_5k_sec, started_at_ms)
    WHERE best_5k_sec IS NOT NULL;
  CREATE INDEX workouts_by_best_10k ON workouts (best_10k_sec, started_at_ms)
    WHERE best_10k_sec IS NOT NULL;
  CREATE INDEX workouts_by_best_half_marathon ON workouts (best_half_marathon_sec, started_at_ms)
    WHERE best_half_marathon_sec IS NOT NULL;

  CREATE TABLE point_chunks (
    workout_id TEXT NOT NULL REFERENCES workouts (id) ON DELETE CASCADE,
    chunk_index INTEGER NOT NULL,
    chunk_json TEXT NOT NULL,
    PRIMARY KEY (workout_id, chunk_index)
  );

  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    distance_m INTEGER NOT NULL,
    created_at_ms INTEGER NOT NULL,
    polyline TEXT NOT NULL
  );

  CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    profile_json TEXT NOT NULL
  );

  -- AUTOINCREMENT: the sequence of an operation in flight must never name a later operation.
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    record_id TEXT NOT NULL,
    operation_json TEXT NOT NULL,
    failure_code TEXT
  );
  CREATE INDEX outbox_by_record ON outbox (record_id);

  CREATE TABLE pull_cursors (
    kind TEXT PRIMARY KEY,
    cursor INTEGER NOT NULL,
    has_reached_end INTEGER NOT NULL
  );
`;
