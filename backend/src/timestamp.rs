//! The wire format and accepted range of timestamps.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, SecondsFormat, Utc};
use serde::Serializer;
use validator::ValidationError;

use crate::validation::create_error;

/// Wide enough for a phone with a wrong clock, whose workouts must still sync.
const YEAR_RANGE: RangeInclusive<i32> = 1900..=2200;

/// Writes RFC 3339 with milliseconds, as JavaScript's `toISOString` does.
pub fn serialize<S: Serializer>(time: &DateTime<Utc>, serializer: S) -> Result<S::Ok, S::Error> {
    serializer.serialize_str(&time.to_rfc3339_opts(SecondsFormat::Millis, true))
}

pub fn validate_year(time: &DateTime<Utc>) -> Result<(), ValidationError> {
    if YEAR_RANGE.contains(&time.year()) {
        return Ok(());
    }
    Err(create_error(format!(
        "must have a year between {} and {}, got {}",
        YEAR_RANGE.start(),
        YEAR_RANGE.end(),
        time.year()
    )))
}
