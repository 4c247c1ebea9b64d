//! The HTTP client for Untappd's API v4.

use std::time::Duration;

use async_trait::async_trait;
use reqwest::Client;
use reqwest::redirect::Policy;
use serde_json::Value;

use super::geo::Position;
use super::parse::{parse_checkins, parse_envelope, parse_search_results, parse_top_beers};
use super::provider::{BeerProvider, CheckinPage, ListedBeer, ProviderError, RatedBeer};

pub const CALL_TIMEOUT: Duration = Duration::from_secs(4);

/// The largest page of the local feed.
const PAGE_SIZE: u32 = 25;

/// Has no `Debug` implementation, which keeps the secret out of logs.
pub struct Credentials {
    pub client_id: String,
    pub client_secret: String,
}

pub struct UntappdClient {
    http: Client,
    base_url: String,
    credentials: Credentials,
}

impl UntappdClient {
    /// `timeout` covers a whole call, from connecting to the last byte of the body.
    pub fn new(
        base_url: &str,
        credentials: Credentials,
        timeout: Duration,
    ) -> reqwest::Result<Self> {
        let http = Client::builder()
            // Untappd refuses the default user agents of libraries.
            .user_agent(format!("Hopmile ({})", credentials.client_id))
            // A redirect would pass the URL, and the secret in it, on as the referrer.
            .redirect(Policy::none())
            .timeout(timeout)
            .build()?;
        Ok(Self {
            http,
            base_url: base_url.trim_end_matches('/').to_owned(),
            credentials,
        })
    }

    async fn get_json(&self, path: &str, query: &[(&str, String)]) -> Result<Value, ProviderError> {
        let response = self
            .http
            .get(format!("{}{path}", self.base_url))
            .query(&[
                ("client_id", &self.credentials.client_id),
                ("client_secret", &self.credentials.client_secret),
            ])
            .query(query)
            .send()
            .await?;
        let status = response.status().as_u16();
        parse_envelope(status, &response.bytes().await?)
    }
}

#[async_trait]
impl BeerProvider for UntappdClient {
    async fn fetch_checkins(
        &self,
        center: Position,
        radius_km: u32,
        max_id: Option<i64>,
    ) -> Result<CheckinPage, ProviderError> {
        let mut query = vec![
            ("lat", format!("{:.4}", center.lat)),
            ("lng", format!("{:.4}", center.lon)),
            ("radius", radius_km.to_string()),
            ("dist_pref", "km".to_owned()),
            ("limit", PAGE_SIZE.to_string()),
        ];
        // `pagination.next_url` is not followed: it drops the radius and the credentials.
        query.extend(max_id.map(|max_id| ("max_id", max_id.to_string())));
        parse_checkins(&self.get_json("/thepub/local", &query).await?)
    }

    async fn fetch_top_beers(&self, venue_id: i64) -> Result<Vec<RatedBeer>, ProviderError> {
        parse_top_beers(
            &self
                .get_json(&format!("/venue/info/{venue_id}"), &[])
                .await?,
        )
    }

    async fn search_beers(&self, query: &str) -> Result<Vec<ListedBeer>, ProviderError> {
        let query = [("q", query.to_owned()), ("limit", PAGE_SIZE.to_string())];
        parse_search_results(&self.get_json("/search/beer", &query).await?)
    }
}

impl From<reqwest::Error> for ProviderError {
    fn from(error: reqwest::Error) -> Self {
        if error.is_timeout() {
            Self::Timeout
        } else {
            // The URL holds the secret and a position.
            Self::Transport(error.without_url())
        }
    }
}
