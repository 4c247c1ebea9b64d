//! Stands in for Untappd: made-up venues around any position, and a short list of beers.

use async_trait::async_trait;
use hopmile::untappd::{
    BeerProvider, Checkin, CheckinPage, ListedBeer, Position, ProviderError, RatedBeer,
    VenueListing,
};

const METRES_PER_DEGREE: f64 = 111_195.0;

/// Name, brewery, ABV and rating. A beer's id is its index.
const BEERS: [(&str, &str, Option<f64>, f64); 12] = [
    ("Harbour IPA", "Acme Brewing", Some(6.2), 4.2),
    ("Little Wave", "Acme Brewing", Some(3.8), 3.9),
    ("Towpath Pale", "Canalside", Some(4.5), 4.0),
    ("Night Stout", "Crane Brewery", Some(5.8), 3.9),
    ("Clear Head Lager", "Canalside", None, 3.6),
    ("Negative Split", "Long Mile Brewing", Some(5.0), 4.1),
    ("Second Wind IPA", "Long Mile Brewing", Some(7.1), 4.4),
    ("Rest Day Wheat", "Old Tram Depot", Some(5.2), 3.7),
    ("Hill Repeat Porter", "Old Tram Depot", Some(5.6), 4.0),
    ("Easy Pace Pils", "Crane Brewery", Some(4.6), 3.8),
    ("Cooldown IPA", "Long Mile Brewing", Some(0.5), 3.7),
    ("Raspberry Fartlek", "Canalside", Some(4.2), 4.1),
];

/// Name, metres east and north of the requested position, and beer ids.
const VENUES: [(&str, f64, f64, &[usize]); 8] = [
    ("Hop House", -200.0, 290.0, &[0, 1]),
    ("The Lock Keeper", 620.0, 510.0, &[2]),
    ("Copper & Crane", 1_350.0, -380.0, &[3, 9]),
    ("The Finish Line", -1_250.0, -1_100.0, &[5, 4]),
    ("Long Mile Taproom", -1_150.0, 1_300.0, &[6, 5, 10]),
    ("The Tram Shed", 250.0, -1_500.0, &[7, 8]),
    ("Barley & Bell", 1_300.0, 1_650.0, &[11]),
    ("The Marsh Arms", -2_300.0, 150.0, &[9]),
];

pub struct SampleBeerProvider;

#[async_trait]
impl BeerProvider for SampleBeerProvider {
    async fn fetch_checkins(
        &self,
        center: Position,
        _radius_km: u32,
        _max_id: Option<i64>,
    ) -> Result<CheckinPage, ProviderError> {
        let mut checkins = Vec::new();
        for (venue_id, (name, east_m, north_m, beer_ids)) in (0..).zip(VENUES) {
            for &beer_id in beer_ids {
                checkins.push(Checkin {
                    id: checkins.len() as i64,
                    listing: VenueListing {
                        id: venue_id,
                        name: name.to_owned(),
                        position: offset_position(center, east_m, north_m),
                    },
                    beer: create_beer(beer_id),
                });
            }
        }
        Ok(CheckinPage {
            checkins,
            next_max_id: None,
        })
    }

    async fn fetch_top_beers(&self, venue_id: i64) -> Result<Vec<RatedBeer>, ProviderError> {
        let (.., beer_ids) = VENUES[venue_id as usize];
        Ok(beer_ids.iter().copied().map(create_beer).collect())
    }

    async fn search_beers(&self, query: &str) -> Result<Vec<ListedBeer>, ProviderError> {
        Ok(BEERS
            .iter()
            .enumerate()
            .filter(|(_, (name, brewery, ..))| {
                let label = format!("{name} {brewery}").to_lowercase();
                query.split(' ').all(|term| label.contains(term))
            })
            .map(|(beer_id, _)| create_beer(beer_id).beer)
            .collect())
    }
}

fn create_beer(beer_id: usize) -> RatedBeer {
    let (name, brewery, abv, rating) = BEERS[beer_id];
    RatedBeer {
        beer: ListedBeer {
            external_id: beer_id.to_string(),
            name: name.to_owned(),
            brewery: Some(brewery.to_owned()),
            abv,
        },
        rating,
    }
}

fn offset_position(origin: Position, east_m: f64, north_m: f64) -> Position {
    let lon = origin.lon + east_m / (METRES_PER_DEGREE * origin.lat.to_radians().cos());
    Position {
        lat: (origin.lat + north_m / METRES_PER_DEGREE).clamp(-90.0, 90.0),
        lon: (lon + 180.0).rem_euclid(360.0) - 180.0,
    }
}
