//! What the server needs from a beer service.

use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::geo::Position;

/// Each method makes exactly one upstream call, which the caller has reserved in the budget.
#[async_trait]
pub trait BeerProvider: Send + Sync {
    /// Returns the newest check-ins around `center`, or those before the cursor `max_id`.
    async fn fetch_checkins(
        &self,
        center: Position,
        radius_km: u32,
        max_id: Option<i64>,
    ) -> Result<CheckinPage, ProviderError>;

    /// Returns the beers most often checked in at a venue, with their global ratings.
    async fn fetch_top_beers(&self, venue_id: i64) -> Result<Vec<RatedBeer>, ProviderError>;

    async fn search_beers(&self, query: &str) -> Result<Vec<ListedBeer>, ProviderError>;
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListedBeer {
    /// The beer's id at Untappd.
    pub external_id: String,
    pub name: String,
    #[schema(required)]
    pub brewery: Option<String>,
    /// Alcohol by volume in percent. Null for Untappd's 0, which can mean unknown.
    #[schema(required)]
    pub abv: Option<f64>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct RatedBeer {
    #[serde(flatten)]
    pub beer: ListedBeer,
    /// Above 0 and at most 5.
    pub rating: f64,
}

/// A public venue that serves beer.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub struct VenueListing {
    pub id: i64,
    pub name: String,
    pub position: Position,
}

/// A rated check-in, without anything about the drinker.
#[derive(Debug, Clone, PartialEq)]
pub struct Checkin {
    pub id: i64,
    pub listing: VenueListing,
    pub beer: RatedBeer,
}

#[derive(Debug, Clone, PartialEq)]
pub struct CheckinPage {
    pub checkins: Vec<Checkin>,
    /// The cursor of the next, older page.
    pub next_max_id: Option<i64>,
}

/// Holds no URL or response text, so it is safe to log.
#[derive(Debug, thiserror::Error)]
pub enum ProviderError {
    #[error("the hourly call limit is reached")]
    RateLimited,
    #[error("UNTAPPD_CLIENT_ID or UNTAPPD_CLIENT_SECRET was rejected")]
    Unauthorized,
    #[error("a request parameter was rejected")]
    InvalidParameter,
    #[error("unexpected response status {0}")]
    Status(u16),
    #[error("the response body does not have the expected shape")]
    Malformed,
    #[error("the request timed out")]
    Timeout,
    #[error("the request failed: {0:?}")]
    Transport(reqwest::Error),
}
