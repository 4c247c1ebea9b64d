use std::sync::LazyLock;

use reqwest::Method;
use serde_json::Value;

pub static DOCUMENT: LazyLock<Value> =
    LazyLock::new(|| serde_json::from_str(include_str!("../../../openapi.json")).unwrap());

pub struct Operation {
    pub method: Method,
    pub path: &'static str,
    pub definition: &'static Value,
}

impl Operation {
    /// Such as `GET /workouts/{id}`.
    pub fn get_name(&self) -> String {
        format!("{} {}", self.method, self.path)
    }
}

pub fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, definitions) in DOCUMENT["paths"].as_object().unwrap() {
        for (method, definition) in definitions.as_object().unwrap() {
            let method = method.to_uppercase().parse().unwrap();
            operations.push(Operation {
                method,
                path,
                definition,
            });
        }
    }
    operations
}
