use std::io;

use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

#[derive(Clone, Copy, PartialEq)]
pub enum ProxyMode {
    Forward,
    /// Closes open and new connections, as a restarting PostgreSQL does.
    Close,
    /// Keeps open and new connections silent for good, as a host that has lost power does.
    Hang,
}

/// A loopback TCP proxy in front of PostgreSQL, so that a test can break its own connections.
pub struct DatabaseProxy {
    pub url: Url,
    mode: watch::Sender<ProxyMode>,
}

impl DatabaseProxy {
    pub async fn start(database_url: &Url) -> Self {
        let host = database_url.host_str().unwrap();
        let target = format!("{host}:{}", database_url.port().unwrap_or(5432));
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = database_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();

        let (mode, mode_receiver) = watch::channel(ProxyMode::Forward);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(handle_connection(
                    client,
                    target.clone(),
                    mode_receiver.clone(),
                ));
            }
        });
        Self { url, mode }
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }
}

async fn handle_connection(
    mut client: TcpStream,
    target: String,
    mut mode: watch::Receiver<ProxyMode>,
) {
    let should_hang = tokio::select! {
        biased;
        fault = mode.wait_for(|mode| *mode != ProxyMode::Forward) => {
            fault.is_ok_and(|mode| *mode == ProxyMode::Hang)
        }
        _ = forward_bytes(&mut client, &target) => false,
    };
    if should_hang {
        std::future::pending::<()>().await;
    }
}

async fn forward_bytes(client: &mut TcpStream, target: &str) -> io::Result<(u64, u64)> {
    let mut server = TcpStream::connect(target).await?;
    client.set_nodelay(true)?;
    server.set_nodelay(true)?;
    tokio::io::copy_bidirectional(client, &mut server).await
}
