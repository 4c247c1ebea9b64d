//! The mail stand-in: prints each message, and serves the latest code of an address.

use std::collections::HashMap;
use std::sync::Arc;

use async_trait::async_trait;
use axum::extract::State;
use axum::routing::get;
use axum::{Json, Router};
use hopmile::email_address::EmailAddress;
use hopmile::error::{ApiError, ApiResult, ErrorCode};
use hopmile::extractors::ValidQuery;
use hopmile::mail::{Mail, Mailer};
use serde::Deserialize;
use serde_json::{Value, json};
use tokio::sync::Mutex;
use validator::Validate;

#[derive(Default)]
pub struct Mailbox {
    codes_by_email: Mutex<HashMap<String, String>>,
}

#[async_trait]
impl Mailer for Mailbox {
    async fn send(&self, mail: Mail) -> anyhow::Result<()> {
        let email = mail.to.as_str().to_owned();
        println!("Mail to {email}: {}", mail.subject);
        let code = mail.subject.chars().filter(char::is_ascii_digit).collect();
        self.codes_by_email.lock().await.insert(email, code);
        Ok(())
    }
}

pub fn create_router(mailbox: Arc<Mailbox>) -> Router {
    Router::new()
        .route("/dev/sign-in-code", get(get_sign_in_code))
        .with_state(mailbox)
}

#[derive(Deserialize, Validate)]
struct CodeQuery {
    email: EmailAddress,
}

async fn get_sign_in_code(
    State(mailbox): State<Arc<Mailbox>>,
    ValidQuery(query): ValidQuery<CodeQuery>,
) -> ApiResult<Json<Value>> {
    let codes_by_email = mailbox.codes_by_email.lock().await;
    let code = codes_by_email
        .get(query.email.as_str())
        .ok_or_else(|| ApiError::new(ErrorCode::NotFound, "no code was sent to email"))?;
    Ok(Json(json!({ "code": code })))
}
