use std::time::Duration;

use futures_util::future::join_all;
use hopmile::untappd::Position;
use serde_json::{Value, json};
use wiremock::matchers::query_param;
use wiremock::{Mock, ResponseTemplate};

use super::bodies::*;
use super::mock::*;
use crate::support::{TestApp, wait_until};

/// Returns the body of one request from `ORIGIN` to a new server.
async fn get_venues(mock: &UntappdMock) -> Value {
    let (_app, user) = mock.start_signed_in_app().await;
    user.get(&format_venues_path(ORIGIN)).await.body
}

async fn get_venues_from_feed(checkins: &[Value]) -> Value {
    get_venues(&UntappdMock::start_with(FEED_PATH, create_feed(checkins)).await).await
}

/// The first page has venue 1, rated 4.
async fn start_paged_mock(second_page: ResponseTemplate) -> UntappdMock {
    let mock = UntappdMock::start().await;
    Mock::given(query_param("max_id", "42"))
        .respond_with(second_page)
        .mount(&mock.server)
        .await;
    mock.mount(
        FEED_PATH,
        create_feed_page(&[create_checkin_at(1, 100.0)], json!(42)),
    )
    .await;
    mock
}

#[tokio::test]
async fn venue_has_its_position_distance_and_beers() {
    let body = get_venues_from_feed(&[create_checkin_at(1, 350.0)]).await;

    let expected_venue = json!({
        "externalId": "1",
        "name": "Venue 1",
        "lat": offset_north(350.0).lat,
        "lon": -0.0437,
        "distanceM": 350,
        "topBeers": [{ "externalId": "1", "name": "Beer 1", "brewery": "Acme Brewing", "abv": 5.0, "rating": 4.0 }],
        "fetchedAt": body["venues"][0]["fetchedAt"].as_str().unwrap(),
    });
    assert_eq!(body["venues"], json!([expected_venue]));
    assert_eq!(body["isStale"], false);
}

#[tokio::test]
async fn only_the_twenty_nearest_venues_are_listed_in_order() {
    let checkins: Vec<Value> = (1..=25)
        .map(|id| create_checkin_at(id, 3_000.0 - id as f64 * 100.0))
        .collect();

    let body = get_venues_from_feed(&checkins).await;

    let expected_names: Vec<String> = (6..=25).rev().map(|id| format!("Venue {id}")).collect();
    assert_eq!(list_names(&body["venues"]), expected_names);
}

#[tokio::test]
async fn users_in_one_cell_get_the_venues_within_five_km_of_their_own_position() {
    let checkins = [
        create_checkin_at(1, 4_900.0),
        create_checkin_at(2, -5_100.0),
    ];
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&checkins)).await;
    let (_app, user) = mock.start_signed_in_app().await;

    let northern = user.get(&format_venues_path(ORIGIN)).await;
    let southern = user.get(&format_venues_path(offset_north(-1_500.0))).await;

    assert_eq!(list_names(&northern.body["venues"]), ["Venue 1"]);
    assert_eq!(list_names(&southern.body["venues"]), ["Venue 2"]);
    assert_eq!(mock.count_calls(FEED_PATH).await, 1);
}

#[tokio::test]
async fn untappd_receives_the_centre_of_the_cell_instead_of_the_position() {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[])).await;

    get_venues(&mock).await;

    let url = mock.list_calls(FEED_PATH).await[0].url.to_string();
    assert!(
        url.contains("&lat=51.5375&") && !url.contains("-0.0437"),
        "{url}"
    );
}

#[tokio::test]
async fn three_beers_are_ranked_by_their_mean_rating() {
    let checkins: Vec<Value> = [(1, 5.0), (1, 3.0), (1, 0.0), (2, 4.5), (3, 3.0), (4, 2.0)]
        .into_iter()
        .zip(1..)
        .map(|((beer_id, rating), id)| create_checkin(id, create_venue(1, ORIGIN), beer_id, rating))
        .collect();

    let body = get_venues_from_feed(&checkins).await;

    let top_beers = &body["venues"][0]["topBeers"];
    assert_eq!(list_names(top_beers), ["Beer 2", "Beer 1", "Beer 3"]);
    assert_eq!(top_beers[1]["rating"], 4.0);
}

#[tokio::test]
async fn global_ratings_replace_and_extend_those_of_the_feed() {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[create_checkin_at(1, 0.0)])).await;
    let top_beers = [create_top_beer(1, 3.2), create_top_beer(2, 3.7)];
    mock.mount(VENUE_INFO_PATH, create_venue_info(&top_beers))
        .await;

    let body = get_venues(&mock).await;

    let top_beers = &body["venues"][0]["topBeers"];
    assert_eq!(list_names(top_beers), ["Beer 2", "Beer 1"]);
    assert_eq!(top_beers[1]["rating"], 3.2);
}

#[tokio::test]
async fn each_refresh_rates_the_three_nearest_venues_that_lack_ratings() {
    let checkins: Vec<Value> = (1..=8)
        .map(|id| create_checkin_at(id, id as f64 * 100.0))
        .collect();
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&checkins)).await;
    mock.mount(VENUE_INFO_PATH, create_venue_info(&[])).await;
    let (app, user) = mock.start_signed_in_app().await;

    user.get(&format_venues_path(ORIGIN)).await;
    backdate_cache(&app, 31).await;
    user.get(&format_venues_path(ORIGIN)).await;

    let calls = mock.list_calls(VENUE_INFO_PATH).await;
    let mut venue_ids: Vec<&str> = calls
        .iter()
        .map(|call| &call.url.path()[VENUE_INFO_PATH.len()..])
        .collect();
    venue_ids.sort_unstable();
    assert_eq!(venue_ids, ["1", "2", "3", "4", "5", "6"]);
}

