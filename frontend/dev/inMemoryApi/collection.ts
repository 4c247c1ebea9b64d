/** Revisions, tombstones and pages, which workouts and routes share. */

import type { Collection, User } from './state';
import { HttpError } from './types';

export function getItem<Item>(collection: Collection<Item>, id: string): Item {
  const item = collection[id]?.item;
  if (!item) throw new HttpError(404, 'not_found');
  return item;
}

/** Unlike a read, a write tells a deleted id from an unknown one. */
export function getItemForWrite<Item>(collection: Collection<Item>, id: string): Item {
  if (collection[id]?.item === null) throw new HttpError(410, 'gone');
  return getItem(collection, id);
}

/** A null `item` writes a tombstone. */
export function writeItem<Item, Value extends Item | null>(
  user: User,
  collection: Collection<Item>,
  id: string,
  item: Value,
): Value {
  user.revision += 1;
  collection[id] = { revision: user.revision, item };
  return item;
}

export function insertItem<Item extends { id: string }>(
  user: User,
  collection: Collection<Item>,
  item: Item,
  markCreated: () => void,
): Item {
  if (collection[item.id]) return getItemForWrite(collection, item.id);
  markCreated();
  return writeItem(user, collection, item.id, item);
}

export function getPage<Item>(
  user: User,
  collection: Collection<Item>,
  cursor: number,
  pageSize: number,
) {
  const changes = Object.entries(collection)
    .filter(([, row]) => row.revision > cursor)
    .sort(([, first], [, second]) => first.revision - second.revision);
  const page = changes.slice(0, pageSize);
  const lastRevision = page[page.length - 1]?.[1].revision ?? cursor;
  const hasMore = changes.length > pageSize;
  return {
    items: page.flatMap(([, row]) => (row.item ? [row.item] : [])),
    deletedIds: page.filter(([, row]) => !row.item).map(([id]) => id),
    nextCursor: hasMore ? lastRevision : user.revision,
    hasMore,
  };
}
