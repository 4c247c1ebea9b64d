//! Deleting an account without the app, by emailed code.

use askama::Template;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use axum::routing::{get, post};
use axum::{Form, Router};
use serde::Deserialize;

use super::{MessagePage, render_page};
use crate::accounts;
use crate::email_address::EmailAddress;
use crate::email_codes::{self, CodePurpose};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extractors::ClientAddress;
use crate::state::AppState;

const DELETED_PAGE: MessagePage = MessagePage {
    title: "Your account is deleted",
    message: "Your profile, workouts, maps and routes are gone from our server. \
        Uninstall the app to remove the copy on your phone. Thanks for running with us.",
};

const NO_ACCOUNT_PAGE: MessagePage = MessagePage {
    title: "There’s nothing to delete",
    message: "No Hopmile account uses that email address. \
        If you signed in with another one, try again with that address.",
};

pub fn create_router() -> Router<AppState> {
    Router::new()
        .route("/delete-account", get(show_email_form).post(submit_email))
        .route("/delete-account/confirm", post(submit_code))
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct DeletionForm {
    email: String,
    code: String,
}

#[derive(Default, Template)]
#[template(path = "deletion_email.html")]
struct EmailPage {
    email: String,
    error: Option<String>,
}

#[derive(Template)]
#[template(path = "deletion_code.html")]
struct CodePage {
    email: String,
    error: Option<String>,
}

async fn show_email_form() -> Response {
    render_page(StatusCode::OK, EmailPage::default())
}

async fn submit_email(
    State(state): State<AppState>,
    client: ClientAddress,
    Form(DeletionForm { email, .. }): Form<DeletionForm>,
) -> Response {
    match send_deletion_code(&state, &client, &email).await {
        Ok(()) => render_page(StatusCode::OK, CodePage { email, error: None }),
        Err(error) => {
            let (status, error) = describe_error(&error);
            render_page(
                status,
                EmailPage {
                    email,
                    error: Some(error),
                },
            )
        }
    }
}

async fn submit_code(
    State(state): State<AppState>,
    client: ClientAddress,
    Form(DeletionForm { email, code }): Form<DeletionForm>,
) -> Response {
    match delete_account(&state, &client, &email, &code).await {
        Ok(true) => render_page(StatusCode::OK, DELETED_PAGE),
        Ok(false) => render_page(StatusCode::OK, NO_ACCOUNT_PAGE),
        Err(error) => {
            let (status, error) = describe_error(&error);
            render_page(
                status,
                CodePage {
                    email,
                    error: Some(error),
                },
            )
        }
    }
}

async fn send_deletion_code(
    state: &AppState,
    client: &ClientAddress,
    email: &str,
) -> ApiResult<()> {
    let email = parse_email(email)?;
    email_codes::send_code(state, client, &email, CodePurpose::DeleteAccount).await
}

/// Returns whether the address had an account.
async fn delete_account(
    state: &AppState,
    client: &ClientAddress,
    email: &str,
    code: &str,
) -> ApiResult<bool> {
    let email = parse_email(email)?;
    let mut transaction =
        email_codes::redeem_code(state, client, &email, CodePurpose::DeleteAccount, code).await?;
    let had_account = accounts::delete_account(&mut transaction, email.as_str()).await?;
    transaction.commit().await?;
    Ok(had_account)
}

fn parse_email(text: &str) -> ApiResult<EmailAddress> {
    EmailAddress::try_from(text.to_owned())
        .map_err(|error| ApiError::invalid_input("email", error.to_string()))
}

/// Returns the status of the page and the text that it shows.
fn describe_error(error: &ApiError) -> (StatusCode, String) {
    let text = match (error.code, error.field.as_deref()) {
        (_, Some("email")) => "Enter an email address, like name@example.com.".to_owned(),
        (_, Some("code")) => "Enter the 6 digits from the email.".to_owned(),
        (ErrorCode::InvalidCode, _) => "That code is wrong or has expired.".to_owned(),
        (ErrorCode::RateLimited, _) => {
            let delay = match error.retry_after.unwrap_or_default().as_secs().div_ceil(60) {
                0..=1 => "a minute".to_owned(),
                minutes @ 2..=90 => format!("{minutes} minutes"),
                minutes => format!("{} hours", minutes.div_ceil(60)),
            };
            format!("That’s a few too many tries. Please try again in {delay}.")
        }
        _ => "Something went wrong on our side. Please try again in a minute.".to_owned(),
    };
    // A 401 would have to name an HTTP authentication scheme, which a form does not use.
    let status = match error.code {
        ErrorCode::InvalidCode => StatusCode::UNPROCESSABLE_ENTITY,
        code => code.get_status(),
    };
    (status, text)
}
