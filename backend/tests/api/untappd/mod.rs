//! Venues and beer search, against a mock of Untappd on loopback.
