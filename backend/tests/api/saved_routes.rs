use serde_json::{Value, json};

use crate::support::TestApp;
use crate::support::fixtures::{create_route, create_workout, merge_fields};

fn create_workout_on(route: &Value) -> Value {
    merge_fields(create_workout(), &json!({ "routeId": route["id"] }))
}

#[tokio::test]
async fn post_of_a_stored_id_returns_the_stored_route() {
    let (_app, user) = TestApp::start_signed_in().await;
    let route = create_route();
    user.create("/routes", &route).await;

    let repeated_route = merge_fields(route.clone(), &json!({ "name": "Other" }));

    assert_eq!(
        user.post("/routes", &repeated_route)
            .await
            .expect_status(200),
        route
    );
}

#[tokio::test]
async fn a_renamed_route_is_pulled_again() {
    let (_app, user) = TestApp::start_signed_in().await;
    let route = create_route();
    let path = user.create("/routes", &route).await;
    let cursor = &user.get("/routes?cursor=0").await.body["nextCursor"];
    let changes = json!({ "name": "Canal loop" });

    user.patch(&path, &changes).await.expect_status(200);

    let page = user.get(&format!("/routes?cursor={cursor}")).await.body;
    assert_eq!(page["items"], json!([merge_fields(route, &changes)]));
}

#[tokio::test]
async fn a_name_has_one_to_forty_characters() {
    let (_app, user) = TestApp::start_signed_in().await;
    let path = user.create("/routes", &create_route()).await;

    user.patch(&path, &json!({ "name": "é".repeat(40) }))
        .await
        .expect_status(200);
    user.patch(&path, &json!({ "name": "é".repeat(41) }))
        .await
        .expect_invalid_field("name");
    user.patch(&path, &json!({ "name": "" }))
        .await
        .expect_invalid_field("name");
}

#[tokio::test]
async fn a_route_is_limited_to_ten_thousand_points() {
    let (_app, user) = TestApp::start_signed_in().await;
    let create_route_of = |point_count| {
        merge_fields(
            create_route(),
            &json!({ "polyline": "_ulLnnqC".repeat(point_count) }),
        )
    };

    user.post("/routes", &create_route_of(10_000))
        .await
        .expect_status(201);
    user.post("/routes", &create_route_of(10_001))
        .await
        .expect_invalid_field("polyline");
}

#[tokio::test]
async fn writes_to_a_deleted_route_are_gone() {
    let (_app, user) = TestApp::start_signed_in().await;
    let route = create_route();
    let path = user.create("/routes", &route).await;

    user.delete(&path).await.expect_status(204);

    user.post("/routes", &route).await.expect_error(410, "gone");
    user.patch(&path, &json!({ "name": "Late" }))
        .await
        .expect_error(410, "gone");
}

#[tokio::test]
async fn a_workout_keeps_the_id_of_a_stored_route() {
    let (_app, user) = TestApp::start_signed_in().await;
    let route = create_route();
    user.create("/routes", &route).await;

    let path = user.create("/workouts", &create_workout_on(&route)).await;

    assert_eq!(user.get(&path).await.body["routeId"], route["id"]);
}

#[tokio::test]
async fn the_id_of_an_unknown_route_is_stored_as_null() {
    let (_app, user) = TestApp::start_signed_in().await;
    let route = create_route();
    let workout = create_workout_on(&route);
    let path = format!("/workouts/{}", workout["id"].as_str().unwrap());

    let posted_workout = user.post("/workouts", &workout).await.expect_status(201);
    let patched_workout = user
        .patch(&path, &json!({ "routeId": route["id"] }))
        .await
        .expect_status(200);

    assert_eq!(posted_workout["routeId"], Value::Null);
    assert_eq!(patched_workout["routeId"], Value::Null);
}

#[tokio::test]
async fn deleting_a_route_makes_phones_pull_its_workouts_without_it() {
    let (_app, user) = TestApp::start_signed_in().await;
    let route = create_route();
    let route_path = user.create("/routes", &route).await;
    let workouts = [create_workout_on(&route), create_workout_on(&route)];
    for workout in workouts.iter().chain([&create_workout()]) {
        user.create("/workouts", workout).await;
    }
    let cursor = &user.get("/workouts?cursor=0").await.body["nextCursor"];

    user.delete(&route_path).await.expect_status(204);

    let expected_items = workouts.map(|workout| merge_fields(workout, &json!({ "routeId": null })));
    assert_eq!(
        user.get(&format!("/workouts?cursor={cursor}")).await.body["items"],
        json!(expected_items)
    );
}
