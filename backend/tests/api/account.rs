use futures_util::future::join;
use serde_json::json;

use crate::invites::{accept_invite, get_invite_code};
use crate::support::fixtures::{
    create_chunk, create_profile, create_route, create_workout, merge_fields,
};
use crate::support::{EMAIL, TestApp, TestClient};

async fn start_with_profile() -> (TestApp, TestClient) {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    user.put("/me", &create_profile()).await.expect_status(200);
    (app, user)
}

/// The tables, of all that exist, with a row that contains `user_id` or `email` in any column.
async fn find_tables_with_user(app: &TestApp, user_id: &str, email: &str) -> Vec<String> {
    let statement = "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY 1";
    let tables: Vec<String> = sqlx::query_scalar(statement)
        .fetch_all(&app.db)
        .await
        .unwrap();
    let mut matching_tables = Vec::new();
    for table in tables {
        if app
            .count_rows(&format!(
                "{table} WHERE {table}::text ~ '{user_id}|{email}'"
            ))
            .await
            > 0
        {
            matching_tables.push(table);
        }
    }
    matching_tables
}

#[tokio::test]
async fn get_returns_the_stored_profile() {
    let (_app, user) = start_with_profile().await;

    assert_eq!(
        user.get("/me").await.expect_status(200)["profile"],
        create_profile()
    );
}

#[tokio::test]
async fn put_rejects_values_out_of_range() {
    let (_app, user) = start_with_profile().await;

    for (field, value) in [
        ("weightKg", json!(29.9)),
        ("weightKg", json!(250.1)),
        ("heightCm", json!(119)),
        ("heightCm", json!(231)),
        ("birthYear", json!(2200)),
        ("sex", json!("unknown")),
        ("displayName", json!("a\0b")),
    ] {
        let profile = merge_fields(create_profile(), &json!({ field: value }));
        user.put("/me", &profile).await.expect_invalid_field(field);
    }
}

#[tokio::test]
async fn put_names_a_nested_field_by_its_json_path() {
    let (_app, user) = start_with_profile().await;
    let mut profile = create_profile();
    profile["favouriteBeer"]["kcalPerServing"] = json!(0);

    let error = user.put("/me", &profile).await.expect_status(422);

    assert_eq!(
        error,
        json!({
            "code": "invalid_input",
            "field": "favouriteBeer.kcalPerServing",
            "message": "favouriteBeer.kcalPerServing must be between 10 and 1000, got 0",
        })
    );
}

#[tokio::test]
async fn patch_changes_every_field() {
    let (_app, user) = start_with_profile().await;
    let changes = json!({
        "displayName": null, "weightKg": 60.5, "heightCm": 165.0, "birthYear": 1985,
        "sex": "female", "units": "km", "bodyUnits": "metric", "calorieEstimate": "standard",
        "favouriteBeer": null, "backgroundTracking": false, "voiceCues": true, "autoPause": false,
    });

    assert_eq!(
        user.patch("/me", &changes).await.expect_status(200)["profile"],
        changes
    );
}

#[tokio::test]
async fn simultaneous_patches_merge_by_field() {
    let (_app, user) = start_with_profile().await;

    join(
        user.patch("/me", &json!({ "weightKg": 70.0 })),
        user.patch("/me", &json!({ "units": "km" })),
    )
    .await;

    let expected_profile = merge_fields(
        create_profile(),
        &json!({ "weightKg": 70.0, "units": "km" }),
    );
    assert_eq!(user.get("/me").await.body["profile"], expected_profile);
}

#[tokio::test]
async fn patch_applies_the_limits_of_put() {
    let (_app, user) = start_with_profile().await;

    user.patch("/me", &json!({ "weightKg": 5 }))
        .await
        .expect_invalid_field("weightKg");
}

#[tokio::test]
async fn patch_requires_a_profile() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;

    user.patch("/me", &json!({ "units": "km" }))
        .await
        .expect_error(409, "profile_missing");
}

#[tokio::test]
async fn delete_leaves_no_row_of_the_user_in_any_table() {
    let (app, user) = start_with_profile().await;
    let friend = app.sign_in("alex@example.com").await;
    for (inviter, invitee) in [(&user, &friend), (&friend, &user)] {
        accept_invite(invitee, &get_invite_code(inviter).await)
            .await
            .expect_status(204);
    }
    let workout_path = user.create("/workouts", &create_workout()).await;
    user.put(&format!("{workout_path}/points"), &create_chunk(0, 3))
        .await;
    user.create("/routes", &create_route()).await;
    user.delete(&user.create("/routes", &create_route()).await)
        .await;
    app.expire_code_cooldown().await;
    app.receive_code(EMAIL).await;
    let account = user.get("/me").await.body;
    let user_id = account["id"].as_str().unwrap();
    assert_eq!(
        find_tables_with_user(&app, user_id, EMAIL).await,
        [
            "email_codes",
            "invite_acceptances",
            "profiles",
            "rate_limits",
            "routes",
            "sessions",
            "tombstones",
            "track_chunks",
            "users",
            "workouts"
        ]
    );

    user.delete("/me").await.expect_status(204);

    assert_eq!(find_tables_with_user(&app, user_id, EMAIL).await, [""; 0]);
}

#[tokio::test]
async fn delete_keeps_the_records_of_other_users() {
    let (app, user) = start_with_profile().await;
    let friend = app.sign_in("alex@example.com").await;
    let workout_path = friend.create("/workouts", &create_workout()).await;

    user.delete("/me").await.expect_status(204);

    friend.get(&workout_path).await.expect_status(200);
}
