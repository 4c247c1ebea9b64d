//! What the client sends, and how it reads the quirks of successful responses.

use hopmile::untappd::{BeerProvider, CheckinPage, ListedBeer};
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::bodies::*;
use super::mock::*;

async fn fetch_page(response: ResponseTemplate) -> CheckinPage {
    let mock = UntappdMock::start_with(FEED_PATH, response).await;
    mock.create_client()
        .fetch_checkins(ORIGIN, 7, None)
        .await
        .unwrap()
}

async fn search_beers(items: &[Value]) -> Vec<ListedBeer> {
    let mock = UntappdMock::start_with(SEARCH_PATH, create_search_results(items)).await;
    mock.create_client().search_beers("beer").await.unwrap()
}

/// Whether a rated check-in is kept at a pub whose fields are replaced by those of `overrides`.
async fn is_venue_kept(overrides: &Value) -> bool {
    let mut checkin = create_checkin_at(1, 0.0);
    for (name, value) in overrides.as_object().unwrap() {
        checkin["venue"][name] = value.clone();
    }
    !fetch_page(create_feed(&[checkin]))
        .await
        .checkins
        .is_empty()
}

fn create_categories(names: &[&str]) -> Value {
    let items: Vec<Value> = names
        .iter()
        .map(|name| json!({ "category_name": name }))
        .collect();
    json!({ "categories": { "items": items } })
}

#[tokio::test]
async fn feed_call_sends_the_credentials_position_radius_and_cursor() {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[])).await;

    mock.create_client()
        .fetch_checkins(ORIGIN, 7, Some(42))
        .await
        .unwrap();

    let expected_query = "client_id=mock-id&client_secret=secret-of-the-mock\
        &lat=51.5391&lng=-0.0437&radius=7&dist_pref=km&limit=25&max_id=42";
    assert_eq!(
        mock.list_calls(FEED_PATH).await[0].url.query(),
        Some(expected_query)
    );
}

#[tokio::test]
async fn user_agent_identifies_the_app() {
    let mock = UntappdMock::start_with(FEED_PATH, create_feed(&[])).await;

    mock.create_client()
        .fetch_checkins(ORIGIN, 7, None)
        .await
        .unwrap();

    assert_eq!(
        mock.list_calls(FEED_PATH).await[0].headers["user-agent"],
        "Hopmile (mock-id)"
    );
}

#[tokio::test]
async fn search_text_stays_one_parameter() {
    let mock = UntappdMock::start_with(SEARCH_PATH, create_search_results(&[])).await;

    mock.create_client()
        .search_beers("kölsch&limit=1#")
        .await
        .unwrap();

    let calls = mock.list_calls(SEARCH_PATH).await;
    assert!(
        calls[0]
            .url
            .query_pairs()
            .any(|(name, value)| name == "q" && value == "kölsch&limit=1#")
    );
}

#[tokio::test]
async fn cursor_is_read_only_from_a_positive_number() {
    for (max_id, expected_cursor) in [
        (json!(42), Some(42)),
        (json!(0), None),
        (json!(""), None),
        (json!(false), None),
        (Value::Null, None),
    ] {
        let page = fetch_page(create_feed_page(&[create_checkin_at(1, 0.0)], max_id)).await;
        assert_eq!(page.next_max_id, expected_cursor);
    }
}

#[tokio::test]
async fn empty_feed_may_be_an_array_without_pagination() {
    let page = fetch_page(create_success(json!({ "checkins": [] }))).await;

    assert_eq!((page.checkins.len(), page.next_max_id), (0, None));
}

#[tokio::test]
async fn notifications_may_be_an_object() {
    let body = json!({
        "meta": { "code": 200 },
        "notifications": { "type": "notifications" },
        "response": { "checkins": { "items": [create_checkin_at(1, 0.0)] } },
    });

    let page = fetch_page(ResponseTemplate::new(200).set_body_json(body)).await;

    assert_eq!(page.checkins.len(), 1);
}

#[tokio::test]
async fn unusable_checkins_are_skipped() {
    let venue = create_venue(1, ORIGIN);
    let mut without_beer = create_checkin_at(4, 0.0);
    without_beer["beer"] = json!([]);
    let checkins = [
        create_checkin(1, venue.clone(), 1, 0.0),
        create_checkin(2, venue.clone(), 1, 9.0),
        create_checkin(3, json!([]), 1, 4.0),
        without_beer,
        create_checkin(5, venue, 1, 4.0),
    ];

    let page = fetch_page(create_feed(&checkins)).await;

    assert_eq!(
        page.checkins
            .iter()
            .map(|checkin| checkin.id)
            .collect::<Vec<_>>(),
        [5]
    );
}

