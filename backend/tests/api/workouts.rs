use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::TestApp;
use crate::support::fixtures::{create_workout, merge_fields};

#[tokio::test]
async fn get_returns_the_workout_as_posted() {
    let (_app, user) = TestApp::start_signed_in().await;
    let workout = create_workout();

    let path = user.create("/workouts", &workout).await;

    assert_eq!(user.get(&path).await.expect_status(200), workout);
}

#[tokio::test]
async fn post_of_a_stored_id_returns_the_stored_workout() {
    let (_app, user) = TestApp::start_signed_in().await;
    let workout = create_workout();
    user.create("/workouts", &workout).await;

    let repeated_workout = merge_fields(workout.clone(), &json!({ "calories": 1 }));

    assert_eq!(
        user.post("/workouts", &repeated_workout)
            .await
            .expect_status(200),
        workout
    );
}

#[tokio::test]
async fn simultaneous_posts_of_one_id_store_one_workout() {
    let (app, user) = TestApp::start_signed_in().await;
    let workout = create_workout();

    let responses = join_all((0..5).map(|_| user.post("/workouts", &workout))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 200, 200, 200, 201]);
    assert_eq!(app.count_rows("workouts").await, 1);
}

#[tokio::test]
async fn post_accepts_the_times_of_a_wrong_clock() {
    let (_app, user) = TestApp::start_signed_in().await;
    let times =
        json!({ "startedAt": "2099-01-01T00:00:00.000Z", "endedAt": "1970-01-01T00:00:00.000Z" });

    user.post("/workouts", &merge_fields(create_workout(), &times))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn post_accepts_the_largest_values_that_the_app_produces() {
    let (_app, user) = TestApp::start_signed_in().await;
    // The first three are those of frontend/domain/serverLimits.ts.
    let values = json!({
        "durationSec": 10_000_000, "distanceM": 100_000_000, "calories": 100_000,
        "beersEarned": 10_000.0, "utcOffsetMin": 840, "weightKgSnapshot": 250.0,
        "beerNameSnapshot": "🍺".repeat(200), "beerKcalSnapshot": 1000, "avgHr": 250, "maxHr": 250,
        "pointCount": 100_000,
    });

    user.post("/workouts", &merge_fields(create_workout(), &values))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn post_counts_notes_in_characters() {
    let (_app, user) = TestApp::start_signed_in().await;
    let workout = merge_fields(create_workout(), &json!({ "notes": "🍺".repeat(2000) }));

    user.post("/workouts", &workout).await.expect_status(201);
}

#[tokio::test]
async fn post_names_the_invalid_field() {
    let (_app, user) = TestApp::start_signed_in().await;

    for (field, value) in [
        ("id", json!("42")),
        ("type", json!("swim")),
        ("startedAt", json!("0001-01-01T00:00:00Z")),
        ("endedAt", json!("yesterday")),
        ("durationSec", json!(0)),
        ("durationSec", json!(1800.5)),
        ("calories", json!(100_001)),
        ("best1kSec", json!(-1)),
        ("best10kSec", json!(-1)),
        ("notes", json!("a".repeat(2001))),
        ("notes", json!("a\0b")),
        ("previewPolylines", json!(["not a polyline"])),
        ("previewPolylines", json!(["?".repeat(8001)])),
        ("pointCount", json!(100_001)),
    ] {
        let workout = merge_fields(create_workout(), &json!({ field: value }));
        user.post("/workouts", &workout)
            .await
            .expect_invalid_field(field);
    }
}

#[tokio::test]
async fn post_names_a_missing_field() {
    let (_app, user) = TestApp::start_signed_in().await;
    let mut workout = create_workout();
    workout.as_object_mut().unwrap().remove("durationSec");

    user.post("/workouts", &workout)
        .await
        .expect_invalid_field("durationSec");
}

#[tokio::test]
async fn patch_changes_every_editable_field() {
    let (_app, user) = TestApp::start_signed_in().await;
    let workout = create_workout();
    let path = user.create("/workouts", &workout).await;
    let changes = json!({
        "type": "rowing", "startedAt": "2026-04-02T10:00:00.000Z",
        "endedAt": "2026-04-02T10:20:00.000Z", "utcOffsetMin": 60, "durationSec": 1200,
        "distanceM": 4000, "calories": 300, "caloriesSource": "machine", "beersEarned": 2.0,
        "avgHr": 140, "maxHr": 160, "notes": "Edited",
    });

    user.patch(&path, &changes).await.expect_status(200);

    assert_eq!(user.get(&path).await.body, merge_fields(workout, &changes));
}

#[tokio::test]
async fn patch_clears_a_null_field_and_keeps_absent_ones() {
    let (_app, user) = TestApp::start_signed_in().await;
    let workout = create_workout();
    let path = user.create("/workouts", &workout).await;
    let changes = json!({ "notes": null });

    user.patch(&path, &changes).await.expect_status(200);

    assert_eq!(user.get(&path).await.body, merge_fields(workout, &changes));
}

#[tokio::test]
async fn patch_applies_the_limits_of_post() {
    let (_app, user) = TestApp::start_signed_in().await;
    let path = user.create("/workouts", &create_workout()).await;

    for calories in [json!(-1), json!(null)] {
        user.patch(&path, &json!({ "calories": calories }))
            .await
            .expect_invalid_field("calories");
    }
}

#[tokio::test]
async fn a_deleted_workout_is_not_found() {
    let (_app, user) = TestApp::start_signed_in().await;
    let path = user.create("/workouts", &create_workout()).await;

    user.delete(&path).await.expect_status(204);

    user.get(&path).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn writes_to_a_deleted_workout_are_gone() {
    let (_app, user) = TestApp::start_signed_in().await;
    let workout = create_workout();
    let path = user.create("/workouts", &workout).await;

    user.delete(&path).await.expect_status(204);

    user.post("/workouts", &workout)
        .await
        .expect_error(410, "gone");
    user.patch(&path, &json!({ "notes": "Late" }))
        .await
        .expect_error(410, "gone");
}

#[tokio::test]
async fn a_delete_that_arrives_before_the_post_wins() {
    let (_app, user) = TestApp::start_signed_in().await;
    let id = Uuid::new_v4();

    user.delete(&format!("/workouts/{id}"))
        .await
        .expect_status(204);

    let workout = merge_fields(create_workout(), &json!({ "id": id }));
    user.post("/workouts", &workout)
        .await
        .expect_error(410, "gone");
}

#[tokio::test]
async fn a_malformed_path_id_is_named() {
    let (_app, user) = TestApp::start_signed_in().await;

    user.get("/workouts/42").await.expect_invalid_field("id");
}
