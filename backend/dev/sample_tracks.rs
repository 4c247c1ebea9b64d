//! Made-up GPS tracks for the test login.

use std::f64::consts::TAU;

use geo_types::Coord;
use hopmile::routes::points::TrackChunk;

/// Where the app's simulated runner starts.
const ORIGIN: Coord = Coord {
    x: -0.04,
    y: 51.539,
};
const METRES_PER_DEGREE: f64 = 111_195.0;
const STEP_LENGTH_M: f64 = 10.0;
const PREVIEW_VERTEX_COUNT: usize = 100;

/// A closed loop, given by its corners in metres east and north of the origin.
pub struct Course {
    pub name: &'static str,
    pub climb_m: i32,
    corners_m: &'static [(i16, i16)],
}

pub const COURSES: [Course; 4] = [
    Course {
        name: "Park loop",
        climb_m: 14,
        corners_m: &[
            (0, 0),
            (600, 100),
            (710, 720),
            (1220, 880),
            (1140, 1540),
            (440, 1610),
            (280, 1080),
            (-360, 990),
            (-490, 300),
        ],
    },
    Course {
        name: "Canal and back",
        climb_m: 9,
        corners_m: &[
            (0, 0),
            (-480, -260),
            (-1150, -180),
            (-1700, -640),
            (-2450, -560),
            (-2520, 120),
            (-1780, 420),
            (-1210, 330),
            (-760, 720),
            (-120, 560),
        ],
    },
    Course {
        name: "Marshes 10K",
        climb_m: 27,
        corners_m: &[
            (0, 0),
            (920, -150),
            (1510, 580),
            (1360, 1680),
            (1900, 2490),
            (1430, 3470),
            (460, 3660),
            (-180, 2890),
            (150, 1990),
            (-680, 1400),
            (-580, 510),
        ],
    },
    Course {
        name: "Sunday long run",
        climb_m: 48,
        corners_m: &[
            (0, 0),
            (390, -1130),
            (-300, -2090),
            (210, -3330),
            (1550, -3590),
            (2360, -2580),
            (3540, -2310),
            (3750, -990),
            (2740, -280),
            (2540, 970),
            (1320, 1240),
            (710, 440),
        ],
    },
];

impl Course {
    /// Positions `STEP_LENGTH_M` apart, with longitude as `x` and latitude as `y`.
    pub fn create_path(&self) -> Vec<Coord> {
        let mut outline: Vec<Coord> = (self.corners_m.iter().chain(&self.corners_m[..1]))
            .map(|&(east_m, north_m)| (f64::from(east_m), f64::from(north_m)).into())
            .collect();
        for _ in 0..3 {
            outline = round_corners(&outline);
        }

        let mut path = Vec::new();
        let mut offset_m = 0.0;
        for edge in outline.windows(2) {
            let delta = edge[1] - edge[0];
            let length_m = delta.x.hypot(delta.y);
            while offset_m < length_m {
                path.push(convert_to_degrees(edge[0] + delta * (offset_m / length_m)));
                offset_m += STEP_LENGTH_M;
            }
            offset_m -= length_m;
        }
        path
    }
}

fn round_corners(outline: &[Coord]) -> Vec<Coord> {
    let cut_points = outline
        .windows(2)
        .flat_map(|edge| [0.18, 0.82].map(|fraction| edge[0] + (edge[1] - edge[0]) * fraction));
    [outline[0]]
        .into_iter()
        .chain(cut_points)
        .chain([outline[0]])
        .collect()
}

fn convert_to_degrees(offset_m: Coord) -> Coord {
    Coord {
        x: ORIGIN.x + offset_m.x / (METRES_PER_DEGREE * ORIGIN.y.to_radians().cos()),
        y: ORIGIN.y + offset_m.y / METRES_PER_DEGREE,
    }
}

pub fn calculate_length_m(path: &[Coord]) -> i32 {
    (path.len() as i32 - 1) * STEP_LENGTH_M as i32
}

pub fn encode_path(path: impl IntoIterator<Item = Coord>) -> String {
    polyline::encode_coordinates(path, 5).expect("sample coordinates are in range")
}

/// One run of a course, at a speed that drifts around a mean.
pub struct Track {
    pub path: Vec<Coord>,
    elapsed_sec: Vec<f64>,
    climb_m: i32,
}

impl Track {
    pub fn new(course: &Course, mean_speed_kmh: f64, phase: f64) -> Self {
        let path = course.create_path();
        let mut elapsed_sec = vec![0.0];
        for index in 1..path.len() {
            let distance_km = index as f64 * STEP_LENGTH_M / 1000.0;
            let drift =
                0.04 * (distance_km * 1.3 + phase).sin() + 0.02 * (distance_km * 5.0 - phase).sin();
            let speed_mps = mean_speed_kmh * (1.0 + drift) / 3.6;
            elapsed_sec.push(elapsed_sec[index - 1] + STEP_LENGTH_M / speed_mps);
        }
        Self {
            path,
            elapsed_sec,
            climb_m: course.climb_m,
        }
    }

    pub fn get_duration_sec(&self) -> i32 {
        self.elapsed_sec[self.path.len() - 1].ceil() as i32
    }

    /// The sum of MET × hours, with the speed bands of docs/calculations.md.
    pub fn calculate_met_hours(&self) -> f64 {
        let step_hours = self
            .elapsed_sec
            .windows(2)
            .map(|step| (step[1] - step[0]) / 3600.0);
        step_hours
            .map(|hours| {
                let met = match (STEP_LENGTH_M / 100.0 / hours).round() / 10.0 {
                    ..8.0 => 8.0,
                    ..10.0 => 9.8,
                    ..=12.0 => 11.0,
                    _ => 12.8,
                };
                met * hours
            })
            .sum()
    }

    pub fn find_best_effort_sec(&self, distance_m: f64) -> Option<i32> {
        let step_count = (distance_m / STEP_LENGTH_M).round() as usize;
        self.elapsed_sec
            .windows(step_count + 1)
            .map(|window| (window[step_count] - window[0]).round() as i32)
            .min()
    }

    pub fn encode_preview(&self) -> String {
        let last_index = self.path.len() - 1;
        encode_path(
            (0..PREVIEW_VERTEX_COUNT)
                .map(|index| self.path[index * last_index / (PREVIEW_VERTEX_COUNT - 1)]),
        )
    }

    /// Every course fits one chunk, and has one hill at halfway.
    pub fn create_chunk(&self, started_at_ms: f64) -> TrackChunk {
        let point_count = self.path.len();
        let get_altitude_m = |index| {
            let hill_fraction = (1.0 - (TAU * index as f64 / point_count as f64).cos()) / 2.0;
            Some(12.0 + f64::from(self.climb_m) * hill_fraction)
        };
        TrackChunk {
            chunk_index: 0,
            timestamps_ms: (self.elapsed_sec.iter())
                .map(|elapsed_sec| (started_at_ms + elapsed_sec * 1000.0).round())
                .collect(),
            lats: self.path.iter().map(|position| position.y).collect(),
            lons: self.path.iter().map(|position| position.x).collect(),
            accuracies_m: vec![5.0; point_count],
            altitudes_m: (0..point_count).map(get_altitude_m).collect(),
            segment_indexes: vec![0; point_count],
        }
    }
}
