//! The development entry point: the real server, with stand-ins that need no key or account.

mod beer_provider;
mod mailbox;
mod sample_history;
mod sample_tracks;

use std::io::IsTerminal;
use std::sync::Arc;

use anyhow::Context;
use clap::{CommandFactory, FromArgMatches};
use hopmile::config::Config;
use hopmile::state::AppState;
use hopmile::{app, database, server};
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use tower_http::cors::CorsLayer;

use crate::beer_provider::SampleBeerProvider;
use crate::mailbox::Mailbox;

const DEFAULT_PUBLIC_URL: &str = "http://localhost/";

/// Replace the production defaults. The environment still overrides them.
const DEFAULT_SETTINGS: [(&str, &str); 9] = [
    ("database_url", "postgres://localhost/hopmile_dev"),
    ("database_pool_size", "5"),
    ("code_secret", "development-only-secret-of-32-characters"),
    ("public_url", DEFAULT_PUBLIC_URL),
    ("contact_email", "privacy@hopmile.test"),
    ("codes_per_minute", "1000"),
    ("codes_per_day", "100000"),
    ("client_code_requests_per_hour", "100000"),
    ("untappd_hourly_limit", "100000"),
];

const DATABASE_HELP: &str = "cannot open the development database.

Start PostgreSQL 15 or later (`brew services start postgresql`, `sudo service postgresql start`).
By default the server connects to localhost:5432 as your system user, whose role must be allowed
to create databases (`sudo -u postgres createuser --createdb $USER`). For another server, role or
a password, set DATABASE_URL=postgres://user:password@host:5432/hopmile_dev";

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config = parse_config()?;
    tracing_subscriber::fmt()
        .compact()
        .with_target(false)
        .with_ansi(std::io::stdout().is_terminal())
        .with_env_filter(server::create_log_filter("warn,hopmile=info"))
        .init();

    create_database_if_absent(&config.database_url)
        .await
        .context(DATABASE_HELP)?;
    let db = database::connect_and_migrate(&config).await?;
    sample_history::seed_test_login(&db).await?;
    println!(
        "Test login: {}. Sign-in codes are printed here.",
        sample_history::TEST_EMAIL
    );

    let mailbox = Arc::new(Mailbox::default());
    let state = AppState::new(
        config,
        db,
        mailbox.clone(),
        Some(Arc::new(SampleBeerProvider)),
    )?;
    let app = app::create_app(state.clone())
        .merge(mailbox::create_router(mailbox))
        .layer(CorsLayer::permissive());
    server::serve(app, state).await
}

fn parse_config() -> anyhow::Result<Config> {
    let mut command = Config::command();
    for (name, value) in DEFAULT_SETTINGS {
        command = command.mut_arg(name, |argument| {
            argument.default_value(value).required(false)
        });
    }
    let mut config = Config::from_arg_matches(&command.get_matches())?;
    if config.public_url.as_str() == DEFAULT_PUBLIC_URL {
        config.public_url = format!("http://localhost:{}", config.port).parse()?;
    }
    Ok(config)
}

async fn create_database_if_absent(database_url: &str) -> sqlx::Result<()> {
    if !Postgres::database_exists(database_url).await? {
        Postgres::create_database(database_url).await?;
    }
    Ok(())
}
