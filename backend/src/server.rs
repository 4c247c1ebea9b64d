//! The process's life cycle: listening, scheduled jobs and graceful shutdown.

use std::net::SocketAddr;

use anyhow::Context;
use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

use crate::jobs;
use crate::state::AppState;

/// Reads `RUST_LOG`, and falls back to `default_directives`.
pub fn create_log_filter(default_directives: &str) -> EnvFilter {
    EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new(default_directives))
}

/// Serves `app` until SIGINT or SIGTERM, then finishes the requests in progress.
pub async fn serve(app: Router, state: AppState) -> anyhow::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let shutdown_signal = async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
    };

    let address = SocketAddr::new(state.config.bind_address, state.config.port);
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {address}; set PORT to a free port"))?;
    let mut scheduler = jobs::start_scheduler(&state).await?;
    tracing::info!(address = %listener.local_addr()?, "listening");

    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = app.into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(shutdown_signal)
        .await?;
    Ok(scheduler.shutdown().await?)
}
