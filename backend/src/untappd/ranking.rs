//! Turns check-ins into venues, and chooses the venues and beers that a user sees.

use std::collections::{BTreeMap, HashSet};

use serde::{Deserialize, Serialize};

use super::geo::{Position, VENUE_RADIUS_M};
use super::provider::{Checkin, RatedBeer, VenueListing};

const MAX_VENUE_COUNT: usize = 20;
const MAX_TOP_BEER_COUNT: usize = 3;

/// A venue with the mean rating of each beer that was checked in there.
#[derive(Serialize, Deserialize)]
pub struct FeedVenue {
    pub listing: VenueListing,
    pub beers: Vec<RatedBeer>,
}

/// A check-in that appears on two pages counts once.
pub fn group_checkins(mut checkins: Vec<Checkin>) -> Vec<FeedVenue> {
    let mut seen_ids = HashSet::new();
    checkins.retain(|checkin| seen_ids.insert(checkin.id));

    let mut venues: BTreeMap<i64, FeedVenue> = BTreeMap::new();
    for Checkin { listing, beer, .. } in checkins {
        let venue = venues.entry(listing.id).or_insert(FeedVenue {
            listing,
            beers: Vec::new(),
        });
        venue.beers.push(beer);
    }
    for venue in venues.values_mut() {
        venue.beers = average_ratings(std::mem::take(&mut venue.beers));
    }
    venues.into_values().collect()
}

fn average_ratings(mut beers: Vec<RatedBeer>) -> Vec<RatedBeer> {
    beers.sort_by(|left, right| left.beer.external_id.cmp(&right.beer.external_id));
    beers
        .chunk_by(|left, right| left.beer.external_id == right.beer.external_id)
        .map(|group| RatedBeer {
            beer: group[0].beer.clone(),
            rating: group.iter().map(|beer| beer.rating).sum::<f64>() / group.len() as f64,
        })
        .collect()
}

/// Returns the venues nearest to `origin` with their distances in metres, nearest first.
pub fn select_nearest_venues(venues: Vec<FeedVenue>, origin: Position) -> Vec<(FeedVenue, f64)> {
    let mut nearest: Vec<_> = venues
        .into_iter()
        .map(|venue| {
            let distance_m = origin.calculate_distance_m(venue.listing.position);
            (venue, distance_m)
        })
        .filter(|(_, distance_m)| *distance_m <= VENUE_RADIUS_M)
        .collect();
    nearest.sort_by(|(_, left_m), (_, right_m)| left_m.total_cmp(right_m));
    nearest.truncate(MAX_VENUE_COUNT);
    nearest
}

/// Returns the best rated beers. For a beer in both lists, the global rating wins.
pub fn select_top_beers(
    globally_rated: Vec<RatedBeer>,
    locally_rated: Vec<RatedBeer>,
) -> Vec<RatedBeer> {
    let mut seen_ids = HashSet::new();
    let mut beers: Vec<_> = globally_rated
        .into_iter()
        .chain(locally_rated)
        .filter(|rated| seen_ids.insert(rated.beer.external_id.clone()))
        .collect();
    beers.sort_by(|left, right| right.rating.total_cmp(&left.rating));
    beers.truncate(MAX_TOP_BEER_COUNT);
    beers
}
