//! Valid request bodies.

use serde_json::{Value, json};
use uuid::Uuid;

pub fn create_profile() -> Value {
    json!({
        "displayName": "Sam",
        "weightKg": 72.5,
        "heightCm": 177.8,
        "birthYear": 1990,
        "sex": "other",
        "units": "mi",
        "bodyUnits": "imperial",
        "calorieEstimate": "personalised",
        "favouriteBeer": {
            "name": "Harbour IPA",
            "brewery": "Acme Brewing",
            "kcalPerServing": 190,
            "servingMl": 355,
            "abv": 6.2,
            "externalId": "4711",
        },
        "backgroundTracking": true,
        "voiceCues": false,
        "autoPause": true,
    })
}

pub fn create_workout() -> Value {
    json!({
        "id": Uuid::new_v4(),
        "type": "run",
        "origin": "recorded",
        "startedAt": "2026-03-01T07:30:00.000Z",
        "endedAt": "2026-03-01T08:02:10.250Z",
        "utcOffsetMin": -300,
        "durationSec": 1800,
        "distanceM": 5250,
        "calories": 462,
        "caloriesSource": "computed",
        "beersEarned": 3.0,
        "weightKgSnapshot": 80.0,
        "metMultiplier": 1.0,
        "beerNameSnapshot": "Regular beer",
        "beerKcalSnapshot": 150,
        "elevationGainM": 24,
        "avgHr": 151,
        "maxHr": 172,
        "best1kSec": 330,
        "bestMileSec": 540,
        "best5kSec": 1710,
        "best10kSec": 3500,
        "bestHalfMarathonSec": null,
        "routeId": null,
        "notes": "Windy 🌬️ by the \"canal\"",
        "previewPolylines": ["_p~iF~ps|U_ulLnnqC", "_mqNvxq`@\\?"],
        "pointCount": 3,
    })
}

pub fn create_route() -> Value {
    json!({
        "id": Uuid::new_v4(),
        "name": "River loop",
        "polyline": "_p~iF~ps|U_ulLnnqC_mqNvxq`@",
        "distanceM": 5250,
        "createdAt": "2026-03-01T08:05:00.000Z",
    })
}

/// Uses every digit of a double, and leaves each third altitude null.
pub fn create_chunk(chunk_index: u32, point_count: u32) -> Value {
    let create_column = |get_value: fn(f64) -> Value| -> Vec<Value> {
        let first_index = chunk_index * 5000;
        (first_index..first_index + point_count)
            .map(|index| get_value(index.into()))
            .collect()
    };
    json!({
        "chunkIndex": chunk_index,
        "timestampsMs": create_column(|index| json!(1_772_350_200_000.25 + index * 1000.0)),
        "lats": create_column(|index| json!(51.539 + index.sin() / 100.0)),
        "lons": create_column(|index| json!(-0.04 + index.cos() / 100.0)),
        "accuraciesM": create_column(|index| json!(6.0 + index.sin())),
        "altitudesM": create_column(|index| json!((index % 3.0 > 0.0).then(|| index.sqrt()))),
        "segmentIndexes": create_column(|index| json!(index as u32 / 1000)),
    })
}

/// Returns `record` with the top-level fields of `changes`.
pub fn merge_fields(mut record: Value, changes: &Value) -> Value {
    record
        .as_object_mut()
        .unwrap()
        .extend(changes.as_object().unwrap().clone());
    record
}
