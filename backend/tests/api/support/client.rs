use std::time::Duration;

use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

use super::ServerProcess;

/// The app's own timeout: an answer that takes longer is of no use.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(15);

#[derive(Clone)]
pub struct TestClient {
    pub token: Option<String>,
    base_url: String,
    http: reqwest::Client,
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub text: String,
    /// Null if `text` is not JSON.
    pub body: Value,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let text = response.text().await.unwrap();
        let body = serde_json::from_str(&text).unwrap_or_default();
        Self {
            status,
            headers,
            text,
            body,
        }
    }

    /// Asserts the status and returns the body.
    #[track_caller]
    pub fn expect_status(self, expected_status: u16) -> Value {
        assert_eq!(self.status, expected_status, "{}", self.text);
        self.body
    }

    #[track_caller]
    pub fn expect_error(self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.expect_status(expected_status)["code"], expected_code);
    }

    #[track_caller]
    pub fn expect_invalid_field(self, expected_field: &str) {
        assert_eq!(self.body["field"], expected_field, "{}", self.text);
        self.expect_error(422, "invalid_input");
    }
}

impl TestClient {
    pub fn new(server: &ServerProcess) -> Self {
        let builder = reqwest::Client::builder().no_proxy().tls_certs_only([]);
        Self {
            token: None,
            base_url: format!("http://{}", server.get_address()),
            http: builder.timeout(REQUEST_TIMEOUT).build().unwrap(),
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    pub fn with_server(&self, server: &ServerProcess) -> Self {
        Self {
            token: self.token.clone(),
            ..Self::new(server)
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).json(body)).await
    }

    pub async fn put(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PUT, path).json(body)).await
    }

    pub async fn patch(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PATCH, path).json(body)).await
    }

    /// Posts a new workout or route, and returns its path.
    pub async fn create(&self, collection_path: &str, record: &Value) -> String {
        self.post(collection_path, record).await.expect_status(201);
        format!("{collection_path}/{}", record["id"].as_str().unwrap())
    }
}
