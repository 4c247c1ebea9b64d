//! Answers venue and search requests from the cache, and starts a refresh when one is due.

use std::sync::Arc;
use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use serde::de::DeserializeOwned;
use sqlx::PgPool;
use tokio::time::{Instant, sleep};
use utoipa::ToSchema;
use uuid::Uuid;

use super::budget::{self, Budget, Purpose};
use super::cache::{self, BEER_MAX_AGE, CELL_MAX_AGE, CacheKey, Cached, RETENTION};
use super::geo::{Cell, Position};
use super::provider::{BeerProvider, ListedBeer, RatedBeer};
use super::ranking::{FeedVenue, select_nearest_venues, select_top_beers};
use super::refresh::Refresher;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::timestamp;

/// How long a request waits for a refresh, with and without a cached value to fall back on.
const CACHED_WAIT_TIMEOUT: Duration = Duration::from_secs(2);
const UNCACHED_WAIT_TIMEOUT: Duration = Duration::from_secs(6);
const LEASE_POLL_INTERVAL: Duration = Duration::from_millis(100);

/// The job runs every ten minutes, so it reaches a cell of this age before the cell is stale.
const SCHEDULED_REFRESH_AGE: TimeDelta = TimeDelta::minutes(20);
const SCHEDULED_REFRESH_CELL_COUNT: i64 = 5;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NearbyVenues {
    /// At most 20 venues within 5 km, nearest first.
    venues: Vec<Venue>,
    /// The time since the check-ins were fetched from Untappd.
    age_sec: i64,
    /// The time for which a client may keep this response.
    expires_in_sec: i64,
    /// True when a refresh was due and did not succeed in time.
    is_stale: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Venue {
    /// The venue's id at Untappd.
    external_id: String,
    name: String,
    lat: f64,
    lon: f64,
    distance_m: u32,
    /// One to three beers that were checked in here, best rated first.
    top_beers: Vec<RatedBeer>,
    #[serde(serialize_with = "timestamp::serialize")]
    fetched_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BeerSearchResults {
    beers: Vec<ListedBeer>,
    /// True when a refresh was due and did not succeed in time.
    is_stale: bool,
}

#[derive(Clone)]
pub struct BeerService {
    db: PgPool,
    provider: Option<Arc<dyn BeerProvider>>,
    budget: Budget,
}

impl BeerService {
    /// `provider` is `None` when no key is configured.
    pub fn new(db: PgPool, provider: Option<Arc<dyn BeerProvider>>, hourly_limit: u32) -> Self {
        Self {
            db,
            provider,
            budget: Budget { hourly_limit },
        }
    }

    pub async fn find_venues(&self, user_id: Uuid, origin: Position) -> ApiResult<NearbyVenues> {
        let cell = Cell::from_position(origin);
        let feed: Cached<Vec<FeedVenue>> = self
            .read_through(
                user_id,
                CacheKey::Cell(cell),
                Purpose::Venues,
                |refresher| refresher.refresh_cell(cell, origin),
            )
            .await?;

        let nearest = select_nearest_venues(feed.value, origin);
        let venue_ids: Vec<i64> = nearest.iter().map(|(venue, _)| venue.listing.id).collect();
        let mut top_beers = cache::read_top_beers(&self.db, &venue_ids).await?;
        let oldest_age = top_beers
            .values()
            .map(|cached| cached.age)
            .fold(feed.age, Ord::max);
        let venues = nearest
            .into_iter()
            .map(|(FeedVenue { listing, beers }, distance_m)| {
                let globally_rated = top_beers.remove(&listing.id).map(|cached| cached.value);
                Venue {
                    external_id: listing.id.to_string(),
                    name: listing.name,
                    lat: listing.position.lat,
                    lon: listing.position.lon,
                    distance_m: distance_m.round() as u32,
                    top_beers: select_top_beers(globally_rated.unwrap_or_default(), beers),
                    fetched_at: feed.fetched_at,
                }
            })
            .collect();
        Ok(NearbyVenues {
            venues,
            age_sec: feed.age.num_seconds(),
            expires_in_sec: (RETENTION - oldest_age).num_seconds(),
            is_stale: feed.age >= CELL_MAX_AGE,
        })
    }

    /// Queries that differ only in case or spacing share a cache entry.
    pub async fn search_beers(&self, user_id: Uuid, query: &str) -> ApiResult<BeerSearchResults> {
        let query = query
            .split_whitespace()
            .collect::<Vec<_>>()
            .join(" ")
            .to_lowercase();
        let key = CacheKey::Search {
            query: query.clone(),
        };
        let results: Cached<Vec<ListedBeer>> = self
            .read_through(user_id, key, Purpose::Search, |refresher| {
                refresher.refresh_search(query)
            })
            .await?;
        Ok(BeerSearchResults {
            beers: results.value,
            is_stale: results.age >= BEER_MAX_AGE,
        })
    }

    /// Purges expired data, then refreshes recently used cells from spare budget.
    pub async fn run_maintenance(&self) -> sqlx::Result<()> {
        cache::delete_expired_entries(&self.db).await?;
        budget::delete_old_calls(&self.db).await?;

        let Some(refresher) = self.create_refresher(None) else {
            return Ok(());
        };
        let cells = cache::list_active_cells(
            &self.db,
            SCHEDULED_REFRESH_AGE,
            SCHEDULED_REFRESH_CELL_COUNT,
        )
        .await?;
        for cell in cells {
            let key = CacheKey::Cell(cell);
            if refresher
                .claim_key(&key, SCHEDULED_REFRESH_AGE, Purpose::Spare)
                .await?
            {
                refresher.clone().refresh_cell(cell, cell.center()).await;
            }
        }
        Ok(())
    }

    fn create_refresher(&self, user_id: Option<Uuid>) -> Option<Refresher> {
        Some(Refresher {
            db: self.db.clone(),
            provider: self.provider.clone()?,
            budget: self.budget,
            user_id,
        })
    }

    /// `refresh` runs as a task of its own, so it completes even if this request does not.
    async fn read_through<T: DeserializeOwned, F: Future<Output = ()> + Send + 'static>(
        &self,
        user_id: Uuid,
        key: CacheKey,
        purpose: Purpose,
        refresh: impl FnOnce(Refresher) -> F,
    ) -> ApiResult<Cached<T>> {
        let refresher = self.create_refresher(Some(user_id)).ok_or_else(|| {
            ApiError::new(
                ErrorCode::BeerServiceNotConfigured,
                "UNTAPPD_CLIENT_ID is not set",
            )
        })?;
        let entry = cache::read_entry(&self.db, &key).await?;
        if let Some(fresh) = entry.cached.filter(|cached| cached.age < key.max_age()) {
            return Ok(fresh);
        }
        if !entry.is_leased && refresher.claim_key(&key, key.max_age(), purpose).await? {
            tokio::spawn(refresh(refresher));
        }
        self.wait_for_refresh(&key).await?.ok_or_else(|| {
            let message = "Untappd failed or the call budget is spent, and nothing is cached";
            ApiError::new(ErrorCode::BeerServiceUnavailable, message)
        })
    }

    /// Polls the lease, because its holder may be another instance.
    async fn wait_for_refresh<T: DeserializeOwned>(
        &self,
        key: &CacheKey,
    ) -> sqlx::Result<Option<Cached<T>>> {
        let started_at = Instant::now();
        loop {
            let entry = cache::read_entry(&self.db, key).await?;
            let timeout = match entry.cached {
                Some(_) => CACHED_WAIT_TIMEOUT,
                None => UNCACHED_WAIT_TIMEOUT,
            };
            if !entry.is_leased || started_at.elapsed() >= timeout {
                return Ok(entry.cached);
            }
            sleep(LEASE_POLL_INTERVAL).await;
        }
    }
}
