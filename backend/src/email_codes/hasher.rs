//! Keyed Argon2 hashing of emailed codes.

use std::sync::Arc;

use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use argon2::{Algorithm, Argon2, Params, Version};
use tokio::sync::Semaphore;

const MIN_SECRET_LENGTH: usize = 32;

/// Each hash occupies a core and 19 MiB.
const MAX_CONCURRENT_HASHES: usize = 2;

#[derive(Clone)]
pub struct CodeHasher {
    secret: Arc<str>,
    semaphore: Arc<Semaphore>,
}

impl CodeHasher {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        anyhow::ensure!(
            secret.len() >= MIN_SECRET_LENGTH,
            "CODE_SECRET must have at least {MIN_SECRET_LENGTH} characters, got {}",
            secret.len()
        );
        Ok(Self {
            secret: secret.into(),
            semaphore: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
        })
    }

    pub async fn hash_code(&self, code: String) -> anyhow::Result<String> {
        self.run_blocking(move |argon2| Ok(argon2.hash_password(code.as_bytes())?.to_string()))
            .await
    }

    pub async fn verify_code(&self, code: String, code_hash: String) -> anyhow::Result<bool> {
        self.run_blocking(move |argon2| {
            let code_hash = PasswordHash::new(&code_hash)?;
            Ok(argon2.verify_password(code.as_bytes(), &code_hash).is_ok())
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        operation: impl FnOnce(Argon2) -> anyhow::Result<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.semaphore.clone().acquire_owned().await?;
        let secret = self.secret.clone();
        tokio::task::spawn_blocking(move || {
            // The task outlives a cancelled request, so it must own the permit.
            let _permit = permit;
            operation(Argon2::new_with_secret(
                secret.as_bytes(),
                Algorithm::default(),
                Version::default(),
                Params::default(),
            )?)
        })
        .await?
    }
}
