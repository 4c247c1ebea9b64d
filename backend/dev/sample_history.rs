//! The test login and its sample history.
//!
//! A workout's id and figures derive from its date. Each start therefore adds only the days since
//! the last one, and keeps whatever was edited or deleted in the app.

use chrono::{DateTime, Datelike, Days, Local, NaiveDate, TimeDelta, Utc, Weekday};
use hopmile::accounts::find_or_create_user;
use hopmile::accounts::profile::{
    Beer, BodyUnits, CalorieEstimate, DistanceUnit, Profile, Sex, find_profile, save_profile,
};
use hopmile::revisions::UserWrite;
use hopmile::routes::points::{TrackChunk, save_chunk};
use hopmile::routes::saved_routes::{Route, insert_route};
use hopmile::routes::workouts::queries::insert_workout;
use hopmile::routes::workouts::types::{CaloriesSource, Workout, WorkoutOrigin, WorkoutType};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use sqlx::PgPool;
use uuid::{Builder, Uuid};

use crate::sample_tracks::{COURSES, Track, calculate_length_m, encode_path};

pub const TEST_EMAIL: &str = "demo@hopmile.test";

const HISTORY_DAYS: u64 = 120;
const WEIGHT_KG: f64 = 76.0;
const BEER_NAME: &str = "Pale ale";
const BEER_KCAL: i32 = 160;
const KCAL_PER_MET_HOUR: f64 = 1.05 * WEIGHT_KG;

/// The type, the MET value and a typical speed in km/h.
const MACHINES: [(WorkoutType, f64, Option<f64>); 4] = [
    (WorkoutType::Treadmill, 9.0, Some(9.6)),
    (WorkoutType::Bike, 7.5, Some(24.0)),
    (WorkoutType::Elliptical, 5.0, None),
    (WorkoutType::Rowing, 7.0, Some(12.6)),
];

const RUN_NOTES: [&str; 4] = [
    "Heavy legs at first, then it clicked.",
    "Windy along the water.",
    "Easy pace, chatted the whole way.",
    "New shoes. No blisters!",
];

pub async fn seed_test_login(db: &PgPool) -> anyhow::Result<()> {
    let mut connection = db.acquire().await?;
    let user_id = find_or_create_user(&mut connection, &TEST_EMAIL.to_owned().try_into()?).await?;
    if find_profile(&mut connection, user_id).await?.is_none() {
        save_profile(&mut connection, user_id, &create_profile()).await?;
    }
    drop(connection);

    for course_index in 0..COURSES.len() {
        let mut write = UserWrite::begin(db, user_id).await?;
        if insert_route(&mut write, &create_route(course_index)).await? {
            write.commit().await?;
        }
    }

    let first_date = Local::now().date_naive() - Days::new(HISTORY_DAYS);
    let samples = first_date.iter_days().filter_map(create_sample);
    for (workout, chunk) in samples.take_while(|(workout, _)| workout.ended_at < Utc::now()) {
        let mut write = UserWrite::begin(db, user_id).await?;
        let Some(workout) = insert_workout(&mut write, workout).await? else {
            continue;
        };
        if let Some(chunk) = chunk {
            save_chunk(&mut write.transaction, user_id, workout.id, &chunk).await?;
        }
        write.commit().await?;
    }
    Ok(())
}

fn create_profile() -> Profile {
    Profile {
        display_name: Some("Sam".to_owned()),
        weight_kg: WEIGHT_KG,
        height_cm: 178.0,
        birth_year: Utc::now().year() - 34,
        sex: Sex::Male,
        units: DistanceUnit::Km,
        body_units: BodyUnits::Metric,
        calorie_estimate: CalorieEstimate::Standard,
        favourite_beer: Some(Beer {
            name: BEER_NAME.to_owned(),
            brewery: None,
            kcal_per_serving: BEER_KCAL,
            serving_ml: 355,
            abv: Some(5.3),
            external_id: None,
        }),
        background_tracking: true,
        voice_cues: false,
        auto_pause: false,
    }
}

fn create_route(course_index: usize) -> Route {
    let course = &COURSES[course_index];
    let path = course.create_path();
    Route {
        id: derive_route_id(course_index),
        name: course.name.to_owned(),
        distance_m: calculate_length_m(&path),
        polyline: encode_path(path),
        created_at: Utc::now() - TimeDelta::days(HISTORY_DAYS as i64 + course_index as i64),
    }
}

fn derive_route_id(course_index: usize) -> Uuid {
    generate_id(&mut StdRng::seed_from_u64(course_index as u64))
}

