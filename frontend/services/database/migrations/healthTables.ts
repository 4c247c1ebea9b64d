/**
 * One row for each workout that this phone copies to the health store. A row without a workout
 * is a copy that still has to be deleted. The triggers also see changes that arrive by sync.
 */
export const HEALTH_TABLES = `
  CREATE TABLE health_copies (
    workout_id TEXT PRIMARY KEY,
    version INTEGER NOT NULL DEFAULT 0,
    health_synced INTEGER NOT NULL DEFAULT 0,
    heart_rate_final INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX health_copies_unsynced ON health_copies (workout_id) WHERE health_synced = 0;
  CREATE INDEX health_copies_open_heart_rate ON health_copies (workout_id)
    WHERE heart_rate_final = 0;

  CREATE TRIGGER health_copy_update AFTER UPDATE ON workouts
  WHEN (OLD.type, OLD.started_at_ms, OLD.ended_at_ms, OLD.distance_m, OLD.calories, OLD.calories_source)
    IS NOT (NEW.type, NEW.started_at_ms, NEW.ended_at_ms, NEW.distance_m, NEW.calories, NEW.calories_source)
  BEGIN
    UPDATE health_copies SET version = version + 1, health_synced = 0, heart_rate_final = 0
    WHERE workout_id = NEW.id;
  END;

  -- A restored workout has no row, yet an earlier installation may have written its copy.
  CREATE TRIGGER health_copy_delete AFTER DELETE ON workouts
  WHEN OLD.origin IN ('recorded', 'manual')
  BEGIN
    INSERT INTO health_copies (workout_id, heart_rate_final) VALUES (OLD.id, 1)
    ON CONFLICT (workout_id) DO UPDATE
    SET version = version + 1, health_synced = 0, heart_rate_final = 1;
  END;
`;
