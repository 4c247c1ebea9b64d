//! Fills the cache from the provider. Every upstream call is first reserved in the budget.

use std::sync::Arc;

use chrono::TimeDelta;
use sqlx::PgPool;
use tokio::task::JoinSet;
use uuid::Uuid;

use super::budget::{self, Budget, Purpose};
use super::cache::{self, BEER_MAX_AGE, CacheKey};
use super::geo::{CELL_RADIUS_KM, Cell, Position};
use super::provider::{BeerProvider, Checkin, ProviderError};
use super::ranking::{FeedVenue, group_checkins, select_nearest_venues};

/// How long a key whose refresh failed is answered from the cache alone.
const RETRY_DELAY: TimeDelta = TimeDelta::minutes(2);

/// The number of venues that gain global ratings with each refresh of a cell.
const RATED_VENUES_PER_REFRESH: usize = 3;

#[derive(Debug, thiserror::Error)]
enum RefreshError {
    #[error(transparent)]
    Provider(#[from] ProviderError),
    #[error(transparent)]
    Database(#[from] sqlx::Error),
}

#[derive(Clone)]
pub struct Refresher {
    pub db: PgPool,
    pub provider: Arc<dyn BeerProvider>,
    pub budget: Budget,
    /// The user whose share pays for the calls, or `None` for the scheduled job.
    pub user_id: Option<Uuid>,
}

impl Refresher {
    /// Acquires the lease on `key` and reserves its first call, or does neither.
    pub async fn claim_key(
        &self,
        key: &CacheKey,
        min_age: TimeDelta,
        purpose: Purpose,
    ) -> sqlx::Result<bool> {
        let mut transaction = self.db.begin().await?;
        let is_claimed = cache::acquire_lease(&mut transaction, key, min_age).await?
            && self
                .budget
                .reserve_call(&mut transaction, purpose, self.user_id)
                .await?;
        if is_claimed {
            transaction.commit().await?;
        } else {
            transaction.rollback().await?;
        }
        Ok(is_claimed)
    }

    /// Refreshes a claimed cell, then the ratings of the venues nearest to `origin`.
    pub async fn refresh_cell(self, cell: Cell, origin: Position) {
        let key = CacheKey::Cell(cell);
        self.run_leased(&key, async {
            let venues = group_checkins(self.fetch_feed(cell.center()).await?);
            cache::write_value(&self.db, &key, &venues).await?;
            Ok(self.refresh_nearest_ratings(venues, origin).await?)
        })
        .await;
    }

    /// Refreshes a claimed search.
    pub async fn refresh_search(self, query: String) {
        let key = CacheKey::Search {
            query: query.clone(),
        };
        self.run_leased(&key, async {
            let beers = self.provider.search_beers(&query).await?;
            Ok(cache::write_value(&self.db, &key, &beers).await?)
        })
        .await;
    }

    async fn refresh_top_beers(self, venue_id: i64) {
        let key = CacheKey::TopBeers { venue_id };
        self.run_leased(&key, async {
            let beers = self.provider.fetch_top_beers(venue_id).await?;
            Ok(cache::write_value(&self.db, &key, &beers).await?)
        })
        .await;
    }

    /// The second page is optional: without budget for it, or when it fails, the first is kept.
    async fn fetch_feed(&self, center: Position) -> Result<Vec<Checkin>, RefreshError> {
        let first_page = self
            .provider
            .fetch_checkins(center, CELL_RADIUS_KM, None)
            .await?;
        let mut checkins = first_page.checkins;
        let max_id = first_page.next_max_id;
        if max_id.is_some() && self.reserve_spare_call().await? {
            match self
                .provider
                .fetch_checkins(center, CELL_RADIUS_KM, max_id)
                .await
            {
                Ok(second_page) => checkins.extend(second_page.checkins),
                Err(error) => self.handle_failure(error.into()).await?,
            }
        }
        Ok(checkins)
    }

    async fn refresh_nearest_ratings(
        &self,
        venues: Vec<FeedVenue>,
        origin: Position,
    ) -> sqlx::Result<()> {
        let mut venue_ids: Vec<i64> = select_nearest_venues(venues, origin)
            .iter()
            .map(|(venue, _)| venue.listing.id)
            .collect();
        let top_beers = cache::read_top_beers(&self.db, &venue_ids).await?;
        venue_ids.retain(|venue_id| !top_beers.contains_key(venue_id));

        let mut tasks = JoinSet::new();
        for venue_id in venue_ids.into_iter().take(RATED_VENUES_PER_REFRESH) {
            let key = CacheKey::TopBeers { venue_id };
            if self.claim_key(&key, BEER_MAX_AGE, Purpose::Spare).await? {
                tasks.spawn(self.clone().refresh_top_beers(venue_id));
            }
        }
        tasks.join_all().await;
        Ok(())
    }

    async fn reserve_spare_call(&self) -> sqlx::Result<bool> {
        let mut transaction = self.db.begin().await?;
        let is_reserved = self
            .budget
            .reserve_call(&mut transaction, Purpose::Spare, self.user_id)
            .await?;
        transaction.commit().await?;
        Ok(is_reserved)
    }

    /// Runs `work` and releases the lease on `key`. A lease that cannot be released expires.
    async fn run_leased(
        &self,
        key: &CacheKey,
        work: impl Future<Output = Result<(), RefreshError>>,
    ) {
        let release_result = async {
            let retry_delay = match work.await {
                Ok(()) => TimeDelta::zero(),
                Err(error) => {
                    self.handle_failure(error).await?;
                    RETRY_DELAY
                }
            };
            cache::release_lease(&self.db, key, retry_delay).await
        };
        if let Err(error) = release_result.await {
            tracing::error!(%error, "failed to release an Untappd cache lease");
        }
    }

    /// Logs the failure without the key, which holds a position or a user's search.
    async fn handle_failure(&self, error: RefreshError) -> sqlx::Result<()> {
        tracing::warn!(%error, "failed to refresh Untappd data");
        match error {
            RefreshError::Provider(ProviderError::RateLimited | ProviderError::Unauthorized) => {
                budget::pause_calls(&self.db).await
            }
            _ => Ok(()),
        }
    }
}
