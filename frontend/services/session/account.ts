/** Opens and closes the services that belong to one signed-in user. */

import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import { openUserDatabase, type Database } from '../database/database';
import type { RecordKind } from '../database/outbox';
import { createStore, type Store } from '../database/store';
import type { DeviceServices } from '../device';
import { createHealthSync, type HealthSync } from '../health/healthSync';
import { queryKeys } from '../queryKeys';
import { createRecorder, type Recorder } from '../recording/recorder';
import { createSync, type Sync } from '../sync/sync';
import type { Identity } from './identity';

export interface Account extends Identity {
  /** Sends this user's token only, whoever is signed in by then. */
  api: ApiClient;
  database: Database;
  store: Store;
  sync: Sync;
  recorder: Recorder;
  healthSync: HealthSync;
  close(): Promise<void>;
}

interface AccountOptions {
  identity: Identity;
  device: DeviceServices;
  api: ApiClient;
  queryClient: QueryClient;
}

/** Deleting a route also changes the workouts that followed it. */
const STALE_QUERY_KEYS: Record<RecordKind, (readonly string[])[]> = {
  workout: [queryKeys.workouts, queryKeys.syncState],
  route: [queryKeys.routes, queryKeys.workouts, queryKeys.syncState],
  profile: [queryKeys.syncState],
};

export async function openAccount(options: AccountOptions): Promise<Account> {
  const { identity, device, api, queryClient } = options;
  const database = await openUserDatabase(device.database, identity.userId);
  const store = createStore(database);
  const recorder = await createRecorder({ device, database, store }).catch(async (error) => {
    await database.close();
    throw error;
  });
  const sync = createSync({ device, api, database, store, queryClient });
  const healthSync = createHealthSync({ device, database, store });

  const unsubscribeFromStore = store.subscribe(({ kind }) => {
    for (const queryKey of STALE_QUERY_KEYS[kind]) void queryClient.invalidateQueries({ queryKey });
  });

  async function close() {
    unsubscribeFromStore();
    sync.stop();
    await recorder.close();
    await healthSync.stop();
    await database.close();
  }

  return { ...identity, api, database, store, sync, recorder, healthSync, close };
}
