use reqwest::Method;
use serde_json::json;

use crate::support::{EMAIL, TestApp, TestResponse};

const CLIENT_LIMIT: (&str, &str) = ("CLIENT_CODE_REQUESTS_PER_HOUR", "1");
const TRUSTED_LOOPBACK: (&str, &str) = ("TRUSTED_PROXIES", "127.0.0.0/8,10.0.0.0/8");

fn get_retry_after_sec(response: &TestResponse) -> u32 {
    response.headers["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap()
}

/// Makes one guess with each X-Forwarded-For value, and returns the statuses.
async fn guess_through_proxy(app: &TestApp, header_values: &[&str]) -> Vec<u16> {
    let mut statuses = Vec::new();
    for header_value in header_values {
        let request = (app.anonymous.build_request(Method::POST, "/auth/verify"))
            .header("x-forwarded-for", *header_value)
            .json(&json!({ "email": EMAIL, "code": "000000" }));
        statuses.push(TestResponse::receive(request).await.status);
    }
    statuses
}

#[tokio::test]
async fn an_address_gets_one_code_a_minute() {
    let app = TestApp::start().await;
    app.receive_code(EMAIL).await;

    let response = app.request_code(EMAIL).await;

    assert!((1..=60).contains(&get_retry_after_sec(&response)));
    response.expect_error(429, "rate_limited");
    assert_eq!(app.smtp.get_messages(EMAIL).len(), 1);
}

#[tokio::test]
async fn an_address_gets_ten_codes_a_day() {
    let app = TestApp::start().await;
    for _ in 0..10 {
        app.receive_code(EMAIL).await;
        app.expire_code_cooldown().await;
    }

    let response = app.request_code(EMAIL).await;

    assert!(get_retry_after_sec(&response) > 23 * 3600);
    response.expect_error(429, "rate_limited");
}

#[tokio::test]
async fn a_client_is_limited_across_addresses() {
    let app = TestApp::start_with(&[CLIENT_LIMIT]).await;
    app.receive_code(EMAIL).await;

    app.request_code("alex@example.com")
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn forwarded_for_is_ignored_from_an_untrusted_peer() {
    let app = TestApp::start_with(&[CLIENT_LIMIT]).await;

    assert_eq!(
        guess_through_proxy(&app, &["192.0.2.1", "192.0.2.2"]).await,
        [401, 429]
    );
}

#[tokio::test]
async fn clients_behind_trusted_proxies_are_limited_separately() {
    let app = TestApp::start_with(&[CLIENT_LIMIT, TRUSTED_LOOPBACK]).await;
    let header_values = [
        "192.0.2.1, 10.0.0.1",
        "192.0.2.2, 10.0.0.1",
        "192.0.2.1:4711",
    ];

    assert_eq!(
        guess_through_proxy(&app, &header_values).await,
        [401, 401, 429]
    );
}

#[tokio::test]
async fn entries_that_the_client_adds_to_forwarded_for_are_ignored() {
    let app = TestApp::start_with(&[CLIENT_LIMIT, TRUSTED_LOOPBACK]).await;
    let header_values = ["192.0.2.1", "198.51.100.7, 192.0.2.1", "garbage, 192.0.2.1"];

    assert_eq!(
        guess_through_proxy(&app, &header_values).await,
        [401, 429, 429]
    );
}

#[tokio::test]
async fn an_ipv6_network_counts_as_one_client() {
    let app = TestApp::start_with(&[CLIENT_LIMIT, TRUSTED_LOOPBACK]).await;
    let header_values = ["2001:db8::1", "2001:db8::2", "2001:db8:0:1::1"];

    assert_eq!(
        guess_through_proxy(&app, &header_values).await,
        [401, 429, 401]
    );
}
