//! One-time codes that prove control of an email address.

mod hasher;

use std::time::Duration;

use rand::RngExt;
use sqlx::{Postgres, Transaction};

pub use self::hasher::CodeHasher;
use crate::email_address::EmailAddress;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extractors::ClientAddress;
use crate::mail::Mail;
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const CODE_LENGTH: usize = 6;
const CODE_LIFETIME_MIN: i32 = 10;
const MAX_ATTEMPT_COUNT: i32 = 5;

/// A code is valid only for the purpose that its mail names.
#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "code_purpose", rename_all = "snake_case")]
pub enum CodePurpose {
    SignIn,
    DeleteAccount,
}

/// Mails a new code, which replaces any earlier one. It never looks for an account, so that
/// neither the result nor the timing reveals whether one exists.
pub async fn send_code(
    state: &AppState,
    client: &ClientAddress,
    email: &EmailAddress,
    purpose: CodePurpose,
) -> ApiResult<()> {
    consume_client_limit(state, client).await?;
    let email_limits = [
        RateLimit {
            name: "codes_per_minute",
            max_count: state.config.codes_per_minute,
            window: Duration::from_mins(1),
        },
        RateLimit {
            name: "codes_per_day",
            max_count: state.config.codes_per_day,
            window: Duration::from_hours(24),
        },
    ];
    for limit in &email_limits {
        limit.consume(&state.db, email.as_str()).await?;
    }

    let code = format!("{:0CODE_LENGTH$}", rand::rng().random_range(0..1_000_000));
    let mail = compose_mail(email, purpose, &code);
    let code_hash = state.code_hasher.hash_code(code).await?;

    // The code is stored only once sent, so a refunded request grants no further guesses.
    if let Err(error) = state.mailer.send(mail).await {
        tracing::error!(error = format!("{error:#}"), "cannot send mail");
        for limit in &email_limits {
            limit.refund(&state.db, email.as_str()).await?;
        }
        return Err(ApiError::new(
            ErrorCode::Unavailable,
            "the mail server is unavailable",
        ));
    }
    sqlx::query!(
        "INSERT INTO email_codes (email, purpose, code_hash, expires_at)
        VALUES ($1, $2, $3, now() + make_interval(mins => $4))
        ON CONFLICT (email, purpose) DO UPDATE
        SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0",
        email.as_str(),
        purpose as CodePurpose,
        code_hash,
        CODE_LIFETIME_MIN,
    )
    .execute(&state.db)
    .await?;
    Ok(())
}

/// Checks `code` and returns the open transaction that deletes it. The caller adds the work that
/// the code authorises and commits, so a failure in between leaves the code usable.
pub async fn redeem_code(
    state: &AppState,
    client: &ClientAddress,
    email: &EmailAddress,
    purpose: CodePurpose,
    code: &str,
) -> ApiResult<Transaction<'static, Postgres>> {
    let code = parse_code(code)?;
    consume_client_limit(state, client).await?;

    // The attempt is counted before the hash is checked, or simultaneous guesses would all pass.
    let code_hash = sqlx::query_scalar!(
        "UPDATE email_codes SET attempt_count = attempt_count + 1
        WHERE email = $1 AND purpose = $2 AND expires_at > now() AND attempt_count < $3
        RETURNING code_hash",
        email.as_str(),
        purpose as CodePurpose,
        MAX_ATTEMPT_COUNT,
    )
    .fetch_optional(&state.db)
    .await?
    .ok_or_else(create_invalid_code_error)?;
    if !state.code_hasher.verify_code(code, &code_hash).await? {
        return Err(create_invalid_code_error());
    }

    let mut transaction = state.db.begin().await?;
    let deletion = sqlx::query!(
        "DELETE FROM email_codes WHERE email = $1 AND code_hash = $2",
        email.as_str(),
        code_hash,
    )
    .execute(&mut *transaction)
    .await?;
    if deletion.rows_affected() == 0 {
        return Err(create_invalid_code_error());
    }
    Ok(transaction)
}

/// Accepts the whitespace that pasting adds.
fn parse_code(text: &str) -> ApiResult<String> {
    let code: String = text.split_whitespace().collect();
    if code.len() == CODE_LENGTH && code.bytes().all(|byte| byte.is_ascii_digit()) {
        return Ok(code);
    }
    let message = format!("code must be {CODE_LENGTH} digits");
    Err(ApiError::invalid_input("code", message))
}

async fn consume_client_limit(state: &AppState, client: &ClientAddress) -> ApiResult<()> {
    let limit = RateLimit {
        name: "client_code_requests_per_hour",
        max_count: state.config.client_code_requests_per_hour,
        window: Duration::from_hours(1),
    };
    limit.consume(&state.db, &client.0.to_string()).await
}

fn create_invalid_code_error() -> ApiError {
    ApiError::new(ErrorCode::InvalidCode, "code is wrong, used or expired")
}

fn compose_mail(email: &EmailAddress, purpose: CodePurpose, code: &str) -> Mail {
    let (subject, instruction) = match purpose {
        CodePurpose::SignIn => (
            format!("{code} is your Hopmile sign-in code"),
            "Enter this code in Hopmile to sign in:",
        ),
        CodePurpose::DeleteAccount => (
            format!("{code} is your code to delete your Hopmile account"),
            "Enter this code to delete your Hopmile account and all its workouts:",
        ),
    };
    let body = format!(
        "{instruction}\n\n{code}\n\nIt works once, for {CODE_LIFETIME_MIN} minutes.\n\
        If you didn't ask for it, you can ignore this email.\n"
    );
    Mail {
        to: email.clone(),
        subject,
        body,
    }
}
