//! The Hopmile API server. `src/main.rs` and `dev/main.rs` are its two entry points.

pub mod accounts;
pub mod app;
pub mod config;
pub mod database;
pub mod email_address;
pub mod email_codes;
pub mod error;
pub mod extractors;
pub mod jobs;
pub mod mail;
pub mod openapi;
pub mod pages;
pub mod rate_limit;
pub mod revisions;
pub mod routes;
pub mod server;
pub mod sessions;
pub mod state;
pub mod timestamp;
pub mod untappd;
pub mod validation;
