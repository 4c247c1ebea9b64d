import type { ApiClient } from '../api/client';
import type { Database } from '../database/database';
import type { Store } from '../database/store';

/** One account's two sides. */
export interface SyncContext {
  api: ApiClient;
  database: Database;
  store: Store;
}
