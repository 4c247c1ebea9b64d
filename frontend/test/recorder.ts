/** A recorder on the stand-ins, without the rest of the app. */

import { createStandInServices } from '../dev/standIns';
import { createMemoryStorage, type StateStorage } from '../dev/standIns/persistentState';
import { createSqlJsDatabase, type DatabaseSnapshot } from '../dev/standIns/sqlJsDatabase';
import type { Profile } from '../domain/models';
import { openUserDatabase } from '../services/database/database';
import { createStore } from '../services/database/store';
import { createRecorder } from '../services/recording/recorder';
import { buildProfile } from './records';

/** 3 m/s. */
const RUNNING_SPEED_KMH = 10.8;

interface LaunchOptions {
  /** Ignored on a relaunch. */
  profile?: Partial<Profile>;
  snapshot?: DatabaseSnapshot;
  storage?: StateStorage;
  isForeground?: boolean;
}

type TestRecorder = Awaited<ReturnType<typeof launchRecorder>>;

/** The stand-ins use no timers, so every queued command has run by the next macrotask. */
function waitForCommands(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export async function launchRecorder({
  profile,
  snapshot,
  storage = createMemoryStorage(),
  isForeground = true,
}: LaunchOptions = {}) {
  const sqlite = createSqlJsDatabase(snapshot);
  const { device, controls } = createStandInServices({ database: sqlite, fetch, storage });
  controls.foreground.setValue(isForeground);
  const database = await openUserDatabase(sqlite, 'runner');
  const store = createStore(database);
  if (!snapshot) await store.createProfile(buildProfile(profile));
  const recorder = await createRecorder({ device, database, store });
  device.location.setFixHandler(recorder.addFixes);

  await waitForCommands();

  return {
    recorder,
    controls,
    sqlite,
    storage,
    database,
    store,
    waitForCommands,
    runFor: (durationSec: number, batchSize?: number) =>
      controls.location.run({ durationSec, speedKmh: RUNNING_SPEED_KMH, batchSize }),
    async finishRun() {
      await recorder.finish();
      const { finishedRun } = recorder.getState();
      if (!finishedRun) throw new Error('finish() left no finished run');
      return finishedRun;
    },
  };
}

export async function launchAndStartRun(profile?: Partial<Profile>) {
  const app = await launchRecorder({ profile });
  await app.recorder.start();
  return app;
}

/** Launches on what `app` has committed, as after a kill. */
export function relaunchRecorder(app: TestRecorder, isForeground = true) {
  return launchRecorder({
    snapshot: app.sqlite.takeSnapshot(),
    storage: app.storage,
    isForeground,
  });
}
