//! Response bodies in the shapes of Untappd's API v4.

use hopmile::untappd::Position;
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

pub const ORIGIN: Position = Position {
    lat: 51.5391,
    lon: -0.0437,
};

pub fn offset_north(north_m: f64) -> Position {
    Position {
        lat: ORIGIN.lat + north_m / 111_195.0,
        ..ORIGIN
    }
}

/// A pub named "Venue {venue_id}".
pub fn create_venue(venue_id: i64, position: Position) -> Value {
    json!({
        "venue_id": venue_id,
        "venue_name": format!("Venue {venue_id}"),
        "primary_category": "Nightlife Spot",
        "parent_category_id": "nightlife",
        "categories": { "count": 1, "items": [{ "category_id": "1", "category_name": "Pub", "is_primary": true }] },
        "location": { "lat": position.lat, "lng": position.lon },
    })
}

/// A search result for a 5% beer named "Beer {beer_id}".
pub fn create_beer_item(beer_id: i64) -> Value {
    json!({
        "beer": {
            "bid": beer_id,
            "beer_name": format!("Beer {beer_id}"),
            "beer_abv": 5,
            "beer_style": "Lager - Pale",
            "auth_rating": 0,
        },
        "brewery": { "brewery_id": 1, "brewery_name": "Acme Brewing" },
    })
}

pub fn create_checkin(checkin_id: i64, venue: Value, beer_id: i64, rating: f64) -> Value {
    let mut checkin = create_beer_item(beer_id);
    checkin["checkin_id"] = json!(checkin_id);
    checkin["rating_score"] = json!(rating);
    checkin["venue"] = venue;
    checkin["user"] = json!({ "user_name": "test_drinker" });
    checkin["media"] = json!({ "count": 1, "items": [{ "venue": [{ "venue_id": 0 }] }] });
    checkin
}

/// A check-in of beer `id`, rated 4, at venue `id`, which is `north_m` from `ORIGIN`.
pub fn create_checkin_at(id: i64, north_m: f64) -> Value {
    create_checkin(id, create_venue(id, offset_north(north_m)), id, 4.0)
}

pub fn create_top_beer(beer_id: i64, rating: f64) -> Value {
    let mut top_beer = create_beer_item(beer_id);
    top_beer["total_count"] = json!(12);
    top_beer["beer"]["rating_score"] = json!(rating);
    top_beer
}

pub fn create_success(response: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({
        "meta": { "code": 200 },
        "notifications": [],
        "response": response,
    }))
}

pub fn create_failure(status: u16, error_type: &str) -> ResponseTemplate {
    ResponseTemplate::new(status).set_body_json(json!({
        "meta": { "code": status, "error_type": error_type, "error_detail": "Refused.", "developer_friendly": "" },
        "response": [],
    }))
}

pub fn create_feed_page(checkins: &[Value], max_id: Value) -> ResponseTemplate {
    create_success(json!({
        "limit": "25",
        "pagination": { "max_id": max_id },
        "checkins": { "count": checkins.len(), "items": checkins },
    }))
}

/// A feed without a second page.
pub fn create_feed(checkins: &[Value]) -> ResponseTemplate {
    create_feed_page(checkins, json!(""))
}

pub fn create_venue_info(top_beers: &[Value]) -> ResponseTemplate {
    create_success(json!({ "venue": { "top_beers": { "limit": 15, "items": top_beers } } }))
}

pub fn create_search_results(items: &[Value]) -> ResponseTemplate {
    create_success(json!({
        "brewery_id": false,
        "beers": { "count": items.len(), "items": items },
        "homebrew": { "count": 1, "items": [create_beer_item(999)] },
    }))
}
