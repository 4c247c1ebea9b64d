import type { Sql } from './database';

export type PagedKind = 'workout' | 'route';

interface PullCursor {
  /** The server revision up to which this phone has every change. */
  cursor: number;
  /** False until a pull has read a last page. */
  hasReachedEnd: boolean;
}

export async function getPullCursor(sql: Sql, kind: PagedKind): Promise<PullCursor> {
  const row = await sql.getFirst<{ cursor: number; has_reached_end: number }>(
    'SELECT cursor, has_reached_end FROM pull_cursors WHERE kind = ?',
    [kind],
  );
  return { cursor: row?.cursor ?? 0, hasReachedEnd: row?.has_reached_end === 1 };
}

export async function savePullCursor(
  sql: Sql,
  kind: PagedKind,
  { cursor, hasReachedEnd }: PullCursor,
): Promise<void> {
  await sql.run(
    'INSERT OR REPLACE INTO pull_cursors (kind, cursor, has_reached_end) VALUES (?, ?, ?)',
    [kind, cursor, Number(hasReachedEnd)],
  );
}
