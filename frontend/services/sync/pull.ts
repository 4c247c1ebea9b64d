/** Downloads what changed on the server since the stored cursors. A restore is a pull from 0. */

import { getData } from '../api/client';
import { parseRoute, parseWorkout } from '../api/wireFormat';
import type { Sql } from '../database/database';
import { getPullCursor, savePullCursor, type PagedKind } from '../database/pullCursors';
import { upsertRoutes } from '../database/routes';
import { upsertWorkouts } from '../database/workouts';
import { applyDeletions, applyProfile, reapplyQueuedChanges } from './applyChanges';
import { fetchRoutePage, fetchWorkoutPage, type Page } from './pages';
import { enqueueLostRecords, spansServerRestore } from './serverRestore';
import type { SyncContext } from './syncContext';

interface PageSource<WireItem, Item> {
  kind: PagedKind;
  fetchPage(cursor: number): Promise<Page<WireItem>>;
  parseItem(item: WireItem): Item;
  upsertItems(sql: Sql, items: Item[]): Promise<void>;
}

export async function pullChanges(context: SyncContext): Promise<void> {
  const { api } = context;
  await pullProfile(context);
  await pullPages(context, {
    kind: 'workout',
    fetchPage: (cursor) => fetchWorkoutPage(api, cursor),
    parseItem: parseWorkout,
    upsertItems: upsertWorkouts,
  });
  await pullPages(context, {
    kind: 'route',
    fetchPage: (cursor) => fetchRoutePage(api, cursor),
    parseItem: parseRoute,
    upsertItems: upsertRoutes,
  });
}

async function pullProfile({ api, database, store }: SyncContext): Promise<void> {
  const { profile } = await getData(api.GET('/me'));
  const hasChanged = await database.write((sql) => applyProfile(sql, profile));
  if (hasChanged) store.emit({ kind: 'profile', source: 'sync' });
}

async function pullPages<WireItem, Item extends { id: string }>(
  context: SyncContext,
  { kind, fetchPage, parseItem, upsertItems }: PageSource<WireItem, Item>,
): Promise<void> {
  const { database, store } = context;
  let hasMore = true;
  while (hasMore) {
    const { cursor, hasReachedEnd } = await database.read((sql) => getPullCursor(sql, kind));
    const page = await fetchPage(cursor);
    // Both kinds share one revision counter, so one check covers them. It precedes the commit of
    // the cursor, so that an interrupted pass repeats it.
    if (kind === 'workout' && hasReachedEnd && spansServerRestore(cursor, page.nextCursor)) {
      await enqueueLostRecords(context);
    }
    await database.write(async (sql) => {
      await upsertItems(sql, await reapplyQueuedChanges(sql, page.items.map(parseItem)));
      await applyDeletions(sql, kind, page.deletedIds);
      await savePullCursor(sql, kind, {
        cursor: page.nextCursor,
        hasReachedEnd: hasReachedEnd || !page.hasMore,
      });
    });
    const changeCount = page.items.length + page.deletedIds.length;
    if (changeCount > 0 || !hasReachedEnd) store.emit({ kind, source: 'sync' });
    hasMore = page.hasMore;
  }
}
