//! The mock of Untappd, and servers and clients that are pointed at it.

use std::time::Duration;

use hopmile::untappd::{Credentials, Position, UntappdClient};
use serde_json::Value;
use wiremock::matchers::path_regex;
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use crate::support::{TestApp, TestClient};

pub const CLIENT_SECRET: &str = "secret-of-the-mock";

pub const FEED_PATH: &str = "/v4/thepub/local";
pub const VENUE_INFO_PATH: &str = "/v4/venue/info/";
pub const SEARCH_PATH: &str = "/v4/search/beer";

/// Longer than any timeout of the server.
pub const HANG_DURATION: Duration = Duration::from_secs(600);

/// A path without a mounted response gets 404.
pub struct UntappdMock {
    pub server: MockServer,
}

impl UntappdMock {
    pub async fn start() -> Self {
        // A pooled server could receive a late call that belongs to an earlier test.
        let server = MockServer::builder().start().await;
        Self { server }
    }

    pub async fn start_with(path_prefix: &str, response: ResponseTemplate) -> Self {
        let mock = Self::start().await;
        mock.mount(path_prefix, response).await;
        mock
    }

    pub async fn mount(&self, path_prefix: &str, response: ResponseTemplate) {
        Mock::given(path_regex(format!("^{path_prefix}")))
            .respond_with(response)
            .mount(&self.server)
            .await;
    }

    /// Also forgets the calls received so far.
    pub async fn replace(&self, path_prefix: &str, response: ResponseTemplate) {
        self.server.reset().await;
        self.mount(path_prefix, response).await;
    }

    pub async fn list_calls(&self, path_prefix: &str) -> Vec<Request> {
        let mut calls = self.server.received_requests().await.unwrap();
        calls.retain(|call| call.url.path().starts_with(path_prefix));
        calls
    }

    pub async fn count_calls(&self, path_prefix: &str) -> usize {
        self.list_calls(path_prefix).await.len()
    }

    pub fn create_client(&self) -> UntappdClient {
        create_client(&self.server.uri(), Duration::from_secs(30))
    }

    pub async fn start_app(&self) -> TestApp {
        TestApp::start_with(&[
            ("UNTAPPD_BASE_URL", &format!("{}/v4", self.server.uri())),
            ("UNTAPPD_CLIENT_ID", "mock-id"),
            ("UNTAPPD_CLIENT_SECRET", CLIENT_SECRET),
        ])
        .await
    }

    pub async fn start_signed_in_app(&self) -> (TestApp, TestClient) {
        let app = self.start_app().await;
        let user = app.sign_in("a@example.com").await;
        (app, user)
    }
}

pub fn create_client(origin: &str, timeout: Duration) -> UntappdClient {
    let credentials = Credentials {
        client_id: "mock-id".to_owned(),
        client_secret: CLIENT_SECRET.to_owned(),
    };
    UntappdClient::new(&format!("{origin}/v4"), credentials, timeout).unwrap()
}

pub fn format_venues_path(Position { lat, lon }: Position) -> String {
    format!("/venues?lat={lat}&lon={lon}")
}

/// Returns the `name` of each element of a JSON array.
pub fn list_names(items: &Value) -> Vec<&str> {
    let items = items.as_array().unwrap();
    items
        .iter()
        .map(|item| item["name"].as_str().unwrap())
        .collect()
}

/// Moves every time in the cache `age_min` into the past.
pub async fn backdate_cache(app: &TestApp, age_min: i32) {
    sqlx::query(
        "UPDATE untappd_cache
         SET fetched_at = fetched_at - age, used_at = used_at - age, retry_at = retry_at - age
         FROM make_interval(mins => $1) AS age",
    )
    .bind(age_min)
    .execute(&app.db)
    .await
    .unwrap();
}

/// Records `call_count` calls that other users made `age_min` ago.
pub async fn insert_calls(app: &TestApp, purpose: &str, call_count: i32, age_min: i32) {
    sqlx::query(
        "INSERT INTO untappd_calls (purpose, called_at)
         SELECT $1, now() - make_interval(mins => $3) FROM generate_series(1, $2)",
    )
    .bind(purpose)
    .bind(call_count)
    .bind(age_min)
    .execute(&app.db)
    .await
    .unwrap();
}
