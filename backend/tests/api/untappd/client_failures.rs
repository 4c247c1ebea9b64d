//! How the client classifies failed calls.

use std::time::Duration;

use hopmile::untappd::{BeerProvider, ProviderError};
use serde_json::json;
use tokio::net::TcpListener;
use wiremock::ResponseTemplate;

use super::bodies::*;
use super::mock::*;

async fn fetch_error(response: ResponseTemplate) -> ProviderError {
    let mock = UntappdMock::start_with(FEED_PATH, response).await;
    mock.create_client()
        .fetch_checkins(ORIGIN, 7, None)
        .await
        .unwrap_err()
}

#[tokio::test]
async fn hourly_limit_is_recognised_by_status_or_error_type() {
    for response in [
        ResponseTemplate::new(429),
        create_failure(500, "invalid_limit"),
    ] {
        assert!(matches!(
            fetch_error(response).await,
            ProviderError::RateLimited
        ));
    }
}

#[tokio::test]
async fn rejected_key_is_recognised_by_status_or_error_type() {
    for response in [
        ResponseTemplate::new(401),
        create_failure(500, "invalid_auth"),
    ] {
        assert!(matches!(
            fetch_error(response).await,
            ProviderError::Unauthorized
        ));
    }
}

#[tokio::test]
async fn invalid_parameter_is_recognised_with_either_status() {
    for status in [404, 500] {
        let error = fetch_error(create_failure(status, "invalid_param")).await;
        assert!(matches!(error, ProviderError::InvalidParameter));
    }
}

#[tokio::test]
async fn error_page_of_a_proxy_reports_its_status() {
    let error = fetch_error(ResponseTemplate::new(502).set_body_string("<html>")).await;

    assert!(matches!(error, ProviderError::Status(502)));
}

#[tokio::test]
async fn unreadable_success_is_malformed() {
    for response in [
        ResponseTemplate::new(200),
        ResponseTemplate::new(200).set_body_string(r#"{"meta":{"code":200},"respo"#),
        create_success(json!([])),
        create_success(json!({ "checkins": { "items": "none" } })),
        create_feed(&[json!({ "id": 1 })]),
    ] {
        assert!(matches!(
            fetch_error(response).await,
            ProviderError::Malformed
        ));
    }
}

#[tokio::test]
async fn remaining_count_of_zero_is_not_a_failure() {
    let response = create_feed(&[]).insert_header("X-Ratelimit-Remaining", "0");
    let mock = UntappdMock::start_with(FEED_PATH, response).await;

    assert!(
        mock.create_client()
            .fetch_checkins(ORIGIN, 7, None)
            .await
            .is_ok()
    );
}

#[tokio::test]
async fn redirect_is_not_followed() {
    let error = fetch_error(ResponseTemplate::new(302).insert_header("Location", "/moved")).await;

    assert!(matches!(error, ProviderError::Status(302)));
}

#[tokio::test]
async fn silent_server_times_out() {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[]).set_delay(HANG_DURATION)).await;
    let client = create_client(&mock.server.uri(), Duration::from_millis(50));

    let error = client.fetch_checkins(ORIGIN, 7, None).await.unwrap_err();

    assert!(matches!(error, ProviderError::Timeout));
}

#[tokio::test]
async fn connection_error_omits_the_secret_and_the_position() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let origin = format!("http://{}", listener.local_addr().unwrap());
    tokio::spawn(async move { drop(listener.accept().await) });
    let client = create_client(&origin, Duration::from_secs(30));

    let error = client.fetch_checkins(ORIGIN, 7, None).await.unwrap_err();

    assert!(matches!(error, ProviderError::Transport(_)));
    let text = format!("{error} {error:?}");
    assert!(
        !text.contains(CLIENT_SECRET) && !text.contains("51.5"),
        "{text}"
    );
}
