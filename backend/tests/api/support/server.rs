use std::collections::BTreeMap;
use std::fs::File;
use std::net::SocketAddr;
use std::path::PathBuf;
use std::process::{Child, Command, ExitStatus};

use serde_json::Value;
use uuid::Uuid;

use super::wait_until;

/// Environment variables by name.
pub type Settings = BTreeMap<String, String>;

/// The production binary, killed when this value is dropped.
pub struct ServerProcess {
    child: Child,
    log_path: PathBuf,
}

impl ServerProcess {
    pub fn spawn(settings: &Settings) -> Self {
        let log_path =
            PathBuf::from(env!("CARGO_TARGET_TMPDIR")).join(format!("{}.log", Uuid::new_v4()));
        let log_file = File::create(&log_path).unwrap();
        let postgres_variables = std::env::vars()
            .filter(|(name, _)| name.starts_with("PG") || name == "HOME" || name == "USER");
        let child = Command::new(env!("CARGO_BIN_EXE_hopmile"))
            .env_clear()
            .envs(postgres_variables)
            .envs(settings)
            .stdout(log_file.try_clone().unwrap())
            .stderr(log_file)
            .spawn()
            .unwrap();
        Self { child, log_path }
    }

    pub async fn start(settings: &Settings) -> Self {
        let mut server = Self::spawn(settings);
        wait_until("the server listens", async || {
            let has_exited = server.child.try_wait().unwrap().is_some();
            assert!(!has_exited, "the server exited: {}", server.get_logs());
            server.find_address().is_some()
        })
        .await;
        server
    }

    pub fn get_address(&self) -> SocketAddr {
        self.find_address().expect("the server is not listening")
    }

    fn find_address(&self) -> Option<SocketAddr> {
        self.get_logs()
            .lines()
            .filter_map(|line| serde_json::from_str::<Value>(line).ok())
            .find(|entry| entry["message"] == "listening")
            .and_then(|entry| entry["address"].as_str()?.parse().ok())
    }

    pub fn get_logs(&self) -> String {
        String::from_utf8_lossy(&std::fs::read(&self.log_path).unwrap()).into_owned()
    }

    pub fn get_process_id(&self) -> u32 {
        self.child.id()
    }

    pub fn send_signal(&self, signal_name: &str) {
        let script = format!("kill -s {signal_name} {}", self.get_process_id());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .unwrap()
                .success()
        );
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until("the server exits", async || {
            self.child.try_wait().unwrap().is_some()
        })
        .await;
        self.child.wait().unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
        if std::thread::panicking() {
            eprintln!("server log: {}", self.log_path.display());
        } else {
            std::fs::remove_file(&self.log_path).unwrap();
        }
    }
}
