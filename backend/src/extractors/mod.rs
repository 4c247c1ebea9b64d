//! Request extractors. Each rejects with an [`ApiError`](crate::error::ApiError).

mod client_address;
mod input;
mod session;

pub use self::client_address::ClientAddress;
pub use self::input::{JsonBody, PathParam, ValidJson, ValidQuery};
pub use crate::sessions::Session;
