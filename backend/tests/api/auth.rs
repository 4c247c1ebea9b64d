use futures_util::future::join_all;
use serde_json::json;

use crate::support::{EMAIL, TestApp};

fn create_wrong_code(code: &str, offset: u32) -> String {
    format!(
        "{:06}",
        (code.parse::<u32>().unwrap() + 1 + offset) % 1_000_000
    )
}

#[tokio::test]
async fn request_code_mails_the_code_from_the_configured_sender() {
    let app = TestApp::start().await;

    let code = app.receive_code(EMAIL).await;

    let [message] = app.smtp.get_messages(EMAIL).try_into().unwrap();
    assert!(message.contains("From: Hopmile <hello@hopmile.test>\n"));
    assert!(message.contains(&format!("Subject: {code} is your Hopmile sign-in code\n")));
}

#[tokio::test]
async fn request_code_rejects_invalid_addresses() {
    let app = TestApp::start().await;
    let long_address = format!("sam@{}example.com", "label.".repeat(50));

    for email in [
        "",
        "sam",
        "sam@gmail",
        "a b@example.com",
        "a@[192.0.2.1]",
        "a@example.com\r\nBcc: b@example.com",
        &long_address,
    ] {
        app.request_code(email).await.expect_invalid_field("email");
    }
}

#[tokio::test]
async fn verify_creates_an_account_without_a_profile() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    let account = &app.verify_code(EMAIL, &code).await.expect_status(200)["account"];

    assert_eq!(
        account,
        &json!({ "id": account["id"], "email": EMAIL, "profile": null, "invitedBy": null })
    );
}

#[tokio::test]
async fn addresses_are_trimmed_and_case_insensitive() {
    let app = TestApp::start().await;
    let account = app.sign_in(EMAIL).await.get("/me").await.expect_status(200);
    app.expire_code_cooldown().await;

    app.request_code("  Sam@Example.COM ")
        .await
        .expect_status(204);
    let response = app
        .verify_code("SAM@example.com\n", &app.smtp.get_latest_code(EMAIL))
        .await;

    assert_eq!(response.expect_status(200)["account"], account);
}

#[tokio::test]
async fn verify_accepts_a_code_pasted_with_spaces() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    let pasted_code = format!(" {} {}\n", &code[..3], &code[3..]);

    app.verify_code(EMAIL, &pasted_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn verify_rejects_a_used_code() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;
    app.verify_code(EMAIL, &code).await.expect_status(200);

    app.verify_code(EMAIL, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn verify_rejects_a_code_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    app.execute_sql("UPDATE email_codes SET expires_at = expires_at - interval '10 minutes'")
        .await;

    app.verify_code(EMAIL, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn verify_rejects_the_code_of_another_address() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    app.verify_code("alex@example.com", &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn verify_accepts_the_fifth_attempt() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;
    for offset in 0..4 {
        app.verify_code(EMAIL, &create_wrong_code(&code, offset))
            .await
            .expect_error(401, "invalid_code");
    }

    app.verify_code(EMAIL, &code).await.expect_status(200);
}

#[tokio::test]
async fn a_new_code_resets_the_attempt_count() {
    let app = TestApp::start().await;
    app.receive_code(EMAIL).await;
    app.execute_sql("UPDATE email_codes SET attempt_count = 5")
        .await;
    app.expire_code_cooldown().await;

    let code = app.receive_code(EMAIL).await;

    app.verify_code(EMAIL, &code).await.expect_status(200);
}

#[tokio::test]
async fn fifty_simultaneous_guesses_evaluate_five() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;
    // Evaluating a guess against this hash fails with 500, which makes evaluations countable.
    app.execute_sql("UPDATE email_codes SET code_hash = 'not a hash'")
        .await;

    let guesses: Vec<_> = (0..50)
        .map(|offset| create_wrong_code(&code, offset))
        .collect();
    let responses = join_all(guesses.iter().map(|guess| app.verify_code(EMAIL, guess))).await;

    let count_status = |status| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!((count_status(500), count_status(401)), (5, 45));
}

#[tokio::test]
async fn fifty_simultaneous_correct_codes_give_one_session() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    let responses = join_all((0..50).map(|_| app.verify_code(EMAIL, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
    assert_eq!(app.count_rows("sessions").await, 1);
}

#[tokio::test]
async fn a_stored_code_is_useless_without_the_secret() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;
    let server = app
        .start_server_with(&[("CODE_SECRET", &"x".repeat(32))])
        .await;

    let body = json!({ "email": EMAIL, "code": code });
    let response = app
        .anonymous
        .with_server(&server)
        .post("/auth/verify", &body)
        .await;

    response.expect_error(401, "invalid_code");
}

#[tokio::test]
async fn tokens_are_stored_as_sha256() {
    let app = TestApp::start().await;

    let token = app.sign_in(EMAIL).await.token.unwrap();

    assert_eq!(
        app.count_rows(&format!("sessions WHERE token_hash = sha256('{token}')"))
            .await,
        1
    );
}

#[tokio::test]
async fn sign_out_ends_only_the_current_session() {
    let app = TestApp::start().await;
    let first_phone = app.sign_in(EMAIL).await;
    app.expire_code_cooldown().await;
    let second_phone = app.sign_in(EMAIL).await;

    first_phone.delete("/auth/session").await.expect_status(204);

    first_phone
        .get("/me")
        .await
        .expect_error(401, "unauthorized");
    second_phone.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn an_expired_session_is_rejected() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;

    app.execute_sql("UPDATE sessions SET expires_at = now()")
        .await;

    user.get("/me").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn using_a_session_extends_it() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    app.execute_sql("UPDATE sessions SET expires_at = now() + interval '1 hour'")
        .await;

    user.get("/me").await.expect_status(200);

    assert_eq!(
        app.count_rows("sessions WHERE expires_at > now() + interval '179 days'")
            .await,
        1
    );
}