#[tokio::test]
async fn response_expires_with_its_oldest_data() {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[create_checkin_at(1, 0.0)])).await;
    mock.mount(
        VENUE_INFO_PATH,
        create_venue_info(&[create_top_beer(1, 3.2)]),
    )
    .await;
    let (app, user) = mock.start_signed_in_app().await;
    user.get(&format_venues_path(ORIGIN)).await;
    backdate_cache(&app, 630).await;

    let body = user.get(&format_venues_path(ORIGIN)).await.body;

    assert_eq!(body["ageSec"].as_i64().unwrap() / 3_600, 0);
    assert_eq!(body["expiresInSec"].as_i64().unwrap() / 3_600, 13);
}

#[tokio::test]
async fn second_feed_page_is_the_last_one_fetched() {
    let mock = start_paged_mock(create_feed_page(&[create_checkin_at(2, 200.0)], json!(41))).await;

    let body = get_venues(&mock).await;

    assert_eq!(list_names(&body["venues"]), ["Venue 1", "Venue 2"]);
    assert_eq!(mock.count_calls(FEED_PATH).await, 2);
}

#[tokio::test]
async fn checkin_on_both_pages_counts_once() {
    let other_checkin = create_checkin(2, create_venue(1, offset_north(100.0)), 1, 3.0);
    let mock = start_paged_mock(create_feed(&[create_checkin_at(1, 100.0), other_checkin])).await;

    let body = get_venues(&mock).await;

    assert_eq!(body["venues"][0]["topBeers"][0]["rating"], 3.5);
}

#[tokio::test]
async fn failed_second_page_keeps_the_first() {
    let mock = start_paged_mock(ResponseTemplate::new(500)).await;

    assert_eq!(list_names(&get_venues(&mock).await["venues"]), ["Venue 1"]);
}

#[tokio::test]
async fn cache_is_refreshed_after_thirty_minutes() {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[])).await;
    let (app, user) = mock.start_signed_in_app().await;
    user.get(&format_venues_path(ORIGIN)).await;

    for (elapsed_min, expected_call_count) in [(29, 1), (2, 2)] {
        backdate_cache(&app, elapsed_min).await;
        user.get(&format_venues_path(ORIGIN)).await;
        assert_eq!(mock.count_calls(FEED_PATH).await, expected_call_count);
    }
}

#[tokio::test]
async fn two_hundred_simultaneous_requests_to_two_instances_cause_one_refresh() {
    let feed = create_feed(&[create_checkin_at(1, 0.0)]).set_delay(Duration::from_millis(500));
    let mock = UntappdMock::start_with(FEED_PATH, feed).await;
    let app = mock.start_app().await;
    let second_server = app.start_server().await;
    let users = [
        app.sign_in("a@example.com").await,
        app.sign_in("b@example.com")
            .await
            .with_server(&second_server),
    ];

    let responses = join_all((0..200).map(async |index| {
        let position = offset_north(index as f64 * -5.0);
        users[index % 2].get(&format_venues_path(position)).await
    }))
    .await;
    wait_until("the refresh ends", async || {
        app.count_rows("untappd_cache WHERE leased_until > now()")
            .await
            == 0
    })
    .await;

    for response in responses {
        assert_eq!(response.status, 200, "{}", response.text);
        assert_eq!(list_names(&response.body["venues"]), ["Venue 1"]);
    }
    assert_eq!(mock.count_calls(FEED_PATH).await, 1);
    assert_eq!(mock.count_calls(VENUE_INFO_PATH).await, 1);
}

#[tokio::test]
async fn two_requests_that_both_find_no_lease_cause_one_refresh() {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[])).await;
    let (app, user) = mock.start_signed_in_app().await;
    let path = format_venues_path(ORIGIN);
    // The budget's lock keeps the first lease uncommitted until the second request has read the cache.
    let mut transaction = app.db.begin().await.unwrap();
    sqlx::query("SELECT FROM untappd_budget FOR UPDATE")
        .execute(&mut *transaction)
        .await
        .unwrap();
    let blocked_backends =
        "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

    let (first_response, second_response, ()) =
        tokio::join!(user.get(&path), user.get(&path), async {
            wait_until("both requests are blocked", async || {
                app.count_rows(blocked_backends).await == 2
            })
            .await;
            transaction.rollback().await.unwrap();
        });

    assert_eq!((first_response.status, second_response.status), (200, 200));
    assert_eq!(app.count_rows("untappd_calls").await, 1);
}

#[tokio::test]
async fn nothing_about_drinkers_is_stored() {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[create_checkin_at(1, 0.0)])).await;
    let app = mock.start_app().await;
    app.sign_in("a@example.com")
        .await
        .get(&format_venues_path(ORIGIN))
        .await;

    let stored_text: String = sqlx::query_scalar("SELECT json_agg(value)::text FROM untappd_cache")
        .fetch_one(&app.db)
        .await
        .unwrap();

    assert!(
        stored_text.contains("Venue 1") && !stored_text.contains("drinker"),
        "{stored_text}"
    );
}

#[tokio::test]
async fn invalid_position_names_its_parameter() {
    let (_app, user) = TestApp::start_signed_in().await;

    for (lat, lon, expected_field) in [
        (90.1, 0.0, "lat"),
        (f64::NAN, 0.0, "lat"),
        (0.0, f64::INFINITY, "lon"),
    ] {
        let response = user.get(&format_venues_path(Position { lat, lon })).await;
        response.expect_invalid_field(expected_field);
    }
}
