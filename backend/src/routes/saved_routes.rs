//! The routes that a user has saved to run again.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use super::workouts::types::MAX_DISTANCE_M;
use crate::error::{ApiError, ApiResult};
use crate::extractors::{JsonBody, PathParam, Session, ValidJson, ValidQuery};
use crate::revisions::{PullQuery, Resource, UserWrite, get_page_bounds};
use crate::state::AppState;
use crate::timestamp;
use crate::validation::{create_error, reject_nul, validate_polyline};

const PAGE_SIZE: i64 = 100;
const MAX_POINT_COUNT: usize = 10_000;

/// A point takes at most 12 characters.
const MAX_POLYLINE_LENGTH: u64 = 12 * MAX_POINT_COUNT as u64;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(pull_routes, create_route))
        .routes(routes!(rename_route, delete_route))
}

#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct Route {
    pub id: Uuid,
    #[validate(length(min = 1, max = 40), custom(function = reject_nul))]
    pub name: String,
    /// An encoded polyline of precision 5, with at most 10,000 points.
    #[validate(length(min = 1, max = MAX_POLYLINE_LENGTH), custom(function = validate_path))]
    pub polyline: String,
    #[validate(range(min = 0, max = MAX_DISTANCE_M))]
    pub distance_m: i32,
    #[serde(serialize_with = "timestamp::serialize")]
    #[validate(custom(function = timestamp::validate_year))]
    pub created_at: DateTime<Utc>,
}

fn validate_path(polyline: &str) -> Result<(), ValidationError> {
    validate_polyline(polyline)?;
    // Each of a point's two numbers ends with its only character below `_`.
    let point_count = polyline.bytes().filter(|byte| *byte < b'_').count() / 2;
    if point_count > MAX_POINT_COUNT {
        let requirement = format!("must have at most {MAX_POINT_COUNT} points, got {point_count}");
        return Err(create_error(requirement));
    }
    Ok(())
}

#[derive(Deserialize, ToSchema)]
struct RouteChanges {
    name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RoutePage {
    items: Vec<Route>,
    deleted_ids: Vec<Uuid>,
    next_cursor: i64,
    has_more: bool,
}

/// List the routes changed or deleted since a cursor
#[utoipa::path(
    get, path = "/routes", tag = "routes",
    params(PullQuery),
    responses((status = OK, description = "Up to 100 changes, oldest first", body = RoutePage))
)]
async fn pull_routes(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    ValidQuery(PullQuery { cursor }): ValidQuery<PullQuery>,
) -> ApiResult<Json<RoutePage>> {
    let mut db = state.db.acquire().await?;
    let bounds = get_page_bounds(&mut db, user_id, Resource::Route, cursor, PAGE_SIZE).await?;
    let items = sqlx::query_as!(
        Route,
        "SELECT id, name, polyline, distance_m, created_at FROM routes
        WHERE user_id = $1 AND revision > $2 AND revision <= $3
        ORDER BY revision",
        user_id,
        cursor,
        bounds.next_cursor
    )
    .fetch_all(&mut *db)
    .await?;
    Ok(Json(RoutePage {
        items,
        deleted_ids: bounds.deleted_ids,
        next_cursor: bounds.next_cursor,
        has_more: bounds.has_more,
    }))
}

/// Save a route, unless its id is already stored
#[utoipa::path(
    post, path = "/routes", tag = "routes",
    request_body = Route,
    responses(
        (status = CREATED, description = "The new route", body = Route),
        (status = OK, description = "The route already stored under this id", body = Route),
        (status = GONE, description = "The id was deleted", body = ApiError),
    )
)]
async fn create_route(
    State(state): State<AppState>,
    session: Session,
    ValidJson(route): ValidJson<Route>,
) -> ApiResult<(StatusCode, Json<Route>)> {
    let mut write = UserWrite::begin(&state.db, session.user_id).await?;
    if !insert_route(&mut write, &route).await? {
        return Ok((
            StatusCode::OK,
            Json(require_route(&mut write, route.id).await?),
        ));
    }
    write.commit().await?;
    Ok((StatusCode::CREATED, Json(route)))
}

