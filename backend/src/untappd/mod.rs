//! Nearby venues and beer search: Untappd behind a shared cache and an hourly call budget.

mod budget;
mod cache;
mod categories;
mod client;
mod config;
mod geo;
mod parse;
mod provider;
mod ranking;
mod refresh;
mod service;

pub use client::{Credentials, UntappdClient};
pub use config::UntappdConfig;
pub use geo::Position;
pub use provider::{
    BeerProvider, Checkin, CheckinPage, ListedBeer, ProviderError, RatedBeer, VenueListing,
};
pub use service::{BeerSearchResults, BeerService, NearbyVenues};

use crate::jobs::Job;

pub const MAINTAIN_UNTAPPD_CACHE: Job = Job {
    name: "maintain_untappd_cache",
    interval_min: 10,
    run: |state| Box::pin(async move { Ok(state.beers.run_maintenance().await?) }),
};
