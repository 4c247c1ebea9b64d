use std::sync::Arc;

use clap::{CommandFactory, FromArgMatches};
use heck::ToKebabCase;
use hopmile::config::Config;
use hopmile::mail::{SmtpConfig, SmtpMailer};
use hopmile::state::AppState;
use serde_json::json;
use sqlx::postgres::PgPoolOptions;
use sqlx::{AssertSqlSafe, PgPool};

use super::database::TestDatabase;
use super::server::Settings;
use super::smtp::SmtpListener;
use super::{ServerProcess, TestClient, TestResponse};

/// The address that `start_signed_in` uses.
pub const EMAIL: &str = "sam@example.com";

const MAIL_FROM: &str = "Hopmile <hello@hopmile.test>";
const POOL_SIZE: u32 = 4;

/// A server with a database and an SMTP listener of its own.
pub struct TestApp {
    pub server: ServerProcess,
    /// Sends no token.
    pub anonymous: TestClient,
    pub smtp: SmtpListener,
    pub db: PgPool,
    pub settings: Settings,
    pub database: TestDatabase,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    pub async fn start_signed_in() -> (Self, TestClient) {
        let app = Self::start().await;
        let user = app.sign_in(EMAIL).await;
        (app, user)
    }

    pub async fn start_with(overrides: &[(&str, &str)]) -> Self {
        let database = TestDatabase::create().await;
        let smtp = SmtpListener::start().await;
        let pool_size = POOL_SIZE.to_string();
        let defaults = [
            ("DATABASE_URL", database.url.as_str()),
            ("DATABASE_POOL_SIZE", &pool_size),
            ("SMTP_URL", &smtp.url),
            ("MAIL_FROM", MAIL_FROM),
            ("CONTACT_EMAIL", "privacy@hopmile.test"),
            ("CODE_SECRET", "a-test-secret-of-at-least-32-characters"),
            ("PUBLIC_URL", "https://hopmile.test"),
            ("BIND_ADDRESS", "127.0.0.1"),
            ("PORT", "0"),
        ];
        let settings = merge_settings(&merge_settings(&Settings::new(), &defaults), overrides);
        let server = ServerProcess::start(&settings).await;
        let pool_options = PgPoolOptions::new().max_connections(POOL_SIZE);
        Self {
            anonymous: TestClient::new(&server),
            db: pool_options.connect_lazy(database.url.as_str()).unwrap(),
            server,
            smtp,
            settings,
            database,
        }
    }

    /// Starts another instance on the same database.
    pub async fn start_server(&self) -> ServerProcess {
        self.start_server_with(&[]).await
    }

    pub async fn start_server_with(&self, overrides: &[(&str, &str)]) -> ServerProcess {
        ServerProcess::start(&merge_settings(&self.settings, overrides)).await
    }

    /// The state of an instance inside the test process, for calling jobs.
    pub fn create_state(&self) -> AppState {
        // The server process does not inherit this environment, so neither does its configuration.
        let command = Config::command().mut_args(|argument| argument.env(None));
        let arguments = self.settings.iter().filter_map(|(name, value)| {
            let option = name.to_kebab_case();
            let is_known = command
                .get_arguments()
                .any(|known| known.get_long() == Some(&option));
            is_known.then(|| format!("--{option}={value}"))
        });
        let matches = command
            .clone()
            .no_binary_name(true)
            .get_matches_from(arguments);
        let config = Config::from_arg_matches(&matches).unwrap();
        let mailer = SmtpMailer::new(SmtpConfig {
            smtp_url: self.smtp.url.clone(),
            mail_from: MAIL_FROM.parse().unwrap(),
            smtp_timeout_sec: 8,
        });
        let beer_provider = config.untappd.create_provider().unwrap();
        AppState::new(
            config,
            self.db.clone(),
            Arc::new(mailer.unwrap()),
            beer_provider,
        )
        .unwrap()
    }

    pub async fn request_code(&self, email: &str) -> TestResponse {
        self.anonymous
            .post("/auth/request-code", &json!({ "email": email }))
            .await
    }

    pub async fn receive_code(&self, email: &str) -> String {
        self.request_code(email).await.expect_status(204);
        self.smtp.get_latest_code(email)
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        self.anonymous
            .post("/auth/verify", &json!({ "email": email, "code": code }))
            .await
    }

    pub async fn sign_in(&self, email: &str) -> TestClient {
        let code = self.receive_code(email).await;
        let body = self.verify_code(email, &code).await.expect_status(200);
        self.anonymous.with_token(body["token"].as_str().unwrap())
    }

    pub async fn execute_sql(&self, statements: &str) {
        sqlx::raw_sql(AssertSqlSafe(statements))
            .execute(&self.db)
            .await
            .unwrap();
    }

    /// `source` is a table name, optionally followed by a WHERE clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        let statement = AssertSqlSafe(format!("SELECT count(*) FROM {source}"));
        sqlx::query_scalar(statement)
            .fetch_one(&self.db)
            .await
            .unwrap()
    }

    /// Ends the window of the limit of one code a minute.
    pub async fn expire_code_cooldown(&self) {
        self.execute_sql(
            "UPDATE rate_limits SET resets_at = now() WHERE name = 'codes_per_minute'",
        )
        .await;
    }
}

fn merge_settings(settings: &Settings, overrides: &[(&str, &str)]) -> Settings {
    let overrides = overrides
        .iter()
        .map(|(name, value)| (name.to_string(), value.to_string()));
    settings.clone().into_iter().chain(overrides).collect()
}
