//! Settings, read from the environment or the command line.

use std::net::IpAddr;

use ipnet::IpNet;
use url::Url;

use crate::untappd::UntappdConfig;

#[derive(clap::Parser)]
pub struct Config {
    /// PostgreSQL connection URL.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Maximum number of PostgreSQL connections of this instance.
    #[arg(long, env, default_value_t = 10, value_parser = clap::value_parser!(u32).range(1..))]
    pub database_pool_size: u32,

    /// Key for hashing emailed codes: at least 32 characters, the same on every instance.
    #[arg(long, env, hide_env_values = true)]
    pub code_secret: String,

    /// The origin at which users reach this server, for invite links.
    #[arg(long, env)]
    pub public_url: Url,

    /// The address that the public pages give for privacy questions.
    #[arg(long, env)]
    pub contact_email: lettre::Address,

    /// IP address to listen on.
    #[arg(long, env, default_value = "0.0.0.0")]
    pub bind_address: IpAddr,

    /// TCP port to listen on.
    #[arg(long, env, default_value_t = 3000)]
    pub port: u16,

    /// Networks, in CIDR notation, whose X-Forwarded-For header is trusted.
    #[arg(long, env, value_delimiter = ',')]
    pub trusted_proxies: Vec<IpNet>,

    /// Seconds after which a request is answered with 503. The app gives up after 15.
    #[arg(long, env, default_value_t = 12)]
    pub request_timeout_sec: u64,

    /// Codes sent to one email address per minute.
    #[arg(long, env, default_value_t = 1)]
    pub codes_per_minute: u32,

    /// Codes sent to one email address per day.
    #[arg(long, env, default_value_t = 10)]
    pub codes_per_day: u32,

    /// Code requests and verifications from one client address per hour.
    #[arg(long, env, default_value_t = 200)]
    pub client_code_requests_per_hour: u32,

    /// Apple Developer team id, for universal links.
    #[arg(long, env)]
    pub apple_team_id: Option<String>,

    /// SHA-256 fingerprints of the Android signing certificates, for app links.
    #[arg(long, env, value_delimiter = ',')]
    pub android_cert_fingerprints: Vec<String>,

    /// The app's App Store page, linked from the invite page.
    #[arg(long, env)]
    pub app_store_url: Option<Url>,

    /// The app's Google Play page, linked from the invite page.
    #[arg(long, env)]
    pub play_store_url: Option<Url>,

    #[command(flatten)]
    pub untappd: UntappdConfig,
}
