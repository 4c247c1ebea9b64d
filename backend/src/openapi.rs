//! The OpenAPI document, from which the app's types are generated.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, ResponseBuilder};

use crate::error::ApiError;
use crate::routes;

#[derive(OpenApi)]
#[openapi(
    info(title = "Hopmile API"),
    components(schemas(ApiError)),
    security(("bearer" = []))
)]
struct BaseDocument;

pub fn create_document() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(routes::create_router().into_openapi());
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let error_content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
    let error_response = ResponseBuilder::new()
        .description("An error, identified by `code`")
        .content("application/json", error_content)
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}
