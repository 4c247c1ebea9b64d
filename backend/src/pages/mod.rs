//! The public web pages. Askama escapes every value that a template prints.

mod account_deletion;
mod app_links;
mod invite;

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{Html, IntoResponse, Response};
use axum::routing::get;
use tower_http::set_header::SetResponseHeaderLayer;

use crate::error::ApiError;
use crate::state::AppState;

const STYLESHEET: &str = include_str!("../../templates/style.css");
const GLASS_SVG: &str = include_str!("../../templates/glass.svg");
const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; style-src 'self'; img-src 'self'; \
    form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

pub fn create_router() -> Router<AppState> {
    Router::new()
        .route("/privacy", get(show_privacy))
        .route(
            "/assets/style.css",
            get(async || serve_asset("text/css", STYLESHEET)),
        )
        .route(
            "/assets/glass.svg",
            get(async || serve_asset("image/svg+xml", GLASS_SVG)),
        )
        .merge(account_deletion::create_router())
        .merge(app_links::create_router())
        .merge(invite::create_router())
        .layer(SetResponseHeaderLayer::overriding(
            header::CONTENT_SECURITY_POLICY,
            HeaderValue::from_static(CONTENT_SECURITY_POLICY),
        ))
}

#[derive(Template)]
#[template(path = "message.html")]
struct MessagePage {
    title: &'static str,
    message: &'static str,
}

#[derive(Template)]
#[template(path = "privacy.html")]
struct PrivacyPage<'a> {
    contact_email: &'a str,
}

async fn show_privacy(State(state): State<AppState>) -> Response {
    let contact_email = state.config.contact_email.as_ref();
    render_page(StatusCode::OK, PrivacyPage { contact_email })
}

fn render_page(status: StatusCode, page: impl Template) -> Response {
    match page.render() {
        Ok(html) => (status, Html(html)).into_response(),
        Err(error) => ApiError::from(anyhow::Error::new(error)).into_response(),
    }
}

fn serve_asset(content_type: &'static str, content: &'static str) -> Response {
    let headers = [
        (header::CONTENT_TYPE, content_type),
        (header::CACHE_CONTROL, "public, max-age=3600"),
    ];
    (headers, content).into_response()
}
