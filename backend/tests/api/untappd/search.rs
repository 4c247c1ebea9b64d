use serde_json::json;
use wiremock::ResponseTemplate;

use super::bodies::*;
use super::mock::*;
use crate::support::TestApp;

async fn start_mock() -> UntappdMock {
    UntappdMock::start_with(SEARCH_PATH, create_search_results(&[create_beer_item(1)])).await
}

#[tokio::test]
async fn search_returns_beers() {
    let mock = start_mock().await;
    let (_app, user) = mock.start_signed_in_app().await;

    let response = user.get("/beers/search?q=beer").await;

    let expected_beer =
        json!({ "externalId": "1", "name": "Beer 1", "brewery": "Acme Brewing", "abv": 5.0 });
    assert_eq!(
        response.body,
        json!({ "beers": [expected_beer], "isStale": false })
    );
}

#[tokio::test]
async fn queries_that_differ_in_case_or_spacing_share_one_call() {
    let mock = start_mock().await;
    let (_app, user) = mock.start_signed_in_app().await;

    user.get("/beers/search?q=pale+ale").await;
    let response = user.get("/beers/search?q=+Pale++ALE+").await;

    assert_eq!(list_names(&response.body["beers"]), ["Beer 1"]);
    assert_eq!(mock.count_calls(SEARCH_PATH).await, 1);
}

#[tokio::test]
async fn failed_refresh_returns_the_stale_results() {
    let mock = start_mock().await;
    let (app, user) = mock.start_signed_in_app().await;
    user.get("/beers/search?q=beer").await;
    backdate_cache(&app, 13 * 60).await;
    mock.replace(SEARCH_PATH, ResponseTemplate::new(500)).await;

    let response = user.get("/beers/search?q=beer").await;

    assert_eq!(list_names(&response.body["beers"]), ["Beer 1"]);
    assert_eq!(response.body["isStale"], true);
}

#[tokio::test]
async fn invalid_query_names_its_parameter() {
    let (_app, user) = TestApp::start_signed_in().await;

    for query in ["a", "+++", "ale%00", &"a".repeat(101)] {
        let response = user.get(&format!("/beers/search?q={query}")).await;
        response.expect_invalid_field("q");
    }
}
