//! The JSON API, one module per resource.

mod auth;
mod beers;
mod health;
pub mod invites;
mod me;
pub mod points;
pub mod saved_routes;
mod venues;
pub mod workouts;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(auth::create_router())
        .merge(beers::create_router())
        .merge(health::create_router())
        .merge(invites::create_router())
        .merge(me::create_router())
        .merge(points::create_router())
        .merge(saved_routes::create_router())
        .merge(venues::create_router())
        .merge(workouts::create_router())
}
