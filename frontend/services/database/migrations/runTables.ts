/**
 * The one run that is not saved yet. `run_json` holds an `ActiveRun`, which is only ever read and
 * written whole. The key of `run_fixes` sorts late batches and drops repeated ones.
 */
export const RUN_TABLES = `
  CREATE TABLE active_run (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    run_json TEXT NOT NULL
  );

  CREATE TABLE run_fixes (
    timestamp_ms INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL,
    altitude_m REAL
  );
`;
