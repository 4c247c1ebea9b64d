//! What request handlers and jobs share.

use std::sync::Arc;

use sqlx::PgPool;

use crate::config::Config;
use crate::email_codes::CodeHasher;
use crate::mail::Mailer;

#[derive(Clone)]
pub struct AppState {
    pub db: PgPool,
    pub config: Arc<Config>,
    pub mailer: Arc<dyn Mailer>,
    pub code_hasher: CodeHasher,
}

impl AppState {
    pub fn new(config: Config, db: PgPool, mailer: Arc<dyn Mailer>) -> anyhow::Result<Self> {
        Ok(Self {
            db,
            mailer,
            code_hasher: CodeHasher::new(&config.code_secret)?,
            config: Arc::new(config),
        })
    }
}