#[tokio::test]
async fn any_home_marker_excludes_a_venue() {
    let pub_category = json!({ "category_name": "Pub" });
    for marker in [
        json!({ "public_venue": false }),
        json!({ "primary_category": "Residence" }),
        json!({ "parent_category_id": "4e67e38e036454776db1fb3a" }),
        json!({ "categories": { "items": [pub_category, { "category_key": "home_private" }] } }),
        // "Untappd at Home" is verified and has no primary category.
        json!({
            "is_verified": true,
            "primary_category": null,
            "categories": { "items": [pub_category, { "category_id": "4bf58dd8d48988d103941735" }] },
        }),
    ] {
        assert!(!is_venue_kept(&marker).await, "{marker}");
    }
}

#[tokio::test]
async fn places_that_serve_no_beer_are_excluded() {
    for name in [
        "Hotel",
        "Deli / Bodega",
        "Scenic Lookout",
        "Neighborhood",
        "Juice Bar",
        "Barbershop",
    ] {
        assert!(!is_venue_kept(&create_categories(&[name])).await, "{name}");
    }
}

#[tokio::test]
async fn any_beer_category_admits_a_venue() {
    for overrides in [
        create_categories(&["Hotel", "Hotel Bar"]),
        create_categories(&["Brewery"]),
        create_categories(&["Gastropub"]),
        create_categories(&["Sports Bar"]),
        json!({ "categories": { "items": [{ "category_key": "beer_store" }] } }),
        json!({ "primary_category": "Shop & Service" }),
        json!({ "primary_category": null }),
    ] {
        assert!(is_venue_kept(&overrides).await, "{overrides}");
    }
}

#[tokio::test]
async fn venue_with_an_impossible_position_is_excluded() {
    assert!(!is_venue_kept(&json!({ "location": { "lat": 91, "lng": 0 } })).await);
}

#[tokio::test]
async fn top_beers_exclude_unrated_beers_and_those_never_checked_in() {
    let mut never_checked_in = create_top_beer(2, 4.5);
    never_checked_in["total_count"] = json!(0);
    let top_beers = [
        create_top_beer(1, 0.0),
        never_checked_in,
        create_top_beer(3, 3.698),
    ];
    let mock = UntappdMock::start_with("/v4/venue/info/7$", create_venue_info(&top_beers)).await;

    let beers = mock.create_client().fetch_top_beers(7).await.unwrap();

    assert_eq!(
        json!(beers),
        json!([{ "externalId": "3", "name": "Beer 3", "brewery": "Acme Brewing", "abv": 5.0, "rating": 3.698 }])
    );
}

#[tokio::test]
async fn search_excludes_duplicates_seltzers_and_homebrews() {
    let mut duplicate = create_beer_item(2);
    duplicate["beer"]["beer_name"] = json!("BEER 1 ");
    let mut seltzer = create_beer_item(3);
    seltzer["beer"]["beer_style"] = json!("Hard Seltzer");

    let beers = search_beers(&[create_beer_item(1), duplicate, seltzer]).await;

    assert_eq!(list_names(&json!(beers)), ["Beer 1"]);
}

#[tokio::test]
async fn abv_is_null_unless_it_is_a_plausible_number() {
    for (abv, expected_abv) in [
        (json!(5), Some(5.0)),
        (json!(0.5), Some(0.5)),
        (json!(0), None),
        (json!(500), None),
        (json!(false), None),
    ] {
        let mut item = create_beer_item(1);
        item["beer"]["beer_abv"] = abv;
        assert_eq!(search_beers(&[item]).await[0].abv, expected_abv);
    }
}

#[tokio::test]
async fn names_are_cleaned_to_fit_a_favourite_beer() {
    for (name, expected_name) in [
        (" Harbour\0 IPA  ".to_owned(), "Harbour IPA".to_owned()),
        ("🍺".repeat(300), "🍺".repeat(200)),
    ] {
        let mut item = create_beer_item(1);
        item["beer"]["beer_name"] = json!(name);
        assert_eq!(search_beers(&[item]).await[0].name, expected_name);
    }
}

#[tokio::test]
async fn beer_without_a_brewery_is_kept() {
    let mut item = create_beer_item(1);
    item["brewery"] = json!([]);

    assert_eq!(search_beers(&[item]).await[0].brewery, None);
}
