const DOCUMENT_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");

#[test]
fn openapi_json_matches_the_routes() {
    let expected_json = hopmile::openapi::create_document()
        .to_pretty_json()
        .unwrap()
        + "\n";
    if std::env::var_os("UPDATE_OPENAPI").is_some() {
        std::fs::write(DOCUMENT_PATH, &expected_json).unwrap();
    }

    assert!(
        std::fs::read_to_string(DOCUMENT_PATH).unwrap() == expected_json,
        "openapi.json is out of date: run `UPDATE_OPENAPI=1 cargo test --test api openapi`, \
        then `npm run generate:api`"
    );
}
