//! Outgoing mail.

use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use crate::email_address::EmailAddress;

pub struct Mail {
    pub to: EmailAddress,
    pub subject: String,
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send(&self, mail: Mail) -> anyhow::Result<()>;
}

#[derive(clap::Args)]
pub struct SmtpConfig {
    /// `smtps://user:password@host`, or `smtp://user:password@host:587?tls=required`.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// The sender of emailed codes, such as `Hopmile <hello@example.com>`.
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Seconds to wait for the SMTP server to accept a message.
    #[arg(long, env, default_value_t = 8)]
    pub smtp_timeout_sec: u64,
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
    timeout: Duration,
}

impl SmtpMailer {
    pub fn new(config: SmtpConfig) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is not an SMTP URL")?
            .build();
        Ok(Self {
            transport,
            from: config.mail_from,
            timeout: Duration::from_secs(config.smtp_timeout_sec),
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, mail: Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .message_id(None)
            .from(self.from.clone())
            .to(Mailbox::new(None, mail.to.into()))
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        // lettre's own timeout does not cover a server that accepts and then stays silent.
        tokio::time::timeout(self.timeout, self.transport.send(message))
            .await
            .context("the SMTP server did not answer within SMTP_TIMEOUT_SEC")??;
        Ok(())
    }
}
