//! Positions, and the grid of map cells by which users share cached venues.

use serde::{Deserialize, Serialize};

const EARTH_RADIUS_M: f64 = 6_371_008.8;

/// 2.78 km. No cell is wider than this, so every position is within 2 km of its cell's centre.
const CELL_HEIGHT_DEGREES: f64 = 0.025;
const ROW_COUNT: u32 = (180.0 / CELL_HEIGHT_DEGREES) as u32;

/// The radius around a user within which venues are returned.
pub const VENUE_RADIUS_M: f64 = 5_000.0;

/// The radius around a cell's centre that covers `VENUE_RADIUS_M` from anywhere in the cell.
pub const CELL_RADIUS_KM: u32 = 7;

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
pub struct Position {
    pub lat: f64,
    pub lon: f64,
}

impl Position {
    pub fn is_valid(self) -> bool {
        (-90.0..=90.0).contains(&self.lat) && (-180.0..=180.0).contains(&self.lon)
    }

    /// Returns the haversine distance.
    pub fn calculate_distance_m(self, other: Self) -> f64 {
        let half_lat_delta = (other.lat - self.lat).to_radians() / 2.0;
        let half_lon_delta = (other.lon - self.lon).to_radians() / 2.0;
        let lat_factor = self.lat.to_radians().cos() * other.lat.to_radians().cos();
        let haversine = half_lat_delta.sin().powi(2) + lat_factor * half_lon_delta.sin().powi(2);
        2.0 * EARTH_RADIUS_M * haversine.sqrt().min(1.0).asin()
    }
}

/// Rows count from the South Pole and columns from the antimeridian. Rows nearer a pole have
/// fewer columns, which keeps cells roughly square.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
pub struct Cell {
    row: u32,
    column: u32,
}

impl Cell {
    pub fn from_position(position: Position) -> Self {
        let row = (((position.lat + 90.0) / CELL_HEIGHT_DEGREES) as u32).min(ROW_COUNT - 1);
        let column_count = count_columns(row);
        let column = ((position.lon + 180.0) / 360.0 * f64::from(column_count)) as u32;
        Self {
            row,
            column: column % column_count,
        }
    }

    pub fn center(self) -> Position {
        let width_degrees = 360.0 / f64::from(count_columns(self.row));
        Position {
            lat: (f64::from(self.row) + 0.5) * CELL_HEIGHT_DEGREES - 90.0,
            lon: (f64::from(self.column) + 0.5) * width_degrees - 180.0,
        }
    }
}

fn count_columns(row: u32) -> u32 {
    let south_lat = f64::from(row) * CELL_HEIGHT_DEGREES - 90.0;
    let widest_lat = south_lat.abs().min((south_lat + CELL_HEIGHT_DEGREES).abs());
    (360.0 * widest_lat.to_radians().cos() / CELL_HEIGHT_DEGREES).ceil() as u32
}

#[cfg(test)]
mod tests {
    use rand::{RngExt, SeedableRng, rngs::StdRng};

    use super::*;

    fn assert_cell_covers_radius(position: Position) {
        let offset_m = position.calculate_distance_m(Cell::from_position(position).center());
        assert!(
            offset_m + VENUE_RADIUS_M <= f64::from(CELL_RADIUS_KM) * 1_000.0,
            "{position:?} is {offset_m} m from its cell's centre"
        );
    }

    #[test]
    fn distance_crosses_the_antimeridian() {
        let west = Position {
            lat: 0.0,
            lon: 179.99,
        };
        let east = Position {
            lat: 0.0,
            lon: -179.99,
        };
        assert_eq!(west.calculate_distance_m(east).round(), 2_224.0);
    }

    #[test]
    fn cell_radius_covers_five_km_from_random_positions() {
        let mut rng = StdRng::seed_from_u64(1);
        for _ in 0..100_000 {
            assert_cell_covers_radius(Position {
                lat: rng.random_range(-90.0..=90.0),
                lon: rng.random_range(-180.0..=180.0),
            });
        }
    }

    #[test]
    fn cell_radius_covers_five_km_at_the_poles_and_the_antimeridian() {
        for lat in [-90.0, -89.975, 0.0, 89.975, 90.0] {
            for lon in [-180.0, 0.0, 180.0] {
                assert_cell_covers_radius(Position { lat, lon });
            }
        }
    }
}
