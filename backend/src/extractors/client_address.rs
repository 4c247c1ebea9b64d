use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::request::Parts;
use ipnet::IpNet;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The client's IPv4 address, or its IPv6 /64 network, since one subscriber controls all of that.
pub struct ClientAddress(pub IpNet);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the router is served without ConnectInfo")?;
        let trusted_proxies = &state.config.trusted_proxies;

        // Each proxy appends its peer, so entries left of the first untrusted one can be forged.
        let mut forwarded_addresses = parts
            .headers
            .get_all("x-forwarded-for")
            .iter()
            .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
            .rev()
            .map_while(parse_forwarded_address);
        let mut address = peer.ip().to_canonical();
        while trusted_proxies.iter().any(|proxy| proxy.contains(&address))
            && let Some(forwarded_address) = forwarded_addresses.next()
        {
            address = forwarded_address.to_canonical();
        }

        let prefix_length = if address.is_ipv4() { 32 } else { 64 };
        Ok(Self(IpNet::new_assert(address, prefix_length).trunc()))
    }
}

/// Some load balancers append the client's port.
fn parse_forwarded_address(entry: &[u8]) -> Option<IpAddr> {
    let entry = str::from_utf8(entry).ok()?.trim();
    let address_with_port = entry.parse().map(|address: SocketAddr| address.ip());
    address_with_port.or_else(|_| entry.parse()).ok()
}
