//! The shares of the default limit of 100 calls an hour.

use futures_util::future::join_all;
use serde_json::json;

use super::bodies::*;
use super::mock::*;
use crate::support::TestApp;

/// Each feed is empty, so every request for a new cell or query costs exactly one call.
async fn start_services() -> (UntappdMock, TestApp) {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[])).await;
    mock.mount(SEARCH_PATH, create_search_results(&[])).await;
    let app = mock.start_app().await;
    (mock, app)
}

/// Each `index` gives a position in a different cell.
fn format_cell_path(index: usize) -> String {
    format_venues_path(offset_north(index as f64 * 10_000.0))
}

#[tokio::test]
async fn thirty_calls_are_kept_for_search() {
    let (_mock, app) = start_services().await;
    let user = app.sign_in("a@example.com").await;
    insert_calls(&app, "venues", 69, 0).await;

    assert_eq!(user.get(&format_cell_path(0)).await.status, 200);
    assert_eq!(
        user.get(&format_cell_path(1)).await.body["code"],
        "beer_service_unavailable"
    );
    assert_eq!(user.get("/beers/search?q=ale").await.status, 200);
}

#[tokio::test]
async fn forty_calls_are_kept_for_venues() {
    let (_mock, app) = start_services().await;
    let user = app.sign_in("a@example.com").await;
    insert_calls(&app, "search", 59, 0).await;

    assert_eq!(user.get("/beers/search?q=ale").await.status, 200);
    assert_eq!(user.get("/beers/search?q=ipa").await.status, 503);
    assert_eq!(user.get(&format_cell_path(0)).await.status, 200);
}

#[tokio::test]
async fn optional_calls_stop_at_forty() {
    let feed = create_feed_page(&[create_checkin_at(1, 0.0)], json!(42));
    let mock = UntappdMock::start_with(FEED_PATH, feed).await;
    let (app, user) = mock.start_signed_in_app().await;
    insert_calls(&app, "search", 39, 0).await;

    let response = user.get(&format_venues_path(ORIGIN)).await;

    assert_eq!(list_names(&response.body["venues"]), ["Venue 1"]);
    assert_eq!(mock.count_calls("/").await, 1);
}

#[tokio::test]
async fn calls_older_than_an_hour_do_not_count() {
    let (_mock, app) = start_services().await;
    let user = app.sign_in("a@example.com").await;
    insert_calls(&app, "venues", 100, 61).await;

    assert_eq!(user.get(&format_cell_path(0)).await.status, 200);
}

#[tokio::test]
async fn one_user_gets_six_cells_and_fifteen_searches() {
    let (mock, app) = start_services().await;
    let user = app.sign_in("a@example.com").await;

    join_all((0..20).map(async |index| {
        user.get(&format_cell_path(index)).await;
        user.get(&format!("/beers/search?q=ale{index}")).await;
    }))
    .await;

    assert_eq!(mock.count_calls(FEED_PATH).await, 6);
    assert_eq!(mock.count_calls(SEARCH_PATH).await, 15);
}

#[tokio::test]
async fn cell_refused_to_one_user_can_be_refreshed_by_another() {
    let (_mock, app) = start_services().await;
    let limited_user = app.sign_in("a@example.com").await;
    let other_user = app.sign_in("b@example.com").await;
    for index in 0..6 {
        limited_user.get(&format_cell_path(index)).await;
    }

    assert_eq!(limited_user.get(&format_cell_path(6)).await.status, 503);
    assert_eq!(other_user.get(&format_cell_path(6)).await.status, 200);
    assert_eq!(limited_user.get(&format_cell_path(6)).await.status, 200);
}

#[tokio::test]
async fn deleting_an_account_refunds_no_calls() {
    let (_mock, app) = start_services().await;
    let user = app.sign_in("a@example.com").await;
    insert_calls(&app, "venues", 69, 0).await;
    user.get(&format_cell_path(0)).await;

    assert_eq!(user.delete("/me").await.status, 204);

    let other_user = app.sign_in("b@example.com").await;
    assert_eq!(other_user.get(&format_cell_path(1)).await.status, 503);
}

#[tokio::test]
async fn two_instances_share_the_last_calls_of_the_hour() {
    let (mock, app) = start_services().await;
    let second_server = app.start_server().await;
    let users = [
        app.sign_in("a@example.com").await,
        app.sign_in("b@example.com")
            .await
            .with_server(&second_server),
    ];
    insert_calls(&app, "venues", 70, 0).await;
    insert_calls(&app, "search", 25, 0).await;

    join_all((0..30).map(async |index| {
        users[index % 2]
            .get(&format!("/beers/search?q=ale{index}"))
            .await
    }))
    .await;

    assert_eq!(mock.count_calls(SEARCH_PATH).await, 5);
}
