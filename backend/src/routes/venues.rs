//! Venues near a position, with the beers that were checked in there.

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
use crate::untappd::{NearbyVenues, Position};
use crate::validation::create_error;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_venues))
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct VenueQuery {
    #[param(minimum = -90, maximum = 90)]
    #[validate(range(min = -90.0, max = 90.0), custom(function = reject_nan))]
    lat: f64,
    #[param(minimum = -180, maximum = 180)]
    #[validate(range(min = -180.0, max = 180.0), custom(function = reject_nan))]
    lon: f64,
}

/// A query string can spell NaN, which passes a range check.
fn reject_nan(degrees: f64) -> Result<(), ValidationError> {
    if degrees.is_nan() {
        return Err(create_error("must be a number, got NaN"));
    }
    Ok(())
}

/// Lists the venues within 5 km of a position.
#[utoipa::path(
    get,
    path = "/venues",
    params(VenueQuery),
    responses(
        (status = OK, body = NearbyVenues),
        (status = SERVICE_UNAVAILABLE, body = ApiError, description = "`beer_service_not_configured`, or `beer_service_unavailable` when nothing is cached"),
    ),
)]
async fn list_venues(
    State(state): State<AppState>,
    session: Session,
    ValidQuery(VenueQuery { lat, lon }): ValidQuery<VenueQuery>,
) -> ApiResult<Json<NearbyVenues>> {
    let origin = Position { lat, lon };
    Ok(Json(
        state.beers.find_venues(session.user_id, origin).await?,
    ))
}