/// Rename a route
#[utoipa::path(
    patch, path = "/routes/{id}", tag = "routes",
    params(("id" = Uuid, Path)),
    request_body = RouteChanges,
    responses(
        (status = OK, description = "The updated route", body = Route),
        (status = NOT_FOUND, description = "The id is unknown", body = ApiError),
        (status = GONE, description = "The id was deleted", body = ApiError),
    )
)]
async fn rename_route(
    State(state): State<AppState>,
    session: Session,
    PathParam(id): PathParam<Uuid>,
    JsonBody(RouteChanges { name }): JsonBody<RouteChanges>,
) -> ApiResult<Json<Route>> {
    let mut write = UserWrite::begin(&state.db, session.user_id).await?;
    let route = Route {
        name,
        ..require_route(&mut write, id).await?
    };
    route.validate()?;
    sqlx::query!(
        "UPDATE routes SET name = $3, revision = $4 WHERE user_id = $1 AND id = $2",
        write.user_id,
        id,
        route.name,
        write.revision
    )
    .execute(&mut *write.transaction)
    .await?;
    write.commit().await?;
    Ok(Json(route))
}

/// Delete a route, and set `routeId` to null on its workouts
#[utoipa::path(
    delete, path = "/routes/{id}", tag = "routes",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The id is deleted, even if it was unknown"))
)]
async fn delete_route(
    State(state): State<AppState>,
    session: Session,
    PathParam(id): PathParam<Uuid>,
) -> ApiResult<StatusCode> {
    let mut write = UserWrite::begin(&state.db, session.user_id).await?;
    unlink_workouts(&mut write, id).await?;
    sqlx::query!(
        "DELETE FROM routes WHERE user_id = $1 AND id = $2",
        write.user_id,
        id
    )
    .execute(&mut *write.transaction)
    .await?;
    write.insert_tombstone(Resource::Route, id).await?;
    write.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns false if the route's id is taken or has a tombstone.
pub async fn insert_route(write: &mut UserWrite, route: &Route) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO routes (user_id, id, revision, name, polyline, distance_m, created_at)
        SELECT $1, $2, $3, $4, $5, $6, $7
        WHERE NOT EXISTS (
            SELECT FROM tombstones WHERE user_id = $1 AND resource = 'route' AND id = $2
        )
        ON CONFLICT (user_id, id) DO NOTHING",
        write.user_id,
        route.id,
        write.revision,
        route.name,
        route.polyline,
        route.distance_m,
        route.created_at
    )
    .execute(&mut *write.transaction)
    .await?;
    Ok(result.rows_affected() > 0)
}

async fn require_route(write: &mut UserWrite, id: Uuid) -> ApiResult<Route> {
    let db = &mut *write.transaction;
    let route = sqlx::query_as!(
        Route,
        "SELECT id, name, polyline, distance_m, created_at FROM routes
        WHERE user_id = $1 AND id = $2",
        write.user_id,
        id
    )
    .fetch_optional(&mut *db)
    .await?;
    match route {
        Some(route) => Ok(route),
        None => Err(Resource::Route
            .get_missing_row_error(db, write.user_id, id)
            .await),
    }
}

/// Gives each workout a revision of its own, so that a page boundary can fall between any two.
async fn unlink_workouts(write: &mut UserWrite, route_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH linked AS (
            SELECT id, $3::bigint + row_number() OVER (ORDER BY revision) AS new_revision
            FROM workouts WHERE user_id = $1 AND route_id = $2
        ), unlinked AS (
            UPDATE workouts SET route_id = NULL, revision = linked.new_revision
            FROM linked WHERE workouts.user_id = $1 AND workouts.id = linked.id
        )
        UPDATE users SET revision = revision + (SELECT count(*) FROM linked) WHERE id = $1",
        write.user_id,
        route_id,
        write.revision
    )
    .execute(&mut *write.transaction)
    .await?;
    Ok(())
}
