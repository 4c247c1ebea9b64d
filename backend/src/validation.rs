//! Shared input rules, and the conversion of `validator` errors to API errors.

use heck::ToLowerCamelCase;
use serde::{Deserialize, Deserializer};
use validator::{ValidationError, ValidationErrors, ValidationErrorsKind};

use crate::error::ApiError;

/// `requirement` completes a sentence that starts with the field's name.
pub fn create_error(requirement: impl Into<String>) -> ValidationError {
    ValidationError::new("invalid").with_message(requirement.into().into())
}

/// PostgreSQL cannot store U+0000 in text.
pub fn reject_nul(text: &str) -> Result<(), ValidationError> {
    if text.contains('\0') {
        return Err(create_error("must not contain NUL"));
    }
    Ok(())
}

pub fn validate_polyline(polyline: &str) -> Result<(), ValidationError> {
    if polyline.bytes().all(|byte| (b'?'..=b'~').contains(&byte)) {
        return Ok(());
    }
    Err(create_error("must be in the encoded polyline format"))
}

/// Deserializes a PATCH field, which is `None` only when absent. `null` becomes `Some(None)` for
/// a nullable field and is an error for any other.
pub fn deserialize_present<'de, D, T>(deserializer: D) -> Result<Option<T>, D::Error>
where
    D: Deserializer<'de>,
    T: Deserialize<'de>,
{
    T::deserialize(deserializer).map(Some)
}

impl From<ValidationErrors> for ApiError {
    fn from(errors: ValidationErrors) -> Self {
        let (field, requirement) = find_first_error(&errors).unwrap_or_default();
        let message = format!("{field} {requirement}");
        Self::invalid_input(field, message)
    }
}

/// Returns the JSON path and the requirement of the alphabetically first invalid field.
fn find_first_error(errors: &ValidationErrors) -> Option<(String, String)> {
    let (name, kind) = errors.errors().iter().min_by_key(|(name, _)| *name)?;
    let field = name.to_lower_camel_case();
    let nested_errors = match kind {
        ValidationErrorsKind::Field(errors) => {
            return Some((field, describe_requirement(errors.first()?)));
        }
        ValidationErrorsKind::Struct(errors) => errors,
        ValidationErrorsKind::List(errors_by_index) => errors_by_index.values().next()?,
    };
    let (nested_field, requirement) = find_first_error(nested_errors)?;
    Some((format!("{field}.{nested_field}"), requirement))
}

fn describe_requirement(error: &ValidationError) -> String {
    if let Some(message) = &error.message {
        return message.to_string();
    }
    let bounds = match (error.params.get("min"), error.params.get("max")) {
        (Some(min), Some(max)) => format!("between {min} and {max}"),
        (Some(min), None) => format!("at least {min}"),
        (None, Some(max)) => format!("at most {max}"),
        (None, None) => return format!("fails the {} rule", error.code),
    };
    match error.params.get("value") {
        Some(value) if error.code == "range" => format!("must be {bounds}, got {value}"),
        _ => format!("length must be {bounds}"),
    }
}
