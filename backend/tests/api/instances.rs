//! Two server processes on one database.

use serde_json::json;

use crate::support::{EMAIL, TestApp};

#[tokio::test]
async fn a_code_from_one_instance_signs_in_on_another() {
    let app = TestApp::start().await;
    let second_server = app.start_server().await;
    let body = json!({ "email": EMAIL, "code": app.receive_code(EMAIL).await });

    app.anonymous
        .with_server(&second_server)
        .post("/auth/verify", &body)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn instances_share_sessions() {
    let (app, user) = TestApp::start_signed_in().await;
    let second_server = app.start_server().await;
    user.get("/me").await.expect_status(200);

    user.with_server(&second_server)
        .delete("/auth/session")
        .await
        .expect_status(204);

    user.get("/me").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn instances_share_rate_limits() {
    let app = TestApp::start().await;
    let second_server = app.start_server().await;
    app.receive_code(EMAIL).await;

    let client = app.anonymous.with_server(&second_server);

    client
        .post("/auth/request-code", &json!({ "email": EMAIL }))
        .await
        .expect_error(429, "rate_limited");
}
