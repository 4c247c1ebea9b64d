use std::sync::Arc;

use url::Url;

use super::client::{CALL_TIMEOUT, Credentials, UntappdClient};
use super::provider::BeerProvider;

#[derive(clap::Args)]
pub struct UntappdConfig {
    /// Untappd client id. Without it, venues and beer search report that they are not configured.
    #[arg(long, env, requires = "untappd_client_secret")]
    untappd_client_id: Option<String>,

    /// Untappd client secret.
    #[arg(long, env, hide_env_values = true, requires = "untappd_client_id")]
    untappd_client_secret: Option<String>,

    /// The calls per hour that the Untappd key allows, for all instances together.
    #[arg(long, env, default_value_t = 100)]
    pub untappd_hourly_limit: u32,

    /// The root of Untappd's API.
    #[arg(long, env, default_value = "https://api.untappd.com/v4")]
    untappd_base_url: Url,
}

impl UntappdConfig {
    /// Returns `None` when the key is absent or blank.
    pub fn create_provider(&self) -> reqwest::Result<Option<Arc<dyn BeerProvider>>> {
        let credentials = Credentials {
            client_id: self.untappd_client_id.clone().unwrap_or_default(),
            client_secret: self.untappd_client_secret.clone().unwrap_or_default(),
        };
        if credentials.client_id.is_empty() {
            return Ok(None);
        }
        let client = UntappdClient::new(self.untappd_base_url.as_str(), credentials, CALL_TIMEOUT)?;
        Ok(Some(Arc::new(client)))
    }
}
