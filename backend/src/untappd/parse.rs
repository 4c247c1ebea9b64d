//! Reads Untappd's JSON. Its field types drift, so only the needed fields are deserialised and an
//! unreadable item does not spoil the others.

use std::collections::HashSet;

use serde::de::DeserializeOwned;
use serde::{Deserialize, Deserializer};
use serde_json::Value;

use super::categories::VenueCategories;
use super::geo::Position;
use super::provider::{Checkin, CheckinPage, ListedBeer, ProviderError, RatedBeer, VenueListing};

/// A longer name could not be saved as a favourite beer.
const MAX_NAME_LENGTH: usize = 200;
const MAX_ABV: f64 = 70.0;
const MAX_RATING: f64 = 5.0;

#[derive(Deserialize)]
struct RawCheckin {
    checkin_id: i64,
    #[serde(default, deserialize_with = "deserialize_or_default")]
    rating_score: f64,
    /// `[]` for a check-in without a venue.
    #[serde(default, deserialize_with = "deserialize_or_default")]
    venue: Option<RawVenue>,
    #[serde(flatten)]
    item: RawBeerItem,
}

#[derive(Deserialize)]
struct RawVenue {
    venue_id: i64,
    venue_name: String,
    location: RawLocation,
    #[serde(flatten)]
    categories: VenueCategories,
}

#[derive(Deserialize)]
struct RawLocation {
    lat: f64,
    lng: f64,
}

#[derive(Deserialize)]
struct RawTopBeer {
    #[serde(default, deserialize_with = "deserialize_or_default")]
    total_count: u64,
    #[serde(flatten)]
    item: RawBeerItem,
}

#[derive(Deserialize)]
struct RawBeerItem {
    beer: RawBeer,
    #[serde(default, deserialize_with = "deserialize_or_default")]
    brewery: Option<RawBrewery>,
}

#[derive(Deserialize)]
struct RawBeer {
    bid: i64,
    beer_name: String,
    #[serde(default, deserialize_with = "deserialize_or_default")]
    beer_abv: f64,
    #[serde(default, deserialize_with = "deserialize_or_default")]
    beer_style: String,
    /// The global rating, present in top beers only.
    #[serde(default, deserialize_with = "deserialize_or_default")]
    rating_score: f64,
}

#[derive(Deserialize)]
struct RawBrewery {
    brewery_name: String,
}

/// Returns the JSON of a successful response. Untappd has reported client errors with status 500,
/// so `error_type` is checked before the status.
pub fn parse_envelope(status: u16, body: &[u8]) -> Result<Value, ProviderError> {
    let json: Value = serde_json::from_slice(body).unwrap_or_default();
    match (status, json["meta"]["error_type"].as_str()) {
        (429, _) | (_, Some("invalid_limit")) => Err(ProviderError::RateLimited),
        (401, _) | (_, Some("invalid_auth")) => Err(ProviderError::Unauthorized),
        (_, Some("invalid_param")) => Err(ProviderError::InvalidParameter),
        (200, _) if json["meta"]["code"] == 200 => Ok(json),
        (200, _) => Err(ProviderError::Malformed),
        _ => Err(ProviderError::Status(status)),
    }
}

/// Keeps the rated check-ins at public venues that serve beer.
pub fn parse_checkins(json: &Value) -> Result<CheckinPage, ProviderError> {
    let response = &json["response"];
    let items: Vec<RawCheckin> = parse_items(&response["checkins"])?;
    // The cursor of a last page may be a number, "", false or absent.
    let next_max_id = response["pagination"]["max_id"]
        .as_i64()
        .filter(|max_id| *max_id > 0 && !items.is_empty());
    Ok(CheckinPage {
        checkins: items
            .into_iter()
            .filter_map(RawCheckin::into_checkin)
            .collect(),
        next_max_id,
    })
}

pub fn parse_top_beers(json: &Value) -> Result<Vec<RatedBeer>, ProviderError> {
    let items: Vec<RawTopBeer> = parse_items(&json["response"]["venue"]["top_beers"])?;
    Ok(items
        .into_iter()
        .filter(|top_beer| top_beer.total_count > 0)
        .filter_map(|RawTopBeer { item, .. }| {
            let rating = item.beer.rating_score;
            item.into_rated_beer(rating)
        })
        .collect())
}

/// Keeps the first of the entries that share a name and a brewery.
pub fn parse_search_results(json: &Value) -> Result<Vec<ListedBeer>, ProviderError> {
    let items: Vec<RawBeerItem> = parse_items(&json["response"]["beers"])?;
    let mut seen_labels = HashSet::new();
    Ok(items
        .into_iter()
        .filter_map(RawBeerItem::into_beer)
        .filter(|beer| seen_labels.insert((beer.name.to_lowercase(), beer.brewery.clone())))
        .collect())
}

/// Reads `{ "items": [...] }` or an empty `[]`. A list without one readable item is malformed, so
/// that a changed format cannot replace cached data with nothing.
fn parse_items<T: DeserializeOwned>(list: &Value) -> Result<Vec<T>, ProviderError> {
    let values = list
        .get("items")
        .unwrap_or(list)
        .as_array()
        .ok_or(ProviderError::Malformed)?;
    let items: Vec<T> = values
        .iter()
        .filter_map(|value| T::deserialize(value).ok())
        .collect();
    if items.is_empty() && !values.is_empty() {
        return Err(ProviderError::Malformed);
    }
    Ok(items)
}

impl RawCheckin {
    fn into_checkin(self) -> Option<Checkin> {
        Some(Checkin {
            id: self.checkin_id,
            listing: self.venue?.into_listing()?,
            beer: self.item.into_rated_beer(self.rating_score)?,
        })
    }
}

impl RawVenue {
    fn into_listing(self) -> Option<VenueListing> {
        let position = Position {
            lat: self.location.lat,
            lon: self.location.lng,
        };
        if !position.is_valid() || !self.categories.is_public_beer_venue() {
            return None;
        }
        Some(VenueListing {
            id: self.venue_id,
            name: clean_name(&self.venue_name)?,
            position,
        })
    }
}

impl RawBeerItem {
    fn into_beer(self) -> Option<ListedBeer> {
        if self.beer.beer_style.starts_with("Hard Seltzer") {
            return None;
        }
        Some(ListedBeer {
            external_id: self.beer.bid.to_string(),
            name: clean_name(&self.beer.beer_name)?,
            brewery: self
                .brewery
                .and_then(|brewery| clean_name(&brewery.brewery_name)),
            abv: Some(self.beer.beer_abv).filter(|abv| *abv > 0.0 && *abv <= MAX_ABV),
        })
    }

    /// A `rating` of 0 means unrated.
    fn into_rated_beer(self, rating: f64) -> Option<RatedBeer> {
        let beer = self.into_beer()?;
        (rating > 0.0 && rating <= MAX_RATING).then_some(RatedBeer { beer, rating })
    }
}

/// Removes control characters, as PostgreSQL stores no NUL. Returns `None` for a blank name.
fn clean_name(name: &str) -> Option<String> {
    let printable: String = name
        .trim()
        .chars()
        .filter(|character| !character.is_control())
        .take(MAX_NAME_LENGTH)
        .collect();
    Some(printable.trim().to_owned()).filter(|name| !name.is_empty())
}

fn deserialize_or_default<'de, D, T>(deserializer: D) -> Result<T, D::Error>
where
    D: Deserializer<'de>,
    T: Deserialize<'de> + Default,
{
    Ok(T::deserialize(Value::deserialize(deserializer)?).unwrap_or_default())
}
