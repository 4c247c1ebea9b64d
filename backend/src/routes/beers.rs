//! Beer search.

use axum::Json;
use axum::extract::State;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use validator::{Validate, ValidationError};

use crate::error::{ApiError, ApiResult};
use crate::extractors::{Session, ValidQuery};
use crate::state::AppState;
use crate::untappd::BeerSearchResults;
use crate::validation::{create_error, reject_nul};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(search_beers))
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct BeerQuery {
    /// Words from the names of a beer and its brewery.
    #[param(min_length = 2, max_length = 100)]
    #[validate(length(min = 2, max = 100), custom(function = reject_nul), custom(function = reject_blank))]
    q: String,
}

fn reject_blank(text: &str) -> Result<(), ValidationError> {
    if text.trim().is_empty() {
        return Err(create_error("must not be blank"));
    }
    Ok(())
}

/// Searches Untappd's beers by name and brewery.
#[utoipa::path(
    get,
    path = "/beers/search",
    params(BeerQuery),
    responses(
        (status = OK, body = BeerSearchResults),
        (status = SERVICE_UNAVAILABLE, body = ApiError, description = "`beer_service_not_configured`, or `beer_service_unavailable` when nothing is cached"),
    ),
)]
async fn search_beers(
    State(state): State<AppState>,
    session: Session,
    ValidQuery(query): ValidQuery<BeerQuery>,
) -> ApiResult<Json<BeerSearchResults>> {
    Ok(Json(
        state.beers.search_beers(session.user_id, &query.q).await?,
    ))
}
