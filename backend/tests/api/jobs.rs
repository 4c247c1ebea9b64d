use hopmile::jobs::{DELETE_EXPIRED_ROWS, Job, run_if_due};
use tokio::sync::Notify;

use crate::support::TestApp;

const EMPTY_JOB: Job = Job {
    name: "test_job",
    interval_min: 10,
    run: |_| Box::pin(async { Ok(()) }),
};

async fn advance_one_interval(app: &TestApp) {
    app.execute_sql("UPDATE job_runs SET started_at = started_at - interval '10 minutes'")
        .await;
}

#[tokio::test]
async fn only_expired_codes_sessions_and_rate_limits_are_deleted() {
    let app = TestApp::start().await;
    app.sign_in("expired@example.com").await;
    app.receive_code("expired-code@example.com").await;
    app.execute_sql(
        "UPDATE email_codes SET expires_at = now();
        UPDATE sessions SET expires_at = now();
        UPDATE rate_limits SET resets_at = now()",
    )
    .await;
    app.sign_in("current@example.com").await;
    app.receive_code("current-code@example.com").await;

    (DELETE_EXPIRED_ROWS.run)(app.create_state()).await.unwrap();

    assert_eq!(app.count_rows("email_codes").await, 1);
    assert_eq!(app.count_rows("sessions").await, 1);
    assert_eq!(
        app.count_rows("rate_limits WHERE subject LIKE 'expired%'")
            .await,
        0
    );
    assert_eq!(
        app.count_rows("rate_limits WHERE subject LIKE 'current%'")
            .await,
        4
    );
}

#[tokio::test]
async fn two_instances_that_start_together_run_a_job_once() {
    let app = TestApp::start().await;

    let (first_ran, second_ran) = tokio::join!(
        run_if_due(&EMPTY_JOB, app.create_state()),
        run_if_due(&EMPTY_JOB, app.create_state()),
    );

    assert_ne!(first_ran.unwrap(), second_ran.unwrap());
}

#[tokio::test]
async fn a_finished_job_runs_again_only_in_the_next_interval() {
    let app = TestApp::start().await;
    assert!(run_if_due(&EMPTY_JOB, app.create_state()).await.unwrap());

    assert!(!run_if_due(&EMPTY_JOB, app.create_state()).await.unwrap());
    advance_one_interval(&app).await;
    assert!(run_if_due(&EMPTY_JOB, app.create_state()).await.unwrap());
}

#[tokio::test]
async fn a_job_that_outlasts_its_interval_is_not_started_twice() {
    static JOB_STARTED: Notify = Notify::const_new();
    const ENDLESS_JOB: Job = Job {
        run: |_| {
            JOB_STARTED.notify_one();
            Box::pin(std::future::pending())
        },
        ..EMPTY_JOB
    };
    let app = TestApp::start().await;
    tokio::spawn(run_if_due(&ENDLESS_JOB, app.create_state()));
    JOB_STARTED.notified().await;

    advance_one_interval(&app).await;

    assert!(!run_if_due(&EMPTY_JOB, app.create_state()).await.unwrap());
}
