/** Everything that the in-memory API stores, as JSON values. */

import type { Schemas } from '../../services/api/wireFormat';
import type { PointChunk } from '../../services/database/pointChunks';

/** Rows by id. A null `item` is a tombstone. */
export type Collection<Item> = Record<string, { revision: number; item: Item | null }>;

export interface User {
  account: Schemas['Account'];
  inviteCode: string | null;
  revision: number;
  workouts: Collection<Schemas['Workout']>;
  routes: Collection<Schemas['Route']>;
  /** By workout id, then by chunk index. */
  pointChunks: Record<string, Record<number, PointChunk>>;
}

export interface ServerState {
  usersById: Record<string, User>;
  userIdsByToken: Record<string, string>;
  signInCodesByEmail: Record<string, string>;
}
