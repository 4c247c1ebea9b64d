/** Keeps the health store's copies, and our heart rate figures, up to date. */
import { createTaskQueue } from '../createTaskQueue';
import {
  insertHealthCopy,
  listOpenHeartRateIds,
  listUnsyncedCopyIds,
} from '../database/healthCopies';
import { logFailure } from '../logFailure';
import { updateHeartRate, writeCopy, type HealthContext } from './healthSyncSteps';

export interface HealthSync {
  /** Resolves after a whole pass. It never rejects: what fails is tried again in the next one. */
  run(): Promise<void>;
  /** Resolves when the database is no longer in use. */
  stop(): Promise<void>;
}

const logSyncFailure = logFailure('Health sync');

/** A pass runs now, after each workout change and on each return to the foreground. */
export function createHealthSync(context: HealthContext): HealthSync {
  const { device, database, store } = context;
  const enqueueTask = createTaskQueue();
  let queuedPass: Promise<void> | null = null;
  let isStopped = false;

  async function runStep(step: typeof writeCopy, listIds: typeof listUnsyncedCopyIds) {
    for (const workoutId of await database.read(listIds)) {
      if (!isStopped) await step(context, workoutId).catch(logSyncFailure);
    }
  }

  async function runPass(): Promise<void> {
    queuedPass = null;
    // Both stores can refuse a read in the background, and a write may need one.
    if (isStopped || !device.isForeground.getValue()) return;
    if ((await device.health.getPermission()) !== 'granted') return;
    await runStep(writeCopy, listUnsyncedCopyIds);
    await runStep(updateHeartRate, listOpenHeartRateIds);
  }

  function run(): Promise<void> {
    queuedPass ??= enqueueTask(runPass).catch(logSyncFailure);
    return queuedPass;
  }

  const subscriptions = [
    // The row commits with the workout, so a kill before the write cannot lose it. An imported
    // workout gets none: the app that recorded it is responsible for its copy.
    store.onWorkoutWrite(async (sql, { action, workout }) => {
      const isOwnWorkout = workout.origin === 'recorded' || workout.origin === 'manual';
      if (action === 'create' && isOwnWorkout) await insertHealthCopy(sql, workout.id);
    }),
    store.subscribe(({ kind }) => {
      if (kind === 'workout') void run();
    }),
    device.isForeground.subscribe(() => void run()),
  ];
  void run();

  return {
    run,
    stop() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return run();
    },
  };
}
