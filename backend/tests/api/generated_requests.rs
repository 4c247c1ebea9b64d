//! For every operation in openapi.json, valid requests with one seeded corruption each.

use std::collections::HashMap;

use jsonschema::Validator;
use rand::rngs::StdRng;
use rand::seq::{IndexedRandom, IteratorRandom};
use rand::{RngExt, SeedableRng};
use reqwest::RequestBuilder;
use serde_json::{Map, Value, json};
use url::form_urlencoded::byte_serialize;
use wiremock::MockServer;

use crate::support::fixtures::{
    create_chunk, create_profile, create_route, create_workout, merge_fields,
};
use crate::support::openapi::{DOCUMENT, Operation, list_operations};
use crate::support::{TestApp, TestClient, TestResponse};

const SEED: u64 = 1;
const REQUESTS_PER_INPUT: usize = 15;
const PLACEHOLDER: &str = "<corrupted>";
const RECORD_ID: &str = "5f0c1d0e-8a57-4b0e-9a53-0d6f3c1b7e21";

/// Separated by spaces, since several are not representable as a `Value`.
const INVALID_JSON_VALUES: &str = r#"null true [] {} [null] [[]] {"a":1} 0 -0.0 -1 0.5 2147483647
    2147483648 -2147483649 9223372036854775807 18446744073709551616 1e308 -1e308 1e999 5e-324 NaN
    "" "\t" "1" "\u0000" "a\u0000b" "\ud83c" "🍺" "';--" "a\r\nb" "-200000-01-01T00:00:00Z"
    "+200000-01-01T00:00:00Z" "0000-01-01T00:00:00+23:59" "2016-12-31T23:59:60Z""#;

/// Percent-encoded, and separated by spaces.
const INVALID_PARAMETERS: &str = "0 -1 0.5 90 -180 1e308 NaN inf 2147483648 9223372036854775807
    9223372036854775808 null %00 a%00b %FF %ED%A0%BC %20 %25 %2F %27%3B-- %F0%9F%8D%BA%F0%9F%8D%BA";

fn get_valid_parameter(name: &str) -> &'static str {
    match name {
        "id" => RECORD_ID,
        "code" => "ABCD2345",
        "cursor" | "chunkIndex" => "0",
        "lat" => "51.539",
        "lon" => "-0.04",
        "q" => "ale",
        _ => panic!("add a valid value for the parameter {name}"),
    }
}

fn create_valid_body(operation: &Operation) -> Option<Value> {
    let schema = &operation.definition["requestBody"]["content"]["application/json"]["schema"];
    Some(match schema["$ref"].as_str()?.rsplit('/').next()? {
        "CodeRequest" => json!({ "email": "robin@example.com" }),
        "CodeVerification" => json!({ "email": "robin@example.com", "code": "000000" }),
        "Profile" | "ProfileChanges" => create_profile(),
        "Workout" | "WorkoutChanges" => create_workout(),
        "Route" | "RouteChanges" => create_route(),
        "TrackChunk" => create_chunk(0, 3),
        name => panic!("add a valid body for the schema {name}"),
    })
}

fn list_parameters(operation: &Operation) -> &'static [Value] {
    operation.definition["parameters"]
        .as_array()
        .map_or(&[], Vec::as_slice)
}

fn generate_invalid_parameter(rng: &mut StdRng) -> String {
    match rng.random_range(0..10) {
        0 => String::new(),
        1 => "9".repeat(5000),
        2 => byte_serialize(&rng.random::<[u8; 12]>()).collect(),
        _ => INVALID_PARAMETERS
            .split_whitespace()
            .choose(rng)
            .unwrap()
            .to_owned(),
    }
}

/// Replaces one value, at any depth, with an invalid one.
fn corrupt_body(rng: &mut StdRng, mut body: Value) -> String {
    let mut target = &mut body;
    while (target.is_object() || target.is_array()) && rng.random_bool(0.9) {
        target = match target {
            Value::Object(fields) => fields.values_mut().choose(rng).unwrap(),
            array => array
                .as_array_mut()
                .unwrap()
                .iter_mut()
                .choose(rng)
                .unwrap(),
        };
    }
    *target = json!(PLACEHOLDER);
    let replacement = match rng.random_range(0..20) {
        0 => format!("\"{}\"", "é".repeat(50_000)),
        1 => "[".repeat(10_000) + &"]".repeat(10_000),
        2 => "{\"a\":".repeat(10_000),
        _ => INVALID_JSON_VALUES
            .split_whitespace()
            .choose(rng)
            .unwrap()
            .to_owned(),
    };
    body.to_string()
        .replace(&format!("\"{PLACEHOLDER}\""), &replacement)
}

