//! The scheduled purge and refresh.

use hopmile::jobs::run_if_due;
use hopmile::untappd::MAINTAIN_UNTAPPD_CACHE;

use super::bodies::*;
use super::mock::*;
use crate::support::TestApp;

/// Caches a cell and a search `age_min` ago. From then on the feed holds venue 2.
async fn start_with_cache(age_min: i32) -> (UntappdMock, TestApp) {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[])).await;
    mock.mount(SEARCH_PATH, create_search_results(&[])).await;
    let (app, user) = mock.start_signed_in_app().await;
    user.get(&format_venues_path(ORIGIN)).await;
    user.get("/beers/search?q=ale").await;
    backdate_cache(&app, age_min).await;
    mock.replace(FEED_PATH, create_feed(&[create_checkin_at(2, 0.0)]))
        .await;
    (mock, app)
}

async fn run_job(app: &TestApp) {
    (MAINTAIN_UNTAPPD_CACHE.run)(app.create_state())
        .await
        .unwrap();
}

#[tokio::test]
async fn recently_used_cell_is_refreshed_before_it_is_stale() {
    let (mock, app) = start_with_cache(21).await;

    run_job(&app).await;

    let user = app.sign_in("b@example.com").await;
    let body = user.get(&format_venues_path(ORIGIN)).await.body;
    assert_eq!(list_names(&body["venues"]), ["Venue 2"]);
    assert_eq!(mock.count_calls(FEED_PATH).await, 1);
}

#[tokio::test]
async fn fresh_and_unused_cells_are_not_refreshed() {
    for age_min in [19, 61] {
        let (mock, app) = start_with_cache(age_min).await;

        run_job(&app).await;

        assert_eq!(mock.count_calls("/").await, 0);
    }
}

#[tokio::test]
async fn request_keeps_a_cell_in_use_and_the_job_does_not() {
    let (mock, app) = start_with_cache(25).await;
    app.sign_in("b@example.com")
        .await
        .get(&format_venues_path(ORIGIN))
        .await;

    backdate_cache(&app, 40).await;
    run_job(&app).await;
    assert_eq!(mock.count_calls(FEED_PATH).await, 1);

    backdate_cache(&app, 40).await;
    run_job(&app).await;
    assert_eq!(mock.count_calls(FEED_PATH).await, 1);
}

#[tokio::test]
async fn nothing_is_refreshed_without_spare_budget() {
    let (mock, app) = start_with_cache(21).await;
    insert_calls(&app, "venues", 40, 0).await;

    run_job(&app).await;

    assert_eq!(mock.count_calls("/").await, 0);
}

#[tokio::test]
async fn data_is_purged_after_24_hours() {
    let (_mock, app) = start_with_cache(23 * 60).await;

    run_job(&app).await;
    assert_eq!(app.count_rows("untappd_cache").await, 2);

    backdate_cache(&app, 60).await;
    run_job(&app).await;
    assert_eq!(app.count_rows("untappd_cache").await, 0);
}

#[tokio::test]
async fn two_instances_refresh_a_cell_once() {
    let (mock, app) = start_with_cache(21).await;

    let (first_result, second_result) = tokio::join!(
        run_if_due(&MAINTAIN_UNTAPPD_CACHE, app.create_state()),
        run_if_due(&MAINTAIN_UNTAPPD_CACHE, app.create_state()),
    );

    assert_ne!(first_result.unwrap(), second_result.unwrap());
    assert_eq!(mock.count_calls(FEED_PATH).await, 1);
}
