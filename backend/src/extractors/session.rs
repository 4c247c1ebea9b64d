use axum::RequestPartsExt;
use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::TypedHeader;
use axum_extra::headers::Authorization;
use axum_extra::headers::authorization::Bearer;

use crate::error::{ApiError, ApiResult};
use crate::sessions::{Session, find_session};
use crate::state::AppState;

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let header: TypedHeader<Authorization<Bearer>> = parts
            .extract()
            .await
            .map_err(|_| ApiError::unauthorized())?;
        find_session(&state.db, header.token())
            .await?
            .ok_or_else(ApiError::unauthorized)
    }
}
