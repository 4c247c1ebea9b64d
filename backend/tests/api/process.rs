//! Start-up, logging and request handling that all routes share.

use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{ServerProcess, TestApp, TestResponse};

/// Starts a server with one setting changed or removed, and returns its output once it has failed.
async fn get_start_failure(app: &TestApp, name: &str, value: Option<&str>) -> String {
    let mut settings = app.settings.clone();
    settings.remove(name);
    settings.extend(value.map(|value| (name.to_owned(), value.to_owned())));
    let mut server = ServerProcess::spawn(&settings);
    assert!(!server.wait_for_exit().await.success());
    server.get_logs()
}

#[tokio::test]
async fn the_server_refuses_to_start_without_a_required_setting() {
    let app = TestApp::start().await;

    for name in [
        "DATABASE_URL",
        "CODE_SECRET",
        "SMTP_URL",
        "MAIL_FROM",
        "PUBLIC_URL",
    ] {
        let output = get_start_failure(&app, name, None).await;
        assert!(
            output.contains(&format!(
                "not provided:\n  --{}",
                name.to_lowercase().replace('_', "-")
            )),
            "{output}"
        );
    }
}

#[tokio::test]
async fn the_server_refuses_to_start_with_a_short_secret() {
    let app = TestApp::start().await;

    let output = get_start_failure(&app, "CODE_SECRET", Some("short")).await;

    assert!(
        output.contains("CODE_SECRET must have at least 32 characters"),
        "{output}"
    );
}

#[tokio::test]
async fn the_server_has_no_test_login_or_development_route() {
    let app = TestApp::start().await;
    app.receive_code("sam@example.com").await;

    app.anonymous
        .get("/dev/sign-in-code?email=sam@example.com")
        .await
        .expect_error(404, "not_found");
    assert_eq!(app.count_rows("users").await, 0);
}

#[tokio::test]
async fn a_request_is_logged_as_json_with_its_route_pattern() {
    let app = TestApp::start().await;

    app.anonymous.get("/workouts/42").await;

    let entry: Value = (app.server.get_logs().lines())
        .map(|line| serde_json::from_str::<Value>(line).unwrap())
        .find(|entry| entry["message"] == "request finished")
        .unwrap();
    assert_eq!(entry["status"], 401);
    assert_eq!(
        entry["span"],
        json!({ "name": "request", "method": "GET", "route": "/workouts/{id}" })
    );
}

#[tokio::test]
async fn logs_hold_no_token_code_address_or_position() {
    let (app, user) = TestApp::start_signed_in().await;
    let code = app.smtp.get_latest_code("sam@example.com");

    user.get("/venues?lat=51.53917&lon=-0.04").await;

    let logs = app.server.get_logs();
    assert!(!logs.contains(user.token.as_deref().unwrap()));
    assert!(!logs.contains("sam@example.com"));
    assert!(!logs.contains("51.53917&"));
    // A timestamp's microseconds, which follow a dot, can equal the code by chance.
    assert!(!logs.replace(&format!(".{code}"), "").contains(&code));
}

#[tokio::test]
async fn a_wrong_method_gets_the_error_shape() {
    let app = TestApp::start().await;

    app.anonymous
        .delete("/health")
        .await
        .expect_error(405, "method_not_allowed");
}

#[tokio::test]
async fn a_body_above_two_mebibytes_is_refused() {
    let app = TestApp::start().await;
    let request = (app.anonymous.build_request(Method::POST, "/auth/verify"))
        .header("content-type", "application/json")
        .body(" ".repeat(2 * 1024 * 1024 + 1));

    TestResponse::receive(request)
        .await
        .expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn a_users_data_is_not_cached() {
    let (_app, user) = TestApp::start_signed_in().await;

    assert_eq!(user.get("/me").await.headers["cache-control"], "no-store");
}
