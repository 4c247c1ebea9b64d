//! The files with which iOS and Android verify that the app may open invite links.

use axum::extract::State;
use axum::routing::get;
use axum::{Json, Router};
use serde_json::{Value, json};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// The iOS bundle identifier and Android package in `frontend/app.config.ts`.
const APP_ID: &str = "app.hopmile";

pub fn create_router() -> Router<AppState> {
    Router::new()
        .route(
            "/.well-known/apple-app-site-association",
            get(get_apple_association),
        )
        .route("/.well-known/assetlinks.json", get(get_android_association))
}

async fn get_apple_association(State(state): State<AppState>) -> ApiResult<Json<Value>> {
    let Some(team_id) = &state.config.apple_team_id else {
        return Err(ApiError::new(
            ErrorCode::NotFound,
            "APPLE_TEAM_ID is not set",
        ));
    };
    Ok(Json(json!({
        "applinks": {
            "details": [{
                "appIDs": [format!("{team_id}.{APP_ID}")],
                "components": [{ "/": "/invite/*" }],
            }],
        },
    })))
}

async fn get_android_association(State(state): State<AppState>) -> ApiResult<Json<Value>> {
    let fingerprints = &state.config.android_cert_fingerprints;
    if fingerprints.is_empty() {
        return Err(ApiError::new(
            ErrorCode::NotFound,
            "ANDROID_CERT_FINGERPRINTS is not set",
        ));
    }
    Ok(Json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": APP_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }])))
}
