use serde_json::json;

use crate::support::fixtures::{create_chunk, create_workout, merge_fields};
use crate::support::{TestApp, TestClient};

/// Also returns the path of a new workout.
async fn start_with_workout() -> (TestApp, TestClient, String) {
    let (app, user) = TestApp::start_signed_in().await;
    let path = user.create("/workouts", &create_workout()).await;
    (app, user, path)
}

#[tokio::test]
async fn a_four_hour_track_with_a_repeated_chunk_is_stored_exactly() {
    let (_app, user, path) = start_with_workout().await;
    let chunks = [
        create_chunk(0, 5000),
        create_chunk(1, 5000),
        create_chunk(2, 4400),
    ];

    for index in [0, 1, 1, 2] {
        user.put(&format!("{path}/points"), &chunks[index])
            .await
            .expect_status(204);
    }

    for (index, chunk) in chunks.iter().enumerate() {
        let response = user.get(&format!("{path}/points?chunkIndex={index}")).await;
        assert!(response.body == *chunk, "chunk {index} differs");
    }
}

#[tokio::test]
async fn a_chunk_that_has_not_arrived_is_not_found() {
    let (_app, user, path) = start_with_workout().await;
    user.put(&format!("{path}/points"), &create_chunk(0, 3))
        .await
        .expect_status(204);

    user.get(&format!("{path}/points?chunkIndex=1"))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn a_track_is_limited_to_twenty_chunks() {
    let (_app, user, path) = start_with_workout().await;
    let points_path = format!("{path}/points");

    user.put(&points_path, &create_chunk(19, 3))
        .await
        .expect_status(204);
    user.put(&points_path, &create_chunk(20, 3))
        .await
        .expect_invalid_field("chunkIndex");
}

#[tokio::test]
async fn a_chunk_is_limited_to_five_thousand_points() {
    let (_app, user, path) = start_with_workout().await;

    user.put(&format!("{path}/points"), &create_chunk(0, 5001))
        .await
        .expect_invalid_field("timestampsMs");
}

#[tokio::test]
async fn put_names_the_invalid_array_or_element() {
    let (_app, user, path) = start_with_workout().await;

    for (changes, expected_field) in [
        (json!({ "altitudesM": [1, 2] }), "altitudesM"),
        (json!({ "lats": [0, 90.1, 0] }), "lats[1]"),
        (json!({ "lons": [0, 0, null] }), "lons[2]"),
        (json!({ "accuraciesM": [-1, 5, 5] }), "accuraciesM[0]"),
        (json!({ "timestampsMs": [0, 1, 1e300] }), "timestampsMs[2]"),
    ] {
        let chunk = merge_fields(create_chunk(0, 3), &changes);
        user.put(&format!("{path}/points"), &chunk)
            .await
            .expect_invalid_field(expected_field);
    }
}

#[tokio::test]
async fn deleting_a_workout_deletes_its_points() {
    let (app, user, path) = start_with_workout().await;
    user.put(&format!("{path}/points"), &create_chunk(0, 3))
        .await
        .expect_status(204);

    user.delete(&path).await.expect_status(204);

    assert_eq!(app.count_rows("track_chunks").await, 0);
}

#[tokio::test]
async fn put_to_a_deleted_workout_is_gone() {
    let (_app, user, path) = start_with_workout().await;

    user.delete(&path).await.expect_status(204);

    user.put(&format!("{path}/points"), &create_chunk(0, 3))
        .await
        .expect_error(410, "gone");
}
