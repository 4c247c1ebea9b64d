//! What request handlers and jobs share.

use std::sync::Arc;

use sqlx::PgPool;

use crate::config::Config;
use crate::email_codes::CodeHasher;
use crate::mail::Mailer;
use crate::untappd::{BeerProvider, BeerService};

#[derive(Clone)]
pub struct AppState {
    pub db: PgPool,
    pub config: Arc<Config>,
    pub mailer: Arc<dyn Mailer>,
    pub code_hasher: Arc<CodeHasher>,
    pub beers: BeerService,
}

impl AppState {
    pub fn new(
        config: Config,
        db: PgPool,
        mailer: Arc<dyn Mailer>,
        beer_provider: Option<Arc<dyn BeerProvider>>,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            beers: BeerService::new(
                db.clone(),
                beer_provider,
                config.untappd.untappd_hourly_limit,
            ),
            db,
            mailer,
            code_hasher: Arc::new(CodeHasher::new(&config.code_secret)?),
            config: Arc::new(config),
        })
    }
}
