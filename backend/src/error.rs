//! The API's error type and its one JSON shape.

use std::time::Duration;

use axum::Json;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use crate::database;

pub type ApiResult<T> = Result<T, ApiError>;

/// Identifies the cause of an error. Clients branch on it, never on the message.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    Unauthorized,
    InvalidCode,
    NotFound,
    InviteNotFound,
    MethodNotAllowed,
    ProfileMissing,
    OwnInvite,
    InviteAlreadyAccepted,
    Gone,
    PayloadTooLarge,
    UnsupportedMediaType,
    InvalidInput,
    RateLimited,
    Internal,
    Unavailable,
    BeerServiceNotConfigured,
    BeerServiceUnavailable,
}

impl ErrorCode {
    pub fn get_status(self) -> StatusCode {
        match self {
            Self::MalformedRequest => StatusCode::BAD_REQUEST,
            Self::Unauthorized | Self::InvalidCode => StatusCode::UNAUTHORIZED,
            Self::NotFound | Self::InviteNotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::ProfileMissing | Self::OwnInvite | Self::InviteAlreadyAccepted => {
                StatusCode::CONFLICT
            }
            Self::Gone => StatusCode::GONE,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::InvalidInput => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::Internal => StatusCode::INTERNAL_SERVER_ERROR,
            Self::Unavailable | Self::BeerServiceNotConfigured | Self::BeerServiceUnavailable => {
                StatusCode::SERVICE_UNAVAILABLE
            }
        }
    }
}

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
#[schema(as = ErrorBody)]
#[error("{message}")]
pub struct ApiError {
    pub code: ErrorCode,
    /// For developers, not for display.
    pub message: String,
    /// The JSON path or parameter name of the invalid input.
    #[schema(required)]
    pub field: Option<String>,
    #[serde(skip)]
    pub retry_after: Option<Duration>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            field: None,
            retry_after: None,
        }
    }

    pub fn invalid_input(field: impl Into<String>, message: impl Into<String>) -> Self {
        Self {
            field: Some(field.into()),
            ..Self::new(ErrorCode::InvalidInput, message)
        }
    }

    pub fn rate_limited(retry_after: Duration) -> Self {
        let message = format!("rate limit exceeded; retry in {} s", retry_after.as_secs());
        Self {
            retry_after: Some(retry_after),
            ..Self::new(ErrorCode::RateLimited, message)
        }
    }

    pub fn unauthorized() -> Self {
        Self::new(
            ErrorCode::Unauthorized,
            "the bearer token is missing, unknown or expired",
        )
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        tracing::error!(error = format!("{error:#}"), "request failed");
        Self::new(ErrorCode::Internal, "internal server error")
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if !database::is_transient(&error) {
            return anyhow::Error::new(error).into();
        }
        tracing::warn!(%error, "database unavailable");
        Self::new(ErrorCode::Unavailable, "the database is unavailable")
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let status = self.code.get_status();
        let mut response = (status, Json(&self)).into_response();
        let headers = response.headers_mut();
        if let Some(retry_after) = self.retry_after {
            headers.insert(header::RETRY_AFTER, retry_after.as_secs().into());
        }
        if status == StatusCode::UNAUTHORIZED {
            headers.insert(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"));
        }
        response
    }
}
