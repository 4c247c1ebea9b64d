//! Fixed-window rate limits, counted in PostgreSQL so that all instances share them.

use std::time::Duration;

use sqlx::PgPool;

use crate::error::{ApiError, ApiResult};

pub struct RateLimit {
    pub name: &'static str,
    pub max_count: u32,
    pub window: Duration,
}

impl RateLimit {
    /// Counts one request by `subject`. Over the limit, returns the time until the window resets.
    pub async fn try_consume(
        &self,
        db: &PgPool,
        subject: &str,
    ) -> sqlx::Result<Result<(), Duration>> {
        let row = sqlx::query!(
            r#"INSERT INTO rate_limits AS stored (subject, name, request_count, resets_at)
            VALUES ($1, $2, 1, now() + make_interval(secs => $3))
            ON CONFLICT (subject, name) DO UPDATE SET
                request_count = CASE WHEN stored.resets_at <= now()
                    THEN 1 ELSE stored.request_count + 1 END,
                resets_at = CASE WHEN stored.resets_at <= now()
                    THEN excluded.resets_at ELSE stored.resets_at END
            RETURNING request_count,
                ceil(extract(epoch FROM resets_at - clock_timestamp()))::bigint AS "remaining_sec!""#,
            subject,
            self.name,
            self.window.as_secs_f64(),
        )
        .fetch_one(db)
        .await?;

        if row.request_count <= i64::from(self.max_count) {
            return Ok(Ok(()));
        }
        let retry_after_sec = row.remaining_sec.max(1).unsigned_abs();
        Ok(Err(Duration::from_secs(retry_after_sec)))
    }

    /// Counts one request by `subject`, and fails with 429 over the limit.
    pub async fn consume(&self, db: &PgPool, subject: &str) -> ApiResult<()> {
        self.try_consume(db, subject)
            .await?
            .map_err(ApiError::rate_limited)
    }

    /// Takes back one allowed request whose work was not done.
    pub async fn refund(&self, db: &PgPool, subject: &str) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE rate_limits SET request_count = least(request_count, $3) - 1
            WHERE subject = $1 AND name = $2 AND request_count > 0",
            subject,
            self.name,
            i64::from(self.max_count),
        )
        .execute(db)
        .await?;
        Ok(())
    }
}
