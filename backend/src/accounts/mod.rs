//! Creating, reading and deleting accounts.

pub mod profile;

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use self::profile::{Profile, find_profile};
use crate::email_address::EmailAddress;
use crate::error::{ApiError, ApiResult};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub id: Uuid,
    pub email: String,
    /// Null until onboarding is complete.
    #[schema(required)]
    pub profile: Option<Profile>,
    /// The invite code that this user accepted.
    #[schema(required)]
    pub invited_by: Option<String>,
}

pub async fn find_or_create_user(
    db: &mut PgConnection,
    email: &EmailAddress,
) -> sqlx::Result<Uuid> {
    // DO NOTHING would return no row for an existing user.
    sqlx::query_scalar!(
        "INSERT INTO users (email) VALUES ($1)
        ON CONFLICT (email) DO UPDATE SET email = excluded.email
        RETURNING id",
        email.as_str()
    )
    .fetch_one(db)
    .await
}

pub async fn get_account(db: &mut PgConnection, user_id: Uuid) -> ApiResult<Account> {
    let user = sqlx::query!(
        r#"SELECT users.email, inviters.invite_code AS "invited_by?"
        FROM users
        LEFT JOIN invite_acceptances ON invite_acceptances.user_id = users.id
        LEFT JOIN users AS inviters ON inviters.id = invite_acceptances.inviter_id
        WHERE users.id = $1"#,
        user_id
    )
    .fetch_optional(&mut *db)
    .await?
    .ok_or_else(ApiError::unauthorized)?;
    Ok(Account {
        id: user_id,
        email: user.email,
        profile: find_profile(db, user_id).await?,
        invited_by: user.invited_by,
    })
}

/// Deletes every row that belongs to or names the account. Returns whether there was one.
pub async fn delete_account(db: &mut PgConnection, email: &str) -> sqlx::Result<bool> {
    // Tables with a `user_id` cascade. The other two also hold addresses that have no account.
    sqlx::query_scalar!(
        r#"WITH deleted_users AS (DELETE FROM users WHERE email = $1 RETURNING id),
            deleted_codes AS (DELETE FROM email_codes WHERE email = $1),
            deleted_limits AS (
                DELETE FROM rate_limits WHERE subject IN ($1, (SELECT id::text FROM deleted_users))
            )
        SELECT EXISTS (SELECT FROM deleted_users) AS "existed!""#,
        email
    )
    .fetch_one(db)
    .await
}
