use serde_json::{Value, json};

use crate::support::{TestApp, TestClient, TestResponse};

pub async fn get_invite_code(user: &TestClient) -> String {
    get_invite(user).await["code"].as_str().unwrap().to_owned()
}

pub async fn accept_invite(user: &TestClient, code: &str) -> TestResponse {
    user.post(&format!("/invites/{code}/accept"), &json!({}))
        .await
}

async fn get_invite(user: &TestClient) -> Value {
    user.post("/invites", &json!({})).await.expect_status(200)
}

#[tokio::test]
async fn a_user_keeps_one_code_and_link() {
    let (_app, user) = TestApp::start_signed_in().await;

    let code = get_invite_code(&user).await;

    assert_eq!(code.len(), 8);
    assert_eq!(
        get_invite(&user).await,
        json!({ "code": code, "url": format!("https://hopmile.test/invite/{code}"), "acceptedCount": 0 })
    );
}

#[tokio::test]
async fn accepting_sets_invited_by() {
    let (app, inviter) = TestApp::start_signed_in().await;
    let invitee = app.sign_in("alex@example.com").await;
    let code = get_invite_code(&inviter).await;

    accept_invite(&invitee, &code).await.expect_status(204);

    assert_eq!(invitee.get("/me").await.body["invitedBy"], code);
}

#[tokio::test]
async fn a_repeated_acceptance_succeeds_and_counts_once() {
    let (app, inviter) = TestApp::start_signed_in().await;
    let invitee = app.sign_in("alex@example.com").await;
    let code = get_invite_code(&inviter).await;

    accept_invite(&invitee, &code).await.expect_status(204);
    accept_invite(&invitee, &code).await.expect_status(204);

    assert_eq!(get_invite(&inviter).await["acceptedCount"], 1);
}

#[tokio::test]
async fn a_typed_code_ignores_case_spaces_and_dashes() {
    let (app, inviter) = TestApp::start_signed_in().await;
    let invitee = app.sign_in("alex@example.com").await;
    let code = get_invite_code(&inviter).await.to_lowercase();

    accept_invite(&invitee, &format!("%20{}-{}", &code[..4], &code[4..]))
        .await
        .expect_status(204);
}

#[tokio::test]
async fn an_unknown_code_is_refused() {
    let (_app, user) = TestApp::start_signed_in().await;

    accept_invite(&user, "ZZZZZZZZ")
        .await
        .expect_error(404, "invite_not_found");
}

#[tokio::test]
async fn the_users_own_code_is_refused() {
    let (_app, user) = TestApp::start_signed_in().await;

    accept_invite(&user, &get_invite_code(&user).await)
        .await
        .expect_error(409, "own_invite");
}

#[tokio::test]
async fn a_second_code_is_refused() {
    let (app, invitee) = TestApp::start_signed_in().await;
    let first_code = get_invite_code(&app.sign_in("alex@example.com").await).await;
    let second_code = get_invite_code(&app.sign_in("robin@example.com").await).await;
    accept_invite(&invitee, &first_code)
        .await
        .expect_status(204);

    accept_invite(&invitee, &second_code)
        .await
        .expect_error(409, "invite_already_accepted");

    assert_eq!(invitee.get("/me").await.body["invitedBy"], first_code);
}
