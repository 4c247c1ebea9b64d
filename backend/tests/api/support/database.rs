use sqlx::{AssertSqlSafe, Connection, PgConnection};
use url::Url;
use uuid::Uuid;

/// An empty database on the PostgreSQL server at `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("hopmile_test_{}", Uuid::new_v4().simple());
        execute_on_server(format!("CREATE DATABASE {name}")).await;
        Self {
            url: get_database_url(&name),
            name,
        }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and a runtime cannot be nested in the test's thread.
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build();
            runtime.unwrap().block_on(execute_on_server(statement));
        });
        if thread.join().is_err() {
            eprintln!("cannot drop the database {}", self.name);
        }
    }
}

fn get_database_url(name: &str) -> Url {
    let server_url = std::env::var("DATABASE_URL").unwrap_or("postgres://localhost".to_owned());
    let mut url: Url = server_url.parse().expect("DATABASE_URL must be a URL");
    url.set_path(name);
    url
}

async fn execute_on_server(statement: String) {
    let mut connection = PgConnection::connect(get_database_url("postgres").as_str())
        .await
        .expect("PostgreSQL must be running on localhost:5432 or at DATABASE_URL");
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
