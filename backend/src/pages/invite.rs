//! The page that an invite link opens on a phone without the app.

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use axum::routing::get;

use super::{MessagePage, render_page};
use crate::config::Config;
use crate::error::ApiError;
use crate::extractors::PathParam;
use crate::routes::invites::find_inviter;
use crate::state::AppState;

const NOT_FOUND_PAGE: MessagePage = MessagePage {
    title: "We can’t find that invite",
    message: "The link may have been cut short. Ask your friend to send it again, \
        or join without a code.",
};

const UNAVAILABLE_PAGE: MessagePage = MessagePage {
    title: "We can’t open your invite just now",
    message: "Something went wrong on our side. Please try the link again in a minute.",
};

pub fn create_router() -> Router<AppState> {
    Router::new().route("/invite/{code}", get(show_invite))
}

#[derive(Template)]
#[template(path = "invite.html")]
struct InvitePage<'a> {
    inviter_name: &'a str,
    code: &'a str,
    config: &'a Config,
}

async fn show_invite(
    State(state): State<AppState>,
    PathParam(code): PathParam<String>,
) -> Response {
    match find_inviter(&state.db, &code).await {
        Ok(Some(inviter)) => {
            let display_name = inviter.display_name.filter(|name| !name.trim().is_empty());
            let page = InvitePage {
                inviter_name: display_name.as_deref().unwrap_or("A friend"),
                code: &inviter.code,
                config: &state.config,
            };
            render_page(StatusCode::OK, page)
        }
        Ok(None) => render_page(StatusCode::NOT_FOUND, NOT_FOUND_PAGE),
        Err(error) => render_page(ApiError::from(error).code.get_status(), UNAVAILABLE_PAGE),
    }
}
