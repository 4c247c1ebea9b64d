use reqwest::Method;
use serde_json::json;
use url::form_urlencoded;

use crate::invites::get_invite_code;
use crate::support::fixtures::{create_profile, merge_fields};
use crate::support::{EMAIL, TestApp, TestResponse};

async fn submit_form(app: &TestApp, path: &str, fields: &[(&str, &str)]) -> TestResponse {
    let body = form_urlencoded::Serializer::new(String::new())
        .extend_pairs(fields)
        .finish();
    let request = (app.anonymous.build_request(Method::POST, path))
        .header("content-type", "application/x-www-form-urlencoded")
        .body(body);
    TestResponse::receive(request).await
}

async fn request_deletion(app: &TestApp, email: &str) -> TestResponse {
    app.expire_code_cooldown().await;
    submit_form(app, "/delete-account", &[("email", email)]).await
}

async fn confirm_deletion(app: &TestApp, code: &str) -> TestResponse {
    submit_form(
        app,
        "/delete-account/confirm",
        &[("email", EMAIL), ("code", code)],
    )
    .await
}

#[track_caller]
fn assert_page(page: &TestResponse, expected_status: u16, expected_html: &str) {
    assert_eq!(page.status, expected_status);
    assert!(
        page.text.contains(expected_html),
        "{expected_html} is not in {}",
        page.text
    );
}

#[tokio::test]
async fn the_invite_page_shows_the_code_and_links_to_the_app_and_store() {
    let app = TestApp::start_with(&[("PLAY_STORE_URL", "https://store.test/hopmile")]).await;
    let code = get_invite_code(&app.sign_in(EMAIL).await).await;

    let page = app
        .anonymous
        .get(&format!("/invite/{}", code.to_lowercase()))
        .await;

    assert_page(&page, 200, &format!(">{code}<"));
    assert_page(&page, 200, &format!("href=\"hopmile://invite/{code}\""));
    assert_page(&page, 200, "href=\"https://store.test/hopmile\"");
}

#[tokio::test]
async fn the_invite_page_hides_the_address_of_an_inviter_without_a_name() {
    let (app, user) = TestApp::start_signed_in().await;

    let page = app
        .anonymous
        .get(&format!("/invite/{}", get_invite_code(&user).await))
        .await;

    assert_page(&page, 200, "A friend");
    assert!(!page.text.contains("sam@"));
}

#[tokio::test]
async fn a_display_name_with_markup_stays_text() {
    let (app, user) = TestApp::start_signed_in().await;
    let profile = merge_fields(create_profile(), &json!({ "displayName": "\"><script>" }));
    user.put("/me", &profile).await.expect_status(200);

    let page = app
        .anonymous
        .get(&format!("/invite/{}", get_invite_code(&user).await))
        .await;

    assert_page(&page, 200, "<bdi>&#34;&#62;&#60;script&#62;</bdi>");
    assert!(!page.text.contains("<script"));
}

#[tokio::test]
async fn an_unknown_invite_gets_a_page_that_explains_it() {
    let app = TestApp::start().await;

    assert_page(
        &app.anonymous.get("/invite/ZZZZZZZZ").await,
        404,
        "find that invite",
    );
}

#[tokio::test]
async fn the_privacy_page_gives_the_contact_address() {
    let app = TestApp::start().await;

    assert_page(
        &app.anonymous.get("/privacy").await,
        200,
        "mailto:privacy@hopmile.test",
    );
}

#[tokio::test]
async fn the_deletion_page_deletes_the_account_with_the_emailed_code() {
    let (app, _user) = TestApp::start_signed_in().await;
    assert_page(
        &request_deletion(&app, EMAIL).await,
        200,
        "Check your email",
    );

    let page = confirm_deletion(&app, &app.smtp.get_latest_code(EMAIL)).await;

    assert_page(&page, 200, "Your account is deleted");
    assert_eq!(app.count_rows("users").await, 0);
}

#[tokio::test]
async fn a_sign_in_code_does_not_delete_an_account() {
    let (app, _user) = TestApp::start_signed_in().await;
    app.expire_code_cooldown().await;

    let page = confirm_deletion(&app, &app.receive_code(EMAIL).await).await;

    assert_page(&page, 422, "That code is wrong or has expired.");
    assert_eq!(app.count_rows("users").await, 1);
}

#[tokio::test]
async fn the_deletion_page_does_not_reveal_whether_an_account_exists() {
    let app = TestApp::start().await;
    let page_without_account = request_deletion(&app, EMAIL).await;
    app.expire_code_cooldown().await;
    app.sign_in(EMAIL).await;

    assert_eq!(
        request_deletion(&app, EMAIL).await.text,
        page_without_account.text
    );
}

#[tokio::test]
async fn the_deletion_page_keeps_an_invalid_address_as_text() {
    let app = TestApp::start().await;

    let page = request_deletion(&app, "\"><b>").await;

    assert_page(&page, 422, "Enter an email address");
    assert_page(&page, 422, "value=\"&#34;&#62;&#60;b&#62;\"");
}

#[tokio::test]
async fn the_deletion_page_says_when_to_retry() {
    let app = TestApp::start().await;
    app.receive_code(EMAIL).await;

    let page = submit_form(&app, "/delete-account", &[("email", EMAIL)]).await;

    assert_page(&page, 429, "try again in a minute");
}

#[tokio::test]
async fn the_apple_association_names_the_configured_team() {
    let app = TestApp::start_with(&[("APPLE_TEAM_ID", "TEAM123456")]).await;

    let response = app
        .anonymous
        .get("/.well-known/apple-app-site-association")
        .await;

    assert_eq!(response.headers["content-type"], "application/json");
    assert_eq!(
        response.body["applinks"]["details"],
        json!([{ "appIDs": ["TEAM123456.app.hopmile"], "components": [{ "/": "/invite/*" }] }])
    );
}

#[tokio::test]
async fn the_android_association_lists_the_configured_fingerprints() {
    let app = TestApp::start_with(&[("ANDROID_CERT_FINGERPRINTS", "AA:01,BB:02")]).await;

    assert_eq!(
        app.anonymous
            .get("/.well-known/assetlinks.json")
            .await
            .expect_status(200),
        json!([{
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.hopmile",
                "sha256_cert_fingerprints": ["AA:01", "BB:02"],
            },
        }])
    );
}

#[tokio::test]
async fn associations_that_are_not_configured_are_not_found() {
    let app = TestApp::start().await;

    for name in ["apple-app-site-association", "assetlinks.json"] {
        app.anonymous
            .get(&format!("/.well-known/{name}"))
            .await
            .expect_error(404, "not_found");
    }
}
