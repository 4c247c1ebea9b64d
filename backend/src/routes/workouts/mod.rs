//! Saving, editing, deleting and pulling workouts.

pub mod queries;
pub mod types;

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use self::types::{Workout, WorkoutChanges};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extractors::{JsonBody, PathParam, Session, ValidJson, ValidQuery};
use crate::revisions::{PullQuery, Resource, UserWrite, get_page_bounds};
use crate::state::AppState;

const PAGE_SIZE: i64 = 500;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(pull_workouts, create_workout))
        .routes(routes!(get_workout, update_workout, delete_workout))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WorkoutPage {
    items: Vec<Workout>,
    deleted_ids: Vec<Uuid>,
    next_cursor: i64,
    has_more: bool,
}

/// List the workouts changed or deleted since a cursor
#[utoipa::path(
    get, path = "/workouts", tag = "workouts",
    params(PullQuery),
    responses((status = OK, description = "Up to 500 changes, oldest first", body = WorkoutPage))
)]
async fn pull_workouts(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    ValidQuery(PullQuery { cursor }): ValidQuery<PullQuery>,
) -> ApiResult<Json<WorkoutPage>> {
    let mut db = state.db.acquire().await?;
    let bounds = get_page_bounds(&mut db, user_id, Resource::Workout, cursor, PAGE_SIZE).await?;
    let items =
        queries::list_changed_workouts(&mut db, user_id, cursor, bounds.next_cursor).await?;
    Ok(Json(WorkoutPage {
        items,
        deleted_ids: bounds.deleted_ids,
        next_cursor: bounds.next_cursor,
        has_more: bounds.has_more,
    }))
}

/// Save a workout, unless its id is already stored
#[utoipa::path(
    post, path = "/workouts", tag = "workouts",
    request_body = Workout,
    responses(
        (status = CREATED, description = "The new workout", body = Workout),
        (status = OK, description = "The workout already stored under this id", body = Workout),
        (
            status = GONE, body = ApiError,
            description = "The id was deleted, or the workout repeats a stored import"
        ),
    )
)]
async fn create_workout(
    State(state): State<AppState>,
    session: Session,
    ValidJson(workout): ValidJson<Workout>,
) -> ApiResult<(StatusCode, Json<Workout>)> {
    let id = workout.id;
    let mut write = UserWrite::begin(&state.db, session.user_id).await?;
    let Some(workout) = queries::insert_workout(&mut write, workout).await? else {
        return Ok((StatusCode::OK, Json(require_workout(&mut write, id).await?)));
    };
    if workout.is_unedited_import()
        && let Some(other_id) = queries::find_other_import(&mut write, id).await?
    {
        // Dropping `write` rolls the insert back. The phone deletes its copy and pulls the other.
        let message = format!("workout {id} repeats the imported workout {other_id}");
        return Err(ApiError::new(ErrorCode::Gone, message));
    }
    write.commit().await?;
    Ok((StatusCode::CREATED, Json(workout)))
}

/// Get one workout
#[utoipa::path(
    get, path = "/workouts/{id}", tag = "workouts",
    params(("id" = Uuid, Path)),
    responses(
        (status = OK, description = "The workout", body = Workout),
        (status = NOT_FOUND, description = "The id is unknown or deleted", body = ApiError),
    )
)]
async fn get_workout(
    State(state): State<AppState>,
    session: Session,
    PathParam(id): PathParam<Uuid>,
) -> ApiResult<Json<Workout>> {
    let mut db = state.db.acquire().await?;
    queries::find_workout(&mut db, session.user_id, id)
        .await?
        .map(Json)
        .ok_or_else(|| Resource::Workout.create_not_found_error(id))
}

/// Change some fields of a workout
#[utoipa::path(
    patch, path = "/workouts/{id}", tag = "workouts",
    params(("id" = Uuid, Path)),
    request_body = WorkoutChanges,
    responses(
        (status = OK, description = "The updated workout", body = Workout),
        (status = NOT_FOUND, description = "The id is unknown", body = ApiError),
        (status = GONE, description = "The id was deleted", body = ApiError),
    )
)]
async fn update_workout(
    State(state): State<AppState>,
    session: Session,
    PathParam(id): PathParam<Uuid>,
    JsonBody(changes): JsonBody<WorkoutChanges>,
) -> ApiResult<Json<Workout>> {
    let mut write = UserWrite::begin(&state.db, session.user_id).await?;
    let workout = changes.apply_to(require_workout(&mut write, id).await?);
    workout.validate()?;
    let workout = queries::update_workout(&mut write, workout).await?;
    write.commit().await?;
    Ok(Json(workout))
}

/// Delete a workout and its track
#[utoipa::path(
    delete, path = "/workouts/{id}", tag = "workouts",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The id is deleted, even if it was unknown"))
)]
async fn delete_workout(
    State(state): State<AppState>,
    session: Session,
    PathParam(id): PathParam<Uuid>,
) -> ApiResult<StatusCode> {
    let mut write = UserWrite::begin(&state.db, session.user_id).await?;
    queries::delete_workout(&mut write, id).await?;
    write.insert_tombstone(Resource::Workout, id).await?;
    write.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn require_workout(write: &mut UserWrite, id: Uuid) -> ApiResult<Workout> {
    let db = &mut *write.transaction;
    match queries::find_workout(db, write.user_id, id).await? {
        Some(workout) => Ok(workout),
        None => Err(Resource::Workout
            .get_missing_row_error(db, write.user_id, id)
            .await),
    }
}
