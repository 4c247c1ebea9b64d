use std::error::Error;

use axum::Json;
use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts, Path, Query, RawPathParams, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use serde::de::DeserializeOwned;
use validator::Validate;

use crate::error::{ApiError, ApiResult, ErrorCode};

/// serde quotes the invalid value, which can be as long as the request.
const MAX_MESSAGE_LENGTH: usize = 300;

/// A JSON body with no rules beyond its types.
#[derive(FromRequest)]
#[from_request(via(Json), rejection(ApiError))]
pub struct JsonBody<T>(pub T);

/// A JSON body that satisfies its `#[validate]` rules.
pub struct ValidJson<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Validate> FromRequest<S> for ValidJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let Json(body) = Json::<T>::from_request(request, state).await?;
        body.validate()?;
        Ok(Self(body))
    }
}

/// A query string that satisfies its `#[validate]` rules.
pub struct ValidQuery<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Validate> FromRequestParts<S> for ValidQuery<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let Query(query) = Query::<T>::try_from_uri(&parts.uri)?;
        query.validate()?;
        Ok(Self(query))
    }
}

/// The one parameter in a route's path.
pub struct PathParam<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Send> FromRequestParts<S> for PathParam<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let params = RawPathParams::from_request_parts(parts, state)
            .await
            .map_err(|error| ApiError::new(ErrorCode::MalformedRequest, error.body_text()))?;
        let name = params.iter().next().map_or("", |(name, _)| name);
        let Path(value) = Path::from_request_parts(parts, state)
            .await
            .map_err(|error: PathRejection| create_field_error(name, &error.body_text()))?;
        Ok(Self(value))
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        let code = match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
            StatusCode::UNSUPPORTED_MEDIA_TYPE => ErrorCode::UnsupportedMediaType,
            StatusCode::UNPROCESSABLE_ENTITY => ErrorCode::InvalidInput,
            _ => ErrorCode::MalformedRequest,
        };
        let error = find_field_error::<serde_json::Error>(&rejection)
            .unwrap_or_else(|| Self::new(code, truncate_message(&rejection.body_text())));
        Self { code, ..error }
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        find_field_error::<serde::de::value::Error>(&rejection).unwrap_or_else(|| {
            let message = truncate_message(&rejection.body_text());
            Self::new(ErrorCode::MalformedRequest, message)
        })
    }
}

/// Names the field at which deserialization failed, if the rejection was caused by one.
fn find_field_error<E: Error + 'static>(rejection: &(dyn Error + 'static)) -> Option<ApiError> {
    let error = std::iter::successors(Some(rejection), |error| (*error).source())
        .find_map(|error| error.downcast_ref::<serde_path_to_error::Error<E>>())?;
    let cause = error.inner().to_string();

    // serde reports a missing field at its parent's path, and names it only in the message.
    let missing_field = cause
        .strip_prefix("missing field `")
        .and_then(|remainder| remainder.split('`').next());
    let is_root = error.path().iter().len() == 0;
    let field = match missing_field {
        Some(name) if is_root => name.to_owned(),
        Some(name) => format!("{}.{name}", error.path()),
        None if is_root => return None,
        None => error.path().to_string(),
    };
    Some(create_field_error(&field, &cause))
}

fn create_field_error(field: &str, cause: &str) -> ApiError {
    ApiError::invalid_input(field, truncate_message(&format!("{field}: {cause}")))
}

fn truncate_message(message: &str) -> String {
    message.chars().take(MAX_MESSAGE_LENGTH).collect()
}
