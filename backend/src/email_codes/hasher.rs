//! Keyed Argon2id hashing of emailed codes.

use std::sync::{Arc, Mutex, PoisonError};

use anyhow::Context;
use argon2::{Algorithm, Argon2, Block, Params, Version};
use base64::prelude::{BASE64_STANDARD, Engine};
use tokio::sync::Semaphore;

const MIN_SECRET_LENGTH: usize = 32;

/// OWASP lists these as equal in strength to the default of 19 MiB and 2 iterations.
const MEMORY_KIB: u32 = 7 * 1024;
const ITERATION_COUNT: u32 = 5;
/// Each hash occupies a core and `MEMORY_KIB`.
const MAX_CONCURRENT_HASHES: usize = 2;

pub struct CodeHasher {
    secret: String,
    semaphore: Arc<Semaphore>,
    /// Argon2's working memory. Allocated for each hash, it fragments glibc's heap to over 1 GB.
    idle_buffers: Mutex<Vec<Vec<Block>>>,
}

impl CodeHasher {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        anyhow::ensure!(
            secret.len() >= MIN_SECRET_LENGTH,
            "CODE_SECRET must have at least {MIN_SECRET_LENGTH} characters, got {}",
            secret.len()
        );
        Ok(Self {
            secret: secret.to_owned(),
            semaphore: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
            idle_buffers: Mutex::default(),
        })
    }

    /// Returns `<salt>$<digest>`.
    pub async fn hash_code(self: &Arc<Self>, code: String) -> anyhow::Result<String> {
        let salt = BASE64_STANDARD.encode(rand::random::<[u8; 16]>());
        let digest = self.calculate_digest(code, salt.clone()).await?;
        Ok(format!("{salt}${digest}"))
    }

    pub async fn verify_code(
        self: &Arc<Self>,
        code: String,
        code_hash: &str,
    ) -> anyhow::Result<bool> {
        let (salt, digest) = code_hash.split_once('$').context("code_hash has no salt")?;
        // The comparison's timing reveals nothing, since a client cannot compute a keyed digest.
        Ok(self.calculate_digest(code, salt.to_owned()).await? == digest)
    }

    async fn calculate_digest(
        self: &Arc<Self>,
        code: String,
        salt: String,
    ) -> anyhow::Result<String> {
        let permit = self.semaphore.clone().acquire_owned().await?;
        let hasher = self.clone();
        tokio::task::spawn_blocking(move || {
            // The task outlives a cancelled request, so it must own the permit.
            let _permit = permit;
            hasher.run_argon2(&code, &salt)
        })
        .await?
    }

    fn run_argon2(&self, code: &str, salt: &str) -> anyhow::Result<String> {
        let argon2 = Argon2::new_with_secret(
            self.secret.as_bytes(),
            Algorithm::Argon2id,
            Version::V0x13,
            Params::new(MEMORY_KIB, ITERATION_COUNT, 1, None)?,
        )?;
        let lock_buffers = || {
            self.idle_buffers
                .lock()
                .unwrap_or_else(PoisonError::into_inner)
        };
        let mut buffer = lock_buffers().pop().unwrap_or_default();
        buffer.resize(argon2.params().block_count(), Block::new());

        let mut digest = [0; Params::DEFAULT_OUTPUT_LEN];
        argon2.hash_password_into_with_memory(
            code.as_bytes(),
            salt.as_bytes(),
            &mut digest,
            &mut buffer,
        )?;
        lock_buffers().push(buffer);
        Ok(BASE64_STANDARD.encode(digest))
    }
}
