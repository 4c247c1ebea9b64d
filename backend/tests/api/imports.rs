//! Two phones can import one workout under different ids before either has synced.

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::TestApp;
use crate::support::fixtures::{create_workout, merge_fields};

/// Each call gives the same workout a new id.
fn create_import(origin: &str) -> Value {
    merge_fields(
        create_workout(),
        &json!({ "origin": origin, "notes": null }),
    )
}

#[tokio::test]
async fn second_import_is_gone_and_not_stored() {
    let (app, user) = TestApp::start_signed_in().await;

    for origin in ["gpx", "health"] {
        user.create("/workouts", &create_import(origin)).await;
        user.post("/workouts", &create_import(origin))
            .await
            .expect_status(410);
    }

    assert_eq!(app.count_rows("workouts").await, 2);
}

#[tokio::test]
async fn simultaneous_imports_store_one_workout() {
    let (app, user) = TestApp::start_signed_in().await;
    let imports: Vec<_> = (0..5).map(|_| create_import("gpx")).collect();

    join_all(imports.iter().map(|import| user.post("/workouts", import))).await;

    assert_eq!(app.count_rows("workouts").await, 1);
}

#[tokio::test]
async fn repeated_post_of_an_import_returns_it() {
    let (_app, user) = TestApp::start_signed_in().await;
    let import = create_import("gpx");
    user.create("/workouts", &import).await;

    assert_eq!(
        user.post("/workouts", &import).await.expect_status(200),
        import
    );
}

#[tokio::test]
async fn edited_second_import_is_stored() {
    let (_app, user) = TestApp::start_signed_in().await;
    user.create("/workouts", &create_import("health")).await;

    for changes in [
        json!({ "notes": "Windy" }),
        json!({ "caloriesSource": "machine" }),
        json!({ "endedAt": "2026-03-01T08:30:00.000Z" }),
    ] {
        user.post(
            "/workouts",
            &merge_fields(create_import("health"), &changes),
        )
        .await
        .expect_status(201);
    }
}

#[tokio::test]
async fn deleted_import_can_be_imported_again() {
    let (_app, user) = TestApp::start_signed_in().await;
    let path = user.create("/workouts", &create_import("gpx")).await;
    user.delete(&path).await.expect_status(204);

    user.post("/workouts", &create_import("gpx"))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn manual_workouts_with_the_same_times_are_both_stored() {
    let (_app, user) = TestApp::start_signed_in().await;
    user.create("/workouts", &create_import("manual")).await;

    user.post("/workouts", &create_import("manual"))
        .await
        .expect_status(201);
}
