//! Integration tests. Each runs the production binary against a PostgreSQL database of its own.

mod openapi;
