//! Bearer sessions. Only the SHA-256 hash of a token is stored.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

const SESSION_LIFETIME_DAYS: i32 = 180;

pub struct Session {
    pub user_id: Uuid,
    token_hash: [u8; 32],
}

/// Returns the new session's token.
pub async fn create_session(db: &mut PgConnection, user_id: Uuid) -> sqlx::Result<String> {
    let token = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    sqlx::query!(
        "INSERT INTO sessions (user_id, token_hash, expires_at)
        VALUES ($1, $2, now() + make_interval(days => $3))",
        user_id,
        &hash_token(&token),
        SESSION_LIFETIME_DAYS,
    )
    .execute(db)
    .await?;
    Ok(token)
}

/// Finds the unexpired session of `token` and extends it, with at most one write a day.
pub async fn find_session(db: &PgPool, token: &str) -> sqlx::Result<Option<Session>> {
    let token_hash = hash_token(token);
    let row = sqlx::query!(
        r#"SELECT user_id, expires_at < now() + make_interval(days => $2 - 1) AS "needs_extension!"
        FROM sessions WHERE token_hash = $1 AND expires_at > now()"#,
        &token_hash,
        SESSION_LIFETIME_DAYS,
    )
    .fetch_optional(db)
    .await?;
    let Some(row) = row else { return Ok(None) };

    if row.needs_extension {
        sqlx::query!(
            "UPDATE sessions SET expires_at = now() + make_interval(days => $2)
            WHERE token_hash = $1",
            &token_hash,
            SESSION_LIFETIME_DAYS,
        )
        .execute(db)
        .await?;
    }
    Ok(Some(Session {
        user_id: row.user_id,
        token_hash,
    }))
}

pub async fn delete_session(db: &PgPool, session: Session) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE token_hash = $1",
        &session.token_hash
    )
    .execute(db)
    .await?;
    Ok(())
}

fn hash_token(token: &str) -> [u8; 32] {
    Sha256::digest(token).into()
}
