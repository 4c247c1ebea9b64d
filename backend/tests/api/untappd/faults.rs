//! What users get, and what is logged, when Untappd fails.

use serde_json::json;
use wiremock::ResponseTemplate;

use super::bodies::*;
use super::mock::*;
use crate::support::{TestApp, TestClient};

/// Caches venue 1, ages it by `age_min`, and then makes the feed answer with `response`.
async fn start_with_cache(
    age_min: i32,
    response: ResponseTemplate,
) -> (UntappdMock, TestApp, TestClient) {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[create_checkin_at(1, 0.0)])).await;
    let (app, user) = mock.start_signed_in_app().await;
    user.get(&format_venues_path(ORIGIN)).await;
    backdate_cache(&app, age_min).await;
    mock.replace(FEED_PATH, response).await;
    (mock, app, user)
}

#[tokio::test]
async fn missing_key_has_its_own_code() {
    let (_app, user) = TestApp::start_signed_in().await;

    for path in [&format_venues_path(ORIGIN), "/beers/search?q=ale"] {
        let response = user.get(path).await;
        response.expect_error(503, "beer_service_not_configured");
    }
}

#[tokio::test]
async fn any_failure_returns_the_cache_marked_stale_with_its_age() {
    for failure in [
        ResponseTemplate::new(500),
        create_failure(429, "invalid_limit"),
        create_success(json!([])),
        create_feed(&[]).set_delay(HANG_DURATION),
    ] {
        let (_mock, _app, user) = start_with_cache(150, failure).await;

        let body = user.get(&format_venues_path(ORIGIN)).await.body;

        assert_eq!(list_names(&body["venues"]), ["Venue 1"]);
        assert_eq!(body["isStale"], true);
        assert_eq!(body["ageSec"].as_i64().unwrap() / 3_600, 2);
    }
}

#[tokio::test]
async fn data_older_than_24_hours_is_never_served() {
    let (_mock, _app, user) = start_with_cache(24 * 60, ResponseTemplate::new(500)).await;

    let response = user.get(&format_venues_path(ORIGIN)).await;

    assert_eq!(response.body["code"], "beer_service_unavailable");
}

#[tokio::test]
async fn failed_refresh_is_not_repeated_at_once() {
    let (mock, _app, user) = start_with_cache(31, ResponseTemplate::new(500)).await;

    user.get(&format_venues_path(ORIGIN)).await;
    user.get(&format_venues_path(ORIGIN)).await;

    assert_eq!(mock.count_calls(FEED_PATH).await, 1);
}

#[tokio::test]
async fn hang_without_a_cache_gives_503_and_the_server_recovers() {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[]).set_delay(HANG_DURATION)).await;
    let (app, user) = mock.start_signed_in_app().await;

    let response = user.get(&format_venues_path(ORIGIN)).await;
    response.expect_error(503, "beer_service_unavailable");

    mock.replace(FEED_PATH, create_feed(&[])).await;
    backdate_cache(&app, 2).await;
    assert_eq!(user.get(&format_venues_path(ORIGIN)).await.status, 200);
}

#[tokio::test]
async fn hanging_ratings_do_not_withhold_the_venues() {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[create_checkin_at(1, 0.0)])).await;
    mock.mount(
        VENUE_INFO_PATH,
        create_venue_info(&[]).set_delay(HANG_DURATION),
    )
    .await;
    let (_app, user) = mock.start_signed_in_app().await;

    let body = user.get(&format_venues_path(ORIGIN)).await.body;

    assert_eq!(list_names(&body["venues"]), ["Venue 1"]);
    assert_eq!(body["isStale"], false);
}

#[tokio::test]
async fn refusal_pauses_all_calls() {
    for refusal in [
        create_failure(429, "invalid_limit"),
        create_failure(401, "invalid_auth"),
    ] {
        let (mock, _app, user) = start_with_cache(31, refusal).await;

        user.get(&format_venues_path(ORIGIN)).await;
        user.get("/beers/search?q=ale").await;

        assert_eq!(mock.count_calls("/").await, 1);
    }
}

#[tokio::test]
async fn expired_lease_of_a_dead_instance_is_taken_over() {
    let (_mock, app, user) = start_with_cache(31, create_feed(&[create_checkin_at(2, 0.0)])).await;
    app.execute_sql("UPDATE untappd_cache SET leased_until = now()")
        .await;

    let body = user.get(&format_venues_path(ORIGIN)).await.body;

    assert_eq!(list_names(&body["venues"]), ["Venue 2"]);
}

#[tokio::test]
async fn failure_reveals_neither_the_secret_nor_a_position() {
    let echo = ResponseTemplate::new(500).set_body_json(json!({
        "meta": { "code": 500, "error_detail": format!("lat=51.5375&client_secret={CLIENT_SECRET}") },
    }));
    let (_mock, app, user) = start_with_cache(24 * 60, echo).await;

    let response = user.get(&format_venues_path(ORIGIN)).await;

    let output = app.server.get_logs() + &response.text;
    assert!(
        output.contains("failed to refresh Untappd data"),
        "{output}"
    );
    for private_text in [CLIENT_SECRET, "lat=", "-0.0437", "column"] {
        assert!(
            !output.contains(private_text),
            "{private_text} is in {output}"
        );
    }
}
