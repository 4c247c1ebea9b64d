//! The PostgreSQL connection pool and migrations.

use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool};

use crate::config::Config;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const PING_TIMEOUT: Duration = Duration::from_secs(2);

/// A connection is checked on release, so a busy one needs no second check on the request's path.
const MAX_UNCHECKED_IDLE_TIME: Duration = Duration::from_secs(1);

/// Bounds how long a request, or an instance that has vanished, can hold a user's row lock.
const SESSION_OPTIONS: [(&str, &str); 2] = [
    ("statement_timeout", "30s"),
    ("idle_in_transaction_session_timeout", "15s"),
];

pub async fn connect_and_migrate(config: &Config) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = config
        .database_url
        .parse()
        .context("DATABASE_URL is not a PostgreSQL URL")?;

    // A plain connection reports the cause at once, whereas a pool retries until it times out.
    let mut connection =
        tokio::time::timeout(CONNECT_TIMEOUT, PgConnection::connect_with(&options))
            .await
            .context("PostgreSQL at DATABASE_URL did not answer")?
            .context("cannot connect to PostgreSQL at DATABASE_URL")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot migrate the database")?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNCHECKED_IDLE_TIME {
                    ping_with_timeout(connection).await?;
                }
                Ok(true)
            })
        })
        // The pool's own ping on release has no timeout, so a silent host would exhaust the pool.
        .after_release(|connection, _| {
            Box::pin(async move { ping_with_timeout(connection).await.map(|()| true) })
        })
        .connect_lazy_with(options.options(SESSION_OPTIONS)))
}

async fn ping_with_timeout(connection: &mut PgConnection) -> sqlx::Result<()> {
    tokio::time::timeout(PING_TIMEOUT, connection.ping())
        .await
        .map_err(std::io::Error::from)?
}

/// Whether repeating the request may succeed.
pub fn is_transient(error: &sqlx::Error) -> bool {
    const SQLSTATE_PREFIXES: [&str; 7] = [
        "08",    // connection exception
        "23503", // foreign key violation: a concurrent request deleted the referenced account
        "25006", // read-only transaction, during a failover
        "25P03", // idle-in-transaction timeout
        "40",    // deadlock or serialization failure
        "53",    // insufficient resources
        "57",    // shutdown, start-up or statement timeout
    ];
    match error {
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| code.starts_with(prefix))
        }),
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        _ => false,
    }
}
