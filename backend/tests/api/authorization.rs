use serde_json::json;

use crate::support::fixtures::{create_chunk, create_route, create_workout, merge_fields};
use crate::support::openapi::list_operations;
use crate::support::{TestApp, TestClient, TestResponse};

const PUBLIC_OPERATIONS: [&str; 3] = [
    "POST /auth/request-code",
    "POST /auth/verify",
    "GET /health",
];

/// The operations in openapi.json that do not answer `client` with 401.
async fn find_accessible_operations(client: &TestClient) -> Vec<String> {
    let mut names = Vec::new();
    for operation in list_operations() {
        let path = operation.path.replace(['{', '}'], "");
        let response =
            TestResponse::receive(client.build_request(operation.method.clone(), &path)).await;
        if response.status != 401 {
            names.push(operation.get_name());
        }
    }
    names
}

/// Reads and edits a workout and a route, and returns the status and text of each response.
async fn access_records(
    user: &TestClient,
    workout_path: &str,
    route_path: &str,
) -> Vec<(u16, String)> {
    let responses = [
        user.get(workout_path).await,
        user.patch(workout_path, &json!({ "notes": "Changed" }))
            .await,
        user.get(&format!("{workout_path}/points?chunkIndex=0"))
            .await,
        user.put(&format!("{workout_path}/points"), &create_chunk(0, 1))
            .await,
        user.patch(route_path, &json!({ "name": "Changed" })).await,
        user.get("/workouts?cursor=0").await,
        user.get("/routes?cursor=0").await,
    ];
    responses
        .map(|response| (response.status, response.text))
        .into()
}

#[tokio::test]
async fn only_the_public_operations_work_without_a_token() {
    let app = TestApp::start().await;

    assert_eq!(
        find_accessible_operations(&app.anonymous).await,
        PUBLIC_OPERATIONS
    );
}

#[tokio::test]
async fn only_the_public_operations_work_with_an_unknown_token() {
    let (app, _user) = TestApp::start_signed_in().await;

    assert_eq!(
        find_accessible_operations(&app.anonymous.with_token("unknown")).await,
        PUBLIC_OPERATIONS
    );
}

#[tokio::test]
async fn another_users_id_is_indistinguishable_from_a_missing_one() {
    let (app, owner) = TestApp::start_signed_in().await;
    let other_user = app.sign_in("alex@example.com").await;
    let (workout, route) = (create_workout(), create_route());
    let workout_path = format!("/workouts/{}", workout["id"].as_str().unwrap());
    let route_path = format!("/routes/{}", route["id"].as_str().unwrap());
    let responses_for_missing_ids = access_records(&other_user, &workout_path, &route_path).await;

    owner.create("/workouts", &workout).await;
    owner.create("/routes", &route).await;
    owner
        .put(&format!("{workout_path}/points"), &create_chunk(0, 3))
        .await
        .expect_status(204);
    assert_eq!(
        access_records(&other_user, &workout_path, &route_path).await,
        responses_for_missing_ids
    );

    owner.delete(&workout_path).await;
    owner.delete(&route_path).await;
    assert_eq!(
        access_records(&other_user, &workout_path, &route_path).await,
        responses_for_missing_ids
    );
}

#[tokio::test]
async fn writes_under_another_users_ids_leave_that_users_records_unchanged() {
    let (app, owner) = TestApp::start_signed_in().await;
    let other_user = app.sign_in("alex@example.com").await;
    let (route, chunk) = (create_route(), create_chunk(0, 3));
    let workout = merge_fields(create_workout(), &json!({ "routeId": route["id"] }));
    let route_path = owner.create("/routes", &route).await;
    let workout_path = owner.create("/workouts", &workout).await;
    owner
        .put(&format!("{workout_path}/points"), &chunk)
        .await
        .expect_status(204);

    other_user.create("/routes", &route).await;
    other_user.create("/workouts", &workout).await;
    access_records(&other_user, &workout_path, &route_path).await;
    other_user.delete(&route_path).await.expect_status(204);
    other_user.delete(&workout_path).await.expect_status(204);

    assert_eq!(
        owner.get("/workouts?cursor=0").await.body["items"],
        json!([workout])
    );
    assert_eq!(
        owner.get("/routes?cursor=0").await.body["items"],
        json!([route])
    );
    assert_eq!(
        owner
            .get(&format!("{workout_path}/points?chunkIndex=0"))
            .await
            .body,
        chunk
    );
}

#[tokio::test]
async fn a_workout_cannot_refer_to_another_users_route() {
    let (app, owner) = TestApp::start_signed_in().await;
    let route = create_route();
    owner.create("/routes", &route).await;
    let workout = merge_fields(create_workout(), &json!({ "routeId": route["id"] }));

    let response = app
        .sign_in("alex@example.com")
        .await
        .post("/workouts", &workout)
        .await;

    assert_eq!(response.expect_status(201)["routeId"], json!(null));
}
