/** Converts between the app's records and their JSON, in which times are RFC 3339 text. */

import type {
  Route,
  StoredRoute,
  StoredWorkout,
  Workout,
  WorkoutChanges,
} from '../../domain/models';
import type { components } from './schema';

export type Schemas = components['schemas'];

export function serializeWorkout(workout: Workout & Partial<StoredWorkout>): Schemas['Workout'] {
  const { startedAtMs, endedAtMs, syncStatus, ...fields } = workout;
  return { ...fields, startedAt: formatTime(startedAtMs), endedAt: formatTime(endedAtMs) };
}

export function parseWorkout({ startedAt, endedAt, ...fields }: Schemas['Workout']): Workout {
  return { ...fields, startedAtMs: Date.parse(startedAt), endedAtMs: Date.parse(endedAt) };
}

export function serializeWorkoutChanges(changes: WorkoutChanges): Schemas['WorkoutChanges'] {
  const { startedAtMs, endedAtMs, ...fields } = changes;
  return {
    ...fields,
    ...(startedAtMs !== undefined && { startedAt: formatTime(startedAtMs) }),
    ...(endedAtMs !== undefined && { endedAt: formatTime(endedAtMs) }),
  };
}

export function serializeRoute(route: Route & Partial<StoredRoute>): Schemas['Route'] {
  const { createdAtMs, syncStatus, ...fields } = route;
  return { ...fields, createdAt: formatTime(createdAtMs) };
}

export function parseRoute({ createdAt, ...fields }: Schemas['Route']): Route {
  return { ...fields, createdAtMs: Date.parse(createdAt) };
}

function formatTime(timestampMs: number): string {
  return new Date(timestampMs).toISOString();
}
