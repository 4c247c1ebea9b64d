//! Scheduled jobs. Every instance schedules them, and one instance runs each occurrence.

use futures_util::future::BoxFuture;
use sqlx::Connection;
use tokio_cron_scheduler::{Job as CronJob, JobScheduler};

use crate::state::AppState;
use crate::untappd::MAINTAIN_UNTAPPD_CACHE;

pub struct Job {
    pub name: &'static str,
    /// A divisor of 60, below 60.
    pub interval_min: u32,
    pub run: fn(AppState) -> BoxFuture<'static, anyhow::Result<()>>,
}

pub const DELETE_EXPIRED_ROWS: Job = Job {
    name: "delete_expired_rows",
    interval_min: 10,
    run: |state| Box::pin(delete_expired_rows(state)),
};

const JOBS: &[Job] = &[DELETE_EXPIRED_ROWS, MAINTAIN_UNTAPPD_CACHE];

pub async fn start_scheduler(state: &AppState) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    for job in JOBS {
        let state = state.clone();
        let schedule = format!("0 */{} * * * *", job.interval_min);
        let cron_job = CronJob::new_async(schedule, move |_, _| {
            Box::pin(run_and_log(job, state.clone()))
        })?;
        scheduler.add(cron_job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

async fn run_and_log(job: &Job, state: AppState) {
    match run_if_due(job, state).await {
        Ok(true) => tracing::info!(job = job.name, "job finished"),
        Ok(false) => tracing::debug!(job = job.name, "job ran on another instance"),
        Err(error) => tracing::error!(job = job.name, error = format!("{error:#}"), "job failed"),
    }
}

/// Runs `job` unless an instance is running it or has started this occurrence. Returns whether
/// it ran.
pub async fn run_if_due(job: &Job, state: AppState) -> anyhow::Result<bool> {
    // The advisory lock ends with this connection, also when the process dies.
    let mut connection = state.db.acquire().await?.detach();
    let has_lock = sqlx::query_scalar!(
        r#"SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS "has_lock!""#,
        job.name
    )
    .fetch_one(&mut connection)
    .await?;

    // The lock alone would let an instance with a late clock repeat a job that has just finished.
    let half_interval_sec = f64::from(job.interval_min) * 30.0;
    let is_due = has_lock
        && sqlx::query!(
            "INSERT INTO job_runs (name, started_at) VALUES ($1, now())
            ON CONFLICT (name) DO UPDATE SET started_at = now()
            WHERE job_runs.started_at < now() - make_interval(secs => $2)",
            job.name,
            half_interval_sec
        )
        .execute(&mut connection)
        .await?
        .rows_affected()
            > 0;
    if is_due {
        (job.run)(state).await?;
    }
    connection.close().await?;
    Ok(is_due)
}

async fn delete_expired_rows(state: AppState) -> anyhow::Result<()> {
    sqlx::query!("DELETE FROM email_codes WHERE expires_at <= now()")
        .execute(&state.db)
        .await?;
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= now()")
        .execute(&state.db)
        .await?;
    sqlx::query!("DELETE FROM rate_limits WHERE resets_at <= now()")
        .execute(&state.db)
        .await?;
    Ok(())
}
