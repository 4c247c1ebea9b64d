//! The load balancer's health check.

use axum::Json;
use axum::extract::State;
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::ApiResult;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
struct Health {
    version: &'static str,
}

/// Check that the server can reach its database
#[utoipa::path(
    get, path = "/health", tag = "health", security(()),
    responses((status = OK, description = "The server is ready", body = Health))
)]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    state.db.acquire().await?.ping().await?;
    Ok(Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
