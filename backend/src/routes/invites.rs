//! Personal invite codes and their acceptance.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use rand::RngExt;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extractors::{PathParam, Session};
use crate::state::AppState;

/// Omits 0, O, 1, I and L, which are confused when a code is typed.
const CODE_ALPHABET: &[u8] = b"ABCDEFGHJKMNPQRSTUVWXYZ23456789";
const CODE_LENGTH: usize = 8;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_invite))
        .routes(routes!(accept_invite))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Invite {
    code: String,
    url: String,
    accepted_count: i64,
}

pub struct Inviter {
    pub id: Uuid,
    pub code: String,
    pub display_name: Option<String>,
}

/// Get the user's invite, creating its code on first use
#[utoipa::path(
    post, path = "/invites", tag = "invites",
    responses((status = OK, description = "The invite, with the same code each time", body = Invite))
)]
async fn create_invite(State(state): State<AppState>, session: Session) -> ApiResult<Json<Invite>> {
    let row = loop {
        let result = sqlx::query!(
            r#"UPDATE users SET invite_code = coalesce(invite_code, $2) WHERE id = $1
            RETURNING invite_code AS "code!",
                (SELECT count(*) FROM invite_acceptances WHERE inviter_id = $1) AS "accepted_count!""#,
            session.user_id,
            generate_code()
        )
        .fetch_optional(&state.db)
        .await;
        match result {
            Err(sqlx::Error::Database(error)) if error.is_unique_violation() => continue,
            result => break result?.ok_or_else(ApiError::unauthorized)?,
        }
    };
    let mut url = state.config.public_url.clone();
    url.set_path(&format!("/invite/{}", row.code));
    Ok(Json(Invite {
        code: row.code,
        url: url.into(),
        accepted_count: row.accepted_count,
    }))
}

/// Accept another user's invite
#[utoipa::path(
    post, path = "/invites/{code}/accept", tag = "invites",
    params(("code" = String, Path, description = "Case, spaces and dashes are ignored")),
    responses(
        (status = NO_CONTENT, description = "This invite is accepted, now or earlier"),
        (status = NOT_FOUND, description = "`invite_not_found`", body = ApiError),
        (status = CONFLICT, description = "`own_invite` or `invite_already_accepted`", body = ApiError),
    )
)]
async fn accept_invite(
    State(state): State<AppState>,
    session: Session,
    PathParam(code): PathParam<String>,
) -> ApiResult<StatusCode> {
    let Some(inviter) = find_inviter(&state.db, &code).await? else {
        return Err(ApiError::new(
            ErrorCode::InviteNotFound,
            "no invite has this code",
        ));
    };
    if inviter.id == session.user_id {
        return Err(ApiError::new(
            ErrorCode::OwnInvite,
            "code is the user's own",
        ));
    }

    // The update changes nothing. It returns the stored inviter, so that a retry succeeds.
    let stored_inviter_id = sqlx::query_scalar!(
        "INSERT INTO invite_acceptances (user_id, inviter_id) VALUES ($1, $2)
        ON CONFLICT (user_id) DO UPDATE SET inviter_id = invite_acceptances.inviter_id
        RETURNING inviter_id",
        session.user_id,
        inviter.id
    )
    .fetch_one(&state.db)
    .await?;
    if stored_inviter_id != inviter.id {
        let message = "the user has already accepted another invite";
        return Err(ApiError::new(ErrorCode::InviteAlreadyAccepted, message));
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Ignores case, spaces and punctuation in `typed_code`.
pub async fn find_inviter(db: &PgPool, typed_code: &str) -> sqlx::Result<Option<Inviter>> {
    let code: String = typed_code
        .chars()
        .filter(char::is_ascii_alphanumeric)
        .collect();
    sqlx::query_as!(
        Inviter,
        r#"SELECT id, invite_code AS "code!", display_name AS "display_name?"
        FROM users LEFT JOIN profiles ON profiles.user_id = users.id
        WHERE invite_code = $1"#,
        code.to_ascii_uppercase()
    )
    .fetch_optional(db)
    .await
}

fn generate_code() -> String {
    let mut rng = rand::rng();
    (0..CODE_LENGTH)
        .map(|_| char::from(CODE_ALPHABET[rng.random_range(0..CODE_ALPHABET.len())]))
        .collect()
}
