-- Finds the earlier import of a workout that a second phone imports too.
CREATE INDEX ON workouts (user_id, started_at) WHERE origin IN ('gpx', 'health');
