//! Signing in by emailed code, and signing out.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::accounts::{self, Account};
use crate::email_address::EmailAddress;
use crate::email_codes::{self, CodePurpose};
use crate::error::{ApiError, ApiResult};
use crate::extractors::{ClientAddress, JsonBody, Session};
use crate::sessions;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(sign_out))
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    #[schema(value_type = String, format = Email)]
    email: EmailAddress,
}

#[derive(Deserialize, ToSchema)]
struct CodeVerification {
    #[schema(value_type = String, format = Email)]
    email: EmailAddress,
    /// Six digits.
    code: String,
}

#[derive(Serialize, ToSchema)]
struct SignIn {
    /// The bearer token of the new session.
    token: String,
    account: Account,
}

/// Email a sign-in code
#[utoipa::path(
    post, path = "/auth/request-code", tag = "auth", security(()),
    request_body = CodeRequest,
    responses(
        (status = NO_CONTENT, description = "The code was sent"),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`, with `Retry-After`", body = ApiError),
    )
)]
async fn request_code(
    State(state): State<AppState>,
    client: ClientAddress,
    JsonBody(body): JsonBody<CodeRequest>,
) -> ApiResult<StatusCode> {
    email_codes::send_code(&state, &client, &body.email, CodePurpose::SignIn).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Exchange a code for a session, creating the account on first use
#[utoipa::path(
    post, path = "/auth/verify", tag = "auth", security(()),
    request_body = CodeVerification,
    responses(
        (status = OK, description = "The new session", body = SignIn),
        (status = UNAUTHORIZED, description = "`invalid_code`", body = ApiError),
    )
)]
async fn verify_code(
    State(state): State<AppState>,
    client: ClientAddress,
    JsonBody(CodeVerification { email, code }): JsonBody<CodeVerification>,
) -> ApiResult<Json<SignIn>> {
    let mut transaction =
        email_codes::redeem_code(&state, &client, &email, CodePurpose::SignIn, &code).await?;
    let user_id = accounts::find_or_create_user(&mut transaction, &email).await?;
    let token = sessions::create_session(&mut transaction, user_id).await?;
    let account = accounts::get_account(&mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Json(SignIn { token, account }))
}

/// End the current session
#[utoipa::path(
    delete, path = "/auth/session", tag = "auth",
    responses((status = NO_CONTENT, description = "The token is no longer valid"))
)]
async fn sign_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    sessions::delete_session(&state.db, session).await?;
    Ok(StatusCode::NO_CONTENT)
}
