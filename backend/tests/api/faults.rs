//! Failures of the mail server, the database and the server process itself.

use std::cell::Cell;
use std::time::Duration;

use futures_util::future::{join, join_all};
use reqwest::Method;
use serde_json::json;
use sqlx::{Postgres, Transaction};
use tokio::io::AsyncWriteExt;
use tokio::net::TcpStream;

use crate::support::fixtures::{create_chunk, create_workout};
use crate::support::{
    DatabaseProxy, EMAIL, ProxyMode, ServerProcess, SmtpMode, TestApp, TestClient, wait_until,
};

/// Blocks inserts into `workouts` until the transaction ends.
async fn lock_workouts(app: &TestApp) -> Transaction<'static, Postgres> {
    let mut transaction = app.db.begin().await.unwrap();
    sqlx::query("LOCK TABLE workouts IN SHARE MODE")
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction
}

async fn wait_until_insert_blocks(app: &TestApp) {
    let blocked_backends =
        "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    wait_until("an insert waits for the lock", async || {
        app.count_rows(blocked_backends).await > 0
    })
    .await;
}

async fn start_behind_proxy(app: &TestApp) -> (DatabaseProxy, ServerProcess) {
    let proxy = DatabaseProxy::start(&app.database.url).await;
    let settings = [
        ("DATABASE_URL", proxy.url.as_str()),
        ("REQUEST_TIMEOUT_SEC", "2"),
    ];
    let server = app.start_server_with(&settings).await;
    (proxy, server)
}

/// Saves a new workout as the app does, retrying after each 503.
async fn save_with_retry(user: &TestClient, unavailable_count: &Cell<u32>) {
    let workout = create_workout();
    loop {
        let response = user.post("/workouts", &workout).await;
        if matches!(response.status, 200 | 201) {
            return;
        }
        response.expect_error(503, "unavailable");
        unavailable_count.update(|count| count + 1);
        tokio::time::sleep(Duration::from_millis(50)).await;
    }
}

/// Puts the database out of reach in the middle of 80 saves by 8 clients, and brings it back.
async fn assert_saves_survive_outage(mode: ProxyMode) {
    let (app, user) = TestApp::start_signed_in().await;
    let (proxy, server) = start_behind_proxy(&app).await;
    let user = user.with_server(&server);
    let (saved_count, unavailable_count) = (Cell::new(0), Cell::new(0));

    let run_client = async || {
        for _ in 0..10 {
            save_with_retry(&user, &unavailable_count).await;
            saved_count.update(|count| count + 1);
            if saved_count.get() == 20 {
                proxy.set_mode(mode);
            }
        }
    };
    let end_outage = async {
        wait_until("clients have seen the outage", async || {
            unavailable_count.get() >= 8
        })
        .await;
        app.anonymous
            .with_server(&server)
            .get("/health")
            .await
            .expect_error(503, "unavailable");
        proxy.set_mode(ProxyMode::Forward);
    };
    let saves = join(join_all((0..8).map(|_| run_client())), end_outage);
    tokio::time::timeout(Duration::from_secs(60), saves)
        .await
        .expect("the server did not recover");

    assert_eq!(app.count_rows("workouts").await, 80);
}

#[tokio::test]
async fn saves_survive_closed_database_connections() {
    assert_saves_survive_outage(ProxyMode::Close).await;
}

#[tokio::test]
async fn saves_survive_a_silent_database() {
    assert_saves_survive_outage(ProxyMode::Hang).await;
}

#[tokio::test]
async fn a_save_whose_backend_is_terminated_gets_503() {
    let (app, user) = TestApp::start_signed_in().await;
    let _lock = lock_workouts(&app).await;

    let terminate_backend = async {
        wait_until_insert_blocks(&app).await;
        app.execute_sql(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'",
        )
        .await;
    };
    let (response, ()) = join(user.post("/workouts", &create_workout()), terminate_backend).await;

    response.expect_error(503, "unavailable");
}

#[tokio::test]
async fn a_hanging_mail_server_gives_503_and_allows_an_immediate_retry() {
    let app = TestApp::start_with(&[("SMTP_TIMEOUT_SEC", "2")]).await;

    app.smtp.set_mode(SmtpMode::Hang);
    app.request_code(EMAIL)
        .await
        .expect_error(503, "unavailable");

    app.smtp.set_mode(SmtpMode::Accept);
    app.sign_in(EMAIL).await.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn a_rejected_mail_leaves_the_earlier_code_valid() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;
    app.expire_code_cooldown().await;

    app.smtp.set_mode(SmtpMode::RejectRecipient);
    app.request_code(EMAIL)
        .await
        .expect_error(503, "unavailable");

    app.verify_code(EMAIL, &code).await.expect_status(200);
}

#[tokio::test]
async fn a_save_interrupted_by_a_kill_is_stored_once_on_retry() {
    let (app, user) = TestApp::start_signed_in().await;
    let workout = create_workout();
    let lock = lock_workouts(&app).await;
    let request = tokio::spawn(
        user.build_request(Method::POST, "/workouts")
            .json(&workout)
            .send(),
    );
    wait_until_insert_blocks(&app).await;

    app.server.send_signal("KILL");
    assert!(request.await.unwrap().is_err());
    lock.rollback().await.unwrap();
    let server = app.start_server().await;
    let user = user.with_server(&server);

    user.post("/workouts", &workout).await.expect_status(201);
    assert_eq!(
        user.get("/workouts?cursor=0").await.body["items"],
        json!([workout])
    );
}

#[tokio::test]
async fn an_upload_interrupted_by_a_kill_resumes_without_loss() {
    let (mut app, user) = TestApp::start_signed_in().await;
    let path = user.create("/workouts", &create_workout()).await + "/points";
    let chunks = [create_chunk(0, 5000), create_chunk(1, 5000)];
    user.put(&path, &chunks[0]).await.expect_status(204);
    let body = chunks[1].to_string();
    let partial_request = format!(
        "PUT {path} HTTP/1.1\r\nhost: localhost\r\nauthorization: Bearer {}\r\n\
        content-type: application/json\r\ncontent-length: {}\r\n\r\n{}",
        user.token.as_deref().unwrap(),
        body.len(),
        &body[..body.len() / 2]
    );
    let mut stream = TcpStream::connect(app.server.get_address()).await.unwrap();
    stream.write_all(partial_request.as_bytes()).await.unwrap();

    app.server.send_signal("KILL");
    app.server.wait_for_exit().await;
    let server = app.start_server().await;
    let user = user.with_server(&server);
    assert_eq!(app.count_rows("track_chunks").await, 1);
    user.put(&path, &chunks[1]).await.expect_status(204);

    for (index, chunk) in chunks.iter().enumerate() {
        let response = user.get(&format!("{path}?chunkIndex={index}")).await;
        assert!(response.body == *chunk, "chunk {index} differs");
    }
}

#[tokio::test]
async fn sigterm_lets_a_request_in_progress_finish() {
    let (mut app, user) = TestApp::start_signed_in().await;
    let lock = lock_workouts(&app).await;

    let shut_down = async {
        wait_until_insert_blocks(&app).await;
        app.server.send_signal("TERM");
        wait_until("the shutdown starts", async || {
            app.server.get_logs().contains("shutting down")
        })
        .await;
        lock.rollback().await.unwrap();
    };
    let (response, ()) = join(user.post("/workouts", &create_workout()), shut_down).await;

    response.expect_status(201);
    assert!(app.server.wait_for_exit().await.success());
}