fn create_path(operation: &Operation, replacement: Option<(&Value, &str)>) -> String {
    let mut path = format!("{}?", operation.path);
    for parameter in list_parameters(operation) {
        let name = parameter["name"].as_str().unwrap();
        let value = match replacement {
            Some((replaced_parameter, value)) if replaced_parameter == parameter => value,
            _ => get_valid_parameter(name),
        };
        path = match parameter["in"].as_str() {
            Some("path") => path.replace(&format!("{{{name}}}"), value),
            _ => format!("{path}{name}={value}&"),
        };
    }
    path
}

/// The first request is valid.
fn generate_requests(
    rng: &mut StdRng,
    user: &TestClient,
    operation: &Operation,
) -> Vec<RequestBuilder> {
    let build_request = |path: &str, content_type: &str, body: String| {
        let request = user.build_request(operation.method.clone(), path);
        request.header("content-type", content_type).body(body)
    };
    let build_json_request =
        |path: &str, body: String| build_request(path, "application/json", body);
    let valid_path = create_path(operation, None);
    let valid_body = create_valid_body(operation);
    let valid_text = valid_body
        .as_ref()
        .map(Value::to_string)
        .unwrap_or_default();

    let mut requests = vec![build_json_request(&valid_path, valid_text.clone())];
    let parameters = list_parameters(operation);
    for _ in 0..parameters.len() * REQUESTS_PER_INPUT * 2 {
        let value = generate_invalid_parameter(rng);
        let path = create_path(operation, Some((parameters.choose(rng).unwrap(), &value)));
        requests.push(build_json_request(&path, valid_text.clone()));
    }
    if let Some(field_count) = valid_body.as_ref().and_then(Value::as_object).map(Map::len) {
        for _ in 0..field_count * REQUESTS_PER_INPUT {
            // A new body has a new id, so that an accepted value reaches the database.
            let body = corrupt_body(rng, create_valid_body(operation).unwrap());
            requests.push(build_json_request(&valid_path, body));
        }
        requests.push(build_json_request(&valid_path, String::new()));
        requests.push(build_json_request(
            &valid_path,
            " ".repeat(2 * 1024 * 1024 + 1),
        ));
        requests.push(build_request(&valid_path, "text/plain", valid_text));
    }
    requests
}

/// Returns `None` for a response that is documented without a body.
fn create_response_validator(operation: &Operation, status: u16) -> Option<Validator> {
    let responses = &operation.definition["responses"];
    let response = responses
        .get(status.to_string())
        .unwrap_or(&responses["default"]);
    let schema = response.get("content")?["application/json"]["schema"].clone();
    let schema = merge_fields(schema, &json!({ "components": DOCUMENT["components"] }));
    Some(
        jsonschema::options()
            .should_validate_formats(true)
            .build(&schema)
            .unwrap(),
    )
}

async fn create_user_with_records(app: &TestApp, email: &str) -> TestClient {
    let user = app.sign_in(email).await;
    let id = json!({ "id": RECORD_ID });
    user.put("/me", &create_profile()).await.expect_status(200);
    user.create("/routes", &merge_fields(create_route(), &id))
        .await;
    let workout_path = user
        .create("/workouts", &merge_fields(create_workout(), &id))
        .await;
    user.put(&format!("{workout_path}/points"), &create_chunk(0, 3))
        .await
        .expect_status(204);
    user
}

#[tokio::test]
async fn every_response_matches_its_schema_and_none_is_500() {
    let untappd = MockServer::start().await;
    let app = TestApp::start_with(&[
        ("UNTAPPD_BASE_URL", &untappd.uri()),
        ("UNTAPPD_CLIENT_ID", "test-id"),
        ("UNTAPPD_CLIENT_SECRET", "test-secret"),
    ])
    .await;
    let rng = &mut StdRng::seed_from_u64(SEED);

    for (index, operation) in list_operations().iter().enumerate() {
        let user = create_user_with_records(&app, &format!("user{index}@example.com")).await;
        let mut validators_by_status = HashMap::new();
        for (request_index, request) in generate_requests(rng, &user, operation)
            .into_iter()
            .enumerate()
        {
            let TestResponse {
                status, text, body, ..
            } = TestResponse::receive(request).await;
            let context = format!(
                "{}, request {request_index}: {status} {text}",
                operation.get_name()
            );

            assert_ne!(status, 500, "{context}");
            assert_ne!(body["code"], "unavailable", "{context}");
            assert!(
                request_index > 0 || status != 422,
                "the valid request is refused: {context}"
            );
            let validator = validators_by_status
                .entry(status)
                .or_insert_with(|| create_response_validator(operation, status));
            match validator {
                Some(validator) => assert!(validator.is_valid(&body), "{context}"),
                None => assert_eq!(text, "", "{context}"),
            }
        }
    }
}
