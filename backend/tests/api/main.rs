//! Integration tests. Each runs the production binary against a PostgreSQL database of its own.

mod account;
mod auth;
mod authorization;
mod faults;
mod generated_requests;
mod imports;
mod instances;
mod invites;
mod jobs;
mod openapi;
mod pages;
mod points;
mod process;
mod pull;
mod rate_limits;
mod saved_routes;
mod support;
mod untappd;
mod workouts;
