//! The test harness. The benchmarks use its database, server process and SMTP listener too.

mod app;
mod client;
mod database;
pub mod fixtures;
pub mod openapi;
mod proxy;
mod server;
mod smtp;

use std::time::Duration;

pub use self::app::{EMAIL, TestApp};
pub use self::client::{TestClient, TestResponse};
pub use self::proxy::{DatabaseProxy, ProxyMode};
pub use self::server::ServerProcess;
pub use self::smtp::SmtpMode;

pub async fn wait_until(description: &str, mut is_satisfied: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !is_satisfied().await {
            tokio::time::sleep(Duration::from_millis(25)).await;
        }
    };
    let result = tokio::time::timeout(Duration::from_secs(60), polling).await;
    assert!(result.is_ok(), "timed out waiting until {description}");
}
