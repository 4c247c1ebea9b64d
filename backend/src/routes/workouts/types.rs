//! A workout's fields and their limits. The app computes the figures; the limits only exclude
//! values that no workout can have, since a refused workout stays on one phone.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use crate::timestamp;
use crate::validation::{create_error, deserialize_present, reject_nul, validate_polyline};

pub const MAX_POINT_COUNT: i32 = 100_000;
pub const MAX_DISTANCE_M: i32 = 100_000_000;
const MAX_DURATION_SEC: i32 = 10_000_000;
const MAX_PREVIEW_LENGTH: usize = 8_000;

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "workout_type", rename_all = "lowercase")]
pub enum WorkoutType {
    Run,
    Treadmill,
    Bike,
    Elliptical,
    Rowing,
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "workout_origin", rename_all = "lowercase")]
pub enum WorkoutOrigin {
    Recorded,
    Manual,
    Gpx,
    Health,
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "calories_source", rename_all = "lowercase")]
pub enum CaloriesSource {
    Computed,
    Machine,
    Health,
}

#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct Workout {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub workout_type: WorkoutType,
    pub origin: WorkoutOrigin,
    #[serde(serialize_with = "timestamp::serialize")]
    #[validate(custom(function = timestamp::validate_year))]
    pub started_at: DateTime<Utc>,
    /// Wall-clock end, pauses included.
    #[serde(serialize_with = "timestamp::serialize")]
    #[validate(custom(function = timestamp::validate_year))]
    pub ended_at: DateTime<Utc>,
    /// Minutes east of UTC at the start.
    #[validate(range(min = -1080, max = 1080))]
    pub utc_offset_min: i32,
    /// Pauses excluded.
    #[validate(range(min = 1, max = MAX_DURATION_SEC))]
    pub duration_sec: i32,
    #[schema(required)]
    #[validate(range(min = 0, max = MAX_DISTANCE_M))]
    pub distance_m: Option<i32>,
    #[validate(range(min = 0, max = 100_000))]
    pub calories: i32,
    pub calories_source: CaloriesSource,
    #[validate(range(min = 0.0, max = 10_000.0))]
    pub beers_earned: f64,
    #[validate(range(min = 30.0, max = 250.0))]
    pub weight_kg_snapshot: f64,
    #[validate(range(min = 0.1, max = 10.0))]
    pub met_multiplier: f64,
    #[validate(length(min = 1, max = 200), custom(function = reject_nul))]
    pub beer_name_snapshot: String,
    #[validate(range(min = 10, max = 1000))]
    pub beer_kcal_snapshot: i32,
    #[schema(required)]
    #[validate(range(min = 0))]
    pub elevation_gain_m: Option<i32>,
    #[schema(required)]
    #[validate(range(min = 1, max = 300))]
    pub avg_hr: Option<i32>,
    #[schema(required)]
    #[validate(range(min = 1, max = 300))]
    pub max_hr: Option<i32>,
    #[schema(required)]
    #[validate(range(min = 1, max = MAX_DURATION_SEC))]
    pub best_1k_sec: Option<i32>,
    #[schema(required)]
    #[validate(range(min = 1, max = MAX_DURATION_SEC))]
    pub best_mile_sec: Option<i32>,
    #[schema(required)]
    #[validate(range(min = 1, max = MAX_DURATION_SEC))]
    pub best_5k_sec: Option<i32>,
    #[schema(required)]
    #[validate(range(min = 1, max = MAX_DURATION_SEC))]
    pub best_10k_sec: Option<i32>,
    #[schema(required)]
    #[validate(range(min = 1, max = MAX_DURATION_SEC))]
    pub best_half_marathon_sec: Option<i32>,
    /// Stored as null if the route is unknown or deleted.
    #[schema(required)]
    pub route_id: Option<Uuid>,
    #[schema(required)]
    #[validate(length(max = 2000), custom(function = reject_nul))]
    pub notes: Option<String>,
    /// The simplified track, one encoded polyline per segment.
    #[validate(length(max = 500), custom(function = validate_preview))]
    pub preview_polylines: Vec<String>,
    /// The number of points in the complete track, which is uploaded separately.
    #[validate(range(min = 0, max = MAX_POINT_COUNT))]
    pub point_count: i32,
}

impl Workout {
    /// True for an import without notes or typed calories, which a second copy can replace.
    pub fn is_unedited_import(&self) -> bool {
        matches!(self.origin, WorkoutOrigin::Gpx | WorkoutOrigin::Health)
            && self.notes.is_none()
            && !matches!(self.calories_source, CaloriesSource::Machine)
    }
}

fn validate_preview(polylines: &[String]) -> Result<(), ValidationError> {
    let total_length: usize = polylines.iter().map(String::len).sum();
    if total_length > MAX_PREVIEW_LENGTH {
        return Err(create_error(format!(
            "must have at most {MAX_PREVIEW_LENGTH} characters in total, got {total_length}"
        )));
    }
    polylines
        .iter()
        .try_for_each(|polyline| validate_polyline(polyline))
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WorkoutChanges {
    #[serde(default, rename = "type", deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    workout_type: Option<WorkoutType>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    started_at: Option<DateTime<Utc>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    ended_at: Option<DateTime<Utc>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    utc_offset_min: Option<i32>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    duration_sec: Option<i32>,
    #[serde(default, deserialize_with = "deserialize_present")]
    distance_m: Option<Option<i32>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    calories: Option<i32>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    calories_source: Option<CaloriesSource>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    beers_earned: Option<f64>,
    #[serde(default, deserialize_with = "deserialize_present")]
    avg_hr: Option<Option<i32>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    max_hr: Option<Option<i32>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    route_id: Option<Option<Uuid>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    notes: Option<Option<String>>,
}

impl WorkoutChanges {
    pub fn apply_to(self, workout: Workout) -> Workout {
        Workout {
            workout_type: self.workout_type.unwrap_or(workout.workout_type),
            started_at: self.started_at.unwrap_or(workout.started_at),
            ended_at: self.ended_at.unwrap_or(workout.ended_at),
            utc_offset_min: self.utc_offset_min.unwrap_or(workout.utc_offset_min),
            duration_sec: self.duration_sec.unwrap_or(workout.duration_sec),
            distance_m: self.distance_m.unwrap_or(workout.distance_m),
            calories: self.calories.unwrap_or(workout.calories),
            calories_source: self.calories_source.unwrap_or(workout.calories_source),
            beers_earned: self.beers_earned.unwrap_or(workout.beers_earned),
            avg_hr: self.avg_hr.unwrap_or(workout.avg_hr),
            max_hr: self.max_hr.unwrap_or(workout.max_hr),
            route_id: self.route_id.unwrap_or(workout.route_id),
            notes: self.notes.unwrap_or(workout.notes),
            ..workout
        }
    }
}
