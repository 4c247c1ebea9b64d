//! A user's body details and preferences.

use chrono::{Datelike, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use crate::validation::{create_error, reject_nul};

const MIN_AGE_YEARS: i32 = 17;
const MIN_BIRTH_YEAR: i32 = 1900;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "sex", rename_all = "lowercase")]
pub enum Sex {
    Female,
    Male,
    Other,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "distance_unit", rename_all = "lowercase")]
pub enum DistanceUnit {
    Km,
    Mi,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "body_units", rename_all = "lowercase")]
pub enum BodyUnits {
    Metric,
    Imperial,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "calorie_estimate", rename_all = "lowercase")]
pub enum CalorieEstimate {
    Standard,
    Personalised,
}

#[derive(Debug, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct Beer {
    #[validate(length(min = 1, max = 200), custom(function = reject_nul))]
    pub name: String,
    #[schema(required)]
    #[validate(length(max = 200), custom(function = reject_nul))]
    pub brewery: Option<String>,
    #[validate(range(min = 10, max = 1000))]
    pub kcal_per_serving: i32,
    #[validate(range(min = 1, max = 5000))]
    pub serving_ml: i32,
    #[schema(required)]
    #[validate(range(min = 0.0, max = 100.0))]
    pub abv: Option<f64>,
    /// The beer's id at Untappd.
    #[schema(required)]
    #[validate(length(max = 64), custom(function = reject_nul))]
    pub external_id: Option<String>,
}

#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct Profile {
    #[schema(required)]
    #[validate(length(max = 100), custom(function = reject_nul))]
    pub display_name: Option<String>,
    #[validate(range(min = 30.0, max = 250.0))]
    pub weight_kg: f64,
    #[validate(range(min = 120.0, max = 230.0))]
    pub height_cm: f64,
    #[validate(custom(function = validate_birth_year))]
    pub birth_year: i32,
    pub sex: Sex,
    pub units: DistanceUnit,
    pub body_units: BodyUnits,
    pub calorie_estimate: CalorieEstimate,
    /// Null stands for the default beer.
    #[schema(required)]
    #[validate(nested)]
    pub favourite_beer: Option<Beer>,
    pub background_tracking: bool,
    pub voice_cues: bool,
    pub auto_pause: bool,
}

fn validate_birth_year(birth_year: i32) -> Result<(), ValidationError> {
    // The app derives the year from an age and the local date, which is up to 14 hours ahead.
    let max_birth_year = (Utc::now() + TimeDelta::hours(14)).year() - MIN_AGE_YEARS;
    if (MIN_BIRTH_YEAR..=max_birth_year).contains(&birth_year) {
        return Ok(());
    }
    Err(create_error(format!(
        "must be between {MIN_BIRTH_YEAR} and {max_birth_year}, got {birth_year}"
    )))
}

pub async fn find_profile(db: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Option<Profile>> {
    let row = sqlx::query!(
        r#"SELECT display_name, weight_kg, height_cm, birth_year, sex AS "sex: Sex",
            units AS "units: DistanceUnit", body_units AS "body_units: BodyUnits",
            calorie_estimate AS "calorie_estimate: CalorieEstimate",
            favourite_beer AS "favourite_beer: Json<Beer>",
            background_tracking, voice_cues, auto_pause
        FROM profiles WHERE user_id = $1"#,
        user_id
    )
    .fetch_optional(db)
    .await?;
    Ok(row.map(|row| Profile {
        display_name: row.display_name,
        weight_kg: row.weight_kg,
        height_cm: row.height_cm,
        birth_year: row.birth_year,
        sex: row.sex,
        units: row.units,
        body_units: row.body_units,
        calorie_estimate: row.calorie_estimate,
        favourite_beer: row.favourite_beer.map(|beer| beer.0),
        background_tracking: row.background_tracking,
        voice_cues: row.voice_cues,
        auto_pause: row.auto_pause,
    }))
}

pub async fn save_profile(
    db: &mut PgConnection,
    user_id: Uuid,
    profile: &Profile,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO profiles (
            user_id, display_name, weight_kg, height_cm, birth_year, sex, units, body_units,
            calorie_estimate, favourite_beer, background_tracking, voice_cues, auto_pause
        ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
        ON CONFLICT (user_id) DO UPDATE SET
            display_name = $2, weight_kg = $3, height_cm = $4, birth_year = $5, sex = $6,
            units = $7, body_units = $8, calorie_estimate = $9, favourite_beer = $10,
            background_tracking = $11, voice_cues = $12, auto_pause = $13",
        user_id,
        profile.display_name,
        profile.weight_kg,
        profile.height_cm,
        profile.birth_year,
        profile.sex as Sex,
        profile.units as DistanceUnit,
        profile.body_units as BodyUnits,
        profile.calorie_estimate as CalorieEstimate,
        profile.favourite_beer.as_ref().map(Json) as Option<Json<&Beer>>,
        profile.background_tracking,
        profile.voice_cues,
        profile.auto_pause,
    )
    .execute(db)
    .await?;
    Ok(())
}
