//! The SQL for workouts.

use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{CaloriesSource, Workout, WorkoutOrigin, WorkoutType};
use crate::revisions::UserWrite;

pub async fn find_workout(
    db: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Workout>> {
    sqlx::query_as!(
        Workout,
        r#"SELECT id, workout_type AS "workout_type: _", origin AS "origin: _", started_at,
            ended_at, utc_offset_min, duration_sec, distance_m, calories,
            calories_source AS "calories_source: _", beers_earned, weight_kg_snapshot,
            met_multiplier, beer_name_snapshot, beer_kcal_snapshot, elevation_gain_m, avg_hr,
            max_hr, best_1k_sec, best_mile_sec, best_5k_sec, best_10k_sec, best_half_marathon_sec,
            route_id, notes, preview_polylines, point_count
        FROM workouts WHERE user_id = $1 AND id = $2"#,
        user_id,
        id
    )
    .fetch_optional(db)
    .await
}

pub async fn list_changed_workouts(
    db: &mut PgConnection,
    user_id: Uuid,
    cursor: i64,
    next_cursor: i64,
) -> sqlx::Result<Vec<Workout>> {
    sqlx::query_as!(
        Workout,
        r#"SELECT id, workout_type AS "workout_type: _", origin AS "origin: _", started_at,
            ended_at, utc_offset_min, duration_sec, distance_m, calories,
            calories_source AS "calories_source: _", beers_earned, weight_kg_snapshot,
            met_multiplier, beer_name_snapshot, beer_kcal_snapshot, elevation_gain_m, avg_hr,
            max_hr, best_1k_sec, best_mile_sec, best_5k_sec, best_10k_sec, best_half_marathon_sec,
            route_id, notes, preview_polylines, point_count
        FROM workouts WHERE user_id = $1 AND revision > $2 AND revision <= $3
        ORDER BY revision"#,
        user_id,
        cursor,
        next_cursor
    )
    .fetch_all(db)
    .await
}

/// Returns the workout as stored, or `None` if its id is taken or has a tombstone.
pub async fn insert_workout(
    write: &mut UserWrite,
    workout: Workout,
) -> sqlx::Result<Option<Workout>> {
    let stored_route_id = sqlx::query_scalar!(
        "INSERT INTO workouts (
            user_id, revision, id, route_id, workout_type, origin, started_at, ended_at,
            utc_offset_min, duration_sec, distance_m, calories, calories_source, beers_earned,
            weight_kg_snapshot, met_multiplier, beer_name_snapshot, beer_kcal_snapshot,
            elevation_gain_m, avg_hr, max_hr, best_1k_sec, best_mile_sec, best_5k_sec,
            best_10k_sec, best_half_marathon_sec, notes, preview_polylines, point_count
        )
        SELECT $1, $2, $3, (SELECT id FROM routes WHERE user_id = $1 AND id = $4), $5, $6, $7, $8,
            $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22, $23, $24, $25,
            $26, $27, $28, $29
        WHERE NOT EXISTS (
            SELECT FROM tombstones WHERE user_id = $1 AND resource = 'workout' AND id = $3
        )
        ON CONFLICT (user_id, id) DO NOTHING
        RETURNING route_id",
        write.user_id,
        write.revision,
        workout.id,
        workout.route_id,
        workout.workout_type as WorkoutType,
        workout.origin as WorkoutOrigin,
        workout.started_at,
        workout.ended_at,
        workout.utc_offset_min,
        workout.duration_sec,
        workout.distance_m,
        workout.calories,
        workout.calories_source as CaloriesSource,
        workout.beers_earned,
        workout.weight_kg_snapshot,
        workout.met_multiplier,
        workout.beer_name_snapshot,
        workout.beer_kcal_snapshot,
        workout.elevation_gain_m,
        workout.avg_hr,
        workout.max_hr,
        workout.best_1k_sec,
        workout.best_mile_sec,
        workout.best_5k_sec,
        workout.best_10k_sec,
        workout.best_half_marathon_sec,
        workout.notes,
        &workout.preview_polylines,
        workout.point_count,
    )
    .fetch_optional(&mut *write.transaction)
    .await?;
    Ok(stored_route_id.map(|route_id| Workout {
        route_id,
        ..workout
    }))
}

/// Finds another import of the stored workout `id`, from the same source and with the same times.
pub async fn find_other_import(write: &mut UserWrite, id: Uuid) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT other.id FROM workouts AS workout
        JOIN workouts AS other USING (user_id, origin, started_at, ended_at)
        WHERE user_id = $1 AND workout.id = $2 AND other.id <> $2
            AND other.origin IN ('gpx', 'health')
        LIMIT 1",
        write.user_id,
        id
    )
    .fetch_optional(&mut *write.transaction)
    .await
}

/// Writes the editable fields of an existing workout, and returns it as stored.
pub async fn update_workout(write: &mut UserWrite, workout: Workout) -> sqlx::Result<Workout> {
    let route_id = sqlx::query_scalar!(
        "UPDATE workouts SET
            revision = $2, route_id = (SELECT id FROM routes WHERE user_id = $1 AND id = $4),
            workout_type = $5, started_at = $6, ended_at = $7, utc_offset_min = $8,
            duration_sec = $9, distance_m = $10, calories = $11, calories_source = $12,
            beers_earned = $13, avg_hr = $14, max_hr = $15, notes = $16
        WHERE user_id = $1 AND id = $3
        RETURNING route_id",
        write.user_id,
        write.revision,
        workout.id,
        workout.route_id,
        workout.workout_type as WorkoutType,
        workout.started_at,
        workout.ended_at,
        workout.utc_offset_min,
        workout.duration_sec,
        workout.distance_m,
        workout.calories,
        workout.calories_source as CaloriesSource,
        workout.beers_earned,
        workout.avg_hr,
        workout.max_hr,
        workout.notes,
    )
    .fetch_one(&mut *write.transaction)
    .await?;
    Ok(Workout {
        route_id,
        ..workout
    })
}

pub async fn delete_workout(write: &mut UserWrite, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM workouts WHERE user_id = $1 AND id = $2",
        write.user_id,
        id
    )
    .execute(&mut *write.transaction)
    .await?;
    Ok(())
}
