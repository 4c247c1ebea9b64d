//! Venues and beer search, against a mock of Untappd on loopback.

mod bodies;
mod budget;
mod client_failures;
mod client_parsing;
mod faults;
mod job;
mod mock;
mod search;
mod venues;
