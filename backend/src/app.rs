//! The HTTP application: every route, behind the shared middleware.

use std::time::{Duration, Instant};

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request, State};
use axum::http::{HeaderValue, header};
use axum::middleware::{self, Next};
use axum::response::{IntoResponse, Response};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::set_header::SetResponseHeaderLayer;
use tracing::Instrument;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::{pages, routes};

const MAX_BODY_BYTES: usize = 2 * 1024 * 1024;

pub fn create_app(state: AppState) -> Router {
    let request_timeout = Duration::from_secs(state.config.request_timeout_sec);
    Router::from(routes::create_router())
        .merge(pages::create_router())
        .fallback(async || ApiError::new(ErrorCode::NotFound, "no route matches the path"))
        .method_not_allowed_fallback(async || {
            ApiError::new(ErrorCode::MethodNotAllowed, "the path has no such method")
        })
        .layer((
            middleware::from_fn(log_request),
            SetResponseHeaderLayer::if_not_present(
                header::CACHE_CONTROL,
                HeaderValue::from_static("no-store"),
            ),
            CatchPanicLayer::custom(|_| {
                ApiError::from(anyhow::anyhow!("the handler panicked")).into_response()
            }),
            middleware::from_fn_with_state(request_timeout, enforce_timeout),
            DefaultBodyLimit::max(MAX_BODY_BYTES),
        ))
        .with_state(state)
}

/// Logs the route's pattern and never the URI, which can hold a position or an invite code.
async fn log_request(request: Request, next: Next) -> Response {
    let route = request.extensions().get().map(MatchedPath::as_str);
    let span = tracing::info_span!("request", method = %request.method(), route);
    let started_at = Instant::now();
    let response = next.run(request).instrument(span.clone()).await;
    span.in_scope(|| {
        tracing::info!(
            status = response.status().as_u16(),
            duration_ms = started_at.elapsed().as_micros() as f64 / 1000.0,
            "request finished"
        );
    });
    response
}

async fn enforce_timeout(
    State(timeout): State<Duration>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    tokio::time::timeout(timeout, next.run(request))
        .await
        .map_err(|_| {
            let message = format!("the request took longer than {} s", timeout.as_secs());
            ApiError::new(ErrorCode::Unavailable, message)
        })
}
