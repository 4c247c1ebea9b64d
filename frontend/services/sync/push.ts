/** Sends the outbox in order. Every request is idempotent, so a lost response costs a repeat. */

import { ApiError } from '../api/apiError';
import { serializeRoute, serializeWorkout, serializeWorkoutChanges } from '../api/wireFormat';
import {
  getNextOperation,
  markFailed,
  removeOperation,
  type Operation,
  type QueuedOperation,
  type RecordKind,
} from '../database/outbox';
import { getChunk } from '../database/pointChunks';
import { getProfile } from '../database/profile';
import { getRoute } from '../database/routes';
import { getWorkout } from '../database/workouts';
import { applyDeletions } from './applyChanges';
import type { SyncContext } from './syncContext';

/** The 4xx statuses that do not mean that the record is invalid. */
const TRANSIENT_STATUSES = [401, 408, 410, 429];

type OperationOf<Kind extends RecordKind> = Extract<Operation, { kind: Kind }>;

/** Rejects at the first transient error, and leaves that operation and the rest queued. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  for (;;) {
    const operation = await context.database.read(getNextOperation);
    if (!operation) return;
    await pushOperation(context, operation);
    context.store.emit({ kind: operation.kind, source: 'sync' });
  }
}

async function pushOperation(context: SyncContext, operation: QueuedOperation): Promise<void> {
  const { database } = context;
  const { kind, recordId, sequence } = operation;
  try {
    await sendOperation(context, operation);
    await database.write((sql) => removeOperation(sql, sequence));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // The code, not the status: a 410 from a proxy must not delete a record's only copy.
    if (error.code === 'gone' && kind !== 'profile') {
      await database.write((sql) => applyDeletions(sql, kind, [recordId]));
    } else if (isRefusal(error)) {
      await database.write((sql) => markFailed(sql, sequence, error.code));
    } else {
      throw error;
    }
  }
}

function isRefusal({ status }: ApiError): boolean {
  return status !== null && status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status);
}

function sendOperation(context: SyncContext, operation: Operation): Promise<unknown> {
  switch (operation.kind) {
    case 'workout':
      return sendWorkoutOperation(context, operation);
    case 'route':
      return sendRouteOperation(context, operation);
    case 'profile':
      return sendProfileOperation(context, operation);
  }
}

/** A record that was deleted since its operation was read has nothing left to send. */
async function sendWorkoutOperation(
  { api, database }: SyncContext,
  operation: OperationOf<'workout'>,
): Promise<unknown> {
  const id = operation.recordId;
  const params = { path: { id } };
  switch (operation.action) {
    case 'create': {
      const workout = await database.read((sql) => getWorkout(sql, id));
      return workout && api.POST('/workouts', { body: serializeWorkout(workout) });
    }
    case 'uploadPoints': {
      const chunk = await database.read((sql) => getChunk(sql, id, operation.chunkIndex));
      return chunk && api.PUT('/workouts/{id}/points', { params, body: chunk });
    }
    case 'update': {
      const body = serializeWorkoutChanges(operation.changes);
      return api.PATCH('/workouts/{id}', { params, body });
    }
    case 'delete':
      return api.DELETE('/workouts/{id}', { params });
  }
}

async function sendRouteOperation(
  { api, database }: SyncContext,
  operation: OperationOf<'route'>,
): Promise<unknown> {
  const id = operation.recordId;
  const params = { path: { id } };
  switch (operation.action) {
    case 'create': {
      const route = await database.read((sql) => getRoute(sql, id));
      return route && api.POST('/routes', { body: serializeRoute(route) });
    }
    case 'update':
      return api.PATCH('/routes/{id}', { params, body: operation.changes });
    case 'delete':
      return api.DELETE('/routes/{id}', { params });
  }
}

async function sendProfileOperation(
  { api, database }: SyncContext,
  operation: OperationOf<'profile'>,
): Promise<unknown> {
  if (operation.action === 'update') return api.PATCH('/me', { body: operation.changes });
  const profile = await database.read(getProfile);
  return profile && api.PUT('/me', { body: profile });
}