fn generate_id(rng: &mut StdRng) -> Uuid {
    Builder::from_random_bytes(rng.random()).into_uuid()
}

/// The workout of one date in a weekly plan, and its track. Rest days give `None`.
fn create_sample(date: NaiveDate) -> Option<(Workout, Option<TrackChunk>)> {
    let rng = &mut StdRng::seed_from_u64(date.num_days_from_ce() as u64);
    let (start_hour, course_index) = match date.weekday() {
        _ if rng.random_bool(0.12) => return None,
        Weekday::Mon => (7, Some(0)),
        Weekday::Wed => (18, Some(rng.random_range(0..=1))),
        Weekday::Thu => (12, None),
        Weekday::Sat if rng.random_bool(0.4) => (10, None),
        Weekday::Sun => (9, Some(rng.random_range(2..=3))),
        _ => return None,
    };
    let local_start = date.and_hms_opt(start_hour, rng.random_range(0..50), 0)?;
    let started_at = local_start.and_local_timezone(Local).earliest()?;
    Some(match course_index {
        Some(course_index) => create_run(rng, started_at, course_index),
        None => (create_machine_workout(rng, started_at), None),
    })
}

fn create_run(
    rng: &mut StdRng,
    started_at: DateTime<Local>,
    course_index: usize,
) -> (Workout, Option<TrackChunk>) {
    let course = &COURSES[course_index];
    let speed_kmh = rng.random_range(10.4..12.0) - 0.4 * course_index as f64;
    let track = Track::new(course, speed_kmh, rng.random_range(0.0..6.0));
    let avg_hr = (speed_kmh * 8.0) as i32 + rng.random_range(58..68);
    let workout = Workout {
        distance_m: Some(calculate_length_m(&track.path)),
        elevation_gain_m: Some(course.climb_m),
        avg_hr: Some(avg_hr),
        max_hr: Some(avg_hr + rng.random_range(12..22)),
        best_1k_sec: track.find_best_effort_sec(1_000.0),
        best_mile_sec: track.find_best_effort_sec(1_609.344),
        best_5k_sec: track.find_best_effort_sec(5_000.0),
        best_10k_sec: track.find_best_effort_sec(10_000.0),
        route_id: Some(derive_route_id(course_index)),
        notes: RUN_NOTES
            .get(rng.random_range(0..16))
            .map(|note| note.to_string()),
        preview_polylines: vec![track.encode_preview()],
        point_count: track.path.len() as i32,
        ..create_workout(
            rng,
            started_at,
            track.get_duration_sec(),
            track.calculate_met_hours(),
        )
    };
    let chunk = track.create_chunk(started_at.timestamp_millis() as f64);
    (workout, Some(chunk))
}

fn create_machine_workout(rng: &mut StdRng, started_at: DateTime<Local>) -> Workout {
    let (workout_type, met, speed_kmh) = MACHINES[rng.random_range(0..MACHINES.len())];
    let duration_sec = rng.random_range(4..=9) * 300;
    let hours = f64::from(duration_sec) / 3600.0;
    Workout {
        workout_type,
        origin: WorkoutOrigin::Manual,
        distance_m: speed_kmh.map(|speed_kmh| (speed_kmh * hours * 1000.0).round() as i32),
        ..create_workout(rng, started_at, duration_sec, met * hours)
    }
}

fn create_workout(
    rng: &mut StdRng,
    started_at: DateTime<Local>,
    duration_sec: i32,
    met_hours: f64,
) -> Workout {
    let calories = (met_hours * KCAL_PER_MET_HOUR).round() as i32;
    Workout {
        id: generate_id(rng),
        workout_type: WorkoutType::Run,
        origin: WorkoutOrigin::Recorded,
        started_at: started_at.to_utc(),
        ended_at: started_at.to_utc() + TimeDelta::seconds(duration_sec.into()),
        utc_offset_min: started_at.offset().local_minus_utc() / 60,
        duration_sec,
        distance_m: None,
        calories,
        calories_source: CaloriesSource::Computed,
        beers_earned: f64::from(calories * 2 / BEER_KCAL) / 2.0,
        weight_kg_snapshot: WEIGHT_KG,
        met_multiplier: 1.0,
        beer_name_snapshot: BEER_NAME.to_owned(),
        beer_kcal_snapshot: BEER_KCAL,
        elevation_gain_m: None,
        avg_hr: None,
        max_hr: None,
        best_1k_sec: None,
        best_mile_sec: None,
        best_5k_sec: None,
        best_10k_sec: None,
        best_half_marathon_sec: None,
        route_id: None,
        notes: None,
        preview_polylines: Vec::new(),
        point_count: 0,
    }
}
