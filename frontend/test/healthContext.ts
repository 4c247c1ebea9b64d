/** A real database and store beside the health stand-in, for tests of the health services. */
import { createMemoryStorage } from '../dev/standIns/persistentState';
import { createStandInServices } from '../dev/standIns';
import { createSqlJsDatabase } from '../dev/standIns/sqlJsDatabase';
import { openUserDatabase } from '../services/database/database';
import { createStore } from '../services/database/store';
import { createHealthSync } from '../services/health/healthSync';

/** Passing an earlier launch's `storage` and `sqlite` simulates a relaunch. */
export async function launchHealthSync(
  storage = createMemoryStorage(),
  sqlite = createSqlJsDatabase(),
) {
  const { device, controls } = createStandInServices({ database: sqlite, fetch, storage });
  if (controls.health.getStatus().permission === 'undetermined') {
    controls.health.setPermission('granted');
  }
  const database = await openUserDatabase(sqlite, 'user-1');
  const store = createStore(database);
  const healthSync = createHealthSync({ device, database, store });
  return { device, controls, database, store, healthSync, storage, sqlite };
}
