//! A workout's track, in chunks of up to 5,000 points.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::workouts::types::MAX_POINT_COUNT;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extractors::{PathParam, Session, ValidJson, ValidQuery};
use crate::revisions::Resource;
use crate::state::AppState;

const CHUNK_SIZE: u64 = 5_000;
const MAX_CHUNK_INDEX: i32 = MAX_POINT_COUNT / CHUNK_SIZE as i32 - 1;

/// The range of a JavaScript `Date`.
const MAX_TIMESTAMP_MS: f64 = 8.64e15;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_points, put_points))
}

/// Parallel arrays with one element per point.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct TrackChunk {
    #[validate(range(min = 0, max = MAX_CHUNK_INDEX))]
    pub chunk_index: i32,
    /// Epoch milliseconds. iOS reports fractions.
    #[validate(length(min = 1, max = CHUNK_SIZE))]
    pub timestamps_ms: Vec<f64>,
    pub lats: Vec<f64>,
    pub lons: Vec<f64>,
    pub accuracies_m: Vec<f64>,
    pub altitudes_m: Vec<Option<f64>>,
    /// Points with different values are never joined.
    pub segment_indexes: Vec<i32>,
}

impl TrackChunk {
    fn validate_points(&self) -> ApiResult<()> {
        let point_count = self.timestamps_ms.len();
        for (field, length) in [
            ("lats", self.lats.len()),
            ("lons", self.lons.len()),
            ("accuraciesM", self.accuracies_m.len()),
            ("altitudesM", self.altitudes_m.len()),
            ("segmentIndexes", self.segment_indexes.len()),
        ] {
            if length != point_count {
                let message = format!(
                    "{field} must have the length of timestampsMs, {point_count}, got {length}"
                );
                return Err(ApiError::invalid_input(field, message));
            }
        }
        validate_elements(
            "timestampsMs",
            &self.timestamps_ms,
            -MAX_TIMESTAMP_MS,
            MAX_TIMESTAMP_MS,
        )?;
        validate_elements("lats", &self.lats, -90.0, 90.0)?;
        validate_elements("lons", &self.lons, -180.0, 180.0)?;
        validate_elements("accuraciesM", &self.accuracies_m, 0.0, 100_000.0)?;
        validate_elements("segmentIndexes", &self.segment_indexes, 0, i32::MAX)
    }
}

fn validate_elements<T>(field: &str, values: &[T], min: T, max: T) -> ApiResult<()>
where
    T: PartialOrd + std::fmt::Debug,
{
    let Some(index) = values.iter().position(|value| *value < min || *value > max) else {
        return Ok(());
    };
    let field = format!("{field}[{index}]");
    let message = format!(
        "{field} must be between {min:?} and {max:?}, got {:?}",
        values[index]
    );
    Err(ApiError::invalid_input(field, message))
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ChunkQuery {
    #[validate(range(min = 0, max = MAX_CHUNK_INDEX))]
    chunk_index: i32,
}

/// Get one chunk of a track
#[utoipa::path(
    get, path = "/workouts/{id}/points", tag = "workouts",
    params(("id" = Uuid, Path), ChunkQuery),
    responses(
        (status = OK, description = "The chunk", body = TrackChunk),
        (status = NOT_FOUND, description = "The workout or the chunk is not stored", body = ApiError),
    )
)]
async fn get_points(
    State(state): State<AppState>,
    session: Session,
    PathParam(id): PathParam<Uuid>,
    ValidQuery(ChunkQuery { chunk_index }): ValidQuery<ChunkQuery>,
) -> ApiResult<Json<TrackChunk>> {
    sqlx::query_as!(
        TrackChunk,
        r#"SELECT chunk_index, timestamps_ms, lats, lons, accuracies_m,
            altitudes_m AS "altitudes_m: Vec<Option<f64>>", segment_indexes
        FROM track_chunks WHERE user_id = $1 AND workout_id = $2 AND chunk_index = $3"#,
        session.user_id,
        id,
        chunk_index
    )
    .fetch_optional(&state.db)
    .await?
    .map(Json)
    .ok_or_else(|| {
        let message = format!("chunk {chunk_index} of workout {id} does not exist");
        ApiError::new(ErrorCode::NotFound, message)
    })
}

/// Store or replace one chunk of a track
#[utoipa::path(
    put, path = "/workouts/{id}/points", tag = "workouts",
    params(("id" = Uuid, Path)),
    request_body = TrackChunk,
    responses(
        (status = NO_CONTENT, description = "The chunk is stored"),
        (status = NOT_FOUND, description = "The workout is unknown", body = ApiError),
        (status = GONE, description = "The workout was deleted", body = ApiError),
    )
)]
async fn put_points(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    PathParam(id): PathParam<Uuid>,
    ValidJson(chunk): ValidJson<TrackChunk>,
) -> ApiResult<StatusCode> {
    chunk.validate_points()?;
    let mut db = state.db.acquire().await?;
    if !save_chunk(&mut db, user_id, id, &chunk).await? {
        return Err(Resource::Workout
            .get_missing_row_error(&mut db, user_id, id)
            .await);
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Returns false if the workout does not exist.
pub async fn save_chunk(
    db: &mut PgConnection,
    user_id: Uuid,
    workout_id: Uuid,
    chunk: &TrackChunk,
) -> sqlx::Result<bool> {
    // The row lock turns a concurrent deletion into an empty result, not a foreign key violation.
    let result = sqlx::query!(
        "INSERT INTO track_chunks (
            user_id, workout_id, chunk_index, timestamps_ms, lats, lons, accuracies_m,
            altitudes_m, segment_indexes
        )
        SELECT user_id, id, $3, $4, $5, $6, $7, $8, $9
        FROM workouts WHERE user_id = $1 AND id = $2 FOR KEY SHARE
        ON CONFLICT (user_id, workout_id, chunk_index) DO UPDATE SET
            timestamps_ms = $4, lats = $5, lons = $6, accuracies_m = $7, altitudes_m = $8,
            segment_indexes = $9",
        user_id,
        workout_id,
        chunk.chunk_index,
        &chunk.timestamps_ms,
        &chunk.lats,
        &chunk.lons,
        &chunk.accuracies_m,
        &chunk.altitudes_m as &[Option<f64>],
        &chunk.segment_indexes,
    )
    .execute(db)
    .await?;
    Ok(result.rows_affected() > 0)
}
