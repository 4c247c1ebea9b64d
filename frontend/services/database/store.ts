/** This phone's writes. Each commits in one transaction with its outbox operations. */

import type { Profile, Route, TrackPoint, Workout, WorkoutChanges } from '../../domain/models';
import { createEmitter, type Emitter } from '../createEmitter';
import { getChangedFields, hasFields } from './changedFields';
import type { Database, Sql } from './database';
import {
  enqueueOperation,
  enqueueWorkoutUpload,
  PROFILE_RECORD_ID,
  type RecordKind,
} from './outbox';
import { createChunk, getChunkCount, saveChunk } from './pointChunks';
import { getProfile, saveProfile } from './profile';
import { deleteRoutes, getRoute, upsertRoutes } from './routes';
import { deleteWorkouts, getWorkout, upsertWorkouts } from './workouts';

const LINKED_WORKOUT_FIELDS = [
  ['startedAtMs', 'endedAtMs', 'utcOffsetMin', 'durationSec'],
  ['calories', 'caloriesSource', 'beersEarned'],
  ['avgHr', 'maxHr'],
] as const;

/** Emitted after a commit that changed records of `kind`, or their sync status. */
export interface StoreChange {
  kind: RecordKind;
  source: 'local' | 'sync';
}

interface WorkoutWrite {
  action: 'create' | 'update' | 'delete';
  workout: Workout;
}

type WorkoutWriteHook = (sql: Sql, write: WorkoutWrite) => Promise<void>;

export interface Store extends Emitter<StoreChange> {
  /** Leaves an existing workout with this id as it is. `alsoInTransaction` runs either way. */
  createWorkout(
    workout: Workout,
    points?: TrackPoint[],
    alsoInTransaction?: (sql: Sql) => Promise<void>,
  ): Promise<void>;
  /** Rejects when the workout is gone. */
  updateWorkout(id: string, changes: WorkoutChanges): Promise<void>;
  deleteWorkout(id: string): Promise<void>;
  createRoute(route: Route): Promise<void>;
  /** Rejects when the route is gone. */
  renameRoute(id: string, name: string): Promise<void>;
  deleteRoute(id: string): Promise<void>;
  createProfile(profile: Profile): Promise<void>;
  updateProfile(changes: Partial<Profile>): Promise<void>;
  /** Runs `hook` inside the transaction of each workout write. Returns its removal function. */
  onWorkoutWrite(hook: WorkoutWriteHook): () => void;
}

export function createStore(database: Database): Store {
  const emitter = createEmitter<StoreChange>();
  const workoutWriteHooks = new Set<WorkoutWriteHook>();

  async function write(kind: RecordKind, task: (sql: Sql) => Promise<void>) {
    await database.write(task);
    emitter.emit({ kind, source: 'local' });
  }

  async function runWorkoutWriteHooks(sql: Sql, workoutWrite: WorkoutWrite) {
    for (const hook of workoutWriteHooks) await hook(sql, workoutWrite);
  }

  return {
    ...emitter,

    onWorkoutWrite(hook) {
      workoutWriteHooks.add(hook);
      return () => workoutWriteHooks.delete(hook);
    },

    createWorkout: (workout, points = [], alsoInTransaction) =>
      write('workout', async (sql) => {
        if (!(await getWorkout(sql, workout.id))) {
          await insertWorkout(sql, workout, points);
          await runWorkoutWriteHooks(sql, { action: 'create', workout });
        }
        await alsoInTransaction?.(sql);
      }),

    updateWorkout: (id, requestedChanges) =>
      write('workout', async (sql) => {
        const stored = await getWorkout(sql, id);
        if (!stored) throw new Error(`workout ${id} does not exist`);
        const changes = getChangedFields<WorkoutChanges>(
          stored,
          requestedChanges,
          LINKED_WORKOUT_FIELDS,
        );
        if (!hasFields(changes)) return;
        const workout = { ...stored, ...changes };
        await upsertWorkouts(sql, [workout]);
        await enqueueOperation(sql, { kind: 'workout', action: 'update', recordId: id, changes });
        await runWorkoutWriteHooks(sql, { action: 'update', workout });
      }),

    deleteWorkout: (id) =>
      write('workout', async (sql) => {
        const workout = await getWorkout(sql, id);
        if (!workout) return;
        await deleteWorkouts(sql, [id]);
        await enqueueOperation(sql, { kind: 'workout', action: 'delete', recordId: id });
        await runWorkoutWriteHooks(sql, { action: 'delete', workout });
      }),

    createRoute: (route) =>
      write('route', async (sql) => {
        await upsertRoutes(sql, [route]);
        await enqueueOperation(sql, { kind: 'route', action: 'create', recordId: route.id });
      }),

    renameRoute: (id, name) =>
      write('route', async (sql) => {
        const route = await getRoute(sql, id);
        if (!route) throw new Error(`route ${id} does not exist`);
        const changes = { name };
        await upsertRoutes(sql, [{ ...route, ...changes }]);
        await enqueueOperation(sql, { kind: 'route', action: 'update', recordId: id, changes });
      }),

    deleteRoute: (id) =>
      write('route', async (sql) => {
        await deleteRoutes(sql, [id]);
        await enqueueOperation(sql, { kind: 'route', action: 'delete', recordId: id });
      }),

    createProfile: (profile) =>
      write('profile', async (sql) => {
        const recordId = PROFILE_RECORD_ID;
        await saveProfile(sql, profile);
        await enqueueOperation(sql, { kind: 'profile', action: 'create', recordId });
      }),

    updateProfile: (requestedChanges) =>
      write('profile', async (sql) => {
        const recordId = PROFILE_RECORD_ID;
        const profile = await getProfile(sql);
        if (!profile) throw new Error('profile does not exist');
        const changes = getChangedFields(profile, requestedChanges);
        if (!hasFields(changes)) return;
        await saveProfile(sql, { ...profile, ...changes });
        await enqueueOperation(sql, { kind: 'profile', action: 'update', recordId, changes });
      }),
  };
}

async function insertWorkout(sql: Sql, workout: Workout, points: TrackPoint[]): Promise<void> {
  const storedWorkout = { ...workout, pointCount: points.length };
  await upsertWorkouts(sql, [storedWorkout]);
  for (let chunkIndex = 0; chunkIndex < getChunkCount(points.length); chunkIndex++) {
    await saveChunk(sql, workout.id, createChunk(points, chunkIndex));
  }
  await enqueueWorkoutUpload(sql, storedWorkout);
}
