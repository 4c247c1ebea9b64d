//! Per-user revisions and tombstones: what lets a phone pull exactly the changes that it lacks.

use serde::Deserialize;
use sqlx::{PgConnection, PgPool, Postgres, Transaction};
use utoipa::IntoParams;
use uuid::Uuid;
use validator::Validate;

use crate::error::{ApiError, ApiResult, ErrorCode};

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "resource", rename_all = "lowercase")]
pub enum Resource {
    Workout,
    Route,
}

impl Resource {
    fn get_name(self) -> &'static str {
        match self {
            Self::Workout => "workout",
            Self::Route => "route",
        }
    }

    pub fn create_not_found_error(self, id: Uuid) -> ApiError {
        let message = format!("{} {id} does not exist", self.get_name());
        ApiError::new(ErrorCode::NotFound, message)
    }

    /// The error for a write to a row that is absent: 410 if it was deleted, otherwise 404.
    pub async fn get_missing_row_error(
        self,
        db: &mut PgConnection,
        user_id: Uuid,
        id: Uuid,
    ) -> ApiError {
        let tombstone = sqlx::query!(
            "SELECT id FROM tombstones WHERE user_id = $1 AND resource = $2 AND id = $3",
            user_id,
            self as Resource,
            id
        )
        .fetch_optional(db)
        .await;
        match tombstone {
            Ok(Some(_)) => {
                let message = format!("{} {id} was deleted", self.get_name());
                ApiError::new(ErrorCode::Gone, message)
            }
            Ok(None) => self.create_not_found_error(id),
            Err(error) => error.into(),
        }
    }
}

/// A transaction that holds the lock on a user's row. Writes of one user therefore commit in
/// revision order, and a reader that has seen a revision has seen all lower ones.
pub struct UserWrite {
    pub transaction: Transaction<'static, Postgres>,
    pub user_id: Uuid,
    pub revision: i64,
}

impl UserWrite {
    pub async fn begin(db: &PgPool, user_id: Uuid) -> ApiResult<Self> {
        let mut transaction = db.begin().await?;
        let revision = sqlx::query_scalar!(
            "UPDATE users SET revision = revision + 1 WHERE id = $1 RETURNING revision",
            user_id
        )
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or_else(ApiError::unauthorized)?;
        Ok(Self {
            transaction,
            user_id,
            revision,
        })
    }

    pub async fn insert_tombstone(&mut self, resource: Resource, id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO tombstones (user_id, resource, id, revision) VALUES ($1, $2, $3, $4)
            ON CONFLICT (user_id, resource, id) DO NOTHING",
            self.user_id,
            resource as Resource,
            id,
            self.revision
        )
        .execute(&mut *self.transaction)
        .await?;
        Ok(())
    }

    pub async fn commit(self) -> sqlx::Result<()> {
        self.transaction.commit().await
    }
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PullQuery {
    /// The `nextCursor` of the previous page, or 0 for everything.
    #[validate(range(min = 0))]
    pub cursor: i64,
}

/// A page covers the revisions above the request's cursor, up to and including `next_cursor`.
pub struct PageBounds {
    pub deleted_ids: Vec<Uuid>,
    pub next_cursor: i64,
    pub has_more: bool,
}

/// Bounds a page to `page_size` changes. Call it before reading the page's rows: a row that
/// changes in between moves above `next_cursor` and arrives with a later page.
pub async fn get_page_bounds(
    db: &mut PgConnection,
    user_id: Uuid,
    resource: Resource,
    cursor: i64,
    page_size: i64,
) -> ApiResult<PageBounds> {
    sqlx::query_as!(
        PageBounds,
        r#"WITH first_excluded AS (
            (SELECT revision FROM tombstones WHERE resource = $2 AND user_id = $1 AND revision > $3
                ORDER BY revision)
            UNION ALL
            (SELECT revision FROM workouts WHERE $2 = 'workout' AND user_id = $1 AND revision > $3
                ORDER BY revision)
            UNION ALL
            (SELECT revision FROM routes WHERE $2 = 'route' AND user_id = $1 AND revision > $3
                ORDER BY revision)
            ORDER BY revision OFFSET $4 LIMIT 1
        ), bounds AS (
            SELECT coalesce(first_excluded.revision - 1, users.revision) AS next_cursor,
                first_excluded.revision IS NOT NULL AS has_more
            FROM users LEFT JOIN first_excluded ON true
            WHERE users.id = $1
        )
        SELECT next_cursor AS "next_cursor!", has_more AS "has_more!", ARRAY(
            SELECT id FROM tombstones
            WHERE user_id = $1 AND resource = $2 AND revision > $3 AND revision <= next_cursor
            ORDER BY revision
        ) AS "deleted_ids!"
        FROM bounds"#,
        user_id,
        resource as Resource,
        cursor,
        page_size
    )
    .fetch_optional(db)
    .await?
    .ok_or_else(ApiError::unauthorized)
}
