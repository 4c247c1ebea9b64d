//! The signed-in user's account and profile.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use validator::Validate;

use crate::accounts::profile::{
    Beer, BodyUnits, CalorieEstimate, DistanceUnit, Profile, Sex, find_profile, save_profile,
};
use crate::accounts::{self, Account};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extractors::{JsonBody, Session, ValidJson};
use crate::revisions::UserWrite;
use crate::state::AppState;
use crate::validation::deserialize_present;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(
        get_account,
        replace_profile,
        update_profile,
        delete_account
    ))
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProfileChanges {
    #[serde(default, deserialize_with = "deserialize_present")]
    display_name: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    weight_kg: Option<f64>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    height_cm: Option<f64>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    birth_year: Option<i32>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    sex: Option<Sex>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    units: Option<DistanceUnit>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    body_units: Option<BodyUnits>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    calorie_estimate: Option<CalorieEstimate>,
    #[serde(default, deserialize_with = "deserialize_present")]
    favourite_beer: Option<Option<Beer>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    background_tracking: Option<bool>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    voice_cues: Option<bool>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    auto_pause: Option<bool>,
}

impl ProfileChanges {
    fn apply_to(self, profile: Profile) -> Profile {
        Profile {
            display_name: self.display_name.unwrap_or(profile.display_name),
            weight_kg: self.weight_kg.unwrap_or(profile.weight_kg),
            height_cm: self.height_cm.unwrap_or(profile.height_cm),
            birth_year: self.birth_year.unwrap_or(profile.birth_year),
            sex: self.sex.unwrap_or(profile.sex),
            units: self.units.unwrap_or(profile.units),
            body_units: self.body_units.unwrap_or(profile.body_units),
            calorie_estimate: self.calorie_estimate.unwrap_or(profile.calorie_estimate),
            favourite_beer: self.favourite_beer.unwrap_or(profile.favourite_beer),
            background_tracking: self
                .background_tracking
                .unwrap_or(profile.background_tracking),
            voice_cues: self.voice_cues.unwrap_or(profile.voice_cues),
            auto_pause: self.auto_pause.unwrap_or(profile.auto_pause),
        }
    }
}

/// Get the account
#[utoipa::path(
    get, path = "/me", tag = "account",
    responses((status = OK, description = "The account", body = Account))
)]
async fn get_account(State(state): State<AppState>, session: Session) -> ApiResult<Json<Account>> {
    let mut connection = state.db.acquire().await?;
    let account = accounts::get_account(&mut connection, session.user_id).await?;
    Ok(Json(account))
}

/// Create or replace the profile
#[utoipa::path(
    put, path = "/me", tag = "account",
    request_body = Profile,
    responses((status = OK, description = "The updated account", body = Account))
)]
async fn replace_profile(
    State(state): State<AppState>,
    session: Session,
    ValidJson(profile): ValidJson<Profile>,
) -> ApiResult<Json<Account>> {
    let write = UserWrite::begin(&state.db, session.user_id).await?;
    commit_profile(write, &profile).await
}

/// Change some fields of the profile
#[utoipa::path(
    patch, path = "/me", tag = "account",
    request_body = ProfileChanges,
    responses(
        (status = OK, description = "The updated account", body = Account),
        (status = CONFLICT, description = "`profile_missing`", body = ApiError),
    )
)]
async fn update_profile(
    State(state): State<AppState>,
    session: Session,
    JsonBody(changes): JsonBody<ProfileChanges>,
) -> ApiResult<Json<Account>> {
    let mut write = UserWrite::begin(&state.db, session.user_id).await?;
    let Some(stored_profile) = find_profile(&mut write.transaction, session.user_id).await? else {
        let message = "the account has no profile; create it with PUT /me";
        return Err(ApiError::new(ErrorCode::ProfileMissing, message));
    };
    let profile = changes.apply_to(stored_profile);
    profile.validate()?;
    commit_profile(write, &profile).await
}

async fn commit_profile(mut write: UserWrite, profile: &Profile) -> ApiResult<Json<Account>> {
    save_profile(&mut write.transaction, write.user_id, profile).await?;
    let account = accounts::get_account(&mut write.transaction, write.user_id).await?;
    write.commit().await?;
    Ok(Json(account))
}

/// Delete the account and all its records
#[utoipa::path(
    delete, path = "/me", tag = "account",
    responses((status = NO_CONTENT, description = "The account was deleted"))
)]
async fn delete_account(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    let mut connection = state.db.acquire().await?;
    let account = accounts::get_account(&mut connection, session.user_id).await?;
    accounts::delete_account(&mut connection, &account.email).await?;
    Ok(StatusCode::NO_CONTENT)
}
