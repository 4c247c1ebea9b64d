//! The shared cache of Untappd data, and the leases that let one request at a time refresh a key.

use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::{Value, json};
use sqlx::types::Json;
use sqlx::{PgPool, PgTransaction};

use super::geo::Cell;
use super::provider::RatedBeer;

/// Untappd's terms allow its data to be kept for this long.
pub const RETENTION: TimeDelta = TimeDelta::hours(24);

pub const CELL_MAX_AGE: TimeDelta = TimeDelta::minutes(30);

/// Applies to top beers and search results, which change slowly.
pub const BEER_MAX_AGE: TimeDelta = TimeDelta::hours(12);

/// Longer than the three consecutive calls of a cell's refresh can take.
const LEASE_DURATION: TimeDelta = TimeDelta::seconds(20);

#[derive(Clone)]
pub enum CacheKey {
    Cell(Cell),
    TopBeers { venue_id: i64 },
    Search { query: String },
}

impl CacheKey {
    /// The age up to which a value is served without a refresh.
    pub fn max_age(&self) -> TimeDelta {
        match self {
            Self::Cell(_) => CELL_MAX_AGE,
            Self::TopBeers { .. } | Self::Search { .. } => BEER_MAX_AGE,
        }
    }

    fn to_json(&self) -> Value {
        match self {
            Self::Cell(cell) => json!({ "cell": cell }),
            Self::TopBeers { venue_id } => json!({ "venue_id": venue_id }),
            Self::Search { query } => json!({ "query": query }),
        }
    }
}

pub struct Cached<T> {
    pub value: T,
    pub fetched_at: DateTime<Utc>,
    /// By the database's clock, which all instances share.
    pub age: TimeDelta,
}

pub struct Entry<T> {
    /// `None` when the key was never fetched or is past `RETENTION`.
    pub cached: Option<Cached<T>>,
    pub is_leased: bool,
}

/// Also marks the key as used, at most once in five minutes so that most reads write nothing.
pub async fn read_entry<T: DeserializeOwned>(
    db: &PgPool,
    key: &CacheKey,
) -> sqlx::Result<Entry<T>> {
    let row = sqlx::query!(
        r#"WITH marked AS (
               UPDATE untappd_cache SET used_at = now()
               WHERE key = $1 AND used_at < now() - interval '5 minutes'
           )
           SELECT value, fetched_at, now() AS "now!", leased_until > now() AS "is_leased!"
           FROM untappd_cache
           WHERE key = $1"#,
        key.to_json(),
    )
    .fetch_optional(db)
    .await?;
    Ok(Entry {
        is_leased: row.as_ref().is_some_and(|row| row.is_leased),
        cached: row.and_then(|row| decode_value(row.value, row.fetched_at, row.now, RETENTION)),
    })
}

/// Returns the top beers that are younger than `BEER_MAX_AGE`, by venue id.
pub async fn read_top_beers(
    db: &PgPool,
    venue_ids: &[i64],
) -> sqlx::Result<HashMap<i64, Cached<Vec<RatedBeer>>>> {
    let keys: Vec<Value> = venue_ids
        .iter()
        .map(|&venue_id| CacheKey::TopBeers { venue_id }.to_json())
        .collect();
    let rows = sqlx::query!(
        r#"SELECT (key -> 'venue_id')::bigint AS "venue_id!", value, fetched_at, now() AS "now!"
           FROM untappd_cache
           WHERE key = ANY($1)"#,
        &keys,
    )
    .fetch_all(db)
    .await?;
    Ok(rows
        .into_iter()
        .filter_map(|row| {
            let cached = decode_value(row.value, row.fetched_at, row.now, BEER_MAX_AGE)?;
            Some((row.venue_id, cached))
        })
        .collect())
}

/// A value that another server version stored in a different shape counts as absent.
fn decode_value<T: DeserializeOwned>(
    value: Option<Value>,
    fetched_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
    max_age: TimeDelta,
) -> Option<Cached<T>> {
    let fetched_at = fetched_at.filter(|fetched_at| now - *fetched_at < max_age)?;
    Some(Cached {
        value: serde_json::from_value(value?).ok()?,
        fetched_at,
        age: (now - fetched_at).max(TimeDelta::zero()),
    })
}

/// Fails if the key is leased, is waiting for a retry or has a value younger than `min_age`.
pub async fn acquire_lease(
    transaction: &mut PgTransaction<'_>,
    key: &CacheKey,
    min_age: TimeDelta,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO untappd_cache AS cache (key, leased_until)
         VALUES ($1, now() + $2::interval)
         ON CONFLICT (key) DO UPDATE SET leased_until = excluded.leased_until
         WHERE cache.leased_until <= now()
           AND cache.retry_at <= now()
           AND (cache.fetched_at IS NULL OR cache.fetched_at <= now() - $3::interval)",
        key.to_json(),
        LEASE_DURATION as _,
        min_age as _,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// No one can acquire the lease again before `retry_delay` has passed.
pub async fn release_lease(
    db: &PgPool,
    key: &CacheKey,
    retry_delay: TimeDelta,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE untappd_cache SET leased_until = '-infinity', retry_at = now() + $2::interval
         WHERE key = $1",
        key.to_json(),
        retry_delay as _,
    )
    .execute(db)
    .await?;
    Ok(())
}

pub async fn write_value(
    db: &PgPool,
    key: &CacheKey,
    value: &(impl Serialize + Sync),
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO untappd_cache (key, value, fetched_at) VALUES ($1, $2, now())
         ON CONFLICT (key) DO UPDATE SET value = excluded.value, fetched_at = excluded.fetched_at",
        key.to_json(),
        Json(value) as _,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Returns the cells used in the last hour and at least `min_age` old, the latest used first.
pub async fn list_active_cells(
    db: &PgPool,
    min_age: TimeDelta,
    limit: i64,
) -> sqlx::Result<Vec<Cell>> {
    let cells = sqlx::query_scalar!(
        r#"SELECT key -> 'cell' AS "cell!: Json<Cell>"
           FROM untappd_cache
           WHERE key ? 'cell'
             AND used_at > now() - interval '1 hour'
             AND fetched_at <= now() - $1::interval
           ORDER BY used_at DESC
           LIMIT $2"#,
        min_age as _,
        limit,
    )
    .fetch_all(db)
    .await?;
    Ok(cells.into_iter().map(|Json(cell)| cell).collect())
}

pub async fn delete_expired_entries(db: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM untappd_cache WHERE coalesce(fetched_at, used_at) <= now() - $1::interval",
        RETENTION as _,
    )
    .execute(db)
    .await?;
    Ok(())
}
