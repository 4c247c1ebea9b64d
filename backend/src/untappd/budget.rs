//! Counts upstream calls over a sliding hour, in PostgreSQL, so that all instances share a limit.

use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

/// The most that each kind of call may use, in percent of the hourly limit. The remainder of the
/// first is reserved for search, and the remainder of the second for venues.
const NON_SEARCH_PERCENT: i64 = 70;
const SEARCH_PERCENT: i64 = 60;

/// Spare calls stop once all calls together reach this percentage.
const SPARE_CEILING_PERCENT: i64 = 40;

#[derive(Debug, Clone, Copy)]
pub enum Purpose {
    /// The first feed page of a cell that a user is waiting for.
    Venues,
    Search,
    /// Optional work: a second feed page, global ratings, a scheduled refresh.
    Spare,
}

impl Purpose {
    fn as_str(self) -> &'static str {
        match self {
            Self::Venues => "venues",
            Self::Search => "search",
            Self::Spare => "spare",
        }
    }

    /// The most that one user may use, in percent of the hourly limit.
    fn user_percent(self) -> i64 {
        match self {
            Self::Venues => 6,
            Self::Search => 15,
            Self::Spare => 10,
        }
    }
}

#[derive(Debug, Clone, Copy)]
pub struct Budget {
    pub hourly_limit: u32,
}

impl Budget {
    /// Records one call if the budget allows it. `user_id` is `None` for the scheduled job.
    pub async fn reserve_call(
        self,
        transaction: &mut PgTransaction<'_>,
        purpose: Purpose,
        user_id: Option<Uuid>,
    ) -> sqlx::Result<bool> {
        // The lock is a statement of its own, so that the count sees its previous holder's row.
        let is_paused = sqlx::query_scalar!(
            r#"SELECT paused_until > now() AS "is_paused!" FROM untappd_budget FOR UPDATE"#
        )
        .fetch_one(&mut **transaction)
        .await?;
        let usage = sqlx::query!(
            r#"SELECT count(*) AS "total_count!",
                      count(*) FILTER (WHERE purpose = 'search') AS "search_count!",
                      count(*) FILTER (WHERE purpose = $1 AND user_id = $2) AS "user_count!"
               FROM untappd_calls
               WHERE called_at > now() - interval '1 hour'"#,
            purpose.as_str(),
            user_id,
        )
        .fetch_one(&mut **transaction)
        .await?;

        let (purpose_count, purpose_percent) = match purpose {
            Purpose::Venues => (usage.total_count - usage.search_count, NON_SEARCH_PERCENT),
            Purpose::Search => (usage.search_count, SEARCH_PERCENT),
            Purpose::Spare => (usage.total_count, SPARE_CEILING_PERCENT),
        };
        let is_allowed = !is_paused
            && self.is_below_share(usage.total_count, 100)
            && self.is_below_share(purpose_count, purpose_percent)
            && self.is_below_share(usage.user_count, purpose.user_percent());
        if is_allowed {
            sqlx::query!(
                "INSERT INTO untappd_calls (purpose, user_id) VALUES ($1, $2)",
                purpose.as_str(),
                user_id,
            )
            .execute(&mut **transaction)
            .await?;
        }
        Ok(is_allowed)
    }

    fn is_below_share(self, call_count: i64, percent: i64) -> bool {
        call_count * 100 < i64::from(self.hourly_limit) * percent
    }
}

/// Stops all calls for ten minutes.
pub async fn pause_calls(db: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("UPDATE untappd_budget SET paused_until = now() + interval '10 minutes'")
        .execute(db)
        .await?;
    Ok(())
}

pub async fn delete_old_calls(db: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM untappd_calls WHERE called_at <= now() - interval '1 hour'")
        .execute(db)
        .await?;
    Ok(())
}
