//! A validated email address in its canonical form.

use serde::Deserialize;
use validator::ValidateEmail;

const MAX_LENGTH: usize = 254;

/// Trimmed and in lower case, so that each mailbox has one account.
#[derive(Clone, Deserialize)]
#[serde(try_from = "String")]
pub struct EmailAddress(lettre::Address);

#[derive(Debug, thiserror::Error)]
#[error("expected an email address such as name@example.com")]
pub struct InvalidEmailAddress;

impl TryFrom<String> for EmailAddress {
    type Error = InvalidEmailAddress;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let text = text.trim().to_lowercase();
        if text.len() > MAX_LENGTH || !text.validate_email() {
            return Err(InvalidEmailAddress);
        }
        let address: lettre::Address = text.parse().map_err(|_| InvalidEmailAddress)?;
        // Both parsers accept a bare host name and an IP literal, which no public mailbox has.
        let has_top_level_domain = address
            .domain()
            .rsplit_once('.')
            .is_some_and(|(_, label)| label.starts_with(char::is_alphabetic));
        if !has_top_level_domain {
            return Err(InvalidEmailAddress);
        }
        Ok(Self(address))
    }
}

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }
}

impl From<EmailAddress> for lettre::Address {
    fn from(email: EmailAddress) -> Self {
        email.0
    }
}
