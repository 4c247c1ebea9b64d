use std::cell::Cell;
use std::collections::BTreeMap;

use futures_util::future::{join, join_all};
use serde_json::{Value, json};

use crate::support::fixtures::{create_route, create_workout};
use crate::support::{TestApp, TestClient};

/// A phone's copy of the workouts.
#[derive(Default)]
struct Replica {
    cursor: i64,
    workouts_by_id: BTreeMap<String, Value>,
}

impl Replica {
    /// Pulls to the end, and returns the number of changes in each page.
    async fn pull(&mut self, user: &TestClient) -> Vec<usize> {
        let mut page_sizes = Vec::new();
        loop {
            let page = user
                .get(&format!("/workouts?cursor={}", self.cursor))
                .await
                .expect_status(200);
            let items = page["items"].as_array().unwrap();
            let deleted_ids = page["deletedIds"].as_array().unwrap();
            for workout in items {
                self.workouts_by_id
                    .insert(workout["id"].to_string(), workout.clone());
            }
            for id in deleted_ids {
                self.workouts_by_id.remove(&id.to_string());
            }
            page_sizes.push(items.len() + deleted_ids.len());
            self.cursor = page["nextCursor"].as_i64().unwrap();
            if page["hasMore"] == false {
                return page_sizes;
            }
        }
    }
}

/// Copies the only stored row of `table` until there are `row_count`.
async fn multiply_row(app: &TestApp, table: &str, row_count: u32) {
    app.execute_sql(&format!(
        "INSERT INTO {table}
        SELECT copy.* FROM {table}, generate_series(2, {row_count}) AS new_revision,
            jsonb_populate_record({table}, jsonb_build_object(
                'id', gen_random_uuid(), 'revision', new_revision)) AS copy;
        UPDATE users SET revision = {row_count}"
    ))
    .await;
}

#[tokio::test]
async fn a_new_account_pulls_an_empty_page() {
    let (_app, user) = TestApp::start_signed_in().await;

    assert_eq!(
        user.get("/workouts?cursor=0").await.expect_status(200),
        json!({ "items": [], "deletedIds": [], "nextCursor": 0, "hasMore": false })
    );
}

#[tokio::test]
async fn a_page_holds_only_the_changes_since_the_cursor() {
    let (_app, user) = TestApp::start_signed_in().await;
    let deleted_workout = create_workout();
    user.create("/workouts", &create_workout()).await;
    let edited_path = user.create("/workouts", &create_workout()).await;
    let deleted_path = user.create("/workouts", &deleted_workout).await;
    let cursor = &user.get("/workouts?cursor=0").await.body["nextCursor"];

    let edited_workout = user
        .patch(&edited_path, &json!({ "notes": "Edited" }))
        .await
        .body;
    user.delete(&deleted_path).await;

    let page = user.get(&format!("/workouts?cursor={cursor}")).await.body;
    assert_eq!(page["items"], json!([edited_workout]));
    assert_eq!(page["deletedIds"], json!([deleted_workout["id"]]));
}

#[tokio::test]
async fn a_deleted_route_is_listed_only_among_routes() {
    let (_app, user) = TestApp::start_signed_in().await;
    let route = create_route();

    user.delete(&user.create("/routes", &route).await).await;

    assert_eq!(
        user.get("/routes?cursor=0").await.body["deletedIds"],
        json!([route["id"]])
    );
    assert_eq!(
        user.get("/workouts?cursor=0").await.body["deletedIds"],
        json!([])
    );
}

#[tokio::test]
async fn restoring_five_thousand_workouts_takes_ten_requests() {
    let (app, user) = TestApp::start_signed_in().await;
    user.create("/workouts", &create_workout()).await;
    multiply_row(&app, "workouts", 5000).await;
    let mut replica = Replica::default();

    assert_eq!(replica.pull(&user).await, [500; 10]);
    assert_eq!(replica.workouts_by_id.len(), 5000);
}

#[tokio::test]
async fn tombstones_count_towards_the_page_size() {
    let (app, user) = TestApp::start_signed_in().await;
    user.delete(&user.create("/workouts", &create_workout()).await)
        .await;
    app.execute_sql("UPDATE tombstones SET revision = 1").await;
    multiply_row(&app, "tombstones", 600).await;
    user.create("/workouts", &create_workout()).await;

    assert_eq!(Replica::default().pull(&user).await, [500, 101]);
}

#[tokio::test]
async fn a_page_holds_a_hundred_routes() {
    let (app, user) = TestApp::start_signed_in().await;
    user.create("/routes", &create_route()).await;
    multiply_row(&app, "routes", 101).await;

    let page = user.get("/routes?cursor=0").await.body;

    assert_eq!(page["items"].as_array().unwrap().len(), 100);
    assert_eq!(page["hasMore"], true);
}

#[tokio::test]
async fn a_cursor_misses_no_change_of_concurrent_writers() {
    let app = TestApp::start_with(&[("DATABASE_POOL_SIZE", "9")]).await;
    let user = app.sign_in("sam@example.com").await;
    let is_writing = Cell::new(true);
    let mut replica = Replica::default();
    let run_writer = async || {
        for index in 0..20 {
            let path = user.create("/workouts", &create_workout()).await;
            match index % 4 {
                0 => user.delete(&path).await.expect_status(204),
                1 => user
                    .patch(&path, &json!({ "notes": "Edited" }))
                    .await
                    .expect_status(200),
                _ => continue,
            };
        }
    };

    let writers = async {
        join_all((0..8).map(|_| run_writer())).await;
        is_writing.set(false);
    };
    let reader = async {
        while is_writing.get() {
            replica.pull(&user).await;
        }
        replica.pull(&user).await;
    };
    join(writers, reader).await;

    let mut restored_replica = Replica::default();
    restored_replica.pull(&user).await;
    assert_eq!(replica.workouts_by_id.len(), 120);
    assert_eq!(replica.workouts_by_id, restored_replica.workouts_by_id);
}

#[tokio::test]
async fn an_invalid_cursor_is_named() {
    let (_app, user) = TestApp::start_signed_in().await;

    for query in ["", "?cursor=-1", "?cursor=abc"] {
        user.get(&format!("/workouts{query}"))
            .await
            .expect_invalid_field("cursor");
    }
}

#[tokio::test]
async fn the_restore_procedure_moves_later_changes_past_every_cursor() {
    let (app, user) = TestApp::start_signed_in().await;
    let mut replica = Replica {
        cursor: 500,
        ..Replica::default()
    };

    // The statement in docs/server.md.
    app.execute_sql("UPDATE users SET revision = extract(epoch FROM now()) * 1000000")
        .await;
    user.create("/workouts", &create_workout()).await;

    assert_eq!(replica.pull(&user).await, [1]);
    // The app detects a restore by this jump, and holds the cursor in a double.
    assert!((1_000_500..1 << 53).contains(&replica.cursor));
}
