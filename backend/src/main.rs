//! The production entry point.

use std::sync::Arc;

use clap::Parser;
use hopmile::config::Config;
use hopmile::mail::{SmtpConfig, SmtpMailer};
use hopmile::state::AppState;
use hopmile::{app, database, server};

/// The Hopmile API server. Every option can also be set as an environment variable.
#[derive(Parser)]
struct Settings {
    #[command(flatten)]
    config: Config,
    #[command(flatten)]
    smtp: SmtpConfig,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let Settings { config, smtp } = Settings::parse();
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_env_filter(server::create_log_filter("info"))
        .init();

    let mailer = Arc::new(SmtpMailer::new(smtp)?);
    let beer_provider = config.untappd.create_provider()?;
    let db = database::connect_and_migrate(&config).await?;
    let state = AppState::new(config, db, mailer, beer_provider)?;
    server::serve(app::create_app(state.clone()), state).await
}
